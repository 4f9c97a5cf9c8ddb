import { along, clamp, groundDistance, wrapAngle } from '../camera/vectors.js';
import { isArchitecture, overlaps, sizeOf, toLocal, toWorld } from './footprint.js';
import { catalogueEntry } from './resting.js';
import { nearestWall, wallsOf } from './rooms.js';
import { WALL_GAP } from './snapping.js';

const SEARCH_STEP = 0.2;
const FARTHEST_WALL = 8;
const SIDESTEPS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5].map((step) => step * 0.45);

function hangOnWall(object, walls, reach) {
    const wall = nearestWall(walls, object.position, reach);
    if (!wall) return null;
    const [width, , depth] = sizeOf(object);
    const [x, y, z] = toLocal(wall, object.position);
    const side = Math.sign(z) || 1;
    const room = Math.max(0, (wall.scale[0] - width) / 2);
    return {
        position: toWorld(wall, [clamp(x, -room, room), y, side * ((wall.scale[2] + depth) / 2 + WALL_GAP)]),
        rotation: [0, wrapAngle(wall.rotation[1] + (side < 0 ? Math.PI : 0)), 0],
    };
}

function fillOpening(object, type, walls, reach) {
    const [nearest] = walls
        .flatMap((wall) => (wall.openings ?? []).map((opening) => ({ wall, ...opening })))
        .filter((opening) => opening.type === type)
        .map(({ wall, offset, sill }) => ({ position: toWorld(wall, [offset, sill, 0]), rotation: wall.rotation }))
        .filter(({ position }) => groundDistance(position, object.position) < reach)
        .sort((a, b) => groundDistance(a.position, object.position) - groundDistance(b.position, object.position));
    return nearest ?? null;
}

/** Where a door, a window or a wall fitting goes if its place is within `reach`: `{ position, rotation }` or null. */
export function mountedNear(object, walls, reach) {
    const { opening, mount } = catalogueEntry(object) ?? {};
    const fitted = opening && fillOpening(object, opening, walls, reach);
    return fitted || (opening || mount?.on === 'wall' ? hangOnWall(object, walls, reach) : null);
}

function wallAhead(walls, from, direction) {
    for (let metres = 0; metres < FARTHEST_WALL; metres += SEARCH_STEP) {
        const point = along(from, direction, metres);
        const wall = nearestWall(walls, point, SEARCH_STEP);
        if (wall) return { wall, point };
    }
    const wall = nearestWall(walls, from, FARTHEST_WALL);
    return wall && { wall, point: from };
}

function coversOpening(object, wall) {
    const [offset] = toLocal(wall, object.position);
    return wall.openings?.some(
        (opening) => Math.abs(opening.offset - offset) < (opening.width + sizeOf(object)[0]) / 2,
    );
}

/** Where a new door, window or wall fitting goes: in its opening, or on a bare stretch of the wall being looked at. */
export function firstMounting(object, objects, heading) {
    const { opening, mount } = catalogueEntry(object) ?? {};
    if (!opening && mount?.on !== 'wall') return null;
    const walls = wallsOf(objects);
    const fitted = opening && fillOpening(object, opening, walls, FARTHEST_WALL);
    const ahead = wallAhead(walls, object.position, [Math.sin(heading), 0, Math.cos(heading)]);
    if (fitted || !ahead) return fitted || null;
    const { wall, point } = ahead;
    const [x, y, z] = toLocal(wall, point);
    const hungAt = (sidestep) =>
        hangOnWall({ ...object, position: toWorld(wall, [x + sidestep, y, z]) }, [wall], Infinity);
    const isBare = (hung) =>
        !coversOpening(hung, wall) && objects.every((other) => isArchitecture(other) || !overlaps(hung, other));
    return SIDESTEPS.map(hungAt).find((place) => isBare({ ...object, ...place })) ?? hungAt(0);
}
