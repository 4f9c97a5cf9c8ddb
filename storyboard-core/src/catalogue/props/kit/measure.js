import { Box3, Vector3 } from 'three';
import { paintOf } from './paints.js';
import { boundsOf, piecesOf } from './pieces.js';

const MOST_BOXES = 16;
// Two boxes become one when that takes in no more empty space than this share of the prop's bounds.
const FREE_SHARE = 0.012;

const millimetres = (vector) => vector.toArray().map((metres) => Math.round(metres * 1000) + 0);

function volumeOf(box) {
    const { x, y, z } = box.getSize(new Vector3());
    return x * y * z;
}

const spaceBetween = (a, b) =>
    volumeOf(a.clone().union(b)) - volumeOf(a) - volumeOf(b) + volumeOf(a.clone().intersect(b));

function coarsened(boxes, freeSpace) {
    while (boxes.length > 1) {
        let best = { space: Infinity };
        for (let i = 1; i < boxes.length && best.space > 0; i++) {
            for (let j = 0; j < i; j++) {
                const space = spaceBetween(boxes[i], boxes[j]);
                if (space < best.space - 1e-9) best = { space, i, j };
            }
        }
        if (boxes.length <= MOST_BOXES && best.space > freeSpace) break;
        boxes[best.j].union(boxes.splice(best.i, 1)[0]);
    }
    return boxes;
}

/** A big arch, hull or bent pole is mostly empty, so it counts face by face. A rope or handrail is in nobody's way. */
function boxesOf({ bounds, form, points, part }) {
    if (part.passable) return [];
    if (!part.shell) return [bounds.clone()];
    return form.faces.map((face) => new Box3().setFromPoints(face.map((corner) => points[corner])));
}

/** What is known about a prop without building it, in whole millimetres. */
export function measureRecipe(recipe) {
    const written = boundsOf(piecesOf(recipe));
    const shift = millimetres(written.getCenter(new Vector3()).setY(written.min.y).negate());
    const pieces = piecesOf(recipe, { shift: shift.map((length) => length / 1000) });
    const solids = pieces.filter(({ part }) => !paintOf(part.paint, recipe.color).isGlass).flatMap(boxesOf);
    const flatten = ({ min, max }) => [...millimetres(min), ...millimetres(max)];
    return {
        size: millimetres(written.getSize(new Vector3())),
        shift,
        boxes: coarsened(solids, volumeOf(written) * FREE_SHARE).map(flatten),
        tops: pieces.filter(({ part }) => part.top).map(({ bounds }) => flatten(bounds)),
    };
}
