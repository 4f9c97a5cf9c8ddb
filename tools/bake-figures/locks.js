import { CatmullRomCurve3, Vector3 } from 'three';
import { inflated, surfaceAlong } from './fields.js';
import { bell, cross, curveThrough, jitter, lerp, minus, normalized, plus, radians, ramp, series } from './maths.js';
import { byDetail, mirroredPart, sheet, shell } from './meshes.js';
import { CRANIUM } from './skull.js';

// Hair is a close cap with separate locks laid over it. Places on the scalp are
// [degrees round from the front towards the left, degrees above level, lift in metres].

const SCALP_CENTRE = [0, 0.028, -0.008];
export const HAIR_BOX = [
    [-1, -0.11, -0.17],
    [0.15, 0.19, 0.15],
];

const directionOf = (round, up) => {
    const [turn, rise] = [radians(round), radians(up)];
    return [Math.sin(turn) * Math.cos(rise), Math.sin(rise), Math.cos(turn) * Math.cos(rise)];
};
const offScalp = (direction, lift) => plus(surfaceAlong(CRANIUM, SCALP_CENTRE, direction), direction, lift);
export const onScalp = ([round, up, lift = 0]) => offScalp(directionOf(round, up), lift);

/** A point hanging beside or behind the head at height `y`, `spread` times as far out as the skull's widest. */
export const hanging = (round, y, spread = 1, back = 0) => [
    Math.sin(radians(round)) * 0.084 * spread,
    y,
    Math.cos(radians(round)) * 0.102 * spread - 0.008 - back,
];

const splineOf = (points) => new CatmullRomCurve3(points.map((point) => new Vector3(...point)));

function pathOver(places) {
    if (!places.length) return [];
    const directions = splineOf(places.map(([round, up]) => directionOf(round, up)));
    const liftAt = curveThrough(places.map(([, , lift = 0], index) => [index / (places.length - 1), lift]));
    return series(9, (share) => offScalp(directions.getPoint(share).normalize().toArray(), liftAt(share)));
}

// Across a lock: [sideways, outward, shade]. Dark edges part it from its neighbours.
const SECTIONS = {
    near: [
        [-1, -0.25, 0.5],
        [-0.42, 0.95, 1.12],
        [0.48, 0.85, 0.95],
        [1, -0.25, 0.5],
    ],
    far: [
        [-1.1, -0.2, 0.75],
        [0, 1, 1],
        [1.1, -0.2, 0.75],
    ],
};
const POINTED = curveThrough([
    [0, 0.55],
    [0.25, 0.97],
    [0.55, 0.95],
    [0.82, 0.55],
    [1, 0.03],
]);
export const BLUNT = curveThrough([
    [0, 0.5],
    [0.25, 0.95],
    [0.7, 1],
    [0.9, 0.85],
    [1, 0.4],
]);

/** A lock of hair that runs over `places` on the scalp and then through the free points of `tail`. */
export function lock(places, { tail = [], width = 0.02, depth = 0.008, taper = POINTED, axis, rows = 8 } = {}) {
    const path = splineOf([...pathOver(places), ...tail]);
    const tone = 1 + 0.11 * jitter(path.getLength() * 1000 + path.points[0].x * 700);
    const section = (share, detail) => {
        const centre = path.getPointAt(share).toArray();
        const along = path.getTangentAt(share).toArray();
        const core = axis?.(centre) ?? [0, Math.min(SCALP_CENTRE[1], centre[1] + 0.02), SCALP_CENTRE[2]];
        const sideways = normalized(cross(along, minus(centre, core)));
        const outward = cross(sideways, along);
        const size = taper(share);
        const sheen = lerp(0.72, 1, ramp(0, 0.25, share)) + 0.3 * bell(centre[1], 0.085, 0.03);
        return SECTIONS[detail].map(([across, out, shade]) => ({
            point: plus(plus(centre, sideways, across * width * size), outward, out * depth * size),
            normal: normalized(plus(outward, sideways, across * 0.75)),
            paint: 'hair',
            shade: shade * tone * sheen,
        }));
    };
    return byDetail((detail) => {
        const count = detail === 'near' ? rows : Math.ceil(rows / 3) + 1;
        const isLoop = detail === 'near';
        return sheet(
            series(count, (share) => section(share, detail)),
            { isLoop },
        );
    });
}

// The hairline's height, by degrees round from the front.
const HAIRLINE = curveThrough([
    [0, 0.076],
    [28, 0.075],
    [44, 0.066],
    [56, 0.04],
    [66, 0.016],
    [72, -0.014],
    [80, -0.014],
    [86, 0.014],
    [102, 0.014],
    [114, -0.022],
    [135, -0.052],
    [180, -0.064],
]);

export const aboveHairline = (x, y, z) => y - HAIRLINE((Math.atan2(Math.abs(x), z + 0.008) * 180) / Math.PI);

/** Short hair all over the scalp. `depth` is metres, or a function of the point. */
export function cap({ depth = 0.005, keep = [], ...options } = {}) {
    const depthAt = typeof depth === 'number' ? () => depth : depth;
    const field = inflated(CRANIUM, (...point) =>
        lerp(0.003, depthAt(...point), ramp(0, 0.02, aboveHairline(...point))),
    );
    return mirroredPart(
        shell({
            field,
            box: HAIR_BOX,
            cell: 0.003,
            keep: [aboveHairline, ...keep],
            triangles: [200, 60],
            hem: 0.006,
            paint: 'hair',
            shade: 0.62,
            shadowReach: 0.01,
            ...options,
        }),
    );
}
