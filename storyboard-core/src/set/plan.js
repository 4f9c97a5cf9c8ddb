import { lineOf } from '../camera/axis.js';
import { horizontalFov, toRadians } from '../camera/lens.js';
import { takeAt } from '../camera/move.js';
import { along, bearing, groundDistance } from '../camera/vectors.js';
import { letters } from '../project/numbering.js';
import { footprintOf, toWorld } from './footprint.js';
import { aimPointOf, isSpot } from './lights.js';

// The overhead plan as data, for the top view and for print. A mark is `{ id, shapes, label }`.
// A shape is `{ ink, points, isClosed }`: points are in the set's metres, and x and z are what a plan draws.
// A closed shape is filled as a fan from its first point. A label is `{ kind, text, at }`.

/** `width` is in points on the screen or the page, whatever the plan's scale. */
export const PLAN_INKS = {
    floor: { fill: '#ffffff', opacity: 0.3 },
    prop: { stroke: '#342e37', width: 1, fill: '#f5f5f5', opacity: 0.3 },
    wall: { fill: '#342e37', opacity: 1 },
    opening: { fill: '#ffffff', opacity: 1 },
    joinery: { stroke: '#342e37', width: 1 },
    actor: { stroke: '#342e37', width: 1.5, fill: '#94feec', opacity: 0.55 },
    facing: { fill: '#342e37', opacity: 1 },
    endMark: { stroke: '#007a67', width: 1.5, fill: '#94feec', opacity: 0.25 },
    actorMove: { stroke: '#007a67', width: 2.5 },
    beam: { stroke: '#d99400', width: 1, fill: '#ffd24d', opacity: 0.22 },
    lamp: { stroke: '#342e37', width: 1.5, fill: '#ffd24d', opacity: 1 },
    shot: { stroke: '#342e37', width: 1, fill: '#c9c2ce', opacity: 0.4 },
    camera: { stroke: '#e41366', width: 1.5, fill: '#e41366', opacity: 0.12 },
    cameraMove: { stroke: '#e41366', width: 2.5 },
    line: { stroke: '#1f5fd6', width: 1.5 },
    tape: { stroke: '#ffffff', width: 2.5 },
    draft: { stroke: '#e41366', width: 3 },
};

export const ACTOR_RADIUS = 0.3;
const SHOT_REACH = 1.1;
const CAMERA_REACH = 3;

const area = (ink, points) => ({ ink, points, isClosed: true });
const path = (ink, points) => ({ ink, points, isClosed: false });

const ahead = (point, heading, metres) => along(point, [Math.sin(heading), 0, Math.cos(heading)], metres);

const arc = (centre, radius, from, to, steps) =>
    Array.from({ length: steps + 1 }, (_, step) => ahead(centre, from + ((to - from) * step) / steps, radius));

const circle = (ink, centre, radius) => area(ink, arc(centre, radius, 0, 2 * Math.PI, 14).slice(1));

const wedge = (ink, apex, heading, spread, reach) =>
    area(ink, [apex, ...arc(apex, reach, heading - spread / 2, heading + spread / 2, 6)]);

function arrow(ink, from, to) {
    if (groundDistance(from, to) < 0.1) return [];
    const back = bearing(to, from);
    return [path(ink, [from, to]), path(ink, [ahead(to, back - 0.5, 0.22), to, ahead(to, back + 0.5, 0.22)])];
}

function openingShapes(wall, { type, offset, width }) {
    const [from, to, half] = [offset - width / 2, offset + width / 2, wall.scale[2] / 2];
    const at = (x, z) => toWorld(wall, [x, 0, z]);
    const gap = area('opening', [at(from, -half), at(to, -half), at(to, half), at(from, half)]);
    if (type === 'window') return [gap, ...[-half, 0, half].map((z) => path('joinery', [at(from, z), at(to, z)]))];
    const yaw = wall.rotation[1];
    return [gap, path('joinery', [at(from, 0), ...arc(at(from, 0), width, yaw, yaw + Math.PI / 2, 8)])];
}

function wallMark(wall) {
    const [length, height, thickness] = wall.scale;
    const toCorners = area('wall', footprintOf({ ...wall, scale: [length + thickness, height, thickness] }));
    return { shapes: [toCorners, ...(wall.openings ?? []).flatMap((opening) => openingShapes(wall, opening))] };
}

function personShapes(ink, { position, rotation: [, yaw] }) {
    const shoulders = [-0.45, 0.45].map((side) => ahead(position, yaw + side, ACTOR_RADIUS));
    return [circle(ink, position, ACTOR_RADIUS), area('facing', [ahead(position, yaw, 0.48), ...shoulders])];
}

