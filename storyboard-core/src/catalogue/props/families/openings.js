import { beam, box, disc, ends, front, hoop, mirror, put, rod, row } from '../kit/parts.js';
import { surround } from './common.js';

const doorFrame = (paint, width) => [
    mirror(box(paint, [7, 205, 18], [width / 2 + 3.5, 0, 0])),
    box(paint, [width + 14, 7, 18], [0, 205, 0]),
];

const panelledLeaf = () => [
    box('main', [86, 204, 4], [0, 1, 0]),
    mirror(box('main-', [26, 62, 5.6], [18, 18, 0]), box('main-', [26, 88, 5.6], [18, 100, 0])),
    ends(rod('brass', 1.2, '37,98,2 37,98,7 25,98,7')),
];

const DOOR = { opening: 'door', moves: true };
const pointedArch = (half, spring, tip) =>
    `${-half},0 ${half},0 ${half},${spring} ${half * 0.7},${(spring + tip * 1.4) / 2.4} 0,${tip} ${-half * 0.7},${(spring + tip * 1.4) / 2.4} ${-half},${spring}`;

export default {
    door: { words: 'front door', color: 'oak', ...DOOR, parts: () => [doorFrame('white', 86), panelledLeaf()] },
    'open-door': {
        words: 'doorway',
        color: 'oak',
        moves: true,
        parts: () => [
            doorFrame('white', 86),
            put({ at: [-43, 0, 8], turn: [0, -70, 0] }, put([43, 0, 0], panelledLeaf())),
        ],
    },
    'double-door': {
        words: 'swing doors',
        color: 'teal',
        ...DOOR,
        parts: () => [
            doorFrame('steel', 170),
            mirror(
                box('main', [84, 112, 4], [43, 1, 0]),
                surround('main', [84, 92, 4], 22, [43, 113, 0]),
                box('glass', [40, 48, 1], [43, 135, 0]),
                box('steel', [78, 22, 6], [43, 4, 0]),
                box('steel', [9, 30, 6], [10, 95, 0]),
            ),
        ],
    },
    'glass-door': {
        words: 'shop door, patio door',
        color: 'iron',
        ...DOOR,
        parts: () => [
            doorFrame('main', 92),
            surround('main+', [91, 204, 5], 8),
            box('glass', [75, 188, 1], [0, 8, 0]),
            ends(rod('steel', 1.4, '-41,100,2 -38,100,8 38,100,8 41,100,2')),
        ],
    },
    'castle-door': {
        words: 'oak door, dungeon door',
        color: 'walnut',
        ...DOOR,
        parts: () => [
            front('main', pointedArch(80, 190, 280), 10),
            beam('stone', 26, '-92,0 -92,194 -64,254 0,296 64,254 92,194 92,0'),
            row(5, [27, 0, 0], box('main-', [2, 236, 11.6], [-54, 2, 0])),
            row(2, [0, 120, 0], box('iron', [156, 9, 14], [0, 45, 0])),
            mirror(hoop('iron', 8, 1.3, [14, 108, 8])),
        ],
    },
    'cell-bars': {
        words: 'jail bars, prison bars, cell door',
        color: 'iron',
        moves: true,
        parts: () => [
            surround('main', [200, 240, 6], 6),
            row(12, [15, 0, 0], rod('main', 1.4, '-82.5,4,0 -82.5,236,0')),
            box('main', [190, 6, 4], [0, 105, 0]),
            box('main+', [18, 22, 8], [30, 97, 0]),
        ],
    },
    'garage-door': {
        words: 'roller door, loading door',
        color: 'steel',
        ...DOOR,
        parts: () => [
            mirror(box('iron', [12, 270, 18], [156, 0, 0])),
            box('iron', [330, 34, 30], [0, 270, 0]),
            row(9, [0, 30, 0], box('main', [300, 30, 7], [0, 0, 0], { taper: [1, 0.3] })),
            box('black', [30, 4, 5], [0, 66, 5]),
        ],
    },
    elevator: {
        words: 'elevator doors, lift doors',
        color: 'steel',
        ...DOOR,
        parts: () => [
            doorFrame('iron', 120),
            mirror(box('main', [59, 205, 6], [30.3, 0, 0])),
            box('black', [44, 13, 18], [0, 214, 0]),
            front('ember', '-5,0 5,0 0,8', 1, [0, 216.5, 10]),
            box('main', [11, 26, 18], [76, 100, 0]),
            row(2, [0, 10, 0], disc('ember', 2.4, 1, [76, 108, 9])),
        ],
    },
    window: {
        color: 'white',
        wall: 90,
        opening: 'window',
        parts: () => [
            surround('main', [120, 126, 16], 7, [0, 4, 0]),
            box('main', [130, 4, 24]),
            box('main', [4, 112, 5], [0, 11, 0]),
            box('main', [106, 4, 4], [0, 66, 0]),
            box('glass', [106, 112, 1], [0, 11, 0]),
        ],
    },
    'shop-window': {
        words: 'picture window',
        color: 'iron',
        wall: 40,
        opening: 'window',
        parts: () => [
            surround('main', [260, 200, 16], 7),
            box('main', [246, 5, 8], [0, 150, 0]),
            row(3, [62, 0, 0], box('main', [4, 38, 6], [-62, 155, 0])),
            box('glass', [246, 186, 1], [0, 7, 0]),
        ],
    },
    'stained-glass-window': {
        words: 'church window, arched window',
        color: 'stone',
        wall: 120,
        opening: 'window',
        parts: () => [
            front('screen', pointedArch(48, 170, 240), 17, [0, 6, 0]),
            beam('main', 20, '0,10 -54,10 -54,176 -38,220 0,252 38,220 54,176 54,10 0,10'),
            box('main', [6, 150, 22], [0, 18, 0]),
            disc('signal', 22, 20, [0, 196, -10]),
            disc('ember', 9, 23, [0, 196, -11.5]),
            ['ember', 'signal', 'go'].map((paint, i) =>
                mirror(front(paint, '0,0 16,22 0,44 -16,22', 20, [24, 24 + i * 47, 0])),
            ),
        ],
    },
};
