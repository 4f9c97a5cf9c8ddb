import { bodyOf } from './body.js';
import { SENSORS } from './lens.js';
import { isInFrame, projectorOf } from './view.js';

export const F_STOPS = [1.4, 2, 2.8, 4, 5.6, 8, 11, 16];

// The classic 0.03 mm on a 36 mm frame, in proportion on other sensors.
const SHARP_FRACTION_OF_WIDTH = 1 / 1200;

/** Metres along the lens to the plane of focus, or null when everything is sharp. */
export function focusDistanceOf(take) {
    const { camera } = take;
    const object = take.objects.find(({ id }) => id === camera.focusObjectId);
    const seen = object && projectorOf(camera)(bodyOf(object, take).eyes);
    // A focus puller does not follow someone who is well out of the picture.
    return seen && isInFrame(seen, 0.5) ? seen.depth : camera.focusM;
}

// A thin lens cannot focus on what is nearer than its focal length; stop at life size.
const reachable = (focusM, focalM) => Math.max(focusM, 2 * focalM);

/**
 * The blur circle's diameter for a point at infinity, as a fraction of the frame's width.
 * At any other depth it is this times |depth - focus| / depth.
 */
export function blurAtInfinity({ sensor, focalMm, fStop }, focusM) {
    const focalM = focalMm / 1000;
    return focalM ** 2 / (fStop * (reachable(focusM, focalM) - focalM)) / (SENSORS[sensor].widthMm / 1000);
}

/** What is acceptably sharp, in metres. `farM` is Infinity from the hyperfocal distance on. */
export function focusLimits({ sensor, focalMm, fStop }, focusM) {
    const focalM = focalMm / 1000;
    const circleM = (SENSORS[sensor].widthMm / 1000) * SHARP_FRACTION_OF_WIDTH;
    const hyperfocalM = focalM ** 2 / (fStop * circleM) + focalM;
    const planeM = reachable(focusM, focalM);
    const reach = planeM * (hyperfocalM - focalM);
    return {
        nearM: reach / (hyperfocalM + planeM - 2 * focalM),
        farM: planeM < hyperfocalM ? reach / (hyperfocalM - planeM) : Infinity,
        hyperfocalM,
    };
}
