import { arc, beam, box, disc, ends, mirror, pad, patch, pointsOf, put, rod, row, sheet, side } from '../kit/parts.js';
import { SIDEWAYS, TOP, wheel } from './common.js';

const archAt = (z, radius, sill) =>
    arc([z, radius], [radius + 6, radius + 6], 180, 0, 5).map(([along, y]) => [along, Math.max(y, sill)]);

const carSeat = (width, [x, y, z]) => [
    pad('leather', [width, 14, 50], [x, y - 14, z + 6]),
    pad('leather', [width, 56, 12], [x, y - 4, z - 20], { turn: [-14, 0, 0] }),
];

/** Pillars at 'z at the waist,z at the roof', front first, with a roof and clear glass between them. */
function glasshouse({ width, waist, height, pillars, isOpen }) {
    const [low, high, top] = [width / 2 - 7, width / 2 - 19, height - 4];
    const posts = pointsOf(pillars);
    const edge = ([foot, head], sign = 1) => [
        [sign * low, waist, foot],
        [sign * high, top, head],
    ];
    const [first, last] = [posts[0], posts[posts.length - 1]];
    const screen = (post) => sheet('glass', [edge(post), edge(post, -1)]);
    const frame = [mirror(posts.map((post) => beam('main', 6, edge(post), { shell: true }))), screen(first)];
    if (isOpen) return [frame, beam('main', 5, [edge(first)[1], edge(first, -1)[1]])];
    return [
        frame,
        screen(last),
        box('linen', [2 * high - 4, 1.5, first[1] - last[1]], [0, top - 3.5, (first[1] + last[1]) / 2]),
        mirror(sheet('glass', [edge(first), edge(last)])),
        box('main', [2 * high + 10, 7, first[1] - last[1] + 12], [0, top - 2, (first[1] + last[1]) / 2], { round: 3 }),
    ];
}

/** A hollow body. `cabin` is where the inside begins and ends, and `rows` is where each row of seats is. */
function bodywork(car) {
    const {
        length,
        width,
        waist,
        tyre,
        axles,
        cabin: [back, dash],
        rows,
        seat,
        nose = waist - 16,
        tail = waist - 3,
    } = car;
    const [end, half, sill] = [length / 2, width / 2, tyre * 0.68];
    const bonnet = [
        [end - 4, sill],
        [end, nose - 14],
        [end - 12, nose],
        [dash + 30, waist - 2],
        [dash, waist],
    ];
    const boot = [
        [back, waist],
        [10 - end, tail],
        [-end, tail - 14],
        [4 - end, sill],
    ];
    const doorBack = Math.max(back, axles[0] + tyre);
    const flank = [...axles.flatMap((z) => archAt(z, tyre, sill)), ...bonnet, ...boot];
    return [
        mirror(side('main', flank, 16, [half - 8, 0, 0], { round: 4, shell: true })),
        side('main', [[dash, sill], ...bonnet], width - 26, [0, -1, -1.5]),
        !car.hasBed && side('main', [[back, sill], ...boot], width - 26, [0, -1, 1]),
        box('black', [width - 31, 6, length - 30], [0, sill - 3, 0]),
        axles.map((z) => mirror(wheel(tyre, 20, [half - 11, z]))),
        ends(box('iron', [width - 6, 13, 14], [0, sill + 3, end - 4]), patch('white', [36, 9], [0, sill + 5, end + 4])),
        box('black', [width * 0.4, 13, 8], [0, nose - 23, end - 3]),
        mirror(
            box('lamp', [30, 11, 12], [half - 27, nose - 20, end - 5]),
            box('signal', [30, 10, 10], [half - 25, tail - 22, 4 - end]),
            box('main', [20, 11, 7], [half + 2, waist - 2, dash - 24], { round: 2 }),
            box('linen-', [3, waist - tyre - 6, dash - doorBack - 8], [half - 17, tyre + 3, (dash + doorBack) / 2]),
            pad('leather', [24, 17, 9], [half - 52, seat + 53, rows[0] - 35]),
            pointsOf(car.pillars)
                .slice(0, -1)
                .map(([z]) =>
                    patch(
                        'main-',
                        [1.5, waist - sill - 14],
                        [half + 0.6, sill + 9, Math.min(z, axles[1] - tyre - 14)],
                        SIDEWAYS,
                    ),
                ),
            rows.map((z) => box('steel', [3, 3, 14], [half, waist - 14, z - 14])),
            carSeat(52, [half - 52, seat, rows[0]]),
        ),
        rows.slice(1).map((z) => carSeat(width - 50, [0, seat, z])),
        box('iron', [width - 30, 22, 30], [0, waist - 20, dash - 14], { round: 5 }),
        put(
            { at: [half - 52, waist - 6, rows[0] + 50], turn: [22, 0, 0] },
            rod('black', 1.7, arc([0, 0], [17, 17], 0, 360, 10), { sides: 4 }),
            box('black', [32, 6, 3], [0, -3, 0]),
            box('black', [5, 5, 26], [0, -3, 13]),
        ),
        glasshouse(car),
    ];
}

