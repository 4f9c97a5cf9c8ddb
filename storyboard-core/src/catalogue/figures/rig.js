import { Matrix4, Quaternion, Skeleton, Vector3 } from 'three';
import { POSITION_UNIT } from './bakedFormat.js';
import { childJoint, turnOf } from './rotations.js';
import { BIND_POSE, BONES, FINGERS, SIDES, spreadOf } from './skeleton.js';

// How far each finger curls, index first, from 0 to 1; and the thumb's turn at its root and its tip.
const HAND_SHAPES = {
    relaxed: { curls: [0.16, 0.24, 0.3, 0.36], thumb: [14, -14, 10] },
    flat: { curls: [0, 0, 0, 0], thumb: [16, 14, 0] },
    open: { curls: [0, 0.02, 0.05, 0.06], thumb: [-8, 10, -10], isSpread: true },
    claw: { curls: [0.3, 0.32, 0.35, 0.38], thumb: [0, -24, 20], isSpread: true },
    grip: { curls: [0.66, 0.7, 0.73, 0.76], thumb: [6, -42, 42] },
    fist: { curls: [1, 1, 1, 1], thumb: [14, -40, 62] },
    point: { curls: [0, 0.95, 1, 1], thumb: [14, -42, 60] },
    thumbUp: { curls: [1, 1, 1, 1], thumb: [-28, 12, -24] },
};

const UNSCALED = new Vector3(1, 1, 1);
const BAKED_UNIT = new Vector3().setScalar(POSITION_UNIT);
const BIND_INVERSES = BONES.map(({ name }) =>
    new Matrix4().compose(BIND_POSE[name].position, BIND_POSE[name].rotation, UNSCALED).invert().scale(BAKED_UNIT),
);

function fingerTurns({ curls, thumb: [close, across, tip], isSpread }, { side, sign }) {
    const turns = {
        [`${side}Thumb`]: turnOf([close, across * sign, 0]),
        [`${side}ThumbTip`]: turnOf([tip, 0, -tip * 0.3 * sign]),
    };
    FINGERS.forEach(({ finger, fan }, index) => {
        const together = turnOf([isSpread ? 0 : fan * 48, 0, 0]);
        turns[side + finger] = turnOf([0, 0, -curls[index] * 88 * sign]).multiply(together);
        turns[`${side}${finger}Tip`] = turnOf([0, 0, -curls[index] * 112 * sign]);
    });
    return turns;
}

const fingerTurnsByShape = new Map();

function turnsOfHand(shape, limb) {
    const key = limb.side + shape;
    if (!fingerTurnsByShape.has(key)) fingerTurnsByShape.set(key, fingerTurns(HAND_SHAPES[shape], limb));
    return fingerTurnsByShape.get(key);
}

function halfwayRotation(bone, parent, leader) {
    const rest = parent.rotation.clone().multiply(spreadOf(bone));
    if (!bone.twistOnly) return rest.slerp(leader.rotation, 0.5);
    const { y, w } = rest.clone().invert().multiply(leader.rotation);
    return rest.multiply(new Quaternion().slerp(new Quaternion(0, y, 0, w).normalize(), 0.75));
}

/** A skeleton whose bones lie in figure space, outside the scene graph, and are uploaded only when posed. */
export default class Rig extends Skeleton {
    constructor() {
        // Skinning reads only a bone's matrix, and a whole Object3D for each is slow to make.
        super(
            BONES.map(() => ({ matrixWorld: new Matrix4() })),
            BIND_INVERSES,
        );
    }

    update() {}

    /** Takes a posture's main joints, and works out the eyes, fingers and in-between bones. */
    follow(posture, proportions) {
        const joints = { ...posture };
        const glance = turnOf(posture.head.glance);
        const [left, right] = SIDES.map((limb) => turnsOfHand(posture[`${limb.side}Hand`].shape, limb));
        BONES.forEach((bone, index) => {
            const { name } = bone;
            if (!joints[name]) {
                const parent = joints[bone.parent];
                const rotation = bone.halfway
                    ? halfwayRotation(bone, parent, joints[bone.halfway])
                    : parent.rotation.clone().multiply(left[name] ?? right[name] ?? glance);
                joints[name] = childJoint(proportions, parent, name, rotation);
            }
            this.bones[index].matrixWorld.compose(joints[name].position, joints[name].rotation, joints[name].scale);
        });
        super.update();
    }
}
