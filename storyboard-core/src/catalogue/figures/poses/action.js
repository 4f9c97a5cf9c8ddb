import { APART, GUARD, KNEELING, ON_BELLY, ON_KNEE, fist, gripping, palmOut, stride } from './limbPlacings.js';
import { AHEAD, BACK, DOWN, IN, UP, lift, plant, pose, press, reach, touch } from './notation.js';

const BRACED = stride(0.88, 0.3, 0.32, 18, 0.08);
const LUNGE = stride(0.78, 0.44, 0.58, 30, 0.06);
const SQUAT = plant([0.1, -0.4, 0.12], { heel: 24, splay: 18 });

export default [
    pose('fight-stance', 'Fists up', {
        hips: [6, -24, 0],
        spine: [8, 4, 0],
        head: [-4, 20, 0],
        arms: [{ ...GUARD, at: [-0.1, 0.04, 0.56] }, GUARD],
        legs: BRACED,
    }),
    pose('punch', 'Punch', {
        hips: [10, 12, 0],
        spine: [8, 26, 0],
        head: [-10, -34, 0],
        arms: [GUARD, fist([-0.16, 0.12, 1], { palm: DOWN, elbow: [1, -0.4, 0] })],
        legs: LUNGE,
    }),
    pose('kick', 'Kick', {
        hips: [-22, 14, 0],
        spine: [8, -10, 0],
        head: [14, 0, 0],
        arms: [GUARD, fist([0.45, -0.6, -0.3])],
        legs: [plant([-0.06, -0.97, -0.04], { splay: 30 }), lift([-0.04, 0.08, 0.98], { heel: 0, knee: UP })],
    }),
    pose('take-a-hit', 'Taking a hit', {
        hips: [-8, 0, 0],
        spine: [-22, -18, 6],
        head: [-20, -34, 10],
        arms: [reach([0.4, -0.1, 0.7], { shape: 'claw' }), reach([0.7, -0.45, 0.1], { shape: 'claw' })],
        legs: [plant([0.06, -0.9, 0.42], { heel: -24 }), plant([0.08, -0.9, -0.16])],
    }),
    pose('aim-pistol', 'Aiming a pistol', {
        hips: [4, -8, 0],
        spine: [4, 8, 0],
        head: [2, 0, 4],
        arms: [gripping([-0.27, 0.1, 0.9]), gripping([-0.27, 0.15, 0.94])],
        legs: stride(0.95, 0.16, 0.2, 0, 0.1),
    }),
    pose('aim-one-hand', 'Aiming, one hand', {
        hips: [0, 30, 0],
        spine: [0, 24, 0],
        head: [0, -50, 0],
        arms: [reach([0.1, -0.95, -0.12]), gripping([-0.08, 0.12, 1])],
        legs: APART,
    }),
    pose('aim-rifle', 'Aiming a rifle', {
        hips: [4, -32, 0],
        spine: [6, -12, 0],
        head: [6, 40, 10],
        arms: [
            gripping([-0.36, -0.04, 0.8], { fingers: [-0.6, 0.3, 1], palm: [-0.4, 1, 0], elbow: DOWN }),
            gripping([-0.12, -0.02, 0.52], { elbow: [1, -0.5, 0] }),
        ],
        legs: stride(0.94, 0.22, 0.24, 0, 0.08),
    }),
    pose('sword-ready', 'Sword at the ready', {
        hips: [6, -14, 0],
        spine: [2, 12, 0],
        arms: [
            gripping([-0.3, -0.62, 0.52], { fingers: [-0.2, -0.4, 1] }),
            gripping([-0.3, -0.48, 0.64], { fingers: [-0.2, -0.4, 1] }),
        ],
        legs: BRACED,
    }),
    pose('strike', 'Overhead strike', {
        hips: [0, -14, 0],
        spine: [-10, -14, 0],
        head: [10, 26, 0],
        arms: [fist([0.1, -0.25, 0.65]), gripping([0.2, 0.76, 0], { fingers: [0, 1, 0.3], elbow: [0.7, 0, 1] })],
        legs: LUNGE,
    }),
    pose('throw', 'Throw', {
        hips: [-4, -34, 0],
        spine: [-10, -26, 6],
        head: [4, 56, 0],
        arms: [
            reach([0, 0.2, 0.94], { palm: DOWN, shape: 'open' }),
            reach([0.35, 0.42, -0.5], { shape: 'claw', palm: [0, 0.4, 1], elbow: [0.6, -1, -0.4] }),
        ],
        legs: stride(0.88, 0.46, 0.26, 0, 0.06),
    }),
    pose('push', 'Push', {
        hips: [30, 0, 0],
        spine: [6, 0, 0],
        head: [-22, 0, 0],
        arms: palmOut([0.06, 0.08, 0.8]),
        legs: stride(0.78, 0.14, 0.66, 44),
    }),
    pose('pull', 'Pull', {
        hips: [-18, -14, 0],
        spine: [2, 0, 0],
        head: [16, 14, 0],
        arms: [gripping([-0.3, -0.46, 0.84]), gripping([-0.3, -0.46, 0.62])],
        legs: [plant([0.04, -0.8, 0.6], { heel: -24 }), plant([0.08, -0.8, 0.02], { splay: 30 })],
    }),
    pose('crouch', 'Crouch', {
        hips: [22, 0, 0],
        spine: [20, 0, 0],
        head: [-34, 0, 0],
        arms: reach([-0.08, -0.56, 0.52], { palm: DOWN, elbow: [1, -0.5, -0.3] }),
        legs: SQUAT,
    }),
    pose('pick-up', 'Picking up', {
        hips: [52, 0, 0],
        spine: [26, 14, 0],
        head: [-18, 0, 0],
        arms: [ON_KNEE, reach([-0.04, -0.97, 0.16], { shape: 'claw' })],
        legs: stride(0.66, 0.3, 0.14, 26, 0.06),
    }),
    pose('cower', 'Cower', {
        hips: [24, 0, 0],
        spine: [30, 0, 0],
        head: [14, 0, 0],
        shrug: 12,
        arms: touch('head', [0.055, 0.19, 0], [-0.6, 0.7, -0.4], [-0.3, -0.4, -1], { elbow: [0.3, -1, 0.6] }),
        legs: plant([0.08, -0.56, 0.16], { heel: 10 }),
    }),
    pose('doubled-over', 'Doubled over', {
        hips: [24, 0, 0],
        spine: [38, 0, 0],
        head: [-16, 0, 0],
        arms: { ...ON_BELLY, palm: [0, 0.7, -0.7] },
        legs: plant([0.08, -0.9, 0.16], { splay: -4 }),
    }),
    pose('fall', 'Falling back', {
        hips: [-40, 0, 0],
        spine: [4, 0, 0],
        head: [16, 0, 0],
        arms: [reach([0.55, 0.6, 0.3], { shape: 'open' }), reach([0.75, 0.1, -0.4], { shape: 'open', elbow: DOWN })],
        legs: [lift([0.06, -0.2, 0.9], { heel: 0 }), plant([0.04, -0.76, 0.56], { heel: -30 })],
    }),
    pose('landing', 'Landing', {
        hips: [44, 0, 0],
        spine: [30, 12, 0],
        head: [-48, -8, 0],
        arms: [reach([0.7, 0.2, -0.62], { shape: 'open', elbow: UP }), press([-0.06, 0.1], AHEAD, { elbow: BACK })],
        legs: [plant([0.16, -0.42, 0.28], { splay: 22 }), { ...KNEELING, at: [0.05, -0.42, -0.26] }],
    }),
    pose('open-door', 'Opening a door', {
        hips: [4, 6, 0],
        spine: [4, 10, 0],
        head: [4, -14, 0],
        arms: [reach([0.16, -0.95, -0.1]), gripping([-0.06, -0.6, 0.72], { palm: IN })],
        legs: stride(0.97, 0.18, 0.22),
    }),
];
