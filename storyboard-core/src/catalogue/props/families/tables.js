import {
    arc,
    around,
    ball,
    box,
    corners,
    disc,
    drum,
    ends,
    lathe,
    limb,
    lump,
    mirror,
    plan,
    put,
    rod,
    row,
    side,
} from '../kit/parts.js';
import { FACE_UP, TOP, candle, drawer, legs, surround, tabletop } from './common.js';

const table = (width, height, depth, leg) => [
    tabletop('main', [width, 4, depth], height),
    box('main-', [width - 16, 8, depth - 16], [0, height - 12, 0]),
    legs('main', height - 3, width / 2 - 9, depth / 2 - 9, leg),
];

export default {
    'dining-table': { words: 'table, kitchen table', color: 'oak', parts: () => table(160, 75, 90, 7) },
    'coffee-table': {
        color: 'walnut',
        parts: () => [
            tabletop('main+', [110, 4, 56], 42),
            corners(limb('main', '50,0,24,1.3 44,39,19,2.4')),
            box('main', [92, 2, 42], [0, 16, 0]),
        ],
    },
    'side-table': {
        words: 'end table',
        color: 'walnut',
        parts: () => [
            drum('main+', 25, 3, [0, 53, 0], TOP),
            lathe('main', '3,16 5,24 2.5,34 3.5,53'),
            around(3, rod('main', 1.7, '0,21,0 0,15,13 0,1,22')),
        ],
    },
    'round-table': {
        words: 'cafe table, bistro table',
        color: 'white',
        parts: () => [
            drum('main', 42, 3, [0, 72, 0], { top: true, sides: 20 }),
            lathe('iron', '25,0 24,2 4,7 3,66 12,72'),
        ],
    },
    'restaurant-table': {
        words: 'tablecloth',
        color: 'white',
        parts: () => [
            legs('walnut', 50, 38, 38),
            box('main', [98, 30, 98], [0, 44.5, 0], { taper: [0.92, 0.92] }),
            box('main', [90, 0.5, 90], [0, 74.5, 0], TOP),
            lathe('teal', '2.5,75 4,80 1.5,88'),
            rod('leaf', 0.4, '0,88,0 1,97,0'),
            ball('red', 2.4, [1, 98, 0]),
        ],
    },
    'banquet-table': {
        words: 'long table, trestle table, feast table',
        color: 'oak',
        parts: () => [
            tabletop('main', [360, 8, 100], 78),
            mirror(side('main-', '-42,0 42,0 42,8 14,18 14,56 40,70 -40,70 -14,56 -14,18 -42,8', 10, [135, 0, 0])),
            box('main-', [300, 12, 6], [0, 28, 0]),
        ],
    },
    'conference-table': {
        words: 'boardroom table, meeting table',
        color: 'walnut',
        parts: () => [
            plan(
                'main+',
                [...arc([105, 0], [60, 60], -90, 90), ...arc([-105, 0], [60, 60], 90, 270)],
                5,
                [0, 72.5, 0],
                TOP,
            ),
            mirror(box('iron', [12, 68, 50], [95, 2, 0]), box('iron', [40, 2, 70], [95, 0, 0])),
        ],
    },
    desk: {
        words: 'writing desk, office desk',
        color: 'walnut',
        parts: () => [
            tabletop('main+', [150, 4, 72], 75),
            box('main-', [70, 45, 2], [0, 26, -28]),
            mirror(
                box('main', [40, 71, 64], [52, 0, 0]),
                row(3, [0, 21, 0], drawer('main+', [36, 19], [52, 7, 33], 'brass')),
            ),
        ],
    },
    'school-desk': {
        words: 'student desk',
        color: 'pine',
        parts: () => [
            tabletop('main', [66, 3, 48], 72),
            box('slate', [56, 1.5, 38], [0, 58, 0]),
            box('slate', [56, 9, 1.5], [0, 59.5, -18]),
            mirror(rod('slate', 1.4, '29,0,21 29,68,19 29,68,-19 29,0,-21'), rod('slate', 1, '29,16,20 29,16,-20')),
        ],
    },
    'reception-desk': {
        words: 'front desk, nurses station',
        color: 'white',
        parts: () => [
            box('main', [220, 106, 14], [0, 0, 28]),
            box('oak', [230, 4, 34], [0, 106, 28], TOP),
            box('oak', [208, 4, 58], [0, 71, -8], TOP),
            mirror(box('main', [6, 90, 60], [107, 0, -9])),
            row(3, [0, 14, 0], box('oak', [200, 7, 2], [0, 36, 36])),
        ],
    },
    'bar-counter': {
        words: 'bar',
        color: 'walnut',
        parts: () => [
            box('main', [290, 104, 50]),
            tabletop('main+', [304, 6, 68], 110),
            row(4, [70, 0, 0], box('main-', [56, 62, 2], [-105, 32, 26])),
            rod('brass', 2, '-140,20,24 -140,20,38 140,20,38 140,20,24'),
            row(
                3,
                [13, 0, 0],
                rod('brass', 1.8, '70,110,-12 70,136,-12 70,134,-24'),
                box('black', [3, 13, 3], [70, 137, -13]),
            ),
        ],
    },
    'shop-counter': {
        words: 'checkout, display case',
        color: 'teal',
        parts: () => [
            box('main', [180, 56, 56]),
            box('main', [64, 36, 56], [58, 56, 0]),
            box('glass', [114, 36, 54], [-32, 56, 0]),
            tabletop('pine', [186, 4, 62], 96),
            row(4, [26, 0, 0], lump('tan', [9, 6, 9], [-72, 61, 8], { sides: 6 })),
        ],
    },
    workbench: {
        color: 'pine',
        parts: () => [
            tabletop('main', [180, 8, 70], 90),
            corners(box('main-', [8, 82, 8], [78, 0, 26])),
            box('main', [160, 3, 56], [0, 20, 0]),
            row(2, [0, 0, 9], box('blue', [16, 13, 5], [-60, 90, 22])),
            rod('steel', 1, '-60,95,20 -60,95,42 -60,80,42'),
            box('red', [44, 20, 22], [35, 23, 6]),
        ],
    },
    'pool-table': {
        words: 'billiard table, snooker table',
        color: 'green',
        parts: () => [
            legs('walnut', 60, 100, 48, 18),
            box('walnut', [244, 18, 134], [0, 58, 0]),
            box('main', [230, 2, 120], [0, 76, 0], TOP),
            put({ at: [0, 79, 70], ...FACE_UP }, surround('walnut+', [250, 140, 7], 12)),
            row(3, [112, 0, 0], ends(drum('black', 6, 1, [-112, 82.5, 59], { sides: 7 }))),
            ['white', 'red', 'yellow', 'black'].map((paint, i) =>
                ball(paint, 3, [i ? 30 + i * 9 : -60, 81, (i % 3) * 9], { sides: 6 }),
            ),
        ],
    },
    lectern: {
        words: 'podium, pulpit',
        color: 'walnut',
        parts: () => [
            box('main-', [56, 6, 46]),
            box('main', [38, 100, 30], [0, 6, 0], { taper: [1.25, 1.2] }),
            side('main+', '-24,104 22,104 22,122 -24,109', 62),
            rod('black', 0.6, '10,120,16 10,136,10 8,141,-2'),
            ball('black', 2, [8, 141, -3]),
            disc('brass', 10, 3, [0, 80, 16]),
        ],
    },
    altar: {
        color: 'stone',
        parts: () => [
            box('main-', [190, 10, 90]),
            box('main', [160, 78, 66], [0, 10, 0]),
            tabletop('main+', [186, 10, 86], 98),
            box('wine', [56, 62, 89], [0, 37, 0]),
            box('brass', [4, 52, 4], [0, 99, -24]),
            box('brass', [28, 4, 4], [0, 132, -24]),
            mirror(lathe('brass', '6,0 1.5,4 2.5,18', [62, 98, -20], { sides: 7 }), candle(18, [62, 116, -20])),
        ],
    },
};
