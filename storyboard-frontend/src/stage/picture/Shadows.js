import {
    Box3,
    DepthTexture,
    LessEqualCompare,
    LinearFilter,
    Matrix4,
    OrthographicCamera,
    PerspectiveCamera,
    RedFormat,
    UnsignedShortType,
    Vector3,
    WebGLRenderTarget,
} from 'three';
import { ATLAS_COLUMNS, LAMP_FAR, LAMP_NEAR, LANTERN_SPREAD } from './shaders/light.js';

const ATLAS_SIZE = 2048;
const TILE_SIZE = ATLAS_SIZE / ATLAS_COLUMNS;
const TILES_PER_QUICK_FRAME = 2;
const LANTERN_FACES = [0, 1, 2].flatMap((axis) => [1, -1].map((sign) => new Vector3().setComponent(axis, sign)));
const CLIP_TO_TEXTURE = new Matrix4().makeScale(0.5, 0.5, 0.5).setPosition(0.5, 0.5, 0.5);

function shadowTarget(size, depthType) {
    const depthTexture = new DepthTexture(size, size, depthType);
    Object.assign(depthTexture, {
        compareFunction: LessEqualCompare,
        minFilter: LinearFilter,
        magFilter: LinearFilter,
    });
    return new WebGLRenderTarget(size, size, { depthTexture, format: RedFormat });
}

/** The sun's shadow map and an atlas for the lamps'. Neither depends on the camera, and both are kept until the set changes. */
export default class Shadows {
    constructor(renderer, lighting) {
        this.renderer = renderer;
        this.lighting = lighting;
        this.sunCamera = new OrthographicCamera();
        this.lampCamera = new PerspectiveCamera(90, 1, LAMP_NEAR, LAMP_FAR);
        this.sunTargets = new Map();
        this.atlas = null;
        this.turn = 0;
        this.expire();
    }

    expire() {
        this.sunSize = 0;
        this.freshLamps = 0;
        this.isRough = false;
    }

    shadowedLamps() {
        return this.lighting.lamps.filter(({ tile }) => tile >= 0);
    }

    areBehind() {
        return this.sunSize === 0 || this.freshLamps < this.shadowedLamps().length;
    }

    /** `casters()` readies the scene for a shadow pass and returns it. */
    update(casters, { focus, bounds }, { isFine, sunMapSize }) {
        if (isFine && this.isRough) this.expire();
        if (this.sunSize < sunMapSize) {
            this.drawSun(casters(), focus, bounds, sunMapSize);
            this.isRough = !isFine;
        }
        const lamps = this.shadowedLamps();
        // Under a moving finger the lamps take turns, so that many of them cost no more than a few.
        let tiles = isFine ? Infinity : TILES_PER_QUICK_FRAME;
        for (; this.freshLamps < lamps.length && tiles > 0; this.freshLamps++) {
            tiles -= this.drawLamp(casters(), lamps[this.turn++ % lamps.length]);
        }
        const { sunShadow, lampShadow } = this.lighting.uniforms;
        lampShadow.value = this.atlas?.depthTexture ?? sunShadow.value;
    }

    drawSun(scene, focus, bounds, size) {
        const { sunDirection, sunMatrix, sunTexel, sunShadow } = this.lighting.uniforms;
        const camera = this.sunCamera;
        camera.lookAt(sunDirection.value.clone().negate());
        camera.updateMatrixWorld();
        const seen = focus.clone().applyMatrix4(camera.matrixWorldInverse);
        const { min, max } = new Box3().copy(bounds).union(focus).applyMatrix4(camera.matrixWorldInverse);
        const margin = 0.03 * (seen.max.x - seen.min.x);
        seen.expandByScalar(margin);
        // Far enough to hold the long shadows that a low sun throws beyond the set.
        const throwLength = (bounds.max.y - Math.min(bounds.min.y, 0)) / sunDirection.value.y;
        Object.assign(camera, { left: seen.min.x, right: seen.max.x, bottom: seen.min.y, top: seen.max.y });
        Object.assign(camera, { near: -max.z - 1, far: -min.z + throwLength + 1 });
        camera.updateProjectionMatrix();
        sunMatrix.value.copy(CLIP_TO_TEXTURE).multiply(camera.projectionMatrix).multiply(camera.matrixWorldInverse);
        sunTexel.value = Math.max(camera.right - camera.left, camera.top - camera.bottom) / size;

        if (!this.sunTargets.has(size)) this.sunTargets.set(size, shadowTarget(size, UnsignedShortType));
        const target = this.sunTargets.get(size);
        this.drawInto(target, scene, camera);
        sunShadow.value = target.depthTexture;
        this.sunSize = size;
    }

    /** Returns how many tiles it drew. */
    drawLamp(scene, { position, direction, spread, tile }) {
        this.atlas ??= Object.assign(shadowTarget(ATLAS_SIZE), { scissorTest: true });
        const camera = this.lampCamera;
        camera.fov = (Math.atan(spread || LANTERN_SPREAD) * 360) / Math.PI;
        camera.updateProjectionMatrix();
        camera.position.copy(position);
        const faces = spread ? [direction] : LANTERN_FACES;
        faces.forEach((forward, face) => {
            // The lamps' shader works out the same axes.
            const isUpright = Math.abs(forward.y) > 0.99;
            camera.up.set(0, Number(!isUpright), Number(isUpright));
            camera.lookAt(position.clone().add(forward));
            const [column, row] = [(tile + face) % ATLAS_COLUMNS, Math.floor((tile + face) / ATLAS_COLUMNS)];
            this.atlas.scissor.copy(this.atlas.viewport.set(column, row, 1, 1).multiplyScalar(TILE_SIZE));
            this.drawInto(this.atlas, scene, camera);
        });
        return faces.length;
    }

    drawInto(target, scene, camera) {
        this.renderer.setRenderTarget(target);
        this.renderer.clear(false, true, false);
        this.renderer.render(scene, camera);
    }

    dispose() {
        for (const target of this.sunTargets.values()) target.dispose();
        this.atlas?.dispose();
    }
}
