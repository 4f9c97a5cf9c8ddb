import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { writeGlb } from 'storyboard-core/models/writeGlb.js';
import { builtInGenerator } from '../src/service/generator/builtInGenerator.js';
import { clientOf } from './support/client.js';
import { listen } from './support/listen.js';
import { eventually, startCluster } from './support/programs.js';
import { scratchFolder, spawnBackend, startBackend, startStandIn } from './support/servers.js';

const { bytes: CRATE } = await builtInGenerator.make('a wooden crate');

const ask = (person, prompt) => person.call('POST', '/generations', { prompt });
const overview = async (person) => (await person.call('GET', '/generations')).body;
const ended = (person, { id }) =>
    eventually(async () => {
        const { body } = await person.call('GET', `/generations/${id}`);
        return ['done', 'failed'].includes(body.status) && body;
    });
const generate = async (person, prompt) => ended(person, (await ask(person, prompt)).body);

/** An operator's model server on loopback. Each request waits in `asked` unless `answers` has its prompt. */
async function startModelServer(t, answers = {}) {
    const asked = [];
    const server = createServer(async (request, response) => {
        const { prompt } = await json(request);
        asked.push({ prompt, response, authorization: request.headers.authorization });
        answers[prompt]?.(response);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close().closeAllConnections());
    return { asked, GENERATOR_URL: `http://127.0.0.1:${server.address().port}/` };
}

async function signedInTo(t, starting) {
    const server = await starting;
    t.after(() => server.close());
    return { server, ana: await server.signIn('ana@example.com') };
}

test('a job is announced to its owner alone, who alone can read it and its model', async (t) => {
    const { server, ana } = await signedInTo(t, startBackend());
    const ben = await server.signIn('ben@example.com');
    const [hers, his] = await Promise.all([listen(ana), listen(ben)]);
    t.after(() => [hers, his].forEach(({ socket }) => socket.close()));
    const { id, assetId } = await generate(ana, 'a tall rusty blue locker');
    await eventually(() => hers.heard.length === 3);
    assert.deepEqual(
        hers.heard.map((heard) => [heard.event, heard.status, heard.assetId]),
        ['queued', 'running', 'done'].map((status) => ['job:update', status, status === 'done' ? assetId : undefined]),
    );
    assert.deepEqual(his.heard, []);
    for (const path of [`/generations/${id}`, `/assets/${assetId}`]) {
        const answers = await Promise.all([ana, ben, clientOf(server.url)].map((as) => as.call('GET', path)));
        assert.deepEqual(
            answers.map(({ status }) => status),
            [200, 404, 401],
        );
    }
    assert.equal((await ask(clientOf(server.url), 'a chair')).status, 401);
    for (const prompt of [' ab ', 'a'.repeat(301), 7, undefined]) assert.equal((await ask(ana, prompt)).status, 400);

    await ana.call('DELETE', '/me');
    assert.equal((await overview(await server.signIn('ana@example.com'))).job, null);
});

test('twenty a day, with failures refunded, and more a day later', async (t) => {
    const { ana } = await signedInTo(t, startBackend());
    assert.match((await generate(ana, 'the smell of regret')).error, /no shape for that/);
    assert.equal((await overview(ana)).remaining, 20);
    for (let count = 0; count < 20; count++) assert.equal((await generate(ana, 'a red cube')).status, 'done');
    const { status, body, headers } = await ask(ana, 'a chair');
    assert.deepEqual([status, body.code, (await overview(ana)).remaining], [429, 'daily_limit', 0]);

    const [now, wait] = [Date.now, headers.get('Retry-After') * 1000];
    t.mock.method(Date, 'now', () => now() + wait);
    assert.equal((await generate(ana, 'a chair')).status, 'done');
});

test('the stand-in completes any prompt after a delay', async (t) => {
    const { ana } = await signedInTo(t, startStandIn());
    assert.equal((await generate(ana, 'the smell of regret')).name, 'Wooden crate');
});

test('a model server’s answer is checked like an import, and its failures are refunded', async (t) => {
    const positions = Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0);
    const indices = Uint32Array.from({ length: 3 * 200_001 }, (_, at) => at % 3);
    const dense = await writeGlb({ meshes: [{ positions, indices, material: {} }] });
    const failures = {
        page: [(response) => response.end('<html></html>'), /file was refused/],
        cut: [(response) => response.end(CRATE.subarray(0, 2000)), /file was refused/],
        dense: [(response) => response.end(dense), /200,000/],
        heavy: [(response) => response.end(Buffer.alloc(51 * 2 ** 20)), /more than 50 MB/],
        broken: [(response) => response.writeHead(500).end(), /status 500/],
        moved: [(response) => response.writeHead(307, { Location: '/elsewhere' }).end(), /status 307/],
        dropped: [(response) => response.destroy(), /not answering/],
    };
    const answers = Object.fromEntries(Object.entries(failures).map(([prompt, [answer]]) => [prompt, answer]));
    const { asked, GENERATOR_URL } = await startModelServer(t, { ...answers, good: (response) => response.end(CRATE) });
    const { ana } = await signedInTo(t, startBackend({ GENERATOR_URL, GENERATOR_TOKEN: 'test-token' }));
    for (const [prompt, [, reason]] of Object.entries(failures))
        assert.match((await generate(ana, prompt)).error, reason);
    const { status, size } = await generate(ana, 'good');
    assert.deepEqual([status, size[1].toFixed(1), asked[0].authorization], ['done', '0.8', 'Bearer test-token']);
    const { generator, remaining } = await overview(ana);
    assert.deepEqual([generator, remaining], ['remote', 19]);

    const impatient = await signedInTo(t, startBackend({ GENERATOR_URL, GENERATOR_TIMEOUT_MS: 50 }));
    assert.match((await generate(impatient.ana, 'never answered')).error, /too long/);
});

test('a job outlives a killed server, and is counted once', async (t) => {
    const { asked, GENERATOR_URL } = await startModelServer(t);
    const settings = { GENERATOR_URL, DATA_DIR: scratchFolder() };
    const { server, ana } = await signedInTo(t, spawnBackend(settings));
    const { body: job } = await ask(ana, 'a crate');
    await eventually(() => asked.length === 1);
    await server.kill();

    const { ana: back } = await signedInTo(t, startBackend(settings));
    assert.equal((await ask(back, 'another')).body.code, 'job_running');
    await eventually(() => asked.length === 2);
    asked[1].response.end(CRATE);
    assert.equal((await ended(back, job)).status, 'done');
    assert.equal((await overview(back)).remaining, 19);
});

test('two processes allow one job between them, and either one’s socket hears it end', async (t) => {
    const { asked, GENERATOR_URL } = await startModelServer(t);
    const { servers, close } = await startCluster({ GENERATOR_URL });
    t.after(close);
    const ana = await servers[0].signIn('ana@example.com');
    const devices = servers.map(({ url }) => ana.at(url));
    const sockets = await Promise.all(devices.map(listen));
    t.after(() => sockets.forEach(({ socket }) => socket.close()));
    const answers = await Promise.all(Array.from({ length: 10 }, (_, index) => ask(devices[index % 2], 'a crate 📦')));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [202, ...Array(9).fill(409)]);
    await eventually(() => asked.length);
    asked[0].response.end(CRATE);
    await eventually(() => sockets.every(({ heard }) => heard.at(-1)?.status === 'done'));
    assert.deepEqual([asked.length, (await overview(devices[1])).remaining], [1, 19]);
});
