import { normalAt, opennessAt } from './fields.js';
import { cross, lerp, minus, normalized, plus, scaled } from './maths.js';
import { cutSurface, meshField, reducerOf } from './mesher.js';

// A mesh is `{ vertices, triangles }`, and a vertex `{ point, normal, paint, shade, flush, weights }`.
// A part is `{ near, far }`, a mesh for each detail.

export const NOTHING = { vertices: [], triangles: [] };
const DETAILS = ['near', 'far'];
const CENTRE_CUT = 1;

export const byDetail = (make) => Object.fromEntries(DETAILS.map((detail, index) => [detail, make(detail, index)]));
export const mapVertices = (mesh, change) => ({
    ...mesh,
    vertices: mesh.vertices.map((vertex) => ({ ...vertex, ...change(vertex) })),
});
export const mapPart = (part, change) => byDetail((detail) => mapVertices(part[detail], change));
export const joinParts = (...parts) => byDetail((detail) => joinMeshes(parts.map((part) => part[detail])));
export const nearOnly = (near) => ({ near, far: NOTHING });

export function joinMeshes(meshes) {
    let count = 0;
    const triangles = meshes.flatMap((mesh) => {
        const first = count;
        count += mesh.vertices.length;
        return mesh.triangles.map((index) => index + first);
    });
    return { vertices: meshes.flatMap(({ vertices }) => vertices), triangles };
}

const reversed = (triangles) => [...triangles].reverse();
const acrossCentre = ([x, y, z]) => [-x, y, z];

export function mirrorImage(mesh) {
    const image = mapVertices(mesh, ({ point, normal }) => ({
        point: acrossCentre(point),
        normal: acrossCentre(normal),
    }));
    return { ...image, triangles: reversed(mesh.triangles) };
}

export const withMirrorImage = (mesh) => joinMeshes([mesh, mirrorImage(mesh)]);
export const mirroredPart = (part) => byDetail((detail) => withMirrorImage(part[detail]));

/** The dark inside of a garment that can be seen into. */
export function withLining(mesh) {
    const inside = mapVertices(mesh, ({ normal }) => ({ normal: scaled(normal, -1), shade: 0.4 }));
    return joinMeshes([mesh, { ...inside, triangles: reversed(mesh.triangles) }]);
}

/** Joins rows of vertices into a sheet that faces the viewer when rows run rightward and follow each other upward. */
export function sheet(rows, { isLoop = false } = {}) {
    const width = rows[0].length;
    const triangles = [];
    for (let row = 0; row < rows.length - 1; row++) {
        for (let column = 0; column < (isLoop ? width : width - 1); column++) {
            const [a, b] = [column, (column + 1) % width].map((place) => row * width + place);
            triangles.push(a, b, b + width, a, b + width, a + width);
        }
    }
    const vertices = rows.flat();
    const sums = vertices.map(() => [0, 0, 0]);
    for (let start = 0; start < triangles.length; start += 3) {
        const corners = triangles.slice(start, start + 3);
        const [a, b, c] = corners.map((index) => vertices[index].point);
        for (const index of corners) sums[index] = plus(sums[index], cross(minus(b, a), minus(c, a)));
    }
    return { vertices: vertices.map((vertex, index) => ({ normal: normalized(sums[index]), ...vertex })), triangles };
}

/** A mesh's open edges as `[from, to]`, but for those on the centre line. */
export function openEdges({ vertices, triangles }) {
    const edges = triangles.map((from, place) => [from, triangles[place % 3 === 2 ? place - 2 : place + 1]]);
    const known = new Set(edges.map(String));
    const isCentral = (edge) => edge.every((index) => vertices[index].cuts & CENTRE_CUT);
    return edges.filter(([from, to]) => !known.has(`${to},${from}`) && !isCentral([from, to]));
}

/** Turns every open edge inward, so that cloth has thickness. */
function withHems(mesh, depth) {
    const vertices = [...mesh.vertices];
    const triangles = [...mesh.triangles];
    const tucked = new Map();
    const tuck = (index, along) => {
        const { point, normal, shade } = vertices[index];
        const inner = {
            point: plus(point, normal, -depth),
            normal: normalized(cross(along, normal)),
            shade: shade * 0.35,
        };
        if (!tucked.has(index)) tucked.set(index, vertices.push({ ...vertices[index], ...inner }) - 1);
        return tucked.get(index);
    };
    for (const [from, to] of openEdges(mesh)) {
        const along = minus(vertices[to].point, vertices[from].point);
        triangles.push(to, from, tuck(from, along), to, tuck(from, along), tuck(to, along));
    }
    return { vertices, triangles };
}

/**
 * The +X half of a field's surface inside `box`, where every `keep` function is positive.
 * `triangles` is the `[near, far]` count for that half. `finish(vertex)` may change shade and flush.
 */
export function shell(options) {
    const { field, box, cell = 0.006, keep = [], triangles, paint, shade = 1, hem = 0, finish } = options;
    const { normalStep = cell, shadowReach = 0.04, shadowField = field } = options;
    const whole = meshField(field, [[Math.max(box[0][0], -cell * 2), box[0][1], box[0][2]], box[1]], cell);
    const surface = [(x) => x, ...keep].reduce((rest, cut, index) => cutSurface(rest, cut, 1 << index), whole);
    const reduce = reducerOf(surface, field, { ...options, normalStep });
    return byDetail((detail, index) => {
        if (!triangles[index]) return NOTHING;
        const { points, cuts, triangles: corners } = reduce(triangles[index]);
        const vertices = points.map((point, place) => {
            const normal = normalAt(field, point, normalStep * (index + 1));
            const openness = opennessAt(shadowField, point, normal, shadowReach);
            const vertex = {
                point,
                normal,
                paint,
                shade: shade * lerp(0.45, 1, openness),
                cuts: cuts[place],
                openness,
            };
            return { ...vertex, ...finish?.(vertex) };
        });
        const mesh = { vertices, triangles: corners };
        return hem && detail === 'near' ? withHems(mesh, hem) : mesh;
    });
}
