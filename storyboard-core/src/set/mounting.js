import { clamp, groundDistance, wrapAngle } from '../camera/vectors.js';
import { sizeOf, toLocal, toWorld } from './footprint.js';
import { catalogueEntry } from './resting.js';
import { nearestWall } from './rooms.js';
import { WALL_GAP } from './snapping.js';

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
