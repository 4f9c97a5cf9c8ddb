import { lineOf } from 'storyboard-core/camera/axis.js';
import { takeAt } from 'storyboard-core/camera/move.js';
import { isLandscape } from 'storyboard-core/set/actingArea.js';
import { isSpot } from 'storyboard-core/set/lights.js';
import { freeMarks } from 'storyboard-core/set/placing.js';
import * as plan from 'storyboard-core/set/plan.js';

// The stage draws a tree or a hill from above better than a box could.
const isMarked = (object) => !object.heldBy && !isLandscape(object);

const marksByObject = new WeakMap();

function markOf(object, objects) {
    // A spot's beam also depends on whom it follows.
    if (isSpot(object) && object.aimAt) return plan.objectMark(object, objects);
    if (!marksByObject.has(object)) marksByObject.set(object, plan.objectMark(object, objects));
    return marksByObject.get(object);
}

/**
 * Returns `marksFor(previewedTake, draft)`: the marks over the stage for a take as a finger has left it.
 * Whatever a drag cannot change, such as whose line it is, is settled here once.
 */
export function stageMarks({ mode, take, shots, moveEnd }) {
    const movesOf = (shown) => (moveEnd ? plan.moveMark(take, shown) : plan.moveMark(shown, takeAt(shown, 1)));
    if (mode === 'camera') return () => [];
    if (mode === 'free') return (shown) => [movesOf(shown)];

    // Marks help to place the first actors, and are only clutter after that.
    const isCast = take.objects.filter(({ kind }) => kind === 'character').length >= 2;
    const stillMarks = [plan.tapeMark(isCast ? [] : freeMarks(take)), ...plan.shotMarks(shots)];
    const pair = lineOf(take)?.ids ?? [];
    return (shown, draft) => {
        const marked = plan.inDrawingOrder(shown.objects.filter(isMarked));
        const [from, to] = marked.filter(({ id }) => pair.includes(id)).map(({ position }) => position);
        return [
            ...marked.map((object) => markOf(object, marked)),
            ...stillMarks,
            plan.cameraMark(shown.camera),
            ...(to ? [plan.lineMark({ from, to })] : []),
            movesOf(shown),
            ...(draft ? [{ shapes: [{ ink: 'draft', points: draft, isClosed: false }] }] : []),
        ];
    };
}
