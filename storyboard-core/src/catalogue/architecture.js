import { BoxGeometry, Color, Float32BufferAttribute } from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

const WALL_COLOR = '#d9d2c5';
const FLOOR_COLOR = '#a98a68';

const TRIM = { color: '#f1eee7' };
const CUT = { color: '#4a444d' };
const PANE = { color: '#b9dcec' };
const PLASTER = { color: WALL_COLOR, tint: 1 };
const SKIRTING = { color: WALL_COLOR, tint: 0.55, shade: 0.55 };
const FRAME_WIDTH = 0.06;
const TRIM_DEPTH = 0.015;
const SKIRTING_HEIGHT = 0.1;
const STUB_HEIGHT = 0.12;
const BOARD_WIDTH = 0.22;
const SLIVER = 0.002;

const slab = (left, right, bottom, top, depth) => ({ min: [left, bottom, -depth / 2], max: [right, top, depth / 2] });

/** A wall's openings as rectangles, cut down to what lies within it. */
function holesOf({ scale: [length, height], openings = [] }) {
    return openings
        .map(({ type, offset, width, sill, height: tall }) => ({
            type,
            left: Math.max(offset - width / 2, -length / 2),
            right: Math.min(offset + width / 2, length / 2),
            bottom: sill,
            top: Math.min(sill + tall, height),
        }))
        .filter(({ left, right, bottom, top }) => right - left > SLIVER && top - bottom > SLIVER);
}

/** The wall in upright strips, each with the holes that cross it. Its ends reach over a neighbour's corner. */
function stripsOf(wall) {
    const [length, , thickness] = wall.scale;
    const reach = (length + thickness - SLIVER) / 2;
    const holes = holesOf(wall);
    const edges = [...new Set([-reach, reach, ...holes.flatMap(({ left, right }) => [left, right])])];
    edges.sort((a, b) => a - b);
    return edges.slice(1).map((right, index) => {
        const left = edges[index];
        const crossing = holes.filter((hole) => hole.left < right && hole.right > left);
        return { left, right, holes: crossing.sort((a, b) => a.bottom - b.bottom) };
    });
}

/** A wall's solid parts, in metres in its own frame: its position and rotation apply, its scale does not. */
export function wallBoxes(wall) {
    const [, height, thickness] = wall.scale;
    return stripsOf(wall).flatMap(({ left, right, holes }) => {
        const boxes = [];
        let level = 0;
        for (const { bottom, top } of [...holes, { bottom: height, top: height }]) {
            if (bottom - level > SLIVER) boxes.push(slab(left, right, level, bottom, thickness));
            level = Math.max(level, top);
        }
        return boxes;
    });
}

/** A box with the attributes of a prop's geometry. */
function paintedBox({ min, max }, { color, tint = 0, shade = 1 }) {
    const geometry = new BoxGeometry(...max.map((value, axis) => value - min[axis]));
    geometry.translate(...max.map((value, axis) => (value + min[axis]) / 2)).deleteAttribute('uv');
    const { count } = geometry.attributes.position;
    const rgb = new Color(color).multiplyScalar(shade).toArray();
    geometry.setAttribute('color', new Float32BufferAttribute(Array(count).fill(rgb).flat(), 3));
    return geometry.setAttribute('tint', new Float32BufferAttribute(Array(count).fill(tint), 1));
}

const joined = (geometries) => (geometries.length ? mergeGeometries(geometries) : null);

function frameBoxes({ type, left, right, bottom, top }, thickness) {
    const depth = thickness + 4 * TRIM_DEPTH;
    const half = FRAME_WIDTH / 2;
    const boxes = [
        slab(left - half, left + half, bottom, top - half, depth),
        slab(right - half, right + half, bottom, top - half, depth),
        slab(left - half, right + half, top - half, top + half, depth),
    ];
    if (type === 'door') return boxes;
    boxes.push(slab(left - FRAME_WIDTH, right + FRAME_WIDTH, bottom - half, bottom + half, depth + FRAME_WIDTH));
    const panes = Math.max(1, Math.round((right - left) / 0.7));
    for (let bar = 1; bar < panes; bar++) {
        const middle = left + ((right - left) * bar) / panes;
        boxes.push(slab(middle - half / 2, middle + half / 2, bottom, top, FRAME_WIDTH));
    }
    return boxes;
}

/** `{ solid, glass }` in the frame of `wallBoxes`. What has a `tint` takes the wall's colour. */
export function buildWall(wall) {
    const thickness = wall.scale[2];
    const boxes = wallBoxes(wall);
    const holes = holesOf(wall);
    const skirting = boxes
        .filter(({ min, max }) => min[1] === 0 && max[1] > SKIRTING_HEIGHT)
        .map(({ min, max }) => slab(min[0], max[0], 0, SKIRTING_HEIGHT, thickness + 2 * TRIM_DEPTH));
    const trim = holes.flatMap((hole) => frameBoxes(hole, thickness));
    const panes = holes
        .filter(({ type }) => type === 'window')
        .map(({ left, right, bottom, top }) => slab(left, right, bottom, top, 0.01));
    return {
        solid: joined([
            ...boxes.map((box) => paintedBox(box, PLASTER)),
            ...skirting.map((box) => paintedBox(box, SKIRTING)),
            ...trim.map((box) => paintedBox(box, TRIM)),
        ]),
        glass: joined(panes.map((box) => paintedBox(box, PANE))),
    };
}

/** What is left of a wall that has dropped away, drawn as on a plan: doors are gaps and windows are pale. */
export function buildWallStub(wall) {
    const strips = stripsOf(wall).filter(({ holes }) => holes.every(({ type }) => type === 'window'));
    const boxes = strips.map(({ left, right, holes }) =>
        paintedBox(slab(left, right, 0, STUB_HEIGHT, wall.scale[2]), holes.length ? PANE : CUT),
    );
    return { solid: joined(boxes), glass: null };
}

/** Its top is at y = 0. A room's floor is laid in faint boards, which show perspective and scale. */
export function buildFloor({ scale: [width, , depth], ceiling, color }) {
    const count = ceiling || !color ? Math.min(60, Math.ceil(Math.abs(width) / BOARD_WIDTH)) : 1;
    const boards = Array.from({ length: count }, (_, board) => {
        const left = width * (board / count - 0.5);
        const shade = 1 - 0.025 * ((board * board * 3 + board * 2) % 7);
        return paintedBox(slab(left, left + width / count, -0.05, 0, depth), {
            color: FLOOR_COLOR,
            tint: shade,
            shade,
        });
    });
    return { solid: joined(boards), glass: null };
}

export function buildCeiling({ scale: [width, , depth], ceiling, ceilingColor = TRIM.color }) {
    // It dips into the walls' tops, so that no sun leaks through the join.
    return {
        solid: paintedBox(slab(-width / 2, width / 2, ceiling - 0.01, ceiling + 0.15, depth), { color: ceilingColor }),
        glass: null,
    };
}
