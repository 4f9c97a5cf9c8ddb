import { lift, plant, pose, reach } from './poses/notation.js';

export const POSE_GROUPS = ['Standing', 'Sitting', 'Moving', 'Lying', 'Action', 'Gesture'].map((name) => ({
    id: name.toLowerCase(),
    name,
}));
export const POSES = [
    { ...pose('stand', 'Stand'), group: 'standing' },
    {
        ...pose('sit', 'Sit', { needsChair: true, arms: reach([0, -0.75, 0.45]), legs: plant([0.04, -0.5, 0.5]) }),
        group: 'sitting',
    },
    {
        ...pose('walk', 'Walk', { legs: [plant([0, -0.94, 0.3]), plant([0, -0.94, -0.35], { heel: 25 })] }),
        group: 'moving',
    },
    { ...pose('lie-back', 'On the back', { tilt: [-90, 0, 0], legs: lift([0.05, -1, -0.03]) }), group: 'lying' },
];

const byId = new Map(POSES.map((entry) => [entry.id, entry]));

/** A pose from a newer version of the app shows as standing. */
export const poseById = (id) => byId.get(id) ?? POSES[0];
