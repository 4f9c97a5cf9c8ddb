import { Box3, Euler, Matrix3, Matrix4, Vector3 } from 'three';
import Work from './Work.js';

// A fit is `{ up, scale }`: which of the file's axes points up, and the metres in one of its units.

const TURNS = { y: [0, 0, 0], z: [-Math.PI / 2, 0, 0], x: [0, 0, Math.PI / 2] };
export const UP_AXES = Object.keys(TURNS);
export const MODEL_METRES = { min: 0.01, max: 1000 };

// Metres, centimetres and millimetres, each with the longest side that is likely in it.
const LIKELY_UNITS = [
    { scale: 1, most: 40 },
    { scale: 0.01, most: 1000 },
    { scale: 0.001, most: 40000 },
];

/** A first guess, since most files do not say what their unit is. */
export function likelyFit(size) {
    const longest = Math.max(...size);
    const unit = longest >= 2 * MODEL_METRES.min && LIKELY_UNITS.find(({ most }) => longest <= most);
    return { up: 'y', scale: unit ? unit.scale : 1 / longest };
}

/** The `position`, `rotation` and `scale` that stand a model on the floor, with their `matrix` and its new `size`. */
export function placeFitted([width, height, depth], { up, scale }) {
    const matrix = new Matrix4().makeRotationFromEuler(new Euler(...TURNS[up])).scale(new Vector3().setScalar(scale));
    const corners = [new Vector3(-width / 2, 0, -depth / 2), new Vector3(width / 2, height, depth / 2)];
    const box = new Box3(...corners).applyMatrix4(matrix);
    const position = box.getCenter(new Vector3()).setY(box.min.y).negate();
    return {
        position: position.toArray(),
        rotation: TURNS[up],
        scale: [scale, scale, scale],
        matrix: matrix.setPosition(position),
        size: box.getSize(new Vector3()).toArray(),
    };
}

/** The model in metres with Y up, as the stage draws it. */
export async function fitModel(model, fit, { onProgress } = {}) {
    const { matrix, size } = placeFitted(model.size, fit);
    const turn = new Matrix3().setFromMatrix4(new Matrix4().extractRotation(matrix));
    const vector = new Vector3();
    async function fitMesh(mesh, work) {
        const [positions, normals] = [mesh.positions.slice(), mesh.normals.slice()];
        await work.repeat(positions.length / 3, (index) => {
            vector
                .fromArray(positions, index * 3)
                .applyMatrix4(matrix)
                .toArray(positions, index * 3);
            if (fit.up !== 'y')
                vector
                    .fromArray(normals, index * 3)
                    .applyMatrix3(turn)
                    .toArray(normals, index * 3);
        });
        return { ...mesh, positions, normals };
    }
    const meshes = await Work.start(onProgress).divide(model.meshes, ({ positions }) => positions.length, fitMesh);
    return { ...model, meshes, size };
}
