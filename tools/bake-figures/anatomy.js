import { Vector3 } from 'three';
import { BIND_POSE } from 'storyboard-core/catalogue/figures/skeleton.js';
import { ellipsoid, sculpt, symmetric, trunk, tube } from './fields.js';
import { dot, minus } from './maths.js';

// The body's left half in the pose that it is baked in.

export const jointAt = (bone) => BIND_POSE[bone].position.toArray();

/** A point given in a bone's own axes. */
export const onBone = (bone, point) =>
    new Vector3(...point).applyQuaternion(BIND_POSE[bone].rotation).add(BIND_POSE[bone].position).toArray();

/** Returns the reverse of onBone. */
export function intoBone(bone) {
    const origin = jointAt(bone);
    const axes = [
        [1, 0, 0],
        [0, 1, 0],
        [0, 0, 1],
    ].map((axis) => minus(onBone(bone, axis), origin));
    return (point) => axes.map((axis) => dot(minus(point, origin), axis));
}

export const inArm = intoBone('leftUpperArm');
export const inLeg = intoBone('leftThigh');
export const ELBOW = 0.28;
export const WRIST = 0.53;
export const KNEE = 0.42;
export const ANKLE = 0.835;

/** Metres down the arm from the shoulder. The trunk counts as the shoulder. */
export function downArm(x, y, z) {
    const [across, up] = inArm([x, y, z]);
    return across < -0.09 ? 0 : -up;
}

export const armOf = (...radii) =>
    tube(onBone('leftUpperArm', [-0.004, -0.012, 0]), onBone('leftHand', [0, 0, 0]), ...radii);
export const legOf = (...radii) =>
    tube(onBone('leftThigh', [-0.008, -0.03, 0]), onBone('leftFoot', [0, -0.01, 0]), ...radii);

export const BARE_ARM = armOf(0.05, 0.049, 0.046, 0.04, 0.037, 0.04, 0.037, 0.029, 0.0235);
export const BARE_LEG = legOf(0.082, 0.079, 0.069, 0.057, 0.05, 0.055, 0.05, 0.037, 0.031);

// Rows of [y, half width, front, back].
export const PELVIS_ROWS = [
    [0.835, 0.12, 0.055, -0.075],
    [0.9, 0.163, 0.088, -0.118],
    [0.97, 0.161, 0.098, -0.113],
];
const SHOULDER_ROWS = [
    [1.4, 0.152, 0.086, -0.104],
    [1.455, 0.116, 0.046, -0.093],
    [1.51, 0.05, 0.008, -0.076],
];
export const WAIST_ROWS = {
    flat: [
        [1.06, 0.146, 0.1, -0.094],
        [1.19, 0.148, 0.108, -0.094],
        [1.31, 0.158, 0.114, -0.107],
    ],
    curved: [
        [1.09, 0.124, 0.086, -0.08],
        [1.2, 0.136, 0.098, -0.086],
        [1.31, 0.15, 0.104, -0.102],
    ],
};

const BUST = ellipsoid([0.058, 1.285, 0.078], [0.072, 0.066, 0.068]);
const SHOULDER_SLOPE = tube([0.03, 1.462, -0.028], [0.17, 1.419, -0.012], 0.034, 0.044);

/** The trunk of a `flat` or `curved` figure, over whatever rows a garment has below the chest. */
export function torsoOf(figure, lowerRows = [...PELVIS_ROWS, ...WAIST_ROWS[figure]]) {
    const bust = figure === 'curved' ? [[BUST, 0.04]] : [];
    return symmetric(sculpt(trunk([...lowerRows, ...SHOULDER_ROWS]), [SHOULDER_SLOPE, 0.03], ...bust));
}

export const NECK = tube([0, 1.45, -0.02], [0, 1.64, -0.006], 0.053, 0.049, 0.053);
