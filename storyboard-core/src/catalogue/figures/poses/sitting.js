import {
    AT_CHIN,
    BEHIND_HEAD,
    CROSSED,
    CROSS_LEGGED,
    KNEELING,
    ON_KNEE,
    ON_THIGH,
    OVER_FACE,
    SEATED,
    gripping,
    onTable,
} from './limbPlacings.js';
import { BACK, DOWN, IN, UP, lift, plant, pose, press, reach, touch } from './notation.js';

const onChair = (id, name, more) => pose(id, name, { needsChair: true, legs: SEATED, arms: ON_THIGH, ...more });
const FORWARD = { hips: [14, 0, 0], spine: [30, 0, 0], legs: plant([0.13, -0.51, 0.46], { splay: 16 }) };
const RECLINED = { hips: [-24, 0, 0], spine: [8, 0, 0], head: [12, 0, 0] };

export default [
    onChair('sit', 'Sit', { hips: [-5, 0, 0], spine: [7, 0, 0] }),
    onChair('sit-forward', 'Leaning forward', {
        ...FORWARD,
        head: [-32, 0, 0],
        arms: reach([-0.24, -0.55, 0.42], { fingers: [-0.5, 0, 1], palm: IN, shape: 'grip', elbow: [0.5, -1, -0.3] }),
    }),
    onChair('sit-table', 'At a table', { spine: [14, 0, 0], head: [-10, 0, 0], arms: onTable([-0.08, -0.42, 0.58]) }),
    onChair('sit-legs-crossed', 'Legs crossed', {
        hips: [-10, 0, 0],
        spine: [8, 0, 0],
        legs: [plant([-0.1, -0.51, 0.5]), lift([-0.27, -0.27, 0.63], { knee: [-0.25, 1, 0.6] })],
        arms: [ON_THIGH, ON_KNEE],
    }),
    onChair('sit-arms-crossed', 'Sitting, arms crossed', {
        hips: [-12, 0, 0],
        spine: [6, 0, 0],
        head: [6, 0, 0],
        arms: CROSSED,
    }),
    onChair('sit-back', 'Lounging', {
        ...RECLINED,
        arms: BEHIND_HEAD,
        legs: plant([0.1, -0.5, 0.8], { heel: -22, splay: 18 }),
    }),
    onChair('sit-thinking', 'Chin in hand', { ...FORWARD, head: [-24, 0, 4], arms: [ON_KNEE, AT_CHIN] }),
    onChair('sit-despair', 'Head in hands', {
        ...FORWARD,
        spine: [36, 0, 0],
        head: [10, 0, 0],
        arms: { ...OVER_FACE, fingers: [-0.1, 0.5, 1], palm: [-0.35, 1, -0.5] },
    }),
    onChair('sit-reading', 'Reading', {
        spine: [8, 0, 0],
        head: [24, 0, 0],
        arms: reach([-0.06, -0.44, 0.5], { fingers: [-0.1, 0.6, 1], palm: [-1, 0.6, -0.3], shape: 'flat' }),
    }),
    onChair('drive', 'Driving', {
        hips: [-16, 0, 0],
        spine: [8, 0, 0],
        head: [6, 0, 0],
        arms: gripping([-0.02, -0.14, 0.84], { fingers: [-0.1, 0.4, 1] }),
        legs: plant([0.05, -0.38, 0.78], { heel: -28 }),
    }),
    onChair('ride', 'Riding', {
        isAstride: true,
        spine: [8, 0, 0],
        head: [-6, 0, 0],
        arms: gripping([-0.12, -0.56, 0.6]),
        legs: plant([0.3, -0.74, 0.16], { splay: 20, knee: [0.7, 0, 1] }),
    }),
    onChair('ride-bike', 'Riding a bike', {
        isAstride: true,
        hips: [14, 0, 0],
        spine: [26, 0, 0],
        head: [-32, 0, 0],
        arms: gripping([0.14, -0.64, 0.54], { fingers: [0, -0.3, 1], palm: [0, -1, -0.3] }),
        legs: plant([0.16, -0.7, 0.2], { knee: [0.25, 0, 1] }),
    }),
    pose('sit-floor', 'Cross-legged', {
        hips: [-10, 0, 0],
        spine: [20, 0, 0],
        head: [-8, 0, 0],
        arms: reach([0.2, -0.8, 0.36], { fingers: [0.3, -0.4, 1], palm: DOWN }),
        legs: [CROSS_LEGGED, { ...CROSS_LEGGED, at: [-0.24, -0.03, 0.5] }],
    }),
    pose('sit-hug-knees', 'Hugging knees', {
        hips: [-24, 0, 0],
        spine: [42, 0, 0],
        head: [-4, 0, 0],
        arms: touch('Shin', [-0.03, -0.13, 0.075], [-1, 0, 0.3], BACK, { elbow: [1, 0, 0] }),
        legs: plant([0, 0.02, 0.48], { knee: UP }),
    }),
    pose('sit-legs-out', 'Legs stretched out', {
        hips: [-40, 0, 0],
        spine: [10, 0, 0],
        head: [22, 0, 0],
        shrug: 8,
        arms: press([0.18, -0.3], [0.8, 0, -0.6], { elbow: BACK }),
        legs: [lift([0.06, -0.02, 0.995]), plant([0.06, 0.02, 0.62], { knee: UP })],
    }),
    pose('kneel', 'Kneeling', { head: [6, 0, 0], legs: KNEELING }),
    pose('kneel-one', 'On one knee', {
        spine: [10, 0, 0],
        head: [-8, 0, 0],
        arms: [ON_KNEE, reach([0.17, -0.96, 0])],
        legs: [plant([0.05, -0.475, 0.5]), KNEELING],
    }),
];
