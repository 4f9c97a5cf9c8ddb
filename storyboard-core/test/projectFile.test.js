import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import CRC32 from 'crc-32';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { crc32 } from '../src/project/crc32.js';
import { joinBytes } from '../src/project/joinBytes.js';
import { readProjectFile, writeProjectFile } from '../src/project/projectFile.js';
import { projectOf, scenesOf, shotsOf } from '../src/project/selectors.js';
import { shotTake } from '../src/project/take.js';
import ZipArchive from '../src/project/ZipArchive.js';

// Never regenerate this file: it stands for the ones that people already have.
const VERSION_1 = new Uint8Array(readFileSync(new URL('projects/version-1.storyboard', import.meta.url)));

async function collect(iterable) {
    const items = [];
    for await (const item of iterable) items.push(item);
    return items;
}

const read = (zip) => collect(readProjectFile(zip));

function altered(change) {
    const files = unzipSync(VERSION_1);
    const pathOf = (start) => Object.keys(files).find((path) => path.startsWith(start));
    const editJson = (start, edit) => {
        const json = JSON.parse(strFromU8(files[pathOf(start)]));
        edit(json);
        files[pathOf(start)] = strToU8(JSON.stringify(json));
    };
    change({ files, pathOf, editJson });
    return zipSync(files);
}

test('a version 1 file opens with its scenes, blocking and assets', async () => {
    const contents = await read(VERSION_1);
    const parts = Object.fromEntries(
        contents.filter(({ partId }) => partId).map(({ partId, records }) => [partId, records]),
    );
    assert.equal(projectOf(parts).title, 'Café at Night');
    const [{ id: sceneId }] = scenesOf(parts);
    const take = shotTake(parts, sceneId, shotsOf(parts, sceneId)[1].id);
    assert.deepEqual(take.objects.find(({ name }) => name === 'INES').position, [1, 0, 2]);
    assert.match(strFromU8(contents.find(({ hash }) => hash === projectOf(parts).scriptAssetId).bytes), /INT. CAFÉ/);
});

test('what is written reads back the same, also from inside a zipped folder', async () => {
    const contents = await read(VERSION_1);
    const zip = joinBytes(await collect(writeProjectFile(contents)));
    assert.deepEqual(await read(zip), contents);
    assert.deepEqual(await read(zipSync({ 'My film': unzipSync(zip) })), contents);
});

test('a picked file is read a range at a time', async () => {
    const lengths = [];
    const readRange = async (start, length) => lengths.push(length) && padded.slice(start, start + length);
    const padded = zipSync({ ...unzipSync(VERSION_1), other: [new Uint8Array(2 ** 20), { level: 0 }] });
    assert.deepEqual(await read({ size: padded.length, readRange }), await read(VERSION_1));
    assert.ok(Math.max(...lengths) < 2 ** 17);
});

test('a zip that keeps its sizes and places in 64 bits is read', async () => {
    // From Python's zipfile, told to use ZIP64 for everything.
    const base64 =
        'UEsDBC0AAAAIAKZOJl5X7nGS//////////8BABQAYQEAEAAFAAAAAAAAAAcAAAAAAAAAS8ssKi4BAFBLAwQtAAAICACmTiZeaREf' +
        'tv//////////AgAUAMOpAQAQAAYAAAAAAAAACAAAAAAAAAArTk3Oz0sBAFBLAQItAy0AAAAIAKZOJl5X7nGS//////////8BABQA' +
        'AAAAAAAAAACAAQAAAABhAQAQAAUAAAAAAAAABwAAAAAAAABQSwECLQMtAAAICACmTiZeaREftv//////////AgAcAAAAAAAAAAAA' +
        'gAH/////w6kBABgABgAAAAAAAAAIAAAAAAAAADoAAAAAAAAAUEsGBiwAAAAAAAAALQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAA' +
        'AI8AAAAAAAAAdgAAAAAAAABQSwYHAAAAAAUBAAAAAAAAAQAAAFBLBQYAAAAAAgACAI8AAAB2AAAAAAA=';
    const zip = await ZipArchive.open(Buffer.from(base64, 'base64'));
    assert.deepEqual(zip.paths, ['a', 'é']);
    assert.equal(strFromU8(await zip.unpackInSlices('é', () => {})), 'second');
});

test('checksums agree with the library at any length and alignment', () => {
    const bytes = Uint8Array.from({ length: 20000 }, (_, at) => (at * at) % 251);
    const property = fc.property(fc.nat(7), fc.nat(bytes.length), fc.nat(2 ** 32 - 1), (start, end, before) => {
        const slice = bytes.subarray(start, end);
        assert.equal(crc32(slice, before), CRC32.buf(slice, before) >>> 0);
    });
    fc.assert(property, { seed: 1 });
});

const REFUSED = [
    ['another kind of zip', /not a 3D Storyboard project/, ({ files }) => delete files['project.json']],
    [
        'a newer format',
        /newer version/,
        ({ editJson }) => editJson('project', (json) => Object.assign(json, { format: 2, records: 0 })),
    ],
    ['a missing scene', /damaged/, ({ files, pathOf }) => delete files[pathOf('scenes/')]],
    ['a changed asset', /damaged/, ({ files, pathOf }) => (files[pathOf('assets/')][0] ^= 1)],
    [
        'an invalid record',
        /damaged/,
        ({ editJson }) => editJson('scenes/', ({ records }) => (records[0].position = 'left')),
    ],
    ['a repeated record', /damaged/, ({ editJson }) => editJson('scenes/', ({ records }) => records.push(records[0]))],
    [
        "another scene's record",
        /damaged/,
        ({ editJson }) => editJson('scenes/', ({ records }) => (records[0].sceneId = 'other')),
    ],
    ['a reserved id', /damaged/, ({ editJson }) => editJson('scenes/', ({ records }) => (records[0].id = '__proto__'))],
];

for (const [what, message, change] of REFUSED) {
    test(`${what} is refused`, () => assert.rejects(read(altered(change)), { name: 'Refusal', message }));
}

test('a file that would unpack to more than 1 GB is refused unread', async () => {
    const zip = Buffer.from(zipSync({ 'project.json': [new Uint8Array(2 ** 21), { level: 0 }] }));
    const unpackedSizeAt = zip.indexOf('PK\x01\x02', 0, 'latin1') + 24;
    zip.writeUInt32LE(2 ** 31, unpackedSizeAt);
    await assert.rejects(read(zip), /at most 1 GB/);
});

test('a project with over 1 GB of assets is refused before any is packed', async () => {
    const [index] = await read(VERSION_1);
    const records = { ...index.records, huge: { id: 'huge', type: 'asset', sizeBytes: 2 ** 30 + 1 } };
    await assert.rejects(writeProjectFile([{ ...index, records }]).next(), /at most 1 GB/);
});

test('a file cut short or with any byte changed is refused, or reads unchanged', async () => {
    const contents = await read(VERSION_1);
    const property = fc.asyncProperty(fc.nat(VERSION_1.length - 1), fc.boolean(), async (place, isCut) => {
        const zip = isCut ? VERSION_1.slice(0, place) : VERSION_1.map((byte, at) => (at === place ? byte ^ 4 : byte));
        await read(zip).then(
            (opened) => assert.deepEqual(opened, contents.slice(0, opened.length)),
            (error) => assert.equal(error.name, 'Refusal'),
        );
    });
    await fc.assert(property, { seed: 1, numRuns: 400 });
});
