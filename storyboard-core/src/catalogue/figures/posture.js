import { Vector3 } from 'three';
import { lowestOfArms, lowestOfBody, lowestOfSeat } from './floorContact.js';
import { placeArm, placeLeg } from './limbs.js';
import { CARRYING, HOLDING_UP } from './poses/limbPlacings.js';
import { HANGING } from './poses/notation.js';
import { childJoint, turnOf } from './rotations.js';
import { SIDES } from './skeleton.js';

const NONE = [0, 0, 0];
const sum = (a = NONE, b = NONE) => a.map((value, axis) => value + b[axis]);
const flipped = ([pitch, yaw, roll] = NONE) => [pitch, -yaw, -roll];
// On a seat too high for the legs, the feet drop by no more than this share of a leg, and dangle.
const DANGLE = 0.04;
// A mattress gives, by at most this share of a leg, so that a body on it does not balance on its deepest point.
const MATTRESS_GIVE = 0.07;

function adjusted(pose, adjust) {
    if (!adjust) return pose;
    const [x, y, z] = adjust.hips ?? NONE;
    // The hips move over feet that stay where they are.
    const leg = (limb, nudge, sign) => ({ ...limb, nudge: sum(nudge, limb.isPlanted ? [-x * sign, -y, -z] : NONE) });
    return {
        ...pose,
        shift: adjust.hips,
        spine: sum(pose.spine, adjust.spine),
        head: sum(pose.head, adjust.head),
        arms: SIDES.map(({ side }, index) => {
            const nudge = adjust[`${side}Hand`];
            return nudge ? { ...pose.arms[index], nudge } : pose.arms[index];
        }),
        legs: SIDES.map(({ side, sign }, index) => leg(pose.legs[index], adjust[`${side}Foot`], sign)),
    };
}

const mirrored = (pose) => ({
    ...pose,
    tilt: flipped(pose.tilt),
    hips: flipped(pose.hips),
    spine: flipped(pose.spine),
    head: flipped(pose.head),
    shift: pose.shift && [-pose.shift[0], pose.shift[1], pose.shift[2]],
    arms: [pose.arms[1], pose.arms[0]],
    legs: [pose.legs[1], pose.legs[0]],
});

function holding(arm, { isAloft }) {
    if (arm !== HANGING) return { ...arm, shape: 'grip' };
    return isAloft ? HOLDING_UP : CARRYING;
}

function placeTrunk(proportions, pose, frame) {
    const rotation = frame.clone().multiply(turnOf(pose.hips));
    const joints = { hips: { position: new Vector3(), rotation, scale: proportions.scales.hips } };
    const bend = (name, parent, angles, share) => {
        const turned = joints[parent].rotation.clone().multiply(turnOf(angles, share));
        joints[name] = childJoint(proportions, joints[parent], name, turned);
    };
    bend('spine', 'hips', pose.spine, 0.5);
    bend('chest', 'spine', pose.spine, 0.5);
    bend('neck', 'chest', pose.head, 0.4);
    bend('head', 'neck', pose.head, 0.6);
    return joints;
}

/** Moves the feet so that they reach the floor from a seat of this height, where they can. */
function fitLegsToSeat(joints, proportions, legs, seatHeight) {
    const spare = (seatHeight - lowestOfSeat(joints) + lowestOfBody(joints)) / proportions.legLength;
    const move = [0, -Math.min(spare, DANGLE), Math.max(0, -spare) * 0.9];
    return legs.map((leg) => ({ ...leg, nudge: sum(leg.nudge, move) }));
}

/**
 * Fits a pose to a body and rests it on the floor, or on a seat or bed `seatHeight` above it.
 * Returns the main joints by name, each `{ position, rotation, scale }` in figure space.
 */
export function solvePosture(proportions, cataloguePose, { adjust, isMirrored, seatHeight = 0, fullHands = [] } = {}) {
    const asAdjusted = adjusted(cataloguePose, adjust);
    const pose = isMirrored ? mirrored(asAdjusted) : asAdjusted;
    const frame = turnOf(pose.tilt);
    const joints = placeTrunk(proportions, pose, frame);
    const placeLegs = (legs) => SIDES.forEach((limb, index) => placeLeg(joints, proportions, legs[index], limb, frame));
    placeLegs(pose.legs);
    const isOnChair = pose.needsChair && seatHeight > 0;
    if (isOnChair) placeLegs(fitLegsToSeat(joints, proportions, pose.legs, seatHeight));

    const floor = lowestOfBody(joints);
    SIDES.forEach((limb, index) => {
        const held = fullHands.find(({ hand }) => hand === limb.side);
        const arm = held ? holding(pose.arms[index], held) : pose.arms[index];
        placeArm(joints, proportions, arm, limb, { frame, floor, shrug: pose.shrug ?? 0 });
    });

    const lowest = Math.min(floor, lowestOfArms(joints));
    const onHips = seatHeight - lowestOfSeat(joints);
    const give = pose.group === 'lying' ? Math.min(seatHeight, MATTRESS_GIVE * proportions.legLength) : 0;
    const rise = isOnChair ? Math.max(onHips, -lowest) : Math.max(onHips - give / 4, seatHeight - lowest - give);
    const shift = new Vector3(...(pose.shift ?? NONE)).multiplyScalar(proportions.legLength).setY(rise);
    for (const { position } of Object.values(joints)) position.add(shift);
    return joints;
}
