import { focalLabel } from 'storyboard-core/camera/describe.js';
import { horizontalFov } from 'storyboard-core/camera/lens.js';
import { dolly, pan, pedestal, placementOf, tilt, truck, zoom } from 'storyboard-core/camera/operate.js';
import { subjectDistanceOf } from 'storyboard-core/camera/subject.js';
import { add, subtract, wrapAngle } from 'storyboard-core/camera/vectors.js';
import { coverageOf } from 'storyboard-core/camera/view.js';
import { hitLevel } from 'storyboard-core/set/resting.js';
import { bearingToFinger, groundAt, rayThrough } from './viewMoves.js';

const USUAL_DISTANCE = 4;
const NEAREST_SUBJECT = 0.4;

/**
 * Operates the camera through its own view. The picture follows the fingers on any lens:
 * one pans and tilts, two truck and pedestal, and a pinch dollies or zooms.
 */
export function operateCamera({ stage, take, settings }) {
    let { camera } = take;
    let reach = Math.max(NEAREST_SUBJECT, subjectDistanceOf(take) ?? USUAL_DISTANCE);
    const changeTo = (next, readout) => {
        camera = next;
        return { camera: placementOf(camera), readout };
    };
    return {
        label: 'Move camera',
        takesTwoFingers: true,
        move({ dx, dy, fingers }) {
            const { width } = stage.frameRect();
            if (fingers === 1) {
                const radians = horizontalFov(camera) / width;
                return changeTo(tilt(pan(camera, -dx * radians), dy * radians));
            }
            const metres = (coverageOf(camera).width * reach) / width;
            return changeTo(pedestal(truck(camera, -dx * metres), dy * metres));
        },
        pinch(factor) {
            if (settings.pinch === 'zoom') {
                const zoomed = zoom(camera, factor);
                return changeTo(zoomed, focalLabel(Math.round(zoomed.focalMm)));
            }
            const travel = reach - reach / factor;
            reach = Math.max(NEAREST_SUBJECT, reach - travel);
            return changeTo(dolly(camera, travel));
        },
        // A lens is a whole number of millimetres, but only once the fingers have lifted.
        finish: (change) =>
            camera.focalMm === take.camera.focalMm
                ? change
                : { camera: { ...change.camera, focalMm: Math.round(camera.focalMm) } },
    };
}

/** Carries the camera over the floor at its own height. */
export function carryCamera({ stage, take: { camera } }, start) {
    const under = (point) => hitLevel(rayThrough(stage, point), camera.camPosition[1]) ?? groundAt(stage, point);
    const grabbed = under(start);
    return {
        label: 'Move camera',
        move(point) {
            const reached = grabbed && under(point);
            if (reached?.[1] !== grabbed?.[1] || !reached) return null;
            return { camera: { camPosition: add(camera.camPosition, subtract(reached, grabbed)) } };
        },
    };
}

/** Pans the camera to look at the finger. */
export function aimCamera({ stage, take: { camera } }) {
    const [x, , z] = camera.camPosition;
    const [up, , over] = camera.camRotation;
    return {
        label: 'Aim camera',
        move(point) {
            const heading = bearingToFinger(stage, [x, 0, z], point);
            return heading === null ? null : { camera: { camRotation: [up, wrapAngle(heading - Math.PI), over] } };
        },
    };
}
