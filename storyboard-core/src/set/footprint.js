import { propById } from '../catalogue/props.js';

const LAMP_SIZE = [0.25, 0.25, 0.25];
const UNIT_SIZE = [1, 1, 1];

function naturalSize({ kind, assetId, asset, look }) {
    if (kind === 'character') return [0.5, look.heightCm / 100, 0.4];
    if (kind === 'light') return LAMP_SIZE;
    if (kind === 'floor') return [1, 0, 1];
    if (kind === 'image') return [asset?.height ? asset.width / asset.height : 1, 1, 0.02];
    if (kind === 'prop' || kind === 'shape') return propById(assetId)?.size ?? UNIT_SIZE;
    return asset?.size ?? UNIT_SIZE;
}

/** Width, height and depth in metres, along the object's own axes. */
export const sizeOf = (object) => naturalSize(object).map((length, axis) => length * object.scale[axis]);

export const isArchitecture = ({ kind }) => kind === 'wall' || kind === 'floor';

/** From metres along an object's own level axes to the set's. */
export function toWorld({ position, rotation }, [x, y, z]) {
    const sin = Math.sin(rotation[1]);
    const cos = Math.cos(rotation[1]);
    return [position[0] + x * cos + z * sin, position[1] + y, position[2] - x * sin + z * cos];
}

export function toLocal({ position, rotation }, point) {
    const sin = Math.sin(rotation[1]);
    const cos = Math.cos(rotation[1]);
    const x = point[0] - position[0];
    const z = point[2] - position[2];
    return [x * cos - z * sin, point[1] - position[1], x * sin + z * cos];
}

const CORNERS = [
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
];

export function footprintOf(object) {
    const [width, , depth] = sizeOf(object);
    return CORNERS.map(([x, z]) => toWorld(object, [x * width, 0, z * depth]));
}

/** Whether a point lies over or under an object, or within `margin` of doing so. */
export function covers(object, point, margin = 0) {
    const [width, , depth] = sizeOf(object);
    const [x, , z] = toLocal(object, point);
    return Math.abs(x) <= width / 2 + margin && Math.abs(z) <= depth / 2 + margin;
}

function liesBeside(object, other) {
    const size = sizeOf(object);
    const corners = footprintOf(other).map((corner) => toLocal(object, corner));
    const isBeyond = (axis, side) => corners.every((corner) => corner[axis] * side >= size[axis] / 2);
    return isBeyond(0, 1) || isBeyond(0, -1) || isBeyond(2, 1) || isBeyond(2, -1);
}

// Rugs, roads and floors are walked on, not bumped into.
const STEP_HEIGHT = 0.06;

const isAbove = (object, other) => object.position[1] >= other.position[1] + sizeOf(other)[1] - STEP_HEIGHT;

/** Whether two objects' boxes take up some of the same room. */
export const overlaps = (a, b) => !isAbove(a, b) && !isAbove(b, a) && !liesBeside(a, b) && !liesBeside(b, a);

/** The level box round some points: `{ min, max, centre, size }`. */
export function boxAround(points) {
    const extreme = (pick) => [0, 1, 2].map((axis) => points.reduce((best, p) => pick(best, p[axis]), points[0][axis]));
    const min = extreme(Math.min);
    const max = extreme(Math.max);
    return {
        min,
        max,
        centre: min.map((low, axis) => (low + max[axis]) / 2),
        size: min.map((low, axis) => max[axis] - low),
    };
}

/** Points whose box holds the object. */
export const outlineOf = (object) => [...footprintOf(object), toWorld(object, [0, sizeOf(object)[1], 0])];
