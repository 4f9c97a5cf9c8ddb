import assert from 'node:assert/strict';
import { test } from 'node:test';
import { putObject } from '../src/project/objectEdits.js';
import { addScene, emptyParts, startProject } from '../src/project/sceneEdits.js';
import { newShot } from '../src/project/setupEdits.js';
import { runEdit } from '../src/project/transaction.js';

const { parts, result: scene } = runEdit(emptyParts(), (tx) => {
    startProject(tx, { title: 'Limits' });
    return addScene(tx, {});
});

test('a scene takes 2,000 objects, and refuses one more by name', () => {
    const addChairs = (count) => (tx) =>
        Array.from({ length: count }, () => putObject(tx, scene.id, { kind: 'prop', assetId: 'chair', name: 'Chair' }));
    const full = runEdit(parts, addChairs(2000));
    assert.equal(full.patches.length, 2000);
    assert.throws(() => runEdit(full.parts, addChairs(1)), { name: 'Refusal', message: /2,000 objects/ });
});

test('a project takes its 20,000th shot, and refuses the next by name', () => {
    const addShot = (tx) => newShot(tx, { sceneId: scene.id, personId: 'owner', shotId: null });
    assert.equal(runEdit(parts, addShot, { shotCount: 19999 }).result.type, 'shot');
    assert.throws(() => runEdit(parts, addShot, { shotCount: 20000 }), { name: 'Refusal', message: /20,000 shots/ });
});
