import { around, ball, box, drum, lathe, limb, lump, pointsOf, put, rod, times } from '../kit/parts.js';
import { SMOOTH, TOP, fronds } from './common.js';

/** Clumps of leaves at 'x,y,z,radius', the higher ones lighter. */
const crown = (clumps, squash = 0.8) =>
    pointsOf(clumps).map(([x, y, z, radius], i) =>
        lump(['main', 'main-', 'main+'][i % 3], [radius, radius * squash, radius], [x, y, z], {
            facets: true,
            sides: 8,
            turn: [0, i * 50, 0],
        }),
    );

const trunk = (paint, radius, height) =>
    limb(
        paint,
        `0,0,0,${radius * 1.6} 0,${radius * 1.5},0,${radius * 1.05} 4,${height * 0.6},0,${radius * 0.85} -4,${height},0,${radius * 0.6}`,
        { sides: 7 },
    );
const bough = (path) => limb('bark', path, { sides: 5 });

export default {
    tree: {
        words: 'maple, street tree',
        color: 'leaf',
        parts: () => [
            trunk('bark', 17, 330),
            bough('0,200,0,10 70,290,20,7 100,360,20,4'),
            bough('0,220,0,9 -90,340,-10,4'),
            crown('110,380,40,110 -20,370,-90,120 0,500,0,130 -115,390,30,105 90,420,-80,95 -10,400,100,100'),
        ],
    },
    'oak-tree': {
        words: 'oak',
        color: 'green',
        parts: () => [
            trunk('bark', 42, 420),
            around(3, bough('0,240,0,26 20,360,130,19 0,470,260,9'), bough('0,50,20,22 20,12,70,12 30,4,110,3')),
            crown(
                '0,540,250,190 220,520,-130,200 0,740,0,220 -230,540,-130,195 -220,590,130,160 0,600,-250,170 220,620,130,170',
                0.72,
            ),
        ],
    },
    'pine-tree': {
        words: 'pine, fir, conifer, spruce',
        color: 'fir',
        parts: () => [
            trunk('bark', 17, 260),
            times(6, (i) =>
                lathe(
                    i % 2 ? 'main+' : 'main',
                    `20,30 ${205 - i * 30},0 ${i < 5 ? 50 - i * 8 : 0},${200 - i * 8}`,
                    [0, 170 + i * 112, 0],
                    { sides: 9, facets: true, turn: [3, i * 65, 0] },
                ),
            ),
        ],
    },
    'birch-tree': {
        words: 'birch, aspen',
        color: 'leaf',
        parts: () => [
            trunk('white', 11, 560),
            times(6, (i) => box('black', [9, 3, 20], [i % 2 ? 6 : -3, 40 + i * 45, 0], { turn: [0, i * 60, 0] })),
            limb('white', '2,280,0,6 60,430,10,3'),
            crown('60,470,20,70 -50,440,-20,72 0,640,0,75 -30,540,45,66 30,560,-45,66', 1.3),
        ],
    },
    'palm-tree': {
        words: 'palm, coconut tree',
        color: 'leaf',
        parts: () => [
            limb('tan', '0,0,0,24 0,30,0,18 25,250,0,14 80,480,0,12 110,600,0,13', SMOOTH),
            fronds('main-', 6, 240, 32, 30, [110, 595, 0]),
            fronds('main', 7, 210, 30, 115, [110, 600, 0]),
            put([110, 580, 0], around(3, ball('bark', 13, [0, 0, 18], { sides: 5 }))),
        ],
    },
    'willow-tree': {
        words: 'willow',
        color: 'leaf',
        parts: () => [
            trunk('bark', 30, 440),
            crown('0,520,0,190', 0.55),
            around(7, limb('main', '0,560,60,40 0,520,190,62 0,370,260,56 0,130,270,6', { sides: 5, facets: true })),
        ],
    },
    cypress: {
        words: 'poplar',
        color: 'fir',
        parts: () => [
            trunk('bark', 12, 100),
            lathe('main', '25,60 66,130 76,230 68,340 52,450 30,560 0,660', [0, 0, 0], {
                rough: 0.15,
                facets: true,
                sides: 9,
            }),
        ],
    },
    'dead-tree': {
        words: 'bare tree',
        color: 'bark',
        parts: () => [
            trunk('main', 22, 330),
            times(5, (i) =>
                put(
                    { at: [0, 170 + i * 38, 0], turn: [0, i * 140, 0], scale: 1 - i * 0.06 },
                    limb('main', '0,0,0,12 10,55,70,8 -10,140,110,5 10,220,160,0', { sides: 5 }),
                    limb('main', '10,55,70,6 50,75,140,4 60,120,200,0', { sides: 4 }),
                ),
            ),
        ],
    },
    'tree-stump': {
        words: 'stump',
        color: 'bark',
        sit: '0,46,0',
        parts: () => [
            lathe('main', '36,0 28,14 26,45'),
            drum('pine', 23, 1, [0, 45, 0], TOP),
            drum('oak', 11, 0.6, [0, 46, 0]),
            around(5, limb('main', '0,18,20,10 4,7,40,7 8,2,58,2', { sides: 5 })),
        ],
    },
    log: {
        words: 'fallen tree',
        color: 'bark',
        sit: '-50,44,0 50,44,0',
        parts: () => [
            limb('main', '-130,23,0,23 0,22,3,22 130,21,0,20'),
            rod('pine', 18, '-131,23,0 -100,23,0'),
            rod('pine', 16, '100,21,0 131,21,0'),
            limb('main', '85,30,-5,8 104,66,-22,5'),
            lump('olive', [30, 8, 14], [-85, 40, -4], { sides: 6 }),
        ],
    },
    bush: {
        words: 'shrub, undergrowth',
        color: 'green',
        parts: () => [crown('35,36,10,44 -38,34,0,42 0,62,-8,48 -4,28,36,34')],
    },
    hedge: {
        color: 'green',
        parts: () => [
            box('main', [240, 120, 70], [0, 0, 0], { round: 14 }),
            crown('-80,98,0,42 -25,100,0,42 30,98,0,43 84,100,0,40', 0.7),
        ],
    },
};
