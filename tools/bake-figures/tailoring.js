import {
    ANKLE,
    ELBOW,
    KNEE,
    PELVIS_ROWS,
    WAIST_ROWS,
    WRIST,
    armOf,
    downArm,
    inArm,
    inLeg,
    legOf,
    torsoOf,
} from './anatomy.js';
import { inflated, normalAt, sculpt, surfaceAlong, symmetric, trunk } from './fields.js';
import { bell, lerp, plus, radians, ramp, series } from './maths.js';
import { byDetail, joinParts, mapPart, nearOnly, sheet, shell, withLining } from './meshes.js';

// The cuts and trimmings that outfits are made of. All are left halves.

export const above = (height) => (x, y) => y - height;
export const below = (height) => (x, y) => height - y;
export const sleeveTo =
    (length) =>
    (...point) =>
        length - downArm(...point);
export const LONG_SLEEVE = WRIST - 0.022;

/** Outside a neckline that is `width` from the centre at the sides and reaches `ahead` and `behind` it. */
export const outsideNeckline =
    (width, ahead, behind = width) =>
    (x, y, z) =>
        (Math.hypot(x / width, (z + 0.02) / (z > -0.02 ? ahead + 0.02 : behind - 0.006)) - 1) * width +
        Math.max(0, 1.39 - y);

export const not =
    (keep) =>
    (...point) =>
        -keep(...point);

/** Soft folds across a limb, gathered about `centre`. */
function folds([across, up, ahead], centre, width, depth) {
    const wave = Math.sin(up * 105 + 2.2 * Math.sin(Math.atan2(ahead, across) * 2 + up * 14));
    return wave * depth * bell(-up, centre, width);
}

const SLEEVES = {
    short: armOf(0.054, 0.056, 0.057, 0.056, 0.05, 0.04, 0.03, 0.02, 0.02),
    long: armOf(0.055, 0.055, 0.053, 0.05, 0.048, 0.047, 0.045, 0.041, 0.033),
    full: armOf(0.058, 0.061, 0.06, 0.057, 0.055, 0.055, 0.054, 0.05, 0.032),
    tailored: armOf(0.06, 0.059, 0.056, 0.053, 0.051, 0.049, 0.046, 0.043, 0.04),
};

/** Rows for cloth that hangs from the chest and clears the hips, instead of following the waist. */
export function hangingRows(figure, lower = [[0.8, 0.184, 0.108, -0.128]]) {
    const [[y, width, front, back], ...chest] = WAIST_ROWS[figure];
    return [...lower, [0.93, 0.173, 0.106, -0.125], [y + 0.01, width + 0.012, front + 0.01, back - 0.012], ...chest];
}

/** Folds that fall from the chest towards the waist, from -1 in a hollow to 1 on a ridge. */
const drapeAt = (x, y, z) => Math.sin(Math.atan2(z, Math.abs(x)) * 9 + y * 22) * bell(y, 1.06, 0.14);

/** A garment's body and sleeves, `ease` metres clear of the skin. */
export function bodiceOf(figure, { rows, sleeves, ease }) {
    const drape = (x, y, z) => ease + 0.003 * drapeAt(x, y, z);
    const sleeve = inflated(SLEEVES[sleeves], (...point) => {
        const local = inArm(point);
        return folds(local, ELBOW, 0.07, 0.0022) + folds(local, WRIST - 0.07, 0.04, 0.0015);
    });
    return sculpt(inflated(torsoOf(figure, rows), drape), [sleeve, 0.014]);
}

const UPPER_BODY = [
    [-1, 0.78, -0.19],
    [0.62, 1.54, 0.2],
];
// Necklines are what a close-up shows.
const magnifyNeckline = ([x, y, z]) => plus([x, y, z], [x, y - 1.44, z], 0.7 * bell(y, 1.48, 0.1) * bell(x, 0, 0.16));

