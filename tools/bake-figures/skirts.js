import { WAIST_ROWS } from './anatomy.js';
import { skirtsOf } from './tailoring.js';

// What hangs below the waist of some outfits.

function coat() {
    const tails = [
        [0.4, 0.255, 0.15, -0.18],
        [0.7, 0.225, 0.132, -0.16],
        [0.92, 0.188, 0.116, -0.137],
        [1.06, 0.148, 0.104, -0.098],
        [1.12, 0.13, 0.09, -0.09],
    ];
    const parting = (x, y, z) => x - (0.98 - y) * 0.12 + Math.max(0, -z) * 3;
    return skirtsOf(tails, { top: 1.06, hem: 0.5, pleat: 0.004, keep: [parting] });
}

function dress(figure) {
    const [[y, width, front, back]] = WAIST_ROWS[figure];
    const flare = [
        [0.42, 0.262, 0.115, -0.185],
        [0.7, 0.228, 0.12, -0.165],
        [0.94, 0.182, 0.112, -0.132],
        [y, width + 0.005, front + 0.005, back - 0.005],
        [y + 0.06, width - 0.01, front - 0.01, back],
    ];
    return skirtsOf(flare, { top: y, hem: 0.52, pleat: 0.011, triangles: [460, 56] });
}

function tunic() {
    const hanging = [
        [0.6, 0.232, 0.14, -0.16],
        [0.92, 0.184, 0.112, -0.134],
        [1.05, 0.146, 0.102, -0.098],
        [1.12, 0.13, 0.09, -0.09],
    ];
    return skirtsOf(hanging, { top: 1.035, hem: 0.68, triangles: [260, 40] });
}

export const SKIRTS = { coat, tunic, 'dress flat': () => dress('flat'), 'dress curved': () => dress('curved') };
