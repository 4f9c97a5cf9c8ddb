import {
    arc,
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    ends,
    front,
    hoop,
    lathe,
    limb,
    mirror,
    pad,
    patch,
    put,
    rod,
    row,
    sheet,
    side,
    times,
} from '../kit/parts.js';
import { FLAT, gable, legs, surround, tabletop, tripod } from './common.js';

const pickets = (count, step) =>
    row(count, [step, 0, 0], front('main', '-4.5,0 4.5,0 4.5,96 0,105 -4.5,96', 2, [(-step * (count - 1)) / 2, 0, 3]));

const canopy = (radius, height, y) =>
    times(8, (i) =>
        put(
            { turn: [0, i * 45, 0] },
            sheet(
                i % 2 ? 'white' : 'main',
                [-1, 1].map((sign) =>
                    [0.01, 0.55, 1].map((reach) => [
                        sign * 0.383 * radius * reach,
                        y + height * (1 - reach ** 2),
                        0.924 * radius * reach,
                    ]),
                ),
            ),
        ),
    );

export default {
    fence: {
        words: 'picket fence',
        color: 'white',
        parts: () => [pickets(14, 17), row(2, [0, 50, 0], box('main-', [240, 7, 4], [0, 22, 0]))],
    },
    'farm-fence': {
        words: 'rail fence, paddock',
        color: 'oak',
        parts: () => [
            row(3, [145, 0, 0], drum('main-', 7, 125, [-145, 0, 0], { sides: 7 })),
            row(3, [0, 36, 0], box('main', [310, 11, 4], [0, 30, 8])),
        ],
    },
    gate: {
        words: 'iron gate',
        color: 'black',
        moves: true,
        parts: () => [
            mirror(
                box('stone', [44, 220, 44], [162, 0, 0]),
                ball('stone+', 19, [162, 238, 0], { sides: 7 }),
                row(2, [0, 140, 0], box('main', [138, 5, 4], [71, 16, 0])),
                times(7, (i) =>
                    limb(
                        'main',
                        `${6 + i * 20},6,0,1.8 ${6 + i * 20},${220 - i * i},0,1.8 ${6 + i * 20},${234 - i * i},0,0`,
                        { sides: 4 },
                    ),
                ),
            ),
        ],
    },
    fountain: {
        color: 'concrete',
        sit: '0,46,138',
        parts: () => [
            lathe('main', '152,0 152,46 126,46 126,20', [0, 0, 0], { shell: true }),
            drum('water', 128, 4, [0, 30, 0]),
            lathe('main', '30,30 14,60 14,110 62,134 62,140 10,136 8,180', [0, 0, 0], { sides: 10 }),
            around(5, limb('sky+', '0,178,0,2 0,212,20,3 0,190,56,3 0,110,86,2.5 0,34,94,2', { sides: 3 })),
        ],
    },
    statue: {
        words: 'monument, sculpture',
        color: 'mint',
        parts: () => [
            box('stone', [110, 20, 110]),
            box('stone', [80, 100, 80], [0, 20, 0]),
            box('stone+', [96, 10, 96], [0, 120, 0]),
            limb('main', '0,130,0,24,28 0,190,0,17,21 0,240,0,13,17 0,272,0,14,23 0,286,0,9,18 0,292,0,5 0,300,0,5'),
            ball('main', [10, 13, 11], [0, 310, 1]),
            limb('main', '20,280,0,7 38,300,8,5.5 44,336,14,4'),
            limb('main', '-21,280,0,7 -34,250,-2,5.5 -16,234,12,4'),
            limb('main', '44,328,14,2.5 48,390,18,0'),
        ],
    },
    well: {
        words: 'wishing well, water well',
        color: 'stone',
        parts: () => [
            lathe('main', '72,0 72,80 54,80 54,40', [0, 0, 0], { facets: true, sides: 10 }),
            drum('pane', 55, 2, [0, 50, 0]),
            mirror(box('walnut', [10, 130, 10], [63, 80, 0])),
            gable('clay', 'walnut', [140, 42, 110], [0, 205, 0], 14),
            rod('oak', 6, '-62,165,0 62,165,0'),
            rod('iron', 1.6, '62,165,0 82,165,0 82,142,0 96,142,0'),
            rod('linen', 1, '0,165,6 0,122,6'),
            drum('oak', 10, 22, [0, 100, 6], { tip: 13 }),
        ],
    },
    gravestone: {
        words: 'grave, headstone, tombstone',
        color: 'stone',
        parts: () => [
            box('main-', [74, 10, 28], [0, 0, -80]),
            front('main', [[29, 10], ...arc([0, 68], [29, 24], 0, 180), [-29, 10]], 12, [0, 0, -80], { round: 1.5 }),
            patch('iron', [4, 30], [0, 46, -73.3]),
            patch('iron', [18, 4], [0, 63, -73.3]),
            box('earth', [76, 14, 160], [0, 0, 16], { taper: [0.6, 0.85] }),
        ],
    },
    'picnic-table': {
        color: 'pine',
        sit: '-45,45,-62 45,45,-62 -45,45,62,180 45,45,62,180',
        parts: () => [
            tabletop('main', [180, 5, 74], 75),
            ends(box('main', [180, 5, 26], [0, 40, 62])),
            corners(beam('main-', 8, '68,2,60 68,70,22')),
            mirror(box('main-', [5, 8, 146], [62, 32, 0])),
        ],
    },
    swing: {
        words: 'swing set, playground',
        color: 'red',
        sit: '-55,48,0 55,48,0',
        parts: () => [
            corners(rod('main', 4, '140,0,85 125,230,0')),
            rod('main', 4.5, '-130,230,0 130,230,0'),
            mirror(
                box('black', [46, 4, 18], [55, 44, 0]),
                row(2, [42, 0, 0], rod('steel', 0.9, '34,46,0 34,228,0', { passable: true })),
            ),
        ],
    },
    slide: {
        words: 'playground slide',
        color: 'yellow',
        sit: '0,152,-95',
        parts: () => [
            side('main', '-120,152 -70,152 100,26 160,20 160,14 96,20 -72,146 -120,146', 52),
            mirror(
                beam('main-', 7, '28,156,-72 28,30,100 28,22,160'),
                rod('blue', 2.5, '28,0,-170 28,150,-122 28,210,-112 28,205,-80 28,0,-72'),
                box('blue', [4, 18, 4], [24, 0, 130]),
            ),
            row(5, [0, 27, 8.6], box('blue', [54, 3, 8], [0, 24, -162])),
        ],
    },
    barbecue: {
        words: 'grill, bbq',
        color: 'black',
        parts: () => [
            tripod('steel', 66, 32),
            lathe('main', '6,56 22,63 29,80'),
            drum('flame', 26, 0.8, [0, 80, 0]),
            row(5, [0, 0, 9], box('steel', [40, 1, 1.4], [0, 82, -18])),
            lathe('main', '29,0 22,13 0,19', [0, 106, -32], { turn: [-75, 0, 0] }),
            mirror(drum('leather', 6, 2, [9, 83, 3], { sides: 7 })),
        ],
    },
    parasol: {
        words: 'beach umbrella, sunshade',
        color: 'red',
        parts: () => [drum('white', 2, 232), drum('grey', 20, 6), canopy(120, 40, 190)],
    },
    umbrella: {
        color: 'navy',
        grip: [0, 10, 0],
        aloft: true,
        parts: () => [
            rod('black', 0.9, '8,6,0 7,1,0 2,0,0 0,5,0 0,92,0'),
            lathe('main', '52,62 40,76 20,84 0,86', [0, 0, 0], { sides: 8, facets: true }),
        ],
    },
    'sun-lounger': {
        words: 'deckchair, deck chair, sunbed',
        color: 'sky',
        sit: '0,34,-20',
        lie: '0,34,5',
        parts: () => [
            legs('white', 24, 27, 70),
            box('white', [64, 4, 190], [0, 23, 0]),
            pad('main', [58, 7, 126], [0, 27, 30]),
            pad('main', [58, 74, 7], [0, 30, -32], { turn: [-55, 0, 0] }),
            box('white', [50, 34, 3], [0, 27, -80]),
        ],
    },
    'beach-towel': {
        words: 'towel, picnic blanket, blanket',
        color: 'orange',
        lie: '0,2,0',
        sit: '0,2,-20',
        parts: () => [
            times(7, (i) => box(i % 2 ? 'white' : 'main', [90, 2, 26], [0, 0, i * 26 - 78])),
            rod('main', 7, '-36,9,-80 36,9,-80'),
        ],
    },
    surfboard: {
        color: 'yellow',
        grip: [26, 100, 0],
        parts: () => [
            front('main', '-12,0 12,0 25,50 27,110 19,170 0,210 -19,170 -27,110 -25,50', 6, [0, 0, 0], { round: 2 }),
            box('red', [7, 180, 7.2], [0, 6, 0]),
            side('black', '-3,14 -18,10 -3,36', 1.5),
        ],
    },
    sandcastle: {
        color: 'sand',
        parts: () => [
            drum('main-', 48, 6, [0, 0, 0], { tip: 40 }),
            box('main', [44, 18, 44], [0, 6, 0]),
            corners(lathe('main', '10,6 8,32 0,42', [22, 0, 22], { sides: 7 })),
            drum('main', 12, 26, [0, 24, 0], { tip: 9 }),
            rod('bark', 0.5, '0,50,0 0,68,0'),
            front('red', '0,60 13,64 0,68', 0.6),
        ],
    },
    flagpole: {
        words: 'flag',
        color: 'red',
        parts: () => [
            lathe('white', '16,0 14,12 5,16 3,600', [0, 0, 0], { sides: 7 }),
            ball('brass', 7, [0, 605, 0], { sides: 6 }),
            ['main', 'white', 'main'].map((paint, band) =>
                sheet(
                    paint,
                    [0, 1].map((edge) =>
                        times(6, (i) => [3 + i * 32, 585 - (band + edge) * 36 - i * i, Math.sin(i * 1.5) * 12]),
                    ),
                ),
            ),
        ],
    },
    'basketball-hoop': {
        color: 'white',
        parts: () => [
            rod('iron', 6, '0,0,-70 0,270,-70'),
            rod('iron', 5, '0,266,-70 0,325,-4'),
            box('main', [180, 105, 4], [0, 290, 0]),
            surround('red', [60, 45, 1], 5, [0, 305, 2.8]),
            hoop('orange', 23, 1.4, [0, 305, 28], FLAT),
            put([0, 0, 28], around(8, rod('white', 0.7, '0,305,23 9,265,10', { sides: 3 }))),
        ],
    },
    scarecrow: {
        color: 'blue',
        parts: () => [
            box('bark', [6, 160, 6]),
            rod('straw', 4, '-80,142,0 80,142,0'),
            front(
                'main',
                '-66,150 66,150 66,130 22,126 28,72 10,82 0,70 -12,82 -28,72 -22,126 -66,130',
                16,
                [0, 0, 0],
                { round: 4 },
            ),
            ball('linen', 14, [0, 165, 0]),
            mirror(disc('black', 2.2, 2, [5, 167, 12])),
            lathe('straw', '28,172 13,177 8,196'),
        ],
    },
};
