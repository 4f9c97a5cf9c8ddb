import { Vector3 } from 'three';
import { postureOf } from './acting.js';
import { HEAD_LIMITS } from './gaze.js';
import { poseById } from './poses.js';
import { proportionsOf } from './proportions.js';
import { pointOn } from './rotations.js';
import { placementOf } from './seats.js';
import { ANKLE_HEIGHT, SIDES } from './skeleton.js';

/** What can be dragged, and the landmark of jointsOf where its handle goes. */
export const JOINT_HANDLES = [
    { joint: 'head', name: 'Head', landmark: 'headTop' },
    { joint: 'spine', name: 'Chest', landmark: 'chest' },
    { joint: 'hips', name: 'Hips', landmark: 'hips' },
    { joint: 'leftHand', name: 'Left hand', landmark: 'leftHand' },
    { joint: 'rightHand', name: 'Right hand', landmark: 'rightHand' },
    { joint: 'leftFoot', name: 'Left foot', landmark: 'leftFoot' },
    { joint: 'rightFoot', name: 'Right foot', landmark: 'rightFoot' },
];

// How far each may go, as [outward, up, ahead] in limb lengths, or [forward, left, right] in degrees.
const RANGES = {
    Hand: { min: [-0.75, -1, -0.7], max: [1, 1, 1] },
    Foot: { min: [-0.35, -1, -0.75], max: [0.8, 0.45, 1] },
    hips: { min: [-0.22, -0.55, -0.3], max: [0.22, 0.1, 0.3] },
    spine: { min: [-40, -50, -35], max: [65, 50, 35] },
    head: { min: HEAD_LIMITS.map((limit) => -limit), max: HEAD_LIMITS },
};
// Degrees of turn for each metre dragged.
const TURN_RATE = { head: 260, spine: 170 };
const TRUNK_RADII = { across: 0.19, deep: 0.15, tall: 0.42 };
const NONE = [0, 0, 0];

const within = (vector, { min, max }) => vector.clamp(new Vector3(...min), new Vector3(...max));
const inAxesOf = (joint, vector) => vector.clone().applyQuaternion(joint.rotation.clone().invert());

function clearOfTrunk(point, { spine }) {
    const local = inAxesOf(spine, point.clone().sub(spine.position)).divide(spine.scale);
    const level = Math.hypot(local.x / TRUNK_RADII.across, local.z / TRUNK_RADII.deep);
    if (level >= 1 || Math.abs(local.y - 0.15) > TRUNK_RADII.tall) return point;
    return pointOn(spine, level ? [local.x / level, local.y, local.z / level] : [0, local.y, TRUNK_RADII.deep]);
}

/** How far a hand or foot can follow `move`, as [outward, up, ahead] in limb lengths. */
function limbStep(joints, proportions, { side, sign }, end, move) {
    const isHand = end === 'Hand';
    const length = isHand ? proportions.armLength : proportions.legLength;
    const root = joints[side + (isHand ? 'UpperArm' : 'Thigh')].position;
    const trunk = isHand ? joints.chest : joints.hips;
    const { position, scale } = joints[side + end];
    const outward = new Vector3(sign, 1, 1);

    const wanted = position.clone().add(move);
    wanted.y = Math.max(wanted.y, Math.min(position.y, ANKLE_HEIGHT * scale.y));
    const reach = inAxesOf(trunk, wanted.sub(root)).multiply(outward).divideScalar(length);
    within(reach, RANGES[end]).clampLength(0, 1).multiply(outward);
    const reached = reach.multiplyScalar(length).applyQuaternion(trunk.rotation).add(root);
    return (isHand ? clearOfTrunk(reached, joints) : reached).sub(position).multiply(outward).divideScalar(length);
}

function turnStep(joint, joints, move) {
    const { x, y, z } = inAxesOf(joint === 'head' ? joints.chest : joints.hips, move).multiplyScalar(TURN_RATE[joint]);
    return joint === 'head' ? new Vector3(-y, x, 0) : new Vector3(z - y, 0, -x);
}

/**
 * The character's `poseAdjust` once a joint has been dragged by `travel`, in world metres, as far as the body allows.
 * Adjustments are kept as for the unmirrored pose, so that they mirror with it.
 */
export function dragJoint(character, joint, travel, take) {
    const joints = postureOf(character, take);
    const proportions = proportionsOf(character.look);
    const move = new Vector3(...travel).applyMatrix4(placementOf({ rotation: character.rotation }).invert());
    const flip = character.poseMirrored ? -1 : 1;
    const limb = SIDES.find(({ side }) => joint.startsWith(side));
    const end = limb && joint.slice(limb.side.length);
    const key = limb ? SIDES.find(({ sign }) => sign === limb.sign * flip).side + end : joint;
    const adjustment = new Vector3(...(character.poseAdjust?.[key] ?? NONE));

    if (limb) {
        adjustment.add(limbStep(joints, proportions, limb, end, move));
    } else if (joint === 'hips') {
        within(adjustment.add(move.multiply(new Vector3(flip, 1, 1)).divideScalar(proportions.legLength)), RANGES.hips);
    } else {
        const posed = new Vector3(...(poseById(character.poseId)[joint] ?? NONE));
        adjustment.add(turnStep(joint, joints, move).multiply(new Vector3(1, flip, flip)));
        within(adjustment.add(posed), RANGES[joint]).sub(posed);
    }
    return { ...character.poseAdjust, [key]: adjustment.toArray().map((value) => Math.round(value * 1000) / 1000) };
}