const actorMark = (actor) => ({
    shapes: personShapes('actor', actor),
    label: { kind: 'actor', text: actor.name, at: actor.position },
});

function lightMark(light, objects) {
    const { position } = light;
    const lamp = circle('lamp', position, 0.13);
    if (!isSpot(light)) return { shapes: [circle('beam', position, 0.6), lamp] };
    const aim = aimPointOf(light, objects);
    const reach = Math.max(0.6, groundDistance(position, aim));
    return { shapes: [wedge('beam', position, bearing(position, aim), toRadians(light.coneAngle ?? 45), reach), lamp] };
}

const pieceMark = (object) => ({ shapes: [area(object.kind === 'floor' ? 'floor' : 'prop', footprintOf(object))] });

const MARKERS = { wall: wallMark, character: actorMark, light: lightMark };

export const objectMark = (object, objects) => ({
    id: object.id,
    ...(MARKERS[object.kind] ?? pieceMark)(object, objects),
});

/** The compass direction that a camera looks in. */
const headingOf = ({ camRotation }) => camRotation[1] + Math.PI;

/** The point on the floor, `metres` ahead of a camera. */
export const aheadOfCamera = (camera, metres) =>
    ahead([camera.camPosition[0], 0, camera.camPosition[2]], headingOf(camera), metres);

const cameraWedge = (ink, camera, reach) =>
    wedge(ink, camera.camPosition, headingOf(camera), horizontalFov(camera), reach);

export const cameraMark = (camera) => ({ id: 'camera', shapes: [cameraWedge('camera', camera, CAMERA_REACH)] });

/** Each stored shot's camera, as a lettered wedge of its field of view. */
export const shotMarks = (shots) =>
    shots.map((shot, index) => ({
        id: shot.id,
        shapes: [
            cameraWedge('shot', shot, SHOT_REACH),
            ...(shot.move ? arrow('shot', shot.camPosition, shot.move.camPosition) : []),
        ],
        label: { kind: 'shot', text: letters(index), at: aheadOfCamera(shot, SHOT_REACH * 0.6) },
    }));

/** The arrows from where the camera and the actors are in one take to where they are in another. */
export function moveMark(start, end) {
    const shapes = arrow('cameraMove', start.camera.camPosition, end.camera.camPosition);
    if (start.camera !== end.camera) shapes.push(cameraWedge('camera', end.camera, SHOT_REACH));
    start.objects.forEach((object, index) => {
        const arrived = end.objects[index];
        if (arrived?.id !== object.id || arrived.position === object.position) return;
        const walk = arrow('actorMove', object.position, arrived.position);
        if (walk.length) shapes.push(...walk, ...personShapes('endMark', arrived));
    });
    return { id: 'moves', shapes };
}

/** A T of tape at each place where an actor could stand. */
export const tapeMark = (marks) => ({
    id: 'tape',
    shapes: marks.flatMap((mark) => [
        path('tape', [toWorld(mark, [-0.13, 0, 0.1]), toWorld(mark, [0.13, 0, 0.1])]),
        path('tape', [toWorld(mark, [0, 0, 0.1]), toWorld(mark, [0, 0, -0.12])]),
    ]),
});

/** The 180° line, dashed, running on past the two people that it joins. */
export function lineMark({ from, to }) {
    const heading = bearing(from, to);
    const length = groundDistance(from, to) + 4;
    const count = Math.min(24, Math.round(length / 0.4));
    const at = (dashes) => ahead(from, heading, (dashes / count) * length - 2);
    return {
        id: 'line',
        shapes: Array.from({ length: count }, (_, dash) => path('line', [at(dash + 0.2), at(dash + 0.8)])),
        label: { kind: 'line', text: '180°', at: at(count) },
    };
}

const LAYERS = { floor: 0, wall: 2, light: 3, character: 4 };

export const inDrawingOrder = (objects) => [...objects].sort((a, b) => (LAYERS[a.kind] ?? 1) - (LAYERS[b.kind] ?? 1));

/** Every mark of a take's plan, from the bottom up. `shots` are the scene's, in order. */
export function planOf(take, shots = []) {
    const line = lineOf(take);
    const objects = inDrawingOrder(take.objects.filter(({ heldBy }) => !heldBy));
    return [
        ...objects.map((object) => objectMark(object, take.objects)),
        ...shotMarks(shots),
        ...(line ? [lineMark(line)] : []),
        moveMark(take, takeAt(take, 1)),
        cameraMark(take.camera),
    ];
}
