import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { newId } from 'storyboard-core/project/ids.js';
import { clientOf } from './support/client.js';
import { listen } from './support/listen.js';
import { eventually, startCluster } from './support/programs.js';
import { movedChair, pushOf, uploadProject } from './support/projects.js';
import { startBackend, startStandIn } from './support/servers.js';

const alone = async () => {
    const server = await startBackend();
    return { servers: [server, server], close: server.close };
};

for (const [title, start] of [
    ['on SQLite', alone],
    ['on two processes with MariaDB and Redis', startCluster],
]) {
    describe(title, () => {
        let cluster, here, there;
        before(async () => {
            cluster = await start();
            here = await cluster.servers[0].signIn('director@example.com');
            there = here.at(cluster.servers[1].url);
        });
        after(() => cluster.close());

        test('only what changed comes back, with its text unharmed', async () => {
            const name = `映画 🎬 '); DROP TABLE records; --`;
            const project = await uploadProject(here, { title: name });
            const { version, savedAt } = project.state;
            await project.push([movedChair(project, 3)]);
            const { body } = await there.call('GET', `${project.path}?since=${version}&savedAt=${savedAt}`);
            assert.deepEqual(
                body.changes.map(({ record }) => record),
                [movedChair(project, 3)],
            );
            assert.deepEqual([body.title, body.sceneCount, body.version], [name, 1, 2]);
        });

        test('of racing pushes on one version exactly one wins', async () => {
            const project = await uploadProject(here);
            const racers = Array.from({ length: 8 }, (_, x) =>
                (x % 2 ? here : there).call('PUT', project.path, pushOf(project.state, [movedChair(project, x)])),
            );
            const statuses = (await Promise.all(racers)).map(({ status }) => status);
            assert.deepEqual([...statuses].sort(), [200, ...Array(7).fill(409)]);
            const { changes } = (await here.call('GET', project.path)).body;
            assert.deepEqual(changes.at(-1).record, movedChair(project, statuses.indexOf(200)));
        });

        test('a retried push applies once, even after later ones', async () => {
            const project = await uploadProject(here);
            const push = pushOf(project.state, [movedChair(project, 1)]);
            project.state = (await here.call('PUT', project.path, push)).body;
            await project.push([movedChair(project, 2)]);
            assert.equal((await there.call('PUT', project.path, push)).body.version, 2);
            const { version, changes } = (await here.call('GET', project.path)).body;
            assert.deepEqual([version, changes.at(-1).record.position], [3, [2, 0, 0]]);
        });

        test('a large project comes back whole, page by page', async () => {
            const project = await uploadProject(here);
            const copies = Array.from({ length: 1000 }, () => ({ ...project.chair, id: newId() }));
            await project.push(copies);
            const first = (await there.call('GET', project.path)).body;
            const second = (await there.call('GET', `${project.path}?cursor=${first.cursor}`)).body;
            assert.equal(second.cursor, null);
            assert.equal(new Set([...first.changes, ...second.changes].map(({ id }) => id)).size, 1003);
        });

        test('an edit and an asset sent to one process are heard of and read at the other', async () => {
            const project = await uploadProject(here);
            const { socket, heard } = await listen(there);
            await project.push([movedChair(project, 1)]);
            await eventually(() => heard.some(({ projectId, version }) => projectId === project.id && version === 2));
            socket.close();
            const bytes = Buffer.from([0, 255, 10, 13]);
            const { remoteKey } = (await here.upload(bytes, project.id)).body;
            assert.deepEqual((await there.call('GET', `/assets/${remoteKey}`)).body, bytes);
        });
    });
}

test('bad and oversized input is refused by name, and changes nothing', async (t) => {
    const server = await startBackend({ MAX_ASSET_BYTES: 1000, MAX_PROJECT_BYTES: 5000 });
    t.after(server.close);
    const owner = await server.signIn('director@example.com');
    const project = await uploadProject(owner);
    const codeOf = async (records, fields) =>
        (await owner.call('PUT', project.path, pushOf(project.state, records, fields))).body.code;
    assert.equal(await codeOf([{ ...project.chair, position: ['far', 0, 0] }]), 'invalid');
    assert.equal(await codeOf([], { format: 99 }), 'newer_format');
    assert.equal(await codeOf([], { accountId: 'someone' }), 'wrong_account');
    assert.equal(await codeOf(Array.from({ length: 50 }, () => ({ ...project.chair, id: newId() }))), 'too_large');
    assert.equal((await owner.upload(Buffer.alloc(1001))).status, 413);
    assert.equal((await owner.upload(Buffer.alloc(1000))).status, 200);
    assert.equal((await owner.call('GET', project.path)).body.version, 1);
});

test('too many requests get a 429 that says when to come back', async (t) => {
    const server = await startBackend({ REQUESTS_PER_MINUTE: 1 });
    t.after(server.close);
    const owner = await server.signIn('director@example.com');
    assert.equal((await owner.call('GET', '/me')).status, 200);
    const { status, headers } = await owner.call('GET', '/me');
    assert.equal(status, 429);
    assert.ok(Number(headers.get('Retry-After')) > 0);
});

test('the stand-in takes any token and fails on request, and the real server does neither', async (t) => {
    const [standIn, real] = await Promise.all([startStandIn(), startBackend()]);
    t.after(() => Promise.all([standIn.close(), real.close()]));
    const proof = { provider: 'anything', token: 'at all' };
    const owner = clientOf(standIn.url, (await clientOf(standIn.url).call('POST', '/auth/provider', proof)).body);
    await owner.call('POST', '/stand-in/fault', { fault: '409' });
    await assert.rejects(uploadProject(owner), /changed on the server/);
    standIn.setFault({ fault: 429 });
    assert.equal((await owner.call('GET', '/me')).status, 429);
    standIn.setFault({ fault: 'timeout' });
    await assert.rejects(fetch(`${standIn.url}/me`, { signal: AbortSignal.timeout(300) }), { name: 'TimeoutError' });

    assert.equal((await clientOf(real.url).call('POST', '/auth/provider', proof)).status, 401);
    assert.equal((await clientOf(real.url).call('POST', '/stand-in/fault', { fault: '409' })).status, 404);
});
