import { wallBoxes } from '../catalogue/architecture.js';
import { propById } from '../catalogue/props.js';
import { along, dot, subtract } from './vectors.js';
import { axesOf } from './view.js';

const IMAGE_DEPTH_M = 0.02;

const standingBox = ([width, height, depth]) => ({
    min: [-width / 2, 0, -depth / 2],
    max: [width / 2, height, depth / 2],
});

function scaledBox({ min, max }, scale) {
    const [a, b] = [min, max].map((corner) => corner.map((value, axis) => value * scale[axis]));
    return {
        min: a.map((value, axis) => Math.min(value, b[axis])),
        max: a.map((value, axis) => Math.max(value, b[axis])),
    };
}

function unscaledSize({ kind, assetId, asset }) {
    if (kind === 'wall') return [1, 1, 1];
    if (kind === 'image') return [asset?.height ? asset.width / asset.height : 1, 1, IMAGE_DEPTH_M];
    if (kind === 'model') return asset?.size ?? [1, 1, 1];
    if (kind === 'floor') return [1, 0, 1];
    return propById(assetId)?.size ?? [0, 0, 0];
}

/** A set piece as boxes in its own frame, inside a sphere that rules most pieces out at a glance. */
class Solid {
    #object;
    #boxes;

    constructor(object) {
        this.#object = object;
        this.id = object.id;
        this.isWall = object.kind === 'wall';
        this.size = unscaledSize(object).map((length, axis) => Math.abs(length * object.scale[axis]));
        this.axes = axesOf(object.rotation);
        this.centre = along(object.position, this.axes.up, this.size[1] / 2);
        this.radius = Math.hypot(...this.size) / 2;
    }

    get boxes() {
        const object = this.#object;
        if (this.isWall) return (this.#boxes ??= wallBoxes(object));
        this.#boxes ??= propById(object.assetId)?.boxes.map((box) => scaledBox(box, object.scale));
        return (this.#boxes ??= [standingBox(this.size)]);
    }

    get corners() {
        const { right, up, forward } = this.axes;
        const [width, height, depth] = this.size;
        const either = (point, axis, length) => [along(point, axis, -length / 2), along(point, axis, length / 2)];
        return either(this.centre, right, width)
            .flatMap((point) => either(point, up, height))
            .flatMap((point) => either(point, forward, depth));
    }

    #local(point) {
        const offset = subtract(point, this.#object.position);
        return [dot(offset, this.axes.right), dot(offset, this.axes.up), -dot(offset, this.axes.forward)];
    }

    contains(point, margin) {
        const local = this.#local(point);
        return this.boxes.some(({ min, max }) =>
            local.every((value, axis) => value > min[axis] - margin && value < max[axis] + margin),
        );
    }

    isCrossedBy(from, to) {
        const start = this.#local(from);
        const run = subtract(this.#local(to), start);
        return this.boxes.some(({ min, max }) => {
            let enter = 0;
            let leave = 1;
            for (let axis = 0; axis < 3 && enter <= leave; axis++) {
                const a = (min[axis] - start[axis]) / (run[axis] || Number.EPSILON);
                const b = (max[axis] - start[axis]) / (run[axis] || Number.EPSILON);
                enter = Math.max(enter, a < b ? a : b);
                leave = Math.min(leave, a < b ? b : a);
            }
            return enter <= leave;
        });
    }
}

// Records are immutable, so a set piece is measured once however many shots are framed around it.
const solids = new WeakMap();

export function solidOf(object) {
    if (!solids.has(object)) solids.set(object, new Solid(object));
    return solids.get(object);
}
