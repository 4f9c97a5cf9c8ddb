import { AHEAD, BACK, DOWN, IN, UP, plant, reach, touch } from './notation.js';

// Arms and legs that several poses share.

export const ON_HIP = touch('hips', [0.165, 0.055, 0.025], [-0.35, -0.55, 0.75], [-1, -0.2, -0.3], {
    elbow: [1, 0, -0.35],
});
export const ON_THIGH = touch('Thigh', [0, -0.25, 0.083], [-0.1, -0.15, 1], DOWN);
export const ON_KNEE = touch('Thigh', [0.005, -0.37, 0.072], [-0.2, -0.45, 1], [0, -1, -0.4], { elbow: [1, 0, -0.6] });
export const ON_CHEST = touch('chest', [-0.02, 0.11, 0.14], [-1, 0.5, 0], BACK, { shape: 'flat', elbow: [0.7, -1, 0] });
export const ON_BELLY = touch('spine', [0.04, 0.02, 0.125], [-1, -0.3, 0.15], BACK, { elbow: [1, 0, -0.4] });
export const AT_CHIN = touch('head', [0.01, -0.085, 0.115], [-0.35, 1, 0], [-0.4, 0, -1], {
    shape: 'grip',
    elbow: [0.1, -1, 0.3],
});
export const OVER_FACE = touch('head', [0.042, 0.025, 0.118], [-0.12, 1, 0.45], [-0.35, 0.4, -1], {
    shape: 'flat',
    elbow: [0.15, -1, 0.2],
});
export const BEHIND_HEAD = touch('head', [0.05, 0.07, -0.095], [-1, 0.3, -0.2], AHEAD, { elbow: [1, 0.5, 0.15] });
export const GUARD = reach([-0.08, 0.05, 0.42], { shape: 'fist', palm: [-1, 0, -0.4], elbow: [0.2, -1, 0] });
export const CLENCHED = reach([0.25, -0.9, 0.1], { shape: 'fist', elbow: [0.6, 0, -1] });

export const CROSSED = [
    touch('chest', [-0.13, 0.035, 0.135], [-1, 0.25, -0.45], [0.3, 0, -1], { elbow: [0.7, -0.8, 0.6] }),
    touch('chest', [-0.11, -0.035, 0.125], [-1, 0, -0.4], [0.3, 0.2, -1], { elbow: [0.7, -0.8, 0.3] }),
];

export const palmUp = (at) =>
    reach(at, { fingers: [0.5, 0.1, 1], palm: [-0.3, 1, 0], shape: 'open', elbow: [0.1, -1, -0.4] });
export const palmOut = (at, more) =>
    reach(at, { fingers: UP, palm: AHEAD, shape: 'open', elbow: [0.6, -1, 0], ...more });
export const onTable = (at) => reach(at, { fingers: [-0.35, 0, 1], palm: DOWN, elbow: [0.7, -1, -0.2] });
export const fist = (at, more) => reach(at, { shape: 'fist', ...more });
export const gripping = (at, more) => reach(at, { shape: 'grip', fingers: AHEAD, palm: IN, ...more });
export const swinging = (ahead) => reach([0.14, -Math.sqrt(0.9 - ahead * ahead), ahead], { elbow: [0.2, -0.3, -1] });

export const CARRYING = gripping([0.12, -0.56, 0.5]);
export const HOLDING_UP = gripping([0.34, -0.06, 0.4], { elbow: [0.3, -1, 0] });

export const APART = plant([0.13, -0.985, 0], { splay: 14 });
export const AT_EASE = [plant([-0.04, -0.99, 0]), plant([0.17, -0.99, 0.1], { splay: 24, heel: 6 })];
export const SEATED = plant([0.05, -0.51, 0.52]);
export const KNEELING = plant([0.03, -0.48, -0.47], { heel: 75, splay: 0, knee: AHEAD });
export const CROSS_LEGGED = { at: [-0.24, -0.03, 0.36], heel: 30, knee: [1, 0.28, 0.2] };

/** One foot ahead and one behind, with the hips `height` of a leg above the ankles. */
export const stride = (height, ahead, behind, heel = 20, out = 0) => [
    plant([out, -height, ahead]),
    plant([out, -height, -behind], { heel, splay: out ? 30 : 6 }),
];
