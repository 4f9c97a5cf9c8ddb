import { DEFAULT_LOOK, newCharacter } from '../../src/catalogue/figures.js';
import { newProp } from '../../src/catalogue/props.js';
import { DEFAULT_CAMERA, DEFAULT_DETAILS } from '../../src/project/take.js';
import { roomBetween } from '../../src/set/rooms.js';

const placed = (id, [x, z], facing) => ({ id, position: [x, 0, z], rotation: [0, facing, 0], scale: [1, 1, 1] });

/** `spot` is `[x, z]` on the floor, and `facing` a turn from +Z. */
export const actor = (id, spot, facing = 0, { look, ...acting } = {}) => ({
    ...newCharacter({ name: id, look: { ...DEFAULT_LOOK, ...look } }),
    ...placed(id, spot, facing),
    ...acting,
});

export const prop = (id, assetId, spot, facing = 0, fields = {}) => ({
    ...newProp(assetId),
    ...placed(id, spot, facing),
    ...fields,
});

export const room = (width, depth) =>
    roomBetween([-width / 2, 0, -depth / 2], [width / 2, 0, depth / 2]).map((fields, index) => ({
        ...fields,
        id: `room${index}`,
    }));

export const takeOf = (objects, camera) => ({
    camera: { ...DEFAULT_CAMERA, ...DEFAULT_DETAILS, sensor: 'ff35', aspect: 1.77, ...camera },
    scene: { timeOfDay: 'day', sunAngle: 0.7, groundColor: null, styleId: null, styleIntensity: 100 },
    objects,
    hiddenObjects: [],
});

export const withCamera = (take, fields) => ({ ...take, camera: { ...take.camera, ...fields } });

/** Ann and Ben face each other along X, 1.4 m apart. */
export const facingPair = () => [actor('ann', [-0.7, 0], Math.PI / 2), actor('ben', [0.7, 0], -Math.PI / 2)];
