import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { Triangle, Vector3 } from 'three';
import { fileOfBytes, readModel } from '../src/models/readModel.js';
import Refusal from '../src/project/Refusal.js';

const TRIANGLE = 'v 0 0 0\nv 1 0 0\nv 0 1 0\nvt 0 0\nf 1/1 2/1 3/1\n';
const pngMarked = (mark) => Uint8Array.of(0x89, 0x50, 0x4e, 0x47, mark);

const asBytes = (content) => (typeof content === 'string' ? strToU8(content) : content);
const readFiles = (files, options) =>
    readModel(
        Object.entries(files).map(([name, content]) => fileOfBytes(name, asBytes(content))),
        options,
    );

/** One triangle that faces +Z. */
function gltfWith(changes) {
    const points = Buffer.from(Float32Array.of(0, 0, 0, 1, 0, 0, 0, 1, 0).buffer).toString('base64');
    return {
        asset: { version: '2.0' },
        scenes: [{ nodes: [0] }],
        nodes: [{ mesh: 0 }],
        meshes: [{ primitives: [{ attributes: { POSITION: 0 }, material: 0 }] }],
        materials: [{ pbrMetallicRoughness: { baseColorFactor: [1, 0, 0, 1] } }],
        accessors: [{ bufferView: 0, componentType: 5126, count: 3, type: 'VEC3', min: [0, 0, 0], max: [1, 1, 0] }],
        bufferViews: [{ buffer: 0, byteLength: 36 }],
        buffers: [{ byteLength: 36, uri: `data:application/octet-stream;base64,${points}` }],
        ...changes,
    };
}
const readGltf = (document) => readFiles({ 'shape.gltf': JSON.stringify(document) });

function facesOf({ meshes: [{ positions, indices }] }) {
    const corner = (at) => new Vector3().fromArray(positions, indices[at] * 3);
    return Array.from(
        { length: indices.length / 3 },
        (_, at) => new Triangle(...[0, 1, 2].map((n) => corner(at * 3 + n))),
    );
}
const facingOf = (face) => face.getNormal(new Vector3()).z;

test('a mirrored node under a scaled one still faces outwards', async () => {
    const nodes = [
        { scale: [2, 2, 2], children: [1] },
        { mesh: 0, scale: [-1, 3, 1] },
    ];
    const model = await readGltf(gltfWith({ nodes }));
    assert.deepEqual(model.size, [2, 6, 0]);
    assert.deepEqual([facingOf(facesOf(model)[0]), model.meshes[0].normals[2]], [1, 1]);
});

test('points and lines count towards the file’s size, and are left off', async () => {
    const primitives = (mode) => [{ attributes: { POSITION: 0 }, mode }];
    const fromGltf = await readGltf(
        gltfWith({
            nodes: [
                { mesh: 0, children: [1] },
                { mesh: 1, translation: [4, 0, 0] },
            ],
            meshes: [{ primitives: primitives(4) }, { primitives: primitives(3) }],
        }),
    );
    const fromObj = await readFiles({ 'wire.obj': `${TRIANGLE}v 5 0 0\nl 1 -1` });
    for (const { triangles, size, wholeSize, hasLines } of [fromGltf, fromObj]) {
        assert.deepEqual([triangles, size, wholeSize, hasLines], [1, [1, 1, 0], [5, 1, 0], true]);
    }
});

test('a node’s own morph weights shape it', async () => {
    const meshes = [{ primitives: [{ attributes: { POSITION: 0 }, targets: [{ POSITION: 0 }] }] }];
    assert.deepEqual((await readGltf(gltfWith({ meshes, nodes: [{ mesh: 0, weights: [0.5] }] }))).size, [1.5, 1.5, 0]);
});

test('compression is refused by name unless a plain copy is stored', async () => {
    const packed = { EXT_meshopt_compression: { buffer: 0, byteLength: 4 } };
    const bufferViews = [{ buffer: 0, byteLength: 36, extensions: packed }];
    assert.equal((await readGltf(gltfWith({ bufferViews }))).triangles, 1);
    const accessors = [{ componentType: 5126, count: 3, type: 'VEC3' }];
    await assert.rejects(readGltf(gltfWith({ accessors, extensionsUsed: ['KHR_draco_mesh_compression'] })), /Draco/);
});

