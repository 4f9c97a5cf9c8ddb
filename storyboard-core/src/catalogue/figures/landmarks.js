import { Matrix4, Vector3 } from 'three';
import { actingOf } from './acting.js';
import { BETWEEN_EYES } from './gaze.js';
import { PALM_CENTRE, SOLE } from './limbs.js';
import { axisOf, pointOn } from './rotations.js';
import { ANKLE_HEIGHT, SIDES, SKULL, SKULL_CENTRE } from './skeleton.js';

const FIST_CENTRE = [-0.03, -0.088, 0];
// From the hand bone's axes to a held prop's: up out of the thumb side, ahead along the knuckles.
const GRIP_AXES = new Matrix4().makeRotationX(Math.PI / 2);
const UNSCALED = new Vector3(1, 1, 1);

const headPoints = ({ head }) => ({
    headTop: pointOn(head, [0, SKULL_CENTRE[1] + SKULL.top, SKULL_CENTRE[2]]),
    head: pointOn(head, SKULL_CENTRE),
    eyes: pointOn(head, BETWEEN_EYES),
    chin: pointOn(head, [0, SKULL_CENTRE[1] + SKULL.chin, 0.085]),
});

function bodyPoints(joints) {
    const points = {
        neck: joints.neck.position,
        chest: pointOn(joints.chest, [0, 0.1, 0]),
        waist: joints.spine.position,
        hips: joints.hips.position,
    };
    for (const { side, sign } of SIDES) {
        points[`${side}Shoulder`] = joints[`${side}UpperArm`].position;
        points[`${side}Elbow`] = joints[`${side}Forearm`].position;
        points[`${side}Hand`] = pointOn(joints[`${side}Hand`], PALM_CENTRE, sign);
        points[`${side}Knee`] = joints[`${side}Shin`].position;
        points[`${side}Foot`] = pointOn(joints[`${side}Foot`], [0, -ANKLE_HEIGHT, 0.04]);
    }
    const midway = (part) => points[`left${part}`].clone().lerp(points[`right${part}`], 0.5);
    return { ...points, hands: midway('Hand'), knees: midway('Knee'), feet: midway('Foot') };
}

// Keyed by the hips' joint, which a posture shares with every gaze laid over it.
const bodyPointsByHips = new WeakMap();
const scratch = new Vector3();

/** World positions of a character's landmarks, and the way the face and the chest point. Builds no mesh. */
export function jointsOf(character, take) {
    const { joints, placement } = actingOf(character, take);
    if (!bodyPointsByHips.has(joints.hips)) bodyPointsByHips.set(joints.hips, bodyPoints(joints));
    const world = {
        faceDirection: axisOf(joints.head.rotation, 0, 0, 1).transformDirection(placement).toArray(),
        bodyDirection: axisOf(joints.chest.rotation, 0, 0, 1).transformDirection(placement).toArray(),
    };
    for (const points of [headPoints(joints), bodyPointsByHips.get(joints.hips)]) {
        for (const name in points) world[name] = scratch.copy(points[name]).applyMatrix4(placement).toArray();
    }
    return world;
}

// [part, bone, start, end, radius] in the bone's baked metres.
const CAPSULES = [
    ['head', 'head', [0, 0.05, 0.025], [0, 0.1, 0.015], 0.105],
    ['torso', 'chest', [0, 0, 0], [0, 0.12, 0], 0.155],
    ['torso', 'spine', [0, -0.1, 0], [0, 0.1, 0], 0.15],
    ...SIDES.flatMap(({ side }) => [
        [`${side}Arm`, `${side}UpperArm`, [0, 0, 0], [0, -0.28, 0], 0.058],
        [`${side}Arm`, `${side}Forearm`, [0, 0, 0], [0, -0.25, 0], 0.045],
        [`${side}Hand`, `${side}Hand`, [0, -0.03, 0], [0, -0.13, 0], 0.042],
        [`${side}Leg`, `${side}Thigh`, [0, 0, 0], [0, -0.42, 0], 0.08],
        [`${side}Leg`, `${side}Shin`, [0, 0, 0], [0, -0.415, 0], 0.058],
        [`${side}Foot`, `${side}Foot`, [0, -0.04, SOLE.heel + 0.04], [0, -0.04, SOLE.toe - 0.04], 0.045],
    ]),
];

const capsulesByJoints = new WeakMap();

/** Capsules around posed joints, in figure space. */
export function capsulesAround(joints) {
    if (!capsulesByJoints.has(joints)) {
        const capsules = CAPSULES.map(([part, bone, start, end, radius]) => ({
            part,
            start: pointOn(joints[bone], start),
            end: pointOn(joints[bone], end),
            radius: radius * joints[bone].scale.x,
        }));
        capsulesByJoints.set(joints, capsules);
    }
    return capsulesByJoints.get(joints);
}

/** The body as `{ part, start, end, radius }` capsules in the world, for picking and for lines of sight. */
export function capsulesOf(character, take) {
    const { joints, placement } = actingOf(character, take);
    const placed = (point) => scratch.copy(point).applyMatrix4(placement).toArray();
    return capsulesAround(joints).map(({ part, start, end, radius }) => ({
        part,
        start: placed(start),
        end: placed(end),
        radius,
    }));
}

/** Where a held prop's grip goes: the middle of the fist, +Y out of the thumb side and +Z along the knuckles. */
export function handMatrix(character, hand, take) {
    const { joints, placement } = actingOf(character, take);
    const joint = joints[`${hand}Hand`];
    const fist = new Matrix4().compose(pointOn(joint, FIST_CENTRE, hand === 'left' ? 1 : -1), joint.rotation, UNSCALED);
    return placement.multiply(fist).multiply(GRIP_AXES);
}
