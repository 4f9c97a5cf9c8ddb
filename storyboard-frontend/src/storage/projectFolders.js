import { INDEX } from 'storyboard-core/project/ids.js';
import { recordsOfType } from 'storyboard-core/project/records.js';
import { overlapping } from './overlapping.js';
import { freshPart, headlineOf, summaryOf } from './partState.js';
import ProjectFolder, { DRAFTS } from './ProjectFolder.js';

// While a project's folder is being made or removed, a file here bears its id. After a kill, such folders go.
const UNFINISHED = 'unfinished';

const NEW_PROJECT = { storage: 'local', personId: 'owner', link: null, push: null, points: [], notice: null };

const markUnfinished = (files, id) => files.write(`${UNFINISHED}/${id}`, new Uint8Array());

export async function removeProjectFolder(files, id) {
    // A full disk must not stand in the way of making room.
    await markUnfinished(files, id).catch(() => {});
    await files.remove(new ProjectFolder(files, id).path);
    await files.remove(`${UNFINISHED}/${id}`);
}

export async function listProjectFolders(files) {
    await files.remove(DRAFTS);
    for (const id of await files.list(UNFINISHED)) await removeProjectFolder(files, id);
    return files.list('projects');
}

/** Writes the assets among `contents`, one at a time since they are large, and yields the rest. */
async function* partsOf(contents, folder) {
    for await (const content of contents) {
        if (content.hash) await folder.writeAsset(content.hash, content.bytes);
        else yield content;
    }
}

/** All or nothing. `contents` yields `{ partId, records }` and `{ hash, bytes }`, and may be asynchronous. */
export async function writeProjectFolder(files, id, meta, contents) {
    const folder = new ProjectFolder(files, id);
    const updatedAt = Date.now();
    const index = { seq: 0, meta: { ...NEW_PROJECT, updatedAt, ...meta }, marks: {}, summaries: {}, snapshots: {} };
    try {
        await markUnfinished(files, id);
        await overlapping(partsOf(contents, folder), async ({ partId, records }) => {
            const state = freshPart(records, updatedAt);
            if (partId === INDEX) Object.assign(index.meta, headlineOf(records));
            index.summaries[partId] = summaryOf(state);
            index.snapshots[partId] = await folder.writeSnapshot(partId, state);
        });
        await folder.writeIndex(index);
        await files.remove(`${UNFINISHED}/${id}`);
    } catch (error) {
        await removeProjectFolder(files, id).catch(() => {});
        throw error;
    }
}

/** A project's contents, one part at a time. `recordsOf(partId)` gives each, and `readAsset` null for one that is missing. */
export async function* contentsOf(recordsOf, readAsset) {
    const index = await recordsOf(INDEX);
    yield { partId: INDEX, records: index };
    for (const { id } of recordsOfType(index, 'scene')) yield { partId: id, records: await recordsOf(id) };
    for (const { id } of recordsOfType(index, 'asset')) {
        const bytes = await readAsset(id);
        if (bytes) yield { hash: id, bytes };
    }
}

const TITLE_LENGTH = 200;

/** The index, with ` (suffix)` after its title. */
export function retitled(index, suffix) {
    const ending = ` (${suffix})`;
    const title = index.project.title.slice(0, TITLE_LENGTH - ending.length) + ending;
    return { ...index, project: { ...index.project, title } };
}
