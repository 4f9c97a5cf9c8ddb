import { ball, beam, box, disc, drum, ends, front, hoop, lathe, limb, mirror, rod, side, times } from '../kit/parts.js';
import { FLAT, SIDEWAYS, handheld } from './common.js';

const shaft = (paint, radius, length, from = 0) => drum(paint, radius, length, [0, from, 0], { sides: 6 });

export default {
    hammer: handheld(7, {
        words: 'mallet',
        color: 'oak',
        parts: () => [
            shaft('main', 1.4, 31),
            side('iron', '6,28 6,32 -2,32.5 -6,31 -9,27 -5,29 -2,28', 2.8),
            disc('steel', 2, 2, [0, 30, 5.5]),
        ],
    }),
    saw: handheld(5, {
        words: 'handsaw',
        color: 'red',
        parts: () => [
            side('steel', [[-5, 10], ...times(15, (i) => [7 - i * 0.4 + (i % 2) * 1.2, 10 + i * 3.4]), [-4, 58]], 0.3),
            beam('main', 2.4, '0,11,-4 0,1,-3 0,0,5 0,11,6 0,11,-3'),
        ],
    }),
    wrench: handheld(7, {
        words: 'spanner',
        color: 'steel',
        parts: () => [
            side(
                'main',
                '-1.2,2 1.2,2 1.2,18 3.6,20.5 3.2,25 1.4,25.5 1.4,21.6 -1.4,21.6 -1.4,25.5 -3.2,25 -3.6,20.5 -1.2,18',
                0.9,
            ),
            hoop('main', 1.9, 0.7, [0, 0.6, 0], SIDEWAYS),
        ],
    }),
    screwdriver: handheld(5, {
        color: 'yellow',
        parts: () => [
            lathe('main', '1,0 1.6,1 1.6,7 1,8.5 1.5,10'),
            shaft('steel', 0.35, 11, 10),
            box('steel', [0.2, 2, 0.9], [0, 20.5, 0]),
        ],
    }),
    scissors: handheld(2, {
        words: 'shears, pliers',
        color: 'orange',
        parts: () => [
            ends(hoop('main', 2, 0.5, [0, 2.4, 2.7], SIDEWAYS), side('steel', '2,4 0.6,9 -3.2,20 -1,8', 0.3)),
        ],
    }),
    drill: {
        words: 'power drill',
        color: 'yellow',
        grip: [0, 10, -3],
        parts: () => [
            box('black', [7, 5, 11], [0, 0, -2], { round: 1 }),
            limb('main', '0,4,-4,2.2 0,17,-2,2.4'),
            limb('main', '0,19,-10,2.6 0,19,-7,3.6 0,19,6,3.2'),
            disc('black', 2.3, 5, [0, 19, 6], { tip: 1.5 }),
            disc('steel', 0.4, 9, [0, 19, 11]),
        ],
    },
    crowbar: handheld(12, {
        color: 'red',
        parts: () => [limb('main', '0,0,-3,0.3,1.4 0,6,0,1.1 0,62,0,1.1 0,69,3,1.1 0,69,9,1 0,63,13,0.2,1.5')],
    }),
    shovel: handheld(80, {
        words: 'spade',
        color: 'oak',
        rests: 'back',
        parts: () => [
            front('steel', '-11,30 11,30 11,10 6,2 0,0 -6,2 -11,10', 1),
            shaft('main', 1.8, 76, 24),
            rod('black', 1.3, '0,99 7,108 7,113 -7,113 -7,108 0,99'),
        ],
    }),
    pickaxe: handheld(20, {
        color: 'oak',
        parts: () => [shaft('main', 1.9, 90), limb('iron', '0,77,-29,0 0,84,-15,1.8 0,86,0,3 0,84,15,1.8 0,77,29,0')],
    }),
    pitchfork: handheld(60, {
        color: 'oak',
        rests: 'back',
        parts: () => [
            shaft('main', 1.6, 130),
            mirror(limb('iron', '0,128,0,1.2 10,134,0,0.9 11,165,3,0.2'), limb('iron', '3.5,130,0,0.9 3.7,165,3,0.2')),
        ],
    }),
    rake: {
        color: 'green',
        grip: [0, 110, 0],
        parts: () => [
            shaft('pine', 1.4, 128, 30),
            times(9, (i) => rod('main', 0.6, `0,34,0 ${i * 5 - 20},5,0 ${i * 5.4 - 21.6},0,4`, { sides: 3 })),
            box('main', [28, 2, 2], [0, 14, 0]),
        ],
    },
    scythe: handheld(70, {
        words: 'sickle',
        color: 'oak',
        parts: () => [
            rod('main', 1.7, '0,0,0 0,70,0 0,120,-5 0,160,0'),
            rod('main', 1.4, '0,90,-2 0,92,13'),
            side('steel', '-2,161 26,163 54,154 74,136 50,146 24,152 -2,151', 0.8),
        ],
    }),
    broom: {
        words: 'mop, brush',
        color: 'straw',
        grip: [0, 100, 0],
        parts: () => [
            shaft('oak', 1.3, 108, 32),
            lathe('main', '16,0 11,22 3,38', [0, 0, 0], { scale: [1, 1, 0.35], facets: true }),
            box('red', [20, 2.5, 8], [0, 22, 0]),
        ],
    },
    paintbrush: handheld(6, {
        color: 'red',
        rests: 'back',
        parts: () => [
            front('main', '-1,0 1,0 1.4,6 0.8,11 3,14 -3,14 -0.8,11 -1.4,6', 1.2),
            box('steel', [6.2, 3, 1.6], [0, 14, 0]),
            box('bark', [6, 6, 1.4], [0, 17, 0], { taper: [1.1, 0.4] }),
        ],
    }),
    flashlight: {
        words: 'electric torch',
        color: 'black',
        grip: [0, 3, -3],
        parts: () => [
            lathe('main', '1.8,0 1.8,15 3,18 3,22', [0, 3, -11], FLAT),
            disc('lamp', 2.6, 0.5, [0, 3, 11]),
            box('red', [1.2, 1, 2.4], [0, 4.5, 1]),
        ],
    },
    'magnifying-glass': handheld(5, {
        color: 'black',
        rests: 'back',
        parts: () => [
            shaft('main', 1, 11),
            hoop('brass', 5.4, 0.6, [0, 16.4, 0]),
            disc('glass', 5.2, 0.4, [0, 16.4, -0.2]),
        ],
    }),
    binoculars: {
        color: 'black',
        grip: [5, 3, 0],
        parts: () => [
            mirror(lathe('main', '1.6,0 1.6,3 2.6,4 3,16', [3.8, 3, -8], FLAT), disc('sky', 2.4, 0.4, [3.8, 3, 8])),
            box('grey', [4, 1.6, 6], [0, 3, -1]),
        ],
    },
    syringe: handheld(5, {
        words: 'needle',
        color: 'sky',
        rests: 'back',
        parts: () => [
            shaft('main', 0.8, 7, 3),
            shaft('white', 0.3, 3),
            drum('white', 1.1, 0.3),
            box('white', [3.4, 0.3, 1.4], [0, 2.8, 0]),
            shaft('steel', 0.1, 4.5, 10),
        ],
    }),
    'walking-stick': {
        words: 'cane, crutch',
        color: 'walnut',
        grip: [0, 90, 4],
        parts: () => [rod('main', 1.2, '0,2,0 0,84,0 0,89,2 0,91,6 0,89,10 0,83,12'), shaft('black', 1.5, 3)],
    },
    'fishing-rod': handheld(20, {
        words: 'fishing pole',
        color: 'black',
        parts: () => [
            shaft('tan', 1.5, 36),
            limb('main', '0,36,0,0.9 0,130,4,0.7 0,200,24,0.4'),
            drum('steel', 4, 4, [2, 30, 5], { turn: [0, 0, 90] }),
            rod('white', 0.2, '0,200,24 0,150,34'),
            ball('red', 2, [0, 149, 34]),
        ],
    }),
    rope: {
        words: 'coil of rope, hose',
        color: 'linen',
        grip: [18, 4, 0],
        parts: () => [
            rod('main', 1.6, [
                [40, 1.6, 22],
                [26, 1.6, 4],
                ...times(28, (i) => [
                    Math.cos(i * 0.7) * (19 - i * 0.1),
                    1.6 + i * 0.36,
                    -Math.sin(i * 0.7) * (19 - i * 0.1),
                ]),
            ]),
        ],
    },
};
