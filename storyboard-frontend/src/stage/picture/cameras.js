import { toDegrees, toRadians } from 'storyboard-core/camera/lens.js';
import { coverageOf } from 'storyboard-core/camera/view.js';
import { OrthographicCamera, PerspectiveCamera, Vector3 } from 'three';
import { vector } from './placement.js';

// Half of what the free view takes in across its shorter side, one metre away.
const FREE_SPREAD = Math.tan(toRadians(25));
const PLAN_HEIGHT = 200;
const NEAREST = 0.05;
// Room for the shadows that fall beyond the set.
const GROUND_REACH = 80;

function perspective(halfHeight, ratio) {
    const camera = new PerspectiveCamera(toDegrees(2 * Math.atan(halfHeight)), ratio, NEAREST, 2000);
    camera.rotation.order = 'YXZ';
    return camera;
}

/** The shot's lens. The picture's own `ratio` crops its height, so its width is always the lens formula's. */
export function shotCamera(lens, ratio) {
    const camera = perspective(coverageOf(lens).width / 2 / ratio, ratio);
    camera.position.fromArray(lens.camPosition);
    camera.rotation.set(...lens.camRotation);
    camera.updateMatrixWorld();
    return camera;
}

export function freeCamera({ target, distance, yaw, pitch }, ratio) {
    const camera = perspective(FREE_SPREAD / Math.min(1, ratio), ratio);
    camera.rotation.set(-pitch, yaw, 0);
    camera.position.set(0, 0, distance).applyEuler(camera.rotation).add(vector(target));
    camera.updateMatrixWorld();
    return camera;
}

export function planCamera({ target, distance }, ratio) {
    const halfHeight = (distance * FREE_SPREAD) / Math.min(1, ratio);
    const halfWidth = halfHeight * ratio;
    const camera = new OrthographicCamera(-halfWidth, halfWidth, halfHeight, -halfHeight, 0, PLAN_HEIGHT + 20);
    camera.position.copy(vector(target)).setY(PLAN_HEIGHT);
    camera.rotation.x = -Math.PI / 2;
    camera.updateMatrixWorld();
    return camera;
}

/** Spends the depth buffer on the set alone. */
export function fitDepthRange(camera, bounds) {
    if (!camera.isPerspectiveCamera) return;
    const gap = bounds.distanceToPoint(camera.position);
    const height = Math.abs(camera.position.y);
    camera.near = Math.max(NEAREST, Math.min(gap, height) / 5);
    camera.far = gap + height + bounds.getSize(new Vector3()).length() + GROUND_REACH;
    camera.updateProjectionMatrix();
}
