import { arc, around, ball, box, drum, lathe, limb, lump, mirror, plan, put, rod, row } from '../kit/parts.js';
import { FACE_UP, SMOOTH, TOP, candle, surround } from './common.js';

const handle = (paint, radius, x, y) => rod(paint, radius / 5, arc([x, y], [radius, radius], -100, 100, 4));
const stemmed = (paint, bowl) => lathe(paint, `3.6,0 0.5,0.8 0.5,8 ${bowl}`);
const pan = (radius, height) =>
    lathe('main', `${radius - 1},0 ${radius},${height} ${radius - 0.6},${height} ${radius - 1.6},1`, [0, 0, 0], {
        sides: 14,
    });

export default {
    cup: {
        words: 'mug, coffee, coffee cup',
        color: 'white',
        grip: [0, 5, 0],
        parts: () => [
            lathe('main', '3.4,0 4.1,1 4.2,9.5 3.7,9.5 3.6,7'),
            drum('bark', 3.6, 0.5, [0, 7.4, 0], { sides: 10 }),
            handle('main', 2.8, 4.4, 5),
        ],
    },
    teacup: {
        words: 'tea, saucer',
        color: 'sky',
        grip: [0, 3, 0],
        parts: () => [
            lathe('white', '3,0 7.5,1.4 3,0.8'),
            lathe('main', '2,0.8 4,3 4.7,6.5 4.3,6.5 3.8,4.5'),
            drum('leather', 4, 0.5, [0, 5, 0]),
            handle('main', 1.8, 4.6, 4.2),
        ],
    },
    'wine-glass': {
        words: 'wine, champagne',
        color: 'wine',
        grip: [0, 6, 0],
        parts: () => [
            stemmed('glass', '3.6,10.5 4.2,14 3.2,20'),
            lathe('main', '0.5,8.6 3.2,10.8 3.7,14', [0, 0, 0], { sides: 10 }),
        ],
    },
    'drinking-glass': {
        words: 'glass, tumbler, drink, whisky, whiskey',
        color: 'orange',
        grip: [0, 5, 0],
        parts: () => [
            drum('glass', 3.5, 11, [0, 0, 0], { tip: 4.2 }),
            drum('main', 3, 5.5, [0, 1, 0], { tip: 3.4, sides: 10 }),
        ],
    },
    goblet: {
        words: 'chalice, grail',
        color: 'brass',
        grip: [0, 6, 0],
        parts: () => [lathe('main', '4.5,0 1,2 1,5 1.8,6 1,8 4.4,11 5,18 4.4,18 3.8,13')],
    },
    tankard: {
        words: 'beer, pint, ale, stein',
        color: 'oak',
        grip: [0, 8, 0],
        parts: () => [
            drum('main', 5.4, 15, [0, 0, 0], { tip: 4.8 }),
            row(2, [0, 9, 0], drum('iron', 5.7, 1.3, [0, 2, 0])),
            lump('white', [5, 2, 5], [0, 15.4, 0], { sides: 7 }),
            handle('iron', 4.4, 5.4, 7.5),
        ],
    },
    'drinking-horn': {
        words: 'horn',
        color: 'cream',
        rests: 'side',
        grip: [0, 16, 0],
        parts: () => [
            limb('main', '0,0,-14,0 0,5,-5,1.8 0,15,0,3 0,28,0,4.2', SMOOTH),
            drum('brass', 4.6, 2.5, [0, 26, 0]),
            drum('bark', 3.8, 0.4, [0, 28.5, 0]),
        ],
    },
    bottle: {
        words: 'wine bottle, beer bottle',
        color: 'fir',
        grip: [0, 12, 0],
        parts: () => [
            lathe('main', '3.8,0 3.8,18 1.4,23 1.4,30'),
            drum('cream', 3.99, 8, [0, 6, 0]),
            drum('wine', 1.8, 4, [0, 26.5, 0]),
        ],
    },
    'drink-can': {
        words: 'soda can, beer can, tin can',
        color: 'red',
        grip: [0, 6, 0],
        parts: () => [
            lathe('steel', '2.6,0 3.1,1 3.1,11 2.6,12.2'),
            drum('main', 3.35, 9.6, [0, 1.2, 0]),
            box('iron', [1.2, 0.3, 2.4], [0, 12.2, 0.6]),
            drum('white', 3.55, 2, [0, 5, 0]),
        ],
    },
    jug: {
        words: 'pitcher, flagon',
        color: 'clay',
        grip: [11, 14, 0],
        parts: () => [
            lathe('main', '5,0 8.5,8 7.5,15 4.4,20 5.6,25 4.8,25 3.6,20'),
            handle('main', 6, 6.5, 15),
            limb('main', '-3.5,22,0,2 -7.5,25.5,0,0.8'),
        ],
    },
    teapot: {
        color: 'teal',
        grip: [12, 8, 0],
        parts: () => [
            lathe('main', '5,0 9,4 9,9 5,13 1,14.5 1.6,16.5 0,17.5'),
            handle('main', 4.6, 9, 7.5),
            limb('main', '-8,5,0,2.2 -12,8,0,1.4 -15,13,0,0.9'),
        ],
    },
    plate: {
        words: 'dish',
        color: 'cream',
        grip: [0, 1, -11],
        parts: () => [
            lathe('main', '7,0 12,2 11.6,2.3 8,0.9'),
            lathe('blue', '11.7,1.8 13,2.3 12.8,2.7 11,2.3', [0, 0, 0], { hollow: true }),
        ],
    },
    meal: {
        words: 'dinner, breakfast, lunch, food',
        color: 'white',
        grip: [0, 1, -11],
        parts: () => [
            lathe('main', '8,0 13,2 9,1'),
            lump('leather', [5.5, 1.6, 4], [-2, 2.4, 3], { sides: 6 }),
            lump('leaf', [3.5, 2, 3], [4.5, 2.6, -1], { sides: 6 }),
            lump('yellow', [3.5, 2, 3], [-2, 2.6, -4.5], { sides: 6 }),
            plan('steel', '16,9 17.4,9 17.4,-10 15.4,-6 15.4,0 16,0', 0.4, [0, 0.2, 0]),
            plan('steel', '-16,9 -17,9 -17,-3 -18,-5 -18,-10 -15,-10 -15,-5 -16,-3', 0.4, [0, 0.2, 0]),
        ],
    },
    bowl: {
        color: 'blue',
        grip: [0, 3, -7],
        parts: () => [lathe('main', '3.5,0 7,3 8.5,7 7.9,7 6.4,3.4 3,1.2', [0, 0, 0], { sides: 14 })],
    },
    'fruit-bowl': {
        words: 'fruit, apple',
        color: 'pine',
        parts: () => [
            lathe('main', '6,0 13,4 15,9 14,9 11,5'),
            ['red', 'orange', 'leaf', 'red'].map((paint, i) =>
                ball(paint, 4.4, [[-6, 5, 0, 0][i], i < 3 ? 9 : 14, [3, 4, -6, 0][i]], { sides: 7 }),
            ),
            limb('yellow', '4,11,-9,0.5 9,12,-5,1.8 11,12,1,1.8 10,14,7,0.5'),
        ],
    },
    bread: {
        words: 'loaf',
        color: 'tan',
        grip: [0, 5, 0],
        parts: () => [
            box('pine+', [38, 2, 22]),
            ball('main', [15, 6, 7.5], [0, 6, 0]),
            row(3, [7, 0, 0], ball('cream', [1.2, 2, 5], [-7, 9.9, 0], { turn: [0, 25, 0], sides: 6 })),
        ],
    },
    roast: {
        words: 'turkey, roast chicken, meat',
        color: 'leather',
        parts: () => [
            lathe('steel', '14,0 21,2.4 15,1.2'),
            ball('main+', [10, 8, 14], [0, 8, 0]),
            mirror(
                limb('main', '8,6,-3,2 9,9,4,4.5 6,13,13,1.4'),
                limb('cream', '6,13,13,0.9 5,15,17,1.5'),
                lump('leaf', [3, 2, 6], [14, 3.4, 0], { sides: 5 }),
            ),
        ],
    },
    cake: {
        words: 'birthday cake',
        color: 'pink',
        grip: [0, 0, -12],
        parts: () => [
            drum('white', 16, 1),
            drum('main', 13, 10, [0, 1, 0]),
            drum('cream', 13.6, 2, [0, 10, 0]),
            around(5, candle(6, [0, 12, 7])),
        ],
    },
    pizza: {
        color: 'yellow',
        parts: () => [
            box('linen', [38, 3, 38]),
            box('linen', [38, 38, 1], [0, 3, -19], { turn: [-15, 0, 0] }),
            drum('tan', 17, 1, [0, 3, 0]),
            drum('main', 15, 0.6, [0, 4, 0]),
            around(7, drum('red', 2.3, 0.4, [0, 4.6, 9])),
        ],
    },
    'cooking-pot': {
        words: 'pot, saucepan',
        color: 'steel',
        grip: [15, 13, 0],
        parts: () => [
            lathe('main', '11.5,0 12,15 12.8,15.4 6,18 1,18.5'),
            ball('black', 2, [0, 20, 0]),
            mirror(rod('black', 0.8, '11.5,13,-4 16,13,-3 16,13,3 11.5,13,4')),
        ],
    },
    'frying-pan': {
        words: 'skillet, pan',
        color: 'iron',
        grip: [0, 6, -24],
        parts: () => [
            pan(14, 4.5),
            limb('black', '0,4,-13,0.7,1 0,7,-33,1,1.6'),
            drum('white', 6, 0.5, [1, 1, 1]),
            ball('yellow', [2.2, 1.2, 2.2], [1, 1.7, 1]),
        ],
    },
    tray: {
        color: 'steel',
        grip: [0, 0, 0],
        parts: () => [
            box('main', [42, 1, 30], [0, 0, 0], TOP),
            put({ at: [0, 1.6, 16], ...FACE_UP }, surround('main-', [44, 32, 3], 1.2)),
            mirror(rod('main', 0.6, '22,2,-6 26,4,-5 26,4,5 22,2,6')),
        ],
    },
};
