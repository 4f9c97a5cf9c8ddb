import {
    arc,
    ball,
    beam,
    box,
    disc,
    drum,
    ends,
    front,
    hoop,
    lathe,
    limb,
    mirror,
    patch,
    plan,
    pointsOf,
    put,
    rod,
    row,
    side,
    spokes,
    times,
} from '../kit/parts.js';
import { TOP, drawer, legs, wheel } from './common.js';

const display = (width, height, at) =>
    put(at, box('main', [width, height, 3]), patch('screen', [width - 4, height - 4], [0, 2, 2.1]));
const keys = (paint, width, at) => put(at, row(4, [0, 0, 2.8], box(paint, [width, 0.7, 2], [0, 0, -4.2])));

export default {
    television: {
        words: 'tv, television set',
        color: 'black',
        parts: () => [display(112, 65, [0, 7, 0]), mirror(beam('main', 2, '42,1,11 40,9,0 42,1,-11'))],
    },
    'old-television': {
        words: 'vintage tv',
        color: 'walnut',
        parts: () => [
            legs('black', 26, 26, 16, 4),
            box('main', [68, 50, 44], [0, 26, 0], { round: 3, top: true }),
            box('screen', [45, 37, 8], [-7, 32, 20], { round: 3.5 }),
            row(2, [0, 11, 0], disc('brass', 3, 3, [24, 52, 22])),
            mirror(rod('steel', 0.5, '0,76,-5 22,116,-5')),
        ],
    },
    computer: {
        words: 'monitor, desktop computer, screen',
        color: 'black',
        parts: () => [
            display(56, 35, [0, 11, -12]),
            box('steel', [6, 24, 2], [0, 1, -15]),
            box('steel', [22, 1.2, 16], [0, 0, -13]),
            box('main', [42, 1.6, 14], [0, 0, 14]),
            keys('grey', 39, [0, 1.6, 14]),
            ball('main', [3, 2, 5], [29, 2, 14], { sides: 6 }),
        ],
    },
    laptop: {
        color: 'steel',
        grip: [16, 1, 0],
        parts: () => [
            box('main', [33, 1.5, 23]),
            keys('black', 28, [0, 1.5, -3]),
            box('main-', [10, 0.5, 5], [0, 1.5, 7]),
            put(
                { at: [0, 1, -11.5], turn: [-16, 0, 0] },
                box('main', [33, 22, 0.8]),
                patch('screen', [30, 19], [0, 1.5, 0.9]),
            ),
        ],
    },
    phone: {
        words: 'mobile phone, cell phone, smartphone, cellphone, tablet',
        color: 'black',
        rests: 'back',
        grip: [0, 6, 0],
        inPalm: true,
        parts: () => [
            box('main', [7.4, 15, 0.9], [0, 0, 0], { round: 0.4 }),
            patch('screen', [6.4, 13.4], [0, 0.8, 0.7]),
            row(3, [0, 3, 0], mirror(patch('white', [1.8, 1.8], [1.5, 4.6, 0.95]))),
        ],
    },
    telephone: {
        words: 'landline, rotary phone',
        color: 'red',
        grip: [0, 13, -2],
        parts: () => [
            box('main', [17, 10, 21], [0, 0, 0], { taper: [0.7, 0.5], round: 1.2 }),
            drum('white', 4.4, 1, [0, 5, 7.8], { turn: [62, 0, 0] }),
            rod('main', 1.7, '-9,11,-2 -6,13.5,-2 6,13.5,-2 9,11,-2'),
            mirror(drum('main', 3.6, 3.5, [9.6, 8, -2], { tip: 2 })),
            rod('black', 0.5, '-11,9,-2 -15,3,2 -12,0.6,8 -8,1,4'),
        ],
    },
    radio: {
        words: 'wireless, stereo',
        color: 'clay',
        grip: [0, 23, 0],
        parts: () => [
            box('main', [32, 19, 11], [0, 0, 0], { round: 1.5 }),
            disc('linen', 7, 1, [-6, 9.5, 5.5]),
            box('cream', [10, 5, 1], [8, 11, 5.7]),
            row(2, [6, 0, 0], disc('black', 1.7, 2, [5, 6, 5.5])),
            rod('black', 0.8, '-12,18 -11,23 11,23 12,18'),
            rod('steel', 0.3, '13,19,-3 24,46,-3'),
        ],
    },
    loudspeaker: {
        words: 'speaker, amplifier',
        color: 'black',
        parts: () => [
            box('main', [38, 88, 34], [0, 0, 0], { round: 1.5, top: true }),
            pointsOf('22,14 52,11 75,5').map(([y, radius]) => [
                disc('grey', radius, 1, [0, y, 17]),
                disc('iron', radius * 0.8, 2, [0, y, 18], { tip: radius * 0.2 }),
            ]),
        ],
    },
    gramophone: {
        words: 'record player, turntable',
        color: 'brass',
        parts: () => [
            box('walnut', [36, 14, 36]),
            drum('black', 15, 1, [0, 14, 1]),
            drum('red', 4, 0.6, [0, 15, 1]),
            rod('main', 1.6, '8,16,6 13,19,-14 4,32,-18 0,40,-10'),
            lathe('main', '1.6,0 6,16 20,30 19,30.5 0,14', [0, 39, -12], { turn: [60, 0, 0] }),
        ],
    },
    typewriter: {
        color: 'fir',
        parts: () => [
            side('main', '-16,0 17,0 17,3 3,9 1,13 -16,13', 32, [0, 0, 0], { round: 1 }),
            times(3, (level) =>
                row(7, [3.8, 0, 0], box('cream', [2.4, 1.2, 2.4], [-11.4, 4.8 + level * 1.8, 14 - level * 4])),
            ),
            rod('black', 2.4, '-20,14,-10 20,14,-10'),
            box('white', [21, 20, 0.4], [0, 14, -12], { turn: [-15, 0, 0] }),
        ],
    },
    photocopier: {
        words: 'printer, copier',
        color: 'white',
        parts: () => [
            box('main', [62, 70, 58]),
            box('slate', [56, 18, 50], [0, 70, -3]),
            box('main', [64, 16, 60], [0, 88, 0]),
            box('grey', [58, 5, 46], [0, 104, -5], TOP),
            row(3, [0, 20, 0], drawer('main-', [56, 18], [0, 6, 29.5], 'black')),
            box('screen', [20, 2, 11], [16, 104, 25], { turn: [20, 0, 0] }),
            box('grey', [28, 2, 34], [-42, 72, 0], { turn: [0, 0, -15] }),
        ],
    },
    microwave: {
        color: 'white',
        parts: () => [
            box('main', [50, 29, 36], [0, 0, 0], { round: 1, top: true }),
            box('black', [32, 21, 1], [-6, 4, 18.3]),
            box('steel', [1.5, 20, 3], [12.5, 4.5, 19]),
            patch('go', [7, 3], [19, 22, 18.6]),
            row(2, [0, 8, 0], disc('grey', 2.5, 2, [19, 7, 18])),
        ],
    },
    kettle: {
        color: 'steel',
        grip: [0, 24, 0],
        parts: () => [
            lathe('main', '10,0 10.5,4 8.5,12 4,15.5 0,16'),
            ball('black', 1.5, [0, 17, 0]),
            rod('black', 1, arc([0, 13], [8, 11], 0, 180)),
            limb('main', '-8,7,0,2.4 -15,15,0,1.1'),
        ],
    },
    toaster: {
        color: 'steel',
        parts: () => [
            box('black', [27, 2, 16]),
            box('main', [28, 17, 17], [0, 2, 0], { round: 3 }),
            ends(box('black', [18, 0.5, 3.4], [0, 19, 3]), box('tan', [12, 7, 1.4], [0, 18, 3], { round: 0.6 })),
            box('black', [3, 1.6, 4], [15, 12, 0]),
        ],
    },
    'coffee-maker': {
        words: 'coffee machine, coffee pot',
        color: 'black',
        parts: () => [
            box('main', [20, 3, 26]),
            box('main', [20, 22, 8], [0, 3, -9]),
            box('main', [21, 10, 26], [0, 24, 0], { round: 2 }),
            lathe('glass', '6,3 7.6,8 5,18', [0, 0, 4]),
            lathe('bark', '5.5,3.4 7,8 6,12', [0, 0, 4]),
            drum('steel', 5.4, 2.5, [0, 18, 4]),
            rod('main', 0.9, '5,19,4 12,18,4 11,8,4'),
            disc('signal', 1, 0.6, [5, 29, 13]),
        ],
    },
    'cash-register': {
        words: 'till',
        color: 'grey',
        parts: () => [
            box('main-', [38, 10, 40]),
            drawer('main', [34, 8.5], [0, 0.5, 20.5]),
            side('main', '-18,10 16,10 16,13 -8,24 -18,24', 34),
            put({ at: [0, 18.6, 4], turn: [24.6, 0, 0] }, keys('white', 26, [0, 0, 0])),
            box('black', [18, 9, 4], [0, 24, -14]),
            patch('go', [14, 5], [0, 26, -11.4]),
        ],
    },
    'electric-fan': {
        words: 'fan',
        color: 'mint',
        parts: () => [
            lathe('main', '12,0 10,3 2.5,5 2.2,32', [0, 0, -4]),
            disc('main', 5, 14, [0, 34, -10]),
            hoop('steel', 19, 0.6, [0, 34, 6]),
            put(
                [0, 34, 5],
                spokes(4, front('main-', '0,0 7,12 3,17 -5,15', 0.6)),
                spokes(6, rod('steel', 0.3, '0,0,4 0,19,1', { sides: 3 })),
            ),
        ],
    },
    'vacuum-cleaner': {
        words: 'hoover',
        color: 'purple',
        grip: [0, 108, -26],
        parts: () => [
            box('main', [32, 9, 26], [0, 0, 6], { round: 3 }),
            limb('main', '0,8,-2,4 0,22,-5,9 0,62,-14,9 0,72,-16,3'),
            rod('grey', 1.5, '0,70,-16 0,106,-23 0,110,-34'),
            mirror(wheel(5, 3, [14, -7])),
        ],
    },
    'ironing-board': {
        color: 'sky',
        parts: () => [
            plan('main', '-60,-18 25,-18 55,-8 62,0 55,8 25,18 -60,18', 3, [0, 87, 0], TOP),
            ends(rod('steel', 1.2, '-45,1,18 30,86,6'), rod('steel', 1.2, '40,1,18 -40,86,9')),
            front('white', '-46,89 -20,89 -26,96 -46,97', 11),
            rod('blue', 1.4, '-45,96 -43,103 -31,102 -28,95'),
        ],
    },
    'alarm-clock': {
        color: 'red',
        grip: [0, 7, -2],
        parts: () => [
            disc('main', 6, 5, [0, 7.5, -2.5]),
            disc('white', 5, 0.5, [0, 7.5, 2.5]),
            rod('black', 0.3, '0,11.5,3.2 0,7.5,3.2 2.6,6.5,3.2'),
            mirror(
                rod('steel', 0.5, '3,3,0 5,0,0'),
                lathe('brass', '3,0 2,1.8 0,2.4', [3.6, 12.6, 0], { turn: [0, 0, -30] }),
            ),
        ],
    },
    'security-camera': {
        words: 'cctv',
        color: 'white',
        wall: 230,
        parts: () => [
            box('main', [9, 12, 2], [0, 0, -20]),
            rod('main', 1.5, '0,5,-20 0,5,-6 0,14,-4'),
            put(
                { at: [0, 13, -2], turn: [18, 0, 0] },
                box('main', [10, 9, 26]),
                box('main-', [12, 1, 31], [0, 9, 2]),
                disc('black', 3.4, 2, [0, 4.5, 13]),
            ),
        ],
    },
};
