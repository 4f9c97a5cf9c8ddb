import {
    arc,
    around,
    beam,
    box,
    corners,
    disc,
    drum,
    each,
    ends,
    lathe,
    limb,
    mirror,
    patch,
    put,
    rod,
    row,
    scatter,
    side,
    spokes,
    times,
} from '../kit/parts.js';
import { BOOK_PAINTS, TOP, drawer, legs, surround, tabletop } from './common.js';

const shelves = (paint, [width, height, depth], count) => [
    mirror(box(paint, [3, height, depth], [width / 2 - 1.5, 0, 0])),
    box(`${paint}-`, [width - 6, height - 2, 1.5], [0, 0, 1.5 - depth / 2]),
    row(count + 1, [0, (height - 3) / count, 0], box(paint, [width - 6, 3, depth - 3], [0, 0, 1])),
];

/** Fills shelves with things of uneven height and colour. */
const stocked = (levels, perLevel, make) =>
    times(levels * perLevel, (i) =>
        make({
            level: Math.floor(i / perLevel),
            slot: i % perLevel,
            chance: scatter(i),
            paint: BOOK_PAINTS[(i * 3) % 7],
        }),
    );

const crate = (size, at) =>
    put(
        { at, scale: size / 80 },
        box('main', [76, 78, 76], [0, 0, 0], TOP),
        around(
            4,
            surround('main-', [76, 80, 2], 9, [0, 0, 39]),
            box('main-', [9, 88, 1], [-31, 9, 38.6], { turn: [0, 0, -45] }),
        ),
    );

