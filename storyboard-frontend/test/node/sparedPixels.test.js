import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { Sphere, Vector3 } from 'three';
import { shotCamera } from '../../src/stage/picture/cameras.js';
import { areaAround } from '../../src/stage/picture/selectionArea.js';
import { skyBottomOf } from '../../src/stage/picture/Surroundings.js';

const RUNS = { seed: 2, numRuns: 300 };
const RECT = [10, 20, 640, 360];

const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const anyCamera = fc
    .record({
        camPosition: fc.tuple(between(-5, 5), between(-1, 60), between(5, 20)),
        camRotation: fc.tuple(between(-2, 2), between(-1, 1), between(-3, 3)),
        focalMm: between(8, 100),
    })
    .map((lens) => shotCamera({ ...lens, sensor: 'ff35', aspect: 1.77 }, 16 / 9));
const anyPoint = fc.tuple(between(-1, 1), between(-1, 1), between(-1, 1)).map((point) => new Vector3(...point));

test('where the sky is left out, every ray meets the ground before the far plane', () => {
    let checked = 0;
    const property = fc.property(anyCamera, anyPoint, (camera, { x, y }) => {
        if (y >= skyBottomOf(camera)) return;
        checked += 1;
        assert.ok(new Vector3(x, y, 1).unproject(camera).y < 0);
    });
    fc.assert(property, RUNS);
    assert.ok(checked > 20);
});

test('the area searched for an outline holds all of the selection that is in view', () => {
    let checked = 0;
    const property = fc.property(anyCamera, anyPoint, anyPoint, (camera, place, direction) => {
        const sphere = new Sphere(place.clone().setZ(0.995).unproject(camera), 0.5);
        const area = areaAround([sphere], camera, RECT);
        const seen = direction.clone().setLength(sphere.radius).add(sphere.center).project(camera);
        if (!area || Math.max(Math.abs(seen.x), Math.abs(seen.y)) > 1) return;
        checked += 1;
        const [x, y] = [seen.x, seen.y].map((at, axis) => RECT[axis] + ((at + 1) / 2) * RECT[axis + 2] - area[axis]);
        assert.ok(x >= 0 && y >= 0 && x <= area[2] && y <= area[3]);
    });
    fc.assert(property, RUNS);
    assert.ok(checked > 20);
});
