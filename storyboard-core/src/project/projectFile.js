import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { Zip, ZipDeflate, ZipPassThrough, unzipSync } from 'fflate';
import { z } from 'zod';
import { contentHashInSlices } from './contentHash.js';
import { refuseNewerFormat } from './formatVersion.js';
import { INDEX, PROJECT_RECORD_ID } from './ids.js';
import { LIMITS } from './limits.js';
import { FORMAT_VERSION, recordSchema, recordsOfType } from './records.js';
import Refusal from './Refusal.js';
import { belongsIn } from './syncProtocol.js';
import { refuseOverCount } from './transaction.js';

export const PROJECT_FILE = { extension: 'storyboard', mimeType: 'application/zip' };

const KIND = '3d-storyboard';
const INDEX_PATH = 'project.json';
const BATCH_BYTES = 1024 * 1024;
const SLICE_BYTES = 256 * 1024;

const headSchema = z.object({ kind: z.literal(KIND), format: z.number().int().min(1) });
const recordsSchema = z.object({ records: z.array(recordSchema) });

const jsonFile = (path, value) => ({ path, bytes: utf8fromStringLoose(JSON.stringify(value)) });

export const scenePath = (sceneId) => `scenes/${sceneId}.json`;
export const assetPath = (hash) => `assets/${hash}`;
export const indexFile = (records) => jsonFile(INDEX_PATH, { kind: KIND, format: FORMAT_VERSION, records });
export const sceneFile = (sceneId, records) => jsonFile(scenePath(sceneId), { records });

function fileFor({ partId, records, hash, bytes }) {
    if (hash) return { path: assetPath(hash), bytes };
    return partId === INDEX ? indexFile(Object.values(records)) : sceneFile(partId, Object.values(records));
}

function refuseOverSize(bytes) {
    if (bytes > LIMITS.projectFileBytes) throw new Refusal('A project file holds at most 1 GB. Nothing was changed.');
}

/** Zips `contents`, which yields `{ partId, records }` and `{ hash, bytes }`, and yields the zip piece by piece. */
export async function* writeProjectFile(contents, breathe = () => {}) {
    const chunks = [];
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        chunks.push(chunk);
    });
    let size = 0;
    for await (const content of contents) {
        const { path, bytes } = fileFor(content);
        refuseOverSize((size += bytes.length));
        const entry = content.hash ? new ZipPassThrough(path) : new ZipDeflate(path, { level: 1 });
        zip.add(entry);
        for (let start = 0; start === 0 || start < bytes.length; start += SLICE_BYTES) {
            entry.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
            yield* chunks.splice(0);
            await breathe();
        }
    }
    zip.end();
    yield* chunks;
}

const notAProject = () => new Refusal('This file is not a 3D Storyboard project.');
const damaged = () => new Refusal('This project file is damaged. Nothing was changed.');

function attempt(work, refusal) {
    try {
        return work();
    } catch {
        throw refusal();
    }
}

/** The unpacked size of each file, read without unpacking any. */
function sizesIn(zip) {
    const sizes = new Map();
    let total = 0;
    const filter = ({ name, size, originalSize }) => {
        sizes.set(name, originalSize);
        total += Math.max(size, originalSize);
        return false;
    };
    attempt(() => unzipSync(zip, { filter }), notAProject);
    refuseOverSize(total);
    return sizes;
}

/** Yields the bytes of each path in turn, unpacking only a few at a time. */
function* unpack(zip, sizes, paths) {
    for (let next = 0; next < paths.length;) {
        const batch = new Set();
        for (let size = 0; next < paths.length && size < BATCH_BYTES; next += 1) {
            if (!sizes.has(paths[next])) throw damaged();
            batch.add(paths[next]);
            size += sizes.get(paths[next]);
        }
        const files = attempt(() => unzipSync(zip, { filter: ({ name }) => batch.has(name) }), damaged);
        for (const path of batch) yield files[path];
    }
}

const parseJson = (bytes, refusal) => attempt(() => JSON.parse(utf8toString(bytes)), refusal);

function checkedPart(partId, json, seenIds) {
    const { records } = attempt(() => recordsSchema.parse(json), damaged);
    for (const record of records) {
        if (!belongsIn(partId, record) || seenIds.has(record.id)) throw damaged();
        seenIds.add(record.id);
    }
    return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Yields what `writeProjectFile` took, checking each piece. It may throw a Refusal at any point. */
export async function* readProjectFile(zip, breathe = () => {}) {
    const sizes = sizesIn(zip);
    // A file host's folder, once zipped, has the folder's name in front.
    const indexPath = [...sizes.keys()].find((path) => /^([^/]+\/)?project\.json$/.test(path));
    if (!indexPath) throw notAProject();
    const root = indexPath.slice(0, -INDEX_PATH.length);

    const json = parseJson(unpack(zip, sizes, [indexPath]).next().value, damaged);
    refuseNewerFormat(attempt(() => headSchema.parse(json), notAProject).format);
    const seenIds = new Set();
    const index = checkedPart(INDEX, json, seenIds);
    if (!index[PROJECT_RECORD_ID]) throw damaged();
    const sceneIds = recordsOfType(index, 'scene').map(({ id }) => id);
    refuseOverCount('scenes', sceneIds.length);
    yield { partId: INDEX, records: index };

    const sceneFiles = unpack(
        zip,
        sizes,
        sceneIds.map((id) => root + scenePath(id)),
    );
    let shotCount = 0;
    for (const partId of sceneIds) {
        const records = checkedPart(partId, parseJson(sceneFiles.next().value, damaged), seenIds);
        shotCount += recordsOfType(records, 'shot').length;
        refuseOverCount('objectsPerScene', recordsOfType(records, 'object').length);
        refuseOverCount('shotsPerProject', shotCount);
        yield { partId, records };
    }

    // A file host's folder lacks an asset until its upload ends, and the rest is still worth opening.
    const hashes = recordsOfType(index, 'asset')
        .map(({ id }) => id)
        .filter((id) => sizes.has(root + assetPath(id)));
    const assetFiles = unpack(
        zip,
        sizes,
        hashes.map((hash) => root + assetPath(hash)),
    );
    for (const hash of hashes) {
        const bytes = assetFiles.next().value;
        if ((await contentHashInSlices(bytes, breathe)) !== hash) throw damaged();
        yield { hash, bytes };
    }
}
