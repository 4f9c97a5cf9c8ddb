import { BEHIND_HEAD, ON_BELLY, ON_CHEST } from './limbPlacings.js';
import { AHEAD, BACK, IN, lift, plant, pose, press, reach, touch } from './notation.js';

// Each is described upright, then tilted down with the feet ahead.
const FACE_UP = [-90, 0, 0];
const FACE_DOWN = [90, 180, 0];
const ON_SIDE = [0, 90, -90];

const PILLOWING = { fingers: [0, 1, 0.3], palm: IN, shape: 'flat' };

const STRAIGHT = lift([0.05, -0.995, -0.055], { heel: 28, splay: 20 });
const TOES_BACK = lift([0.06, -0.99, 0.07], { heel: 68, knee: AHEAD });
const BY_SIDE = reach([0.24, -0.95, -0.14], { palm: BACK, elbow: [1, 0, -0.2] });
const KNEE_UP = lift([0.04, -0.62, -0.04], { heel: 48, knee: AHEAD });
const onBack = (id, name, more) => pose(id, name, { tilt: FACE_UP, legs: STRAIGHT, arms: BY_SIDE, ...more });

export default [
    onBack('lie-back', 'On the back'),
    onBack('lie-asleep', 'Asleep', {
        head: [0, 38, 0],
        arms: [ON_BELLY, ON_CHEST].map((arm) => ({ ...arm, elbow: [1, -0.4, -0.3] })),
    }),
    onBack('lie-relaxed', 'Hands behind head', {
        head: [20, 0, 0],
        arms: { ...BEHIND_HEAD, elbow: [1, 0.4, 0.3] },
        legs: [STRAIGHT, KNEE_UP],
    }),
    onBack('lie-sprawled', 'Sprawled', {
        head: [0, -45, 0],
        arms: [
            [0.8, 0.42, -0.15],
            [0.86, -0.42, -0.15],
        ].map((at) => reach(at, { palm: AHEAD, elbow: [0.3, -1, 0] })),
        legs: [lift([0.3, -0.95, -0.055], { splay: 40 }), lift([0.14, -0.84, -0.06], { knee: [1, 0, 0.25] })],
    }),
    onBack('lie-propped', 'Propped on elbows', {
        hips: [14, 0, 0],
        spine: [26, 0, 0],
        head: [24, 0, 0],
        arms: press([0.12, 0.36], AHEAD, { elbow: [0.2, -0.6, -1] }),
        legs: [STRAIGHT, KNEE_UP],
    }),
    onBack('lie-wounded', 'Wounded', {
        spine: [12, 0, 6],
        head: [20, 14, 0],
        arms: [ON_BELLY, reach([0.1, -0.3, 0.85], { shape: 'claw' })],
        legs: [KNEE_UP, lift([0.18, -0.95, -0.05])],
    }),
    pose('lie-side', 'On the side', {
        tilt: ON_SIDE,
        spine: [8, 0, 4],
        head: [6, 0, -22],
        arms: [
            reach([-0.04, 0.3, 0.46], { ...PILLOWING, elbow: [-0.05, -1, 0.5] }),
            reach([-0.4, -0.4, 0.5], { fingers: [-0.3, 0, 1], palm: IN, shape: 'flat', elbow: [0.6, -1, 0] }),
        ],
        legs: [lift([0.08, -0.92, -0.12], { knee: [0.1, 0, 1] }), lift([-0.2, -0.78, 0.1], { knee: [-0.25, 0, 1] })],
    }),
    pose('lie-curled', 'Curled up', {
        tilt: ON_SIDE,
        spine: [38, 0, 4],
        head: [22, 0, -20],
        arms: [
            reach([-0.08, 0.02, 0.36], { ...PILLOWING, elbow: [-0.05, -1, 0] }),
            reach([-0.42, -0.1, 0.3], { ...PILLOWING, elbow: [0.2, -1, 0] }),
        ],
        legs: [
            lift([0.08, -0.46, 0.12], { knee: [0.1, 0.4, 1] }),
            lift([-0.08, -0.42, 0.18], { knee: [-0.1, 0.5, 1] }),
        ],
    }),
    pose('lie-face-down', 'Face down', {
        tilt: FACE_DOWN,
        head: [-8, 70, 0],
        arms: [
            reach([0.45, 0.5, 0.18], { palm: AHEAD, shape: 'flat', elbow: [1, -0.4, 0] }),
            reach([0.25, -0.93, 0.18], { palm: BACK, elbow: [1, 0, 0] }),
        ],
        legs: [lift([0.12, -0.88, 0.06], { heel: 50, knee: [1, 0, 0.12] }), TOES_BACK],
    }),
    pose('lie-reading', 'On the stomach', {
        tilt: FACE_DOWN,
        hips: [-8, 0, 0],
        spine: [-38, 0, 0],
        head: [-30, 0, 0],
        arms: touch('head', [0.05, -0.045, 0.085], [0.4, 0.3, -1], [-1, 0, -0.3], { elbow: [0.1, -0.2, 1] }),
        legs: [
            lift([0.03, -0.5, -0.44], { heel: 45, knee: [0, -1, 1] }),
            lift([0.03, -0.78, -0.36], { heel: 45, knee: AHEAD }),
        ],
    }),
    pose('push-up', 'Push-up', {
        tilt: [72, 180, 0],
        head: [-20, 0, 0],
        arms: press([0.16, 0], BACK, { elbow: [1, 0, 0.6] }),
        legs: plant([0.02, -0.998, 0], { splay: 0, knee: AHEAD }),
    }),
];
