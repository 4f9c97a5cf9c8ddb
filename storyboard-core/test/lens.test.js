import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Euler, PerspectiveCamera, Vector3 } from 'three';
import { blurAtInfinity, focusDistanceOf, focusLimits } from '../src/camera/focus.js';
import { ASPECTS, SENSORS, aspectRatio, horizontalFov, letterbox, toDegrees, verticalFov } from '../src/camera/lens.js';
import { dolly, pan, pedestal, roll, tilt, truck, zoom } from '../src/camera/operate.js';
import { axesOf, projectorOf } from '../src/camera/view.js';
import { jointsOf } from '../src/catalogue/figures.js';
import { letters, shotNumber } from '../src/project/numbering.js';
import { actor, takeOf, withCamera } from './support/takes.js';

const SEED = { seed: 35 };
const between = (min, max) => fc.double({ min, max, noNaN: true });
const lenses = fc.record({
    sensor: fc.constantFrom(...Object.keys(SENSORS)),
    aspect: fc.constantFrom(...ASPECTS.map(({ value }) => value)),
    focalMm: between(8, 300),
    fStop: between(1, 22),
});

const blurCircle = (lens, focusM, depthM) => (blurAtInfinity(lens, focusM) * Math.abs(depthM - focusM)) / depthM;

function assertNear(actual, expected, within = 1e-9) {
    assert.ok(Math.abs(actual - expected) <= within, `${actual} is not within ${within} of ${expected}`);
}

test('50 mm has the published field of view on each sensor', () => {
    const degrees = { ff35: 39.6, alexaLfOG: 40.31, s35: 27.96, m43: 19.63, video23: 10.97, phone: 7.1 };
    for (const sensor of Object.keys(SENSORS)) {
        assertNear(toDegrees(horizontalFov({ sensor, focalMm: 50 })), degrees[sensor], 0.005);
    }
});

test('the letterbox is the largest centred frame of the ratio', () => {
    assert.deepEqual(letterbox({ width: 320, height: 600 }, 1.77), { x: 0, y: 210, width: 320, height: 180 });
    assert.deepEqual(letterbox({ width: 800, height: 300 }, 1.33), { x: 200, y: 0, width: 400, height: 300 });
});

test('points land in the frame where three.js draws them', () => {
    const turns = fc.tuple(between(-1.5, 1.5), between(-3, 3), between(-3, 3));
    const property = fc.property(lenses, turns, between(-1, 1), between(-1, 1), (lens, camRotation, x, y) => {
        const drawn = new PerspectiveCamera(toDegrees(verticalFov(lens)), aspectRatio(lens.aspect));
        drawn.position.set(1, 2, 3);
        drawn.setRotationFromEuler(new Euler(...camRotation, 'YXZ'));
        drawn.updateMatrixWorld();
        const point = new Vector3(x, y, 0.9).unproject(drawn).toArray();
        const seen = projectorOf({ ...lens, camPosition: [1, 2, 3], camRotation })(point);
        assertNear(seen.x, (1 + x) / 2, 1e-6);
        assertNear(seen.y, (1 - y) / 2, 1e-6);
    });
    fc.assert(property, SEED);
});

test('each operation moves the picture the way that its name says', () => {
    const { camera } = takeOf([], { camPosition: [0, 1.5, 5], camRotation: [0, 0, 0] });
    const mark = (operated) => projectorOf(operated)([0, 1.5, 0]);
    assert.ok(mark(pan(camera, 0.1)).x < 0.5 && mark(truck(camera, 1)).x < 0.5);
    assert.ok(mark(tilt(camera, 0.1)).y > 0.5 && mark(pedestal(camera, 1)).y > 0.5);
    assert.deepEqual(mark(dolly(camera, 2)), { x: 0.5, y: 0.5, depth: 3 });
    assert.ok(axesOf(roll(camera, 0.2).camRotation).up[0] > 0);
    assert.deepEqual(
        [zoom(camera, 2), zoom(camera, 99), zoom(camera, 0)].map(({ focalMm }) => focalMm),
        [70, 300, 8],
    );
    assert.equal(tilt(camera, 9).camRotation[0], Math.PI / 2);
    assert.ok(pedestal(camera, -9).camPosition[1] > 0);
});

test('depth of field matches the tables for 50 mm at f/2.8 on full frame', () => {
    const lens = { sensor: 'ff35', focalMm: 50, fStop: 2.8 };
    const { nearM, farM, hyperfocalM } = focusLimits(lens, 3);
    assertNear(nearM, 2.73, 0.005);
    assertNear(farM, 3.33, 0.005);
    assertNear(hyperfocalM, 29.81, 0.005);
    assert.equal(focusLimits(lens, 30).farM, Infinity);
    assertNear(focusLimits(lens, hyperfocalM).nearM, hyperfocalM / 2);
});

test('blur is the cone of light that a thin lens throws, and is just acceptable at the limits', () => {
    const property = fc.property(lenses, between(0.7, 50), between(0.7, 200), (lens, focusM, depthM) => {
        const focalM = lens.focalMm / 1000;
        const imageOf = (metres) => 1 / (1 / focalM - 1 / metres);
        const circleM = ((focalM / lens.fStop) * Math.abs(imageOf(depthM) - imageOf(focusM))) / imageOf(depthM);
        assertNear(blurCircle(lens, focusM, depthM), (circleM * 1000) / SENSORS[lens.sensor].widthMm);
        const { nearM, farM } = focusLimits(lens, focusM);
        for (const limit of [nearM, farM].filter(Number.isFinite))
            assertNear(blurCircle(lens, focusM, limit), 1 / 1200);
    });
    fc.assert(property, SEED);
});

test('focus follows the eyes of its subject while they are in the picture', () => {
    const ann = actor('ann', [0, 1]);
    const take = takeOf([ann], { camRotation: [0, 0, 0], focusObjectId: 'ann' });
    assertNear(focusDistanceOf(take), 5 - jointsOf(ann).eyes[2]);
    assert.equal(focusDistanceOf(withCamera(take, { camRotation: [0, 2, 0] })), null);
    assert.equal(focusDistanceOf(withCamera(take, { focusObjectId: 'gone', focusM: 2 })), 2);
});

test('shots are lettered A to Z, then AA, with a hyphen after a letter', () => {
    assert.deepEqual([0, 25, 26, 27, 701, 702].map(letters), ['A', 'Z', 'AA', 'AB', 'ZZ', 'AAA']);
    assert.deepEqual([shotNumber('1', 0), shotNumber('12A', 1)], ['1A', '12A-B']);
});
