import {
    around,
    ball,
    beam,
    box,
    corners,
    disc,
    drum,
    hoop,
    lathe,
    limb,
    mirror,
    pad,
    patch,
    put,
    rod,
    row,
    sheet,
    spokes,
    times,
} from '../kit/parts.js';
import { FLAT, tripod, wheel } from './common.js';

const stand = (height) => [tripod('iron', 42, 42), rod('steel', 1.6, `0,30,0 0,${height},0`)];

const cineCamera = (y) =>
    put(
        [0, y, 0],
        box('main', [16, 19, 30], [0, 0, -4], { round: 1.5 }),
        disc('iron', 5.5, 16, [0, 9, 11]),
        lathe('main', '8,0 16,11 14.5,11 6,2', [0, 9, 24], { ...FLAT, sides: 4, scale: [1.15, 1, 0.8] }),
        rod('steel', 1.2, '0,19,-12 0,26,-11 0,26,8'),
        rod('main', 2.4, '11,15,2 11,15,-18'),
        box('slate', [13, 13, 7], [0, 3, -22]),
        disc('signal', 1, 1, [5, 16.5, 11]),
    );

export default {
    'film-camera': {
        words: 'movie camera, cinema camera, tripod',
        color: 'black',
        parts: () => [
            tripod('grey', 126, 52, 2),
            drum('iron', 7, 12, [0, 122, -1]),
            rod('iron', 1, '6,128,-4 16,116,-48'),
            cineCamera(134),
        ],
    },
    'photo-camera': {
        words: 'stills camera',
        color: 'black',
        grip: [-6, 4, 0],
        parts: () => [
            box('main', [14, 8, 5.5], [0, 0, 0], { round: 0.8 }),
            box('steel', [13.6, 1.6, 5], [0, 8, 0]),
            box('steel', [5, 2.4, 4.6], [0, 9.6, 0], { taper: [0.6, 0.7] }),
            disc('iron', 3.5, 7, [0, 4.2, 2.5]),
            disc('sky', 2.6, 0.4, [0, 4.2, 9.5]),
            drum('red', 0.8, 0.8, [-5, 9.6, 0]),
        ],
    },
    'camera-dolly': {
        words: 'dolly track',
        color: 'black',
        moves: true,
        sit: '0,72,-38',
        parts: () => [
            mirror(rod('steel', 2.2, '31,6,-150 31,6,150')),
            row(6, [0, 0, 56], box('pine', [84, 4, 9], [0, 0, -140])),
            put([0, 8, 0], corners(wheel(7, 5, [31, 42]))),
            box('slate', [72, 8, 116], [0, 23, 0]),
            drum('steel', 7, 84, [0, 31, 22]),
            lathe('main', '2.5,31 2.5,66 16,67 16,72', [0, 0, -38]),
            rod('steel', 1.5, '26,30,-56 26,104,-72 -26,104,-72 -26,30,-56'),
            put([0, 0, 22], cineCamera(115)),
        ],
    },
    'camera-crane': {
        words: 'jib',
        color: 'black',
        parts: () => [
            tripod('grey', 150, 80, 3.5),
            beam('iron', 11, '0,105,-120 0,300,380', { shell: true }),
            rod('steel', 0.8, '0,110,-118 0,205,0 0,304,376', { shell: true }),
            rod('steel', 2, '0,150,0 0,205,0'),
            rod('main', 20, '-18,102,-118 18,102,-118'),
            beam('iron', 5, '0,300,376 0,276,376'),
            put([0, 0, 384], cineCamera(250)),
        ],
    },
    'film-light': {
        words: 'fresnel, studio light',
        color: 'blue',
        parts: () => [
            stand(160),
            rod('iron', 1.2, '-18,184 -18,162 18,162 18,184'),
            disc('main', 15, 30, [0, 184, -16]),
            disc('lamp', 12.5, 1, [0, 184, 14]),
            put([0, 184, 14], spokes(4, box('black', [24, 16, 0.6], [0, 14, 0], { turn: [50, 0, 0] }))),
        ],
    },
    softbox: {
        words: 'soft light',
        color: 'black',
        parts: () => [
            stand(170),
            box('main', [16, 42, 16], [0, 175, -10], { ...FLAT, taper: [4.4, 5.6] }),
            patch('lamp', [65, 84], [0, 133, 32.8]),
        ],
    },
    'c-stand': {
        name: 'C-stand',
        words: 'grip stand',
        color: 'black',
        parts: () => [
            around(3, rod('steel', 1.4, '0,22,0 0,22,30 0,0,38')),
            rod('steel', 1.6, '0,14,0 0,195,0'),
            rod('steel', 1, '-30,186,0 100,200,0'),
            ball('iron', 4, [0, 189, 0], { sides: 6 }),
            box('main', [72, 58, 1.5], [62, 137, 0], { turn: [0, 0, 6] }),
            pad('orange', [26, 10, 22], [0, 20, 20]),
        ],
    },
    reflector: {
        words: 'bounce board',
        color: 'white',
        parts: () => [
            stand(120),
            put(
                { at: [0, 145, 6], turn: [-18, 0, 0] },
                hoop('black', 52, 1.6),
                disc('main+', 51, 1, [0, 0, -0.5], { sides: 14 }),
            ),
        ],
    },
    'boom-microphone': {
        words: 'boom pole, boom mic',
        color: 'grey',
        rests: 'side',
        grip: [0, 40, 0],
        parts: () => [
            limb('black', '0,0,0,1.7 0,120,0,1.5 0,240,0,1'),
            limb('main', '0,236,-14,2 0,238,-10,6 0,248,24,6 0,250,29,2'),
        ],
    },
    microphone: {
        words: 'mic, mic stand',
        color: 'black',
        parts: () => [
            lathe('main', '14,0 13,2 1.2,4 1,146'),
            limb('main', '0,144,6,1.1 0,153,-8,1.7'),
            ball('steel', 3, [0, 154.5, -10.5]),
        ],
    },
    clapperboard: {
        words: 'clapper',
        color: 'black',
        grip: [13, 8, 0],
        parts: () => [
            box('main', [28, 20, 1]),
            row(3, [0, 5, 0], patch('white', [24, 0.6], [0, 4, 0.8])),
            [0, 20].map((roll) =>
                put(
                    { at: [-14, roll ? 23.2 : 20, 0], turn: [0, 0, roll] },
                    times(7, (i) => box(i % 2 ? 'white' : 'main', [4, 3, 1.4], [2 + i * 4, 0, 0])),
                ),
            ),
        ],
    },
    'directors-chair': {
        name: 'Director’s chair',
        color: 'black',
        sit: '0,60,0',
        parts: () => [
            corners(beam('pine', 3.4, '25,1,20 -24,57,17')),
            box('main', [48, 2, 40], [0, 58, 0]),
            mirror(
                box('pine', [3.4, 54, 3.4], [26, 56, -19]),
                box('pine', [3.4, 22, 3.4], [26, 56, 18]),
                box('pine', [5, 2.4, 46], [26, 78, 1]),
                box('pine', [4, 3, 48], [25, 0, 0]),
            ),
            box('main', [57, 18, 4.6], [0, 90, -19]),
            patch('white', [28, 4], [0, 97, -16]),
        ],
    },
    'green-screen': {
        words: 'chroma key, cyclorama',
        color: 'leaf',
        parts: () => [
            sheet(
                'main+',
                [-150, 150].map((x) => [
                    [x, 250, 3],
                    [x, 50, 3],
                    [x, 14, 16],
                    [x, 1.5, 50],
                    [x, 1.5, 150],
                ]),
                { shell: true },
            ),
            rod('iron', 3, '-165,252,0 165,252,0'),
            mirror(put([162, 0, 0], stand(252))),
        ],
    },
    'apple-box': {
        color: 'pine',
        sit: '0,20,0',
        parts: () => [
            box('main', [51, 20, 30], [0, 0, 0], { round: 0.6, top: true }),
            box('bark', [52, 4, 11], [0, 10, 0]),
            patch('main-', [22, 6], [0, 7, 15.6]),
        ],
    },
    megaphone: {
        words: 'bullhorn, loudhailer',
        color: 'white',
        grip: [0, 5, -8],
        parts: () => [
            lathe('main', '4.5,0 4.5,10 6,18 11.5,31 10.6,31 3,16', [0, 15, -16], FLAT),
            disc('red', 5, 8, [0, 15, -18]),
            box('black', [3, 12, 4], [0, 0, -8]),
        ],
    },
};
