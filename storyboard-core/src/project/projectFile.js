import { utf8fromStringLoose, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import { contentHashInSlices } from './contentHash.js';
import { refuseNewerFormat } from './formatVersion.js';
import { INDEX, PROJECT_RECORD_ID } from './ids.js';
import { LIMITS } from './limits.js';
import { FORMAT_VERSION, recordSchema, recordsOfType } from './records.js';
import Refusal from './Refusal.js';
import { belongsIn } from './syncProtocol.js';
import { refuseOverCount } from './transaction.js';
import ZipArchive from './ZipArchive.js';
import { zipPieces } from './zipPieces.js';

export const PROJECT_FILE = { extension: 'storyboard', mimeType: 'application/zip' };

const KIND = '3d-storyboard';
const INDEX_PATH = 'project.json';

const headSchema = z.object({ kind: z.literal(KIND), format: z.number().int().min(1) });
const recordsSchema = z.object({ records: z.array(recordSchema) });

const jsonFile = (path, value) => ({ path, bytes: utf8fromStringLoose(JSON.stringify(value)) });

export const scenePath = (sceneId) => `scenes/${sceneId}.json`;
export const assetPath = (hash) => `assets/${hash}`;
export const indexFile = (records) => jsonFile(INDEX_PATH, { kind: KIND, format: FORMAT_VERSION, records });
export const sceneFile = (sceneId, records) => jsonFile(scenePath(sceneId), { records });

function fileFor({ partId, records, hash, bytes }) {
    if (hash) return { path: assetPath(hash), bytes, isPacked: true };
    return partId === INDEX ? indexFile(Object.values(records)) : sceneFile(partId, Object.values(records));
}

function refuseOverSize(bytes) {
    if (bytes > LIMITS.projectFileBytes) throw new Refusal('A project file holds at most 1 GB. Nothing was changed.');
}

const assetBytesIn = (index) => recordsOfType(index, 'asset').reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

async function* filesFor(contents) {
    let size = 0;
    for await (const content of contents) {
        // The index comes first and knows the assets' sizes, so a project that is too large is refused at once.
        if (content.partId === INDEX) refuseOverSize(assetBytesIn(content.records));
        const file = fileFor(content);
        refuseOverSize((size += file.bytes.length));
        yield file;
    }
}

/** Zips `contents`, which yields `{ partId, records }` and `{ hash, bytes }`, and yields the zip piece by piece. */
export const writeProjectFile = (contents, breathe) => zipPieces(filesFor(contents), breathe);

const notAProject = () => new Refusal('This file is not a 3D Storyboard project.');
const damaged = () => new Refusal('This project file is damaged. Nothing was changed.');

async function attempt(work, refusal) {
    try {
        return await work();
    } catch {
        throw refusal();
    }
}

async function checkedPart(partId, json, seenIds) {
    const { records } = await attempt(() => recordsSchema.parse(json), damaged);
    for (const record of records) {
        if (!belongsIn(partId, record) || seenIds.has(record.id)) throw damaged();
        seenIds.add(record.id);
    }
    return Object.fromEntries(records.map((record) => [record.id, record]));
}

/**
 * Yields what `writeProjectFile` took, checking each piece. It may throw a Refusal at any point. `file` is bytes, or
 * a picked file, of which only one entry is in memory at a time.
 */
export async function* readProjectFile(file, breathe = () => {}) {
    const zip = await attempt(() => ZipArchive.open(file), notAProject);
    refuseOverSize(zip.unpackedBytes);
    // A file host's folder, once zipped, has the folder's name in front.
    const indexPath = zip.paths.find((path) => /^([^/]+\/)?project\.json$/.test(path));
    if (!indexPath) throw notAProject();
    const root = indexPath.slice(0, -INDEX_PATH.length);
    const bytesAt = (path) => attempt(() => zip.unpackInSlices(root + path, breathe), damaged);
    const jsonAt = (path) => attempt(async () => JSON.parse(utf8toString(await bytesAt(path))), damaged);

    const json = await jsonAt(INDEX_PATH);
    refuseNewerFormat((await attempt(() => headSchema.parse(json), notAProject)).format);
    const seenIds = new Set();
    const index = await checkedPart(INDEX, json, seenIds);
    if (!index[PROJECT_RECORD_ID]) throw damaged();
    const sceneIds = recordsOfType(index, 'scene').map(({ id }) => id);
    refuseOverCount('scenes', sceneIds.length);
    yield { partId: INDEX, records: index };

    let shotCount = 0;
    for (const partId of sceneIds) {
        const records = await checkedPart(partId, await jsonAt(scenePath(partId)), seenIds);
        shotCount += recordsOfType(records, 'shot').length;
        refuseOverCount('objectsPerScene', recordsOfType(records, 'object').length);
        refuseOverCount('shotsPerProject', shotCount);
        yield { partId, records };
    }

    // A file host's folder lacks an asset until its upload ends, and the rest is still worth opening.
    const hashes = recordsOfType(index, 'asset')
        .map(({ id }) => id)
        .filter((id) => zip.has(root + assetPath(id)));
    for (const hash of hashes) {
        const bytes = await bytesAt(assetPath(hash));
        if ((await contentHashInSlices(bytes, breathe)) !== hash) throw damaged();
        yield { hash, bytes };
    }
}
