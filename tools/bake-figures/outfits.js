import { PELVIS_ROWS, WAIST_ROWS, torsoOf } from './anatomy.js';
import { ellipsoid, inflated, sculpt, symmetric, tube } from './fields.js';
import { joinParts, shell } from './meshes.js';
import {
    LONG_SLEEVE,
    TROUSERS,
    above,
    band,
    below,
    bodiceOf,
    buttons,
    collar,
    cuff,
    garment,
    hangingRows,
    neckband,
    not,
    outsideNeckline,
    panel,
    sleeveTo,
    trim,
} from './tailoring.js';

// The upper half of each outfit, for a `flat` or a `curved` figure. wardrobe.js in core says what is worn with it.

const CLOSE_NECK = outsideNeckline(0.062, 0.052);
const strip = (halfWidth, bottom, top) => [
    [-0.01, bottom],
    [halfWidth, bottom],
    [halfWidth, top],
    [-0.01, top],
];
const patch = (left, bottom, right, top) => [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
];

/** Outside a V that opens in front from `bottom`, widening by `slope`. */
const outsideV = (bottom, slope) => (x, y, z) => x - Math.min(0.062, (y - bottom) * slope) + Math.max(0, -z) * 3;

const belt = (field, bottom, top) =>
    joinParts(
        band(field, bottom, top, { paint: 'leather', lift: 0.005 }),
        panel(field, strip(0.022, bottom - 0.003, top + 0.003), { paint: 'metal', lift: 0.009, triangles: [6, 0] }),
    );

function tshirt(figure) {
    const field = bodiceOf(figure, { rows: hangingRows(figure), sleeves: 'short', ease: 0.007 });
    const neckline = figure === 'curved' ? [0.076, 0.078] : [0.068, 0.062];
    return joinParts(
        garment(field, [above(0.925), sleeveTo(0.16), outsideNeckline(...neckline)], { triangles: [900, 140] }),
        neckband(field, ...neckline),
        cuff(field, 0.16, 0.02, { shade: 0.85 }),
    );
}

function shirt(figure) {
    const [[, width, front, back], ...chest] = WAIST_ROWS[figure];
    const tucked = [
        [0.94, 0.13, 0.07, -0.08],
        [1.01, 0.143, 0.092, -0.093],
        [1.075, width + 0.008, front + 0.006, back - 0.008],
    ];
    const field = bodiceOf(figure, { rows: [...tucked, ...chest], sleeves: 'long', ease: 0.006 });
    return joinParts(
        garment(field, [above(0.99), sleeveTo(LONG_SLEEVE), CLOSE_NECK, outsideV(1.405, 0.42)], { hem: 0.008 }),
        collar(field, { opening: 26, tone: 1.3 }),
        panel(field, strip(0.013, 1.02, 1.405), { lift: 0.003, shade: 1.2, triangles: [24, 0] }),
        buttons(field, 0, [1.38, 1.3, 1.22, 1.14, 1.07]),
        cuff(field, LONG_SLEEVE, 0.05, { shade: 1.3 }),
        ...(figure === 'flat'
            ? [panel(field, patch(0.052, 1.255, 0.122, 1.335), { shade: 0.82, triangles: [16, 0] })]
            : []),
        belt(TROUSERS, 0.992, 1.024),
    );
}

const HOOD = symmetric(
    sculpt(
        ellipsoid([0, 1.45, -0.102], [0.112, 0.072, 0.038]),
        [tube([0, 1.515, -0.092], [0.072, 1.502, -0.055], 0.028), 0.02],
        [tube([0.072, 1.502, -0.055], [0.074, 1.478, 0.02], 0.028, 0.023), 0.01],
        [tube([0.074, 1.478, 0.02], [0.008, 1.436, 0.078], 0.023, 0.012), 0.01],
    ),
);

function hoodie(figure) {
    const field = bodiceOf(figure, {
        rows: hangingRows(figure, [[0.86, 0.16, 0.09, -0.112]]),
        sleeves: 'full',
        ease: 0.014,
    });
    return joinParts(
        garment(field, [above(0.9), sleeveTo(LONG_SLEEVE), outsideNeckline(0.066, 0.066)]),
        shell({
            field: HOOD,
            box: [
                [-1, 1.34, -0.18],
                [0.13, 1.57, 0.12],
            ],
            cell: 0.004,
            triangles: [240, 30],
            paint: 'cloth',
            shade: 0.92,
            shadowField: sculpt(HOOD, [field, 0.001]),
            shadowReach: 0.02,
        }),
        panel(
            field,
            [
                [-0.01, 0.97],
                [0.12, 0.97],
                [0.12, 1.02],
                [0.08, 1.11],
                [-0.01, 1.11],
            ],
            { lift: 0.006, shade: 0.78 },
        ),
        panel(field, patch(0.027, 1.3, 0.034, 1.43), { paint: 'linen', lift: 0.006, cell: 0.0025, triangles: [14, 0] }),
        band(field, 0.897, 0.94, { shade: 0.75, triangles: [70, 0] }),
        cuff(field, LONG_SLEEVE, 0.035, { shade: 0.75 }),
    );
}

/** What shows in the opening of a jacket or coat. */
function underlayer(figure, bottom, paint) {
    const field = inflated(torsoOf(figure), 0.004);
    const keep = [
        above(bottom),
        (x, y) => Math.min(0.085, 0.03 + (y - bottom) * 0.4) - x,
        (x, y, z) => z + 0.02,
        CLOSE_NECK,
    ];
    return {
        field,
        part: trim(field, keep, {
            lift: 0,
            hem: 0,
            box: [
                [-1, bottom - 0.02, -0.04],
                [0.1, 1.53, 0.17],
            ],
            triangles: [90, 14],
            paint,
        }),
    };
}

