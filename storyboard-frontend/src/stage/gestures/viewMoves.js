import { add, bearing, clamp } from 'storyboard-core/camera/vectors.js';
import { rotationTowards } from 'storyboard-core/camera/view.js';
import { actingAreaOf, blockingAreaOf } from 'storyboard-core/set/actingArea.js';
import { boxAround, outlineOf } from 'storyboard-core/set/footprint.js';
import { aheadOfCamera } from 'storyboard-core/set/plan.js';
import { hitLevel } from 'storyboard-core/set/resting.js';

// How the 3D and top views move. None of this is stored, and none of it passes through React.

const ORBIT_PER_POINT = 0.008;
const PITCH = { min: 0.03, max: 1.5 };
const DISTANCE = { min: 0.4, max: 400 };
const GLIDE_MS = 260;
const OPENING_ANGLE = { yaw: 0.55, pitch: 0.55 };
const EMPTY_SET = [
    [-1.6, 0, -1.6],
    [1.6, 1.6, 1.6],
];

export function rayThrough(stage, { x, y }) {
    const { origin, direction } = stage.rayAt(x, y);
    return { origin: origin.toArray(), direction: direction.toArray() };
}

export const groundAt = (stage, point) => hitLevel(rayThrough(stage, point), 0);

const middleOfView = ({ size }) => ({ x: size.width / 2, y: size.height / 2 });

export function orbit(stage, dx, dy) {
    const { yaw, pitch } = stage.view;
    stage.setView({
        yaw: yaw - dx * ORBIT_PER_POINT,
        pitch: clamp(pitch + dy * ORBIT_PER_POINT, PITCH.min, PITCH.max),
    });
}

/** Slides the set under the fingers, level with the floor. */
export function panView(stage, dx, dy) {
    const { mode, target, pitch } = stage.view;
    const yaw = mode === 'top' ? 0 : stage.view.yaw;
    const metres = stage.metresPerPoint(target);
    const left = dx * metres;
    const away = (dy * metres) / (mode === 'top' ? 1 : Math.max(0.4, Math.sin(pitch)));
    const [sin, cos] = [Math.sin(yaw), Math.cos(yaw)];
    stage.setView({ target: add(target, [-left * cos - away * sin, 0, left * sin - away * cos]) });
}

/** Zooms about the point between the fingers. */
export function zoomView(stage, factor, { x, y }) {
    const distance = clamp(stage.view.distance / factor, DISTANCE.min, DISTANCE.max);
    const drift = 1 - distance / stage.view.distance;
    const middle = middleOfView(stage);
    panView(stage, (middle.x - x) * drift, (middle.y - y) * drift);
    stage.setView({ distance });
}

/** The view that holds `points`, whichever way up the screen is. */
function viewHolding(stage, points, mode) {
    const { centre, size } = boxAround(points);
    const { width, height } = stage.size;
    const shape = width && height ? width / height : 1;
    const span = Math.max(size[0] / Math.max(1, shape), size[2] * Math.min(1, shape));
    const distance = mode === 'top' ? span * 1.35 + 2.5 : Math.hypot(...size) * 1.02 + 0.7;
    return { target: centre, distance: clamp(distance, DISTANCE.min, DISTANCE.max) };
}

/** Points round the acting area. A lone chair keeps some floor about it, and the plan also holds the camera. */
export function setOutline({ objects, camera }, mode, points = actingAreaOf(objects)) {
    const [x, , z] = points.length ? boxAround(points).centre : [0, 0, 0];
    const surroundings = EMPTY_SET.map((corner) => add(corner, [x, 0, z]));
    return [...points, ...surroundings, ...(mode === 'top' ? [camera.camPosition] : [])];
}

export const viewOfSet = (stage, take, mode, points) => ({
    ...viewHolding(stage, setOutline(take, mode, points), mode),
    ...(mode === 'free' && OPENING_ANGLE),
});

/** A set that is still being built is seen whole. Once it has shots, the actors and cameras fill the view. */
export function openingView(stage, take, mode, shots) {
    const blocking = shots.length ? blockingAreaOf(take.objects, shots) : [];
    return viewOfSet(stage, take, mode, blocking.length ? blocking : undefined);
}

/** Eases the view to a new target and distance, until something else moves it. */
export function glideTo(stage, { target, distance }) {
    const from = { ...stage.view };
    const startedAt = Date.now();
    let written = from.target;
    const step = () => {
        if (stage.view.target !== written) return;
        const t = 1 - (1 - Math.min(1, (Date.now() - startedAt) / GLIDE_MS)) ** 2;
        const between = (a, b) => a + (b - a) * t;
        written = from.target.map((value, axis) => between(value, target[axis]));
        stage.setView({ target: written, distance: between(from.distance, distance) });
        written = stage.view.target;
        if (t < 1) requestAnimationFrame(step);
    };
    step();
}

export const centreOn = (stage, objects) =>
    glideTo(stage, viewHolding(stage, objects.flatMap(outlineOf), stage.view.mode));

/** Slides the view over to `objects`, unless they are already well inside it. Says whether it did. */
export function bringIntoView(stage, objects) {
    const { centre } = boxAround(objects.flatMap(outlineOf));
    const { x, y, isInFront } = stage.project(centre);
    const isCentral = (place, length) => Math.abs(place / length - 0.5) < 0.3;
    if (isInFront && isCentral(x, stage.size.width) && isCentral(y, stage.size.height)) return false;
    stage.setView({ target: centre });
    return true;
}

/** What the view is looking at, as `placeNew` takes it. */
export function whereViewLooks(stage) {
    const ray = rayThrough(stage, middleOfView(stage));
    const { mode, target } = stage.view;
    return { ray, point: mode === 'camera' ? aheadOfCamera(stage.take.camera, 4) : [target[0], 0, target[2]] };
}

/** The shot's camera, standing where the 3D view is seen from. */
export function cameraAtView(stage) {
    const camPosition = stage.viewCamera.position.toArray();
    return { camPosition, camRotation: rotationTowards(camPosition, stage.view.target) };
}

/** The compass direction from a place in the set to what is under a finger, at that place's height. */
export function bearingToFinger(stage, from, point) {
    const pointed = hitLevel(rayThrough(stage, point), from[1]);
    return pointed && bearing(from, pointed);
}
