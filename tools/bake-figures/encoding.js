import { POSITION_UNIT, SHADE_UNIT, layoutOf, morphLayoutOf } from 'storyboard-core/catalogue/figures/bakedFormat.js';
import { BONE_INDEX } from 'storyboard-core/catalogue/figures/skeleton.js';
import { clamp, lengthOf, minus } from './maths.js';

// Smaller changes than these cannot be seen, and are left out of a morph.
const LEAST_MOVE = 0.0004;
const LEAST_TURN = 0.05;

const GLOSS = { hair: 0.8, skin: 0.35, leather: 0.6, metal: 1, cloth: 0.14, trousers: 0.14 };

const rounded = (values, unit) => values.map((value) => Math.round(value / unit));
const toBase64 = ({ bytes }) => Buffer.from(bytes).toString('base64');

/** The four strongest bones, with weights that add up to 255 exactly. */
function influences(weights) {
    const strongest = Object.entries(weights)
        .sort((a, b) => b[1] - a[1])
        .slice(0, 4);
    const total = strongest.reduce((sum, [, weight]) => sum + weight, 0);
    const shares = strongest.map(([, weight]) => Math.floor((weight / total) * 255));
    shares[0] += 255 - shares.reduce((sum, share) => sum + share);
    return { bones: strongest.map(([bone], index) => (shares[index] ? BONE_INDEX[bone] : 0)), shares };
}

/** The same mesh with its vertices in runs of one paint, and an even number of triangles. */
function inBakedOrder({ vertices, triangles, morphs = {} }) {
    const order = [...vertices.keys()].sort((a, b) => vertices[a].paint.localeCompare(vertices[b].paint));
    const places = new Map(order.map((old, place) => [old, place]));
    const sorted = (list) => order.map((old) => list[old]);
    return {
        vertices: sorted(vertices),
        triangles: [...triangles.map((old) => places.get(old)), ...(triangles.length % 2 ? [0, 0, 0] : [])],
        morphs: Object.entries(morphs).map(([name, moved]) => [name, sorted(moved)]),
    };
}

function encodeMorph(rest, morphed) {
    const changesOf = (field, least) =>
        morphed
            .map((vertex, index) => ({ index, change: minus(vertex[field], rest[index][field]) }))
            .filter(({ change }) => lengthOf(change) > least);
    const [moves, turns] = [changesOf('point', LEAST_MOVE), changesOf('normal', LEAST_TURN)];
    if (!moves.length) return null;
    const farthest = Math.max(...moves.flatMap(({ change }) => change.map(Math.abs)));
    const unit = Number((farthest / 126 / POSITION_UNIT).toPrecision(3));
    const header = { moveCount: moves.length, turnCount: turns.length, unit };
    const layout = morphLayoutOf(header);
    layout.moved.set(moves.map(({ index }) => index));
    layout.turned.set(turns.map(({ index }) => index));
    layout.moves.set(moves.flatMap(({ change }) => rounded(change, unit * POSITION_UNIT)));
    layout.turns.set(turns.flatMap(({ change }) => rounded(change, 1 / 63)));
    return { ...header, data: toBase64(layout) };
}

/** A mesh as bakedFormat.js in core reads it. `offset` is added to every point. */
export function encodeMesh(mesh, { isHalf = false, offset = [0, 0, 0] }) {
    const { vertices, triangles, morphs } = inBakedOrder(mesh);
    const paints = {};
    const isRigid = vertices.every(({ weights }) => weights.head === 1);
    const header = { vertexCount: vertices.length, indexCount: triangles.length, isHalf, isRigid, paints };
    const layout = layoutOf(header);
    layout.indices.set(triangles);
    vertices.forEach(({ point, normal, paint, shade = 1, flush = 0, gloss = GLOSS[paint] ?? 0, weights }, index) => {
        paints[paint] = (paints[paint] ?? 0) + 1;
        layout.positions.set(
            rounded(
                point.map((value, axis) => value + offset[axis]),
                POSITION_UNIT,
            ),
            index * 3,
        );
        layout.normals.set(rounded(normal, 1 / 127), index * 3);
        layout.finishes.set(
            [Math.min(255, Math.round(shade / SHADE_UNIT)), ...rounded([clamp(flush), gloss], 1 / 255)],
            index * 3,
        );
        if (isRigid) return;
        const { bones, shares } = influences(weights);
        layout.bones.set(bones, index * 4);
        layout.weights.set(shares, index * 4);
    });
    const encodedMorphs = morphs.map(([name, moved]) => [name, encodeMorph(vertices, moved)]);
    return {
        ...header,
        data: toBase64(layout),
        morphs: Object.fromEntries(encodedMorphs.filter(([, morph]) => morph)),
    };
}
