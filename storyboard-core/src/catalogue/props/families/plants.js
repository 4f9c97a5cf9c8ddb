import {
    around,
    ball,
    box,
    cone,
    disc,
    drum,
    each,
    front,
    lathe,
    limb,
    mirror,
    put,
    rod,
    scatter,
    spokes,
    times,
} from '../kit/parts.js';
import { fronds } from './common.js';

/** `count` copies spread over a round patch, each turned and sized a little differently. */
const clump = (count, radius, ...parts) =>
    each(
        times(count, (i) => [
            Math.sin(i * 2.4) * radius * Math.sqrt(i / count),
            0,
            Math.cos(i * 2.4) * radius * Math.sqrt(i / count),
            i * 77,
            0.7 + scatter(i) * 0.4,
        ]),
        parts,
    );

const blade = (paint, height, width) =>
    limb(paint, `0,0,0,${width} 0,${height * 0.6},${height * 0.08},${width * 0.8} 0,${height},${height * 0.3},0`, {
        sides: 3,
    });

export default {
    grass: { words: 'tall grass, tuft', color: 'leaf', parts: () => [clump(22, 32, blade('main', 50, 2))] },
    fern: {
        words: 'bracken',
        color: 'green',
        parts: () => [fronds('main', 6, 65, 9, 30, [0, 1, 0]), fronds('main+', 5, 42, 7, 56, [0, 1, 0])],
    },
    flowers: {
        words: 'flower bed, wildflowers',
        color: 'pink',
        parts: () => [
            clump(
                9,
                38,
                blade('leaf', 26, 2),
                rod('leaf', 0.7, '0,0,0 0,40,-4', { sides: 3 }),
                drum('main', 2, 4, [0, 39, -4], { tip: 7, sides: 5 }),
                cone('yellow', 2.6, 2, [0, 43, -4], { sides: 4 }),
            ),
        ],
    },
    sunflower: {
        color: 'yellow',
        parts: () => [
            rod('leaf', 1.5, '0,0,0 0,150,-2 0,168,4'),
            fronds('leaf', 3, 32, 8, 10, [0, 80, 0]),
            put(
                { at: [0, 168, 6], turn: [-15, 0, 0] },
                disc('bark', 9, 3),
                spokes(11, front('main', '0,7 4,14 0,22 -4,14', 1)),
            ),
        ],
    },
    reeds: {
        words: 'bulrushes, cattails',
        color: 'olive',
        parts: () => [
            clump(
                9,
                35,
                blade('main+', 120, 2),
                rod('main', 0.8, '4,0,0 8,140,-8', { sides: 3 }),
                rod('bark', 2.2, '8,132,-8 8.6,152,-9', { sides: 4 }),
            ),
        ],
    },
    wheat: {
        words: 'crops, barley, corn',
        color: 'straw',
        parts: () => [clump(26, 70, limb('main', '0,0,0,1 0,78,3,0.7 0,88,6,2.8 0,106,14,0', { sides: 3 }))],
    },
    cactus: {
        words: 'saguaro',
        color: 'green',
        parts: () => [
            limb('main', '0,0,0,19 0,150,0,22 0,270,0,19 0,290,0,9', { facets: true }),
            limb('main', '10,110,0,12 48,116,0,13 62,145,0,13 62,215,0,12 62,228,0,5', { facets: true }),
            limb('main', '-10,150,0,11 -44,156,0,12 -56,180,0,12 -56,240,0,11 -56,252,0,5', { facets: true }),
        ],
    },
    mushrooms: {
        words: 'toadstool, mushroom',
        color: 'red',
        parts: () => [
            clump(
                3,
                14,
                drum('cream', 2.2, 12, [0, 0, 0], { tip: 1.5 }),
                lathe('main', '8,11 6,15 0,17.5'),
                around(3, ball('white', [1.3, 0.8, 1.3], [0, 15.6, 4.4], { sides: 4 })),
            ),
        ],
    },
    pumpkin: {
        color: 'orange',
        grip: [0, 14, -16],
        parts: () => [
            around(7, ball('main', [9, 14, 11], [0, 14, 8], { sides: 7 })),
            limb('olive', '0,24,0,2.6 1,31,0,1.6 4,34,0,1.4'),
        ],
    },
    haystack: {
        words: 'hay, straw',
        color: 'straw',
        parts: () => [
            lathe('main', '135,0 120,60 96,130 56,180 0,200', [0, 0, 0], { rough: 0.08, facets: true, sides: 11 }),
            times(4, (i) =>
                put(
                    { turn: [0, i * 25, 0] },
                    around(
                        9,
                        limb(
                            i % 2 ? 'main+' : 'main-',
                            `0,${55 + i * 46},${110 - i * i * 9},9 8,${2 + i * 50},${165 - i * 24},0`,
                            { sides: 3 },
                        ),
                    ),
                ),
            ),
            rod('oak', 2, '70,2,170 50,150,90'),
        ],
    },
    'hay-bale': {
        words: 'straw bale',
        color: 'straw',
        sit: '0,42,0',
        parts: () => [
            box('main', [100, 42, 50], [0, 0, 0], { round: 5, top: true }),
            mirror(box('bark', [2, 42.6, 51.5], [24, 0, 0])),
            clump(7, 44, blade('main+', 14, 1)),
        ],
    },
};
