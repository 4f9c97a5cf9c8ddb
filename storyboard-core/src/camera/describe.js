import { bodyOf } from './body.js';
import { fitCamera, targetOf } from './fit.js';
import { toRadians } from './lens.js';
import { SIZES, sizeNamed } from './sizes.js';
import { featuredIn, rememberedSubject, subjectDistanceOf } from './subject.js';
import { along, dot, groundDistance, subtract, wrapAngle } from './vectors.js';
import { axesOf, coverageOf, projectorOf } from './view.js';

const FRAMING_WORDS = { overShoulder: 'over-the-shoulder', twoShot: 'two-shot', pointOfView: 'point of view' };

// With nobody in the picture, the size is that of the set this far away.
const EMPTY_FRAME_DEPTH_M = 5;

function nearestSize(take) {
    const { camera } = take;
    const coverage = coverageOf(camera);
    const project = projectorOf(camera);
    const seen = featuredIn(take).map((object) => {
        const body = bodyOf(object, take);
        return { body, depth: Math.max(0.01, project(body.eyes).depth) };
    });
    if (!seen.length) return sizeNamed(coverage.height * EMPTY_FRAME_DEPTH_M > 7 ? 'extremeWide' : 'wide');
    // A shot of several is named for whoever is largest in it.
    const [{ body, depth }] = seen.sort((a, b) => b.body.stature / b.depth - a.body.stature / a.depth);
    const axes = axesOf(camera.camRotation);
    const misses = SIZES.map((size) => {
        const fitted = fitCamera(targetOf([body], size), axes, coverage);
        return Math.abs(Math.log(fitted.depth / depth));
    });
    return SIZES[misses.indexOf(Math.min(...misses))];
}

const sizesByTake = new WeakMap();

/** The entry of SIZES that the framing comes nearest to. */
export function measuredSize(take) {
    if (!sizesByTake.has(take)) sizesByTake.set(take, nearestSize(take));
    return sizesByTake.get(take);
}

/** The size label that the framing implies, such as "Medium two-shot". */
export function workedOutSizeOf(take) {
    const framingWords = FRAMING_WORDS[rememberedSubject(take)?.framing];
    return [measuredSize(take).label, framingWords].filter(Boolean).join(' ');
}

export const shotSizeOf = (take) => take.camera.shotSize || workedOutSizeOf(take);

const FRAMING_CAPTIONS = { overShoulder: 'OTS', twoShot: '2S', pointOfView: 'POV' };

/** The size label as a shot list abbreviates it, such as "MCU" or "OTS". */
export const sizeCaptionOf = (take) =>
    take.camera.shotSize || (FRAMING_CAPTIONS[rememberedSubject(take)?.framing] ?? measuredSize(take).caption);

const LEAST_TRAVEL_M = 0.08;
const LEAST_TURN = toRadians(2.5);

const MOVE_NAMES = {
    dolly: ['dolly in', 'dolly out'],
    truck: ['truck right', 'truck left'],
    pedestal: ['pedestal up', 'pedestal down'],
    pan: ['pan right', 'pan left'],
    tilt: ['tilt up', 'tilt down'],
    roll: ['roll right', 'roll left'],
    zoom: ['zoom in', 'zoom out'],
};

function travelOf({ camPosition, camRotation, move }) {
    const travel = subtract(move.camPosition, camPosition);
    const { right, up, forward } = axesOf([camRotation[0], camRotation[1], 0]);
    const parts = { dolly: dot(travel, forward), truck: dot(travel, right), pedestal: dot(travel, up) };
    // A rise with the lens tilted is still only a rise, and a level push only a push.
    if (groundDistance(camPosition, move.camPosition) < LEAST_TRAVEL_M && Math.abs(camRotation[0]) < 1.2) {
        Object.assign(parts, { dolly: 0, pedestal: travel[1] });
    } else if (Math.abs(travel[1]) < LEAST_TRAVEL_M) parts.pedestal = 0;
    const least = Math.max(LEAST_TRAVEL_M, 0.35 * Math.hypot(...travel));
    return Object.entries(parts).filter(([, metres]) => Math.abs(metres) >= least);
}

/** Whether the camera turns only to hold what it began on, as an operator does during any travel. */
function holdsItsAim(take) {
    const { camera } = take;
    const aim = along(camera.camPosition, axesOf(camera.camRotation).forward, subjectDistanceOf(take) ?? 4);
    const { x, y, depth } = projectorOf({ ...camera, ...camera.move })(aim);
    return depth > 0 && Math.hypot(x - 0.5, y - 0.5) < 0.2;
}

/** What a crew would call the camera's move: `{ kind, direction, name }` each, where `direction` is 1 or -1. */
export function cameraMovesOf(take) {
    const { camRotation, focalMm, move } = take.camera;
    if (!move) return [];
    const travel = travelOf(take.camera);
    const [up, left, over] = move.camRotation.map((angle, axis) => wrapAngle(angle - camRotation[axis]));
    const aiming = travel.length && holdsItsAim(take) ? {} : { pan: -left, tilt: up };
    const turns = Object.entries({ ...aiming, roll: -over }).filter(([, angle]) => Math.abs(angle) >= LEAST_TURN);
    const zoomed = Math.log(move.focalMm / focalMm);
    return [...travel, ...turns, ...(Math.abs(zoomed) > 0.04 ? [['zoom', zoomed]] : [])].map(([kind, amount]) => ({
        kind,
        direction: Math.sign(amount),
        name: MOVE_NAMES[kind][amount > 0 ? 0 : 1],
    }));
}

/** Such as "Dolly in, pan left". Empty for a camera that stays still. */
export function moveNameOf(take) {
    const words = cameraMovesOf(take)
        .map(({ name }) => name)
        .join(', ');
    return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Such as "50 mm" or "31.2 mm". */
export const focalLabel = (focalMm) => `${Number(focalMm.toFixed(1))} mm`;
