import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rotationTowards } from '../src/camera/view.js';
import { buildWall, wallBoxes } from '../src/catalogue/architecture.js';
import { wildIds } from '../src/catalogue/wildWalls.js';

const metres = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);

test('a wall is solid exactly where it has no opening, however they overlap or overhang', () => {
    const opening = fc.record({
        type: fc.constantFrom('door', 'window'),
        offset: metres(-4, 4),
        width: metres(0.2, 3),
        height: metres(0.2, 4),
        sill: metres(0, 3),
    });
    const isSolidWhereItShouldBe = (openings, along, up) => {
        const wall = { scale: [6, 2.7, 0.12], openings };
        const [x, y] = [along + 0.013, up + 0.013];
        const isOpen = openings.some(
            ({ offset, width, sill, height }) => Math.abs(x - offset) < width / 2 && y > sill && y < sill + height,
        );
        const around = wallBoxes(wall).filter(({ min, max }) => x > min[0] && x < max[0] && y > min[1] && y < max[1]);
        assert.equal(around.length, isOpen ? 0 : 1);
        assert.ok(buildWall(wall).solid.attributes.position.array.every(Number.isFinite));
    };
    const openings = fc.array(opening, { maxLength: 4 });
    fc.assert(fc.property(openings, metres(-3, 2.9), metres(0, 2.6), isSolidWhereItShouldBe), { seed: 11 });
});

const wall = (id, position, turn, openings) => ({
    id,
    kind: 'wall',
    position,
    rotation: [0, turn, 0],
    scale: [6, 2.7, 0.12],
    openings,
});
const actor = (id, position) => ({ id, kind: 'character', position });
const ROOM = [
    { id: 'ceiling', kind: 'floor', position: [0, 0, 0], rotation: [0, 0, 0], scale: [6, 1, 6], ceiling: 2.7 },
    wall('north', [0, 0, -3], 0, [{ type: 'window', offset: 0, width: 1.6, height: 1.3, sill: 0.9 }]),
    wall('south', [0, 0, 3], 0),
    wall('east', [3, 0, 0], Math.PI / 2),
    wall('west', [-3, 0, 0], Math.PI / 2),
];
const INSIDE = actor('inside', [0, 0, 0]);

function dropped(camPosition, actors, subject = null) {
    const camera = {
        camPosition,
        camRotation: rotationTowards(camPosition, [0, 1, 0]),
        sensor: 'ff35',
        focalMm: 28,
        subject,
    };
    return [...wildIds({ camera, objects: [...ROOM, ...actors] })].sort();
}

test('only what stands between an outside camera and its subject drops away', () => {
    assert.deepEqual(dropped([0, 1.5, 2], [INSIDE]), []);
    assert.deepEqual(dropped([0, 1.5, 6], [INSIDE]), ['south']);
    assert.deepEqual(dropped([0, 1.5, 6], []), ['south']);
    assert.deepEqual(dropped([4, 1.5, 7], [INSIDE]), ['east', 'south']);
    assert.deepEqual(dropped([0, 5, 1], [INSIDE]), ['ceiling']);
});

test('a door goes with its wall, and the furniture beside it stays', () => {
    const prop = (assetId, position) => ({ id: assetId, kind: 'prop', assetId, position });
    const furnished = [INSIDE, prop('door', [1, 0, 3]), prop('chair', [-1, 0, 2.7])];
    assert.deepEqual(dropped([0, 1.5, 6], furnished), ['door', 'south']);
    assert.deepEqual(dropped([6, 1.5, 0], furnished), ['east']);
});

test('a wall stays for a shot through its window, and behind a subject who is outside', () => {
    const outside = actor('outside', [0.5, 0, 5]);
    assert.deepEqual(dropped([0, 1.5, -4], [INSIDE]), []);
    assert.deepEqual(dropped([0, 1.5, 9], [INSIDE, outside]), []);
    assert.deepEqual(dropped([0, 1.5, 9], [INSIDE, outside], { objectIds: ['inside'] }), ['south']);
});
