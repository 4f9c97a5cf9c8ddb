import {
    around,
    beam,
    box,
    cone,
    disc,
    drum,
    each,
    ends,
    front,
    lathe,
    mirror,
    patch,
    put,
    rod,
    row,
    side,
    times,
} from '../kit/parts.js';
import { SIDEWAYS, gable, surround } from './common.js';

const pane = (width, height, at, frame = 'white') =>
    put(
        at,
        box(frame, [width + 16, height + 16, 8], [0, -8, 0]),
        mirror(patch('pane', [width / 2 - 4, height], [width / 4 + 2, 0, 7])),
    );

const entrance = (paint, at, width = 100) =>
    put(
        at,
        box('white', [width + 24, 222, 10]),
        box(paint, [width, 210, 18]),
        box('brass', [6, 6, 26], [width * 0.36, 100, 0]),
    );

/** Rows of plain windows on a wall that faces forward from `at`, its lowest middle. */
const windows = (columns, floors, [stepX, stepY], size, at) =>
    put(
        at,
        row(
            floors,
            [0, stepY, 0],
            row(columns, [stepX, 0, 0], patch('pane', size, [(-stepX * (columns - 1)) / 2, 0, 0])),
        ),
    );

const turned = (...parts) => put(SIDEWAYS, parts);

const awning = (paint, width, at) =>
    put(
        at,
        times(7, (i) =>
            side(i % 2 ? 'white' : paint, '0,60 110,14 110,-4 106,-4 106,8 0,52', width / 7, [
                ((i - 3) * width) / 7,
                0,
                0,
            ]),
        ),
    );

