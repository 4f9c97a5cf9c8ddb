import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, test } from 'node:test';
import { contentHash } from 'storyboard-core/project/contentHash.js';
import { startStandIn } from '../../../storyboard-backend/test/support/servers.js';
import { createHttp } from '../../src/api/createHttp.js';
import { filePartOf } from '../../src/api/filePart.web.js';
import { projectCalls } from '../../src/api/projectCalls.js';

const standIn = await startStandIn();
after(standIn.close);

async function signedInApp(email = 'ana@example.com') {
    const person = await standIn.signIn(email);
    const app = { person, session: { address: standIn.url, token: person.token }, refusals: 0 };
    app.http = createHttp({ currentSession: () => app.session, onSessionRefused: () => (app.refusals += 1) });
    return app;
}

async function otherServer(t, answer) {
    const server = createServer(answer);
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    return `http://127.0.0.1:${server.address().port}`;
}

/** A call that is never answered and never ends by itself. `seen.config` is what it was sent with. */
const hangingAdapter = (seen) => (config) => {
    seen.config = config;
    return new Promise((resolve, reject) => config.signal.addEventListener('abort', () => reject(new Error())));
};

test('a token goes to its own server and to no other', async (t) => {
    const { http, person } = await signedInApp();
    const baseURL = await otherServer(t, ({ headers }, response) =>
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify(headers)),
    );
    assert.equal((await http.get('/me')).id, person.user.id);
    assert.equal((await http.get('/auth/provider', { baseURL })).authorization, undefined);
});

test('signing out revokes the token, though the session is forgotten straight away', async () => {
    const app = await signedInApp();
    const revoked = app.http.post('/auth/signout');
    app.session = null;
    await revoked;
    assert.equal((await app.person.call('GET', '/me')).status, 401);
    await assert.rejects(app.http.get('/me'), { name: 'Refusal', status: 401 });
});

test('a 401 ends the session that it refused, and no later one', async () => {
    const app = await signedInApp();
    const later = await signedInApp();
    await app.person.call('POST', '/auth/signout');
    await assert.rejects(app.http.get('/me'), { status: 401, code: 'signed_out' });
    assert.equal(app.refusals, 1);

    const late = app.http.get('/me');
    app.session = later.session;
    await assert.rejects(late, { status: 401 });
    assert.equal(app.refusals, 1);
});

test('an upload stays with its account when someone else signs in while the file is read', async () => {
    const ana = await signedInApp();
    const ben = await signedInApp('ben@example.com');
    const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
    const hash = contentHash(bytes);
    const calls = projectCalls(ana.http, filePartOf, ana.session);
    async function readBytes() {
        ana.session = ben.session;
        return bytes;
    }
    assert.deepEqual(await calls.uploadAsset({ hash, readBytes }), { remoteKey: hash });
    assert.deepEqual(new Uint8Array((await ana.person.call('GET', `/assets/${hash}`)).body), bytes);
    await assert.rejects(projectCalls(ben.http).downloadAsset({ hash }), { status: 404, code: 'not_found' });
});

test('a network’s own sign-in page counts as no answer', async (t) => {
    const address = await otherServer(t, (request, response) =>
        response.setHeader('Content-Type', 'text/html').end('<h1>Welcome to the hotel</h1>'),
    );
    const calls = projectCalls(createHttp({ currentSession: () => ({ address, token: 'token' }) }));
    await assert.rejects(calls.putChanges('id', {}), ({ name, status }) => name === 'Refusal' && status === undefined);
});

test('a transfer may go on for minutes, and is given up ten seconds after it last moved', async (t) => {
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const http = createHttp({ currentSession: () => ({ address: standIn.url, token: 'token' }) });
    const seen = {};
    const call = http.get('/assets/key', { adapter: hangingAdapter(seen) });
    for (let step = 0; step < 20; step += 1) {
        t.mock.timers.tick(9000);
        seen.config[step % 2 ? 'onUploadProgress' : 'onDownloadProgress']();
    }
    t.mock.timers.tick(9999);
    assert.equal(seen.config.signal.aborted, false);
    t.mock.timers.tick(1);
    await assert.rejects(call, { name: 'Refusal', message: /took too long/ });
});
