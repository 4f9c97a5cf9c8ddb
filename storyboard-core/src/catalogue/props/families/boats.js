import {
    arc,
    beam,
    box,
    disc,
    drum,
    each,
    ends,
    front,
    hoop,
    limb,
    mirror,
    pad,
    plan,
    pointsOf,
    put,
    rod,
    row,
    sheet,
    spokes,
    times,
} from '../kit/parts.js';
import { TOP } from './common.js';

/** An open hull, from 'z,half width,gunwale height,keel height' stations that run from stern to bow. */
function hull(paint, stations, trim, rail) {
    const line = (spread, rise) =>
        pointsOf(stations).map(([z, half, top, keel]) => [half * spread, keel + (top - keel) * rise, z]);
    return mirror(
        sheet(`${paint}-`, [line(0, 0), line(0.6, 0.1), line(0.88, 0.5)], { shell: true }),
        sheet(paint, [line(0.88, 0.5), line(1, 1)], { shell: true }),
        beam(trim, rail, line(1, 1), { shell: true }),
    );
}

/** A floor at height `y`, as wide as the hull is there. */
function deck(paint, stations, y) {
    const spreadAt = (rise) => (rise < 0.5 ? 0.5 + rise * 0.7 : 0.73 + rise * 0.24);
    const afloat = pointsOf(stations).filter(([, , top, keel]) => y - keel > (top - keel) * 0.12);
    const edge = (sign) =>
        afloat.map(([z, half, top, keel]) => [sign * half * spreadAt((y - keel) / (top - keel)), z * 0.98]);
    return plan(paint, [...edge(1), ...edge(-1).reverse()], 4, [0, y - 2, 0], TOP);
}

const squareSail = (paints, width, height, [x, y, z]) => [
    paints.map((paint, i) =>
        sheet(
            paint,
            [i, i + 1].map((edge) =>
                [0, 0.9, 1, 0].map((belly, level) => [
                    x + width * (edge / paints.length - 0.5),
                    y + (height * level) / 3,
                    z + 14 + belly * height * 0.16,
                ]),
            ),
        ),
    ),
    rod('bark', width / 90, `${-width * 0.54},${y + height},${z + 12} ${width * 0.54},${y + height},${z + 12}`),
];

const SKIFF = '-180,48,52,8 -90,66,48,0 20,68,48,0 120,44,54,2 190,1,64,24';
const YACHT = '-350,80,110,40 -180,120,105,0 40,125,108,0 240,74,118,10 380,1,130,90';
const LAUNCH = '-280,95,85,6 -100,108,88,0 80,100,94,0 210,58,102,14 300,1,110,80';
const LONGSHIP =
    '-800,2,230,120 -680,80,160,20 -450,170,125,0 -150,210,115,0 150,210,115,0 450,170,125,0 680,80,160,20 800,2,230,120';
const GALLEON = '-1000,220,480,120 -600,320,440,0 0,350,420,0 600,280,440,0 950,120,490,60 1100,2,530,320';

const transom = (paint, stations) => {
    const [z, half, top, keel] = pointsOf(stations)[0];
    const edge = (sign) => [
        [sign * half * 0.6, keel + (top - keel) * 0.1],
        [sign * half * 0.88, (keel + top) / 2],
        [sign * half, top],
    ];
    return front(paint, [[0, keel], ...edge(1), ...edge(-1).reverse()], 3, [0, 0, z]);
};

