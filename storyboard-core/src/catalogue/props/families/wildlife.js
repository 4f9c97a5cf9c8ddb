import {
    ball,
    box,
    cone,
    disc,
    each,
    lathe,
    limb,
    mirror,
    plan,
    pointsOf,
    put,
    rod,
    row,
    sheet,
    side,
} from '../kit/parts.js';
import { SMOOTH, eyes, limbs, spine } from './common.js';

const plump = (paint, path) => spine(paint, path, SMOOTH);
const beak = (paint, path) => spine(paint, path, { sides: 5 });
const birdLegs = (paint, x, height, radius) =>
    mirror(
        rod(paint, radius, `${x},${height},-1 ${x},0,0`, { sides: 4 }),
        plan(paint, `0,-1 ${height / 4},${height / 2.4} ${-height / 4},${height / 2.4}`, radius, [x, radius / 2, 0]),
    );
const foldedWings = (radii, at, tilt = -15) => mirror(ball('main-', radii, at, { turn: [tilt, 0, 0], sides: 7 }));

export default {
    chicken: {
        words: 'hen, rooster',
        color: 'clay',
        parts: () => [
            plump('main', '-17,32,2 -10,25,9,7 1,22,11.5,10 10,27,7.5 13,37,4 14,43,3.4 14,46,1'),
            side('bark', '-10,28 -14,42 -21,44 -25,38 -22,29', 3),
            foldedWings([2.6, 6.5, 10], [9, 23, -2], 10),
            side('red', '10,44 10,49 12.4,47.6 14,50.6 15.4,47.6 17.6,48 17,44', 1),
            ball('red', [1, 2.2, 1.3], [0, 38.6, 17.4], { sides: 5 }),
            beak('yellow', '16.5,42,1.4 21,41.4,0'),
            eyes(0.6, [2.8, 43, 15.4]),
            birdLegs('yellow', 4, 13, 0.7),
        ],
    },
    duck: {
        words: 'goose',
        color: 'linen',
        parts: () => [
            plump('main', '-23,21,0.6 -14,16,7,8 0,14,9,10 11,16,7,7.5 15,18,2'),
            plump('green', '11,19,4 13,27,3 14,32,4.6,4 19,32,2.4'),
            beak('yellow', '18,31.4,1.4,2 25,30,0.5,2'),
            eyes(0.6, [3.4, 33.2, 16]),
            foldedWings([2.6, 5, 12], [8.4, 16.5, -4], 8),
            birdLegs('orange', 4, 8, 0.8),
        ],
    },
    crow: {
        words: 'raven, bird, pigeon',
        color: 'black',
        parts: () => [
            plump('main', '-24,8,0.6,3.6 -12,13,3,3.6 -2,17,7,6 6,22,5.6,5 10,28,4,3.6 14,29,2'),
            beak('iron', '13,29,1.7 21,27.6,0'),
            eyes(0.55, [2.9, 29.6, 11.4], 'white'),
            foldedWings([2, 5, 13], [5.2, 17, -5], -25),
            birdLegs('iron', 2.6, 12, 0.5),
        ],
    },
    eagle: {
        words: 'hawk, seagull, gull',
        color: 'walnut',
        parts: () => [
            plump('main', '-24,10,3 -8,9,9 10,10,8.5 18,11,6'),
            plump('white', '16,11,6.6 26,12,5.4 32,12,2.6'),
            beak('yellow', '31,12,2.6 37,11,1.6 38,7.6,0'),
            eyes(0.8, [3.6, 14, 28]),
            plan('white', '-4,-20 4,-20 13,-44 0,-48 -13,-44', 1.6, [0, 10, 0]),
            mirror(
                put(
                    { at: [5, 12, 0], turn: [0, 0, 18] },
                    plan('main', '0,13 42,22 92,10 78,6 92,0 76,-2 86,-10 68,-9 72,-17 40,-15 0,-16', 2.4),
                ),
            ),
        ],
    },
    owl: {
        color: 'oak',
        parts: () => [
            lathe('main', '4,2 10,10 11,22 8.6,29 10,35 7,42 0,43.5'),
            ball('cream', [7, 10, 4], [0, 17, 7.6], { sides: 7 }),
            mirror(
                disc('cream', 4.6, 2, [4.2, 35, 7.6]),
                disc('yellow', 2.4, 1, [4.2, 35, 9.4]),
                disc('black', 1.2, 1, [4.2, 35, 10]),
                limb('main-', '5,40,2,2.6 9,48,2,0'),
                box('yellow', [3.4, 2.4, 7], [3.4, 0, 3]),
            ),
            beak('iron', '9.4,33.6,1.2 11.4,29.6,0'),
            foldedWings([3, 12, 7], [10, 18, -1], 10),
        ],
    },
    fish: {
        words: 'salmon, trout',
        color: 'steel',
        grip: [0, 9, -16],
        parts: () => [
            plump('main', '-19,9,1.6,0.8 -8,9,6,2.8 6,9,7.4,3.6 17,8.6,4.6,2.6 23,8,0.8'),
            side('teal', '-17,9 -28,17 -25,9 -28,1', 0.7),
            side('teal', '-8,14 -5,20 7,15.6', 0.6),
            side('teal', '-4,4 -7,0 3,2.4', 0.6),
            eyes(0.9, [2.3, 10, 17]),
        ],
    },
    shark: {
        words: 'dolphin',
        color: 'slate',
        parts: () => [
            plump('main+', '-150,56,7,4 -90,54,24,18 0,52,42,36 90,50,33,31 150,52,12,16 172,55,1'),
            plump('white', '-60,40,10 10,34,26,29 90,36,21,25 148,43,5,10'),
            side('main', '-140,56 -200,130 -178,58 -192,10', 5),
            side('main', '-30,88 -34,140 -10,128 36,88', 6),
            mirror(put({ at: [28, 34, 50], turn: [0, 0, -25] }, plan('main', '0,24 74,-34 0,-18', 4))),
            eyes(3, [20, 58, 128]),
            box('wine', [38, 5, 22], [0, 35, 126]),
        ],
    },
    snake: {
        words: 'serpent, cobra',
        color: 'olive',
        parts: () => [
            limb(
                'main',
                '22,1,-48,0.3 6,2,-42,1.8 -14,3,-32,2.6 -10,3,-17,3 14,3,-10,3.2 18,3,5,3.2 -4,3,10,3.2 -10,4,21,3 0,13,24,2.7 0,26,21,2.3 0,31,26,2.2',
                SMOOTH,
            ),
            ball('main-', [3.6, 2.3, 5.4], [0, 31.4, 29], { sides: 7 }),
            eyes(0.7, [2.4, 32.6, 31], 'yellow'),
            rod('red', 0.3, '0,31,34 0,30,39'),
        ],
    },
    spider: {
        words: 'tarantula',
        color: 'black',
        parts: () => [
            ball('main', [2.6, 2.3, 3.3], [0, 3.6, -3.6], { sides: 8 }),
            ball('main', [1.8, 1.4, 2.1], [0, 2.8, 1], { sides: 7 }),
            eyes(0.35, [0.6, 3.4, 2.8], 'signal'),
            mirror(
                [-50, -15, 20, 55].map((yaw) =>
                    put(
                        { at: [0, 0, 1], turn: [0, yaw, 0] },
                        limb('main', '1,2.8,0,0.45 5,5.6,0,0.4 9,0,0,0.15', { sides: 4 }),
                    ),
                ),
            ),
        ],
    },
    crocodile: {
        words: 'alligator, lizard',
        color: 'olive',
        parts: () => [
            plump('main', '-210,6,1 -140,14,11,9 -70,22,17,20 0,24,20,32 60,24,16,24 90,26,13,18'),
            spine('main', '84,28,12,18 115,30,8,14 165,38,4.6,8', { sides: 6 }),
            spine('main+', '88,18,7,15 160,12,3.4,7', { sides: 6 }),
            mirror(
                row(5, [-0.8, -0.8, 10], cone('white', 1.4, 6, [10, 19.6, 114], { sides: 3 })),
                each('0,0,48 0,0,-52', limb('main', '20,22,0,9 44,20,-6,7 46,3,2,5 52,2,18,3,8')),
                row(7, [0, 0, 22], cone('main-', 5, 12, [7, 36, -72], { sides: 4 })),
            ),
            eyes(4, [9, 39, 102], 'yellow'),
        ],
    },
    dragon: {
        words: 'monster, dinosaur',
        color: 'wine',
        ride: '0,236,20',
        parts: () => [
            plump(
                'main',
                '-520,60,2 -400,50,16 -270,110,34 -130,160,60 20,165,72,64 120,190,52 190,270,32 220,350,26 260,385,26',
            ),
            spine('main', '235,392,20 275,392,31,28 325,382,18,19 372,376,11,14'),
            spine('main-', '268,366,14,20 355,340,6,11', { sides: 6 }),
            plump('straw', '-60,125,30 40,130,44,46 135,172,38 205,268,22'),
            eyes(5, [23, 402, 298], 'ember'),
            mirror(
                limb('cream', '15,410,262,8 28,440,215,5 30,470,190,0'),
                rod('main', 9, '40,215,70 200,380,90 470,420,-30', { passable: true }),
                sheet(
                    'main-',
                    '40,215,70 200,380,90 470,420,-30 / 40,205,-10 190,290,-20 370,320,-70 / 40,195,-110 200,230,-130 330,250,-170',
                    { shell: true },
                ),
            ),
            limbs('main', 55, '85,160,34,24 65,80,19 90,14,15 135,8,9,20'),
            limbs('main', 58, '-105,160,54,30 -65,90,28,22 -120,45,16 -105,12,15 -55,8,9,22'),
            pointsOf('-390,64 -320,108 -250,150 -180,196 -110,220 150,276 182,340').map(([z, y]) =>
                cone('straw', 13, 38, [0, y - 6, z], { sides: 4, turn: [-25, 0, 0] }),
            ),
        ],
    },
};
