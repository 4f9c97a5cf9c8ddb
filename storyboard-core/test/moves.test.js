import assert from 'node:assert/strict';
import { test } from 'node:test';
import { moveNameOf } from '../src/camera/describe.js';
import { frameSubject } from '../src/camera/framing.js';
import { takeAt } from '../src/camera/move.js';
import { arrowPath, moveArrows } from '../src/camera/moveArrows.js';
import { MOVE_PRESETS } from '../src/camera/movePresets.js';
import { dolly, pan, placementOf } from '../src/camera/operate.js';
import { ANGLES } from '../src/camera/sizes.js';
import { addScene, emptyParts, startProject } from '../src/project/sceneEdits.js';
import { addShot, applyFormat } from '../src/project/shotEdits.js';
import { runEdit } from '../src/project/transaction.js';
import { actor, takeOf, withCamera } from './support/takes.js';

const still = takeOf([actor('ann', [0, 0])]);
const moving = (end, take = still) => withCamera(take, { move: placementOf(end) });

test('each ready move is named as it was offered, from any angle', () => {
    for (const { value: angle } of ANGLES.slice(0, 3)) {
        const take = withCamera(still, frameSubject(still, { objectIds: ['ann'], angle }));
        for (const { label, endFor } of MOVE_PRESETS)
            assert.equal(moveNameOf(moving(endFor(take), take)), label, angle);
    }
    assert.equal(moveNameOf(moving(pan(dolly(still.camera, 2), -0.5))), 'Dolly in, pan left');
    assert.equal(moveNameOf(still), '');
});

test('a move runs from its start to its end, and turns the short way round', () => {
    const endMark = { position: [2, 0, 0], rotation: [0, 1, 0] };
    const start = takeOf([actor('ann', [0, 0], 0, { endMark })], { camRotation: [0, 3, 0], focalMm: 25 });
    const take = moving({ camPosition: [4, 1.5, 5], camRotation: [0, -3, 0], focalMm: 100 }, start);
    const [first, middle, last] = [0, 0.5, 1].map((time) => takeAt(take, time));
    assert.equal(first, take);
    assert.deepEqual([middle.camera.camPosition[0], middle.camera.focalMm, middle.objects[0].position[0]], [2, 50, 1]);
    assert.ok(Math.abs(middle.camera.camRotation[1] - Math.PI) < 1e-9);
    assert.deepEqual([placementOf(last.camera), last.objects[0].position], [take.camera.move, endMark.position]);
});

test('arrows point the way of the move, and an entrance comes in from the edge of the frame', () => {
    const fromMiddle = ([x, y]) => Math.hypot(x - 0.5, y - 0.5);
    const pushIn = moveArrows(moving(dolly(still.camera, 2)));
    assert.ok(pushIn.length === 4 && pushIn.every(({ from, to }) => fromMiddle(to) < fromMiddle(from)));
    const [panLeft] = moveArrows(moving(pan(still.camera, -0.4)));
    assert.ok(panLeft.to[0] < panLeft.from[0]);

    const endMark = { position: [0, 0, 0], rotation: [0, 0, 0] };
    const [entrance] = moveArrows(takeOf([actor('ben', [6, 0], 0, { endMark })]));
    assert.ok(entrance.kind === 'actor' && entrance.from[0] > 0.9 && entrance.from[0] < 1 && entrance.to[0] === 0.5);
    assert.match(arrowPath(entrance, { width: 160, height: 90 }), /^M[\d. L]+L80\.0 [\d. L]+Z$/);
});

test('a new sensor for a scene keeps either the framing or the focal lengths', () => {
    const focalLengthsAfter = (keepsFraming) =>
        runEdit(emptyParts(), (tx) => {
            startProject(tx, { title: 'Test' });
            const scene = addScene(tx, {});
            const { camera } = moving({ ...still.camera, focalMm: 72 }, withCamera(still, { focalMm: 36 }));
            addShot(tx, scene.id, { camera, blocking: {} });
            applyFormat(tx, scene.id, { sensor: 's35', aspect: 2.39, keepsFraming });
            const [{ sensor, aspect, focalMm, move }] = tx.list(scene.id, 'shot');
            return [sensor, aspect, focalMm.toFixed(1), move.focalMm.toFixed(1)];
        }).result;
    assert.deepEqual(focalLengthsAfter(true), ['s35', 2.39, '24.9', '49.8']);
    assert.deepEqual(focalLengthsAfter(false), ['s35', 2.39, '36.0', '72.0']);
});
