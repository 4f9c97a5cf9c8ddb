import { sideOfLine } from './axis.js';
import { fitCamera } from './fit.js';
import { toRadians } from './lens.js';
import { REACH } from './sizes.js';
import { along, bearing, clamp, distance, elevation, wrapAngle } from './vectors.js';
import { axesOf } from './view.js';

// A viewpoint is where the camera stands as the subject sees it, `{ bearing, elevation }`, with fitCamera's options.
// Each framing is a function from a `swing` off its ideal bearing, and the lens's coverage, to a viewpoint.

const THREE_QUARTER = toRadians(27);
const BESIDE_THE_LYING = toRadians(72);
const OVER_THE_LYING = { body: toRadians(26), face: toRadians(50) };
const FAVOURING_THE_FIRST = toRadians(76);
const MASTER_OFF_THE_LINE = toRadians(66);
const WIDEST_OVER_A_SHOULDER = toRadians(35);
const HI_HAT_M = 0.25;

const towards = (direction) => [Math.sin(direction), 0, Math.cos(direction)];

/** Which way to turn from `direction`, at `from`, to come round to the side that `point` is on. */
function turnTowards(from, direction, point) {
    const ahead = along(from, towards(direction), 1);
    return sideOfLine(from, ahead, point) > 0 ? -1 : 1;
}

function elevationFor(bodies, angle, size) {
    const asked = toRadians(angle.degrees);
    // Level with the eyes of someone lying down, a camera would see only the floor.
    if (angle.value === 'overhead' || !bodies.every(({ isLying }) => isLying)) return asked;
    return asked + (size.reach >= REACH.waist ? OVER_THE_LYING.body : OVER_THE_LYING.face);
}

export function single({ bodies: [body], other, size, angle, sidePoint }) {
    const eyeline = other ? bearing(body.eyes, other.eyes) : body.facing;
    const facesOther = Math.abs(wrapAngle(eyeline - body.facing)) < toRadians(50);
    const turn = turnTowards(body.eyes, facesOther ? eyeline : body.facing, sidePoint);
    const offset = body.isLying ? BESIDE_THE_LYING : THREE_QUARTER;
    const ideal = body.facing + (angle.value === 'overhead' ? 0 : turn * offset);
    const lookRoom = size.value === 'extremeCloseUp' ? 0.04 : 0.14;
    return (swing) => {
        const direction = ideal + turn * swing;
        const looksRight = clamp(Math.sin(body.facing - direction) * 2, -1, 1);
        const eyeX = body.isLying || !body.isCharacter ? undefined : 0.5 - looksRight * lookRoom;
        return { bearing: direction, elevation: elevationFor([body], angle, size), eyeX };
    };
}

export function together({ bodies, size, angle, sidePoint, framing }) {
    const [first, second] = bodies;
    const facing = bodies.reduce((sum, body) => along(sum, towards(body.facing), 1 / bodies.length), [0, 0, 0]);
    const front = bearing([0, 0, 0], facing);
    const faceOneWay = Math.hypot(...facing) > 0.6;
    const line = faceOneWay ? front : bearing(first.eyes, second.eyes);
    const turn = turnTowards(first.eyes, line, sidePoint);
    const offTheLine = framing === 'twoShot' ? FAVOURING_THE_FIRST : MASTER_OFF_THE_LINE;
    const squareOn = faceOneWay ? 0 : Math.PI / 2;
    const offset = angle.value === 'overhead' ? squareOn : faceOneWay ? toRadians(14) : offTheLine;
    return (swing) => ({ bearing: line + turn * (offset + swing), elevation: elevationFor(bodies, angle, size) });
}

// How much of the frame's height the near head takes up. It grows as the shot tightens.
const NEAR_HEAD_SHARES = { usual: 0.52, mediumCloseUp: 0.68, closeUp: 0.85, extremeCloseUp: 0.85 };
// On a wide lens a large near head would dwarf the face, so it is at most this many times nearer.
const MOST_NEARER = 2.6;

export const frameHeightAtShoulder = (near, size) =>
    near.head / (NEAR_HEAD_SHARES[size?.value] ?? NEAR_HEAD_SHARES.usual);

export function overShoulder({ bodies: [body], other: near, size, angle, sidePoint, target }) {
    const line = bearing(body.eyes, near.eyes);
    const apart = Math.max(0.2, distance(body.eyes, near.eyes));
    const turn = turnTowards(body.eyes, line, sidePoint);
    const slope = elevation(body.eyes, near.eyes);
    return (swing, coverage) => {
        const [tight, usual] = [frameHeightAtShoulder(near, size), frameHeightAtShoulder(near)].map(
            (metres) => metres / coverage.height,
        );
        const leastDepth = apart + Math.max(0.55, clamp(apart / (MOST_NEARER - 1), tight, usual));
        const { depth } = fitCamera(target, axesOf([-slope, line, 0]), coverage, { leastDepth });
        // The triangle of lens, near head and face, given the angle that must part the two in the frame.
        const parting = Math.atan(0.13 * coverage.width) + Math.atan(0.32 * coverage.width);
        const offTheLine = Math.asin(Math.min(1, (depth * Math.sin(parting)) / apart)) - parting;
        const leeway = (coverage.height * (depth - apart)) / apart;
        return {
            bearing: line + turn * clamp(offTheLine, toRadians(4), WIDEST_OVER_A_SHOULDER) * (1 + swing * 0.6),
            elevation: slope + Math.min(leeway, 1) * (0.08 + Math.sign(angle.degrees) * 0.2),
            eyeX: 0.5 + turn * 0.13,
            leastDepth,
        };
    };
}

/** The camera that stands at a viewpoint and holds the target. Moving off centre turns it, so it is found by steps. */
export function standAt(viewpoint, { target, size, angle, floorY }, coverage) {
    const camRotation = [-Math.min(viewpoint.elevation, Math.PI / 2), viewpoint.bearing, 0];
    const { anchor } = target;
    // An operator lowers the lens towards the chest for a long shot, which keeps the walls upright.
    const drop = angle.value === 'eye' && size.reach >= REACH.knees ? 0.14 * (anchor[1] - floorY) : 0;
    for (let step = angle.value === 'overhead' ? 0 : 4; ; step--) {
        const { position, depth } = fitCamera(target, axesOf(camRotation), coverage, viewpoint);
        const lowest = Math.asin(clamp((floorY + HI_HAT_M - anchor[1]) / distance(anchor, position), -1, 1));
        const tooHigh = elevation(anchor, position) - Math.max(lowest, viewpoint.elevation - drop / depth);
        const offBearing = wrapAngle(viewpoint.bearing - bearing(anchor, position));
        if (step === 0 || Math.abs(tooHigh) + Math.abs(offBearing) < 0.01) {
            return { camPosition: position, camRotation: [camRotation[0], wrapAngle(camRotation[1]), 0] };
        }
        camRotation[0] = clamp(camRotation[0] + tooHigh, -1.5, 1.5);
        camRotation[1] += offBearing;
    }
}
