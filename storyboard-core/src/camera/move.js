import { placementOf } from './operate.js';
import { mix, wrapAngle } from './vectors.js';

export const hasMove = (take) => Boolean(take.camera.move) || take.objects.some(({ endMark }) => endMark);

// A dolly grip starts and stops gently.
const eased = (t) => t * t * (3 - 2 * t);

const turnBetween = (from, to, t) => from.map((angle, axis) => angle + wrapAngle(to[axis] - angle) * t);

function cameraAt(camera, t) {
    const { move } = camera;
    if (!move) return camera;
    if (t === 1) return { ...camera, ...placementOf(move) };
    return {
        ...camera,
        camPosition: mix(camera.camPosition, move.camPosition, t),
        camRotation: turnBetween(camera.camRotation, move.camRotation, t),
        // By ratio, so that a zoom looks even.
        focalMm: camera.focalMm * (move.focalMm / camera.focalMm) ** t,
    };
}

function objectAt(object, t) {
    const { position, rotation, endMark } = object;
    if (!endMark) return object;
    if (t === 1) return { ...object, ...endMark };
    return {
        ...object,
        position: mix(position, endMark.position, t),
        rotation: turnBetween(rotation, endMark.rotation, t),
    };
}

/** The picture at `time`, from 0 at the start of the shot to 1 at its end. */
export function takeAt(take, time) {
    if (time <= 0 || !hasMove(take)) return take;
    const t = eased(Math.min(1, time));
    return { ...take, camera: cameraAt(take.camera, t), objects: take.objects.map((object) => objectAt(object, t)) };
}
