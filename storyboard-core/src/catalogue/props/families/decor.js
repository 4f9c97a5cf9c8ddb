import {
    arc,
    around,
    ball,
    box,
    cone,
    disc,
    drum,
    each,
    front,
    hoop,
    lathe,
    mirror,
    patch,
    plan,
    put,
    rod,
    row,
    scatter,
    sheet,
    spokes,
    times,
} from '../kit/parts.js';
import { FACE_UP, eyes, fronds, spine, surround } from './common.js';

const pot = (radius, height) => [
    lathe('main', `${radius * 0.7},0 ${radius},${height}`),
    drum('earth', radius * 0.85, 0.8, [0, height, 0]),
];

const clockFace = (radius, at) =>
    put(
        { at, scale: radius / 15 },
        disc('white', 15, 1, [0, 0, 0], { sides: 16 }),
        spokes(12, patch('black', [0.9, 2.4], [0, 11.6, 1.5])),
        patch('black', [1.4, 8], [0, 0, 1.6], { turn: [0, 0, 55] }),
        patch('black', [1, 11], [0, 0, 1.6], { turn: [0, 0, -60] }),
    );

const board = (paint, frame, width, height) => [
    surround(frame, [width, height, 4], 4),
    box(paint, [width - 8, height - 8, 1.5], [0, 4, -1]),
];

const drape = (x, width, height) =>
    sheet(
        'main',
        [0, height].map((y) => times(9, (i) => [x + (i * width) / 8, y, i % 2 ? 5 : -3])),
    );

