import {
    PAINTS,
    POSITION_UNIT,
    SHADE_UNIT,
    layoutOf,
    morphLayoutOf,
} from 'storyboard-core/catalogue/figures/bakedFormat.js';
import { BONE_INDEX } from 'storyboard-core/catalogue/figures/skeleton.js';
import { clamp, lengthOf, minus } from './maths.js';

// Smaller changes than these cannot be seen, and are left out of a morph.
const LEAST_MOVE = 0.00025;
const LEAST_TURN = 0.05;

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

function encodeMorph(rest, moved) {
    const changes = moved
        .map(({ point, normal }, index) => ({
            index,
            move: minus(point, rest[index].point),
            turn: minus(normal, rest[index].normal),
        }))
        .filter(({ move, turn }) => lengthOf(move) > LEAST_MOVE || lengthOf(turn) > LEAST_TURN);
    if (!changes.length) return null;
    const unit = Number(
        (Math.max(LEAST_MOVE, ...changes.flatMap(({ move }) => move.map(Math.abs))) / 126).toPrecision(3),
    );
    const layout = morphLayoutOf(changes.length);
    changes.forEach(({ index, move, turn }, place) => {
        layout.vertices[place] = index;
        layout.moves.set(rounded(move, unit), place * 3);
        layout.turns.set(rounded(turn, 1 / 63), place * 3);
    });
    return { count: changes.length, unit, data: toBase64(layout) };
}

/** A mesh as bakedFormat.js in core reads it. `offset` is added to every point. */
export function encodeMesh({ vertices, triangles, morphs = {} }, { isHalf = false, offset = [0, 0, 0] }) {
    const isRigid = vertices.every(({ weights }) => weights.head === 1);
    const header = { vertexCount: vertices.length, indexCount: triangles.length, isHalf, isRigid };
    const layout = layoutOf(header);
    layout.indices.set(triangles);
    vertices.forEach(({ point, normal, paint, shade = 1, flush = 0, weights }, index) => {
        layout.positions.set(
            rounded(
                point.map((value, axis) => value + offset[axis]),
                POSITION_UNIT,
            ),
            index * 3,
        );
        layout.normals.set(rounded(normal, 1 / 127), index * 3);
        layout.finishes.set(
            [PAINTS.indexOf(paint), Math.min(255, Math.round(shade / SHADE_UNIT)), Math.round(clamp(flush) * 255)],
            index * 3,
        );
        if (isRigid) return;
        const { bones, shares } = influences(weights);
        layout.bones.set(bones, index * 4);
        layout.weights.set(shares, index * 4);
    });
    const encodedMorphs = Object.entries(morphs).map(([name, moved]) => [name, encodeMorph(vertices, moved)]);
    return {
        ...header,
        data: toBase64(layout),
        morphs: Object.fromEntries(encodedMorphs.filter(([, morph]) => morph)),
    };
}
