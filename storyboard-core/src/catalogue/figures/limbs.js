import { MathUtils, Quaternion, Vector3 } from 'three';
import { axisOf, boneRotation, childJoint, pointOn, turnOf } from './rotations.js';
import { ANKLE_HEIGHT } from './skeleton.js';

// As shares of a limb's length: a knee or elbow neither locks nor folds flat.
const LONGEST_REACH = 0.999;
const SHORTEST_REACH = 0.22;
// In arm lengths: room under a wrist for the fingers to curl.
const WRIST_CLEARANCE = 0.11;
const WRIST_LIMIT = MathUtils.degToRad(80);
export const PALM_CENTRE = [-0.022, -0.065, 0];
export const SOLE = { heel: -0.062, toe: 0.175 };

const directed = ([x, y, z], sign, frame) => new Vector3(x * sign, y, z).applyQuaternion(frame);

/** Two bones from `root` towards `target`, their joint pointing to `pole`. `flex` is 1 for a knee and -1 for an elbow. */
function bendLimb(root, target, pole, upperLength, lowerLength, flex) {
    const line = target.clone().sub(root);
    const length = upperLength + lowerLength;
    const reach = MathUtils.clamp(line.length(), length * SHORTEST_REACH, length * LONGEST_REACH);
    line.normalize();
    const outward = pole.clone().projectOnPlane(line).normalize();
    const along = (upperLength ** 2 - lowerLength ** 2 + reach ** 2) / (2 * reach);
    const upper = line.clone().multiplyScalar(along);
    upper.addScaledVector(outward, Math.sqrt(upperLength ** 2 - along ** 2));
    const lower = line.clone().multiplyScalar(reach).sub(upper);
    const hinge = new Vector3().crossVectors(outward, line).multiplyScalar(flex);
    return [boneRotation(upper.normalize(), hinge), boneRotation(lower.normalize(), hinge)];
}

function hangLimb(joints, proportions, [upper, lower, end], parent, target, pole, flex) {
    const { offsets } = proportions;
    joints[upper] = childJoint(proportions, parent, upper);
    const rotations = bendLimb(joints[upper].position, target, pole, -offsets[lower].y, -offsets[end].y, flex);
    joints[upper].rotation = rotations[0];
    joints[lower] = childJoint(proportions, joints[upper], lower, rotations[1]);
    joints[end] = childJoint(proportions, joints[lower], end, rotations[1]);
}

/** How far the ankle must rise for a foot tipped by `pitch` degrees to stay on the same floor. */
function heelLift(pitch) {
    const angle = MathUtils.degToRad(pitch);
    return Math.sin(angle) * (pitch > 0 ? SOLE.toe : SOLE.heel) + ANKLE_HEIGHT * (Math.cos(angle) - 1);
}

export function placeLeg(joints, proportions, leg, { side, sign }, frame) {
    const { at, knee, heel = 0, splay = 8, isPlanted, nudge = [0, 0, 0] } = leg;
    const names = [`${side}Thigh`, `${side}Shin`, `${side}Foot`];
    const target = new Vector3(at[0] * sign, at[1], at[2]).multiplyScalar(proportions.legLength);
    target.add(proportions.offsets[names[0]]);
    if (isPlanted) target.y += heelLift(heel) * proportions.scales[names[2]].y;
    target
        .applyQuaternion(frame)
        .addScaledVector(new Vector3(nudge[0] * sign, nudge[1], nudge[2]), proportions.legLength);

    // A knee points ahead of the line from hip to foot, unless the pose says otherwise.
    const ahead = new Vector3().crossVectors(target, axisOf(frame, 1, 0, 0)).normalize();
    const pole = knee ? directed(knee, sign, frame) : ahead.add(directed([splay / 60, 0, 0], sign, frame));
    hangLimb(joints, proportions, names, joints.hips, target, pole, 1);
    const foot = joints[names[2]];
    foot.rotation = isPlanted
        ? frame.clone().multiply(turnOf([heel, splay * sign, 0]))
        : foot.rotation.clone().multiply(turnOf([heel, 0, 0]));
}

function wristTarget(joints, proportions, arm, { side, sign }, frame, floor) {
    const shoulder = joints[`${side}UpperArm`].position;
    if (!arm.on) return directed(arm.at, sign, frame).multiplyScalar(proportions.armLength).add(shoulder);
    const scale = proportions.scales[`${side}Hand`];
    const palm =
        arm.on === 'floor'
            ? new Vector3(arm.at[0] * sign, 0, arm.at[1])
                  .multiplyScalar(proportions.armLength)
                  .add(shoulder)
                  .setY(floor)
            : pointOn(joints[arm.on] ?? joints[side + arm.on], arm.at, sign);
    const rotation = boneRotation(
        directed(arm.fingers, sign, frame).normalize(),
        directed(arm.palm, sign, frame).multiplyScalar(-sign),
    );
    return palm.sub(pointOn({ position: new Vector3(), rotation, scale }, PALM_CENTRE, sign));
}

function handRotation(forearm, arm, sign, frame) {
    const straight = axisOf(forearm, 0, -1, 0);
    const wanted = arm.fingers ? directed(arm.fingers, sign, frame).normalize() : straight;
    const bend = new Quaternion().rotateTowards(new Quaternion().setFromUnitVectors(straight, wanted), WRIST_LIMIT);
    if (!arm.palm) return bend.multiply(forearm);
    return boneRotation(straight.applyQuaternion(bend), directed(arm.palm, sign, frame).multiplyScalar(-sign));
}

export function placeArm(joints, proportions, arm, limb, { frame: bodyFrame, floor, shrug }) {
    const { side, sign } = limb;
    const { elbow = [0.45, -0.6, -0.65], nudge = [0, 0, 0] } = arm;
    const frame = arm.on === 'floor' ? new Quaternion() : bodyFrame;
    const names = [`${side}UpperArm`, `${side}Forearm`, `${side}Hand`];
    const collar = childJoint(proportions, joints.chest, `${side}Collar`, joints.chest.rotation);
    joints[`${side}Collar`] = collar;
    joints[names[0]] = childJoint(proportions, collar, names[0]);
    const target = wristTarget(joints, proportions, arm, limb, frame, floor);
    target.addScaledVector(new Vector3(nudge[0] * sign, nudge[1], nudge[2]), proportions.armLength);

    if (arm.on !== 'floor') target.y = Math.max(target.y, floor + WRIST_CLEARANCE * proportions.armLength);

    // The shoulder follows a hand that reaches up or ahead.
    const reach = target.clone().sub(joints[names[0]].position).divideScalar(proportions.armLength).clampLength(0, 1);
    reach.applyQuaternion(joints.chest.rotation.clone().invert());
    const raise = Math.max(0, reach.y + 0.2) * 22 + shrug - 4;
    collar.rotation = collar.rotation.clone().multiply(turnOf([0, -reach.z * 12 * sign, raise * sign]));

    // An arm dragged far from its pose bends as a free arm does, and its hand follows the forearm.
    const freedom = MathUtils.smoothstep(Math.hypot(...nudge), 0.1, 0.45);
    const freePole = new Vector3(1, 0, 0).cross(reach).add(new Vector3(0.35 * sign, -0.3, -0.25));
    const pole = directed(elbow, sign, frame).lerp(freePole.applyQuaternion(joints.chest.rotation), freedom);
    hangLimb(joints, proportions, names, collar, target, pole, -1);
    const hand = joints[names[2]];
    hand.rotation = handRotation(hand.rotation, arm, sign, frame).slerp(hand.rotation, freedom);
    hand.shape = arm.shape ?? 'relaxed';
}
