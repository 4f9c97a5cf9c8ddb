import { ball, box, drum, lathe, side } from '../kit/parts.js';

export default {
    box: {
        words: 'cube, block',
        color: 'concrete',
        parts: () => [box('main', [100, 100, 100], [0, 0, 0], { top: true })],
    },
    sphere: { words: 'orb', color: 'concrete', parts: () => [ball('main', 50, [0, 50, 0], { sides: 22 })] },
    cylinder: {
        words: 'tube',
        color: 'concrete',
        parts: () => [drum('main', 50, 100, [0, 0, 0], { sides: 26, top: true })],
    },
    cone: { color: 'concrete', parts: () => [lathe('main', '50,0 5,90 0,100', [0, 0, 0], { sides: 26 })] },
    plane: {
        words: 'flat, panel, card',
        color: 'concrete',
        parts: () => [box('main', [100, 2, 100], [0, 0, 0], { top: true })],
    },
    wedge: { words: 'slope', color: 'concrete', parts: () => [side('main', '-50,0 50,0 -50,100', 100)] },
};
