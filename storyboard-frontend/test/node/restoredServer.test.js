import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import test from 'node:test';
import { deleteFromScene, putObject } from 'storyboard-core/project/objectEdits.js';
import { addScene } from 'storyboard-core/project/sceneEdits.js';
import { scratchFolder, startBackend } from '../../../storyboard-backend/test/support/servers.js';
import { accountOf, share } from '../../../tools/soak/accounts.js';
import Device from '../../../tools/soak/Device.js';

/** A project with a chair on a phone, a tablet and a viewer's device, and a backup of the server as it is now. */
async function backedUpProject(t) {
    const server = await startBackend();
    t.after(() => server.close());
    const [owner, guest] = [await server.signIn('owner@example.com'), await server.signIn('viewer@example.com')];
    const phone = await Device.start(accountOf(owner));
    const id = await phone.library.create({ title: 'Film', storage: 'cloud' });
    const chair = await phone.edit(id, (tx) => putObject(tx, addScene(tx, {}).id, { kind: 'prop', name: 'Chair' }));
    await share(owner, guest, await phone.sync.readyToShare(id), 'view');
    const [tablet, viewer] = [await Device.start(accountOf(owner)), await Device.start(accountOf(guest))];
    const backup = scratchFolder();
    cpSync(server.dataDir, backup, { recursive: true });

    const session = await phone.library.open(id);
    await session.holdScenes([chair.sceneId]).loaded;
    const cursor = { sceneId: chair.sceneId, personId: 'owner', shotId: null };

    /** Starts the backup. Resolves to what a device connects with, as if at the old address. */
    async function restore() {
        const restored = await startBackend({ DATA_DIR: backup });
        t.after(() => restored.close());
        const atBackup = (person) => ({ ...accountOf({ ...person, url: restored.url }), address: server.url });
        return { owner: atBackup(owner), guest: atBackup(guest) };
    }
    return {
        ...{ owner, phone, tablet, viewer, session, restore },
        deleteChair: () => session.edit('Delete', (tx) => deleteFromScene(tx, cursor, chair.id)),
        renameChair: () => session.edit('Rename', (tx) => tx.update(chair, { name: 'Stool' })),
        chairOn: async (device) => (await device.records(id))[chair.id]?.name,
    };
}

const failing = (account, name, afterwards = async () => {}) => ({
    ...account,
    server: {
        ...account.server,
        [name]: (...args) => afterwards(...args).then(() => Promise.reject(new Error('Offline'))),
    },
});

const UNDONE = ['deleteChair', 'renameChair'];
const ORDERS = {
    'the one who undid syncs first': async ({ phone, tablet }, account) => {
        await phone.sync.connect(account);
        await tablet.sync.connect(account);
    },
    'the one who missed the undo syncs first': async ({ phone, tablet }, account) => {
        await tablet.sync.connect(account);
        await phone.sync.connect(account);
    },
    'both learn of the restore before either sends': async ({ phone, tablet }, account) => {
        for (const device of [tablet, phone]) {
            await device.sync.connect(failing(account, 'putChanges'));
        }
        await phone.sync.connect(account);
        await tablet.sync.connect(account);
    },
};

for (const [order, meetServer] of Object.entries(ORDERS)) {
    test(`an undo back to the backup's value outlives a restore when ${order}`, async (t) => {
        for (const edit of UNDONE) {
            const project = await backedUpProject(t);
            const { phone, tablet, session, chairOn } = project;
            project[edit]();
            for (const device of [phone, tablet]) await device.sync.refresh();
            await session.undo();
            await phone.sync.refresh();

            await meetServer(project, (await project.restore()).owner);
            for (const device of [phone, tablet]) await device.sync.refresh();
            assert.deepEqual([await chairOn(phone), await chairOn(tablet)], ['Chair', 'Chair']);
        }
    });
}

test('an undo of an edit whose answer was lost outlives a restore', async (t) => {
    const { owner, phone, tablet, session, restore, deleteChair, chairOn } = await backedUpProject(t);
    const account = accountOf(owner);
    deleteChair();
    await phone.sync.connect(failing(account, 'putChanges', account.server.putChanges));
    await tablet.sync.refresh();
    assert.equal(await chairOn(tablet), undefined);
    await session.undo();

    const restored = await restore();
    for (const device of [tablet, phone, tablet]) await device.sync.connect(restored.owner);
    assert.deepEqual([await chairOn(phone), await chairOn(tablet)], ['Chair', 'Chair']);
});

test('a viewer follows a restored server, and gains no copy of their own', async (t) => {
    const { phone, viewer, restore, renameChair, chairOn } = await backedUpProject(t);
    renameChair();
    for (const device of [phone, viewer]) await device.sync.refresh();

    const { owner, guest } = await restore();
    await viewer.sync.connect(guest);
    await phone.sync.connect(owner);
    await viewer.sync.refresh();
    assert.deepEqual([viewer.projects.map(({ role }) => role), await chairOn(viewer)], [['view'], 'Stool']);
});
