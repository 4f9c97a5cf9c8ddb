import { box, corners, each, ends, lathe, mirror, pad, plan, rod, row } from '../kit/parts.js';
import { TOP, castors, legs } from './common.js';

const bedding = (width, height, pillows) => [
    pad('white', [width, 20, 198], [0, height - 22, 0], { round: 5 }),
    pad('main', [width + 6, 22, 142], [0, height - 22, 31], { round: 6 }),
    pad('main+', [width + 8, 22, 24], [0, height - 20, -36], { round: 6 }),
    each(pillows, pad('white', [60, 13, 38], [0, height, -74], { turn: [14, 0, 0] })),
];

const rails = (paint, width, height, z) => [
    rod(
        paint,
        1.8,
        `${-width / 2},0,${z} ${-width / 2},${height},${z} ${width / 2},${height},${z} ${width / 2},0,${z}`,
    ),
    row(4, [width / 5, 0, 0], rod(paint, 1, `${-width * 0.3},30,${z} ${-width * 0.3},${height},${z}`)),
];

const DOUBLE = { lie: '-38,56,-2 38,56,-2', sit: '62,56,20,90 -62,56,20,-90 0,56,84' };

export default {
    bed: {
        words: 'double bed',
        color: 'blue',
        ...DOUBLE,
        parts: () => [
            legs('walnut', 16, 74, 95, 8),
            box('walnut', [162, 19, 204], [0, 16, 0]),
            box('walnut', [168, 96, 7], [0, 14, -103], { round: 2 }),
            bedding(152, 56, '-38,0,0 38,0,0'),
        ],
    },
    'single-bed': {
        words: 'cot, twin bed',
        color: 'olive',
        lie: '0,52,-2',
        sit: '28,52,10,90',
        parts: () => [
            rails('iron', 92, 96, -102),
            rails('iron', 92, 70, 105),
            box('iron', [90, 5, 206], [0, 26, 1]),
            bedding(86, 52, '0,0,0'),
        ],
    },
    'bunk-bed': {
        words: 'bunk',
        color: 'red',
        lie: '0,46,-2 0,146,-2',
        parts: () => [
            corners(box('pine', [7, 172, 7], [47, 0, 104])),
            row(
                2,
                [0, 100, 0],
                box('pine', [96, 12, 206], [0, 16, 0]),
                bedding(84, 46, '0,0,0'),
                ends(box('pine', [88, 9, 3], [0, 58, 104])),
            ),
            box('pine', [4, 160, 5], [51, 0, 62]),
            row(4, [0, 32, 0], box('pine', [3, 4, 40], [51, 32, 83])),
        ],
    },
    'four-poster-bed': {
        name: 'Four-poster bed',
        words: 'canopy bed',
        color: 'wine',
        ...DOUBLE,
        parts: () => [
            corners(lathe('walnut', '6,0 6,60 3.5,70 5,110 3,212', [82, 0, 104], { sides: 7 })),
            box('walnut', [164, 22, 206], [0, 13, 0]),
            box('main', [180, 20, 224], [0, 204, 0]),
            box('main-', [160, 170, 3], [0, 35, -104]),
            bedding(150, 56, '-38,0,0 38,0,0'),
        ],
    },
    'hospital-bed': {
        color: 'mint',
        lie: '0,72,-2',
        sit: '26,72,50,90',
        parts: () => [
            castors(36, 80),
            box('grey', [76, 6, 168], [0, 8, 0]),
            ends(box('steel', [24, 32, 14], [0, 14, 50])),
            box('sky', [90, 48, 5], [0, 46, -104], { round: 2 }),
            box('sky', [90, 30, 5], [0, 46, 104], { round: 2 }),
            box('steel', [88, 6, 204], [0, 45, 0]),
            bedding(86, 72, '0,0,0'),
            mirror(rod('steel', 1.5, '49,48,-75 49,90,-72 49,90,8 49,48,11'), rod('steel', 1, '49,78,-73 49,78,9')),
        ],
    },
    gurney: {
        words: 'stretcher',
        color: 'orange',
        moves: true,
        lie: '0,84,0',
        parts: () => [
            castors(26, 65),
            mirror(
                rod('steel', 1.8, '26,7,-65 26,73,55'),
                rod('steel', 1.8, '24,7,65 24,73,-55'),
                rod('yellow', 1.8, '31,74,-108 31,74,108'),
            ),
            pad('main', [58, 10, 192], [0, 74, 0]),
            pad('white', [42, 8, 28], [0, 83, -76]),
            row(2, [0, 0, 70], box('black', [60, 10, 5], [0, 75, -25])),
        ],
    },
    crib: {
        words: 'cradle',
        color: 'white',
        parts: () => [
            ends(box('main', [70, 96, 4], [0, 0, 64], { round: 1.5 })),
            mirror(
                row(2, [0, 58, 0], box('main', [3, 5, 126], [32, 28, 0])),
                row(8, [0, 0, 14], box('main', [1.6, 54, 3], [32, 33, -49])),
            ),
            box('sky', [60, 12, 122], [0, 32, 0], TOP),
        ],
    },
    coffin: {
        words: 'casket',
        color: 'walnut',
        lie: '0,46,0',
        parts: () => [
            plan('main', '-20,-100 20,-100 33,-50 18,100 -18,100 -33,-50', 38, [0, 19, 0]),
            plan('main+', '-22,-103 22,-103 36,-50 20,103 -20,103 -36,-50', 8, [0, 42, 0], { round: 3 }),
            box('brass', [4, 1, 50], [0, 46, -35]),
            box('brass', [26, 1, 4], [0, 46, -46]),
            mirror(rod('brass', 1.3, '34,22,-35 24,22,70')),
        ],
    },
};