test('a shadeless scan shows its glow, from a long inline picture however it is escaped', async () => {
    const picture = new Uint8Array(200003).map((_, at) => (at < 150000 ? at % 3 : at * 7));
    picture.set(pngMarked(1));
    const black = { baseColorFactor: [0, 0, 0, 1] };
    const text = JSON.stringify(
        gltfWith({
            meshes: [{ primitives: [{ attributes: { POSITION: 0, TEXCOORD_0: 0 }, material: 0 }] }],
            materials: [{ pbrMetallicRoughness: black, emissiveFactor: [1, 1, 1], emissiveTexture: { index: 0 } }],
            textures: [{ source: 0 }],
            images: [{ uri: `data:image/png;base64,${Buffer.from(picture).toString('base64')}` }],
        }),
    );
    for (const written of [text, text.replaceAll('/', '\\/').replaceAll('=', '\\u003d')]) {
        const { color, image } = (await readFiles({ 'scan.gltf': written })).meshes[0].material;
        assert.deepEqual([color, image.bytes], [[1, 1, 1], picture]);
    }
});

test('a comment after a name is dropped, and a 3ds Max number is kept', async () => {
    const { meshes, missing } = await readFiles({
        'a.obj': `mtllib old\\ oak.mtl # paints\nusemtl Material #2\n${TRIANGLE}`,
        'old oak.mtl': 'newmtl Material #2 # wood\nmap_Kd a.png # grain\nd 0.5 # thin\nnewmtl Material #3\nKd 1 0 0',
        'a.png': pngMarked(1),
    });
    assert.deepEqual([meshes[0].material.image.name, meshes[0].material.opacity, missing], ['a.png', 0.5, []]);
});

test('a concave face is filled exactly, from whichever corner it starts', async () => {
    const points = 'v 0 0 0\nv 2 0 0\nv 2 1 0\nv 1 1 0\nv 1 2 0\nv 0 2 0\n';
    for (let first = 0; first < 6; first += 1) {
        const corners = Array.from({ length: 6 }, (_, at) => ((first + at) % 6) + 1);
        const faces = facesOf(await readFiles({ 'corner.obj': `${points}f ${corners.join(' ')}` }));
        const area = faces.reduce((sum, face) => sum + face.getArea(), 0);
        assert.equal(area, 3);
        assert.ok(faces.every((face) => facingOf(face) >= 0));
    }
});

test('no line is lost between the pieces of a long file, whatever ends it', async () => {
    for (const ending of ['\n', '\r\n', '\r']) {
        for (let shift = 0; shift < 9; shift += 1) {
            const text = `${'#'.repeat(shift)}\n${TRIANGLE}${'f 1 2 3\n'.repeat(2500)}`.replaceAll('\n', ending);
            assert.equal((await readFiles({ 'long.obj': text })).triangles, 2501);
        }
    }
});

test('a model far from its origin keeps its detail', async () => {
    const model = await readFiles({ 'site.obj': 'v 5e8 0 0\nv 500000000.5 0 0\nv 5e8 1 0\nf 1 2 3' });
    assert.equal(facesOf(model)[0].getArea(), 0.25);
});

test('a wholly transparent model comes in solid', async () => {
    const files = { 'a.obj': `mtllib a.mtl\nusemtl m\n${TRIANGLE}`, 'a.mtl': 'newmtl m\nd 0' };
    const { opacity, alphaMode } = (await readFiles(files)).meshes[0].material;
    assert.deepEqual([opacity, alphaMode], [1, 'OPAQUE']);
});

