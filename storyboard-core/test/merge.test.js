import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import { parentIdsOf } from '../src/project/family.js';
import { mergeParts, rebasePart, recordsOfSide } from '../src/project/merge.js';
import { runEdit } from '../src/project/transaction.js';
import { EDITS, anyEdit, flat, sharedScene } from './support/sharedScene.js';

const { parts: base, ids } = sharedScene();

function merge(mine, theirs, { myTime = 2, theirTime = 1 } = {}) {
    const [here, there] = [mine, theirs].map((edits) => runEdit(base, (tx) => edits.forEach((edit) => edit(tx, ids))));
    const local = Object.fromEntries(
        Object.entries(here.parts).map(([id, records]) => [id, { records, editedAt: {}, bases: {} }]),
    );
    for (const { part, id, before } of here.patches) {
        local[part].bases[id] = before;
        local[part].editedAt[id] = myTime;
    }
    const remote = {};
    for (const { part, id, after } of there.patches)
        (remote[part] ??= []).push({ id, record: after, editedAt: theirTime });
    const { changes, loser } = mergeParts(local, remote);
    const merged = flat(here.parts);
    for (const { id, record } of changes) {
        if (record) merged[id] = record;
        else if (record === null) delete merged[id];
    }
    const sideOf = (side) => flat(Object.entries(local).map(([id, state]) => recordsOfSide(side, state, remote[id])));
    return {
        merged,
        loser,
        changes,
        sideOf,
        mine: flat(here.parts),
        theirs: flat(there.parts),
        patches: [here.patches, there.patches],
    };
}

test('edits to different objects are all kept, and equal edits agree', () => {
    const { merged, loser, changes } = merge(
        [EDITS.moveChair(1), EDITS.retitle('B')],
        [EDITS.moveTable(2), EDITS.retitle('B')],
    );
    assert.equal(loser, null);
    assert.deepEqual([merged[ids.chair].position[0], merged[ids.table].position[0]], [1, 2]);
    assert.equal(changes.find(({ id }) => id === ids.scene).isSynced, true);
});

test('when both sides change one object, the later edit wins', () => {
    const edits = [[EDITS.moveChair(1)], [EDITS.moveChair(2)]];
    assert.deepEqual([merge(...edits).merged[ids.chair].position[0], merge(...edits).loser], [1, 'theirs']);
    const late = merge(...edits, { theirTime: 3 });
    assert.deepEqual([late.merged[ids.chair].position[0], late.loser], [2, 'mine']);
});

test('a scene deleted on one side and added to on the other is kept whole or goes whole', () => {
    const kept = merge([EDITS.addProp()], [EDITS.deleteScene()]);
    assert.deepEqual([kept.merged, kept.loser], [kept.mine, 'theirs']);
    const gone = merge([EDITS.addProp()], [EDITS.deleteScene()], { theirTime: 3 });
    assert.deepEqual([gone.merged, gone.loser], [gone.theirs, 'mine']);
});

test('an edit that was undone before anyone saw it gives way to a change from elsewhere', () => {
    const state = { records: base[ids.scene], editedAt: { [ids.chair]: 9 }, bases: {} };
    state.bases[ids.chair] = state.records[ids.chair];
    const remote = [{ id: ids.chair, record: null, editedAt: 5 }];
    const { loser, changes } = mergeParts({ [ids.scene]: state }, { [ids.scene]: remote });
    assert.deepEqual([loser, changes[0].record], [null, null]);
});

test('a live setup never makes a conflict', () => {
    assert.equal(merge([EDITS.zoom(50)], [EDITS.zoom(85)]).loser, null);
    const { merged, loser, theirs } = merge([EDITS.zoom(50)], [EDITS.deleteScene()]);
    assert.deepEqual([merged, loser], [theirs, null]);
});

test('any merge leaves no orphan, can rebuild both sides, and drops an edit only in a conflict', () => {
    const edits = fc.array(anyEdit, { maxLength: 4 });
    const property = fc.property(edits, edits, fc.constantFrom(1, 3), (mine, theirs, theirTime) => {
        const result = merge(mine, theirs, { theirTime });
        const { merged, loser, sideOf, patches } = result;
        for (const record of Object.values(merged)) assert.ok(parentIdsOf(record).every((id) => merged[id]));
        assert.deepEqual([sideOf('mine'), sideOf('theirs')], [result.mine, result.theirs]);
        const winning = { mine: patches[1], theirs: patches[0] }[loser] ?? patches.flat();
        for (const { id, before, after } of winning) {
            if ((before ?? after).type !== 'setup') assert.deepEqual(merged[id] ?? null, after);
        }
    });
    fc.assert(property, { seed: 6, numRuns: 1500 });
});

test('against a restored server, what the device had already seen gives way without a conflict', () => {
    const old = base[ids.scene][ids.chair];
    const state = { records: { [old.id]: { ...old, name: 'Newer' } }, editedAt: { [old.id]: 9 }, bases: {} };
    const loserWith = (savedAt) => {
        const remote = [{ id: old.id, record: old, editedAt: 1, savedAt }];
        const [change] = rebasePart(ids.scene, state, remote, 5);
        const rebased = { ...state, bases: { [old.id]: change.base }, baseTimes: { [old.id]: change.baseTime } };
        return mergeParts({ [ids.scene]: rebased }, { [ids.scene]: remote }).loser;
    };
    assert.deepEqual([loserWith(4), loserWith(6)], [null, 'theirs']);
});
