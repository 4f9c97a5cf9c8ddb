import {
    arc,
    around,
    ball,
    box,
    cone,
    disc,
    drum,
    ends,
    front,
    hoop,
    lathe,
    limb,
    mirror,
    put,
    rod,
    row,
    side,
    spokes,
} from '../kit/parts.js';
import { FLAT, SMOOTH, handheld } from './common.js';

const haft = (paint, length, radius = 1.6) => drum(paint, radius, length, [0, 0, 0], { sides: 6 });

/** Diamond in section, with its edges front and back. */
const blade = (from, length, width) =>
    put(
        { scale: [0.2, 1, 1] },
        lathe('steel', `${width / 2},${from} ${width * 0.4},${from + length * 0.86} 0,${from + length}`, [0, 0, 0], {
            sides: 4,
            turn: [0, 45, 0],
        }),
    );

const hilt = (length, guard) => [
    haft('main', length),
    ball('brass', [1.8, 2.4, 2.6], [0, 0, 0], { sides: 6 }),
    rod('brass', 1.2, `0,${length + 1.5},${-guard} 0,${length},0 0,${length + 1.5},${guard}`),
];

export default {
    sword: handheld(7, {
        words: 'broadsword, blade',
        color: 'leather',
        parts: () => [hilt(15, 11), blade(15, 82, 6.5)],
    }),
    dagger: handheld(5, { words: 'dirk', color: 'black', parts: () => [hilt(10, 4.5), blade(10, 24, 4.2)] }),
    knife: handheld(5, {
        words: 'kitchen knife',
        color: 'black',
        parts: () => [
            box('main', [1.8, 11.5, 2.6], [0, 0, 0], { round: 0.6 }),
            side('steel', '-1.2,11.5 3.4,11.5 3,22 1.4,28 -1.2,32', 0.3),
        ],
    }),
    katana: handheld(12, {
        words: 'samurai sword',
        color: 'navy',
        parts: () => [
            haft('main', 26),
            drum('brass', 4.2, 1, [0, 25.5, 0]),
            side('steel', '-1.6,26 1.6,26 1,52 -1.6,78 -5.4,97 -8.4,101 -4.6,77 -2.2,52', 0.7),
        ],
    }),
    cutlass: handheld(6, {
        words: 'sabre, saber, machete, scimitar',
        color: 'leather',
        parts: () => [
            haft('main', 13),
            rod('brass', 0.9, '0,14,-4 0,13,6 0,6,8 0,0,1'),
            side('steel', '-1.8,13 2,13 3,40 2,62 -3,74 -10,80 -5.6,62 -2.4,40', 0.7),
        ],
    }),
    axe: handheld(14, {
        words: 'hatchet, ax',
        color: 'oak',
        parts: () => [
            limb('main', '0,0,1,2.1 0,14,0,1.6 0,74,0,1.9'),
            side('steel', '-4,64 3,64 14,58 16,66 15,75 3,72 -4,72', 2.6, [0, 0, 0], { round: 1 }),
        ],
    }),
    'battle-axe': handheld(26, {
        words: 'war axe',
        color: 'walnut',
        parts: () => [
            haft('main', 112, 1.9),
            ends(side('steel', '0,92 8,91 17,78 24,88 26,98 24,108 17,117 8,105 0,104', 1.6)),
            cone('iron', 2.4, 10, [0, 110, 0]),
        ],
    }),
    spear: handheld(100, {
        words: 'lance, pike, javelin',
        color: 'oak',
        parts: () => [
            haft('main', 188),
            drum('iron', 2, 10, [0, 180, 0]),
            side('steel', '0,186 4.6,197 0,222 -4.6,197', 1.2),
        ],
    }),
    mace: handheld(10, {
        words: 'morning star, cudgel',
        color: 'walnut',
        parts: () => [
            haft('main', 58, 1.8),
            ball('iron', 6.5, [0, 61, 0], { sides: 8 }),
            put(
                [0, 61, 0],
                [0, 60, 120].map((tilt) =>
                    around(tilt ? 5 : 1, put({ turn: [tilt, 0, 0] }, cone('steel', 2, 6, [0, 5.5, 0], { sides: 4 }))),
                ),
            ),
        ],
    }),
    'baseball-bat': handheld(10, {
        words: 'truncheon, baton',
        color: 'pine',
        parts: () => [
            lathe('main', '2.3,0 1.3,2 1.4,28 3.3,58 3.3,82 1.8,84', [0, 0, 0], { sides: 8 }),
            drum('black', 1.8, 20, [0, 3, 0]),
        ],
    }),
    'wizard-staff': {
        words: 'wand, quarterstaff, sceptre',
        color: 'walnut',
        grip: [0, 115, 0],
        parts: () => [
            limb('main', '0,0,0,1.4 1,60,0,1.8 -1,120,0,1.8 1,158,0,2.6'),
            around(3, limb('main', '0,156,0,1.6 0,166,6,1.2 0,178,3,0.3')),
            ball('screen', 4.6, [0, 168, 0], { sides: 7 }),
        ],
    },
    shield: {
        words: 'round shield',
        color: 'red',
        grip: [0, 42, -3],
        parts: () => [
            disc('cream', 40, 2, [0, 42, -1], { sides: 14 }),
            put([0, 42, 0], spokes(2, front('main', [[0, 0], ...arc([0, 0], [39, 39], 0, 90, 4)], 3.4))),
            hoop('iron', 40, 2.2, [0, 42, 0]),
            lathe('steel', '10,0 7,5 0,8', [0, 42, 1], FLAT),
        ],
    },
    'knights-shield': {
        name: 'Knight’s shield',
        words: 'heater shield',
        color: 'blue',
        grip: [0, 46, -3],
        parts: () => {
            const outline = '0,0 18,14 28,38 29,74 -29,74 -28,38 -18,14';
            return [
                front('steel', outline, 2),
                front('main', outline, 3.4, [0, 4, 0], { scale: [0.9, 0.9, 1] }),
                box('yellow', [8, 60, 1], [0, 10, 2.2]),
                box('yellow', [50, 8, 1], [0, 46, 2.2]),
            ];
        },
    },
    bow: handheld(70, {
        name: 'Longbow',
        words: 'bow and arrow',
        color: 'oak',
        parts: () => [
            limb('main', '0,0,-18,0.6 0,32,-4,1.3 0,70,0,1.8 0,108,-4,1.3 0,140,-18,0.6', SMOOTH),
            rod('cream', 0.3, '0,1,-18 0,139,-18'),
            drum('leather', 2.3, 12, [0, 64, 0]),
        ],
    }),
    arrow: handheld(20, {
        color: 'red',
        parts: () => [
            haft('pine', 70, 0.5),
            side('iron', '0,78 2,68 0,70 -2,68', 0.5),
            around(3, side('main', '0.4,2 2.6,0 2.6,9 0.4,14', 0.2)),
        ],
    }),
    quiver: {
        color: 'leather',
        grip: [0, 30, -8],
        parts: () => [
            drum('main', 4.5, 52, [0, 0, 0], { tip: 6 }),
            drum('main-', 6.4, 4, [0, 47, 0]),
            around(4, rod('pine', 0.5, '0,50,2 0,72,4'), side('red', '2,64 4,60 6,64 6,73 2,73', 0.3)),
            rod('main-', 0.9, '0,48,-5 0,32,-15 0,8,-4'),
        ],
    },
    crossbow: {
        color: 'walnut',
        grip: [0, 3, -14],
        parts: () => [
            side('main', '-42,0 -30,1 -10,4 36,5 36,9 -20,9 -42,8', 4),
            rod('iron', 1.2, '-34,8,16 -18,8,29 0,8,33 18,8,29 34,8,16'),
            rod('cream', 0.35, '-34,8,16 0,10,-6 34,8,16'),
            limb('steel', '0,10,-6,0.6 0,10,38,0.6 0,10,39,1.4 0,10,45,0'),
        ],
    },
    helmet: {
        words: 'viking helmet',
        color: 'steel',
        grip: [0, 8, -10],
        parts: () => [
            lathe('main', '10.5,7 10,14 6.5,21 0,26'),
            drum('brass', 11.1, 2.6, [0, 7, 0]),
            box('brass', [2.4, 10, 1], [0, 0, 10.6]),
            mirror(side('main-', '-8,8 6,8 5,1 -3,0', 1, [9.6, 0, 0])),
        ],
    },
    armour: {
        name: 'Suit of armour',
        words: 'armor, suit of armor',
        color: 'steel',
        parts: () => [
            box('walnut', [56, 6, 44]),
            mirror(
                limb('main', '11,8,0,5 11,34,0,7 11,52,1,6 10,92,0,9.5'),
                limb('main-', '11,10,-5,4 12,9,18,2,3.5'),
                ball('main-', 7, [11, 53, 3], { sides: 6 }),
                ball('main-', [11, 8, 10], [23, 149, 0], { sides: 7 }),
                limb('main', '25,146,0,6 28,118,0,5.5 6,108,20,4'),
            ),
            lathe('main', '22,86 15,108 20,135 17,152 6,158', [0, 0, 0], { scale: [1, 1, 0.75] }),
            lathe('main', '9,157 11,166 10.5,178 0,187'),
            box('black', [14, 2, 6], [0, 171, 8.4]),
            limb('red', '0,185,0,1.5 0,196,-6,4 0,186,-20,1'),
            box('main+', [5, 106, 1], [0, 6, 21]),
            box('brass', [24, 3, 3], [0, 99, 21]),
        ],
    },
    'weapon-rack': {
        color: 'walnut',
        parts: () => [
            mirror(box('main', [7, 130, 7], [66, 6, 0]), box('main', [8, 6, 50], [66, 0, 0])),
            row(2, [0, 92, 0], box('main', [140, 7, 5], [0, 22, -5])),
            row(3, [22, 0, 0], put([-46, 0, 2], haft('oak', 180), front('steel', '0,178 5,190 0,214 -5,190', 1.2))),
            row(2, [24, 0, 0], put({ at: [22, 126, 2], turn: [180, 90, 0] }, hilt(15, 10), blade(15, 84, 7))),
        ],
    },
};
