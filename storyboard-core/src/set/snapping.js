import { groundDistance, wrapAngle } from '../camera/vectors.js';
import { footprintOf, toLocal, toWorld } from './footprint.js';
import { wallEnds, wallsOf } from './rooms.js';

const ANGLE_STEP = Math.PI / 12;
const WALL_PULL = 0.2;
// Keeps a picture's back and the wall's face from fighting over the same pixels.
export const WALL_GAP = 0.005;

/** `grid` is a length in metres, or 0 with snapping off, here and below. */
export const snapLength = (length, grid) => (grid ? Number((Math.round(length / grid) * grid).toFixed(4)) : length);

export const snapToGrid = ([x, y, z], grid) => [snapLength(x, grid), y, snapLength(z, grid)];

export const snapAngle = (radians, grid) => wrapAngle(grid ? Math.round(radians / ANGLE_STEP) * ANGLE_STEP : radians);

/** Where a wall's end goes: onto a corner within `reach`, or else square with `from` and on the grid. */
export function snapCorner(point, { objects, grid, reach, from }) {
    if (!grid) return point;
    const corners = wallsOf(objects).flatMap(wallEnds);
    const corner = corners.find((end) => groundDistance(end, point) < reach);
    if (corner) return corner;
    const guides = from ? [from, ...corners] : corners;
    const inLine = (axis) => guides.find((guide) => Math.abs(guide[axis] - point[axis]) < reach / 2)?.[axis];
    const [x, y, z] = snapToGrid(point, grid);
    return [inLine(0) ?? x, y, inLine(2) ?? z];
}

/** An object close to a wall, or a little way into it, comes flush with its face. Returns the position. */
export function snapToWalls(object, walls) {
    return walls.reduce((position, wall) => {
        const [x, y, z] = toLocal(wall, position);
        if (Math.abs(x) > wall.scale[0] / 2) return position;
        const side = Math.sign(z) || 1;
        const corners = footprintOf({ ...object, position }).map((corner) => toLocal(wall, corner)[2] * side);
        const gap = Math.min(...corners) - wall.scale[2] / 2;
        return gap < WALL_PULL ? toWorld(wall, [x, y, z - side * (gap - WALL_GAP)]) : position;
    }, object.position);
}
