import { APART, AT_CHIN, AT_EASE, CLENCHED, CROSSED, ON_HIP } from './limbPlacings.js';
import { BACK, DOWN, HANGING, IN, lift, plant, pose, reach, touch } from './notation.js';

const EASY = { hips: [0, 0, 4], spine: [0, 0, -6], legs: AT_EASE };
const IN_POCKET = touch('hips', [0.135, -0.085, 0.05], [-0.35, -1, 0.1], [-0.6, 0, -0.8], {
    shape: 'flat',
    elbow: [0.7, 0, -1],
});

export default [
    pose('stand', 'Stand'),
    pose('stand-relaxed', 'Relaxed', {
        ...EASY,
        head: [0, 6, 4],
        arms: [reach([0.22, -0.94, 0.06]), reach([0.12, -0.94, 0.16])],
    }),
    pose('arms-crossed', 'Arms crossed', { spine: [-3, 0, 0], arms: CROSSED, legs: APART }),
    pose('hands-on-hips', 'Hands on hips', { spine: [-4, 0, 0], arms: ON_HIP, legs: APART }),
    pose('hand-on-hip', 'Hand on hip', { ...EASY, head: [0, -8, 6], arms: [ON_HIP, HANGING] }),
    pose('hands-in-pockets', 'Hands in pockets', { ...EASY, shrug: 4, head: [4, 0, 2], arms: IN_POCKET }),
    pose('hands-behind', 'Hands behind', {
        spine: [-4, 0, 0],
        arms: touch('hips', [0.015, -0.02, -0.16], [-0.8, -0.7, -0.1], BACK, { elbow: [1, 0, -0.7] }),
        legs: APART,
    }),
    pose('hands-clasped', 'Hands clasped', {
        head: [6, 0, 0],
        arms: [0.135, 0.16].map((ahead) =>
            touch('hips', [0.005, -0.02, ahead], [-0.7, -0.8, 0.1], BACK, { elbow: [1, 0, -0.4] }),
        ),
    }),
    pose('attention', 'At attention', {
        spine: [-5, 0, 0],
        head: [-2, 0, 0],
        arms: reach([0.09, -1, 0], { shape: 'fist', palm: IN, elbow: BACK }),
        legs: plant([-0.035, -1, 0], { splay: 20 }),
    }),
    pose('thinking', 'Thinking', { ...EASY, head: [6, -6, 6], arms: [CROSSED[1], AT_CHIN] }),
    pose('lean-on-wall', 'Leaning back', {
        hips: [-10, 0, 0],
        spine: [3, 0, 0],
        head: [8, 0, 0],
        arms: CROSSED,
        legs: [plant([0, -0.96, 0.27]), lift([0.02, -0.52, -0.06], { heel: 10 })],
    }),
    pose('lean-on-table', 'Leaning on a table', {
        hips: [26, 0, 0],
        spine: [14, 0, 0],
        head: [-26, 0, 0],
        shrug: 8,
        arms: reach([0.22, -0.94, 0.22], { fingers: [0.2, 0, 1], palm: DOWN, shape: 'open' }),
        legs: plant([0.08, -0.99, 0.04]),
    }),
    pose('dejected', 'Dejected', {
        spine: [20, 0, 0],
        hips: [-5, 0, 0],
        head: [30, 0, 0],
        shrug: -6,
        arms: reach([0.08, -0.98, 0.06]),
        legs: plant([0.02, -0.985, 0]),
    }),
    pose('squared-up', 'Squared up', {
        spine: [8, 0, 0],
        head: [4, 0, 0],
        shrug: 6,
        arms: CLENCHED,
        legs: plant([0.18, -0.96, 0], { splay: 16 }),
    }),
    pose('look-back', 'Looking back', { hips: [0, 14, 0], spine: [0, 40, 0], head: [0, 62, 0], legs: AT_EASE }),
];
