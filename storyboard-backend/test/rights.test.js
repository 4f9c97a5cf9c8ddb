import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { clientOf } from './support/client.js';
import { listen } from './support/listen.js';
import { eventually } from './support/programs.js';
import { movedChair, pushOf, shareWith, uploadProject } from './support/projects.js';
import { startBackend } from './support/servers.js';

const server = await startBackend();
after(() => server.close());

const PEOPLE = ['owner', 'editor', 'viewer', 'revoked', 'stranger', 'signedOut'];
const people = { signedOut: clientOf(server.url) };
for (const name of PEOPLE.slice(0, -1)) people[name] = await server.signIn(`${name}@example.com`);

async function sharedProject() {
    const { owner, editor, viewer, revoked } = people;
    const project = await uploadProject(owner);
    await shareWith(owner, project, editor, 'edit');
    const share = await shareWith(owner, project, viewer, 'view');
    const ended = await shareWith(owner, project, revoked, 'edit');
    await owner.call('DELETE', `${project.path}/shares/${ended.id}`);
    const { remoteKey } = (await owner.upload(Buffer.from(project.id), project.id)).body;
    return { ...project, sharePath: `${project.path}/shares/${share.id}`, remoteKey };
}

// The statuses are in the order of PEOPLE.
const ROUTES = [
    ['GET /me', (as) => as.call('GET', '/me'), [200, 200, 200, 200, 200, 401]],
    ['GET /me/file-host', (as) => as.call('GET', '/me/file-host'), [200, 200, 200, 200, 200, 401]],
    ['PUT /me/file-host', (as) => as.call('PUT', '/me/file-host', {}), [400, 400, 400, 400, 400, 401]],
    ['DELETE /me/file-host', (as) => as.call('DELETE', '/me/file-host'), [200, 200, 200, 200, 200, 401]],
    ['GET /projects', (as) => as.call('GET', '/projects'), [200, 200, 200, 200, 200, 401]],
    ['GET /projects/:id', (as, { path }) => as.call('GET', path), [200, 200, 200, 403, 404, 401]],
    [
        'PUT /projects/:id',
        (as, project) => as.call('PUT', project.path, pushOf(project.state, [movedChair(project, 1)])),
        [200, 200, 403, 403, 404, 401],
    ],
    ['DELETE /projects/:id', (as, { path }) => as.call('DELETE', path), [204, 204, 204, 403, 404, 401]],
    ['GET shares', (as, { path }) => as.call('GET', `${path}/shares`), [200, 403, 403, 403, 404, 401]],
    [
        'POST shares',
        (as, { path }) => as.call('POST', `${path}/shares`, { role: 'edit' }),
        [201, 403, 403, 403, 404, 401],
    ],
    [
        'PATCH a share',
        (as, { sharePath }) => as.call('PATCH', sharePath, { role: 'edit' }),
        [204, 403, 403, 403, 404, 401],
    ],
    ['DELETE a share', (as, { sharePath }) => as.call('DELETE', sharePath), [204, 403, 403, 403, 404, 401]],
    ['POST /assets', (as, { id }) => as.upload(Buffer.from('more'), id), [200, 200, 403, 403, 404, 401]],
    [
        'GET a project’s asset',
        (as, { id, remoteKey }) => as.call('GET', `/assets/${remoteKey}?projectId=${id}`),
        [200, 200, 200, 403, 404, 401],
    ],
    [
        'GET an asset by key alone',
        (as, { remoteKey }) => as.call('GET', `/assets/${remoteKey}`),
        [200, 200, 200, 404, 404, 401],
    ],
];

for (const [route, request, expected] of ROUTES) {
    test(`${route} as ${PEOPLE.join(', ')}`, async () => {
        const statuses = [];
        for (const name of PEOPLE) statuses.push((await request(people[name], await sharedProject())).status);
        assert.deepEqual(statuses, expected);
    });
}

test('a project is listed for its members alone, and a recipient who deletes it only leaves it', async () => {
    const { id, path } = await sharedProject();
    const roleOf = async (name) =>
        (await people[name].call('GET', '/projects')).body.projects.find((listed) => listed.id === id)?.role;
    assert.deepEqual(await Promise.all(PEOPLE.slice(0, -1).map(roleOf)), [
        'owner',
        'edit',
        'view',
        undefined,
        undefined,
    ]);
    await people.editor.call('DELETE', path);
    assert.deepEqual([await roleOf('owner'), await roleOf('editor')], ['owner', undefined]);
});

test('changes are announced to members alone, and a socket needs a session', async () => {
    const project = await sharedProject();
    const sockets = await Promise.all(['viewer', 'revoked', 'stranger'].map((name) => listen(people[name])));
    await project.push([movedChair(project, 2)]);
    await eventually(() => sockets[0].heard.length);
    assert.deepEqual(
        sockets.map(({ heard }) => heard),
        [[{ event: 'project:changed', projectId: project.id, version: 2 }], [], []],
    );
    sockets.forEach(({ socket }) => socket.close());
    await assert.rejects(listen({ url: server.url, token: 'made-up' }), /Not connected/);
});

test('an invitation works once, and gives a guest that one project', async () => {
    const { owner, stranger, signedOut } = people;
    const [project, other] = [await uploadProject(owner), await uploadProject(owner)];
    const { invitation, link } = (await owner.call('POST', `${project.path}/shares`, { role: 'view' })).body;
    assert.equal(link, `${server.url}/invite/${invitation}`);
    assert.equal((await signedOut.call('POST', '/invitations/preview', { invitation })).body.title, 'Harbour');

    const accepted = await signedOut.call('POST', '/invitations/accept', {
        invitation,
        guest: { name: 'Gaffer', key: 'k'.repeat(32) },
    });
    const guest = clientOf(server.url, accepted.body.session);
    assert.deepEqual(
        [(await guest.call('GET', project.path)).status, (await guest.call('GET', other.path)).status],
        [200, 404],
    );
    await assert.rejects(uploadProject(guest), /A guest can only open shared projects/);
    assert.equal((await stranger.call('POST', '/invitations/accept', { invitation })).status, 410);
    assert.equal((await signedOut.call('POST', '/invitations/preview', { invitation })).status, 410);
});

test('deleting an account ends its sessions and its projects', async () => {
    const leaver = await server.signIn('leaver@example.com');
    const project = await uploadProject(leaver);
    await shareWith(leaver, project, people.viewer, 'view');
    assert.equal((await people.signedOut.call('DELETE', '/me')).status, 401);
    assert.equal((await leaver.call('DELETE', '/me')).status, 204);
    assert.equal((await leaver.call('GET', '/me')).status, 401);
    assert.equal((await people.viewer.call('GET', project.path)).status, 410);
});