const lapels = (field, bottom, width) =>
    joinParts(
        panel(
            field,
            [
                [0, bottom],
                [0.062 + width, 1.375],
                [0.06, 1.41],
            ],
            { lift: 0.006, shade: 0.72, triangles: [44, 0] },
        ),
        panel(
            field,
            [
                [0.058, 1.405],
                [0.056 + width, 1.398],
                [0.088, 1.475],
                [0.06, 1.475],
            ],
            { lift: 0.006, shade: 0.72, triangles: [20, 0] },
        ),
        collar(field, { opening: 62, radius: 0.067, height: 1.532, spread: 0.016, tone: 0.75 }),
    );

function suit(figure) {
    const field = bodiceOf(figure, { rows: hangingRows(figure), sleeves: 'tailored', ease: 0.014 });
    const under = underlayer(figure, 1.1, 'linen');
    const cutaway = (x, y, z) => x - (1.02 - y) * 0.3 + Math.max(0, -z) * 3;
    const tie = [
        panel(
            under.field,
            [
                [-0.01, 1.12],
                [0.03, 1.12],
                [0.008, 1.435],
                [-0.01, 1.435],
            ],
            { paint: 'accent', cell: 0.003, triangles: [24, 6] },
        ),
        panel(
            under.field,
            [
                [-0.01, 1.432],
                [0.008, 1.432],
                [0.017, 1.468],
                [-0.01, 1.468],
            ],
            { paint: 'accent', lift: 0.011, cell: 0.002, triangles: [10, 0] },
        ),
    ];
    return joinParts(
        garment(
            field,
            [above(0.86), sleeveTo(LONG_SLEEVE - 0.012), outsideNeckline(0.068, 0.05), outsideV(1.14, 0.23), cutaway],
            { hem: 0.014 },
        ),
        under.part,
        collar(under.field, {
            opening: figure === 'flat' ? 9 : 22,
            radius: 0.056,
            height: 1.542,
            spread: 0.011,
            paint: 'linen',
        }),
        ...(figure === 'flat' ? tie : []),
        lapels(field, 1.14, 0.042),
        buttons(field, 0, [1.115, 1.045], { radius: 0.008, lift: 0.003, paint: 'dark' }),
        panel(field, patch(0.075, 0.975, 0.155, 1.005), { shade: 0.85, triangles: [12, 0] }),
        cuff(field, LONG_SLEEVE + 0.002, 0.022, { lift: -0.007, hem: 0.014, paint: 'linen' }),
    );
}

function coat(figure) {
    const field = bodiceOf(figure, { sleeves: 'tailored', ease: 0.016 });
    const under = underlayer(figure, 1.22, 'accent');
    return joinParts(
        garment(field, [above(1.03), sleeveTo(LONG_SLEEVE), outsideNeckline(0.068, 0.05), outsideV(1.26, 0.42)], {
            hem: 0.014,
            triangles: [900, 150],
        }),
        under.part,
        neckband(under.field, 0.06, 0.05, { paint: 'accent', lift: 0.005 }),
        collar(field, { opening: 58, radius: 0.072, height: 1.55, spread: 0.034, tone: 0.8 }),
        panel(
            field,
            [
                [0, 1.255],
                [0.125, 1.375],
                [0.062, 1.425],
            ],
            { lift: 0.007, shade: 0.72, triangles: [44, 0] },
        ),
        buttons(field, 0.045, [1.22, 1.14], { radius: 0.009, lift: 0.003, paint: 'dark' }),
        band(field, 1.025, 1.07, { lift: 0.006, hem: 0.03, shade: 0.7 }),
        cuff(field, LONG_SLEEVE - 0.03, 0.025, { shade: 0.7, lift: 0.004 }),
    );
}

function dress(figure) {
    const field = bodiceOf(figure, { sleeves: 'short', ease: 0.005 });
    const [[y]] = WAIST_ROWS[figure];
    return joinParts(
        garment(field, [above(y - 0.01), sleeveTo(0.13), outsideNeckline(0.086, 0.088, 0.068)], {
            triangles: [700, 110],
        }),
        neckband(field, 0.086, 0.088, { behind: 0.068, paint: 'linen', shade: 1 }),
        band(field, y - 0.018, y + 0.018, { lift: 0.005, shade: 0.45 }),
    );
}

function tunic(figure) {
    const field = bodiceOf(figure, { rows: [...PELVIS_ROWS, ...WAIST_ROWS[figure]], sleeves: 'full', ease: 0.011 });
    const slit = outsideV(1.385, 0.3);
    return joinParts(
        garment(field, [above(1.02), sleeveTo(LONG_SLEEVE), outsideNeckline(0.07, 0.062), slit], {
            hem: 0.012,
            triangles: [950, 150],
        }),
        trim(
            field,
            [outsideNeckline(0.067, 0.059), outsideV(1.395, 0.3), not(outsideNeckline(0.102, 0.124)), below(1.53)],
            {
                box: [
                    [-1, 1.33, -0.14],
                    [0.13, 1.54, 0.17],
                ],
                cell: 0.003,
                triangles: [130, 0],
                paint: 'leather',
                hem: 0.012,
            },
        ),
        cuff(field, LONG_SLEEVE, 0.11, { paint: 'leather', lift: 0.004, triangles: [90, 16] }),
        belt(inflated(field, 0.004), 1.022, 1.068),
    );
}

export const TOPS = { tshirt, shirt, hoodie, suit, coat, dress, tunic };
