import { clamp, curveThrough, dot, minus, normalized, plus } from './maths.js';

// A field is `(x, y, z) => distance`, negative inside the shape.

function softMin(a, b, softness) {
    const overlap = Math.max(0, 1 - Math.abs(a - b) / softness);
    return Math.min(a, b) - overlap * overlap * softness * 0.25;
}

export const softMax = (a, b, softness) => -softMin(-a, -b, softness);

export const sphere = (centre, radius) => ellipsoid(centre, [radius, radius, radius]);

export function ellipsoid([cx, cy, cz], [rx, ry, rz]) {
    return (x, y, z) => {
        const u = (x - cx) / rx;
        const v = (y - cy) / ry;
        const w = (z - cz) / rz;
        const level = Math.sqrt(u * u + v * v + w * w);
        const steepness = Math.sqrt((u / rx) ** 2 + (v / ry) ** 2 + (w / rz) ** 2);
        return steepness ? (level * (level - 1)) / steepness : -rx;
    };
}

/** A round-ended tube whose `radii` are spread evenly from start to end. */
export function tube(start, end, ...radii) {
    const axis = minus(end, start);
    const squared = dot(axis, axis);
    const rows = radii.map((radius, index) => [index / (radii.length - 1), radius]);
    const radiusAt = radii.length > 1 ? curveThrough(rows) : () => radii[0];
    return (x, y, z) => {
        const u = x - start[0];
        const v = y - start[1];
        const w = z - start[2];
        const t = clamp((u * axis[0] + v * axis[1] + w * axis[2]) / squared);
        return Math.sqrt((u - axis[0] * t) ** 2 + (v - axis[1] * t) ** 2 + (w - axis[2] * t) ** 2) - radiusAt(t);
    };
}

/** An upright trunk through rows of `[y, half width, front z, back z]`, its sections between an oval and a box. */
export function trunk(rows, squareness = 2.4) {
    const [width, front, back] = [1, 2, 3].map((column) => curveThrough(rows.map((row) => [row[0], row[column]])));
    const bottom = rows[0][0];
    const top = rows.at(-1)[0];
    const flat = (x, y, z) => {
        const near = front(y);
        const far = back(y);
        const depth = (near - far) / 2;
        const across = Math.abs(x) / width(y);
        const deep = Math.abs(z - far - depth) / depth;
        const level = (across ** squareness + deep ** squareness) ** (1 / squareness);
        return level ? ((level - 1) * Math.sqrt(x * x + (deep * depth) ** 2)) / level : -depth;
    };
    return (x, y, z) => {
        const distance = flat(x, y, z);
        const slope = (flat(x, y + 0.004, z) - distance) / 0.004;
        return softMax(distance / Math.sqrt(1 + slope * slope), Math.max(bottom - y, y - top), 0.02);
    };
}

/** Joins `[field, softness]` steps onto a first field. A negative softness carves. */
export function sculpt(first, ...steps) {
    return (x, y, z) => {
        let distance = first(x, y, z);
        for (const step of steps) {
            const next = step[0](x, y, z);
            distance = step[1] > 0 ? softMin(distance, next, step[1]) : softMax(distance, -next, -step[1]);
        }
        return distance;
    };
}

/** The field's +X half on both sides, with no crease between. */
export const symmetric = (field) => (x, y, z) => field(Math.sqrt(x * x + 6e-6), y, z);

/** `depth` is metres, or a function of the point. */
export const inflated = (field, depth) =>
    typeof depth === 'number' ? (x, y, z) => field(x, y, z) - depth : (x, y, z) => field(x, y, z) - depth(x, y, z);

export function normalAt(field, [x, y, z], step) {
    return normalized([
        field(x + step, y, z) - field(x - step, y, z),
        field(x, y + step, z) - field(x, y - step, z),
        field(x, y, z + step) - field(x, y, z - step),
    ]);
}

/** How open a point of the surface is to the light, from 0 in a crevice to 1. */
export function opennessAt(field, point, normal, reach) {
    const shares = [0.35, 0.7, 1];
    const clearances = shares.map((share) => clamp(field(...plus(point, normal, reach * share)) / (reach * share)));
    return clearances.reduce((sum, clearance) => sum + clearance) / shares.length;
}

/** The outermost point of the surface on a ray from `origin`. */
export function surfaceAlong(field, origin, direction, farthest = 0.25) {
    let distance = farthest;
    for (let step = 0; step < 200 && distance > 0; step++) {
        const gap = field(...plus(origin, direction, distance));
        if (Math.abs(gap) < 1e-6) break;
        distance -= gap * 0.7;
    }
    return plus(origin, direction, distance);
}
