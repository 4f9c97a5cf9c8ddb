import { Quaternion, Vector3 } from 'three';

// Every mesh is baked on this one skeleton. A look's proportions are a scale per bone (proportions.js).
// With no rotation the limbs hang straight down, palms inward. Left is +X.

export const SIDES = [
    { side: 'left', sign: 1 },
    { side: 'right', sign: -1 },
];

export const FINGERS = [
    { finger: 'Index', knuckle: [0, -0.092, 0.03], length: 0.08, fan: 0.14 },
    { finger: 'Middle', knuckle: [0, -0.096, 0.009], length: 0.087, fan: 0.02 },
    { finger: 'Ring', knuckle: [0, -0.092, -0.012], length: 0.081, fan: -0.1 },
    { finger: 'Little', knuckle: [0, -0.084, -0.031], length: 0.065, fan: -0.24 },
];

/** Heads are modelled about the middle of the skull, level with the eyes. This is that point from the head bone. */
export const SKULL_CENTRE = [0, 0.07, 0.018];
export const SKULL = { top: 0.125, chin: -0.118, eye: [0.035, 0, 0.0585], eyeRadius: 0.0235 };
export const ANKLE_HEIGHT = 0.085;

const fromHead = (point) => point.map((value, axis) => value + SKULL_CENTRE[axis]);

const TRUNK = [
    { name: 'hips', offset: [0, 0.96, 0] },
    { name: 'spine', parent: 'hips', offset: [0, 0.1, 0] },
    { name: 'chest', parent: 'spine', offset: [0, 0.16, 0] },
    { name: 'neck', parent: 'chest', offset: [0, 0.265, -0.018] },
    { name: 'head', parent: 'neck', offset: [0, 0.1, 0.012] },
];

// `spread` turns a bone outward in the pose that meshes are baked in, to keep limbs clear of the trunk.
// A bone with `halfway` turns half as far as that bone, so that a bent joint keeps its volume.
const LIMBS = [
    { name: 'Collar', parent: 'chest', offset: [0.03, 0.205, -0.01] },
    { name: 'UpperArm', parent: 'Collar', offset: [0.148, -0.012, 0], spread: 0.8 },
    { name: 'Forearm', parent: 'UpperArm', offset: [0, -0.28, 0] },
    { name: 'Hand', parent: 'Forearm', offset: [0, -0.25, 0] },
    { name: 'Thigh', parent: 'hips', offset: [0.088, -0.04, 0], spread: 0.1 },
    { name: 'Shin', parent: 'Thigh', offset: [0, -0.42, 0] },
    { name: 'Foot', parent: 'Shin', offset: [0, -0.415, 0] },
    { name: 'Eye', parent: 'head', offset: fromHead(SKULL.eye) },
    { name: 'Shoulder', parent: 'Collar', offset: [0.148, -0.012, 0], spread: 0.8, halfway: 'UpperArm' },
    { name: 'Elbow', parent: 'UpperArm', offset: [0, -0.28, 0], halfway: 'Forearm' },
    { name: 'Wrist', parent: 'Forearm', offset: [0, -0.25, 0], halfway: 'Hand', twistOnly: true },
    { name: 'Hip', parent: 'hips', offset: [0.088, -0.04, 0], spread: 0.1, halfway: 'Thigh' },
    { name: 'Knee', parent: 'Thigh', offset: [0, -0.42, 0], halfway: 'Shin' },
    { name: 'Thumb', parent: 'Hand', offset: [-0.008, -0.022, 0.02] },
    { name: 'ThumbTip', parent: 'Thumb', offset: [-0.012, -0.036, 0.036] },
    ...FINGERS.flatMap(({ finger, knuckle, length, fan }) => [
        { name: finger, parent: 'Hand', offset: knuckle },
        { name: `${finger}Tip`, parent: finger, offset: [0, -length * 0.48, length * 0.48 * fan] },
    ]),
];

const isTrunk = (name) => TRUNK.some((bone) => bone.name === name);

/** Parents come before their children. `part` is a bone's name without its side. */
export const BONES = [
    ...TRUNK.map((bone) => ({ ...bone, part: bone.name })),
    ...SIDES.flatMap(({ side, sign }) =>
        LIMBS.map(({ name, parent, offset: [x, y, z], spread = 0, halfway, twistOnly }) => ({
            name: side + name,
            part: name,
            parent: isTrunk(parent) ? parent : side + parent,
            offset: [x * sign, y, z],
            spread: spread * sign,
            halfway: halfway && side + halfway,
            twistOnly,
        })),
    ),
];

export const BONE_INDEX = Object.fromEntries(BONES.map(({ name }, index) => [name, index]));
export const boneNamed = (name) => BONES[BONE_INDEX[name]];

export const spreadOf = ({ spread = 0 }) => new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), spread);

function bindPose() {
    const joints = {};
    for (const bone of BONES) {
        const parent = joints[bone.parent] ?? { position: new Vector3(), rotation: new Quaternion() };
        joints[bone.name] = {
            position: new Vector3(...bone.offset).applyQuaternion(parent.rotation).add(parent.position),
            rotation: parent.rotation.clone().multiply(spreadOf(bone)),
        };
    }
    return joints;
}

/** Where each bone stands in the baked meshes, by name. */
export const BIND_POSE = bindPose();
