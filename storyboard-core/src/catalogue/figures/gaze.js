import { MathUtils } from 'three';
import { childJoint, pointOn, turnOf } from './rotations.js';
import { SKULL, SKULL_CENTRE } from './skeleton.js';

export const BETWEEN_EYES = [0, SKULL_CENTRE[1], SKULL_CENTRE[2] + SKULL.eye[2] + SKULL.eyeRadius];
export const HEAD_LIMITS = [42, 75, 30];
const EYE_LIMITS = [14, 24, 0];
// The head turns most of the way, and the eyes do the rest.
const HEAD_SHARE = 0.82;

const withinLimits = (angles, limits) =>
    angles.map((angle, axis) => MathUtils.clamp(angle, -limits[axis], limits[axis]));

function anglesTowards(target, from, frame, share = 1) {
    const { x, y, z } = target.clone().sub(from).applyQuaternion(frame.clone().invert());
    return [Math.atan2(-y, Math.hypot(x, z)), Math.atan2(x, z), 0].map((angle) => MathUtils.radToDeg(angle) * share);
}

/** The same joints with neck, head and eyes turned towards a point in figure space, as far as they go. */
export function turnedTowards(joints, proportions, target) {
    const { chest } = joints;
    const centre = pointOn(joints.head, SKULL_CENTRE);
    const angles = withinLimits(anglesTowards(target, centre, chest.rotation, HEAD_SHARE), HEAD_LIMITS);
    const neck = { ...joints.neck, rotation: chest.rotation.clone().multiply(turnOf(angles, 0.4)) };
    const head = childJoint(proportions, neck, 'head', chest.rotation.clone().multiply(turnOf(angles)));
    const glance = withinLimits(anglesTowards(target, pointOn(head, BETWEEN_EYES), head.rotation), EYE_LIMITS);
    return { ...joints, neck, head: { ...head, glance } };
}
