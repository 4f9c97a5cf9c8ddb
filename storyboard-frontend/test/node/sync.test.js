import assert from 'node:assert/strict';
import test, { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { joinBytes } from 'storyboard-core/project/joinBytes.js';
import { putObject } from 'storyboard-core/project/objectEdits.js';
import { addScene } from 'storyboard-core/project/sceneEdits.js';
import { newShot } from 'storyboard-core/project/setupEdits.js';
import { changeShot } from 'storyboard-core/project/shotEdits.js';
import { PAGE_RECORDS } from 'storyboard-core/project/syncProtocol.js';
import { startStandIn } from '../../../storyboard-backend/test/support/servers.js';
import { accountOf, share } from '../../../tools/soak/accounts.js';
import Device from '../../../tools/soak/Device.js';
import { assetRecord } from '../../../tools/soak/randomEdit.js';
import SyncEngine from '../../src/storage/sync/SyncEngine.js';

const server = await startStandIn();
after(() => server.close());

let people = 0;
const newPerson = () => server.signIn(`person${++people}@example.com`);
const titlesOn = (device) => device.projects.map(({ title }) => title).sort();
const cardOn = (device, id) => device.projects.find((project) => project.id === id);
const remoteProjects = async (person) => (await person.call('GET', '/projects')).body.projects;
const withCalls = (person, calls) => {
    const account = accountOf(person);
    return { ...account, server: { ...account.server, ...calls(account.server) } };
};

/** A cloud project with a chair and a shot, on the device that made it. */
async function cloudProject() {
    const owner = await newPerson();
    const phone = await Device.start(accountOf(owner));
    const id = await phone.library.create({ title: 'Film', storage: 'cloud' });
    const cursor = { personId: 'owner', shotId: null };
    const [chair, shot] = await phone.edit(id, (tx) => {
        cursor.sceneId = addScene(tx, {}).id;
        return [putObject(tx, cursor.sceneId, { kind: 'prop', name: 'Chair' }), newShot(tx, cursor)];
    });
    await phone.sync.refresh();
    const nameChair = (device, name) => device.edit(id, (tx) => tx.update(chair, { name }));
    const chairOn = async (device, projectId = id) => (await device.records(projectId))[chair.id].name;
    async function shareWith(role) {
        const person = await newPerson();
        const shareId = await share(owner, person, id, role);
        return { person, path: `/projects/${id}/shares/${shareId}`, device: await Device.start(accountOf(person)) };
    }
    return { owner, phone, id, cursor, shot, nameChair, chairOn, shareWith };
}

test('a large project goes up in bounded pieces and comes down on a second device with its assets', async () => {
    const { owner, phone, id, cursor } = await cloudProject();
    const pushes = [];
    await phone.sync.connect(
        withCalls(owner, ({ putChanges }) => ({
            putChanges: (...args) => pushes.push(args[1].changes.length) && putChanges(...args),
        })),
    );
    const hash = await (await phone.library.open(id)).putAsset(Uint8Array.of(1, 2, 3));
    await phone.edit(id, (tx) => {
        tx.put(assetRecord(hash, 3));
        for (let count = 0; count < 1500; count += 1) putObject(tx, cursor.sceneId, { kind: 'prop', name: 'Crate' });
    });
    await phone.sync.refresh();
    assert.deepEqual(pushes, [1, PAGE_RECORDS, 500]);
    assert.equal(cardOn(phone, id).saveStatus.state, 'synced');

    const tablet = await Device.start(accountOf(owner));
    tablet.sync.disconnect();
    assert.deepEqual(await tablet.records(id), await phone.records(id));
    assert.deepEqual([...(await (await tablet.library.open(id)).readAsset(hash))], [1, 2, 3]);
});

test('a push whose answer was lost applies once, even after a restart and more edits', async () => {
    const { owner, phone, id, nameChair, chairOn } = await cloudProject();
    await nameChair(phone, 'Stool');
    const loseAnswer = ({ putChanges }) => ({
        putChanges: (...args) => putChanges(...args).then(() => Promise.reject(new Error('Lost'))),
    });
    await phone.sync.connect(withCalls(owner, loseAnswer));
    assert.equal(cardOn(phone, id).saveStatus.reason, 'offline');
    await nameChair(phone, 'Bench');
    const restarted = await phone.restart(accountOf(owner));
    assert.deepEqual([titlesOn(restarted), await chairOn(await Device.start(accountOf(owner)))], [['Film'], 'Bench']);
});

test('edits are sent by themselves, and again after a refusal, each wait longer than the last', async () => {
    const { owner, phone, id, nameChair } = await cloudProject();
    const timers = [];
    phone.sync.disconnect();
    await new SyncEngine(phone.library, (work, delay) => timers.push({ work, delay })).connect(accountOf(owner));
    server.setFault({ fault: 429, times: 3, path: '/projects' });
    await nameChair(phone, 'Stool');
    const delays = [];
    for (let tries = 0; tries < 3; tries += 1) {
        await timers.at(-1).work();
        assert.equal(cardOn(phone, id).saveStatus.reason, 'busy');
        delays.push(timers.at(-1).delay);
    }
    await timers.at(-1).work();
    assert.ok(delays[0] <= delays[1] && delays[1] <= delays[2]);
    assert.equal(cardOn(phone, id).saveStatus.state, 'synced');
});

test('in a conflict the later edit wins, and the other side is kept whole in one copy', async () => {
    for (const phoneIsLater of [false, true]) {
        const { owner, phone, id, nameChair, chairOn } = await cloudProject();
        const tablet = await Device.start(accountOf(owner));
        const [early, late] = phoneIsLater ? [tablet, phone] : [phone, tablet];
        await nameChair(early, 'Early');
        await early.edit(id, (tx) => addScene(tx, { heading: 'KEPT' }));
        const losing = await early.records(id);
        await sleep(10);
        await nameChair(late, 'Late');
        for (const device of [tablet, phone, tablet]) await device.sync.refresh();

        assert.deepEqual([titlesOn(phone), titlesOn(tablet)], [['Film', 'Film (conflicted copy)'], ['Film']]);
        assert.deepEqual(
            [await chairOn(phone), await chairOn(tablet), cardOn(tablet, id).sceneCount],
            ['Late', 'Late', 2],
        );
        const copy = phone.projects.find((project) => project.id !== id);
        assert.deepEqual({ ...(await phone.records(copy.id)), project: losing.project }, losing);
        assert.ok(copy.isExempt);
    }
});

test('a 409 that nothing explains keeps both copies, once', async () => {
    const { owner, phone, nameChair, chairOn } = await cloudProject();
    server.setFault({ fault: 409, times: 3 });
    await nameChair(phone, 'Stool');
    await phone.sync.refresh();
    assert.deepEqual(titlesOn(phone), ['Film', 'Film (conflicted copy)']);
    assert.equal(await chairOn(await Device.start(accountOf(owner))), 'Stool');
});

test('a change from elsewhere waits for the finger to lift, and marks its shots for the recipient', async () => {
    const { phone, id, cursor, shot, shareWith } = await cloudProject();
    const { device } = await shareWith('view');
    const session = await device.library.open(id);
    await session.holdScenes([cursor.sceneId]).loaded;
    const lift = session.holdRemoteChanges();
    const added = await phone.edit(
        id,
        (tx) => changeShot(tx, cursor.sceneId, shot.id, { notes: 'Wider' }) && newShot(tx, cursor),
    );
    await phone.sync.refresh();
    const syncing = device.sync.remoteChanged(id);
    await sleep(150);
    assert.equal(session.store.getState().shotCounts[cursor.sceneId], 1);
    lift();
    await syncing;
    assert.deepEqual(session.store.getState().shotMarks[cursor.sceneId], { [shot.id]: 'changed', [added.id]: 'new' });
    session.markShotsSeen(cursor.sceneId, [shot.id]);
    assert.deepEqual([cardOn(device, id).freshShotCount, cardOn(phone, id).freshShotCount], [1, 0]);
    assert.throws(() => session.edit('Add scene', (tx) => addScene(tx, {})), /not change it/);
});

test('unsent work waits through a sign-out, and goes to no other account', async () => {
    const { owner, phone, id, nameChair, chairOn } = await cloudProject();
    phone.sync.disconnect();
    await nameChair(phone, 'Stool');
    await phone.library.duplicate(id);
    assert.equal(cardOn(phone, id).saveStatus.reason, 'signedOut');
    const stranger = await newPerson();
    const restarted = await phone.restart(accountOf(stranger));
    assert.deepEqual([cardOn(restarted, id).saveStatus.reason, await remoteProjects(stranger)], ['otherAccount', []]);
    await restarted.sync.connect(accountOf(owner));
    const tablet = await Device.start(accountOf(owner));
    assert.deepEqual([titlesOn(tablet), await chairOn(tablet)], [['Film', 'Film (copy)'], 'Stool']);
});

test('revoking removes a project at once, unless it holds unsent work, which stays as a local copy', async () => {
    const { owner, id, nameChair, chairOn, shareWith } = await cloudProject();
    const [idle, busy, demoted] = [await shareWith('edit'), await shareWith('edit'), await shareWith('edit')];
    const session = await idle.device.library.open(id);
    for (const { device } of [busy, demoted]) await nameChair(device, 'Stool');
    for (const { path } of [idle, busy]) await owner.call('DELETE', path);
    await owner.call('PATCH', demoted.path, { role: 'view' });
    for (const { device } of [idle, busy, demoted, demoted]) await device.sync.refresh();

    assert.deepEqual([idle.device.projects, idle.device.files.disk.size], [[], 0]);
    assert.match(session.store.getState().goneMessage, /no longer shared/);
    for (const { device } of [busy, demoted]) {
        const { storage, role, isExempt } = cardOn(device, id);
        assert.deepEqual([storage, role, isExempt, await chairOn(device)], ['local', 'owner', true, 'Stool']);
    }
    assert.deepEqual(demoted.device.projects.map(({ role }) => role).sort(), ['owner', 'view']);
});

test("a move to the device takes the server's last edit with it, and a project can move back", async () => {
    const { owner, phone, id, nameChair, chairOn } = await cloudProject();
    const tablet = await Device.start(accountOf(owner));
    await phone.library.move(id, 'filehost');
    for (const device of [phone, tablet]) await device.sync.refresh();
    assert.equal(cardOn(tablet, id).storage, 'filehost');

    let slipsIn = async () => {
        slipsIn = () => {};
        await nameChair(tablet, 'Stool');
        await tablet.sync.refresh();
    };
    await phone.library.move(id, 'local');
    await phone.sync.connect(
        withCalls(owner, ({ deleteProject }) => ({
            deleteProject: async (...args) => (await slipsIn()) ?? deleteProject(...args),
        })),
    );
    await tablet.sync.refresh();
    assert.deepEqual(
        [await chairOn(phone), cardOn(phone, id).saveStatus.state, await remoteProjects(owner)],
        ['Stool', 'saved', []],
    );
    assert.deepEqual([tablet.projects, tablet.library.store.getState().deleted.length], [[], 1]);

    await phone.library.move(id, 'cloud');
    for (const device of [phone, tablet]) await device.sync.refresh();
    assert.equal(await chairOn(tablet, tablet.projects[0].id), 'Stool');
});

test('an emptied server at a new address gets nothing, and at the same address gets everything again', async (t) => {
    const { owner, phone, id } = await cloudProject();
    const emptied = await startStandIn();
    t.after(() => emptied.close());
    const sameOwner = await emptied.signIn(owner.user.email);
    await phone.sync.connect(accountOf(sameOwner));
    assert.deepEqual(await remoteProjects(sameOwner), []);
    await phone.sync.connect({ ...accountOf(sameOwner), address: owner.url });
    assert.deepEqual(await (await Device.start(accountOf(sameOwner))).records(id), await phone.records(id));
    assert.deepEqual(titlesOn(phone), ['Film']);
});

test('what a damaged journal lost comes back from the server', async () => {
    const { owner, phone, id, nameChair, chairOn } = await cloudProject();
    await (await phone.library.open(id)).flush();
    await phone.library.replicas.get(id).checkpoint();
    await nameChair(phone, 'Stool');
    await phone.sync.refresh();
    await phone.library.flush();
    for (const [path, chunks] of phone.files.disk) {
        const text = Buffer.from(joinBytes(chunks)).toString();
        if (path.endsWith('.log')) phone.files.disk.set(path, [Buffer.from(text.replace('Stool', 'Stoal'))]);
    }
    const restarted = await phone.restart(accountOf(owner));
    assert.ok(restarted.library.replicas.get(id).meta.notice);
    assert.equal(await chairOn(restarted), 'Stool');
});

test('before an account is deleted, its projects come down to stay', async () => {
    const { owner, id, chairOn } = await cloudProject();
    const tablet = await Device.start();
    await assert.rejects(tablet.sync.keepProjectsOnDevice(), { name: 'Refusal' });
    tablet.sync.connect(accountOf(owner));
    await tablet.sync.keepProjectsOnDevice();
    assert.deepEqual(
        [cardOn(tablet, id).storage, cardOn(tablet, id).remoteId, await chairOn(tablet)],
        ['local', null, 'Chair'],
    );
});

test('a launch that could not list the projects downloads nothing over them', async (t) => {
    const { owner, phone, nameChair, chairOn } = await cloudProject();
    await nameChair(phone, 'Unsent');
    phone.files.isKilled = true;
    const relaunched = new Device(phone.files.disk);
    t.mock.method(relaunched.files, 'list', () => Promise.reject(new Error('The disk is not ready')), { times: 1 });
    await relaunched.sync.connect(accountOf(owner));
    assert.equal(relaunched.library.store.getState().status, 'failed');
    assert.deepEqual(relaunched.projects, []);
    assert.equal(await chairOn(await relaunched.restart()), 'Unsent');
});
