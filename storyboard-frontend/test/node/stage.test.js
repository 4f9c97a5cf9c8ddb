import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { projectorOf } from 'storyboard-core/camera/view.js';
import { jointsOf } from 'storyboard-core/catalogue/figures.js';
import { objectMark, shotMarks } from 'storyboard-core/set/plan.js';
import { newLight } from 'storyboard-core/set/lights.js';
import { Vector3 } from 'three';
import { createStage } from '../../src/stage/createStage.js';
import { openingView } from '../../src/stage/gestures/viewMoves.js';
import { labelSpots } from '../../src/stage/overlays/labelSpots.js';
import { sceneTake } from '../../src/stage/picture/catalogueTake.js';
import { outlookOf } from '../../src/stage/picture/views.js';
import { ROOM, lookingAt, placedProp } from '../support/stagedRoom.js';

const CAMERA = lookingAt([0.3, 1.5, 2.5], [0, 1.1, 0], { focalMm: 18 });
const FREE = { mode: 'free', target: [0, 1, 0], distance: 10, yaw: 0, pitch: 0.5 };

function stageOf(objects, view, camera = CAMERA) {
    const stage = createStage(sceneTake({ objects, camera }));
    stage.setSize({ width: 390, height: 600 });
    stage.setView(view);
    return stage;
}

function tapOn(stage, point, options) {
    const { x, y } = stage.project(point);
    return stage.pick(x, y, options)?.id ?? null;
}

test('the ray through a projected point passes through that point, in every view', () => {
    const coordinate = fc.double({ min: -1.5, max: 1.5, noNaN: true });
    const point = fc.tuple(coordinate, coordinate, coordinate);
    const passesThrough = (mode, yaw, place) => {
        const stage = stageOf([], { ...FREE, mode, yaw });
        const { x, y } = stage.project(place);
        return stage.rayAt(x, y).distanceToPoint(new Vector3(...place)) < 1e-6;
    };
    fc.assert(fc.property(fc.constantFrom('free', 'top', 'camera'), coordinate, point, passesThrough), { seed: 4 });
});

test('the camera view agrees with the framing maths, inside its letterbox', () => {
    const stage = stageOf([], { mode: 'camera' }, { ...CAMERA, camRotation: [0.1, 0.2, 0.3], aspect: 2.39 });
    const rect = stage.frameRect();
    const expected = projectorOf(stage.take.camera)([0.4, 1.2, -1]);
    const { x, y } = stage.project([0.4, 1.2, -1]);
    assert.ok(Math.abs((x - rect.x) / rect.width - expected.x) < 1e-9);
    assert.ok(Math.abs((y - rect.y) / rect.height - expected.y) < 1e-9);
});

test('a tap passes through dropped walls, windows and the space under a table', () => {
    const stage = stageOf([...ROOM, placedProp('box', [-1.35, 0, -6], { scale: [1, 1, 1] })], FREE);
    assert.equal(tapOn(stage, [0.8, 1.2, 0]), 'anna');
    assert.equal(tapOn(stage, [2, 0.1, 3]), 'south');
    assert.equal(tapOn(stage, [2, 2.2, -3]), 'north');
    assert.equal(tapOn(stage, [-2, 0, 2]), 'floor');
    assert.equal(tapOn(stage, [-1.35, 0.6, -5.5]), 'box');
    assert.equal(tapOn(stage, [-2, 0, 2], { ignore: ['floor'] }), null);

    const under = placedProp('sphere', [-1, 0, -0.1], { scale: [0.45, 0.45, 0.45] });
    assert.equal(tapOn(stageOf([...ROOM, under], { ...FREE, pitch: 0.05, distance: 4 }), [-1, 0.2, 0]), 'sphere');
});

