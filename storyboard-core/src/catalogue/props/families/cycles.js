import { arc, ball, box, corners, disc, ends, limb, mirror, pad, plan, rod, row, side } from '../kit/parts.js';
import { castors, spokedWheel, wheel } from './common.js';

const handlebar = (y, z, half) =>
    rod('black', 1.4, `${-half},${y},${z - 8} -10,${y},${z} 10,${y},${z} ${half},${y},${z - 8}`);

export default {
    bicycle: {
        words: 'bike',
        color: 'teal',
        ride: '0,96,-24',
        parts: () => [
            ends(spokedWheel('black', 'steel', 34, 1.9, [0, 54])),
            rod('main', 1.8, '0,30,-8 0,80,-21 0,82,36 0,30,-8'),
            rod('main', 1.7, '0,102,31 0,70,41'),
            mirror(rod('main', 1.1, '1,78,-21 5,34,-54 2,30,-8'), rod('main', 1.2, '3,72,40 5,34,54')),
            rod('steel', 1.2, '0,80,-21 0,93,-24'),
            plan('leather', '-8,-36 8,-36 2,-10 -2,-10', 4, [0, 94, 0]),
            handlebar(102, 31, 28),
            rod('iron', 1.2, '17,16,-4 7,16,-4 5,30,-8 -5,30,-8 -7,44,-12 -17,44,-12'),
        ],
    },
    motorcycle: {
        words: 'motorbike',
        color: 'red',
        ride: '0,80,-26',
        parts: () => [
            ends(wheel(32, 13, [0, 74])),
            box('iron', [32, 34, 50], [0, 24, 4], { round: 6 }),
            ball('main', [17, 14, 30], [0, 80, 18]),
            pad('black', [28, 11, 66], [0, 69, -36]),
            side('main', '-108,60 -92,72 -20,70 -20,52 -62,66', 20),
            side('main', [...arc([74, 32], [39, 39], 40, 150, 4), ...arc([74, 32], [35, 35], 150, 40, 4)], 16),
            mirror(
                rod('steel', 2.2, '10,32,74 10,102,42'),
                limb('steel', '17,44,26,2.5 20,24,16,2.5 20,30,-40,4 20,38,-96,5'),
            ),
            handlebar(104, 42, 36),
            disc('steel', 8, 10, [0, 90, 50], { tip: 10 }),
            disc('lamp', 8.5, 1.5, [0, 90, 60]),
        ],
    },
    scooter: {
        words: 'moped',
        color: 'mint',
        ride: '0,78,-28',
        parts: () => [
            ends(wheel(22, 11, [0, 62])),
            ball('main', [25, 24, 44], [0, 46, -46]),
            box('main', [38, 7, 66], [0, 18, 8]),
            side('main', '34,18 46,24 50,60 42,90 36,90 41,56', 42, [0, 0, 0], { round: 2 }),
            ball('main', [12, 12, 25], [0, 40, 63]),
            pad('leather', [28, 11, 62], [0, 67, -38]),
            rod('main', 4, '0,44,58 0,104,38'),
            handlebar(104, 38, 30),
            disc('lamp', 7, 6, [0, 103, 40]),
        ],
    },
    skateboard: {
        color: 'purple',
        grip: [10, 9, 0],
        parts: () => [
            side('main', '-40,13 -29,9 29,9 40,13 40,14.4 29,10.4 -29,10.4 -40,14.4', 20),
            corners(wheel(3, 3, [8, 23], 'cream')),
            ends(box('steel', [12, 6, 3], [0, 3, 23])),
        ],
    },
    stroller: {
        words: 'pram, pushchair, baby carriage',
        color: 'navy',
        parts: () => [
            corners(wheel(13, 3, [25, 28])),
            mirror(rod('steel', 1.2, '22,13,28 22,102,-52 0,102,-52'), rod('steel', 1.2, '22,13,-28 20,52,16')),
            side('main', '-30,48 32,48 42,76 -40,76', 40, [0, 0, 0], { round: 4 }),
            side('main-', [[8, 76], ...arc([8, 76], [35, 34], 0, 105, 4)], 42),
            box('white', [32, 2, 44], [0, 75.5, -13]),
        ],
    },
    'shopping-cart': {
        words: 'shopping trolley, trolley',
        color: 'steel',
        parts: () => [
            castors(22, 34),
            mirror(
                rod('main', 1.2, '22,9,38 24,9,-36 26,100,-46'),
                row(4, [0, 12, 0], rod('main', 0.7, '0,52,-40 25,52,-40 21,54,44 0,54,44', { sides: 3 })),
                row(5, [-0.9, 0, 18], rod('main', 0.7, '0,52,-30 24.5,52,-30 24.5,90,-30', { sides: 3 })),
            ),
            rod('red', 1.8, '-27,100,-46 27,100,-46'),
        ],
    },
};
