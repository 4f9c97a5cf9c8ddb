import { arc, ball, box, drum, each, lathe, mirror, plan, pointsOf, put, scatter, sheet, times } from '../kit/parts.js';

/** Uneven rings from 'radius,height' points, with a flat foot. */
const mound = (paint, profile, options) =>
    lathe(paint, profile, options?.at ?? [0, 0, 0], { rough: 0.2, facets: true, sides: 9, ...options });

const stone = (paint, [width, height, depth], at = [0, 0, 0], yaw = 0) =>
    mound(paint, '0.42,0 0.52,0.35 0.4,0.78 0.16,1', {
        at,
        scale: [width, height, depth],
        turn: [0, yaw, 0],
        sides: 7,
    });

const shore = (radiusX, radiusZ) =>
    times(14, (i) => arc([0, 0], [radiusX, radiusZ], 0, 360, 14)[i].map((value) => value * (0.85 + scatter(i) * 0.15)));

const vault = (width, height, z, seed) =>
    arc([0, 0], [width, height], 0, 180, 8).map(([x, y], i) => [
        x * (0.9 + scatter(seed + i) * 0.2),
        y * (0.9 + scatter(seed - i) * 0.2),
        z + (scatter(seed * i) - 0.5) * 60,
    ]);

const DUNE_CREST = '-450,0,70 -220,95,-40 40,165,-90 260,100,20 450,0,170';

// One whole wave from end to end, so that copies join side by side.
const swell = (z, height) => times(9, (i) => [i * 150 - 600, height, z + Math.sin((i * Math.PI) / 4) * 28]);

export default {
    rock: {
        words: 'stone',
        color: 'stone',
        sit: '0,48,0',
        parts: () => [stone('main', [90, 48, 70]), stone('main-', [30, 16, 26], [50, 0, 22], 40)],
    },
    boulder: {
        color: 'stone',
        parts: () => [
            stone('main', [240, 190, 200], [0, 0, 0], 70),
            stone('main-', [130, 90, 120], [115, 0, 50]),
            stone('main+', [60, 36, 56], [-100, 0, 85], 20),
        ],
    },
    pebbles: {
        words: 'stones, gravel',
        color: 'stone',
        parts: () =>
            times(7, (i) =>
                stone(
                    i % 2 ? 'main' : 'main-',
                    [14 + scatter(i) * 14, 7 + scatter(i) * 7, 18],
                    [Math.sin(i * 2.4) * i * 7, 0, Math.cos(i * 2.4) * i * 7],
                    i * 50,
                ),
            ),
    },
    'standing-stones': {
        words: 'megalith, stone circle, dolmen',
        color: 'stone',
        parts: () => [
            mirror(mound('main', '62,0 64,160 52,310', { at: [105, 0, 0], scale: [1, 1, 0.7], sides: 6 })),
            box('main+', [370, 66, 96], [0, 298, 0], { round: 14 }),
        ],
    },
    cliff: {
        words: 'rock face, crag',
        color: 'stone',
        parts: () =>
            times(5, (i) =>
                put(
                    {
                        at: [i * 230 - 460, 0, scatter(i) * 90],
                        turn: [0, i * 50, 0],
                        scale: [1, 0.75 + scatter(i + 4) * 0.3, 1],
                    },
                    mound(i % 2 ? 'main' : 'main-', '230,0 190,200 195,520 160,780', { sides: 7 }),
                    mound('olive', '165,765 110,810', { sides: 7 }),
                ),
            ),
    },
    cave: {
        words: 'cavern, grotto, cave mouth',
        color: 'stone',
        parts: () => [
            sheet(
                'main',
                [vault(520, 520, -100, 1), vault(470, 500, 200, 2), vault(350, 400, 360, 3), vault(250, 300, 350, 4)],
                { facets: true, shell: true },
            ),
            sheet('main', [vault(10, 10, -520, 6), vault(380, 380, -430, 5), vault(520, 520, -100, 1)], {
                facets: true,
                shell: true,
            }),
            sheet(
                'main-',
                [vault(250, 300, 350, 4), vault(330, 340, 50, 7), vault(280, 280, -300, 8), vault(5, 5, -400, 9)],
                { facets: true, shell: true },
            ),
            stone('main', [150, 110, 130], [330, 0, 390]),
            stone('main-', [110, 70, 100], [-310, 0, 400]),
        ],
    },
    stalagmites: {
        words: 'stalactites',
        color: 'linen',
        parts: () =>
            pointsOf('0,0,1 48,14,0.6 -40,22,0.45 14,44,0.3').map(([x, z, scale]) =>
                mound('main', '40,0 24,45 18,110 9,150 0,210', { at: [x, 0, z], scale, sides: 7 }),
            ),
    },
    hill: {
        words: 'mound, knoll',
        color: 'leaf',
        parts: () => [
            mound('main', '1000,0 760,110 520,270 260,370 0,400', { sides: 14, rough: 0.1 }),
            mound('main-', '560,0 380,130 160,220 0,235', { at: [620, 0, 480] }),
            stone('stone', [130, 90, 110], [-260, 60, 760]),
        ],
    },
    mountain: {
        words: 'peak',
        color: 'slate',
        parts: () => [
            mound('main+', '3000,0 1900,1000 1050,2200'),
            mound('white', '1120,2130 480,3000 0,3700'),
            mound('main', '1900,0 900,1100 0,2100', { at: [2200, 0, 500] }),
        ],
    },
    dune: {
        words: 'sand dune, snowdrift',
        color: 'sand',
        parts: () => [
            sheet('main', `-450,0,60 -260,0,-240 60,0,-330 340,0,-200 450,0,160 / ${DUNE_CREST}`, {
                smooth: true,
                shell: true,
            }),
            sheet('main-', `${DUNE_CREST} / -450,0,80 -220,0,70 40,0,50 260,0,120 450,0,180`, {
                smooth: true,
                shell: true,
            }),
        ],
    },
    pond: {
        words: 'lake, pool, puddle',
        color: 'water',
        parts: () => [
            plan('earth', shore(330, 240), 4, [0, 2, 0]),
            plan('main', shore(305, 218), 4, [0, 5, 0]),
            each('90,7,40 130,7,-10,0,0.7 -120,7,60', drum('leaf', 20, 2, [0, 0, 0], { sides: 7 })),
            stone('stone', [70, 36, 56], [-230, 0, -130]),
            stone('stone', [44, 22, 40], [-170, 0, -165]),
        ],
    },
    waves: {
        words: 'sea, ocean, surf, river, water',
        color: 'water',
        parts: () => [
            sheet('white', [swell(400, 0), swell(385, 6), swell(350, 6)]),
            sheet('main+', [swell(350, 6), swell(190, 8), swell(150, 34)]),
            sheet('white', [swell(150, 34), swell(152, 46), swell(118, 46)]),
            sheet('main', [
                swell(118, 46),
                swell(20, 8),
                swell(-130, 10),
                swell(-200, 36),
                swell(-290, 10),
                swell(-400, 4),
            ]),
        ],
    },
    cloud: {
        words: 'smoke, fog',
        color: 'white',
        parts: () =>
            pointsOf('0,130,0,130 -160,85,10,85 160,95,-10,95 60,70,90,70 -270,50,0,50').map(([x, y, z, radius]) =>
                ball('main', [radius * 1.2, radius, radius], [x, y, z], { sides: 10 }),
            ),
    },
};