test('a renamed library and a converted texture are found, and another model’s are not taken', async () => {
    const files = {
        'bench/bench.mtl': 'newmtl m\nmap_Kd wood.png',
        'bench/wood.png': pngMarked(1),
        'chair/chair.obj': `mtllib old name.mtl\nusemtl m\n${TRIANGLE}`,
    };
    assert.deepEqual((await readFiles(files)).missing, ['chair/old name.mtl']);
    const { meshes, missing } = await readFiles({
        ...files,
        'chair/chair.mtl': 'newmtl m\nmap_Kd -s 2 2 1 C:\\Art\\Wood.tga',
        'chair/textures/wood.tga': 'not readable',
        'chair/textures/wood.png': pngMarked(2),
    });
    assert.deepEqual([meshes[0].material.image.bytes, missing], [pngMarked(2), []]);
});

test('a zip inside a zip is opened, and a choice of models is offered', async () => {
    const inner = zipSync({ 'a.obj': strToU8(TRIANGLE), 'b.obj': strToU8(`${TRIANGLE}f 1 2 3`) });
    const outer = zipSync({ 'source/kit.zip': inner, '__MACOSX/._c.obj': strToU8('x') }, { level: 0 });
    const model = await readFiles({ 'kit.zip': outer }, { choose: (paths) => paths.indexOf('b.obj') });
    assert.deepEqual([model.name, model.triangles], ['b', 2]);
});

test('a zip that understates its size, or is altered, is refused', async () => {
    const zip = Buffer.from(zipSync({ 'a.obj': strToU8(TRIANGLE.repeat(50)) }));
    const directory = zip.indexOf('PK\x01\x02');
    for (const field of [16, 24]) {
        const altered = Buffer.from(zip);
        altered.writeUInt32LE(10, directory + field);
        await assert.rejects(readFiles({ 'a.zip': altered }), { name: 'Refusal', message: /zip is cut short/ });
    }
});

test('unzipping reports progress, and can be cancelled', async (context) => {
    const zip = zipSync({ 'a.obj': strToU8(TRIANGLE.repeat(25000)) }, { level: 0 });
    let now = 0;
    context.mock.method(Date, 'now', () => (now += 100));
    const fractions = [];
    const onProgress = (fraction) => {
        if (fractions.push(fraction) === 3) throw new Refusal('Cancelled');
    };
    await assert.rejects(readFiles({ 'a.zip': zip }, { onProgress }), { message: 'Cancelled' });
    assert.ok(fractions[0] < fractions[2] && fractions[2] < 0.15, String(fractions));
});

test('loops, endless memory and addresses on the web are refused', async () => {
    const faults = [
        [{ nodes: [{ mesh: 0, children: [1] }, { children: [0] }] }, /contain themselves/],
        [{ accessors: [{ componentType: 5126, count: 1e9, type: 'VEC3' }] }, /limit/],
        [{ bufferViews: Array(9).fill({ buffer: 0, byteLength: 4e7 }) }, /50 MB/],
        [{ buffers: [{ byteLength: 36, uri: 'https://models.example/shape.bin' }] }, /in shape.bin, which is missing/],
    ];
    for (const [changes, message] of faults) {
        await assert.rejects(readGltf(gltfWith(changes)), { name: 'Refusal', message });
    }
});

test('any one wrong field gives a finite model or a refusal', async (context) => {
    context.mock.method(console, 'warn', () => {});
    const fieldsOf = (value) =>
        value instanceof Object ? Object.keys(value).flatMap((key) => [[value, key], ...fieldsOf(value[key])]) : [];
    const wrong = fc.constantFrom(undefined, null, -1, 0, 1.5, 1e39, 'x', true, [], {});
    const property = fc.asyncProperty(fc.nat(), wrong, async (place, value) => {
        const document = gltfWith({});
        const fields = fieldsOf(document);
        const [owner, key] = fields[place % fields.length];
        owner[key] = value;
        const model = await readGltf(document).catch((error) => assert.equal(error.name, 'Refusal', error.stack));
        for (const { positions, normals, material } of model?.meshes ?? []) {
            assert.ok([...positions, ...normals, ...material.color, material.opacity].every(Number.isFinite));
        }
    });
    await fc.assert(property, { seed: 8, numRuns: 1000 });
});
