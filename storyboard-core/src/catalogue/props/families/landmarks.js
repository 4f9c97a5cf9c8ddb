import {
    arc,
    around,
    beam,
    box,
    cone,
    corners,
    disc,
    drum,
    front,
    hoop,
    lathe,
    mirror,
    patch,
    put,
    row,
    spokes,
    times,
} from '../kit/parts.js';
import { SIDEWAYS, TOP, gable } from './common.js';

const turret = (radius, height) => [
    lathe(
        'main',
        `${radius * 1.08},0 ${radius},${height * 0.85} ${radius * 1.2},${height * 0.9} ${radius * 1.2},${height}`,
        [0, 0, 0],
        { sides: 10 },
    ),
    row(2, [0, height * 0.3, 0], box('black', [radius * 0.14, 110, 30], [0, height * 0.35, radius * 0.95])),
];

export default {
    tower: {
        words: 'turret, keep',
        color: 'stone',
        parts: () => [
            turret(260, 1200),
            around(10, box('main+', [110, 80, 40], [0, 1200, 275])),
            front('walnut', [[65, 0], ...arc([0, 180], [65, 65], 0, 180, 4), [-65, 0]], 40, [0, 0, 256]),
        ],
    },
    castle: {
        words: 'fortress, fort, palace',
        color: 'stone',
        parts: () => [
            around(
                4,
                box('main', [2000, 700, 160], [0, 0, 1000]),
                row(6, [260, 0, 0], box('main+', [140, 100, 60], [-650, 700, 1052])),
            ),
            corners(put([1000, 0, 1000], turret(230, 1100), cone('slate', 310, 480, [0, 1100, 0], { sides: 10 }))),
            box('main+', [900, 1500, 900], [0, 0, -200]),
            cone('slate', 720, 520, [0, 1500, -200], { sides: 4 }),
            row(3, [240, 0, 0], patch('black', [70, 170], [-240, 1130, 262])),
            front('bark', [[190, 0], ...arc([0, 320], [190, 190], 0, 180), [-190, 0]], 30, [0, 0, 1085]),
        ],
    },
    lighthouse: {
        color: 'red',
        parts: () => [
            times(5, (i) =>
                drum(i % 2 ? 'main' : 'white', 260 - i * 22, 300, [0, i * 300, 0], { tip: 238 - i * 22, sides: 12 }),
            ),
            drum('iron', 215, 50, [0, 1500, 0], { sides: 12 }),
            drum('lamp', 105, 190, [0, 1550, 0], { sides: 8 }),
            cone('main', 160, 150, [0, 1740, 0], { sides: 8 }),
            box('navy', [100, 210, 40], [0, 0, 238]),
        ],
    },
    windmill: {
        words: 'mill',
        color: 'cream',
        parts: () => [
            drum('main', 320, 950, [0, 0, 0], { tip: 200, sides: 8 }),
            lathe('walnut', '230,950 190,1100 0,1200', [0, 0, 0], { sides: 8 }),
            box('walnut', [110, 210, 60], [0, 0, 275]),
            disc('bark', 36, 180, [0, 1000, 150]),
            put(
                { at: [0, 1000, 315], turn: [0, 0, 40] },
                spokes(4, box('bark', [20, 720, 20]), box('linen', [140, 540, 6], [80, 170, 0])),
            ),
        ],
    },
    temple: {
        words: 'courthouse, museum',
        color: 'cream',
        parts: () => [
            times(3, (i) => box('main', [1200 - i * 80, 25, 1500 - i * 80], [0, i * 25, 0], TOP)),
            box('main-', [760, 600, 950], [0, 75, -150]),
            row(6, [184, 0, 0], drum('main', 42, 600, [-460, 75, 600], { tip: 34, sides: 8 })),
            mirror(row(4, [0, 0, 300], drum('main', 42, 600, [460, 75, -600], { tip: 34, sides: 8 }))),
            box('main', [1040, 90, 1320], [0, 675, 0]),
            put(SIDEWAYS, gable('clay', 'main', [1320, 190, 1040], [0, 765, 0])),
            patch('black', [180, 380], [0, 75, 335]),
        ],
    },
    'water-tower': {
        color: 'steel',
        parts: () => [
            around(
                4,
                beam('iron', 18, '200,0,200 140,800,140'),
                beam('iron', 8, '-195,40,195 170,400,170 -142,780,142'),
            ),
            lathe('main', '60,740 250,820 250,1150'),
            cone('main-', 275, 130, [0, 1150, 0]),
        ],
    },
    watchtower: {
        words: 'guard tower, lookout',
        color: 'oak',
        parts: () => [
            around(
                4,
                beam('main-', 18, '150,0,150 110,500,110 110,730,110'),
                beam('main-', 9, '-146,40,146 128,270,128 -112,490,112'),
                box('main', [250, 95, 6], [0, 510, 128]),
            ),
            box('main', [270, 12, 270], [0, 498, 0], TOP),
            cone('straw', 240, 130, [0, 725, 0], { sides: 4 }),
        ],
    },
    gazebo: {
        words: 'bandstand, pavilion',
        color: 'white',
        parts: () => [
            drum('stone', 230, 24, [0, 0, 0], { sides: 6, top: true }),
            around(6, box('main', [13, 240, 13], [102, 24, 177])),
            [60, 120, 180, 240, 300].map((yaw) =>
                put(
                    { turn: [0, yaw, 0] },
                    box('main', [196, 7, 7], [0, 106, 177]),
                    mirror(beam('main', 4, '-98,28,177 98,106,177')),
                ),
            ),
            lathe('teal', '265,262 90,350 0,430', [0, 0, 0], { sides: 6 }),
        ],
    },
    'lifeguard-tower': {
        color: 'sky',
        parts: () => [
            corners(beam('white', 12, '110,0,110 90,180,90')),
            box('white', [260, 10, 290], [0, 176, 20], TOP),
            box('main', [190, 200, 170], [0, 186, -30]),
            box('red', [240, 12, 250], [0, 388, -10], { turn: [-5, 0, 0] }),
            patch('pane', [150, 75], [0, 285, 58]),
            mirror(beam('white', 7, '40,0,290 40,184,164')),
            row(5, [0, 32, -22], box('white', [80, 4, 14], [0, 26, 272])),
            hoop('orange', 22, 6, [50, 240, 61]),
        ],
    },
};
