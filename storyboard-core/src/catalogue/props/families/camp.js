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
    lump,
    mirror,
    pad,
    put,
    rod,
    row,
    sheet,
    times,
} from '../kit/parts.js';
import { TOP, fire, tripod } from './common.js';

export default {
    campfire: {
        words: 'fire, bonfire',
        color: 'stone',
        parts: () => [
            around(8, lump('main', [15, 9, 11], [0, 9, 46], { sides: 5, facets: true })),
            drum('black', 38, 3),
            around(5, rod('bark', 4.5, '6,6,34 -2,32,2', { sides: 5 })),
            fire(70, [0, 10, 0]),
        ],
    },
    tent: {
        words: 'camping tent',
        color: 'orange',
        lie: '0,2,0',
        parts: () => [
            mirror(
                sheet(
                    'main',
                    '0,140,-115 0,134,0 0,140,115 / 35,93,-115 34,88,0 35,93,115 / 70,47,-115 68,44,0 70,47,115 / 105,0,-115 105,0,0 105,0,115',
                    { shell: true },
                ),
                sheet('main-', '0,140,115 105,0,115 / 34,60,120 62,0,122'),
            ),
            front('main-', '-104,0 104,0 0,139', 1, [0, 0, -114]),
            box('black', [196, 2, 224]),
            ends(rod('linen', 0.7, '0,142,115 0,0,190', { passable: true })),
            rod('iron', 1.5, '0,141,-120 0,141,120'),
        ],
    },
    'war-tent': {
        words: 'marquee, medieval tent',
        color: 'wine',
        parts: () => [
            times(10, (i) =>
                put(
                    { turn: [0, i * 36, 0] },
                    sheet(
                        i % 2 ? 'main' : 'cream',
                        '-68,175,210 68,175,210 / -68,205,210 68,205,210 / -26,275,80 26,275,80 / 0,370,0 0,370,0',
                    ),
                    i > 0 && sheet(i % 2 ? 'cream' : 'main', '-73,0,225 73,0,225 / -65,200,200 65,200,200'),
                ),
            ),
            rod('bark', 4, '0,0,0 0,430,0'),
            front('main', '0,395 70,410 0,428', 2),
        ],
    },
    bedroll: {
        words: 'sleeping bag, pallet bed',
        color: 'olive',
        lie: '0,10,0',
        parts: () => [
            pad('main', [72, 10, 190]),
            pad('main+', [75, 12, 22], [0, 1, -42]),
            rod('linen', 9, '-28,16,-78 28,16,-78'),
        ],
    },
    cauldron: {
        color: 'black',
        parts: () => [
            tripod('bark', 150, 70, 3),
            rod('iron', 0.9, '0,148,0 0,98,0'),
            rod('iron', 1, arc([0, 72], [25, 27], 0, 180, 4)),
            lathe('main', '12,32 27,42 30,56 24,70 27,74 22,74 22,68'),
            drum('olive', 22, 1, [0, 69, 0]),
            fire(34, [0, 2, 4]),
            around(3, rod('bark', 4, '-20,4,12 20,4,12', { sides: 5 })),
        ],
    },
    woodpile: {
        words: 'firewood, logs',
        color: 'bark',
        parts: () =>
            times(3, (level) =>
                row(
                    5 - level,
                    [22, 0, 0],
                    disc('main', 11, 60, [level * 11 - 44, 11 + level * 19, -30], { sides: 7 }),
                    disc('pine', 8.5, 62, [level * 11 - 44, 11 + level * 19, -31], { sides: 5 }),
                ),
            ),
    },
    trough: {
        words: 'manger',
        color: 'oak',
        parts: () => [
            mirror(box('main-', [8, 56, 58], [76, 0, 0])),
            ends(box('main', [144, 42, 4], [0, 12, 18], { turn: [12, 0, 0] })),
            box('water', [144, 26, 34], [0, 16, 0], { taper: [1, 1.3] }),
        ],
    },
    gallows: {
        words: 'noose, gibbet',
        color: 'walnut',
        parts: () => [
            corners(box('main-', [14, 90, 14], [105, 0, 85])),
            box('main', [240, 10, 200], [0, 90, 0], TOP),
            box('main', [18, 300, 18], [-90, 100, 0]),
            box('main', [160, 16, 16], [-22, 384, 0]),
            beam('main-', 10, '-88,320,0 -25,388,0'),
            rod('linen', 1.8, '35,386,0 35,295,0'),
            hoop('linen', 12, 1.8, [35, 283, 0], { scale: [0.8, 1.2, 1] }),
            row(3, [0, 25, -24], box('main', [80, 24, 26], [40, 0, 160])),
        ],
    },
    sandbags: {
        words: 'trench, bunker',
        color: 'linen',
        parts: () =>
            times(4, (level) =>
                row(
                    4 - (level % 2),
                    [52, 0, 0],
                    pad(level % 2 ? 'main' : 'main-', [54, 22, 36], [(level % 2) * 26 - 78, level * 20, 0], {
                        round: 8,
                    }),
                ),
            ),
    },
    target: {
        words: 'archery target, dartboard',
        color: 'red',
        parts: () => [
            tripod('walnut', 150, 55, 3),
            put(
                { at: [0, 110, 16], turn: [-12, 0, 0] },
                ['straw', 'white', 'blue', 'main', 'yellow'].map((paint, i) =>
                    disc(paint, 52 - i * 10.5, 10 + i * 0.6, [0, 0, i * 0.4], { sides: 14 }),
                ),
            ),
        ],
    },
    snowman: {
        color: 'white',
        parts: () => [
            ball('main', [42, 38, 42], [0, 38, 0]),
            ball('main', 30, [0, 94, 0]),
            ball('main', 20, [0, 136, 0]),
            disc('orange', 3, 18, [0, 135, 18], { tip: 0 }),
            mirror(disc('black', 2.2, 3, [7, 142, 16]), rod('bark', 1.4, '26,102,0 66,124,4')),
            lathe('black', '21,151 21,153 13,153 14,175'),
            drum('red', 19, 7, [0, 117, 0]),
        ],
    },
};
