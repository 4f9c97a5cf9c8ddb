import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Euler, Matrix4, Vector3 } from 'three';
import { cameraRotationOf } from '../src/camera/ar/attitude.js';
import { refuseSidewaysPhoto } from '../src/camera/ar/locationShot.js';
import { feedLayout, lensOfFeed } from '../src/camera/ar/phoneLens.js';
import StepCounter from '../src/camera/ar/StepCounter.js';
import Tracker, { STEP_M } from '../src/camera/ar/Tracker.js';
import { ASPECTS, SENSORS, horizontalFov, toDegrees, toRadians } from '../src/camera/lens.js';
import { distance, groundDistance } from '../src/camera/vectors.js';
import { axesOf, projectorOf } from '../src/camera/view.js';

const SEEDED = { seed: 7, numRuns: 200 };
const between = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const near = (actual, expected, margin) => assert.ok(Math.abs(actual - expected) <= margin, `${actual} ≉ ${expected}`);
const LENS = { sensor: 'ff35', focalMm: 27, aspect: 1.33 };

/** What a phone reports, by Android's documented `getOrientation` and the signs that expo-sensors gives it. */
function phoneHeldAt(camRotation, screenAngle = 0) {
    const body = new Matrix4().makeRotationFromEuler(new Euler(...camRotation, 'YXZ'));
    body.multiply(new Matrix4().makeRotationZ(screenAngle));
    const r = new Matrix4()
        .makeRotationX(Math.PI / 2)
        .multiply(body)
        .transpose().elements;
    const attitude = { alpha: -Math.atan2(r[1], r[5]), beta: Math.asin(r[9]), gamma: Math.atan2(-r[8], r[10]) };
    return { attitude, screenAngle, up: new Vector3(r[8], r[9], r[10]) };
}

/** `[time, vertical acceleration]` at 40 Hz: a second's rest, a walk with a heel strike in each step, and a rest. */
function walkTrace({ steps, perSecond = 1.8, bounce = 1.2 }) {
    const noise = fc.sample(between(-0.25, 0.25), { seed: steps, numRuns: Math.ceil(40 * (steps / perSecond + 3)) });
    return noise.map((tremor, index) => {
        const phase = (index / 40 - 1) * perSecond;
        const wave = Math.sin(2 * Math.PI * phase) + 0.3 * Math.sin(4 * Math.PI * phase + 1);
        return [index / 40, tremor + (phase > 0 && phase < steps ? bounce * wave : 0)];
    });
}

function stepsIn(trace) {
    const counter = new StepCounter();
    return trace.reduce((sum, [time, acceleration]) => sum + counter.read(time, acceleration), 0);
}

function anchored(camRotation, spot, setting) {
    const tracker = new Tracker();
    tracker.read({ time: 0, ...phoneHeldAt(camRotation) });
    tracker.anchor(spot, { lens: LENS, heldHeight: 1.5, centre: [2, 0, -1], pan: 0, ...setting });
    return tracker;
}
const seenAt = (tracker, point) => projectorOf({ ...LENS, ...tracker.placement(1.5) })(point);

test('known ways of holding a phone give a level camera', () => {
    const held = [
        [{ alpha: 0, beta: 90, gamma: 0 }, 0],
        [{ alpha: 90, beta: 0, gamma: -90 }, 90],
        [{ alpha: -90, beta: 0, gamma: 90 }, -90],
        [{ alpha: 180, beta: -90, gamma: 0 }, 180],
    ];
    for (const [{ alpha, beta, gamma }, screen] of held) {
        const attitude = { alpha: toRadians(alpha), beta: toRadians(beta), gamma: toRadians(gamma) };
        near(distance(cameraRotationOf(attitude, toRadians(screen)), [0, 0, 0]), 0, 1e-9);
    }
});

test('any attitude comes back as the camera that it was, on every side of the screen', () => {
    const rotations = fc.tuple(between(-1.5, 1.5), between(-3, 3), between(-3, 3));
    const property = fc.property(rotations, fc.constantFrom(0, 90, 180, -90, 270), (camRotation, degrees) => {
        const { attitude, screenAngle } = phoneHeldAt(
            camRotation.map((angle) => angle + 1e-4),
            toRadians(degrees),
        );
        const [found, wanted] = [cameraRotationOf(attitude, screenAngle), camRotation].map(axesOf);
        near(distance(found.forward, wanted.forward) + distance(found.up, wanted.up), 0, 1e-3);
    });
    fc.assert(property, SEEDED);
});

