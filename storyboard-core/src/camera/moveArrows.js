import { bodyOf } from './body.js';
import { cameraMovesOf } from './describe.js';
import { add, clamp, mix, subtract } from './vectors.js';
import { isInFrame, projectorOf } from './view.js';

const CORNERS = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
];
const PATH_STEPS = 40;

const fromCorners = (outer, inner) =>
    CORNERS.map(([x, y]) => [outer, inner].map(([across, down]) => [0.5 + x * across, 0.5 + y * down]));

// Each is drawn for the positive direction. They keep to the frame's edges, clear of each other and the watermark.
const CAMERA_ARROWS = {
    dolly: fromCorners([0.47, 0.45], [0.37, 0.3]),
    zoom: fromCorners([0.35, 0.27], [0.28, 0.17]),
    truck: [[0.36, 0.64].map((x) => [x, 0.79])],
    pan: [[0.36, 0.64].map((x) => [x, 0.09])],
    pedestal: [[0.68, 0.32].map((y) => [0.06, y])],
    tilt: [[0.68, 0.32].map((y) => [0.94, y])],
    roll: [[0.4, 0.6].map((y) => [0.86, y]), [0.6, 0.4].map((y) => [0.14, y])],
};

function cameraArrows(take) {
    return cameraMovesOf(take).flatMap(({ kind, direction }) =>
        CAMERA_ARROWS[kind].map(([a, b]) => ({
            kind: 'camera',
            from: direction > 0 ? a : b,
            to: direction > 0 ? b : a,
        })),
    );
}

/** The part of an actor's path that the frame shows, so that an entrance comes in from the edge. */
function actorArrow(object, take, project) {
    const { chest, hips, eyes } = bodyOf(object, take);
    const travel = subtract(object.endMark.position, object.position);
    for (const start of [hips, chest, eyes]) {
        const steps = Array.from({ length: PATH_STEPS + 1 }, (_, step) =>
            project(mix(start, add(start, travel), step / PATH_STEPS)),
        );
        const shown = steps.filter((point) => isInFrame(point, -0.04));
        if (shown.length < 2) continue;
        const [from, to] = [shown[0], shown[shown.length - 1]].map(({ x, y }) => [x, y]);
        if (Math.hypot(to[0] - from[0], to[1] - from[1]) > 0.04) return { kind: 'actor', from, to };
    }
    return [];
}

/** A shot's move as arrows on its first frame: `{ kind: 'camera' | 'actor', from, to }`, in fractions of the frame. */
export function moveArrows(take) {
    const project = projectorOf(take.camera);
    const moving = take.objects.filter(({ endMark }) => endMark);
    return [...cameraArrows(take), ...moving.flatMap((object) => actorArrow(object, take, project))];
}

/** The outline of a block arrow, as SVG path data for a frame of this size. */
export function arrowPath({ from, to }, { width, height }) {
    const [x, y] = [from[0] * width, from[1] * height];
    const [runX, runY] = [to[0] * width - x, to[1] * height - y];
    const length = Math.hypot(runX, runY);
    const head = clamp(width * 0.045, 0, length * 0.6);
    const edge = [
        [0, head * 0.2],
        [length - head, head * 0.2],
        [length - head, head * 0.55],
    ];
    const outline = [...edge, [length, 0], ...edge.map(([ahead, aside]) => [ahead, -aside]).reverse()];
    const corners = outline.map(([ahead, aside]) =>
        [x + (ahead * runX - aside * runY) / length, y + (ahead * runY + aside * runX) / length]
            .map((value) => value.toFixed(1))
            .join(' '),
    );
    return `M${corners.join('L')}Z`;
}
