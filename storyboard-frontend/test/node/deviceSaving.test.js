import assert from 'node:assert/strict';
import test from 'node:test';
import { joinBytes } from 'storyboard-core/project/joinBytes.js';
import { putObject } from 'storyboard-core/project/objectEdits.js';
import { addScenes, deleteScene } from 'storyboard-core/project/sceneEdits.js';
import { chanceFrom } from '../../../tools/soak/chance.js';
import Device from '../../../tools/soak/Device.js';
import { runKillTrials } from '../../../tools/soak/killTrials.js';
import { assetRecord, watchEdits } from '../../../tools/soak/randomEdit.js';
import { thinPoints } from '../../src/storage/restorePoints.js';
import { seal, unseal } from '../../src/storage/sealed.js';

const DAY_MS = 86400000;

const addProp = (sceneId, name) => (tx) => putObject(tx, sceneId, { kind: 'prop', name });
const pathsIn = ({ files }, pattern) => [...files.disk.keys()].filter((path) => pattern.test(path));
const propNames = async (device, id) =>
    Object.values(await device.records(id))
        .filter(({ type }) => type === 'object')
        .map(({ name }) => name)
        .sort();

function damage({ files }, path, fraction = 0.5) {
    const bytes = Uint8Array.from(joinBytes(files.disk.get(path)));
    bytes[Math.floor(bytes.length * fraction)] ^= 1;
    files.disk.set(path, [bytes]);
}

async function openProject(sceneCount = 1) {
    const device = await Device.start();
    let sceneIds;
    const recipe = (tx) => {
        sceneIds = addScenes(tx, Array(sceneCount).fill({})).map(({ id }) => id);
        sceneIds.forEach((sceneId) => addProp(sceneId, 'A')(tx));
    };
    const id = await device.library.create({ title: 'Film', recipe });
    const session = await device.library.open(id);
    await session.holdScenes([sceneIds[0]]).loaded;
    const replica = device.library.replicas.get(id);
    await replica.checkpoint();
    const add = (name, options) => session.edit(`Add ${name}`, addProp(sceneIds[0], name), options);
    return { device, id, session, replica, sceneIds, add };
}

test('a kill at any instant leaves every saved edit, and no part of another', async () => {
    assert.deepEqual(await runKillTrials(150, chanceFrom(7)), { kills: 150, lostEdits: 0 });
});

test('an edit writes only what changed, and scenes load when needed and are let go', async () => {
    const { device, session, sceneIds, add } = await openProject(100);
    await session.flush();
    const written = device.files.writtenBytes;
    add('B');
    assert.equal(session.store.getState().saveStatus.state, 'saving');
    await session.flush();
    assert.equal(session.store.getState().saveStatus.state, 'saved');
    assert.ok(device.files.writtenBytes - written < 600);
    for (const sceneId of sceneIds) await session.withScenes([sceneId], (parts) => assert.ok(parts[sceneId]));
    assert.ok(Object.keys(session.store.getState().parts).length < 10);
    assert.ok(session.store.getState().parts[sceneIds[0]]);
});

test('grouped edits undo as one step, and undo reloads the scenes that it needs', async () => {
    const { device, id, session, sceneIds } = await openProject(20);
    const before = await device.records(id);
    for (const sceneId of sceneIds) {
        await session.withScenes([sceneId], () => session.edit('Draft', addProp(sceneId, 'B'), { group: 'draft' }));
    }
    await session.withScenes([sceneIds[3]], () => session.edit('Delete scene', (tx) => deleteScene(tx, sceneIds[3])));
    const after = await device.records(id);
    await Promise.all([session.undo(), session.undo()]);
    assert.deepEqual(await device.records(id), before);
    assert.deepEqual([session.store.getState().undoLabel, session.store.getState().redoLabel], [null, 'Draft']);
    await Promise.all([session.redo(), session.redo()]);
    await session.flush();
    assert.deepEqual(await (await device.restart()).records(id), after);
});

test('a step over many scenes is undone a few at a time, and screens seldom redraw', async () => {
    const { device, id, session, replica, sceneIds, add } = await openProject(20);
    for (const sceneId of sceneIds) {
        const draft = (tx) => Array.from({ length: 250 }, () => addProp(sceneId, 'B')(tx));
        await session.withScenes([sceneId], () => session.edit('Draft', draft, { group: 'draft' }));
    }
    let mostLoaded = 0;
    let commits = 0;
    watchEdits(replica, () => {
        mostLoaded = Math.max(mostLoaded, Object.keys(replica.loadedRecords()).length);
        if (++commits === 5) queueMicrotask(() => add('C'));
    });
    await session.flush();
    let heard = 0;
    session.store.subscribe(() => (heard += 1));
    assert.deepEqual((await session.undo()).sceneIds, sceneIds);
    assert.ok(mostLoaded < 12 && heard < 10, `${mostLoaded} scenes in memory, ${heard} redraws`);
    assert.deepEqual(await propNames(device, id), [...Array(20).fill('A'), 'C'], 'an edit made meanwhile stays');
    assert.equal(session.store.getState().undoLabel, 'Add C');
});

