import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { parentIdsOf } from '../src/project/family.js';
import { blockingId } from '../src/project/ids.js';
import { LIMITS } from '../src/project/limits.js';
import { revertPatches } from '../src/project/revert.js';
import { addScenes } from '../src/project/sceneEdits.js';
import { patchesBetween, runEdit } from '../src/project/transaction.js';
import { EDITS, anyEdit, flat, sharedScene } from './support/sharedScene.js';

const { parts: base, ids } = sharedScene();

const run = (parts, ...edits) => runEdit(parts, (tx) => edits.forEach((edit) => edit(tx, ids)));
const revert = (parts, patches) => runEdit(parts, (tx) => revertPatches(tx, patches));

function undoAfter(mine, theirs) {
    const edit = run(base, mine);
    return flat(revert(run(edit.parts, theirs).parts, edit.patches).parts);
}

test('undo gives back exactly what was there, and redo what was made', () => {
    const property = fc.property(fc.array(anyEdit, { maxLength: 5 }), (edits) => {
        const done = run(base, ...edits);
        const undone = revert(done.parts, done.patches);
        assert.deepEqual(flat(undone.parts), flat(base));
        assert.deepEqual(flat(revert(undone.parts, undone.patches).parts), flat(done.parts));
    });
    fc.assert(property, { seed: 2, numRuns: 400 });
});

test("undo never removes someone else's work, and leaves no orphan", () => {
    const property = fc.property(
        fc.array(anyEdit, { maxLength: 3 }),
        fc.array(anyEdit, { maxLength: 3 }),
        (mine, theirs) => {
            const done = run(base, ...mine);
            const other = run(done.parts, ...theirs);
            const records = flat(revert(other.parts, done.patches).parts);
            for (const { id, after } of other.patches) assert.ok(!after || after.type === 'setup' || records[id]);
            for (const record of Object.values(records)) assert.ok(parentIdsOf(record).every((id) => records[id]));
        },
    );
    fc.assert(property, { seed: 3, numRuns: 800 });
});

test('undo reverts only the values that are still as the edit left them', () => {
    assert.equal(undoAfter(EDITS.moveChair(1), EDITS.moveChair(2))[ids.chair].position[0], 2);
    const chair = undoAfter(EDITS.moveChair(1), EDITS.renameChair('Stool'))[ids.chair];
    assert.deepEqual([chair.position[0], chair.name], [0, 'Stool']);
    const { state } = undoAfter(EDITS.placeInShot(1), EDITS.turnInShot(2))[blockingId(ids.shot, ids.chair)];
    assert.deepEqual([state.position[0], state.rotation[1]], [0, 2]);
});

test('a scene that someone else has added to outlives the undo that would remove it', () => {
    const made = patchesBetween({ index: { project: base.index.project }, [ids.scene]: {} }, base);
    assert.deepEqual(Object.keys(flat(revert(run(base, EDITS.zoom(50)).parts, made).parts)), ['project']);
    const types = Object.values(flat(revert(run(base, EDITS.addProp()).parts, made).parts)).map(({ type }) => type);
    assert.deepEqual(types, ['project', 'scene', 'object']);
});

test('an edit that is invalid or over a limit changes nothing', () => {
    const before = JSON.stringify(base);
    assert.throws(() => run(base, EDITS.moveChair(1), EDITS.moveTable(NaN)));
    assert.throws(() => run(base, (tx) => addScenes(tx, Array(LIMITS.scenes).fill({}))), /at most 2,000 scenes/);
    const full = { shotCount: LIMITS.shotsPerProject };
    assert.throws(() => runEdit(base, (tx) => EDITS.newShot()(tx, ids), full), /at most 20,000 shots/);
    assert.equal(JSON.stringify(base), before);
});
