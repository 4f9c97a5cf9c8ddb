import {
    arc,
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    front,
    lathe,
    limb,
    mirror,
    pad,
    patch,
    put,
    rod,
    row,
    side,
    times,
} from '../kit/parts.js';
import { TOP, castors, tripod, wheel } from './common.js';

export default {
    ladder: {
        color: 'steel',
        parts: () => [
            mirror(beam('main', 5, '22,0,35 22,300,-35')),
            row(9, [0, 30, -7], box('main-', [42, 3, 5], [0, 28, 28])),
        ],
    },
    stepladder: {
        color: 'steel',
        parts: () => [
            corners(beam('main', 4, '26,0,42 19,148,6')),
            box('orange', [46, 5, 22], [0, 147, 0], TOP),
            times(4, (i) => box('main-', [48 - i * 2.8, 3, 10], [0, 28 + i * 30, 35 - i * 7.3])),
            mirror(rod('iron', 0.8, '23,70,24 23,70,-24')),
        ],
    },
    toolbox: {
        words: 'tool kit',
        color: 'red',
        grip: [0, 27, 0],
        parts: () => [
            box('main', [48, 15, 21]),
            box('main+', [49, 7, 22], [0, 15, 0], { taper: [0.96, 0.6] }),
            mirror(box('steel', [3, 5, 1.5], [14, 12, 11.2])),
            rod('black', 1, '-8,22 -7,27 7,27 8,22'),
        ],
    },
    bucket: {
        words: 'pail',
        color: 'steel',
        grip: [0, 43, 0],
        parts: () => [
            lathe('main', '11,0 15,28 14,28 10.5,2'),
            drum('water', 12.8, 0.5, [0, 20, 0], { sides: 12 }),
            rod('iron', 0.5, arc([0, 26], [15, 17], 0, 180)),
        ],
    },
    'watering-can': {
        color: 'green',
        grip: [0, 34, -3],
        parts: () => [
            drum('main', 10, 24),
            limb('main', '0,5,8,2.2 0,26,32,1.3 0,29,35,4'),
            rod('main-', 1, '0,24,6 0,34,0 0,31,-13 0,18,-17 0,6,-10'),
        ],
    },
    wheelbarrow: {
        color: 'green',
        moves: true,
        parts: () => [
            wheel(19, 8, [0, 58]),
            lathe('main', '28,32 48,62 45,62 27,35', [0, 0, 8], { sides: 4, scale: [0.95, 1, 1.3] }),
            mirror(rod('oak', 2, '6,19,58 22,33,-20 28,56,-86'), rod('iron', 1.4, '20,32,-5 24,1,-28 23,37,-32')),
        ],
    },
    lawnmower: {
        words: 'mower',
        color: 'red',
        moves: true,
        parts: () => [
            corners(wheel(10, 5, [26, 26])),
            box('main', [46, 14, 72], [0, 7, 0], { round: 5 }),
            drum('black', 15, 17, [0, 21, 6], { tip: 12 }),
            rod('iron', 1.3, '20,18,-30 20,98,-92 -20,98,-92 -20,18,-30'),
            pad('slate', [34, 26, 34], [0, 14, -50]),
        ],
    },
    chainsaw: {
        color: 'orange',
        grip: [0, 17, -26],
        parts: () => [
            box('main', [18, 19, 28], [0, 0, -6], { round: 3 }),
            side('steel', '5,4 52,5 57,9 52,13 5,14', 1.6),
            side('iron', '6,2.6 53,3.6 59,9 53,14.4 6,15.4', 0.7),
            rod('black', 1.3, '0,18,-18 0,16,-34 0,3,-35 0,2,-18'),
            rod('black', 1.2, '-10,3,2 -11,26,3 11,26,3 10,3,2'),
        ],
    },
    anvil: {
        words: 'forge',
        color: 'iron',
        parts: () => [
            drum('bark', 26, 46, [0, 0, 0], { tip: 23 }),
            front('main', '-17,46 17,46 8,56 10,65 20,68 20,76 -26,76 -26,71 -10,65 -8,56', 14, [0, 0, 0], TOP),
            limb('main', '19,70.5,0,5 32,72,0,3.4 44,75,0,0'),
        ],
    },
    'fire-extinguisher': {
        words: 'extinguisher',
        color: 'red',
        grip: [0, 53, 0],
        parts: () => [
            lathe('main', '7.5,0 7.5,38 5,44 2,46'),
            drum('white', 7.9, 12, [0, 18, 0]),
            drum('steel', 1.8, 6, [0, 46, 0]),
            front('black', '-2,51 10,50 10,51.5 2,53 10,57 9,58 -2,54', 2),
            limb('black', '-1,49,0,1 -9,46,0,1 -11,28,0,1 -11,18,0,2.4'),
        ],
    },
    'gas-can': {
        words: 'jerrycan, petrol can',
        color: 'red',
        grip: [0, 46, -3],
        parts: () => [
            side('main', '-17,0 17,0 17,32 9,40 -17,40', 16, [0, 0, 0], { round: 2 }),
            rod('main', 1.4, '0,39,-14 0,46,-12 0,46,3 0,39,6'),
            limb('yellow', '0,35,12,2.6 0,44,20,1.6 0,46,29,1.2'),
            mirror(beam('main-', 2, '7.6,6,-11 7.6,30,11'), beam('main-', 2, '7.7,30,-11 7.7,6,11')),
        ],
    },
    'first-aid-kit': {
        words: 'medical kit',
        color: 'green',
        grip: [0, 26, 0],
        parts: () => [
            box('main', [32, 22, 11], [0, 0, 0], { round: 2 }),
            box('white', [13, 4, 12.2], [0, 9, 0]),
            box('white', [4, 13, 12.2], [0, 4.5, 0]),
            rod('white', 0.9, '-6,22 -5,26 5,26 6,22'),
        ],
    },
    'iv-stand': {
        name: 'IV stand',
        words: 'drip stand, iv drip',
        color: 'steel',
        parts: () => [
            around(5, rod('main', 1.3, '0,9,0 0,2,26')),
            rod('main', 1.2, '0,8,0 0,190,0'),
            rod('main', 0.7, '-15,193 -12,188 12,188 15,193'),
            pad('sky', [12, 22, 5], [13, 164, 0]),
            rod('white', 0.4, '13,164,0 14,120,4 22,92,14 34,96,20'),
            box('blue', [14, 18, 10], [0, 115, 5]),
        ],
    },
    'heart-monitor': {
        words: 'patient monitor, life support',
        color: 'white',
        parts: () => [
            castors(18, 18),
            box('grey', [44, 4, 44], [0, 8, 0]),
            drum('steel', 2.5, 100, [0, 12, 0]),
            box('main', [34, 12, 28], [0, 78, 4]),
            box('main', [42, 34, 18], [0, 110, 0], { round: 2 }),
            patch('black', [35, 25], [0, 115, 9.6]),
            rod('go', 0.6, '-16,127,10 -7,127,10 -4,137,10 0,119,10 3,127,10 16,127,10', { sides: 3 }),
        ],
    },
    microscope: {
        color: 'white',
        parts: () => [
            box('main', [14, 3, 20], [0, 0, 0], { round: 1 }),
            beam('main', 3.6, '0,2,-7 0,16,-9 0,25,-4 0,26,2'),
            box('black', [12, 1.2, 11], [0, 11, 1]),
            limb('black', '0,15,3,0.9 0,20,3,1.2 0,21,3,2.4 0,28,2,1.8 0,37,-5,1.3'),
            rod('black', 2, '-4,12,-8 4,12,-8'),
        ],
    },
    telescope: {
        words: 'spyglass',
        color: 'brass',
        parts: () => [
            tripod('walnut', 122, 44, 1.8),
            lathe('main', '1.4,-50 1.4,-38 3.4,-36 3.4,0 5,2 5,44 6,45 6,52', [0, 128, 0], { turn: [68, 0, 0] }),
            ball('black', 5, [0, 122, -1], { sides: 6 }),
        ],
    },
    easel: {
        words: 'canvas',
        color: 'pine',
        parts: () => [
            mirror(beam('main', 3.5, '34,0,20 5,176,-8')),
            beam('main', 3.5, '0,0,-55 0,168,-9'),
            box('main', [72, 3, 10], [0, 74, 13]),
            put(
                { at: [0, 77, 12.5], turn: [-9, 0, 0] },
                box('white', [62, 76, 2]),
                patch('sky', [52, 38], [0, 33, 1.6]),
                patch('leaf', [52, 27], [0, 6, 1.6]),
                disc('yellow', 7, 1.4, [12, 56, 1]),
            ),
        ],
    },
    'hand-truck': {
        words: 'sack truck',
        color: 'red',
        parts: () => [
            mirror(wheel(12, 6, [26, -12])),
            rod('main', 1.5, '19,1,0 19,110,-4 12,122,-12 -12,122,-12 -19,110,-4 -19,1,0'),
            row(3, [0, 28, -1], box('main', [38, 3, 1.5], [0, 30, -1])),
            box('steel', [40, 1.2, 26], [0, 0, 13]),
            rod('iron', 1.2, '-24,12,-12 24,12,-12'),
        ],
    },
    'server-rack': {
        words: 'server, control panel, mainframe',
        color: 'black',
        parts: () => [
            box('main', [60, 200, 80]),
            times(8, (i) => [
                box('slate', [52, 18, 2], [0, 12 + i * 23, 40.5]),
                patch(i % 3 ? 'go' : 'signal', [4, 3], [19, 20 + i * 23, 42.2]),
                patch('black', [28, 7], [-7, 18 + i * 23, 42.2]),
            ]),
        ],
    },
};