test('a full disk says so, keeps the work in memory, and writes it when there is room', async () => {
    const { device, id, session, add } = await openProject();
    await session.flush();
    device.files.freeBytes = 40;
    add('B');
    add('C');
    await assert.rejects(session.flush(), /ENOSPC/);
    assert.equal(session.store.getState().saveStatus.reason, 'diskFull');
    session.close();
    await assert.rejects(device.library.create({ title: 'Another' }), { name: 'Refusal', message: /device is full/ });
    assert.deepEqual(await propNames(device, id), ['A', 'B', 'C']);

    device.files.freeBytes = Infinity;
    await device.library.flush();
    const restarted = await device.restart();
    assert.deepEqual(await propNames(restarted, id), ['A', 'B', 'C']);
    assert.deepEqual([restarted.projects.length, restarted.library.replicas.get(id).meta.notice], [1, null]);
});

test('no one damaged index or snapshot loses anything', async () => {
    const { device, id, replica, add } = await openProject();
    add('B');
    await replica.checkpoint();
    add('C');
    await replica.flush();
    const notices = new Set();
    for (const path of pathsIn(device, /\.[ab]$/)) {
        const files = { disk: new Map([...device.files.disk].map(([name, chunks]) => [name, [...chunks]])) };
        damage({ files }, path);
        const other = await Device.start(null, files.disk);
        assert.deepEqual(await propNames(other, id), ['A', 'B', 'C']);
        notices.add(other.library.replicas.get(id).meta.notice);
    }
    assert.ok([...notices].some((notice) => /repaired/.test(notice)));
});

test('with both copies of a snapshot or a journal line damaged, the last good state opens and says so', async () => {
    const { device, id, replica, sceneIds, add } = await openProject();
    add('B');
    const { snapshots } = await replica.checkpoint();
    ['C', 'D', 'E'].forEach((name) => add(name));
    await replica.flush();
    pathsIn(device, new RegExp(snapshots[sceneIds[0]])).forEach((path) => damage(device, path));
    damage(device, pathsIn(device, /\.log$/).at(-1));
    const restarted = await device.restart();
    assert.deepEqual(await propNames(restarted, id), ['A', 'B', 'C', 'E']);
    assert.match((await restarted.library.open(id)).store.getState().notice, /last good state/);
});

test('a project in a newer format is listed, refused and left untouched', async () => {
    const { device, id, replica } = await openProject();
    const { seq } = await replica.checkpoint();
    for (const path of pathsIn(device, new RegExp(`index/${seq}\\.`))) {
        device.files.disk.set(path, [seal({ ...unseal(joinBytes(device.files.disk.get(path)))[0], format: 2 })]);
    }
    const paths = pathsIn(device, /./);
    const restarted = await device.restart();
    assert.equal(restarted.projects[0].title, 'Film');
    await assert.rejects(restarted.library.open(id), /newer version/);
    assert.deepEqual([restarted.files.writtenBytes, pathsIn(restarted, /./)], [0, paths]);
});

test('a restore point outlives checkpoints, and going back to it can be undone', async () => {
    const { device, id, session, replica, sceneIds, add } = await openProject(2);
    const before = await device.records(id);
    for (const name of 'BCDE') {
        add(name);
        await replica.checkpoint();
    }
    await session.withScenes(sceneIds, () => session.edit('Delete scene', (tx) => deleteScene(tx, sceneIds[1])));
    const after = await device.records(id);
    assert.ok(pathsIn(device, /parts\/.*\.a$/).length <= 5);

    await session.restore(session.store.getState().restorePoints.at(-1));
    assert.deepEqual(await device.records(id), before);
    assert.equal(session.store.getState().restorePoints[0].sceneCount, 1);
    await session.undo();
    assert.deepEqual(await device.records(id), after);
});

test('restore points thin out to the latest twelve and one a day for thirty days', () => {
    const now = new Date(2027, 0, 31, 23).getTime();
    const hourly = Array.from({ length: 24 * 40 }, (_, hours) => ({ savedAt: now - (hours * DAY_MS) / 24 }));
    assert.equal(thinPoints(hourly, now).length, 12 + 29);
});

test('a deleted project can be restored for 30 days, with its assets, and is then erased', async (t) => {
    const { device, id, session } = await openProject();
    const hash = await session.putAsset(Uint8Array.of(1, 2, 3));
    session.edit('Add photo', (tx) => tx.put(assetRecord(hash, 3)));
    const copyId = await device.library.duplicate(id);
    await Promise.all([device.library.remove(id), device.library.remove(copyId)]);
    assert.equal(device.projects.length, 0);

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 29 * DAY_MS });
    let later = await device.restart();
    await later.library.restore(copyId);
    t.mock.timers.tick(2 * DAY_MS);
    later = await later.restart();
    assert.deepEqual([later.projects.map(({ title }) => title), pathsIn(later, new RegExp(id))], [['Film (copy)'], []]);
    assert.deepEqual(await (await later.library.open(copyId)).readAsset(hash), Uint8Array.of(1, 2, 3));
});
