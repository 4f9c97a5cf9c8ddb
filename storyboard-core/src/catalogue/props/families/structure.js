import {
    arc,
    beam,
    box,
    corners,
    drum,
    each,
    ends,
    front,
    lathe,
    mirror,
    plan,
    put,
    rod,
    row,
    scatter,
    side,
    times,
} from '../kit/parts.js';
import { TOP } from './common.js';

const steps = (count, rise, run) => [
    [(-count * run) / 2, 0],
    ...times(count, (i) => [i, i + 1].map((level) => [(count / 2 - i) * run, level * rise])).flat(),
    [(-count * run) / 2, count * rise],
];

const battlements = (count, step, size, at) => row(count, [step, 0, 0], box('main+', size, at));

export default {
    stairs: {
        words: 'staircase, stairway',
        color: 'oak',
        sit: '0,37,140',
        parts: () => [
            side('white', steps(14, 18, 26), 100, [0, 0, 0], { shell: true }),
            row(14, [0, 18, -26], box('main', [104, 2.5, 28], [0, 17, 171], TOP)),
            row(7, [0, 36, -52], box('white', [3, 88, 3], [47, 19, 169])),
            box('main', [9, 108, 9], [47, 0, 186]),
            box('main', [7, 92, 7], [47, 253, -174]),
            beam('main', 6, '47,100,184 47,346,-174', { passable: true }),
        ],
    },
    steps: {
        words: 'stoop, front steps',
        color: 'stone',
        sit: '0,34,14',
        parts: () => [
            times(4, (i) => box('main', [180, 17, 128 - i * 32], [0, i * 17, -i * 16], TOP)),
            mirror(side('main-', '-66,0 68,0 68,34 -20,92 -66,92', 20, [100, 0, 0])),
        ],
    },
    'spiral-stairs': {
        words: 'spiral staircase',
        color: 'iron',
        parts: () => [
            drum('main', 6, 350),
            times(13, (i) =>
                put(
                    { at: [0, 20 + i * 20, 0], turn: [0, i * 27, 0] },
                    plan('oak', '-4,0 -22,84 22,84 4,0', 4),
                    box('main', [2, 90, 2], [0, 0, 82]),
                ),
            ),
            rod(
                'main',
                2.2,
                times(13, (i) => [82 * Math.sin(i * 0.4712), 110 + i * 20, 82 * Math.cos(i * 0.4712)]),
                { shell: true },
            ),
        ],
    },
    dais: {
        words: 'platform, stage, riser',
        color: 'stone',
        parts: () => [
            box('main', [400, 18, 300], [0, 0, 0], TOP),
            box('main+', [330, 18, 250], [0, 18, -24], TOP),
            side('wine', '152,0 152,20 103,20 103,37.5 -100,37.5 -100,0', 130),
        ],
    },
    column: {
        words: 'pillar',
        color: 'cream',
        parts: () => [
            box('main', [66, 14, 66]),
            lathe('main', '30,14 30,22 24,28 20,318 28,330 28,336', [0, 0, 0], { facets: true, sides: 14 }),
            box('main', [62, 14, 62], [0, 336, 0]),
        ],
    },
    'timber-post': {
        words: 'wooden post, wooden pillar',
        color: 'walnut',
        parts: () => [
            box('stone', [44, 16, 44]),
            box('main', [28, 340, 28], [0, 16, 0], { round: 3 }),
            box('main', [220, 26, 26], [0, 354, 0]),
            mirror(beam('main-', 15, '8,268,0 88,358,0')),
        ],
    },
    'steel-column': {
        words: 'girder, steel beam',
        color: 'slate',
        parts: () => [
            box('main-', [50, 4, 50]),
            ends(box('main', [30, 446, 3], [0, 4, 14])),
            box('main-', [3, 446, 25], [0, 4, 0]),
            row(3, [0, 30, 0], box('yellow', [33, 15, 34], [0, 14, 0])),
        ],
    },
    arch: {
        words: 'archway, gateway',
        color: 'stone',
        parts: () => [
            mirror(box('main', [54, 200, 56], [117, 0, 0]), box('main+', [66, 14, 66], [117, 194, 0])),
            front(
                'main',
                [...arc([0, 208], [144, 144], 0, 180, 8), ...arc([0, 208], [90, 90], 180, 0, 8)],
                56,
                [0, 0, 0],
                { shell: true },
            ),
            box('main+', [26, 68, 64], [0, 292, 0], { taper: [1.6, 1] }),
        ],
    },
    railing: {
        words: 'balustrade, banister, handrail',
        color: 'white',
        parts: () => [
            box('main', [200, 8, 16]),
            box('main', [204, 8, 18], [0, 92, 0]),
            row(7, [28, 0, 0], lathe('main', '3.5,8 7,28 3,60 4.5,92', [-84, 0, 0], { sides: 7 })),
        ],
    },
    'brick-wall': {
        words: 'garden wall',
        color: 'brick',
        parts: () => [
            box('main', [300, 180, 24]),
            box('concrete', [306, 8, 32], [0, 180, 0]),
            times(26, (i) =>
                box(
                    i % 3 ? 'main-' : 'main+',
                    [26, 9, 26],
                    [scatter(i) * 110 + (i < 13 ? -130 : 20), 8 + (i % 13) * 13, 0],
                ),
            ),
        ],
    },
    'castle-wall': {
        words: 'battlements, rampart',
        color: 'stone',
        parts: () => [
            box('main', [800, 500, 200], [0, 0, 0], TOP),
            box('main+', [812, 80, 46], [0, 480, 92]),
            battlements(5, 160, [90, 70, 46], [-320, 560, 92]),
            row(3, [260, 0, 0], box('black', [16, 90, 4], [-260, 300, 101])),
            mirror(box('main-', [70, 300, 100], [130, 0, 100], { taper: [1, 0.1] })),
        ],
    },
    palisade: {
        words: 'stockade',
        color: 'walnut',
        parts: () => [
            times(11, (i) =>
                lathe(
                    i % 2 ? 'main' : 'main+',
                    `14,0 14,${230 + scatter(i) * 30} 0,${275 + scatter(i) * 30}`,
                    [i * 27 - 135, 0, 0],
                    { sides: 7 },
                ),
            ),
            row(2, [0, 120, 0], box('main-', [296, 12, 8], [0, 60, 16])),
        ],
    },
    ruin: {
        words: 'ruined wall, rubble',
        color: 'stone',
        parts: () => [
            front(
                'main',
                '-200,0 -40,0 -40,150 0,185 40,150 40,0 200,0 200,60 160,70 150,140 110,150 90,240 10,262 -40,240 -90,300 -150,290 -160,330 -200,330',
                44,
                [0, 0, 0],
                { shell: true },
            ),
            side('main-', '-180,0 -22,0 -22,300 -70,230 -100,120 -170,70', 44, [-177, 0, 0]),
            each('120,0,70,20 170,0,56,60,0.7 -90,0,60,40,0.8', box('main+', [50, 28, 34], [0, 0, 0], { round: 4 })),
        ],
    },
    scaffolding: {
        words: 'scaffold',
        color: 'steel',
        parts: () => [
            corners(rod('main', 2.5, '120,0,50 120,500,50')),
            row(
                2,
                [0, 200, 0],
                box('pine', [250, 5, 90], [0, 195, 0], TOP),
                ends(rod('main', 2, '-120,295,50 120,295,50')),
                rod('main', 2, '-120,10,-53 120,190,-53'),
                mirror(rod('main', 2, '120,10,50 120,190,-50')),
            ),
        ],
    },
    bridge: {
        words: 'footbridge',
        color: 'oak',
        parts: () => {
            const hump = (lift, steps) =>
                times(steps + 1, (i) => [(i / steps - 0.5) * 600, lift + 60 * Math.sin((i / steps) * Math.PI)]);
            return [
                side('main', [...hump(12, 8), ...hump(0, 8).reverse()], 170, [0, 0, 0], { shell: true }),
                mirror(
                    beam(
                        'main-',
                        9,
                        hump(105, 6).map(([z, y]) => [80, y, z]),
                        { shell: true },
                    ),
                    hump(4, 6).map(([z, y]) => box('main-', [13, 104, 10], [80, y, z * 0.98])),
                ),
            ];
        },
    },
    jetty: {
        words: 'pier, dock, wharf',
        color: 'oak',
        parts: () => [
            times(12, (i) => box(i % 3 ? 'main' : 'main+', [190, 6, 47], [0, 54, i * 50 - 275])),
            box('main-', [170, 6, 596], [0, 48, 0]),
            box('main-', [160, 1, 590], [0, 58, 0], TOP),
            mirror(row(3, [0, 0, 280], drum('bark', 11, 110, [100, 0, -280], { sides: 7 }))),
        ],
    },
};