// Hollows of the folds are darkened, so that they read in flat light too.
function creased({ point: [x, y, z], shade }) {
    const isSleeve = downArm(x, y, z) > 0.1;
    const fold = isSleeve ? folds(inArm([x, y, z]), ELBOW, 0.08, 1) : drapeAt(x, y, z);
    return { shade: shade * (1 + 0.16 * fold) * lerp(0.82, 1.04, ramp(0.9, 1.4, y)) };
}

export const garment = (field, keep, options) =>
    shell({
        field,
        keep,
        box: UPPER_BODY,
        triangles: [1000, 170],
        paint: 'cloth',
        hem: 0.022,
        magnify: magnifyNeckline,
        finish: creased,
        normalWeight: 0.12,
        ...options,
    });

/** A second layer of cloth, `lift` above a garment. */
export const trim = (field, keep, { lift = 0.004, ...options }) =>
    shell({
        field: inflated(field, lift),
        keep,
        cell: 0.004,
        triangles: [50, 0],
        paint: 'cloth',
        hem: lift + 0.012,
        normalWeight: 0.05,
        ...options,
    });

/** A trim on the chest, inside a convex outline of [x, y] corners listed anticlockwise. */
export function panel(field, corners, options) {
    const sides = corners.map(([fromX, fromY], index) => {
        const [toX, toY] = corners[(index + 1) % corners.length];
        return (x, y) => (toX - fromX) * (y - fromY) - (toY - fromY) * (x - fromX);
    });
    const [xs, ys] = [0, 1].map((axis) => corners.map((corner) => corner[axis]));
    const box = [
        [Math.min(...xs) - 0.01, Math.min(...ys) - 0.01, -0.02],
        [Math.max(...xs) + 0.01, Math.max(...ys) + 0.01, 0.2],
    ];
    return trim(field, [...sides, (x, y, z) => z], { box, ...options });
}

export const neckband = (field, width, ahead, { behind = width, ...options } = {}) =>
    trim(
        field,
        [
            outsideNeckline(width - 0.004, ahead - 0.004, behind - 0.004),
            not(outsideNeckline(width + 0.014, ahead + 0.012, behind + 0.012)),
        ],
        {
            box: [
                [-1, 1.36, -0.13],
                [0.14, 1.54, 0.15],
            ],
            cell: 0.0025,
            lift: 0.004,
            triangles: [90, 0],
            shade: 0.7,
            ...options,
        },
    );

export const cuff = (field, end, length, options) =>
    trim(field, [sleeveTo(end + 0.002), not(sleeveTo(end - length))], {
        box: [
            [0.18, 0.98, -0.09],
            [0.6, 1.42, 0.07],
        ],
        lift: 0.002,
        triangles: [56, 0],
        ...options,
    });

export const band = (field, bottom, top, options) =>
    trim(field, [above(bottom), below(top)], {
        box: [
            [-1, bottom - 0.02, -0.18],
            [0.24, top + 0.02, 0.18],
        ],
        triangles: [70, 14],
        ...options,
    });

/** Buttons down the chest; on the centre line, half of each. */
export function buttons(field, x, heights, { radius = 0.005, lift = 0.006, paint = 'linen' } = {}) {
    const arc = x ? 2 * Math.PI : Math.PI;
    const button = (height) => {
        const centre = surfaceAlong(field, [x, height, 0], [0, 0, 1]);
        const normal = normalAt(field, centre, 0.01);
        const ring = (size, rise) =>
            series(x ? 9 : 5, (share) => {
                const [across, up] = [Math.sin(share * arc) * size, -Math.cos(share * arc) * size];
                return { point: plus(centre, [across, up, rise - across * normal[0] - up * normal[1]]), normal, paint };
            });
        return nearOnly(sheet([ring(radius, lift), ring(0, lift + 0.002)]));
    };
    return joinParts(...heights.map(button));
}

