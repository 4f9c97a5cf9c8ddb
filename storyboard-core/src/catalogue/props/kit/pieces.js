import { Box3, Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';
import { FORMS } from './forms.js';

export const METRES_PER_CM = 0.01;
// How a thing that is written upright, as it is held, lies when it is put down.
export const RESTING_TURNS = { back: [-90, 0, 0], side: [0, 0, 90] };

export function matrixOf({ at = [0, 0, 0], turn = [0, 0, 0], scale = 1 }) {
    const rotation = new Quaternion().setFromEuler(new Euler(...turn.map(MathUtils.degToRad), 'YXZ'));
    const scales = Array.isArray(scale) ? new Vector3(...scale) : new Vector3(scale, scale, scale);
    return new Matrix4().compose(new Vector3(...at), rotation, scales);
}

/** From a recipe's centimetres to the prop's metres. `shift` centres it and stands it on the floor. */
export const recipeMatrix = (recipe, shift) =>
    matrixOf({ at: shift, turn: RESTING_TURNS[recipe.rests], scale: METRES_PER_CM });

/** Unfolds a recipe into `{ part, form, points, bounds, isMirrored }`, one for each copy of each part. */
export function piecesOf(recipe, { isFar = false, shift } = {}) {
    const pieces = [];
    const unfold = (node, matrices) => {
        if (!node) return;
        if (Array.isArray(node)) return node.forEach((child) => unfold(child, matrices));
        const locals = (node.copies ?? [node]).map(matrixOf);
        const placed = matrices.flatMap((matrix) => locals.map((local) => matrix.clone().multiply(local)));
        if (node.copies) return unfold(node.parts, placed);
        const form = FORMS[node.form](node, isFar);
        for (const matrix of placed) {
            const points = form.points.map((point) => new Vector3(point[0], point[1], point[2]).applyMatrix4(matrix));
            const bounds = new Box3().setFromPoints(points);
            pieces.push({ part: node, form, points, bounds, isMirrored: matrix.determinant() < 0 });
        }
    };
    unfold(recipe.parts(), [recipeMatrix(recipe, shift)]);
    return pieces;
}

export const boundsOf = (pieces) => pieces.reduce((all, piece) => all.union(piece.bounds), new Box3());
