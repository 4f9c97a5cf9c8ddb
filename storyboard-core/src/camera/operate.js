import { FOCAL_MM } from './lens.js';
import { add, along, clamp, wrapAngle } from './vectors.js';
import { axesOf } from './view.js';

// Each operation takes a camera and returns a new one.

const LOWEST_CAMERA_M = 0.05;

/** The fields that operating changes, which are also all that the end of a move holds. */
export const placementOf = ({ camPosition, camRotation, focalMm }) => ({ camPosition, camRotation, focalMm });

const movedTo = (camera, [x, y, z]) => ({ ...camera, camPosition: [x, Math.max(LOWEST_CAMERA_M, y), z] });

function turned(camera, turn) {
    const [up, left, over] = add(camera.camRotation, turn);
    return { ...camera, camRotation: [clamp(up, -Math.PI / 2, Math.PI / 2), wrapAngle(left), wrapAngle(over)] };
}

/** Positive turns right. */
export const pan = (camera, radians) => turned(camera, [0, -radians, 0]);

/** Positive turns up, as far as straight up or down. */
export const tilt = (camera, radians) => turned(camera, [radians, 0, 0]);

/** Positive leans the camera clockwise, seen from behind. */
export const roll = (camera, radians) => turned(camera, [0, 0, -radians]);

/** Positive slides right, level with the floor. */
export const truck = (camera, metres) =>
    movedTo(camera, along(camera.camPosition, axesOf([0, camera.camRotation[1], 0]).right, metres));

/** Positive rises. */
export const pedestal = (camera, metres) => movedTo(camera, add(camera.camPosition, [0, metres, 0]));

/** Positive moves in along the lens, so that what is in the middle of the frame stays there. */
export const dolly = (camera, metres) =>
    movedTo(camera, along(camera.camPosition, axesOf(camera.camRotation).forward, metres));

/** A factor above 1 tightens the frame. */
export const zoom = (camera, factor) => ({
    ...camera,
    focalMm: clamp(camera.focalMm * factor, FOCAL_MM.min, FOCAL_MM.max),
});
