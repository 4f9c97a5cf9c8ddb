import { clamp, groundDistance, leastBy, mix } from '../camera/vectors.js';
import Refusal from '../project/Refusal.js';
import { boxAround, covers, footprintOf, toLocal, toWorld } from './footprint.js';

export const SHORTEST_WALL = 0.4;
export const WALL_HEIGHT = 2.7;
const WALL_THICKNESS = 0.12;
// Ends closer than this are one corner.
const JOINED = 0.03;
// What is left of the wall beside and above an opening.
const JAMB = 0.08;
const SMALLEST_OPENING = 0.1;

// As on the plan, whose top is north.
const ROOM_SIDES = ['North wall', 'East wall', 'South wall', 'West wall'];

const OPENINGS = {
    door: { width: 0.9, height: 2.05, sill: 0 },
    window: { width: 1.3, height: 1.2, sill: 0.9 },
};

export const wallsOf = (objects) => objects.filter(({ kind }) => kind === 'wall');

export const wallEnds = (wall) => [-0.5, 0.5].map((side) => toWorld(wall, [side * wall.scale[0], 0, 0]));

const spanning = (from, to, [, height, thickness]) => ({
    position: mix(from, to, 0.5),
    rotation: [0, Math.atan2(from[2] - to[2], to[0] - from[0]), 0],
    scale: [groundDistance(from, to), height, thickness],
});

export const wallBetween = (from, to) => ({
    kind: 'wall',
    name: 'Wall',
    openings: [],
    ...spanning(from, to, [0, WALL_HEIGHT, WALL_THICKNESS]),
});

/** How far a point is from a wall's centre line, seen from above. */
function distanceToWall(wall, point) {
    const [x, , z] = toLocal(wall, point);
    return Math.hypot(Math.max(0, Math.abs(x) - wall.scale[0] / 2), z);
}

export function nearestWall(objects, point, within) {
    const near = wallsOf(objects).filter((wall) => distanceToWall(wall, point) <= within);
    return leastBy(near, (wall) => distanceToWall(wall, point)) ?? null;
}

/** A floor and its walls between two opposite corners. A side that already has a wall shares it. */
export function roomBetween(from, to, objects = []) {
    const { centre, size } = boxAround([from, to]);
    const placement = { position: centre, rotation: [0, 0, 0], scale: [size[0], 1, size[2]] };
    const floor = { kind: 'floor', name: 'Floor', ceiling: WALL_HEIGHT, ...placement };
    const corners = footprintOf(floor);
    const isWalled = (side) => wallsOf(objects).some((wall) => side.every((end) => distanceToWall(wall, end) < JOINED));
    const walls = ROOM_SIDES.flatMap((name, index) => {
        const side = [corners[index], corners[(index + 1) % 4]];
        return isWalled(side) ? [] : { ...wallBetween(...side), name };
    });
    return [floor, ...walls];
}

/** The opening, made to fit inside the wall. */
export function fitOpening({ scale: [length, wallHeight] }, opening) {
    const within = (value, most) => Math.max(SMALLEST_OPENING, Math.min(value, most, 50));
    const width = within(opening.width, length - 2 * JAMB);
    const sill = clamp(opening.sill, 0, Math.min(50, wallHeight - JAMB - SMALLEST_OPENING));
    const reach = Math.max(0, (length - width) / 2 - JAMB);
    const height = within(opening.height, wallHeight - JAMB - sill);
    return { ...opening, width, height, sill, offset: clamp(opening.offset, -reach, reach) };
}

/** A wall's openings with a door or window added as near `offset` as there is room. */
export function withNewOpening(wall, type, offset = 0) {
    const openings = wall.openings ?? [];
    const at = (place) => fitOpening(wall, { type, offset: place, ...OPENINGS[type] });
    const gap = (other) => (other.width + at(offset).width) / 2 + JAMB;
    const clear = [offset, ...openings.flatMap((other) => [other.offset - gap(other), other.offset + gap(other)])]
        .map(at)
        .filter((tried) => openings.every((other) => Math.abs(tried.offset - other.offset) > gap(other) - JAMB / 2));
    const opening = leastBy(clear, (tried) => Math.abs(tried.offset - offset));
    if (!opening || openings.length >= 50) throw new Refusal(`This wall has no room for another ${type}.`);
    return [...openings, opening];
}

