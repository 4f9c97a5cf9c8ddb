import { rotationTowards } from 'storyboard-core/camera/view.js';
import { newCharacter } from 'storyboard-core/catalogue/figures.js';
import { newProp } from 'storyboard-core/catalogue/props.js';

export const lookingAt = (camPosition, target, more) => ({
    camPosition,
    camRotation: rotationTowards(camPosition, target),
    ...more,
});

export const placedProp = (assetId, position, more) => ({ ...newProp(assetId), id: assetId, position, ...more });

const wall = (id, position, turn, openings = []) => ({
    id,
    kind: 'wall',
    position,
    rotation: [0, turn, 0],
    scale: [6, 2.7, 0.12],
    openings,
});

/** A 6 m room with a window in its north wall, a table, a sofa and one actor. */
export const ROOM = [
    { id: 'floor', kind: 'floor', scale: [6, 1, 6], ceiling: 2.7 },
    wall('north', [0, 0, -3], 0, [{ type: 'window', offset: -1, width: 1.6, height: 1.3, sill: 0.9 }]),
    wall('south', [0, 0, 3], 0),
    wall('east', [3, 0, 0], Math.PI / 2),
    wall('west', [-3, 0, 0], Math.PI / 2),
    placedProp('dining-table', [-1, 0, 0]),
    placedProp('sofa', [1.5, 0, -2.4]),
    { ...newCharacter({ name: 'Anna' }), id: 'anna', position: [0.8, 0, 0] },
];
