import {
    APART,
    AT_EASE,
    BEHIND_HEAD,
    CROSSED,
    ON_CHEST,
    ON_HIP,
    OVER_FACE,
    fist,
    gripping,
    palmOut,
    palmUp,
    stride,
} from './limbPlacings.js';
import { AHEAD, BACK, DOWN, HANGING, IN, UP, pose, reach, touch } from './notation.js';

const withRight = (id, name, arm, more) => pose(id, name, { arms: [HANGING, arm], legs: AT_EASE, ...more });

export default [
    withRight('talk', 'Talking', palmUp([0.18, -0.5, 0.52]), { head: [0, 0, 3] }),
    pose('explain', 'Explaining', {
        spine: [4, 0, 0],
        arms: [palmUp([0.2, -0.48, 0.54]), palmUp([0.24, -0.38, 0.56])],
        legs: AT_EASE,
    }),
    withRight('point', 'Pointing', reach([0.06, 0.08, 0.99], { shape: 'point', palm: [-0.6, -1, 0] }), {
        spine: [2, 14, 0],
        head: [0, -14, 0],
    }),
    withRight('wave', 'Waving', palmOut([0.55, 0.42, 0.2], { fingers: [0.25, 1, 0] }), {
        spine: [0, 0, -3],
        head: [0, 0, 5],
    }),
    withRight(
        'phone',
        'On the phone',
        touch('head', [0.108, 0.015, 0.05], [-0.05, 1, -0.45], IN, { elbow: [0.35, -1, 0.5] }),
        { head: [4, 0, 7] },
    ),
    pose('texting', 'Texting', {
        spine: [5, 0, 0],
        head: [28, 0, 0],
        arms: reach([-0.2, -0.38, 0.48], { fingers: [-0.5, 0.4, 1], palm: [-0.7, 1, -0.3] }),
        legs: AT_EASE,
    }),
    pose('shrug', 'Shrug', {
        shrug: 18,
        head: [0, 0, 12],
        arms: { ...palmUp([0.5, -0.36, 0.36]), fingers: [1, 0.1, 0.5], elbow: [-0.2, -1, -0.3] },
    }),
    withRight(
        'handshake',
        'Handshake',
        reach([-0.22, -0.52, 0.72], { fingers: [-0.1, -0.1, 1], palm: IN, shape: 'flat' }),
        { spine: [7, 10, 0], head: [-5, -10, 0], legs: stride(0.985, 0.1, 0.14, 8) },
    ),
    withRight('stop', 'Stop', palmOut([0, 0.1, 0.94]), { legs: APART }),
    pose('hands-up', 'Hands up', { shrug: 4, arms: palmOut([0.5, 0.46, 0.14]), legs: APART }),
    pose('cheer', 'Cheering', {
        spine: [-8, 0, 0],
        head: [-14, 0, 0],
        arms: fist([0.42, 0.88, 0.08], { palm: [-0.6, 0, 1], elbow: [1, 0, -0.2] }),
        legs: APART,
    }),
    pose('clap', 'Clapping', {
        arms: touch('chest', [0.018, 0.06, 0.32], [-0.1, 0.8, 1], IN, { shape: 'flat', elbow: [0.6, -1, 0] }),
        legs: AT_EASE,
    }),
    withRight('thumbs-up', 'Thumbs up', reach([0.08, -0.22, 0.66], { fingers: AHEAD, palm: IN, shape: 'thumbUp' })),
    withRight(
        'salute',
        'Salute',
        touch('head', [0.115, 0.095, 0.1], [-1, 0.6, 0], [-0.4, -1, 0.2], { shape: 'flat', elbow: [1, -0.2, 0.3] }),
        { legs: undefined },
    ),
    pose('facepalm', 'Facepalm', {
        spine: [6, 0, 0],
        head: [20, 0, 0],
        arms: [CROSSED[1], { ...OVER_FACE, at: [0.015, 0.06, 0.13], fingers: [-0.3, 1, 0.4] }],
        legs: AT_EASE,
    }),
    pose('weep', 'Weeping', { spine: [12, 0, 0], head: [16, 0, 0], shrug: 8, arms: OVER_FACE }),
    pose('scratch-head', 'Scratching head', {
        head: [8, 0, -8],
        arms: [ON_HIP, { ...BEHIND_HEAD, elbow: [1, 0.3, 0.6] }],
        legs: AT_EASE,
    }),
    withRight('hand-on-heart', 'Hand on heart', ON_CHEST, { head: [5, 0, 5] }),
    pose('plead', 'Pleading', {
        spine: [8, 0, 0],
        head: [-14, 0, 0],
        arms: touch('chest', [0.004, 0.17, 0.25], UP, IN, { shape: 'flat', elbow: [0.6, -1, 0.1] }),
    }),
    withRight(
        'drink',
        'Drinking',
        gripping([-0.14, 0.16, 0.34], { fingers: [-0.5, 0.7, 0.6], palm: [-1, 0, -0.6], elbow: [0.5, -1, 0.3] }),
        { head: [-8, 0, 0] },
    ),
    withRight(
        'look-out',
        'Shading eyes',
        touch('head', [0.025, 0.115, 0.15], [-1, 0.1, 0.1], DOWN, { shape: 'flat', elbow: [1, -0.4, 0.3] }),
        { spine: [8, 0, 0], head: [-12, 0, 0] },
    ),
    pose('bow', 'Bow', {
        hips: [28, 0, 0],
        spine: [18, 0, 0],
        head: [8, 0, 0],
        arms: [
            touch('spine', [0.02, 0, -0.13], IN, [0, 0.7, -0.7], { elbow: [1, 0.3, 0] }),
            touch('spine', [0, 0.06, 0.135], IN, BACK, { elbow: [1, -0.5, 0] }),
        ],
    }),
];