export default {
    rug: {
        words: 'carpet, mat',
        color: 'wine',
        parts: () => [
            box('main', [240, 1.2, 170]),
            put({ at: [0, 1.6, 73], ...FACE_UP }, surround('cream', [216, 146, 0.8], 6)),
            plan('main+', '-70,0 0,-46 70,0 0,46', 0.8, [0, 1.6, 0]),
            plan('navy', '-30,0 0,-20 30,0 0,20', 0.8, [0, 2.4, 0]),
        ],
    },
    'fur-rug': {
        words: 'pelt, hide, bearskin',
        color: 'walnut',
        parts: () => [
            mirror(
                plan('main', '0,-80 14,-66 52,-84 62,-68 42,-36 40,16 66,48 54,64 20,52 14,80 0,88', 3, [0, 1.5, 0]),
            ),
            ball('main', [24, 2.4, 62], [0, 2.6, 0]),
            spine('main', '66,8,4 78,12,12,14 92,9,8 104,7,5'),
            ball('black', 3, [0, 9, 105], { sides: 5 }),
            eyes(1.4, [6, 16, 89]),
            eyes(4, [11, 22, 76], 'main-'),
        ],
    },
    painting: {
        words: 'picture, artwork',
        color: 'brass',
        wall: 125,
        parts: () => [
            board('sky', 'main', 96, 70),
            front('teal', '-44,4 44,4 44,30 22,48 6,32 -16,54 -44,26', 0.8, [0, 0, 0.3]),
            front('olive', '-44,4 44,4 44,14 0,24 -44,16', 0.8, [0, 0, 1.1]),
            disc('cream', 5, 1, [30, 56, -0.2]),
        ],
    },
    portrait: {
        color: 'brass',
        wall: 120,
        parts: () => [
            board('fir', 'main', 66, 86),
            front('wine', '-24,4 24,4 20,30 6,38 -6,38 -20,30', 1, [0, 0, 0.4]),
            ball('pink', [9, 12, 1.4], [0, 49, 0.6]),
            ball('bark', [11, 12, 1], [0, 54, 0]),
        ],
    },
    mirror: {
        color: 'walnut',
        wall: 110,
        parts: () => [
            put(
                { at: [0, 42, 0], scale: [0.7, 1, 1] },
                hoop('main', 40, 2.8),
                disc('sky+', 39, 1, [0, 0, -1], { sides: 14 }),
            ),
            row(2, [8, -6, 0], patch('white+', [2.5, 30], [-12, 34, 0.7], { turn: [0, 0, -35] })),
        ],
    },
    'wall-clock': {
        words: 'clock',
        color: 'black',
        wall: 190,
        parts: () => [disc('main', 17.5, 3, [0, 0, -3], { sides: 16 }), clockFace(15, [0, 0, 0])],
    },
    'grandfather-clock': {
        color: 'walnut',
        parts: () => [
            box('main', [50, 44, 30]),
            box('main', [38, 104, 24], [0, 44, 0]),
            front('main', [[25, 148], ...arc([0, 192], [25, 16], 0, 180, 4), [-25, 148]], 30),
            clockFace(17, [0, 175, 15]),
            patch('black', [24, 86], [0, 54, 12.6]),
            box('brass', [1.5, 60, 1], [0, 78, 13.4]),
            disc('brass', 8, 1.6, [0, 72, 13]),
        ],
    },
    curtains: {
        words: 'drapes, curtain',
        color: 'clay',
        wall: 10,
        parts: () => [mirror(drape(48, 46, 216)), rod('iron', 1.6, '-102,217,0 102,217,0')],
    },
    'privacy-screen': {
        words: 'room divider, hospital curtain, partition',
        color: 'mint',
        parts: () => [
            each(
                '0,0,0 68,0,14,-25 -68,0,14,25',
                rod('steel', 1.3, '-35,0,0 -35,180,0 35,180,0 35,0,0'),
                put([0, 26, 0], drape(-33, 66, 150)),
            ),
        ],
    },
    blackboard: {
        words: 'chalkboard',
        color: 'fir',
        wall: 90,
        parts: () => [
            board('main', 'oak', 260, 120),
            box('oak', [240, 2, 7], [0, 0, 5.5]),
            times(5, (i) => patch('white', [50 + scatter(i) * 50, 2], [-60, 92 - i * 14, 0.6])),
            rod('white', 0.9, '40,35,0.2 105,35,0.2 105,90,0.2 40,35,0.2', { sides: 3 }),
        ],
    },
    whiteboard: {
        words: 'flip chart',
        color: 'steel',
        parts: () => [
            put(
                [0, 85, 0],
                board('white', 'main', 150, 100),
                times(4, (i) => patch('blue', [11, 15 + i * 14], [i * 16 - 55, 18, 0.6])),
                row(4, [0, 14, 0], patch('red', [42, 2], [38, 30, 0.6])),
            ),
            mirror(box('main', [3, 150, 3], [76.5, 3, 0]), box('main', [4, 3, 56], [76.5, 0, 0])),
        ],
    },
    noticeboard: {
        words: 'bulletin board, pinboard, evidence board',
        color: 'tan',
        wall: 110,
        parts: () => [
            board('main', 'walnut', 120, 84),
            times(8, (i) =>
                patch(
                    ['white', 'yellow', 'sky'][i % 3],
                    [17, 23],
                    [(i % 4) * 26 - 39, 11 + (i >> 2) * 34 + scatter(i) * 6, 0.6],
                    { turn: [0, 0, scatter(i + 9) * 16 - 8] },
                ),
            ),
        ],
    },
    banner: {
        words: 'tapestry, pennant',
        color: 'red',
        wall: 130,
        parts: () => [
            front('main', '-42,200 42,200 42,0 0,34 -42,0', 1.5),
            rod('walnut', 2.5, '-52,200,0 52,200,0'),
            front('straw', '0,80 26,122 0,164 -26,122', 3),
            disc('main-', 10, 4.6, [0, 122, -2.3]),
        ],
    },
    'exit-sign': {
        words: 'neon sign',
        color: 'white',
        wall: 215,
        parts: () => [
            box('main', [40, 20, 6]),
            patch('go', [36, 16], [0, 2, 3.6]),
            front('white+', '-12,8 3,8 3,4 13,10 3,16 3,12 -12,12', 0.6, [0, 0, 4.2]),
        ],
    },
    cross: {
        words: 'crucifix',
        color: 'walnut',
        wall: 150,
        parts: () => [
            front('main', '-5,0 5,0 5,76 34,76 34,86 5,86 5,120 -5,120 -5,86 -34,86 -34,76 -5,76', 6),
            hoop('brass', 16, 1.6, [0, 81, 0]),
        ],
    },
    'potted-plant': {
        words: 'plant, houseplant',
        color: 'clay',
        parts: () => [
            pot(19, 34),
            rod('bark', 1.5, '0,34,0 0,85,0'),
            fronds('green', 5, 46, 9, 38, [0, 48, 0]),
            fronds('leaf', 4, 32, 8, 50, [0, 78, 0]),
        ],
    },
    vase: {
        words: 'flower vase',
        color: 'blue',
        grip: [0, 14, 0],
        parts: () => [
            lathe('main', '4,0 8,9 7,16 3,23 4.5,27'),
            around(
                4,
                rod('leaf', 0.4, '0,25,0 0,44,9', { sides: 3 }),
                ball('yellow', [4, 3, 4], [0, 45, 9.5], { sides: 6 }),
            ),
            rod('leaf', 0.4, '0,25,0 0,50,0'),
            ball('red', 4, [0, 52, 0], { sides: 6 }),
        ],
    },
    'christmas-tree': {
        color: 'fir',
        parts: () => [
            drum('red', 16, 24),
            times(4, (i) => cone('main', 62 - i * 13, 66 - i * 5, [0, 26 + i * 38, 0], { sides: 9 })),
            times(12, (i) =>
                put(
                    { turn: [0, i * 137, 0] },
                    ball(i % 2 ? 'ember' : 'red', 4.5, [0, 32 + (i >> 2) * 39, 56 - (i >> 2) * 12], { sides: 5 }),
                ),
            ),
            put([0, 196, 0], spokes(5, front('ember', '-4,0 4,0 0,12', 3))),
        ],
    },
};
