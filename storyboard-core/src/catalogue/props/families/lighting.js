import { arc, around, ball, box, disc, drum, each, ends, lathe, limb, mirror, put, rod } from '../kit/parts.js';
import { candle, fire, tripod } from './common.js';

const shade = (radius, height, y) => [
    drum('lamp', radius, height, [0, y, 0], { tip: radius * 0.62, sides: 14 }),
    drum('tan', radius * 1.03, height / 20, [0, y - 0.3, 0], { sides: 14 }),
];

export default {
    'floor-lamp': {
        words: 'standing lamp',
        color: 'brass',
        parts: () => [lathe('main', '16,0 15,2.5 1.6,5 1.3,135'), shade(23, 30, 132)],
    },
    'table-lamp': {
        words: 'lamp, bedside lamp',
        color: 'teal',
        grip: [0, 22, 0],
        parts: () => [lathe('main', '5,0 9,8 8,15 2,23 1.2,30'), shade(16, 20, 28)],
    },
    'desk-lamp': {
        words: 'reading lamp',
        color: 'red',
        parts: () => [
            drum('main', 8, 2.5, [0, 0, -8]),
            rod('steel', 0.8, '0,2,-8 0,27,-17 0,44,4'),
            put(
                { at: [0, 36, 12], turn: [-35, 0, 0] },
                lathe('main', '8,0 6.5,7 3,10 3,14'),
                ball('lamp', 4, [0, 0, 0], { sides: 6 }),
            ),
        ],
    },
    'pendant-lamp': {
        words: 'ceiling light, hanging lamp',
        color: 'green',
        ceiling: true,
        parts: () => [
            lathe('main', '22,4 19,14 9,22 3,24 3,30'),
            ball('lamp', [9, 6, 9], [0, 5, 0]),
            rod('black', 0.5, '0,30,0 0,72,0'),
            drum('main', 5, 3, [0, 72, 0]),
        ],
    },
    'strip-light': {
        words: 'fluorescent light',
        color: 'steel',
        ceiling: true,
        parts: () => [
            box('main', [126, 4, 12], [0, 6, 0]),
            ends(rod('lamp', 2.6, '-59,2.4,6 59,2.4,6')),
            mirror(box('main-', [3, 7, 20], [61, -0.5, 0])),
        ],
    },
    chandelier: {
        color: 'brass',
        ceiling: true,
        parts: () => [
            lathe('main', '0,0 7,10 2,22 5,36 1,48 1,96 7,100', [0, 0, 0], { sides: 7 }),
            around(
                6,
                rod('main', 1.2, '0,20,2 0,10,22 0,16,38 0,28,42', { sides: 3 }),
                drum('main', 2, 2, [0, 28, 42], { tip: 5, sides: 5 }),
                candle(12, [0, 30, 42]),
            ),
        ],
    },
    'wall-lamp': {
        words: 'sconce',
        color: 'brass',
        wall: 165,
        parts: () => [
            disc('main', 6, 2, [0, 6, -14]),
            rod('main', 1, '0,6,-13 0,2,-4 0,6,0 0,16,0'),
            shade(10, 15, 15),
        ],
    },
    candle: {
        words: 'candlestick',
        color: 'brass',
        grip: [0, 6, 0],
        parts: () => [lathe('main', '5,0 1,2.5 1.8,6 1,9 2.6,12', [0, 0, 0], { sides: 8 }), candle(14, [0, 12, 0])],
    },
    candelabra: {
        color: 'iron',
        parts: () => [
            tripod('main', 24, 24),
            rod('main', 1.6, '0,20,0 0,140,0'),
            mirror(rod('main', 1.1, '0,112 12,114 15,134'), rod('main', 1.1, '0,100 24,104 30,128')),
            each(
                '0,140,0 15,134,0 -15,134,0 30,128,0 -30,128,0',
                drum('main', 3.5, 1, [0, 0, 0], { sides: 6 }),
                candle(16, [0, 1, 0]),
            ),
        ],
    },
    lantern: {
        words: 'oil lamp',
        color: 'iron',
        grip: [0, 36, 0],
        parts: () => [
            drum('main', 7.5, 5),
            lathe('lamp', '4,5 6,11 4,20'),
            lathe('main', '7.5,20 3,24 2.5,27'),
            mirror(rod('main', 0.6, '7,4 8,14 6.5,21')),
            rod('main', 0.4, arc([0, 22], [7, 14], 0, 180)),
        ],
    },
    torch: {
        words: 'flaming torch, firebrand',
        color: 'walnut',
        grip: [0, 16, 0],
        aloft: true,
        parts: () => [
            drum('main', 1.6, 48, [0, 0, 0], { tip: 2.2 }),
            lathe('black', '2.4,44 4.5,48 4.5,57'),
            fire(26, [0, 54, -1]),
        ],
    },
    'wall-torch': {
        color: 'iron',
        wall: 150,
        parts: () => [
            box('main', [9, 28, 2], [0, 6, -12]),
            rod('main', 1.2, '0,26,-12 0,30,2'),
            limb('walnut', '0,0,-9,1.5 0,46,8,2.6'),
            lathe('main', '3,40 6,46 6.5,54', [0, 0, 8]),
            fire(28, [0, 52, 7]),
        ],
    },
    brazier: {
        words: 'fire bowl, fire pit',
        color: 'iron',
        parts: () => [
            around(3, rod('main', 2, '0,0,32 0,36,12 0,70,26')),
            lathe('main', '8,58 28,68 36,84 32,84 28,78'),
            fire(52, [0, 76, 0]),
        ],
    },
};
