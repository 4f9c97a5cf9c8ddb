import { wallBoxes } from 'storyboard-core/catalogue/architecture.js';
import { capsulesOf, handMatrix, jointsOf } from 'storyboard-core/catalogue/figures.js';
import { gripMatrix, propById } from 'storyboard-core/catalogue/props.js';
import { isArchitecture, sizeOf } from 'storyboard-core/set/footprint.js';
import { shiningAt } from 'storyboard-core/set/lights.js';
import { Box3, Euler, Matrix4, Sphere, Vector3 } from 'three';

export const CAMERA_ID = 'camera';

const LAMP_BOX = new Box3(new Vector3(-0.16, -0.16, -0.24), new Vector3(0.16, 0.16, 0.16));
const CAMERA_BOX = new Box3(new Vector3(-0.13, -0.14, -0.05), new Vector3(0.13, 0.2, 0.5));

export const vector = (point) => (point.isVector3 ? point.clone() : new Vector3(...point));

/** A backdrop or a camera feed is the location, so the built one is left out. */
export const showsLocation = (take) => Boolean(take.backdrop || take.isSeeThrough);

export const shownObjects = (take) =>
    showsLocation(take) ? take.objects.filter((object) => !isArchitecture(object)) : take.objects;

/** The shot's camera as something in the set, to be drawn and picked like the rest. */
export function cameraAsObject({ camera }) {
    return { id: CAMERA_ID, kind: 'camera', position: camera.camPosition, rotation: camera.camRotation, camera };
}

const characterIn = (take, id) => take.objects.find((object) => object.id === id && object.kind === 'character');

function rotationOf(object, take) {
    const aimedAt = object.aimAt && take.objects.find(({ id }) => id === object.aimAt);
    if (!aimedAt) return object.rotation;
    return shiningAt(object.position, aimedAt.look ? jointsOf(aimedAt, take).chin : aimedAt.position);
}

// Walls and floors are built at their true size, and lamps have one size.
const isScaled = (object) => !isArchitecture(object) && !['light', 'camera', 'character'].includes(object.kind);

function matrixOf(object, take) {
    const holder = object.heldBy && characterIn(take, object.heldBy.characterId);
    const matrix = holder
        ? handMatrix(holder, object.heldBy.hand, take)
        : new Matrix4()
              .makeRotationFromEuler(new Euler(...rotationOf(object, take), 'YXZ'))
              .setPosition(...object.position);
    if (isScaled(object)) matrix.scale(vector(object.scale));
    if (!holder) return matrix;
    return matrix.multiply(gripMatrix(propById(object.assetId) ?? { size: unscaledSize(object) }, object.heldBy.hand));
}

export const unscaledSize = (object) => sizeOf({ ...object, scale: [1, 1, 1] });

export const boxOf = ({ min, max }) => new Box3(vector(min), vector(max));

function localBox(object) {
    if (object.kind === 'light') return LAMP_BOX;
    if (object.kind === 'camera') return CAMERA_BOX;
    if (object.kind === 'wall') return wallBoxes({ ...object, openings: [] }).map(boxOf)[0] ?? LAMP_BOX;
    const [width, height, depth] = isScaled(object) ? unscaledSize(object) : sizeOf(object);
    return boxOf({ min: [-width / 2, 0, -depth / 2], max: [width / 2, height, depth / 2] });
}

function place(object, take) {
    const matrix = matrixOf(object, take);
    const box = localBox(object);
    const bounds = box.clone().applyMatrix4(matrix);
    return { matrix, box, bounds, sphere: bounds.getBoundingSphere(new Sphere()) };
}

const placements = new WeakMap();

/** Where an object stands: its `matrix`, its own `box`, and the world's `bounds` and `sphere` around it. */
export function placementOf(object, take) {
    if (object.heldBy || object.aimAt) return place(object, take);
    if (!placements.has(object)) placements.set(object, place(object, take));
    return placements.get(object);
}

/** Like `placementOf(...).bounds`, but following a character's pose. */
export function posedBounds(object, take) {
    if (object.kind !== 'character') return placementOf(object, take).bounds.clone();
    const limbBox = ({ start, end, radius }) =>
        new Box3().setFromPoints([vector(start), vector(end)]).expandByScalar(radius);
    return capsulesOf(object, take).reduce((bounds, capsule) => bounds.union(limbBox(capsule)), new Box3());
}
