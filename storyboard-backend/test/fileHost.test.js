import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, readdirSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { zipSync } from 'fflate';
import { readProjectFile } from 'storyboard-core/project/projectFile.js';
import { eventually, startWebDav } from './support/programs.js';
import { movedChair, uploadProject } from './support/projects.js';
import { startBackend } from './support/servers.js';

const ALLOWING_LOOPBACK = { FILE_HOST_ALLOW_PRIVATE: '127.0.0.1', FILE_HOST_DELAY_MS: 10 };

async function signedIn(t, settings) {
    const server = await startBackend(settings);
    t.after(server.close);
    return { server, owner: await server.signIn('director@example.com') };
}

const link = (owner, { url, username = 'someone', password = 'something' }) =>
    owner.call('PUT', '/me/file-host', { url, username, password });

const mirrorBecomes = (owner, project, wanted) =>
    eventually(async () => {
        const { state, reason } = (await owner.call('GET', project.path)).body.mirror;
        return (reason ?? state) === wanted;
    });

const filesUnder = (folder) =>
    readdirSync(folder, { recursive: true })
        .filter((name) => statSync(path.join(folder, name)).isFile())
        .map((name) => [name, readFileSync(path.join(folder, name))]);

/** The records of the host's one project, read as the app would read its zipped folder. */
async function recordsOnHost({ folder }) {
    const records = {};
    for await (const content of readProjectFile(
        zipSync(Object.fromEntries(filesUnder(path.join(folder, '3D Storyboard')))),
    )) {
        Object.assign(records, content.records);
    }
    return records;
}

/** A server of this test's own, on a loopback address, that counts who calls. */
async function startListener(t, { host = '127.0.0.1', port = 0 }, answer) {
    const server = createServer((request, response) => answer(response.setHeader('Connection', 'close')).end());
    const listener = { connections: 0, close: () => server.close().closeAllConnections() };
    await once(server.on('connection', () => listener.connections++).listen(port, host), 'listening');
    t.after(listener.close);
    return Object.assign(listener, { port: server.address().port, url: `http://${host}:${server.address().port}` });
}

test('a linked host holds the whole project, and catches up after being down, full or refusing', async (t) => {
    const { server, owner } = await signedIn(t, ALLOWING_LOOPBACK);
    let host = await startWebDav();
    t.after(() => host.stop());
    const project = await uploadProject(owner, { title: '../Night/Shift', storage: 'filehost' });
    await mirrorBecomes(owner, project, 'unlinked');
    assert.equal((await link(owner, { ...host, password: 'wrong' })).body.code, 'host_refused');
    assert.deepEqual((await link(owner, host)).body.linked, { url: host.url, username: host.username });
    await mirrorBecomes(owner, project, 'current');
    assert.equal((await recordsOnHost(host)).project.title, '../Night/Shift');
    assert.ok(filesUnder(server.dataDir).every(([, bytes]) => !bytes.includes(host.password)));

    await host.stop();
    await project.push([movedChair(project, 4)]);
    await mirrorBecomes(owner, project, 'down');
    const fullHost = await startListener(t, host, (response) => response.writeHead(507));
    await mirrorBecomes(owner, project, 'full');
    fullHost.close();
    const refusingHost = await startWebDav({ ...host, password: 'changed' });
    await mirrorBecomes(owner, project, 'refused');
    await refusingHost.stop();
    host = await startWebDav(host);
    await mirrorBecomes(owner, project, 'current');
    assert.deepEqual((await recordsOnHost(host))[project.chair.id], movedChair(project, 4));

    await project.push([], { storage: 'cloud' });
    await eventually(() => readdirSync(path.join(host.folder, '3D Storyboard')).length === 0);
    assert.equal((await owner.call('GET', project.path)).body.changes.length, 3);
});

test('a private address is never contacted by default, by number or by name', async (t) => {
    const { owner } = await signedIn(t);
    const listener = await startListener(t, {}, (response) => response);
    for (const url of [listener.url, `http://localhost:${listener.port}`]) {
        assert.equal((await link(owner, { url })).body.code, 'host_private', url);
    }
    assert.equal(listener.connections, 0);
});

test('an allowed host cannot redirect to a private address that is not allowed', async (t) => {
    const { owner } = await signedIn(t, ALLOWING_LOOPBACK);
    const barred = await startListener(t, { host: '127.0.0.2' }, (response) => response);
    const allowed = await startListener(t, {}, (response) => response.writeHead(307, { Location: barred.url }));
    assert.equal((await link(owner, allowed)).body.code, 'host_private');
    assert.deepEqual([allowed.connections > 0, barred.connections], [true, 0]);
});
