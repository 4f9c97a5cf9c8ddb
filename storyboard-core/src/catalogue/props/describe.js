import { Euler, MathUtils, Vector3 } from 'three';
import { hexOf } from './kit/paints.js';
import { pointsOf } from './kit/parts.js';
import { matrixOf, METRES_PER_CM, recipeMatrix, RESTING_TURNS } from './kit/pieces.js';

const MOVING_CATEGORIES = ['animals', 'vehicles'];
const SEAT_KINDS = { sit: { kind: 'sit' }, lie: { kind: 'lie' }, ride: { kind: 'sit', astride: true } };

export const metres = (millimetres) => millimetres.map((length) => length / 1000);

const boxOf = (corners) => ({ min: metres(corners.slice(0, 3)), max: metres(corners.slice(3)) });

const surfaceOf = ({ min, max }) => ({
    position: [(min[0] + max[0]) / 2, max[1], (min[2] + max[2]) / 2],
    size: [max[0] - min[0], max[2] - min[2]],
});

function mountOf({ wall, ceiling }) {
    if (ceiling) return { on: 'ceiling' };
    return wall === undefined ? null : { on: 'wall', height: wall * METRES_PER_CM };
}

function uprightRotation({ rests }) {
    const upright = matrixOf({ turn: RESTING_TURNS[rests] }).invert();
    return new Euler().setFromRotationMatrix(upright, 'YXZ').toArray().slice(0, 3);
}

/** A catalogue entry, from a recipe and its measures. */
export function describeProp({ id, category, recipe }, { size, shift, boxes, tops }) {
    const locate = (point) => new Vector3(...point).applyMatrix4(recipeMatrix(recipe, metres(shift))).toArray();
    const seats = (points, fields) =>
        pointsOf(points).map(([x, y, z, facing = 0]) => ({
            ...fields,
            position: locate([x, y, z]),
            facing: MathUtils.degToRad(facing),
        }));
    return {
        id,
        kind: category === 'shapes' ? 'shape' : 'prop',
        name: recipe.name ?? id[0].toUpperCase() + id.slice(1).replace(/-/g, ' '),
        category,
        words: recipe.words?.split(', ') ?? [],
        color: hexOf(recipe.color),
        size: metres(size),
        moves: recipe.moves ?? MOVING_CATEGORIES.includes(category),
        boxes: boxes.map(boxOf),
        // In the recipe's order, so that a bed is first for lying on and a sofa for sitting.
        seats: Object.keys(recipe).flatMap((key) => (key in SEAT_KINDS ? seats(recipe[key], SEAT_KINDS[key]) : [])),
        surfaces: tops.map(boxOf).map(surfaceOf),
        grip: recipe.grip
            ? {
                  position: locate(recipe.grip),
                  rotation: uprightRotation(recipe),
                  isInPalm: recipe.inPalm,
                  isAloft: recipe.aloft,
              }
            : null,
        mount: mountOf(recipe),
        opening: recipe.opening ?? null,
    };
}
