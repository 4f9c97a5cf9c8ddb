import { MeshoptSimplifier } from 'meshoptimizer';
import { normalAt } from './fields.js';
import { between, clamp, plus } from './maths.js';

await MeshoptSimplifier.ready;

// A surface is `{ points, triangles, cuts }`. `cuts[i]` has a bit for each cut that point i lies on.

const BLOCK = 4;
const CORNERS = Array.from({ length: 8 }, (_, bits) => [bits & 1, (bits >> 1) & 1, bits >> 2]);
const EDGES = CORNERS.flatMap((_, from) => [1, 2, 4].filter((bit) => !(from & bit)).map((bit) => [from, from | bit]));

function* cellsIn([countX, countY, countZ], stride = 1) {
    for (let z = 0; z < countZ; z += stride) {
        for (let y = 0; y < countY; y += stride) {
            for (let x = 0; x < countX; x += stride) yield [x, y, z];
        }
    }
}

/** Meshes a field's surface inside a box, by surface nets. Only blocks near the surface are sampled. */
export function meshField(field, [low, high], cell) {
    const counts = low.map((from, axis) => Math.ceil((high[axis] - from) / cell));
    const keyOf = ([x, y, z]) => x + 1 + (y + 1) * 1024 + (z + 1) * 1024 * 1024;
    const samples = new Map();
    const sample = (corner) => {
        const key = keyOf(corner);
        if (!samples.has(key)) samples.set(key, field(...plus(low, corner, cell)));
        return samples.get(key);
    };

    const points = [];
    const crossed = new Map();
    for (const block of cellsIn(counts, BLOCK)) {
        if (Math.abs(sample(plus(block, [1, 1, 1], BLOCK / 2))) > cell * BLOCK * 1.3) continue;
        for (const within of cellsIn([BLOCK, BLOCK, BLOCK])) {
            const corner = plus(block, within);
            if (Math.abs(sample(corner)) > cell * 2.6) continue;
            const values = CORNERS.map((offset) => sample(plus(corner, offset)));
            const crossings = EDGES.filter(([a, b]) => values[a] < 0 !== values[b] < 0).map(([a, b]) =>
                between(CORNERS[a], CORNERS[b], values[a] / (values[a] - values[b])),
            );
            if (!crossings.length) continue;
            const middle = crossings.reduce((sum, crossing) => plus(sum, crossing, 1 / crossings.length), corner);
            crossed.set(keyOf(corner), { corner, values, index: points.push(plus(low, middle, cell)) - 1 });
        }
    }

    const triangles = [];
    for (const { corner, values, index } of crossed.values()) {
        for (let axis = 0; axis < 3; axis++) {
            if (values[0] < 0 === values[1 << axis] < 0) continue;
            const [u, v] = [1, 2].map((turn) => CORNERS[1 << ((axis + turn) % 3)]);
            const [a, b, c] = [u, plus(u, v), v].map((back) => crossed.get(keyOf(plus(corner, back, -1)))?.index);
            if (a === undefined || b === undefined || c === undefined) continue;
            triangles.push(...(values[0] < 0 ? [index, a, b, index, b, c] : [index, b, a, index, c, b]));
        }
    }
    return { points, triangles, cuts: points.map(() => 0) };
}

/** Keeps the part of a surface where `keep(x, y, z)` is positive, splitting triangles along the cut. */
export function cutSurface({ points, triangles, cuts }, keep, bit) {
    const values = points.map((point) => keep(...point));
    const result = { points: [...points], triangles: [], cuts: [...cuts] };
    const splits = new Map();
    const split = (kept, lost) => {
        const key = kept * points.length + lost;
        if (!splits.has(key)) {
            splits.set(key, result.points.length);
            // The simplifier cannot move two points that coincide.
            const share = clamp(values[kept] / (values[kept] - values[lost]), 0.01, 0.99);
            result.points.push(between(points[kept], points[lost], share));
            result.cuts.push((cuts[kept] & cuts[lost]) | bit);
        }
        return splits.get(key);
    };
    for (let start = 0; start < triangles.length; start += 3) {
        const outline = [];
        for (let corner = 0; corner < 3; corner++) {
            const here = triangles[start + corner];
            const next = triangles[start + ((corner + 1) % 3)];
            if (values[here] > 0) outline.push(here);
            if (values[here] > 0 !== values[next] > 0)
                outline.push(values[here] > 0 ? split(here, next) : split(next, here));
        }
        for (let fan = 2; fan < outline.length; fan++)
            result.triangles.push(outline[0], outline[fan - 1], outline[fan]);
    }
    return withoutLoosePoints(result);
}

function withoutLoosePoints({ points, triangles, cuts }) {
    const used = [...new Set(triangles)];
    const renumbered = new Map(used.map((old, index) => [old, index]));
    return {
        points: used.map((old) => points[old]),
        cuts: used.map((old) => cuts[old]),
        triangles: Array.from(triangles, (old) => renumbered.get(old)),
    };
}

const isCorner = (cuts) => (cuts & (cuts - 1)) !== 0;

/**
 * Returns `reduce(count)`, which simplifies a surface to about that many triangles.
 * `magnify` distorts only what the simplifier sees: what it enlarges keeps more detail.
 */
export function reducerOf(surface, field, { normalStep, magnify = (point) => point, normalWeight = 0.25 }) {
    const positions = Float32Array.from(surface.points.flatMap(magnify));
    const normals = Float32Array.from(surface.points.flatMap((point) => normalAt(field, point, normalStep)));
    const locks = Uint8Array.from(surface.cuts, isCorner);
    const weights = [normalWeight, normalWeight, normalWeight];
    return (count) => {
        const indices = Uint32Array.from(surface.triangles);
        const [triangles] = MeshoptSimplifier.simplifyWithAttributes(
            ...[indices, positions, 3, normals, 3, weights, locks],
            ...[Math.min(Math.round(count) * 3, indices.length), 1, ['Regularize']],
        );
        return withoutLoosePoints({ ...surface, triangles });
    };
}
