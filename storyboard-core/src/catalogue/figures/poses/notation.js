// Poses say where hands and feet go, not how joints turn, so that each fits every body.
// A limb's vectors are [outward, up, ahead], which lets one description serve either side.

export const UP = [0, 1, 0];
export const DOWN = [0, -1, 0];
export const AHEAD = [0, 0, 1];
export const BACK = [0, 0, -1];
export const IN = [-1, 0, 0];
export const OUT = [1, 0, 0];

/** A wrist placed from the shoulder, in arm lengths. `more` may give elbow, fingers and palm directions, and a shape. */
export const reach = (at, more) => ({ at, ...more });

/** A palm laid on a point of a bone, given in that bone's baked metres. */
export const touch = (on, at, fingers, palm, more) => ({ on, at, fingers, palm, ...more });

/** A palm flat on the floor, [outward, ahead] of the shoulder in arm lengths. */
export const press = (at, fingers = AHEAD, more) => touch('floor', at, fingers, DOWN, { shape: 'flat', ...more });

/** A foot on the ground, placed from the hip in leg lengths. `heel` lifts it and `splay` turns it out, in degrees. */
export const plant = (at, more) => ({ at, isPlanted: true, ...more });

/** A foot that follows its shin. `heel` points the toes. */
export const lift = (at, more) => ({ at, heel: 20, ...more });

export const HANGING = reach([0.15, -0.97, 0.08], { elbow: [0.25, 0, -1] });
const STANDING = plant([0.03, -0.997, 0]);

const pair = (limbs) => (Array.isArray(limbs) ? limbs : [limbs, limbs]);

/**
 * `tilt` turns the whole body; `hips`, `spine` and `head` each turn from the one before, all as
 * [forward, to the left, leaning right] in degrees. `arms` and `legs` are [left, right], or one for both.
 */
export const pose = (id, name, { arms = HANGING, legs = STANDING, ...trunk } = {}) => ({
    id,
    name,
    ...trunk,
    arms: pair(arms),
    legs: pair(legs),
});
