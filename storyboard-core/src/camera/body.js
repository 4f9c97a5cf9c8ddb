import { handMatrix, jointsOf, newCharacter } from '../catalogue/figures.js';
import { REACH } from './sizes.js';
import { solidOf } from './solids.js';
import { add, bearing, distance, mix, subtract } from './vectors.js';

// Each joint that a frame may have to hold, with the flesh around it in head heights.
const PARTS = [
    ['leftShoulder', REACH.chest, 0.25],
    ['rightShoulder', REACH.chest, 0.25],
    ['chest', REACH.chest, 0.3],
    ['hips', REACH.waist, 0.1],
    ['leftHand', REACH.knees, 0.3],
    ['rightHand', REACH.knees, 0.3],
    // A frame is never cut on a joint; this one ends just below the knee.
    ['leftKnee', REACH.knees, 0.3],
    ['rightKnee', REACH.knees, 0.3],
    ['leftFoot', REACH.feet, 0.45],
    ['rightFoot', REACH.feet, 0.45],
];

function figureBody(character, take) {
    const joints = jointsOf(character, take);
    const { headTop, chin, eyes, neck, chest, hips, faceDirection } = joints;
    const head = distance(headTop, chin);
    const spine = subtract(neck, hips);
    const isLying = spine[1] < 0.45 * Math.hypot(...spine) && faceDirection[1] > -0.9 && hips[1] - joints.feet[1] < 0.3;
    // A face turned to the lens, or to the floor, says nothing about where the camera should go.
    const isFaceTelling = character.lookAt !== 'camera' && Math.abs(faceDirection[1]) < 0.85;
    const upright = isFaceTelling ? bearing([0, 0, 0], faceDirection) : character.rotation[1];
    return {
        id: character.id,
        isCharacter: true,
        isLying,
        eyes,
        chest,
        hips,
        gaze: faceDirection,
        facing: isLying ? bearing(neck, hips) : upright,
        floorY: character.position[1],
        head,
        torso: distance(headTop, neck) + Math.hypot(...spine),
        stature: character.look.heightCm / 100,
        parts: [
            // With room for hair.
            { at: mix(headTop, chin, 0.45), radius: head * 0.55, reach: REACH.head },
            ...PARTS.map(([joint, reach, heads]) => ({ at: joints[joint], radius: heads * head, reach })),
        ],
    };
}

/** Something small is framed on a person's scale, so that its close-up is an insert; something large, on its own. */
function propBody(object, take) {
    const { centre, corners, size } = solidOf(object);
    const holder = take.objects.find(({ id }) => id === object.heldBy?.characterId);
    const hand = holder && handMatrix(holder, object.heldBy.hand, take).elements.slice(12, 15);
    const middle = hand ?? centre;
    const extent = Math.max(...size);
    return {
        id: object.id,
        eyes: middle,
        chest: middle,
        hips: middle,
        gaze: [Math.sin(object.rotation[1]), 0, Math.cos(object.rotation[1])],
        facing: (holder ?? object).rotation[1],
        floorY: Math.min(0, object.position[1]),
        head: Math.max(0.22, extent * 0.4),
        torso: Math.max(0.8, extent * 0.5),
        stature: Math.max(1.7, extent * 0.7),
        parts: corners.map((at) => ({ at: add(middle, subtract(at, centre)), radius: 0, reach: REACH.head })),
    };
}

const bodiesByTake = new WeakMap();

/**
 * An object as framing sees it: its `eyes`, the bearing it is `facing`, the heights of its `head`, `torso` (crown to
 * hips) and `stature`, and the `parts` that a frame may have to hold, as spheres, the head first.
 */
export function bodyOf(object, take) {
    if (!bodiesByTake.has(take)) bodiesByTake.set(take, new Map());
    const bodies = bodiesByTake.get(take);
    if (!bodies.has(object)) bodies.set(object, (object.kind === 'character' ? figureBody : propBody)(object, take));
    return bodies.get(object);
}

/** The body of someone who is not there, to frame an empty set by. It has no id. */
export const standInAt = (position, facing) => ({
    ...figureBody({ ...newCharacter({}), position, rotation: [0, facing, 0] }),
    isCharacter: false,
});