test('a walk is counted to within a step, with either platform’s sign', () => {
    const walks = fc.record({
        steps: fc.integer({ min: 3, max: 40 }),
        perSecond: between(1, 2.4),
        bounce: between(0.9, 3),
    });
    const property = fc.property(walks, fc.constantFrom(1, -1), (walk, sign) =>
        near(stepsIn(walkTrace({ ...walk, bounce: sign * walk.bounce })), walk.steps, 1),
    );
    fc.assert(property, SEEDED);
});

test('a tremor, raising the phone and shaking it are not steps', () => {
    assert.equal(stepsIn(walkTrace({ steps: 30, bounce: 0 })), 0);
    assert.equal(stepsIn(walkTrace({ steps: 1, perSecond: 1, bounce: 2 })), 0);
    assert.equal(stepsIn(walkTrace({ steps: 20, perSecond: 5, bounce: 5 })), 0);
});

test('the set stands under the tap, and is seen from the side that its shot saw it from', () => {
    const rotations = fc.tuple(between(-1.2, -0.6), between(-3, 3), between(-0.3, 0.3));
    const spots = fc.record({ x: between(-0.5, 0.5), y: between(-0.3, 0.1) });
    const property = fc.property(rotations, spots, between(-3, 3), (camRotation, spot, pan) => {
        const tracker = anchored(camRotation, spot, { pan });
        const { x, y } = seenAt(tracker, [2, 0, -1]);
        near(x, 0.5 + spot.x, 1e-6);
        near(y, 0.5 - (spot.y * 4) / 3, 1e-6);
        near(tracker.placement(1.5).camRotation[1], pan, 1e-6);
    });
    fc.assert(property, SEEDED);
});

test('the sky, the far distance, silent sensors and a sideways phone are refused', () => {
    for (const tilt of [0.3, 0.001, -0.05])
        assert.throws(() => anchored([tilt, 0, 0], { x: 0, y: 0 }), /not the floor/);
    assert.throws(() => new Tracker().anchor({ x: 0, y: 0 }, {}), /sensors/);
    assert.throws(() => refuseSidewaysPhoto({ camRotation: [0, 0, -Math.PI / 2] }), /rotation lock/);
});

test('steps carry the camera the way that it faces, backwards, or nowhere', () => {
    for (const direction of [1, -1, 0]) {
        const tracker = anchored([-0.3, 2, 0], { x: 0, y: 0 });
        const { up, ...held } = phoneHeldAt([-0.3, 2, 0], Math.PI / 2);
        const [x, , z] = tracker.placement(1.5).camPosition;
        tracker.setDirection(direction);
        for (const [time, lift] of walkTrace({ steps: 5 })) {
            tracker.read({ time, ...held, acceleration: up.clone().multiplyScalar(lift) });
        }
        near(distance(tracker.placement(1.5).camPosition, [x, 1.5, z - direction * 5 * STEP_M]), 0, 0.01);
    }
});

test('nudges move the set as they are named', () => {
    const tracker = anchored([-0.5, 1, 0], { x: 0, y: 0 });
    const range = () => groundDistance(tracker.placement(1.5).camPosition, [2, 0, -1]);
    const before = range();
    tracker.nudge({ away: 1 });
    near(range(), before + 0.1, 1e-6);
    tracker.nudge({ clockwise: 1 });
    near(seenAt(tracker, [2, 0, -1]).x, 0.5, 1e-6);
    assert.ok(seenAt(tracker, [2, 0, -2]).x > 0.5, 'the far side swings right');
    tracker.nudge({ right: 1 });
    assert.ok(seenAt(tracker, [2, 0, -1]).x > 0.5);
});

test('the lens spans the feed on every sensor, and the feed keeps its whole width', () => {
    for (const [isUpright, degrees, ratio] of [
        [true, 53.1, 3 / 4],
        [false, 67.3, 4 / 3],
    ]) {
        for (const sensor of Object.keys(SENSORS)) {
            const lens = lensOfFeed({ sensor, phoneLensMm: 26, isUpright });
            assert.ok(lens.focalMm >= 8);
            near(toDegrees(horizontalFov(lens)), degrees, 0.3);
        }
        for (const { value: aspect } of ASPECTS) {
            const view = isUpright ? { width: 390, height: 700 } : { width: 844, height: 280 };
            const { width, height, frameHeight } = feedLayout(view, { aspect, isUpright });
            assert.ok(width / height >= ratio - 1e-9 && frameHeight <= height + 1e-9 && height <= view.height);
        }
    }
});
