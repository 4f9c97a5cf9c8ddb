import { SOLE } from './limbs.js';
import { axisOf, pointOn } from './rotations.js';
import { ANKLE_HEIGHT, SIDES } from './skeleton.js';

// The dressed body as ellipsoids, [bone, centre, radii], in each bone's baked metres.
const SEAT = ['hips', [0, -0.035, -0.005], [0.17, 0.1, 0.118]];
const TRUNK = [
    SEAT,
    ['spine', [0, 0.05, 0.005], [0.15, 0.12, 0.11]],
    ['chest', [0, 0.11, 0], [0.17, 0.16, 0.12]],
    ['head', [0, 0.085, 0.012], [0.088, 0.112, 0.108]],
];
const LEG = [
    ['Thigh', [0, -0.06, 0], [0.088, 0.09, 0.088]],
    ['Shin', [0, 0, 0], [0.06, 0.06, 0.06]],
    ['Foot', [0, 0.012 - ANKLE_HEIGHT, SOLE.heel + 0.025], [0.038, 0.012, 0.03]],
    ['Foot', [0, 0.014 - ANKLE_HEIGHT, SOLE.toe - 0.035], [0.045, 0.014, 0.045]],
];
const ARM = [
    ['UpperArm', [0, -0.02, 0], [0.058, 0.06, 0.058]],
    ['Forearm', [0, 0, 0], [0.044, 0.044, 0.044]],
    ['Hand', [0, -0.075, 0], [0.022, 0.085, 0.045]],
];

const onBothSides = (parts) => SIDES.flatMap(({ side }) => parts.map(([bone, ...shape]) => [side + bone, ...shape]));
const BODY = [...TRUNK, ...onBothSides(LEG)];
const ARMS = onBothSides(ARM);

function underside(joints, [bone, centre, [x, y, z]]) {
    const { rotation, scale } = joints[bone];
    const up = axisOf(rotation.clone().invert(), 0, 1, 0).multiply(scale);
    return pointOn(joints[bone], centre).y - Math.hypot(up.x * x, up.y * y, up.z * z);
}

const lowest = (joints, parts) => Math.min(...parts.map((part) => underside(joints, part)));

export const lowestOfBody = (joints) => lowest(joints, BODY);
export const lowestOfArms = (joints) => lowest(joints, ARMS);
export const lowestOfSeat = (joints) => underside(joints, SEAT);