/** A collar that stands round the neck and folds down to two points. `opening` is half the gap in front, in degrees. */
export function collar(field, { opening, radius = 0.06, height = 1.528, spread = 0.024, paint = 'cloth', tone = 1 }) {
    const section = (angle, share) => {
        const direction = [Math.sin(angle), 0, Math.cos(angle)];
        const front = ramp(0.75, 0, share);
        const at = (distance, y) => plus([0, y, -0.016], direction, distance);
        const top = height - 0.038 * front ** 1.5 - 0.012 * bell(share, 0, 0.08);
        const flare = angle + radians(20) * front ** 2;
        const footRadius = radius + spread * (1 + 0.75 * front ** 3);
        const foot = surfaceAlong(
            field,
            [Math.sin(flare) * footRadius, 1.3, Math.cos(flare) * footRadius - 0.016],
            [0, 1, 0],
        );
        // The back falls away too steeply for a collar to follow it down.
        foot[1] = Math.max(foot[1], height - 0.042 - 0.12 * ramp(0.9, 0, share));
        const edge = plus(foot, [0, 0.008, 0.006 * front]);
        return [
            { point: plus(edge, [0, -0.012, -0.008 * front]), shade: 0.3 },
            { point: edge, shade: 1 },
            { point: at(radius + 0.008, top - 0.005), shade: 1.05 },
            { point: at(radius + 0.002, top), shade: 1.05 },
            { point: at(radius - 0.004, top - 0.05), shade: 0.4 },
        ].map(({ point, shade }) => ({ point, paint, shade: shade * tone }));
    };
    return byDetail((detail) => {
        const sections = series(detail === 'near' ? 13 : 4, (share) =>
            section(radians(lerp(opening, 180, share)), share),
        );
        return sheet(sections[0].map((_, row) => sections.map((vertices) => vertices[row])));
    });
}

/** Cloth that hangs round both legs from `top`, through rows of [y, half width, front, back]. */
function skirt(rows, { top, hem, pleat = 0.006, keep = [], squareness = 2.3, ...options }) {
    const pleats = (x, y, z) => pleat * Math.cos(Math.atan2(x, z) * 12) * ramp(top, hem, y);
    const field = inflated(trunk(rows, squareness), pleats);
    const box = [
        [-1, hem - 0.02, -0.26],
        [0.34, top + 0.02, 0.26],
    ];
    const cloth = shell({
        field,
        box,
        keep: [above(hem), below(top), ...keep],
        triangles: [380, 50],
        paint: 'cloth',
        ...options,
    });
    return mapPart(
        byDetail((detail) => withLining(cloth[detail])),
        () => ({ drape: 0.13 }),
    );
}

const THIGH_ROWS = [
    [0.4, 0.216, 0.078, -0.078],
    [0.55, 0.208, 0.078, -0.078],
    [0.72, 0.2, 0.09, -0.092],
];

/** A skirt as it hangs, and as it lies on the thighs of someone who sits or lies down. */
export const skirtsOf = (rows, options) => ({
    hanging: skirt(rows, options),
    lapped: skirt([...THIGH_ROWS, ...rows.filter(([y]) => y > 0.9)], { ...options, pleat: 0.003, squareness: 3 }),
});

const SEAT = trunk([...PELVIS_ROWS, [1.04, 0.151, 0.103, -0.101], [1.1, 0.148, 0.1, -0.098]]);
const TROUSER_LEG = inflated(legOf(0.083, 0.083, 0.076, 0.068, 0.063, 0.062, 0.059, 0.055, 0.053), (...point) => {
    const local = inLeg(point);
    return folds(local, KNEE + 0.02, 0.06, 0.002) + folds(local, ANKLE - 0.07, 0.07, 0.003);
});
export const TROUSERS = symmetric(sculpt(SEAT, [TROUSER_LEG, 0.02]));

export const trousers = ({ top, bottom = 0.085, paint = 'trousers' }) =>
    shell({
        field: TROUSERS,
        box: [
            [-1, 0.05, -0.15],
            [0.26, top + 0.02, 0.14],
        ],
        keep: [below(top), (x, y) => y - bottom - (x - 0.17) * 0.1],
        triangles: [600, 100],
        hem: 0.02,
        normalWeight: 0.12,
        paint,
    });