export default {
    rowboat: {
        words: 'boat, rowing boat, dinghy',
        color: 'sky',
        sit: '0,36,10,180 0,36,-130',
        parts: () => [
            hull('main', SKIFF, 'oak', 6),
            transom('main', SKIFF),
            deck('oak-', SKIFF, 14),
            box('oak', [122, 4, 26], [0, 32, 10]),
            box('oak', [100, 4, 30], [0, 32, -130]),
            mirror(limb('pine', '20,62,-25,2 130,38,-25,2 140,36,-25,2,8 185,26,-25,1.5,8', { sides: 5 })),
        ],
    },
    canoe: {
        words: 'kayak',
        color: 'red',
        sit: '0,24,-110 0,24,100',
        parts: () => [
            hull('main', '-240,1,52,16 -190,20,40,2 -80,42,35,0 80,42,35,0 190,20,40,2 240,1,52,16', 'pine', 4),
            each('0,0,-110 0,0,100', box('pine', [66, 3, 22], [0, 21, 0])),
            limb('pine', '-50,39,-30,1.6 30,39,10,1.6 40,39,15,1.5,8 75,39,32,1,8'),
        ],
    },
    sailboat: {
        words: 'yacht, sailing boat',
        color: 'white',
        sit: '50,100,-240,-90 -50,100,-240,90',
        parts: () => [
            hull('main', YACHT, 'navy', 9),
            transom('main', YACHT),
            deck('pine', YACHT, 100),
            box('main', [140, 48, 220], [0, 100, -10], { taper: [0.85, 0.8] }),
            box('pane', [136, 14, 130], [0, 120, -10]),
            rod('steel', 6, '0,100,80 0,950,80'),
            rod('steel', 5, '0,215,80 20,215,-290'),
            sheet(
                'cream',
                '0,222,74 40,222,-100 20,222,-285 / 0,600,74 30,600,0 20,600,-110 / 0,940,74 0,940,70 0,940,66',
            ),
            sheet('red', '0,140,370 50,170,230 40,190,100 / 0,850,90 0,850,88 0,850,86'),
        ],
    },
    motorboat: {
        words: 'speedboat',
        color: 'white',
        sit: '42,72,-40 -42,72,-40',
        parts: () => [
            hull('main', LAUNCH, 'red', 9),
            transom('main', LAUNCH),
            deck('pine', LAUNCH, 36),
            plan('main', '-102,40 102,40 98,82 56,210 0,298 -56,210 -98,82', 12, [0, 99, 0]),
            sheet('glass', '-100,104,10 -70,104,70 70,104,70 100,104,10 / -92,140,-6 -62,146,40 62,146,40 92,140,-6'),
            mirror(pad('cream', [52, 36, 50], [42, 36, -36]), pad('cream', [52, 54, 12], [42, 66, -64])),
            hoop('black', 16, 2, [42, 106, 22]),
            box('black', [38, 50, 52], [0, 76, -300], { round: 10 }),
            box('black', [10, 76, 18], [0, 2, -300]),
        ],
    },
    longship: {
        words: 'viking ship, longboat, dragon ship',
        color: 'walnut',
        sit: '90,95,-150,180 -90,95,-150,180 90,95,150,180 -90,95,150,180 90,95,300,180 -90,95,300,180',
        parts: () => [
            hull('main', LONGSHIP, 'pine', 12),
            deck('oak', LONGSHIP, 52),
            each('0,0,-300 0,0,-150 0,0,150 0,0,300', box('pine', [350, 7, 30], [0, 88, 0])),
            limb(
                'main',
                '0,120,780,26,12 0,250,830,22,12 0,350,820,15,11 0,400,850,20,14 0,392,900,14,11 0,378,935,7',
                { sides: 6 },
            ),
            limb('main', '0,372,860,7 0,350,915,3', { sides: 4 }),
            mirror(limb('pine', '8,410,850,7 18,450,810,0', { sides: 4 })),
            limb('main', '0,120,-780,26,12 0,260,-835,18,10 0,360,-820,12,8 0,385,-775,9,7 0,350,-755,4', { sides: 6 }),
            rod('bark', 12, '0,50,0 0,980,0'),
            squareSail(['red', 'cream', 'red', 'cream', 'red', 'cream', 'red'], 760, 560, [0, 340, 0]),
            ends(rod('linen', 2, '0,970,0 0,240,800', { sides: 3, passable: true })),
            mirror(
                times(8, (i) =>
                    disc(
                        ['yellow', 'navy', 'red'][i % 3],
                        38,
                        5,
                        [218 - Math.max(0, Math.abs(i - 3.5) * 100 - 150) * 0.13, 108, i * 100 - 350],
                        { turn: [90, 90, 0], sides: 8 },
                    ),
                ),
            ),
        ],
    },
    'sailing-ship': {
        words: 'ship, galleon, pirate ship',
        color: 'walnut',
        parts: () => [
            hull('main', GALLEON, 'straw', 22),
            transom('main', GALLEON),
            deck('pine', GALLEON, 330),
            box('main', [440, 300, 400], [0, 320, -790], TOP),
            box('black', [90, 190, 8], [0, 330, -588]),
            rod('bark', 14, '0,480,1000 0,700,1550'),
            each(
                '0,330,0 0,330,600,0,0.8 0,620,-760,0,0.55',
                rod('bark', 20, '0,0,0 0,1900,0'),
                squareSail(['cream'], 1000, 620, [0, 380, 10]),
                squareSail(['cream'], 720, 480, [0, 1120, 10]),
                drum('main', 55, 70, [0, 1660, 0], { sides: 7 }),
            ),
            front('black', '0,2120 220,2170 0,2230', 4),
            mirror(row(5, [0, 0, 220], box('black', [30, 50, 56], [318, 270, -440]))),
        ],
    },
    raft: {
        color: 'oak',
        sit: '0,26,-50',
        parts: () => [
            row(7, [26, 0, 0], rod('main', 13, '-78,13,-130 -78,13,130', { sides: 7 })),
            ends(rod('bark', 5, '-96,28,100 96,28,100')),
            rod('bark', 4, '0,20,30 0,260,30'),
            squareSail(['linen'], 140, 140, [0, 105, 22]),
        ],
    },
    'ships-wheel': {
        name: 'Ship’s wheel',
        words: 'helm',
        color: 'walnut',
        moves: false,
        parts: () => [
            box('main', [30, 112, 22], [0, 0, -16], { taper: [0.6, 0.8] }),
            put(
                [0, 105, 0],
                hoop('main+', 40, 3.6),
                spokes(8, rod('main', 2.2, '0,0 0,56')),
                disc('brass', 8, 12, [0, 0, -6]),
            ),
        ],
    },
    mast: {
        words: 'sail, rigging',
        color: 'cream',
        moves: false,
        parts: () => [
            drum('bark', 16, 850, [0, 0, 0], { tip: 9 }),
            drum('iron', 21, 30),
            squareSail(['main', 'main+', 'main', 'main+', 'main'], 520, 420, [0, 320, 4]),
            mirror(row(3, [0, 0, -40], rod('linen', 1.5, '6,820,0 240,0,-20', { sides: 3, passable: true }))),
        ],
    },
    anchor: {
        color: 'iron',
        moves: false,
        parts: () => [
            rod('main', 4.5, '0,6,0 0,120,0'),
            rod('main', 4.5, arc([0, 48], [46, 43], 190, 350)),
            mirror(front('main', '34,36 56,32 50,62', 5)),
            rod('main', 3.5, '-30,102,0 30,102,0'),
            hoop('main', 9, 2.2, [0, 128, 0]),
        ],
    },
};
