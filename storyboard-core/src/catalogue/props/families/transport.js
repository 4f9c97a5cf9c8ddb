import {
    arc,
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    each,
    ends,
    hoop,
    lathe,
    limb,
    mirror,
    pad,
    plan,
    put,
    rod,
    row,
    side,
    spokes,
    times,
} from '../kit/parts.js';
import { SIDEWAYS, SMOOTH, TOP, spokedWheel, wheel } from './common.js';

/** A long cabin with open window bays, glass and seats, for a bus or railway carriage. */
function coach({ length, width, floor, bays }) {
    const [step, waist, roof] = [(length - 12) / bays, floor + 80, floor + 195];
    return [
        box('iron', [width - 12, 40, length - 12], [0, floor - 40, 0]),
        mirror(
            box('main', [8, 120, length], [width / 2 - 4, floor - 40, 0]),
            box('glass', [1, roof - waist, length - 12], [width / 2 - 5, waist, 0]),
            row(bays + 1, [0, 0, step], box('main', [8, roof - waist, 12], [width / 2 - 4, waist, 6 - length / 2])),
            row(
                bays - 1,
                [0, 0, step],
                side('navy', '25,30 25,44 -18,44 -26,100 -34,100 -28,30', 84, [
                    width / 2 - 54,
                    floor,
                    step * 0.7 - length / 2,
                ]),
            ),
        ),
        ends(
            box('main', [width - 16, 120, 8], [0, floor - 40, length / 2 - 4]),
            box('glass', [width - 16, roof - waist, 1], [0, waist, length / 2 - 5]),
        ),
        box('cream', [width + 6, 34, length + 6], [0, roof - 4, 0], { round: 10 }),
    ];
}

const coachSeats = ({ length, width, floor, bays }) =>
    times(4, (i) => [
        (i % 2 ? -1 : 1) * (width / 2 - 54),
        floor + 44,
        ((length - 12) / bays) * (bays - 1.3 - (i >> 1)) - length / 2,
    ]);

const BUS = { length: 1050, width: 250, floor: 85, bays: 7 };
const RAILCAR = { length: 1600, width: 280, floor: 125, bays: 9 };
const railWheels = (radius, places) =>
    mirror(each(places, drum('black', radius, 12, [84, radius, 0], { turn: [0, 0, 90], sides: 10 })));
const wing = (outline, thickness, y) => mirror(plan('main', outline, thickness, [0, y, 0], { round: thickness / 3 }));

