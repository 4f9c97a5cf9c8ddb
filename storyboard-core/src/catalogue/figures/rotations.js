import { Euler, MathUtils, Matrix4, Quaternion, Vector3 } from 'three';

const basis = new Matrix4();
const euler = new Euler();

/** `[forward, to the left, leaning right]` in degrees, times `share`. */
export function turnOf([pitch, yaw, roll] = [0, 0, 0], share = 1) {
    const toRadians = MathUtils.DEG2RAD * share;
    return new Quaternion().setFromEuler(euler.set(pitch * toRadians, yaw * toRadians, roll * toRadians, 'YXZ'));
}

/** The rotation of a bone that runs along the unit vector `along` (its -Y), with its X as near to `across` as can be. */
export function boneRotation(along, across) {
    const y = along.clone().negate();
    const z = new Vector3().crossVectors(across, y).normalize();
    return new Quaternion().setFromRotationMatrix(basis.makeBasis(new Vector3().crossVectors(y, z), y, z));
}

export const axisOf = (rotation, x, y, z) => new Vector3(x, y, z).applyQuaternion(rotation);

/** A point given in a joint's own baked metres, in figure space. */
export const pointOn = ({ position, rotation, scale }, [x, y, z], sign = 1) =>
    new Vector3(x * sign, y, z).multiply(scale).applyQuaternion(rotation).add(position);

/** The joint called `name`, hung from its parent among `joints`. */
export const childJoint = (proportions, parent, name, rotation) => ({
    position: proportions.offsets[name].clone().applyQuaternion(parent.rotation).add(parent.position),
    rotation,
    scale: proportions.scales[name],
});
