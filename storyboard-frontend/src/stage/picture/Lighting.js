import { toRadians } from 'storyboard-core/camera/lens.js';
import { isSpot, newLight } from 'storyboard-core/set/lights.js';
import { Box3, Color, Matrix4, Vector3 } from 'three';
import { DAYLIGHT } from './daylight.js';
import { uniformsOf } from './Materials.js';
import { placementOf, showsLocation } from './placement.js';
import { ATLAS_COLUMNS, MAX_LAMPS } from './shaders/light.js';

const SKY_COLORS = ['sunColor', 'sunGlow', 'zenithColor', 'horizonColor'];
const FILL_COLORS = ['skyLight', 'groundLight', 'keyColor', 'roomLight', 'roomKey'];
const SPOT_POWER = 3.6;
const LANTERN_POWER = 1.15;
const HAZE_PER_METRE = 1 / 320;
const NO_ROOM = new Matrix4().makeScale(0, 0, 0).setPosition(2, 2, 2);
const UP = new Vector3(0, 1, 0);

function lampOf(object, take) {
    const { intensity, lightColor, coneAngle } = { ...newLight(isSpot(object) ? 'spot' : 'lantern'), ...object };
    const { matrix } = placementOf(object, take);
    const halfCone = isSpot(object) ? toRadians(coneAngle) / 2 : 0;
    return {
        intensity,
        position: new Vector3().setFromMatrixPosition(matrix),
        direction: new Vector3().setFromMatrixColumn(matrix, 2),
        spread: Math.tan(halfCone) * 1.05,
        cosine: Math.cos(halfCone),
        color: new Color(lightColor).multiplyScalar(intensity * (halfCone ? SPOT_POWER : LANTERN_POWER)),
    };
}

/** The strongest lamps take shadow tiles while they last: one for a spot and six for a lantern. */
function handOutTiles(lamps) {
    let next = 0;
    for (const lamp of lamps) {
        const wanted = lamp.spread ? 1 : 6;
        lamp.tile = next + wanted <= ATLAS_COLUMNS ** 2 ? next : -1;
        if (lamp.tile >= 0) next += wanted;
    }
}

/** Takes the world into a box from -1 to 1 around everything that has a ceiling. */
function roomMatrixOf(objects, take) {
    const rooms = objects.filter(({ ceiling }) => ceiling);
    if (!rooms.length) return NO_ROOM;
    const toFirst = placementOf(rooms[0], take).matrix.clone().invert();
    const indoors = new Box3();
    for (const room of rooms) {
        const { box, matrix } = placementOf(room, take);
        const space = box.clone().expandByPoint(new Vector3(0, room.ceiling, 0));
        indoors.union(space.applyMatrix4(toFirst.clone().multiply(matrix)));
    }
    const half = indoors.expandByScalar(0.02).getSize(new Vector3()).divideScalar(2);
    return new Matrix4()
        .makeScale(half.x, half.y, half.z)
        .setPosition(indoors.getCenter(half))
        .invert()
        .multiply(toFirst);
}

/** The table of light that every material reads. */
export default class Lighting {
    constructor() {
        this.lamps = [];
        this.uniforms = uniformsOf({
            ...Object.fromEntries([...SKY_COLORS, ...FILL_COLORS].map((name) => [name, new Color()])),
            sunDirection: new Vector3(),
            keyDirection: new Vector3(),
            sunMatrix: new Matrix4(),
            roomMatrix: NO_ROOM,
            sunTexel: 0,
            sunShadow: null,
            lampShadow: null,
            shadowTaps: 1,
            lampCount: 0,
            lamps: new Float32Array(MAX_LAMPS * 12),
            haze: 0,
        });
    }

    setTake(objects, take) {
        const { uniforms } = this;
        const daylight = DAYLIGHT[take.scene.timeOfDay];
        uniforms.sunDirection.value.setFromSphericalCoords(1, Math.PI / 2 - daylight.sunHeight, take.scene.sunAngle);
        uniforms.roomMatrix.value = roomMatrixOf(objects, take);
        this.isHazy = !showsLocation(take) && daylight !== DAYLIGHT.studio;

        const lamps = objects
            .filter(({ kind, intensity }) => kind === 'light' && intensity !== 0)
            .map((object) => lampOf(object, take))
            .sort((a, b) => b.intensity - a.intensity);
        this.lamps = lamps.slice(0, MAX_LAMPS);
        handOutTiles(this.lamps);
        uniforms.lampCount.value = this.lamps.length;
        this.lamps.forEach(({ position, tile, direction, spread, color, cosine }, at) =>
            uniforms.lamps.value.set([...position, tile, ...direction, spread, ...color, cosine], at * 12),
        );

        // The built-in fill gives way to the lamps that a person hangs. Lamps past the limit join it instead.
        const hung = this.lamps.reduce((sum, { intensity }) => sum + intensity, 0);
        const fill = 0.6 + 0.4 / (1 + hung / 4);
        const spill = lamps.slice(MAX_LAMPS).reduce((sum, { color }) => sum.add(color), new Color(0));
        spill.multiplyScalar(0.15 / (60 + spill.g));
        for (const name of SKY_COLORS) uniforms[name].value.copy(daylight[name]);
        for (const name of FILL_COLORS) uniforms[name].value.copy(daylight[name]).multiplyScalar(fill).add(spill);
    }

    /** The soft key stands above the camera's shoulder, on the side of the sun. */
    showView({ camera, isFine }) {
        const { keyDirection, sunDirection, haze, shadowTaps } = this.uniforms;
        const towardsCamera = keyDirection.value.setFromMatrixColumn(camera.matrixWorld, 2);
        const right = new Vector3().setFromMatrixColumn(camera.matrixWorld, 0);
        const side = Math.tanh(4 * right.dot(sunDirection.value));
        towardsCamera
            .addScaledVector(right, 0.75 * side)
            .addScaledVector(UP, 0.6)
            .normalize();
        haze.value = this.isHazy && camera.isPerspectiveCamera ? HAZE_PER_METRE : 0;
        shadowTaps.value = isFine ? 4 : 1;
    }
}