export default {
    house: {
        words: 'home',
        color: 'cream',
        parts: () => [
            box('main', [900, 560, 700]),
            gable('slate', 'main', [900, 240, 700], [0, 560, 0], 40),
            box('brick', [80, 230, 70], [280, 660, -60]),
            entrance('red', [0, 16, 350]),
            box('stone', [200, 16, 100], [0, 0, 400]),
            turned(gable('slate', 'white', [70, 50, 170], [-385, 255, 0], 14)),
            ends(each('-280,100,350 280,100,350 -280,360,350 0,370,350 280,360,350', pane(130, 130, [0, 0, 0]))),
            mirror(turned(each('0,100,450 0,360,450', pane(120, 130, [0, 0, 0])))),
        ],
    },
    cottage: {
        words: 'farmhouse',
        color: 'white',
        parts: () => [
            box('main', [760, 260, 480]),
            box('straw', [860, 250, 590], [0, 240, 0], { taper: [0.68, 0.12], round: 18 }),
            box('stone', [70, 200, 70], [-200, 370, 0]),
            entrance('green', [0, 0, 240], 90),
            mirror(pane(110, 90, [230, 100, 240], 'walnut'), turned(pane(90, 90, [0, 100, 380], 'walnut'))),
        ],
    },
    cabin: {
        words: 'log cabin, lodge',
        color: 'oak',
        parts: () => [
            box('main-', [500, 250, 400]),
            row(
                7,
                [0, 35, 0],
                ends(rod('main', 19, '-285,19,200 285,19,200', { sides: 6 })),
                mirror(rod('main', 19, '250,30,-235 250,30,235', { sides: 6 })),
            ),
            gable('fir', 'main', [520, 150, 440], [0, 255, 0], 45),
            entrance('walnut', [-90, 0, 220], 90),
            pane(100, 80, [110, 110, 222]),
            box('stone', [70, 460, 90], [300, 0, 0], { taper: [0.7, 0.7] }),
        ],
    },
    hut: {
        words: 'roundhouse, hovel',
        color: 'sand',
        parts: () => [
            drum('main', 210, 200),
            lathe('straw', '270,175 262,195 150,305 156,310 20,430 26,462'),
            box('black', [90, 170, 30], [0, 0, 197]),
            mirror(box('bark', [14, 182, 36], [52, 0, 200])),
        ],
    },
    longhouse: {
        words: 'mead hall, viking hall',
        color: 'walnut',
        parts: () => [
            box('main', [700, 250, 1600]),
            turned(gable('olive', 'main+', [1600, 380, 700], [0, 250, 0], 60)),
            ends(
                mirror(beam('pine', 24, '410,215,868 -90,760,868')),
                box('black', [170, 230, 10], [0, 0, 800]),
                surround('pine', [206, 246, 24], 20, [0, 0, 802]),
            ),
            mirror(row(6, [0, 0, 290], beam('bark', 20, '450,0,-725 355,230,-725'))),
            mirror(disc('red', 42, 8, [220, 150, 800])),
        ],
    },
    barn: {
        words: 'stable',
        color: 'red',
        parts: () => [
            front('main', '-450,0 450,0 450,400 300,680 0,820 -300,680 -450,400', 1200),
            mirror(front('slate', '0,822 302,682 480,350 500,362 318,704 0,850', 1270)),
            surround('white', [380, 350, 16], 20, [0, 0, 604]),
            mirror(beam('white', 16, '-170,20,603 170,330,603')),
            pane(110, 120, [0, 500, 600]),
        ],
    },
    shed: {
        words: 'shack, outhouse',
        color: 'teal',
        parts: () => [
            box('main', [220, 200, 260]),
            turned(gable('iron', 'main', [260, 60, 220], [0, 200, 0], 16)),
            box('main-', [80, 186, 6], [-45, 2, 131]),
            beam('main+', 7, '-80,30,135 -12,30,135 -80,160,135 -12,160,135'),
            pane(50, 50, [55, 110, 130]),
        ],
    },
    shop: {
        words: 'store, storefront',
        color: 'brick',
        parts: () => [
            box('main', [700, 660, 600]),
            box('cream', [730, 30, 630], [0, 660, 0]),
            box('fir', [670, 350, 14], [0, 0, 302]),
            patch('pane', [410, 190], [-100, 60, 313]),
            entrance('pane', [220, 0, 311]),
            patch('cream', [360, 30], [0, 312, 313]),
            awning('red', 660, [0, 240, 309]),
            row(3, [210, 0, 0], pane(100, 150, [-210, 430, 300])),
        ],
    },
    townhouse: {
        words: 'brownstone, terraced house',
        color: 'clay',
        parts: () => [
            box('main', [600, 1020, 800]),
            box('cream', [630, 40, 830], [0, 1020, 0], { taper: [1.05, 1.04] }),
            entrance('navy', [-180, 72, 400]),
            times(4, (i) => box('stone', [170, 18, 130 - i * 30], [-180, i * 18, 465 - i * 15])),
            row(2, [180, 0, 0], pane(90, 170, [0, 130, 400])),
            row(2, [0, 300, 0], row(3, [180, 0, 0], pane(90, 170, [-180, 450, 400]))),
            box('main-', [120, 130, 60], [200, 1060, 0]),
        ],
    },
    'apartment-block': {
        words: 'apartment building, flats, hotel, building',
        color: 'sand',
        parts: () => [
            box('main', [1400, 1560, 1100]),
            box('main-', [1440, 40, 1140], [0, 1560, 0]),
            ends(windows(5, 4, [260, 300], [140, 170], [0, 380, 556])),
            mirror(turned(windows(3, 5, [320, 300], [130, 150], [0, 100, 706]))),
            mirror(row(4, [0, 300, 0], box('white', [220, 95, 90], [260, 340, 595])), pane(260, 150, [420, 90, 550])),
            entrance('pane', [0, 0, 552], 190),
            box('wine', [320, 20, 160], [0, 250, 630]),
            box('grey', [300, 180, 260], [-300, 1600, 0]),
        ],
    },
    skyscraper: {
        words: 'office tower, high rise',
        color: 'steel',
        parts: () => [
            box('main', [1800, 4600, 1800]),
            box('main', [1200, 1200, 1200], [0, 4600, 0]),
            cone('main-', 60, 900, [0, 5800, 0], { sides: 5 }),
            around(
                4,
                windows(3, 11, [560, 370], [480, 260], [0, 520, 920]),
                windows(1, 3, [0, 370], [1000, 240], [0, 4700, 620]),
                patch('pane', [900, 380], [0, 0, 920]),
            ),
        ],
    },
    warehouse: {
        words: 'factory, hangar',
        color: 'grey',
        parts: () => [
            box('main', [1800, 600, 1200]),
            row(3, [600, 0, 0], front('main-', '-300,600 300,600 300,820', 1230, [-600, 0, 0])),
            row(
                2,
                [560, 0, 0],
                box('yellow', [440, 400, 10], [-520, 0, 602]),
                box('steel', [400, 380, 24], [-520, 0, 602]),
            ),
            entrance('navy', [560, 0, 602]),
            windows(6, 1, [280, 0], [220, 80], [0, 470, 606]),
            drum('brick', 80, 1400, [990, 0, -400], { tip: 55 }),
        ],
    },
    church: {
        words: 'chapel',
        color: 'concrete',
        parts: () => {
            const lancet = (at, scale, paint = 'pane') =>
                front(paint, '-50,0 50,0 50,200 0,280 -50,200', 16, at, { scale });
            return [
                box('main', [800, 600, 1500]),
                turned(gable('slate', 'main', [1500, 400, 800], [0, 600, 0], 40)),
                box('main', [400, 1300, 400], [0, 0, 850]),
                cone('slate', 310, 700, [0, 1300, 850], { sides: 4 }),
                box('brass', [16, 170, 16], [0, 1980, 850]),
                box('brass', [90, 16, 16], [0, 2085, 850]),
                lancet([0, 0, 1050], [1.8, 1.2, 1], 'walnut'),
                disc('pane', 75, 10, [0, 620, 1050]),
                put([0, 0, 850], around(4, lancet([0, 980, 200], 0.85, 'black'))),
                mirror(turned(row(4, [340, 0, 0], lancet([-510, 200, 400], 1)))),
            ];
        },
    },
    'gas-station': {
        words: 'petrol station, filling station',
        color: 'red',
        parts: () => [
            box('main', [900, 70, 600], [0, 440, 0]),
            box('white', [910, 20, 610], [0, 465, 0]),
            box('concrete', [700, 15, 120]),
            mirror(
                box('white', [36, 425, 36], [290, 15, 0]),
                box('main', [80, 170, 46], [120, 15, 0], { round: 6 }),
                box('white', [60, 50, 52], [120, 118, 0]),
                rod('black', 3, '160,160,0 186,110,0 180,50,0 162,110,12'),
            ),
        ],
    },
};