export const withOpeningChanged = (wall, index, changes) =>
    wall.openings.map((opening, place) => (place === index ? fitOpening(wall, { ...opening, ...changes }) : opening));

function respan(wall, [from, to], carriesOpenings) {
    const placement = spanning(from, to, wall.scale);
    const stayPut = ({ offset }) => toLocal(placement, toWorld(wall, [offset, 0, 0]))[0];
    const openings = (wall.openings ?? []).map((opening) =>
        fitOpening(placement, carriesOpenings ? opening : { ...opening, offset: stayPut(opening) }),
    );
    return { ...placement, openings };
}

// A floor stays a rectangle: it follows a whole side, and otherwise grows to stay under every corner.
function refloor(floor, corners) {
    const { centre, size } = boxAround(corners.map((corner) => toLocal(floor, corner)));
    return { position: toWorld(floor, centre), scale: [size[0], 1, size[2]] };
}

/**
 * Moves corners, given as `[from, to]` pairs, with every wall and floor that meets there.
 * Returns changes by object id, or null if a wall would be left too short.
 */
export function moveCorners(objects, moves) {
    const moved = (point) => moves.find(([from]) => groundDistance(from, point) < JOINED)?.[1];
    const changes = {};
    for (const object of objects.filter(({ kind, locked }) => !locked && (kind === 'wall' || kind === 'floor'))) {
        const corners = object.kind === 'wall' ? wallEnds(object) : footprintOf(object);
        if (!corners.some(moved)) continue;
        const after = corners.map((corner) => moved(corner) ?? corner);
        const change = object.kind === 'wall' ? respan(object, after, corners.every(moved)) : refloor(object, after);
        if (change.scale[0] < SHORTEST_WALL || (object.kind === 'floor' && change.scale[2] < SHORTEST_WALL))
            return null;
        changes[object.id] = change;
    }
    return changes;
}

/** The moves that take one corner to a new place. If it is a floor's, its neighbours keep the room square. */
export function cornerMoves(objects, from, to) {
    const isDragged = (corner) => groundDistance(corner, from) < JOINED;
    const floor = objects.find((object) => object.kind === 'floor' && footprintOf(object).some(isDragged));
    if (!floor) return [[from, to]];
    const [before, after] = [toLocal(floor, from), toLocal(floor, to)];
    const followed = (value, axis) => (axis !== 1 && Math.abs(value - before[axis]) < JOINED ? after[axis] : value);
    return footprintOf(floor).map((corner) => [corner, toWorld(floor, toLocal(floor, corner).map(followed))]);
}

/** Whether another wall meets this one at either end. */
export const isJoined = (wall, objects) =>
    wallsOf(objects).some(
        (other) =>
            other.id !== wall.id &&
            wallEnds(other).some((end) => wallEnds(wall).some((own) => groundDistance(end, own) < JOINED)),
    );

/** Gives a floor a new width and depth about its middle, and takes the walls at its corners along. */
export function resizeRoom(objects, floor, scale) {
    const after = footprintOf({ ...floor, scale });
    const moves = footprintOf(floor).map((corner, index) => [corner, after[index]]);
    return { ...moveCorners(objects, moves), [floor.id]: { scale } };
}

/** Gives a floor a ceiling at `height`, or none, and makes the room's walls reach it. */
export function withCeiling(objects, floor, height) {
    const own = height ? wallsOf(objects).filter((wall) => !wall.locked && covers(floor, wall.position, JOINED)) : [];
    const raised = own.map(({ id, scale: [length, , thickness], openings = [] }) => {
        const scale = [length, height, thickness];
        return [id, { scale, openings: openings.map((opening) => fitOpening({ scale }, opening)) }];
    });
    return { ...Object.fromEntries(raised), [floor.id]: { ceiling: height } };
}
