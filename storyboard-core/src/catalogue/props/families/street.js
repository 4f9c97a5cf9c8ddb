import {
    arc,
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    each,
    ends,
    front,
    lathe,
    limb,
    lump,
    mirror,
    patch,
    put,
    rod,
    row,
    side,
    times,
} from '../kit/parts.js';
import { TOP, castors, legs } from './common.js';

const pole = (paint, height, radius = 4) => drum(paint, radius, height, [0, 0, 0], { sides: 7 });

export default {
    'street-lamp': {
        words: 'streetlight, street light',
        color: 'slate',
        parts: () => [
            drum('main', 11, 90, [0, 0, 0], { tip: 9 }),
            limb('main', '0,90,0,7 0,520,0,4.5'),
            limb('main', '0,518,0,4.5 0,575,30,4 0,595,110,3.5'),
            box('main', [26, 12, 66], [0, 588, 135], { round: 4 }),
            box('lamp', [19, 5, 48], [0, 584, 138]),
        ],
    },
    lamppost: {
        words: 'lamp post, gas lamp',
        color: 'black',
        parts: () => [
            lathe('main', '17,0 15,20 9,30 8,80 4.5,92 3.5,270 10,284', [0, 0, 0], { sides: 8 }),
            box('lamp', [18, 40, 18], [0, 284, 0], { taper: [1.7, 1.7] }),
            lathe('main', '28,324 6,344 0,362', [0, 0, 0], { sides: 4 }),
            box('main', [52, 3, 3], [0, 256, 0]),
        ],
    },
    'traffic-light': {
        words: 'traffic signal, stoplight',
        color: 'iron',
        parts: () => [
            pole('main', 240, 6),
            box('main', [32, 96, 24], [0, 236, 0], { round: 3 }),
            ['go', 'yellow-', 'signal'].map((paint, i) => [
                disc(paint, 10, 2, [0, 254 + i * 29, 12]),
                box('black', [24, 2, 14], [0, 265 + i * 29, 18]),
            ]),
            box('yellow', [12, 18, 8], [0, 105, 8]),
        ],
    },
    'stop-sign': {
        words: 'road sign',
        color: 'red',
        parts: () => [
            pole('steel', 240, 3),
            disc('white', 40, 1.5, [0, 215, 3], { sides: 8 }),
            disc('main', 36, 1.5, [0, 215, 4.5], { sides: 8 }),
            patch('white', [46, 11], [0, 209.5, 7]),
        ],
    },
    signpost: {
        words: 'sign, street sign',
        color: 'pine',
        parts: () => [
            box('main-', [10, 220, 10]),
            each(
                '0,185,6,0 0,155,-6,170',
                front('main', '-25,0 55,0 72,11 55,22 -25,22', 3),
                box('bark', [50, 4, 4.4], [18, 9, 0]),
            ),
        ],
    },
    billboard: {
        words: 'hoarding, advertisement',
        color: 'yellow',
        parts: () => [
            mirror(box('iron', [20, 320, 20], [190, 0, -16])),
            box('white', [620, 300, 12], [0, 300, 0]),
            patch('main', [590, 270], [0, 315, 9]),
            disc('red', 90, 6, [-160, 450, 8]),
            row(3, [0, 56, 0], patch('navy', [260, 28], [110, 380, 13])),
        ],
    },
    'fire-hydrant': {
        words: 'hydrant',
        color: 'red',
        parts: () => [
            lathe('main', '15,0 15,4 10,6 10,54 14,56 14,59 8,70 2.5,73 2.5,78'),
            rod('main-', 5, '-17,44,0 17,44,0'),
            disc('steel', 6.5, 16, [0, 38, 0]),
        ],
    },
    mailbox: {
        words: 'postbox, letterbox',
        color: 'blue',
        parts: () => [
            legs('main-', 20, 21, 21, 6),
            side('main', [[26, 20], ...arc([0, 98], [26, 26], 0, 180), [-26, 20]], 52),
            box('black', [38, 9, 4], [0, 92, 25.5]),
            patch('white', [26, 22], [0, 52, 26.8]),
        ],
    },
    'trash-can': {
        words: 'bin, garbage can, dustbin, rubbish bin',
        color: 'grey',
        parts: () => [
            drum('main', 22, 70, [0, 0, 0], { tip: 27, facets: true }),
            lathe('main+', '29,69 29,73 8,80'),
            rod('iron', 1, '-7,79 -6,85 6,85 7,79'),
            mirror(rod('iron', 1, '25,56,-6 31,53,0 25,56,6')),
        ],
    },
    dumpster: {
        words: 'skip',
        color: 'green',
        parts: () => [
            castors(70, 36),
            side('main', '-48,8 40,8 54,105 -52,125', 180),
            mirror(
                box('black', [88, 5, 112], [45, 115, 1], { turn: [10.5, 0, 0] }),
                box('main-', [8, 14, 70], [93, 70, 0]),
            ),
            lump('black', [26, 28, 26], [122, 27, 30]),
        ],
    },
    'park-bench': {
        color: 'oak',
        sit: '-42,45,3 42,45,3',
        lie: '0,45,3,90',
        parts: () => [
            row(3, [0, 0, 15], box('main', [180, 3.5, 13], [0, 41.5, -12])),
            row(3, [0, 14, -3], box('main', [180, 11, 3], [0, 52, -21], { turn: [-12, 0, 0] })),
            mirror(
                beam('black', 4, '80,0,-30 80,40,-22 80,90,-33'),
                beam('black', 4, '80,0,26 80,58,23 80,64,14 80,63,-26'),
                box('black', [3, 4, 46], [80, 37.5, 0]),
            ),
        ],
    },
    'bus-stop': {
        words: 'bus shelter',
        color: 'slate',
        sit: '-50,48,-40 50,48,-40',
        parts: () => [
            corners(box('main', [7, 235, 7], [160, 0, 62])),
            box('main', [345, 10, 155], [0, 235, 0], { round: 3 }),
            box('glass', [313, 200, 1], [0, 25, -62]),
            box('screen', [5, 180, 112], [-160, 35, 0]),
            box('oak', [220, 5, 36], [0, 43, -40]),
            mirror(box('main', [5, 43, 26], [90, 0, -40])),
            put(
                [205, 0, 55],
                pole('steel', 270, 3),
                disc('red', 24, 3, [0, 255, 3]),
                patch('white', [38, 9], [0, 250, 7]),
            ),
        ],
    },
    'phone-booth': {
        words: 'phone box, payphone',
        color: 'red',
        parts: () => [
            box('main', [92, 26, 92]),
            corners(box('main', [12, 184, 12], [39, 26, 39])),
            box('main', [94, 26, 94], [0, 210, 0]),
            box('main', [90, 14, 90], [0, 236, 0], { taper: [0.6, 0.6] }),
            around(
                4,
                patch('lamp', [60, 11], [0, 217, 48]),
                box('glass', [66, 184, 1], [0, 26, 40]),
                row(3, [0, 46, 0], box('main', [66, 3, 4], [0, 70, 41])),
            ),
            box('black', [28, 46, 16], [0, 115, -30]),
        ],
    },
    'parking-meter': {
        color: 'grey',
        parts: () => [
            pole('iron', 105, 3),
            front('main', [[6, 102], ...arc([0, 130], [11, 12], 0, 180), [-6, 102]], 12, [0, 0, 0], { round: 2 }),
            front('white', arc([0, 129], [7.5, 8.5], 0, 180, 4), 13.4),
        ],
    },
    'traffic-cone': {
        color: 'orange',
        grip: [0, 62, 0],
        parts: () => [
            box('main-', [38, 3, 38]),
            drum('main', 14, 67, [0, 3, 0], { tip: 2.5, sides: 10 }),
            drum('white', 9.4, 14, [0, 34, 0], { tip: 7, sides: 10 }),
        ],
    },
    barricade: {
        words: 'roadblock, barrier',
        color: 'red',
        parts: () => [
            mirror(beam('grey', 5, '80,0,30 80,104,0 80,0,-30')),
            times(7, (i) => box(i % 2 ? 'white' : 'main', [28, 22, 3], [i * 28 - 84, 76, 10])),
            ball('ember', [8, 8, 4], [80, 114, 0], { sides: 8 }),
        ],
    },
    bollard: {
        color: 'black',
        parts: () => [lathe('main', '11,0 11,12 8,16 7,72 10,75 6,80 8,88 0,95'), drum('white', 8, 7, [0, 60, 0])],
    },
    'utility-pole': {
        words: 'telegraph pole, telephone pole',
        color: 'bark',
        parts: () => [
            drum('main', 14, 800, [0, 0, 0], { tip: 10, sides: 7 }),
            row(
                2,
                [0, 70, 0],
                box('main+', [200, 10, 9], [0, 680, 12]),
                row(4, [60, 0, 0], drum('white', 5, 14, [-90, 690, 12], { sides: 5 })),
            ),
            drum('grey', 22, 70, [32, 560, 0]),
        ],
    },
    road: {
        words: 'street, highway, asphalt',
        color: 'iron',
        parts: () => [
            box('main', [700, 3, 1200]),
            row(4, [0, 0, 300], box('white', [14, 2, 150], [0, 3, -450])),
            mirror(box('yellow', [10, 2, 1196], [325, 3, 0])),
        ],
    },
    sidewalk: {
        words: 'pavement, kerb, curb, path',
        color: 'concrete',
        parts: () => [
            box('main-', [598, 10, 198], [0, 0, 0]),
            box('stone', [600, 13, 16], [0, 0, 107]),
            row(6, [100, 0, 0], ends(box('main', [97, 3, 97], [-250, 10, 49.5], TOP))),
        ],
    },
    crosswalk: {
        words: 'zebra crossing',
        color: 'white',
        parts: () => [box('iron', [630, 5.5, 310]), row(7, [90, 0, 0], box('main', [48, 1.5, 280], [-270, 5.5, 0]))],
    },
    'market-stall': {
        words: 'stall, stand, kiosk',
        color: 'red',
        parts: () => [
            corners(box('walnut', [6, 218, 6], [108, 0, 56])),
            box('oak', [210, 82, 80], [0, 0, 18], TOP),
            times(6, (i) =>
                side(i % 2 ? 'cream' : 'main', '-76,214 0,252 80,214 80,196 77,196 77,211 0,247 -76,210', 40, [
                    i * 40 - 100,
                    0,
                    0,
                ]),
            ),
            ['orange', 'leaf', 'red'].map((paint, i) => [
                box('pine', [58, 10, 48], [i * 66 - 66, 82, 26]),
                lump(paint, [26, 11, 21], [i * 66 - 66, 94, 26], { sides: 7, facets: true }),
            ]),
        ],
    },
};