export default {
    bookcase: {
        words: 'bookshelf, shelves, shelf',
        color: 'oak',
        parts: () => [
            shelves('main', [90, 190, 32], 5),
            stocked(
                5,
                6,
                ({ level, slot, chance, paint }) =>
                    chance > 0.12 &&
                    box(
                        paint,
                        [7 + chance * 5, 20 + scatter(chance) * 11, 20],
                        [slot * 12.5 - 34, 3 + level * 37.4, 2],
                    ),
            ),
        ],
    },
    'bar-shelf': {
        words: 'back bar, liquor shelf, bottles',
        color: 'walnut',
        parts: () => [
            box('main', [200, 92, 44], [0, 0, 8], TOP),
            row(3, [64, 0, 0], drawer('main+', [58, 76], [-64, 8, 31], 'brass')),
            put([0, 92, 0], shelves('main', [200, 120, 26], 3)),
            stocked(3, 6, ({ level, slot, chance, paint }) =>
                lathe(paint, '4.5,0 4.5,17 1.5,21 1.5,29', [slot * 30 - 82 + chance * 14, 95 + level * 39, 3], {
                    sides: 5,
                }),
            ),
        ],
    },
    'shop-shelf': {
        words: 'supermarket shelves, groceries, aisle',
        color: 'white',
        parts: () => [
            shelves('main', [180, 165, 45], 4),
            stocked(4, 7, ({ level, slot, chance }) =>
                box(
                    ['red', 'yellow', 'blue', 'orange', 'green'][(level * 2 + (slot >> 1)) % 5],
                    [19, 17 + chance * 14, 28],
                    [slot * 24 - 72, 3 + level * 40.5, 4],
                ),
            ),
        ],
    },
    'pallet-rack': {
        words: 'warehouse shelving, racking',
        color: 'blue',
        parts: () => [
            corners(box('main', [8, 360, 8], [135, 0, 48])),
            mirror(beam('main', 4, '135,10,-46 135,120,46 135,235,-46 135,350,46')),
            row(3, [0, 120, 0], ends(box('orange', [262, 10, 5], [0, 10, 48])), box('pine', [258, 4, 96], [0, 20, 0])),
            stocked(3, 3, ({ level, slot, chance }) =>
                box(
                    chance > 0.5 ? 'tan' : 'sand',
                    [56 + chance * 22, 40 + scatter(chance) * 48, 76],
                    [slot * 86 - 86, 24 + level * 120, 0],
                ),
            ),
        ],
    },
    wardrobe: {
        words: 'closet, armoire, cupboard',
        color: 'walnut',
        parts: () => [
            legs('main-', 10, 52, 23, 8),
            box('main', [118, 184, 56], [0, 10, 0]),
            box('main+', [120, 8, 58], [0, 194, 0], { taper: [1.07, 1.12] }),
            mirror(
                box('main+', [54, 140, 2], [28, 48, 29]),
                box('main', [38, 120, 1], [28, 58, 30.5]),
                box('brass', [2, 14, 3], [5, 108, 31]),
                drawer('main+', [54, 28], [28, 16, 29], 'brass'),
            ),
        ],
    },
    dresser: {
        words: 'chest of drawers, bureau',
        color: 'oak',
        parts: () => [
            legs('main-', 12, 48, 18),
            box('main-', [108, 74, 46], [0, 12, 0]),
            tabletop('main', [114, 3, 52], 89),
            mirror(row(3, [0, 23, 0], drawer('main', [50, 21], [26, 15, 24], 'brass'))),
        ],
    },
    nightstand: {
        words: 'bedside table',
        color: 'walnut',
        parts: () => [
            legs('main', 20, 18, 15, 4),
            box('main', [44, 34, 38], [0, 20, 0]),
            tabletop('main+', [48, 3, 43], 57),
            row(2, [0, 16, 0], drawer('main+', [39, 14], [0, 22, 20], 'brass')),
        ],
    },
    'tv-stand': {
        name: 'TV stand',
        words: 'sideboard, media console',
        color: 'oak',
        parts: () => [
            legs('iron', 14, 70, 15, 4),
            box('main-', [156, 33, 40], [0, 14, 0]),
            tabletop('main', [160, 3, 44], 50),
            mirror(drawer('main', [48, 29], [52, 16, 21])),
            box('black', [50, 12, 2], [0, 32, 20]),
            drawer('main', [52, 14], [0, 16, 21]),
        ],
    },
    'filing-cabinet': {
        words: 'file cabinet',
        color: 'grey',
        parts: () => [
            box('main', [46, 132, 60], [0, 0, 0], TOP),
            row(4, [0, 31, 0], drawer('main+', [41, 29], [0, 6, 31], 'black'), patch('white', [10, 5], [0, 16, 32.6])),
        ],
    },
    lockers: {
        words: 'locker',
        color: 'teal',
        parts: () => [
            box('main-', [122, 185, 45]),
            row(
                3,
                [40, 0, 0],
                box('main', [37, 170, 2], [-40, 11, 23]),
                box('steel', [3, 15, 3], [-27, 92, 25]),
                row(3, [0, 5, 0], patch('black', [22, 2], [-40, 156, 24.6])),
            ),
        ],
    },
    safe: {
        words: 'strongbox, vault',
        color: 'fir',
        parts: () => [
            legs('black', 6, 24, 22, 8),
            box('main', [62, 78, 58], [0, 6, 0], { round: 3, top: true }),
            box('main+', [48, 64, 4], [0, 13, 30]),
            disc('steel', 6, 4, [0, 58, 32]),
            put([0, 34, 34], spokes(3, box('brass', [2, 11, 3]))),
            row(2, [0, 36, 0], drum('brass', 1.8, 9, [-25, 22, 32])),
        ],
    },
    chest: {
        words: 'treasure chest, trunk, coffer',
        color: 'walnut',
        sit: '0,62,0',
        parts: () => [
            box('main', [90, 40, 52]),
            side('main+', arc([0, 41], [27, 21], 0, 180), 92),
            each('-34,0,0 34,0,0', side('iron', [[28, 0], ...arc([0, 41], [28, 22], 0, 180), [-28, 0]], 7)),
            box('brass', [10, 14, 3], [0, 31, 27.5]),
        ],
    },
    crate: { words: 'wooden box', color: 'pine', sit: '0,78,20', parts: () => [crate(80, [0, 0, 0])] },
    barrel: {
        words: 'cask, keg',
        color: 'oak',
        parts: () => [
            lathe('main', '25,0 30,20 32,45 30,70 25,90 22.5,90 22.5,86', [0, 0, 0], { facets: true, top: true }),
            each('0,14,0', drum('iron', 29.6, 5, [0, 0, 0], { tip: 30.8 })),
            drum('iron', 30.8, 5, [0, 71, 0], { tip: 29.6 }),
            drum('iron', 32.7, 4, [0, 43, 0]),
        ],
    },
    'oil-drum': {
        words: 'steel drum',
        color: 'blue',
        parts: () => [
            lathe('main', '29,0 29,88 27,88 27,86', [0, 0, 0], TOP),
            row(2, [0, 29, 0], lathe('main-', '29,27 31,29 29,31')),
            drum('steel', 3.5, 2, [16, 86, 6]),
        ],
    },
    pallet: {
        color: 'pine',
        parts: () => [
            row(3, [0, 0, 35], box('main-', [120, 12, 9], [0, 0, -35])),
            row(6, [21.5, 0, 0], box('main', [13, 2.4, 80], [-53.7, 12, 0])),
        ],
    },
    'cardboard-box': {
        words: 'carton, parcel, package',
        color: 'tan',
        grip: [0, 18, -20],
        parts: () => [
            box('main', [50, 36, 40]),
            box('main-', [47, 0.6, 37], [0, 36, 0]),
            mirror(box('main+', [0.6, 19, 40], [25, 36, 0], { turn: [0, 0, -55] })),
            ends(box('main+', [50, 17, 0.6], [0, 36, 20], { turn: [40, 0, 0] })),
            patch('white', [14, 9], [10, 10, 20.6]),
        ],
    },
    sack: {
        words: 'grain sack, flour sack',
        color: 'linen',
        grip: [0, 60, 0],
        parts: () => [
            lathe('main', '19,0 25,10 24,34 15,51 5,59 11,71 3,66', [0, 0, 0], { scale: [1, 1, 0.8] }),
            drum('bark', 6.2, 3, [0, 58, 0]),
        ],
    },
    'coat-rack': {
        words: 'hat stand, coat stand',
        color: 'walnut',
        parts: () => [
            lathe('main', '20,0 18,3 3,8 2,182'),
            around(4, rod('main', 1.1, '0,158,0 0,162,13 0,174,17')),
            limb('navy', '0,168,15,3,5 0,156,14,8,20 0,110,13,8,20 0,72,13,9,23'),
            put({ at: [0, 172, -16], turn: [-30, 0, 0] }, lathe('tan', '16,0 9,2 8,11')),
        ],
    },
    'clothes-rail': {
        words: 'clothes rack, costumes',
        color: 'steel',
        parts: () => [
            rod('main', 1.5, '-65,2,0 -65,160,0 65,160,0 65,2,0'),
            mirror(box('main', [4, 3, 50], [65, 0, 0])),
            BOOK_PAINTS.map((paint, i) =>
                side(
                    paint,
                    `0,160 22,146 26,108 19,108 20,${85 - (i % 3) * 18} -20,${85 - (i % 3) * 18} -19,108 -26,108 -22,146`,
                    6,
                    [i * 16 - 48, 0, 0],
                ),
            ),
        ],
    },
};
