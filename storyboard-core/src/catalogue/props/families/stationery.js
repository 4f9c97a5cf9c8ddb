import {
    beam,
    box,
    disc,
    drum,
    each,
    front,
    lathe,
    mirror,
    patch,
    plan,
    put,
    rod,
    row,
    scatter,
    times,
} from '../kit/parts.js';
import { BOOK_PAINTS, FACE_UP, surround } from './common.js';

const book = (paint, [width, height, depth], at, yaw = 0) =>
    put(
        { at, turn: [0, yaw, 0] },
        row(2, [0, height - 0.5, 0], box(paint, [width, 0.5, depth])),
        box(paint, [0.6, height - 1, depth], [0.3 - width / 2, 0.5, 0]),
        box('cream', [width - 1.2, height - 1, depth - 1.2], [0, 0.5, 0]),
    );

/** Lines of print on a page that lies flat. */
const print = (count, width, [x, y, z]) => row(count, [0, 0, 2.6], patch('grey', [width, 0.8], [x, y, z], FACE_UP));

export default {
    book: {
        words: 'notebook, diary, bible, journal',
        color: 'wine',
        grip: [-6, 2, 0],
        parts: () => [book('main', [16, 4, 23], [0, 0, 0]), patch('brass', [9, 4], [0, 4.3, -3], FACE_UP)],
    },
    'book-stack': {
        words: 'pile of books',
        color: 'navy',
        parts: () =>
            times(5, (i) =>
                book(
                    i ? BOOK_PAINTS[i + 1] : 'main',
                    [21 - i, 4.5, 28 - i * 1.5],
                    [0, i * 4.5, 0],
                    scatter(i) * 50 - 25,
                ),
            ),
    },
    'open-book': {
        words: 'ledger, menu',
        color: 'leather',
        grip: [0, 0, 8],
        parts: () => [
            box('main', [36, 0.6, 25]),
            mirror(front('cream', '0,0.6 17,0.6 16.5,2.6 4,2.6 0,1.4', 23), print(7, 10, [10, 2.9, -7.5])),
        ],
    },
    papers: {
        words: 'documents, folder, paperwork, report',
        color: 'sand',
        grip: [0, 0.5, 12],
        parts: () => [
            box('main', [25, 0.5, 33]),
            box('white', [21, 0.5, 29.7], [3, 0.5, 1], { turn: [0, -12, 0] }),
            box('white', [21, 0.4, 29.7], [0, 1, 0]),
            print(9, 15, [0, 1.7, -10]),
        ],
    },
    newspaper: {
        words: 'magazine',
        color: 'white',
        rests: 'back',
        grip: [14, 14, 0],
        parts: () => [
            box('main', [30, 40, 1.2]),
            patch('black', [25, 4], [0, 33, 0.9]),
            patch('slate', [12, 13], [-6.5, 17, 0.9]),
            row(6, [0, 2.4, 0], patch('grey', [11, 1], [7, 17, 0.9])),
            row(5, [0, 2.6, 0], mirror(patch('grey', [11.5, 1], [6.7, 3, 0.9]))),
        ],
    },
    letter: {
        words: 'envelope',
        color: 'cream',
        rests: 'back',
        grip: [9, 3, 0],
        parts: () => [
            box('main', [22, 13, 0.4]),
            front('main-', '-10.6,12.7 10.6,12.7 0,5', 0.3, [0, 0, 0.35]),
            disc('red', 1.6, 0.5, [0, 6, 0.4]),
        ],
    },
    map: {
        words: 'scroll, parchment, chart',
        color: 'cream',
        grip: [24, 2, 0],
        parts: () => [
            box('main', [48, 0.4, 34]),
            mirror(rod('main-', 2, '25,2,-18 25,2,18')),
            plan('olive', '-18,-10 -6,-13 2,-5 14,-8 17,4 6,12 -4,5 -15,9', 0.3, [0, 0.55, 0]),
            each('8,0.7,2,45 8,0.7,2,-45', box('red', [6, 0.3, 1.2])),
        ],
    },
    'photo-frame': {
        words: 'photograph, photo',
        color: 'brass',
        grip: [7, 8, 0],
        parts: () => [
            put(
                { turn: [-12, 0, 0] },
                surround('main', [16, 21, 1.5], 1.8),
                box('sky', [12.4, 17.4, 0.6], [0, 1.8, 0]),
                mirror(disc('pink', 1.9, 0.4, [2.7, 11.5, 0.3]), patch('navy', [4.6, 7.4], [2.7, 1.8, 0.6])),
            ),
            beam('black', 1, '0,14,-3.5 0,0.4,-10'),
        ],
    },
    pen: {
        words: 'pencil',
        color: 'navy',
        rests: 'back',
        grip: [0, 4, 0],
        parts: () => [
            lathe('steel', '0,0 0.55,2'),
            drum('main', 0.6, 12, [0, 2, 0]),
            box('brass', [0.3, 4.5, 0.4], [0, 9, 0.8]),
        ],
    },
};