export default {
    bus: {
        words: 'school bus',
        color: 'yellow',
        sit: coachSeats(BUS),
        parts: () => [
            coach(BUS),
            ends(mirror(wheel(50, 28, [114, 320])), box('black', [254, 20, 14], [0, 42, 526])),
            mirror(disc('lamp', 12, 3, [88, 96, 525])),
            box('black', [100, 34, 3], [0, 80, 526]),
            mirror(box('black', [2, 8, 1030], [126, 140, 0])),
        ],
    },
    'train-carriage': {
        words: 'subway car, tram, railway carriage',
        color: 'green',
        sit: coachSeats(RAILCAR),
        parts: () => [
            coach(RAILCAR),
            railWheels(44, '0,0,640 0,0,480 0,0,-480 0,0,-640'),
            ends(box('iron', [140, 50, 260], [0, 36, 560]), box('black', [100, 200, 24], [0, 110, 808])),
        ],
    },
    locomotive: {
        words: 'train, steam engine',
        color: 'fir',
        parts: () => [
            box('red', [240, 26, 900], [0, 105, 0]),
            disc('main', 88, 560, [0, 220, -160]),
            disc('black', 91, 60, [0, 220, 370]),
            lathe('black', '26,290 24,370 40,410', [0, 0, 350]),
            lathe('brass', '36,300 32,345 0,362', [0, 0, 110]),
            box('main', [236, 130, 260], [0, 131, -300]),
            put([0, 0, -300], corners(box('main', [14, 90, 40], [111, 261, 110]))),
            box('black', [256, 20, 300], [0, 350, -300], { round: 8 }),
            railWheels(80, '0,0,-280 0,0,-100 0,0,80'),
            railWheels(44, '0,0,240 0,0,350'),
            mirror(box('steel', [6, 12, 380], [92, 52, -100])),
            side('red', '440,20 540,20 450,108', 220),
            disc('lamp', 20, 14, [0, 240, 430]),
        ],
    },
    'railway-track': {
        words: 'railroad, rails',
        color: 'bark',
        moves: false,
        parts: () => [
            box('stone', [320, 10, 900], [0, 0, 0], { taper: [0.88, 1] }),
            row(13, [0, 0, 68], box('main', [240, 8, 24], [0, 10, -408])),
            mirror(box('steel', [8, 13, 898], [76, 18, 0])),
        ],
    },
    tractor: {
        color: 'green',
        sit: '0,128,-70',
        parts: () => [
            mirror(
                wheel(76, 42, [78, -75], 'yellow'),
                wheel(42, 24, [66, 115], 'yellow'),
                side(
                    'main',
                    [...arc([-75, 76], [88, 88], 30, 160, 4), ...arc([-75, 76], [82, 82], 160, 30, 4)],
                    46,
                    [76, 0, 0],
                ),
            ),
            box('iron', [62, 46, 270], [0, 42, 15]),
            box('main', [72, 62, 160], [0, 84, 85], { round: 10 }),
            box('black', [48, 42, 3], [0, 92, 165]),
            box('black', [50, 40, 46], [0, 88, -68]),
            pad('black', [50, 42, 10], [0, 126, -94]),
            hoop('black', 19, 2, [0, 158, -14], { turn: [55, 0, 0] }),
            rod('black', 2.5, '0,130,8 0,158,-14'),
            rod('iron', 4.5, '22,140,110 22,230,110'),
        ],
    },
    forklift: {
        color: 'yellow',
        sit: '0,104,-28',
        parts: () => [
            corners(wheel(28, 20, [48, 62])),
            box('main', [100, 62, 190], [0, 20, -8], { round: 8 }),
            box('iron', [102, 66, 44], [0, 44, -86], { round: 10 }),
            put([0, 0, -5], corners(box('black', [6, 128, 6], [44, 80, 52]))),
            box('black', [98, 5, 116], [0, 208, -5]),
            box('black', [46, 22, 44], [0, 82, -26]),
            pad('black', [46, 42, 9], [0, 102, -50]),
            hoop('black', 15, 2, [0, 126, 24], { turn: [55, 0, 0] }),
            mirror(
                box('iron', [9, 230, 10], [32, 8, 98]),
                side('steel', '104,70 109,70 109,12 215,8 215,6 104,6', 11, [26, 0, 0]),
            ),
            row(2, [0, 165, 0], box('iron', [70, 10, 7], [0, 55, 98])),
        ],
    },
    cart: {
        words: 'wagon, handcart',
        color: 'oak',
        sit: '0,80,80',
        parts: () => [
            box('main', [130, 8, 220], [0, 72, 0], TOP),
            mirror(
                spokedWheel('bark', 'main', 58, 4.5, [80, -10]),
                row(2, [0, 20, 0], box('main+', [4, 14, 220], [63, 85, 0])),
                row(3, [0, 0, 100], box('main-', [6, 52, 6], [68, 72, -100])),
                beam('main-', 6, '45,68,-60 42,68,130 36,3,290'),
            ),
            box('main+', [122, 34, 4], [0, 83, -107]),
            rod('iron', 4, '-82,58,-10 82,58,-10'),
        ],
    },
    carriage: {
        words: 'stagecoach',
        color: 'wine',
        sit: '0,178,138',
        parts: () => [
            side('main', '-60,66 60,66 100,100 104,150 -104,150 -100,100', 136, [0, 0, 0], { round: 4 }),
            mirror(
                row(2, [0, 0, 68], box('main', [6, 66, 10], [64, 150, -34])),
                spokedWheel('black', 'yellow', 68, 4, [84, -100]),
                spokedWheel('black', 'yellow', 48, 4, [84, 125]),
                box('lamp', [11, 18, 11], [74, 176, 104]),
            ),
            ends(box('main', [134, 66, 18], [0, 150, 94])),
            box('black', [150, 12, 224], [0, 215, 0], { round: 5 }),
            side('black', '104,178 160,178 160,122 200,122 214,142 204,112 104,112', 110),
            box('iron', [14, 12, 470], [0, 52, 125]),
            rod('iron', 4, '-84,68,-100 84,68,-100'),
            rod('iron', 4, '-84,48,125 84,48,125'),
        ],
    },
    tank: {
        words: 'armoured vehicle',
        color: 'olive',
        parts: () => [
            side('main', '-300,50 260,50 330,110 230,155 -310,155', 230),
            mirror(
                side('black', '-250,0 240,0 320,70 300,112 -300,112 -322,70', 62, [142, 0, 0]),
                box('main', [72, 8, 630], [144, 113, 0]),
                row(6, [0, 0, 96], drum('main-', 38, 6, [178, 46, -240], { turn: [0, 0, 90], sides: 8 })),
            ),
            lathe('main', '125,155 130,185 95,235', [0, 0, -30], { sides: 8, facets: true, scale: [1, 1, 1.25] }),
            drum('main-', 36, 16, [35, 235, -55]),
            limb('main-', '0,196,100,20 0,200,170,11 0,214,480,8 0,215,490,12 0,216,520,12'),
        ],
    },
    helicopter: {
        words: 'chopper',
        color: 'red',
        sit: '36,98,120 -36,98,120',
        parts: () => [
            limb('main', '0,150,70,92,82 0,155,-60,92,80 0,180,-190,38,30 0,200,-620,13,9'),
            limb('glass', '0,150,70,91,81 0,142,170,78,70 0,122,240,44,42 0,112,262,6'),
            limb('main', '0,80,60,24,62 0,82,190,20,46 0,98,256,8,12'),
            mirror(
                rod('iron', 5, '92,5,-110 92,5,170 92,24,210'),
                row(2, [0, 0, 160], rod('iron', 4, '92,5,-50 50,80,-50')),
            ),
            limb('main-', '0,235,-120,18 0,250,-20,32 0,240,50,16'),
            rod('iron', 7, '0,260,0 0,312,0'),
            put({ at: [0, 305, 0], turn: [0, 30, 0] }, around(4, box('black', [26, 3, 480], [0, 0, 245]))),
            side('main', '-580,200 -640,310 -672,310 -635,150 -610,150', 7),
            put({ at: [14, 215, -625], ...SIDEWAYS }, spokes(3, box('black', [12, 70, 2]))),
        ],
    },
    airplane: {
        words: 'aeroplane, aircraft, light aircraft',
        color: 'white',
        parts: () => [
            limb('main', '0,130,330,22 0,128,280,48,46 0,132,140,62,56 0,138,-40,64,54 0,165,-420,14,8', SMOOTH),
            limb('pane', '0,160,190,20,40 0,170,110,48,52 0,170,0,46,52 0,165,-70,20,36'),
            wing('0,130 540,110 550,20 0,-20', 14, 218),
            wing('0,-330 165,-370 165,-430 0,-430', 7, 168),
            side('red', '-290,175 -400,300 -450,300 -430,160', 8),
            mirror(
                rod('steel', 3, '50,105,70 260,212,70'),
                rod('steel', 4, '40,85,40 105,24,40'),
                wheel(22, 13, [108, 40]),
                box('red', [50, 17, 104], [500, 210, 62]),
            ),
            rod('steel', 4, '0,85,260 0,20,265'),
            wheel(18, 11, [0, 265]),
            disc('red', 18, 36, [0, 130, 328], { tip: 0 }),
            box('black', [14, 190, 4], [38, 43, 340], { turn: [0, 0, 24] }),
        ],
    },
    airliner: {
        words: 'jet, jet plane',
        color: 'white',
        parts: () => [
            limb('main', '0,320,1800,10 0,335,1690,105 0,360,1400,190 0,360,-800,190 0,420,-1400,110 0,470,-1800,24', {
                sides: 12,
            }),
            wing('0,400 1700,-480 1700,-620 500,-300 0,-300', 40, 270),
            wing('0,-1380 640,-1760 640,-1860 0,-1700', 22, 460),
            side('blue', '-1150,500 -1700,1130 -1880,1130 -1690,490', 30),
            mirror(
                limb('blue', '560,170,450,92 560,170,250,100 560,180,40,50'),
                disc('black', 76, 6, [560, 170, 450]),
                rod('steel', 14, '280,260,-120 280,50,-120'),
                wheel(56, 60, [280, -120]),
                row(14, [0, 0, 150], box('pane', [16, 36, 46], [178, 392, -720])),
            ),
            ball('pane', [112, 44, 110], [0, 432, 1560]),
            rod('steel', 12, '0,200,1350 0,40,1350'),
            wheel(40, 44, [0, 1350]),
        ],
    },
    'flying-saucer': {
        words: 'ufo, spaceship, spacecraft',
        color: 'steel',
        parts: () => [
            lathe('main', '110,110 260,140 400,195 400,208 250,262 150,275', [0, 0, 0], { sides: 20 }),
            lathe('screen', '150,272 125,345 65,388 0,400'),
            around(3, rod('iron', 9, '0,135,170 0,8,260'), drum('iron', 36, 10, [0, 0, 260], { sides: 6 })),
            around(10, box('ember', [40, 18, 30], [0, 226, 325])),
        ],
    },
    rocket: {
        words: 'missile',
        color: 'red',
        parts: () => [
            lathe('white', '90,160 140,420 150,760 115,1020'),
            lathe('main', '115,1020 65,1200 0,1340'),
            drum('iron', 95, 100, [0, 62, 0], { tip: 55 }),
            put({ turn: [0, 60, 0] }, around(3, side('main', '95,200 250,100 280,0 300,240 135,520', 18))),
            disc('steel', 56, 20, [0, 820, 130]),
            disc('pane', 42, 20, [0, 820, 136]),
        ],
    },
};
