import { around, ball, beam, box, disc, drum, front, lathe, mirror, pad, rod, row, side } from '../kit/parts.js';
import { legs, spokedWheel, wheel } from './common.js';

const upholstered = (places) => {
    const width = places * 62;
    return [
        legs('walnut', 13, width / 2 + 6, 33),
        box('main-', [width + 4, 18, 78], [0, 13, 0]),
        pad('main', [width + 10, 62, 16], [0, 13, -36]),
        mirror(pad('main', [18, 50, 86], [width / 2 + 8, 12, 1])),
        row(
            places,
            [62, 0, 0],
            pad('main+', [61, 15, 64], [31 - width / 2, 30, 12]),
            pad('main+', [60, 44, 17], [31 - width / 2, 43, -17], { turn: [-12, 0, 0] }),
        ),
    ];
};

const cushion = (paint, at, yaw) => pad(paint, [36, 36, 12], at, { turn: [-22, yaw, 0] });

const starBase = (height) => [
    around(5, beam('black', 3.5, '0,10,0 0,6,30'), box('black', [4, 5, 5], [0, 0, 29])),
    drum('steel', 2.4, height - 8, [0, 8, 0]),
];

export default {
    chair: {
        words: 'dining chair, kitchen chair',
        color: 'oak',
        sit: '0,46,0',
        parts: () => [
            box('main+', [44, 4, 43], [0, 42, 1], { round: 1.2 }),
            box('main-', [36, 5, 35], [0, 37, 0]),
            mirror(beam('main', 3.6, '19,0,19 19,42,18'), beam('main', 3.6, '19,0,-22 19,44,-18 19,86,-24')),
            box('main', [44, 10, 3], [0, 80, -21.5], { round: 1, turn: [-8, 0, 0] }),
            row(3, [10, 0, 0], box('main', [4, 36, 1.5], [-10, 45, -18], { turn: [-7, 0, 0] })),
        ],
    },
    armchair: { words: 'easy chair, recliner', color: 'clay', sit: '0,45,8', parts: () => upholstered(1) },
    sofa: {
        words: 'couch, settee',
        color: 'teal',
        sit: '0,45,10 -62,45,10 62,45,10',
        lie: '0,45,14,90',
        parts: () => [upholstered(3), cushion('yellow', [78, 44, 6], -35)],
    },
    'corner-sofa': {
        words: 'sectional',
        color: 'grey',
        sit: '31,45,10 -31,45,10 93,45,10',
        parts: () => [
            upholstered(4),
            box('main-', [60, 30, 74], [-93, 0, 76]),
            pad('main+', [62, 15, 72], [-93, 30, 80]),
            cushion('clay', [-104, 44, 4], 25),
        ],
    },
    'wing-chair': {
        words: 'wingback',
        color: 'wine',
        sit: '0,47,6',
        parts: () => [
            legs('walnut', 22, 28, 27),
            box('main-', [60, 14, 62], [0, 22, 0]),
            pad('main+', [54, 12, 58], [0, 35, 6]),
            pad('main', [64, 84, 14], [0, 30, -26], { turn: [-7, 0, 0] }),
            mirror(side('main', '-32,22 34,22 36,62 -6,64 -2,98 -14,110 -40,112', 11, [32, 0, 0], { round: 3 })),
        ],
    },
    'office-chair': {
        words: 'desk chair, swivel chair',
        color: 'slate',
        sit: '0,50,2',
        parts: () => [
            starBase(43),
            pad('main', [50, 8, 48], [0, 42, 2]),
            pad('main', [46, 50, 7], [0, 56, -22], { turn: [-8, 0, 0], taper: [0.85, 1] }),
            beam('black', 4, '0,42,-15 0,44,-27 0,75,-29'),
            mirror(beam('black', 3, '24,44,-4 28,66,-6'), box('black', [6, 3, 28], [28, 66, 0])),
        ],
    },
    'folding-chair': {
        words: 'plastic chair',
        color: 'grey',
        sit: '0,45,2',
        parts: () => [
            mirror(rod('steel', 1.2, '21,0,24 21,80,-22'), rod('steel', 1.2, '19,0,-24 19,43,14')),
            box('main', [39, 3, 38], [0, 42, 2], { round: 1 }),
            box('main', [42, 19, 3], [0, 63, -13], { round: 1, turn: [-25, 0, 0] }),
        ],
    },
    'rocking-chair': {
        words: 'rocker',
        color: 'walnut',
        sit: '0,44,0',
        parts: () => [
            box('main+', [50, 4, 46], [0, 40, 0]),
            mirror(
                beam('main', 3.5, '24,13,-52 24,4,-25 24,2,0 24,4,22 24,10,40'),
                rod('main', 2, '24,4,20 24,64,19'),
                rod('main', 2, '24,4,-20 23,42,-20 23,104,-35'),
                box('main+', [6, 2.5, 50], [25, 64, -2]),
            ),
            box('main', [52, 11, 5], [0, 98, -34]),
            row(4, [9, 0, 0], rod('main', 1, '-13.5,43,-20 -13.5,100,-34')),
        ],
    },
    stool: {
        color: 'pine',
        sit: '0,45,0',
        parts: () => [
            drum('main', 17, 4, [0, 41, 0]),
            around(3, rod('main-', 2, '0,0,19 0,42,10'), rod('main-', 1, '0,16,15 13,16,-8')),
        ],
    },
    'bar-stool': {
        color: 'wine',
        sit: '0,76,0',
        parts: () => [
            lathe('steel', '21,0 20,2 3,5 2.5,69'),
            lathe('main', '17,68 19,70 19,74 15,76'),
            lathe('steel', '15,27 17,27 16,29.5', [0, 0, 0], { hollow: true }),
            box('steel', [31, 1.5, 2], [0, 27.3, 0]),
        ],
    },
    bench: {
        words: 'wooden bench',
        color: 'oak',
        sit: '0,45,0 -60,45,0 60,45,0',
        lie: '0,45,0,90',
        parts: () => [
            box('main', [190, 6, 36], [0, 39, 0], { round: 1.2 }),
            mirror(side('main-', '-17,0 -7,0 0,10 7,0 17,0 13,39 -13,39', 6, [75, 0, 0])),
            box('main-', [166, 7, 4], [0, 20, 0]),
        ],
    },
    pew: {
        words: 'church bench',
        color: 'walnut',
        sit: '0,45,4 -70,45,4 70,45,4',
        parts: () => [
            box('main+', [236, 5, 42], [0, 40, 3]),
            box('main', [236, 48, 4], [0, 43, -18], { turn: [-8, 0, 0] }),
            mirror(side('main', '-28,0 26,0 26,58 18,66 -4,68 -10,94 -20,102 -30,94', 6, [120, 0, 0])),
        ],
    },
    booth: {
        words: 'banquette, diner seat',
        color: 'red',
        sit: '-32,46,6 32,46,6',
        parts: () => [
            box('walnut', [132, 34, 52]),
            box('walnut', [136, 112, 6], [0, 0, -28]),
            pad('main', [134, 13, 52], [0, 33, 6]),
            row(5, [26, 0, 0], pad('main', [26, 64, 13], [-52, 45, -15], { turn: [-5, 0, 0] })),
        ],
    },
    throne: {
        words: 'high seat',
        color: 'wine',
        sit: '0,52,4',
        parts: () => [
            box('walnut', [74, 44, 60]),
            pad('main', [62, 9, 56], [0, 43, 4]),
            front('walnut', '-36,44 36,44 36,150 20,160 0,190 -20,160 -36,150', 8, [0, 0, -27]),
            front('main', '-26,54 26,54 26,142 0,166 -26,142', 5, [0, 0, -22], { round: 2 }),
            disc('brass', 6, 3, [0, 172, -24]),
            mirror(
                box('walnut', [10, 160, 11], [40, 0, -27]),
                box('walnut', [10, 72, 10], [40, 0, 27]),
                box('walnut+', [12, 7, 58], [40, 70, 4]),
                lathe('brass', '3,0 7,7 0,22', [40, 160, -27], { sides: 7 }),
                ball('brass', 7, [40, 80, 29], { sides: 7 }),
            ),
        ],
    },
    ottoman: {
        words: 'footstool, pouffe',
        color: 'yellow',
        sit: '0,42,0',
        parts: () => [
            legs('walnut', 12, 24, 18),
            pad('main-', [60, 18, 48], [0, 11, 0], { round: 3 }),
            pad('main', [63, 14, 51], [0, 28, 0]),
        ],
    },
    'waiting-seats': {
        words: 'waiting room chairs, airport seats',
        color: 'blue',
        sit: '0,45,2 -56,45,2 56,45,2',
        parts: () => [
            box('iron', [160, 5, 6], [0, 34, 0]),
            mirror(beam('steel', 4, '66,0,24 66,35,0 66,0,-24')),
            row(
                3,
                [56, 0, 0],
                side('main', '24,40 24,45 -17,45 -24,84 -29,84 -22,39', 48, [-56, 0, 0], { round: 1.5 }),
            ),
        ],
    },
    wheelchair: {
        color: 'navy',
        moves: true,
        sit: '0,50,2',
        parts: () => [
            box('main', [44, 4, 42], [0, 46, 2]),
            box('main', [44, 38, 3], [0, 52, -20]),
            mirror(
                spokedWheel('black', 'steel', 30, 1.8, [29, -12]),
                wheel(8, 3, [22, 28]),
                rod('steel', 1.3, '23,28,-14 23,92,-21 23,94,-34'),
                rod('steel', 1.3, '23,68,-19 23,68,16 22,44,24 20,12,40'),
                box('black', [16, 2, 15], [11, 10, 44]),
            ),
        ],
    },
};