/** The driver's seat comes first, on the car's left. */
const car = (fields, body, extras = () => []) => ({
    ...fields,
    sit: body.rows.flatMap((z) => [1, -1].map((sign) => [sign * (body.width / 2 - 52), body.seat, z])),
    parts: () => [bodywork(body), extras()],
});

const SALOON = {
    length: 460,
    width: 182,
    waist: 92,
    height: 148,
    tyre: 33,
    axles: [-138, 142],
    cabin: [-150, 104],
    rows: [12, -82],
    seat: 44,
    pillars: '102,46 -22,-26 -152,-108',
};
const VAN = {
    length: 530,
    width: 200,
    waist: 118,
    height: 200,
    tyre: 36,
    axles: [-160, 175],
    cabin: [30, 190],
    rows: [92],
    seat: 84,
    nose: 100,
    pillars: '188,140 36,36',
};

const lightBar = (y, z) => [box('signal', [46, 10, 20], [25, y, z]), box('screen', [46, 10, 20], [-25, y, z])];
const cargo = (paint, [width, height, length], y, z) => box(paint, [width, height, length], [0, y, z], { round: 6 });

export default {
    car: car({ words: 'sedan, saloon, automobile, vehicle', color: 'red' }, SALOON),
    hatchback: car(
        { words: 'small car', color: 'sky' },
        {
            ...SALOON,
            length: 390,
            width: 174,
            height: 152,
            axles: [-125, 122],
            cabin: [-172, 96],
            rows: [4, -88],
            pillars: '94,42 -30,-32 -118,-108 -182,-146',
        },
    ),
    convertible: car(
        { words: 'sports car, roadster', color: 'yellow' },
        {
            ...SALOON,
            length: 430,
            waist: 80,
            height: 120,
            nose: 62,
            axles: [-128, 132],
            cabin: [-84, 62],
            rows: [-32],
            seat: 38,
            pillars: '60,24',
            isOpen: true,
        },
        () => [mirror(rod('steel', 3, '20,78,-90 24,104,-92 54,104,-92 58,78,-90'))],
    ),
    suv: car(
        { name: 'SUV', words: 'jeep, four by four', color: 'olive' },
        {
            ...SALOON,
            width: 192,
            waist: 112,
            height: 182,
            nose: 106,
            tyre: 40,
            cabin: [-212, 104],
            seat: 70,
            pillars: '102,70 -24,-24 -128,-126 -218,-206',
        },
        () => [
            disc('black', 36, 22, [0, 92, -252]),
            mirror(beam('black', 4, '62,182,30 62,191,20 62,191,-170 62,182,-180')),
        ],
    ),
    limousine: car(
        { words: 'limo', color: 'black' },
        {
            ...SALOON,
            length: 680,
            axles: [-245, 250],
            cabin: [-256, 214],
            rows: [122, -188],
            pillars: '212,156 88,84 -20,-20 -128,-128 -258,-216',
        },
    ),
    taxi: car({ words: 'cab', color: 'yellow' }, SALOON, () => [
        box('lamp', [46, 14, 16], [0, 149, -20], { taper: [0.8, 0.6] }),
        row(9, [0, 0, 20], mirror(patch('black', [10, 8], [92, 60, -80], SIDEWAYS))),
    ]),
    'police-car': car({ words: 'patrol car, squad car, cop car', color: 'navy' }, SALOON, () => [
        lightBar(149, -16),
        mirror(
            box('white', [2, 42, 176], [91, 32, 2]),
            box('black', [5, 44, 8], [32, 30, 238]),
            put(SIDEWAYS, disc('brass', 10, 1, [-40, 54, 92], { sides: 5 })),
        ),
    ]),
    'pickup-truck': car(
        { words: 'pickup', color: 'teal' },
        {
            ...SALOON,
            length: 530,
            width: 194,
            waist: 110,
            height: 180,
            nose: 104,
            tyre: 39,
            axles: [-155, 170],
            cabin: [-30, 130],
            rows: [36],
            seat: 70,
            pillars: '128,88 -28,-20',
            hasBed: true,
        },
        () => [
            box('iron', [166, 6, 226], [0, 66, -146], TOP),
            row(2, [0, 0, -228], box('main', [166, 76, 7], [0, 30, -30])),
        ],
    ),
    van: car({ words: 'delivery van', color: 'white' }, VAN, () => [
        cargo('main', [196, 98, 296], 110, -114),
        box('black', [2, 150, 3], [0, 46, -264]),
    ]),
    ambulance: car({ color: 'white' }, VAN, () => [
        cargo('main', [216, 170, 310], 82, -120),
        lightBar(201, 110),
        box('red', [219, 16, 296], [0, 104, -120]),
        box('red', [219, 70, 22], [0, 150, -120]),
        box('red', [220, 22, 70], [0, 174, -120]),
    ]),
    'camper-van': car({ words: 'motorhome, caravan, rv, trailer', color: 'cream' }, VAN, () => [
        side('main', '-275,82 32,82 32,203 170,203 186,232 150,275 -275,275', 214, [0, 0, 0], {
            round: 8,
            shell: true,
        }),
        box('clay', [217, 18, 286], [0, 112, -122]),
        row(2, [0, 0, 140], box('pane', [217, 56, 96], [0, 165, -195])),
    ]),
    truck: car(
        { words: 'lorry, box truck', color: 'blue' },
        {
            ...VAN,
            length: 760,
            width: 230,
            waist: 160,
            height: 255,
            nose: 150,
            tail: 110,
            tyre: 48,
            axles: [-230, 270],
            cabin: [175, 356],
            rows: [255],
            seat: 126,
            pillars: '356,334 180,180',
        },
        () => [cargo('white', [246, 250, 550], 108, -110), box('main', [249, 44, 420], [0, 220, -110])],
    ),
    'fire-engine': car(
        { words: 'fire truck', color: 'red' },
        {
            ...VAN,
            length: 800,
            width: 236,
            waist: 160,
            height: 258,
            nose: 152,
            tyre: 48,
            axles: [-220, 270],
            cabin: [170, 378],
            rows: [278],
            seat: 126,
            pillars: '378,360 176,176',
        },
        () => [
            cargo('main', [240, 140, 566], 110, -114),
            lightBar(259, 320),
            row(3, [0, 0, 170], box('steel', [244, 96, 140], [0, 128, -290])),
            put(
                { at: [0, 262, -370], turn: [-5, 0, 0] },
                mirror(box('white', [6, 14, 640], [34, 0, 320])),
                row(11, [0, 0, 58], box('white', [62, 5, 5], [0, 4, 24])),
            ),
        ],
    ),
};
