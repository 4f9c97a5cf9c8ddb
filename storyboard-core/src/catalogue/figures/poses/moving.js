import { KNEELING, fist, gripping, palmOut, stride, swinging } from './limbPlacings.js';
import { AHEAD, BACK, DOWN, IN, lift, plant, pose, press, reach } from './notation.js';

const stepping = (height, length) => [
    plant([-0.02, -height, length], { heel: -14 }),
    plant([-0.02, -height, -length * 1.15], { heel: 32 }),
];

export default [
    pose('walk', 'Walk', {
        hips: [2, -6, 0],
        spine: [0, 12, 0],
        head: [0, -6, 0],
        arms: [swinging(-0.26), swinging(0.34)],
        legs: stepping(0.955, 0.3),
    }),
    pose('stroll', 'Stroll', {
        hips: [0, -3, 2],
        spine: [-2, 5, -2],
        head: [2, 14, 0],
        arms: [swinging(-0.08), swinging(0.18)],
        legs: stepping(0.985, 0.17),
    }),
    pose('stride', 'Stride', {
        hips: [6, -9, 0],
        spine: [4, 18, 0],
        head: [-6, -9, 0],
        arms: [fist([0.14, -0.76, -0.46]), fist([0, -0.56, 0.56])],
        legs: stepping(0.91, 0.42),
    }),
    pose('jog', 'Jog', {
        hips: [6, 0, 0],
        spine: [2, 10, 0],
        head: [-6, -10, 0],
        arms: [fist([0.12, -0.62, 0.06]), fist([-0.06, -0.36, 0.46])],
        legs: [plant([-0.03, -0.95, 0.12]), lift([0, -0.66, -0.46])],
    }),
    pose('run', 'Run', {
        hips: [14, -6, 0],
        spine: [2, 18, 0],
        head: [-12, -12, 0],
        arms: [
            fist([0.12, -0.58, -0.36], { elbow: [0.2, 0.3, -1] }),
            fist([-0.08, -0.12, 0.56], { elbow: [0.2, -1, 0] }),
        ],
        legs: [lift([0, -0.66, 0.34], { heel: 5 }), plant([-0.02, -0.9, -0.52], { heel: 52 })],
    }),
    pose('sprint', 'Sprint', {
        hips: [30, -6, 0],
        spine: [4, 22, 0],
        head: [-26, -14, 0],
        arms: [
            reach([0.14, -0.3, -0.72], { shape: 'flat', elbow: [0.2, 1, -0.4] }),
            reach([-0.06, 0.1, 0.6], { shape: 'flat', elbow: [0.2, -1, 0.2] }),
        ],
        legs: [lift([0, -0.46, 0.2], { heel: 5 }), plant([-0.02, -0.82, -0.68], { heel: 62 })],
    }),
    pose('sneak', 'Sneak', {
        hips: [22, 0, 0],
        spine: [16, 0, 0],
        head: [-32, 12, 0],
        shrug: 10,
        arms: [0.48, 0.3].map((ahead) => reach([0.1, -0.3, ahead], { fingers: [0, -0.5, 1], palm: DOWN })),
        legs: [plant([0, -0.82, 0.48], { heel: 24 }), plant([0, -0.82, -0.12], { heel: 14 })],
    }),
    pose('climb-stairs', 'Up the stairs', {
        hips: [10, 0, 0],
        head: [-14, 0, 0],
        arms: [swinging(-0.2), swinging(0.42)],
        legs: [plant([0, -0.74, 0.34]), plant([0, -1, -0.12], { heel: 16 })],
    }),
    pose('climb', 'Climb a ladder', {
        head: [-26, 0, 0],
        arms: [0.12, 0.76].map((up) => gripping([0.02, up, 0.55], { fingers: [0, 1, 0.6], palm: AHEAD })),
        legs: [plant([0.03, -0.58, 0.3]), plant([0.03, -0.98, 0.16])],
    }),
    pose('leap', 'Leap', {
        hips: [10, 0, 0],
        spine: [-10, 10, 0],
        arms: [reach([0.5, -0.1, -0.8], { shape: 'open' }), reach([0.15, 0.6, 0.74], { shape: 'open' })],
        legs: [lift([0, -0.32, 0.72]), lift([0, -0.74, -0.66], { heel: 50 })],
    }),
    pose('crawl', 'Crawl', {
        hips: [76, 0, 0],
        spine: [2, 0, 0],
        head: [-50, 0, 0],
        arms: [press([0.05, 0.22]), press([0.05, -0.05])].map((arm) => ({ ...arm, elbow: BACK })),
        legs: [
            { ...KNEELING, at: [0.03, -0.465, -0.58] },
            { ...KNEELING, at: [0.03, -0.465, -0.32] },
        ],
    }),
    pose('back-away', 'Backing away', {
        hips: [-4, -12, 0],
        spine: [-8, 6, 0],
        head: [10, 6, 0],
        shrug: 8,
        arms: [palmOut([0.06, -0.14, 0.62]), palmOut([0.12, -0.2, 0.44])],
        legs: stride(0.94, 0.26, 0.26, 14, 0.04),
    }),
    pose('carry', 'Carrying a box', {
        hips: [-3, 0, 0],
        spine: [-6, 0, 0],
        head: [8, 0, 0],
        arms: reach([0.06, -0.62, 0.52], { fingers: AHEAD, palm: [-1, 0.6, 0], shape: 'flat' }),
        legs: stepping(0.97, 0.22),
    }),
    pose('dance', 'Dance', {
        hips: [0, 14, 9],
        spine: [-4, -16, -16],
        head: [-8, -14, 0],
        arms: [
            reach([0.55, -0.5, 0.2], { palm: DOWN, shape: 'open' }),
            reach([0.42, 0.86, 0.1], { palm: IN, shape: 'point', elbow: [1, 0, 0] }),
        ],
        legs: [plant([0, -0.95, 0]), plant([0.32, -0.95, 0.08], { heel: 38, splay: 30 })],
    }),
];
