import {
    arc,
    box,
    cone,
    corners,
    disc,
    drum,
    each,
    front,
    lathe,
    limb,
    mirror,
    patch,
    plan,
    put,
    rod,
    row,
    side,
    times,
} from '../kit/parts.js';
import { FACE_UP, TOP, drawer, fire, legs, surround, tabletop } from './common.js';

const counter = (width) => [
    box('black', [width - 2, 10, 50], [0, 0, -4]),
    box('main-', [width, 76, 58], [0, 10, -1]),
    box('concrete', [width, 4, 62], [0, 86, 1], TOP),
];

const tap = (at, height = 24) =>
    put(at, rod('steel', 1.3, `0,0,0 0,${height * 0.8},0 0,${height},5 0,${height},13 0,${height * 0.75},17`));
const basin = (scale, at) => lathe('main', '12,0 22,8 25,18 22,18 19,10 5,5', at, { scale, sides: 14 });

export default {
    'kitchen-counter': {
        words: 'counter, worktop, kitchen cabinet',
        color: 'mint',
        parts: () => [
            counter(120),
            mirror(drawer('main', [57, 54], [29.5, 12, 29]), drawer('main', [57, 16], [29.5, 68, 29])),
        ],
    },
    'kitchen-sink': {
        words: 'sink',
        color: 'mint',
        parts: () => [
            counter(120),
            mirror(drawer('main', [57, 72], [29.5, 12, 29])),
            put({ at: [0, 91, 24], ...FACE_UP }, surround('steel', [76, 44, 2], 3)),
            box('slate', [70, 0.6, 38], [0, 90, 2]),
            box('steel', [3, 1.6, 40], [0, 90, 2]),
            tap([0, 90, -23], 32),
        ],
    },
    'wall-cabinet': {
        words: 'kitchen cupboard',
        color: 'mint',
        wall: 145,
        parts: () => [
            box('main-', [120, 70, 32]),
            mirror(
                box('main', [57, 67, 2], [29.5, 1.5, 17]),
                box('main+', [43, 53, 1], [29.5, 8.5, 18.4]),
                box('steel', [1.6, 13, 3], [4.5, 6, 19]),
            ),
        ],
    },
    'kitchen-island': {
        color: 'navy',
        parts: () => [
            box('main-', [170, 86, 64], [0, 0, 10]),
            tabletop('white', [184, 5, 96], 91),
            row(3, [55, 0, 0], drawer('main', [52, 52], [-55, 10, 43]), drawer('main', [52, 18], [-55, 65, 43])),
        ],
    },
    stove: {
        words: 'oven, cooker, hob',
        color: 'white',
        parts: () => [
            box('main', [60, 88, 60]),
            box('iron', [58, 2, 54], [0, 88, 2], TOP),
            box('main', [60, 14, 4], [0, 88, -28]),
            box('black', [48, 38, 2], [0, 22, 30]),
            box('steel', [48, 2.5, 4], [0, 66, 32]),
            corners(drum('black', 9, 1.5, [14, 90, 13])),
            row(4, [13, 0, 0], disc('iron', 2.2, 3, [-19.5, 80, 30])),
        ],
    },
    fridge: {
        words: 'refrigerator, freezer',
        color: 'white',
        parts: () => [
            box('main-', [70, 178, 60]),
            box('main', [71, 116, 8], [0, 5, 34], { round: 2 }),
            box('main', [71, 55, 8], [0, 123, 34], { round: 2 }),
            row(2, [0, 48, 0], box('grey', [3, 34, 5], [-27, 82, 40])),
            patch('yellow', [9, 11], [12, 140, 38.6]),
            patch('sky', [12, 9], [8, 96, 38.6]),
        ],
    },
    'washing-machine': {
        words: 'washer, dryer',
        color: 'white',
        parts: () => [
            box('main', [60, 85, 58], [0, 0, 0], { round: 1.5, top: true }),
            disc('steel', 21, 3, [0, 40, 29]),
            disc('pane', 16, 2, [0, 40, 32], { tip: 13 }),
            disc('grey', 3.5, 3, [0, 75, 29]),
            mirror(box('slate', [14, 6, 1], [18, 72, 29.3])),
        ],
    },
    toilet: {
        words: 'lavatory, loo',
        color: 'white',
        sit: '0,43,-10',
        parts: () => [
            lathe('main', '14,0 11,16 18,32 19,40 14,40 9,27', [0, 0, 10], { scale: [1, 1, 1.3] }),
            lathe('main+', '12,40.5 20,40.5 19,43 13,43', [0, 0, 10], { hollow: true, scale: [1, 1, 1.3] }),
            drum('sky', 10, 1, [0, 30, 10]),
            box('main', [24, 40, 26], [0, 0, -18]),
            box('main', [42, 36, 18], [0, 40, -24], { round: 3 }),
            box('main', [45, 3, 21], [0, 76, -24]),
            box('steel', [7, 2, 2], [-13, 68, -14]),
        ],
    },
    bathtub: {
        words: 'bath, tub',
        color: 'white',
        sit: '0,22,-30',
        parts: () => [
            lathe('main', '26,10 34,26 36,56 40,59 33,59 30,30 23,20', [0, 0, 0], { scale: [1, 1, 2.15], sides: 16 }),
            corners(limb('brass', '22,0,46,3 20,8,42,2.5 19,18,38,6')),
            put({ at: [0, 58, 79], turn: [0, 180, 0] }, tap([0, 0, 0], 18)),
        ],
    },
    washbasin: {
        words: 'basin, bathroom sink',
        color: 'white',
        parts: () => [
            lathe('main', '13,0 8,10 8,68', [0, 0, -4]),
            basin([1.2, 1, 0.9], [0, 67, 2]),
            box('main', [52, 10, 10], [0, 76, -20]),
            tap([0, 86, -19], 13),
            mirror(drum('steel', 2.3, 4, [11, 86, -20])),
        ],
    },
    shower: {
        words: 'shower stall',
        color: 'sky',
        parts: () => [
            box('white', [90, 8, 90]),
            box('main', [90, 202, 2], [0, 8, -44]),
            box('main', [2, 202, 88], [-44, 8, 1]),
            box('glass', [1, 192, 86], [44, 8, 0]),
            surround('steel', [88, 194, 2], 2.5, [1, 8, 44]),
            box('glass', [83, 189, 0.6], [1, 10.5, 44]),
            rod('steel', 1.2, '0,105,-41 0,200,-41 0,204,-20'),
            cone('steel', 10, 5, [0, 198, -18]),
            disc('steel', 5, 5, [0, 108, -43]),
        ],
    },
    fireplace: {
        words: 'hearth, mantelpiece',
        color: 'stone',
        parts: () => [
            box('main-', [170, 6, 66], [0, 0, 10]),
            mirror(box('main', [32, 80, 44], [60, 6, 0])),
            box('main', [152, 28, 44], [0, 86, 0]),
            box('walnut', [172, 8, 54], [0, 114, 5], TOP),
            box('black', [88, 80, 6], [0, 6, -18]),
            rod('bark', 6, '-30,12,10 30,12,2'),
            rod('bark', 5, '-24,12,-6 22,22,12'),
            fire(46, [0, 14, 4]),
        ],
    },
    'wood-stove': {
        words: 'woodburner, furnace',
        color: 'iron',
        parts: () => [
            legs('main', 16, 20, 16),
            box('main', [54, 56, 44], [0, 16, 0], { round: 3 }),
            box('main+', [60, 3, 50], [0, 72, 0], TOP),
            surround('main+', [42, 40, 3], 5, [0, 25, 23]),
            patch('flame', [32, 30], [0, 30, 22.8]),
            rod('main', 7, '0,74,-8 0,200,-8 0,212,-18 0,212,-30'),
        ],
    },
    radiator: {
        words: 'heater',
        color: 'white',
        parts: () => [
            row(9, [10, 0, 0], side('main', '-4,10 4,10 7,14 7,66 4,70 -4,70 -7,66 -7,14', 6, [-40, 0, 0])),
            rod('main-', 2, '-40,62,0 40,62,0'),
            rod('grey', 1.6, '-50,0,0 -50,18,0 50,18,0 50,0,0'),
        ],
    },
    'vending-machine': {
        color: 'red',
        parts: () => [
            box('main', [96, 184, 78], [0, 0, 0], { round: 2 }),
            box('black', [62, 120, 2], [-11, 52, 39]),
            times(16, (i) =>
                patch(['ember', 'screen', 'flame'][i % 3], [9, 18], [(i % 4) * 14 - 32, 58 + (i >> 2) * 28, 40.7]),
            ),
            box('steel', [14, 44, 2], [34, 100, 39]),
            box('black', [56, 16, 2], [-11, 20, 39]),
        ],
    },
    'water-cooler': {
        color: 'white',
        parts: () => [
            box('main', [32, 98, 32], [0, 0, 0], { round: 2 }),
            lathe('sky', '4,98 13,106 13,120 12,122 13,124 13,138 10,141'),
            box('slate', [22, 24, 1], [0, 62, 16.2]),
            box('blue', [3, 6, 4], [5, 76, 18]),
            box('red', [3, 6, 4], [-5, 76, 18]),
        ],
    },
    piano: {
        words: 'upright piano',
        color: 'black',
        parts: () => [
            box('main', [150, 122, 34], [0, 0, -14]),
            box('main+', [154, 3, 38], [0, 122, -14], TOP),
            box('main', [148, 10, 28], [0, 62, 17]),
            box('white', [136, 2.5, 16], [0, 72, 22]),
            times(19, (i) => i % 7 !== 2 && i % 7 !== 6 && box('black', [3, 1.5, 10], [i * 7 - 63, 74.5, 19])),
            mirror(box('main', [7, 62, 7], [68, 0, 25]), box('brass', [3, 2, 10], [6, 4, 7])),
            box('cream', [38, 26, 1], [0, 84, 9], { turn: [-10, 0, 0] }),
        ],
    },
    'grand-piano': {
        color: 'black',
        parts: () => {
            const outline = '-75,60 75,60 75,10 50,-20 22,-50 12,-100 -20,-120 -60,-116 -75,-90';
            return [
                plan('main', outline, 30, [0, 82, 0]),
                plan('brass', outline, 1, [-2, 97.5, 0], { scale: 0.88 }),
                put({ at: [-75, 99, 0], turn: [0, 0, 30] }, plan('main+', outline, 2.5, [75, 0, 0])),
                rod('main', 1.2, '66,97,10 48,169,10'),
                box('main', [150, 9, 22], [0, 64, 71]),
                box('white', [136, 3, 16], [0, 73, 72]),
                row(14, [9.5, 0, 0], box('black', [3.5, 1.5, 10], [-62, 76, 68])),
                each('-64,0,52 64,0,52 -30,0,-96', box('main', [6, 67, 6], [0, 0, 0], { taper: [2, 2] })),
            ];
        },
    },
    jukebox: {
        color: 'walnut',
        parts: () => [
            front('main', [[40, 0], ...arc([0, 110], [40, 40], 0, 180), [-40, 0]], 56),
            rod('flame', 4, [[34, 6], ...arc([0, 110], [34, 34], 0, 180), [-34, 6]], { at: [0, 0, 28] }),
            front('screen', arc([0, 106], [26, 28], 0, 180), 2, [0, 0, 28.5]),
            box('cream', [54, 16, 6], [0, 84, 29]),
            row(5, [10, 0, 0], box('brass', [4, 60, 2], [-20, 14, 28.5])),
        ],
    },
};
