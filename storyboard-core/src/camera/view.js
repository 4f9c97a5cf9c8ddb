import { SENSORS, aspectRatio } from './lens.js';
import { bearing, dot, elevation, subtract } from './vectors.js';

/** The unit vectors of a camera turned by `[tilt, pan, roll]`. */
export function axesOf([tilt, pan, roll]) {
    const sinTilt = Math.sin(tilt);
    const cosTilt = Math.cos(tilt);
    const sinPan = Math.sin(pan);
    const cosPan = Math.cos(pan);
    const sinRoll = Math.sin(roll);
    const cosRoll = Math.cos(roll);
    const upX = sinPan * sinTilt;
    const upZ = cosPan * sinTilt;
    return {
        right: [cosPan * cosRoll + upX * sinRoll, cosTilt * sinRoll, upZ * sinRoll - sinPan * cosRoll],
        up: [upX * cosRoll - cosPan * sinRoll, cosTilt * cosRoll, upZ * cosRoll + sinPan * sinRoll],
        forward: [-sinPan * cosTilt, sinTilt, -cosPan * cosTilt],
    };
}

/** The width and height, in metres, of what the lens takes in one metre away. */
export function coverageOf({ sensor, focalMm, aspect }) {
    const width = SENSORS[sensor].widthMm / focalMm;
    return { width, height: width / aspectRatio(aspect) };
}

/** Returns `project(point)`: `x` and `y` run from 0 to 1 from the frame's top left, and `depth` along the lens. */
export function projectorOf(camera) {
    const { right, up, forward } = axesOf(camera.camRotation);
    const { width, height } = coverageOf(camera);
    return (point) => {
        const offset = subtract(point, camera.camPosition);
        const depth = dot(offset, forward);
        return { x: 0.5 + dot(offset, right) / (depth * width), y: 0.5 - dot(offset, up) / (depth * height), depth };
    };
}

export const isInFrame = ({ x, y, depth }, margin = 0) =>
    depth > 0.05 && Math.abs(x - 0.5) <= 0.5 + margin && Math.abs(y - 0.5) <= 0.5 + margin;

/** The level `camRotation` that puts `target` in the middle of the frame. */
export const rotationTowards = (from, target) => [elevation(from, target), bearing(target, from), 0];
