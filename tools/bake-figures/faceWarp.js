import { jawShare, mouthHole } from './faceFeatures.js';
import { bell, cross, minus, normalized, plus, ramp } from './maths.js';

/** The faces to choose from, as controls of the warp below and of the features. */
export const FACE_SHAPES = {
    round: { cheeks: 1, jawWidth: 0.45, chinLength: -0.7, noseLength: -0.5, noseWidth: 0.3 },
    square: { jawWidth: 1, chinOut: 0.6, bushy: 0.3, fullLips: -0.25, droop: 0.5 },
    long: { chinLength: 1, cheeks: -0.5, noseLength: 1, noseWidth: -0.25, fullLips: -0.15 },
    heart: {
        jawWidth: -0.7,
        cheeks: 0.3,
        chinOut: 0.3,
        noseWidth: -0.4,
        noseLength: -0.3,
        bushy: -0.2,
        fullLips: 0.15,
    },
    broad: { jawWidth: 0.4, cheeks: 0.5, noseWidth: 1.1, noseLength: -0.3, fullLips: 0.4 },
    aged: { cheeks: -0.7, sag: 1, noseLength: 0.9, noseWidth: 0.5, fullLips: -0.5, droop: 1.2, bushy: 0.25 },
    heavy: { cheeks: 0.9, jawWidth: 0.7, doubleChin: 1 },
};

const JAW_HINGE = [-0.02, -0.01];
const JAW_SWING = 0.25;

function shapeShift([x, y, z], { mouthY }, controls) {
    const {
        jawWidth = 0,
        chinLength = 0,
        chinOut = 0,
        cheeks = 0,
        noseLength = 0,
        noseWidth = 0,
        sag = 0,
        doubleChin = 0,
    } = controls;
    const side = Math.abs(x);
    const front = ramp(-0.03, 0.02, z);
    const nose = bell(x, 0, 0.022) * bell(y, mouthY + 0.034, 0.017) * ramp(0.078, 0.098, z);
    const cheek = bell(side, 0.058, 0.026) * bell(y, mouthY + 0.012, 0.026) * front;
    const jaw = ramp(-0.035, -0.095, y) * front;
    const chin = ramp(mouthY - 0.008, mouthY - 0.045, y) * front;
    const jowl = bell(side, 0.045, 0.016) * bell(y, mouthY - 0.022, 0.018) * front;
    const crease =
        bell(side - 0.02 - (mouthY + 0.03 - y) * 0.45, 0, 0.005) * bell(y, mouthY + 0.012, 0.02) * ramp(0.05, 0.07, z);
    const underChin = ramp(mouthY - 0.015, mouthY - 0.04, y) * bell(z, 0.03, 0.03);
    return [
        x * (0.17 * jawWidth * jaw + 0.12 * cheeks * cheek + 0.32 * noseWidth * nose + 0.06 * sag * jowl),
        -0.009 * chinLength * chin - 0.003 * noseLength * nose - 0.005 * sag * jowl - 0.014 * doubleChin * underChin,
        0.006 * noseLength * nose + 0.005 * chinOut * chin + 0.004 * cheeks * cheek - 0.0028 * sag * crease,
    ];
}

function expressionShift(
    [x, y, z],
    { mouthY },
    { smile: both = 0, smirk = 0, frown = 0, pucker = 0, sneer = 0, squint = 0, jawOpen = 0 },
) {
    const side = Math.abs(x);
    const outward = Math.tanh(x / 0.012);
    const front = ramp(0.025, 0.06, z);
    const smile = both + smirk * ramp(-0.012, 0.02, x);
    const mouth = bell(y, mouthY, 0.022) * front;
    const corner = mouth * (side < 0.027 ? (side / 0.027) ** 1.8 : bell(side, 0.027, 0.021));
    const middle = mouth * bell(x, 0, 0.032);
    const cheek = bell(side, 0.043, 0.02) * bell(y, mouthY + 0.034, 0.015) * front;
    const nostril = bell(side, 0.014, 0.014) * bell(y, mouthY + 0.026, 0.014) * front;
    return [
        outward * (corner * (0.0085 * smile + 0.001 * frown - 0.002 * jawOpen) + cheek * 0.002 * smile) -
            x * 0.5 * pucker * middle,
        corner * (0.0095 * smile - 0.0085 * frown) +
            middle * (0.0016 * frown - 0.001 * smile) +
            cheek * (0.003 * smile + 0.0016 * squint) +
            nostril * 0.0036 * sneer,
        corner * (-0.0058 * smile - 0.001 * frown + 0.004 * pucker) + cheek * 0.004 * smile + middle * 0.004 * pucker,
    ];
}

function jawShareAt([x, y, z], head) {
    const { width, up, down } = mouthHole(head);
    const rise = (y - head.mouthY) / (y > head.mouthY ? up : down);
    const sin = rise / (Math.hypot(x / width, rise) || 1);
    return jawShare(sin) * ramp(-0.015, -0.05, y) * ramp(-0.03, 0.03, z);
}

function swungOpen([x, y, z], angle) {
    const [up, ahead] = [y - JAW_HINGE[0], z - JAW_HINGE[1]];
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    return [x, JAW_HINGE[0] + up * cos - ahead * sin, JAW_HINGE[1] + ahead * cos + up * sin * 0.6];
}

/** Moves a vertex of a head or a beard as the controls ask, and turns its normal with it. */
export function warped(vertex, head, controls) {
    if (vertex.isEyeball || vertex.paint === 'glint') return vertex;
    const move = (point) => {
        const shifted = vertex.isFixed
            ? point
            : plus(plus(point, shapeShift(point, head, controls)), expressionShift(point, head, controls));
        return swungOpen(shifted, (controls.jawOpen ?? 0) * JAW_SWING * (vertex.jaw ?? jawShareAt(point, head)));
    };
    const { point, normal } = vertex;
    const tangent = normalized(cross(normal, Math.abs(normal[1]) < 0.9 ? [0, 1, 0] : [1, 0, 0]));
    const stretch = (direction) => minus(move(plus(point, direction, 0.002)), move(plus(point, direction, -0.002)));
    return { point: move(point), normal: normalized(cross(stretch(tangent), stretch(cross(normal, tangent)))) };
}
