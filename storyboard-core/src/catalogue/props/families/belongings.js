import {
    arc,
    around,
    ball,
    box,
    cone,
    corners,
    disc,
    drum,
    each,
    ends,
    front,
    hoop,
    lathe,
    limb,
    lump,
    mirror,
    pad,
    patch,
    put,
    rod,
    row,
    side,
    times,
} from '../kit/parts.js';
import { FACE_UP, tripod } from './common.js';

const carryHandle = (y, half = 7) =>
    rod('black', 1, `${-half},${y} ${1 - half},${y + 5} ${half - 1},${y + 5} ${half},${y}`);

export default {
    key: {
        words: 'car keys',
        color: 'brass',
        rests: 'back',
        grip: [0, 0, 0],
        parts: () => [
            hoop('main', 1.5, 0.35),
            rod('main', 0.35, '0,1.5 0,9'),
            front('main', '0,6.4 2,6.4 2,7.2 1.2,7.2 1.2,7.9 2,7.9 2,8.7 0,8.7', 0.4),
        ],
    },
    money: {
        words: 'cash, banknotes, wallet',
        color: 'mint',
        grip: [-5, 1, 0],
        parts: () => [
            each('0,0,0 1,0,8,8 0,2,3,-25', box('main', [15.6, 1.8, 6.6]), box('cream', [3, 2, 7])),
            row(2, [3.5, 0, 3], drum('brass', 1.4, 1.4, [11, 0, 0])),
        ],
    },
    spectacles: {
        words: 'eyeglasses, sunglasses, reading glasses',
        color: 'black',
        grip: [7, 3, -4],
        parts: () => [
            mirror(
                hoop('main', 2.5, 0.28, [3.4, 2.8, 0]),
                disc('glass', 2.4, 0.1, [3.4, 2.8, 0]),
                rod('main', 0.25, '5.8,3.6,0 7,3.6,-0.5 7,3.2,-11 6.6,0.3,-14'),
            ),
            rod('main', 0.25, '-1,3.4 0,3.9 1,3.4'),
        ],
    },
    cigarette: {
        words: 'cigar',
        color: 'white',
        rests: 'back',
        grip: [0, 2, 0],
        parts: () => [
            drum('tan', 0.42, 2.4),
            drum('main', 0.42, 5.6, [0, 2.4, 0]),
            drum('flame', 0.42, 0.6, [0, 8, 0], { tip: 0.25 }),
        ],
    },
    'pill-bottle': {
        words: 'pills, medicine, vial',
        color: 'orange',
        grip: [0, 4, 0],
        parts: () => [
            drum('main', 2.2, 7),
            drum('white', 2.5, 1.6, [0, 7, 0]),
            drum('white', 2.4, 3, [0, 2, 0]),
            each('4,0.5,2,30 5.5,0.5,-0.5,100', ball('white', [1, 0.5, 0.5], [0, 0, 0], { sides: 5 })),
        ],
    },
    suitcase: {
        words: 'luggage',
        color: 'blue',
        grip: [0, 98, -9],
        parts: () => [
            corners(ball('black', 2.6, [16, 2.6, 8], { sides: 5 })),
            box('main', [44, 62, 26], [0, 5, 0], { round: 4 }),
            row(3, [11, 0, 0], box('main-', [3, 48, 27.5], [-11, 12, 0])),
            rod('steel', 1, '-9,66,-9 -9,98,-9 9,98,-9 9,66,-9'),
        ],
    },
    briefcase: {
        words: 'attache case',
        color: 'leather',
        grip: [0, 37, 0],
        parts: () => [
            box('main', [45, 32, 10], [0, 0, 0], { round: 1.5 }),
            box('main-', [45.6, 13, 11.2], [0, 19.4, 0], { round: 1 }),
            mirror(box('brass', [3.5, 5, 1], [13, 17, 5.9])),
            carryHandle(32),
        ],
    },
    backpack: {
        words: 'rucksack, knapsack',
        color: 'olive',
        grip: [0, 49, 0],
        parts: () => [
            box('main', [33, 45, 20], [0, 0, 0], { round: 6, taper: [0.85, 0.8] }),
            pad('main-', [24, 19, 8], [0, 4, 11]),
            pad('main+', [28, 13, 21], [0, 33, 1]),
            carryHandle(44, 4),
            mirror(rod('leather', 1.4, '7,41,-8 10,32,-18 12,6,-10'), box('leather', [2, 12, 1], [7, 27, 11.8])),
        ],
    },
    handbag: {
        words: 'bag, purse',
        color: 'wine',
        grip: [0, 37, 0],
        parts: () => [
            box('main', [32, 22, 14], [0, 0, 0], { round: 2, taper: [0.82, 0.55] }),
            ends(rod('main-', 0.7, arc([0, 20], [8, 17], 0, 180), { at: [0, 0, 3] })),
            disc('brass', 1.6, 2, [0, 16, 4]),
        ],
    },
    basket: {
        words: 'hamper',
        color: 'straw',
        grip: [0, 42, 0],
        parts: () => [
            lathe('main', '14,0 20,20 18,20 13,2'),
            times(3, (i) =>
                lathe(
                    'main-',
                    `${15 + i * 2.2},${4 + i * 7} ${16.6 + i * 2.2},${6 + i * 7} ${15.6 + i * 2.2},${7 + i * 7}`,
                    [0, 0, 0],
                    { hollow: true },
                ),
            ),
            rod('main-', 1.2, arc([0, 19], [19, 23], 0, 180)),
        ],
    },
    gift: {
        words: 'gift box',
        color: 'red',
        grip: [0, 8, -12],
        parts: () => [
            box('main', [24, 18, 24]),
            box('yellow', [25, 18.5, 4]),
            box('yellow', [4, 18.5, 25]),
            mirror(hoop('yellow', 3.4, 0.9, [4, 21.5, 0], { scale: [1.3, 0.8, 1.6] })),
        ],
    },
    bouquet: {
        words: 'roses',
        color: 'red',
        grip: [0, 10, 0],
        parts: () => [
            lathe('cream', '2.5,0 2,10 11,36', [0, 0, 0], { sides: 7, facets: true }),
            around(
                5,
                ball('main', 4.2, [0, 39, 6.5], { sides: 6 }),
                limb('leaf', '4,34,6,2.6 8,43,12,0', { sides: 3 }),
            ),
            ball('main+', 4.5, [0, 43, 0], { sides: 6 }),
        ],
    },
    hat: {
        words: 'fedora',
        color: 'slate',
        grip: [0, 1, 15],
        parts: () => [
            put(
                { scale: [0.9, 1, 1.05] },
                lathe('main', '9,0 17,1.6 10,1.6 8.6,11 6,12.4 0,10'),
                drum('black', 10.5, 3, [0, 1.6, 0], { tip: 10, sides: 16 }),
            ),
        ],
    },
    crown: {
        color: 'brass',
        grip: [0, 2, -9],
        parts: () => [
            lathe('main', '9,0 9.6,4.5 8.8,4.5 8.4,0', [0, 0, 0], { hollow: true, sides: 8 }),
            around(
                8,
                front('main', '-3.4,4 3.4,4 0,11', 0.7, [0, 0, 8.5]),
                disc('red', 1, 0.8, [0, 2.3, 8.5], { sides: 4 }),
            ),
        ],
    },
    boots: {
        words: 'shoes',
        color: 'leather',
        parts: () => [
            mirror(
                side('main', '-12,2 15,2 15,7 10,10 1,13 0,30 -12,30', 10, [7, 0, 0], { round: 2.4 }),
                box('black', [10.6, 2.4, 28], [7, 0, 1.5]),
                drum('black', 3.2, 0.4, [7, 30, -6]),
            ),
        ],
    },
    pillow: {
        words: 'cushion',
        color: 'sky',
        grip: [28, 7, 0],
        parts: () => [limb('main', '0,8,-21,0.4,32 0,8,-14,6,30 0,8,0,8,29 0,8,14,6,30 0,8,21,0.4,32', { sides: 10 })],
    },
    'teddy-bear': {
        words: 'teddy, toy, doll',
        color: 'tan',
        grip: [0, 14, -6],
        parts: () => [
            ball('main', [8.5, 11, 7.5], [0, 11, 0], { sides: 8 }),
            ball('main', 7.5, [0, 27, 1], { sides: 8 }),
            ball('cream', 3.2, [0, 25, 7], { sides: 6 }),
            disc('black', 1.1, 1, [0, 26, 9.6]),
            mirror(
                ball('main-', [3, 3, 1.6], [6, 33.5, 0], { sides: 6 }),
                disc('black', 0.8, 1, [2.8, 29.4, 7]),
                limb('main', '6,18,0,3 13,12,5,2.8'),
                limb('main', '4,4,2,3.6 9,3.6,14,3.6'),
            ),
        ],
    },
    ball: {
        words: 'football, soccer ball, basketball',
        color: 'white',
        grip: [0, 11, -11],
        parts: () => [
            ball('main', 11, [0, 11, 0], { sides: 14 }),
            put(
                [0, 11, 0],
                [63, 117].map((tilt) =>
                    around(
                        5,
                        lathe('black', '3.7,0 3.7,10.6 2,11.15 0,11.4', [0, 0, 0], {
                            turn: [tilt, tilt > 90 ? 36 : 0, 0],
                            sides: 5,
                        }),
                    ),
                ),
                lathe('black', '3.7,0 3.7,10.6 2,11.15 0,11.4', [0, 0, 0], { sides: 5 }),
            ),
        ],
    },
    balloon: {
        color: 'red',
        grip: [0, 4, 0],
        parts: () => [
            rod('white', 0.25, '0,0,0 2,30,0 -1,60,0 0,82,0'),
            lathe('main', '1.6,80 0.6,82 9,91 14,103 12,113 6,119 0,120'),
        ],
    },
    guitar: {
        color: 'tan',
        grip: [0, 68, 3],
        parts: () => [
            mirror(front('main', '0,0 12,1.5 19,10 19,21 12.5,31 14.5,40 10,48 0,50', 10)),
            disc('black', 4.6, 0.6, [0, 32, 5]),
            box('bark', [5, 50, 2.6], [0, 38, 5]),
            box('main-', [7.5, 15, 2], [0, 87, 4.4]),
            box('bark', [13, 2.6, 1], [0, 15, 5.5]),
            patch('cream', [2.2, 72], [0, 16, 6.7]),
        ],
    },
    'drum-kit': {
        words: 'drums',
        color: 'red',
        sit: '0,50,-62',
        parts: () => [
            disc('main', 28, 40, [0, 28, -10]),
            disc('cream', 25, 42, [0, 28, -11]),
            each(
                '16,58,5 -16,58,5 48,50,-25,0,1.2 -50,42,-25,0,1.4',
                drum('main', 14, 17),
                drum('cream', 12.6, 0.6, [0, 17, 0]),
            ),
            mirror(
                rod('steel', 1, '50,0,-25 50,52,-25'),
                put(
                    [62, 0, 15],
                    tripod('steel', 28, 20, 0.8),
                    rod('steel', 0.9, '0,26,0 0,112,0'),
                    cone('brass', 22, 3, [0, 110, 0], { turn: [12, 0, 0] }),
                ),
            ),
            lathe('black', '14,0 2,6 2,43 16,44 16,50', [0, 0, -62], { sides: 8 }),
        ],
    },
    globe: {
        color: 'water',
        parts: () => [
            lathe('walnut', '10,0 8,2 1.5,4 1.5,9'),
            ball('main', 15, [0, 26, 0], { sides: 14 }),
            rod('brass', 0.8, arc([0, 26], [17, 17], -115, 70)),
            lump('olive+', [7, 8, 5], [-4, 30, 9.6], { sides: 6 }),
            lump('olive+', [5, 7, 5], [6, 21, 8.6], { sides: 6 }),
            lump('olive+', [6, 8, 9], [9, 29, -2], { sides: 6 }),
        ],
    },
    'chess-set': {
        words: 'chessboard, board game',
        color: 'walnut',
        parts: () => [
            box('cream', [42, 2, 42]),
            times(32, (i) =>
                patch('main', [5, 5], [((i % 4) * 2 + ((i >> 2) % 2)) * 5 - 17.5, 2.4, (i >> 2) * 5 - 15], FACE_UP),
            ),
            ['white', 'black'].map((paint, team) =>
                times(5, (i) =>
                    lathe(
                        paint,
                        `1.8,0 0.7,${3 + (i % 3)} 1.4,${4.4 + (i % 3)} 0,${6.4 + (i % 3)}`,
                        [i * 7.5 - 15, 2, (team ? -1 : 1) * (7.5 + (i % 3) * 5)],
                        { sides: 5 },
                    ),
                ),
            ),
        ],
    },
    trophy: {
        words: 'award',
        color: 'brass',
        grip: [0, 12, 0],
        parts: () => [
            box('black', [13, 6, 13]),
            lathe('main', '5,6 1.3,9 1.3,15 6.5,20 8.5,32 7.6,32 5,22'),
            mirror(rod('main', 0.7, '8,30 13,30 12,23 6,20')),
        ],
    },
    skull: {
        words: 'bones',
        color: 'cream',
        grip: [0, 0, 0],
        parts: () => [
            ball('main', [7.4, 7.6, 9.4], [0, 11, -1]),
            box('main', [7.6, 8, 8], [0, 0, 4], { round: 1.4, taper: [1.3, 1] }),
            mirror(ball('black', [2, 2.1, 1.4], [3, 10.4, 6.6], { sides: 6 })),
            front('black', '-1.1,6 1.1,6 0,8.6', 1, [0, 0, 8]),
            patch('bark', [5, 0.5], [0, 3, 8.3]),
        ],
    },
};