test('a big model does not swallow a tap on who stands in it, and a tiny prop forgives a near miss', () => {
    const hall = { id: 'hall', kind: 'model', assetId: 'hall', asset: { size: [8, 4, 8] } };
    const inHall = stageOf([hall, ROOM.at(-1)], FREE);
    assert.equal(tapOn(inHall, [0.8, 1.2, 0]), 'anna');
    assert.equal(tapOn(inHall, [-2, 1, 0]), 'hall');

    const stage = stageOf([...ROOM, placedProp('sphere', [-1, 0.76, 0], { scale: [0.06, 0.06, 0.06] })], FREE);
    const { x, y } = stage.project([-1, 0.79, 0]);
    assert.equal(stage.pick(x + 7, y).id, 'sphere');
    assert.equal(stage.pick(x + 22, y).id, 'dining-table');
});

test('lamps and the camera are picked in the free and top views, and not through the lens', () => {
    const objects = [...ROOM, { ...newLight('lantern'), id: 'lamp', position: [-0.5, 1.8, 0] }];
    for (const mode of ['free', 'top']) {
        assert.equal(tapOn(stageOf(objects, { ...FREE, mode }), [-0.5, 1.8, 0]), 'lamp');
        assert.equal(tapOn(stageOf(objects, { ...FREE, mode }), CAMERA.camPosition), 'camera');
    }
    assert.notEqual(tapOn(stageOf(objects, { mode: 'camera' }), [-0.5, 1.8, 0]), 'lamp');
});

test('a held prop follows its hand through a preview, which the next take clears', () => {
    const held = placedProp('sphere', [9, 0, 9], {
        scale: [0.1, 0.1, 0.1],
        heldBy: { characterId: 'anna', hand: 'left' },
    });
    const stage = stageOf([...ROOM, held], FREE);
    stage.preview({ objects: { anna: { position: [-2, 0, 2] } } });
    const anna = stage.take.objects.find(({ id }) => id === 'anna');
    assert.ok(stage.boundsOf('sphere').distanceToPoint(new Vector3(...jointsOf(anna, stage.take).leftHand)) < 0.05);
    stage.setTake(sceneTake({ objects: ROOM }));
    assert.ok(stage.boundsOf('anna').containsPoint(new Vector3(0.8, 1, 0)));
});

test('a fitting goes with its wall in the 3D view, and stays in the plan', () => {
    const clock = placedProp('wall-clock', [2, 1.8, 2.91], { rotation: [0, Math.PI, 0] });
    const isDropped = (view) => outlookOf(stageOf([...ROOM, clock], view).take, view, 1).dropped.has(clock.id);
    const views = [FREE, { ...FREE, yaw: Math.PI }, { ...FREE, mode: 'top' }];
    assert.deepEqual(views.map(isDropped), [true, false, false]);
    assert.notEqual(tapOn(stageOf([...ROOM, clock], FREE), [2, 1.9, 2.91]), clock.id);
});

const gap = (one, other) => Math.hypot(one.x - other.x, one.y - other.y);

test('in the plan no label covers an actor or another label', () => {
    const anna = { ...ROOM.at(-1), rotation: [0, 0, 0] };
    const ben = { ...anna, id: 'ben', name: 'Ben', position: [1.4, 0, 0] };
    const stage = stageOf([...ROOM, ben], { ...FREE, mode: 'top' }, lookingAt([0.8, 1.5, 1.5], anna.position));
    const shots = shotMarks(['a', 'b', 'c'].map((id) => ({ ...stage.take.camera, id })));
    const spots = labelSpots(stage, [objectMark(anna), objectMark(ben), ...shots]);
    const actors = [anna, ben].map(({ position }) => stage.project(position));
    const places = [...Object.values(spots), ...actors];
    places.forEach((place, index) => places.slice(index + 1).forEach((other) => assert.ok(gap(place, other) >= 20)));
    assert.deepEqual(labelSpots(stage, shots), { a: spots.a, b: spots.b, c: spots.c }, 'a tap finds the same letters');
});

test('a scene with shots opens on its blocking, and one without on the whole set', () => {
    const stage = stageOf(ROOM, { ...FREE, mode: 'top' });
    const farOff = lookingAt([60, 30, 0], [0, 0, 0]);
    const distanceWith = (shots) => openingView(stage, stage.take, 'top', shots).distance;
    assert.ok(distanceWith([CAMERA, farOff]) < 0.8 * distanceWith([]));
});
