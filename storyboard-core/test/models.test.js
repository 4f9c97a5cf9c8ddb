import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { readModelAt } from '../../tools/support/modelFiles.js';
import { fitModel, likelyFit } from '../src/models/fit.js';
import { openModel } from '../src/models/importSteps.js';
import { fileOfBytes, readModel } from '../src/models/readModel.js';
import { writeGlb } from '../src/models/writeGlb.js';
import { contentHash, contentHashInSlices } from '../src/project/contentHash.js';

const PANEL = 'mtllib panel.mtl\nusemtl paint\nv 0 0 0\nv 200 0 0\nv 200 50 0\nv 0 50 0\nvt 0 0\nf 1/1 2/1 3/1 4/1\n';
const PAINT = 'newmtl paint\nmap_Kd textures\\paint.png\n';
const PNG_START = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

const read = (name, content) =>
    readModel([fileOfBytes(name, typeof content === 'string' ? strToU8(content) : content)]);
const isClose = (size, expected) =>
    size.every((side, axis) => Math.abs(side - expected[axis]) <= 0.001 + expected[axis] * 0.002);

test(
    'every sample model gives its expected result',
    { skip: !process.env.SAMPLES_DIR && 'SAMPLES_DIR is not set' },
    async () => {
        const folder = path.join(process.env.SAMPLES_DIR, 'models');
        for (const [name, expected] of Object.entries(JSON.parse(readFileSync(path.join(folder, 'expected.json'))))) {
            const model = await readModelAt(path.join(folder, name)).catch((error) => error);
            if (model instanceof Error) {
                assert.equal(model.name, 'Refusal', name);
                assert.ok(
                    expected.refused
                        ? model.message.includes(expected.refused)
                        : expected.mayRefuse && /Draco|meshopt|KTX2/i.test(model.message),
                    `${name}: ${model.message}`,
                );
            } else {
                assert.deepEqual([model.triangles, model.textured], [expected.triangles, expected.textured], name);
                assert.ok(isClose(model.wholeSize, expected.size), `${name}: ${model.wholeSize}`);
                assert.ok(isClose(model.size, expected.sizeTrianglesOnly ?? expected.size), `${name}: ${model.size}`);
            }
        }
    },
);

test('a library’s zip brings its texture, and a missing one is named', async () => {
    const files = { 'kit/panel.obj': strToU8(PANEL), 'kit/panel.mtl': strToU8(PAINT) };
    const whole = await read('kit.zip', zipSync({ ...files, 'kit/Textures/Paint.png': PNG_START }));
    assert.deepEqual([whole.triangles, whole.textured, whole.missing], [2, true, []]);
    const bare = await read('kit.zip', zipSync(files));
    assert.deepEqual([bare.triangles, bare.textured, bare.missing], [2, false, ['kit/textures/paint.png']]);
});

test('a model on disk finds side files above its own folder', async (context) => {
    const root = mkdtempSync(path.join(tmpdir(), 'model-'));
    context.after(() => rmSync(root, { recursive: true }));
    const files = {
        'source/panel.obj': PANEL.replace('panel.mtl', '../materials/panel.mtl'),
        'materials/panel.mtl': PAINT.replace('textures', '..\\textures'),
        'textures/Paint.png': PNG_START,
    };
    for (const [name, content] of Object.entries(files)) {
        mkdirSync(path.dirname(path.join(root, name)));
        writeFileSync(path.join(root, name), content);
    }
    const { textured, missing } = await readModelAt(path.join(root, 'source/panel.obj'));
    assert.deepEqual([textured, missing], [true, []]);
});

test('many textures are redrawn smaller, a large solid one as JPEG, and a broken one is named', async () => {
    const lengths = { flat: 10, broken: 11, photo: 2e6, leaves: 3e6, trim: 12 };
    const names = Object.keys(lengths);
    const pictureOf = (name) => new Uint8Array(lengths[name]).map((_, at) => PNG_START[at]);
    const library = names.map((name) => `newmtl ${name}\nmap_Kd ${name}.png\n${name === 'leaves' ? 'map_d x' : ''}`);
    const files = [
        fileOfBytes('panel.obj', strToU8(PANEL + names.map((name) => `usemtl ${name}\nf 1/1 2/1 3/1\n`).join(''))),
        fileOfBytes('panel.mtl', strToU8(library.join('\n'))),
        ...names.map((name) => fileOfBytes(`${name}.png`, pictureOf(name))),
    ];
    const asked = [];
    async function redraw({ bytes }, { keepsAlpha, longestSide }) {
        if (bytes.length === lengths.broken) throw new Error('Not a picture');
        asked.push(`${keepsAlpha ? 'png' : 'jpeg'} ${longestSide}`);
        return { bytes: PNG_START, mimeType: 'image/png' };
    }
    const { unreadable } = await openModel(files, { onProgress() {}, redraw });
    assert.deepEqual([asked, unreadable], [['png 1024', 'jpeg 1024', 'png 1024', 'png 1024'], ['broken.png']]);
});

test('a large model’s hash is the same by the platform’s code as by the app’s own', async (context) => {
    const bytes = new Uint8Array(200000).map((_, at) => at * 7).subarray(3);
    const byPlatform = await contentHashInSlices(bytes, () => {});
    context.mock.getter(globalThis, 'crypto', () => ({}));
    assert.deepEqual([byPlatform, await contentHashInSlices(bytes, () => {})], Array(2).fill(contentHash(bytes)));
});

test('a model in centimetres is fitted to metres, turned up, and reads back from its GLB', async () => {
    const model = await read('panel.obj', PANEL);
    const fitted = await fitModel(model, { ...likelyFit(model.size), up: 'x' });
    const again = await read('panel.glb', await writeGlb(fitted));
    assert.ok(isClose(again.size, [0.5, 2, 0]), String(again.size));
    assert.equal(again.triangles, 2);
});

test('200,000 triangles come in, and one more is refused with the limit', async () => {
    const objOf = (count) => `v 0 0 0\nv 1 0 0\nv 0 1 0\n${'f 1 2 3\n'.repeat(count)}`;
    assert.equal((await read('dense.obj', objOf(200000))).triangles, 200000);
    await assert.rejects(read('dense.obj', objOf(200001)), { name: 'Refusal', message: /200,000 triangles/ });
    await assert.rejects(read('chair.fbx', 'Kaydara FBX Binary'), { name: 'Refusal', message: /FBX/ });
});

test('a damaged model gives a finite model or a refusal', async () => {
    const sources = { 'panel.obj': strToU8(PANEL), 'panel.glb': await writeGlb(await read('panel.obj', PANEL)) };
    const damage = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 0, max: 255 })), { minLength: 1, maxLength: 4 });
    const property = fc.asyncProperty(fc.constantFrom(...Object.keys(sources)), damage, async (name, changes) => {
        const bytes = sources[name].slice();
        for (const [place, value] of changes) bytes[place % bytes.length] = value;
        const model = await read(name, bytes).catch((error) => assert.equal(error.name, 'Refusal', error.stack));
        if (model) assert.ok(model.triangles > 0 && model.size.every(Number.isFinite));
    });
    await fc.assert(property, { seed: 21, numRuns: 600 });
});
