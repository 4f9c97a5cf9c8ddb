import { Euler, Quaternion, Vector3 } from 'three';

const Z_UP_TO_Y_UP = new Quaternion().setFromEuler(new Euler(-Math.PI / 2, 0, 0));

// iOS, Android and browsers all turn a phone that lies face up about its own Z, then X, then Y.
const phoneTurn = ({ alpha, beta, gamma }) =>
    new Quaternion().setFromEuler(new Euler(beta, gamma, alpha, 'ZXY')).premultiply(Z_UP_TO_Y_UP);

/** The back camera's `camRotation`. `screenAngle` is how far anticlockwise the phone is from upright on its screen. */
export function cameraRotationOf(attitude, screenAngle) {
    const turn = phoneTurn(attitude).multiply(new Quaternion().setFromEuler(new Euler(0, 0, -screenAngle)));
    const { x, y, z } = new Euler().setFromQuaternion(turn, 'YXZ');
    return [x, y, z];
}

/** The part of an acceleration in the phone's own axes that lies along gravity. */
export const verticalPart = (attitude, { x, y, z }) => new Vector3(x, y, z).applyQuaternion(phoneTurn(attitude)).y;
