import { Color, MathUtils, Mesh, RingGeometry, Vector2 } from 'three';
import { screenMesh, uniformsOf } from './Materials.js';
import { showsLocation } from './placement.js';
import { SCREEN_VERTEX } from './shaders/common.js';
import { BACKDROP_FRAGMENT, SKY_FRAGMENT, SKY_VERTEX } from './shaders/sky.js';

const GROUND_COLOR = '#8f9087';
// Just under the floors, which lie at zero.
const GROUND_LEVEL = -0.006;

/** A disc whose rings widen away from the camera: huge triangles beside it would get imprecise depths. */
function groundDisc() {
    const disc = new RingGeometry(0, 1, 12, 7).rotateX(-Math.PI / 2);
    const { position } = disc.attributes;
    for (let at = 0; at < position.count; at++) {
        const [x, z] = [position.getX(at), position.getZ(at)];
        const shrink = Math.hypot(x, z) ** 2.5;
        position.setXYZ(at, x * shrink, 0, z * shrink);
    }
    return disc;
}

/** The height in the frame, from -1 to 1, below which there is only ground, at well within the far plane. */
export function skyBottomOf({ matrixWorld, projectionMatrix, position, far }) {
    const [, rightRise, , , , upRise, , , , backRise] = matrixWorld.elements;
    const [across, up] = [rightRise / projectionMatrix.elements[0], upRise / projectionMatrix.elements[5]];
    const height = position.y - GROUND_LEVEL;
    if (up <= 0 || height <= 0) return -1;
    return MathUtils.clamp((backRise - Math.abs(across) - height / (0.5 * far)) / up, -1, 1);
}

/** The ground and the sky, or a backdrop with the set's shadows on it. */
export default class Surroundings {
    constructor(scene, materials) {
        this.uniforms = uniformsOf({ baseColor: new Color(), map: null, crop: new Vector2(), skyBottom: -1 });
        const { uniforms } = this;
        const ground = (defines) => materials.skin({ GROUND: true, ...defines }, uniforms).surface;
        const distant = (vertexShader, fragmentShader) =>
            materials.make({ vertexShader, fragmentShader, uniforms, depthWrite: false });
        this.materials = {
            plain: ground(),
            grid: ground({ GRID: true }),
            shadows: ground({ SHADOW_ONLY: true }),
            sky: distant(SKY_VERTEX, SKY_FRAGMENT),
            photo: distant(SCREEN_VERTEX, BACKDROP_FRAGMENT),
        };
        this.ground = new Mesh(groundDisc());
        this.sky = screenMesh();
        // Drawn after what hides them, which spares most of their pixels.
        Object.assign(this.ground, { renderOrder: 2, frustumCulled: false });
        this.sky.renderOrder = 3;
        scene.add(this.ground, this.sky);
    }

    showView({ camera, isPicture, width, height }, take, photo) {
        const isOnLocation = isPicture && showsLocation(take) && Boolean(photo || take.isSeeThrough);
        const { materials, uniforms, ground, sky } = this;
        uniforms.baseColor.value.set(take.scene.groundColor ?? GROUND_COLOR);
        ground.material = isOnLocation ? materials.shadows : isPicture ? materials.plain : materials.grid;
        ground.renderOrder = isOnLocation ? -1 : 2;
        ground.position.set(camera.position.x, GROUND_LEVEL, camera.position.z);
        ground.scale.setScalar(camera.isPerspectiveCamera ? 2.6 * camera.far : 2 * (camera.right + camera.top));
        ground.updateMatrixWorld();
        ground.visible = true;
        sky.material = isOnLocation ? materials.photo : materials.sky;
        sky.visible = camera.isPerspectiveCamera === true && !take.isSeeThrough;
        if (sky.visible) uniforms.skyBottom.value = skyBottomOf(camera);
        if (!isOnLocation || !photo) return;
        const stretch = photo.image.width / photo.image.height / (width / height);
        uniforms.map.value = photo;
        uniforms.crop.value.set(Math.min(1, 1 / stretch), Math.min(1, stretch));
    }

    showCasters() {
        this.ground.visible = this.sky.visible = false;
    }

    dispose() {
        this.ground.geometry.dispose();
        this.sky.geometry.dispose();
    }
}
