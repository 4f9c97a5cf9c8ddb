import { buffer } from 'node:stream/consumers';
import { INDEX } from 'storyboard-core/project/ids.js';
import { assetPath, indexFile, sceneFile, scenePath } from 'storyboard-core/project/projectFile.js';
import { partsChangedSince, readPart } from '../../repository/recordRepository.js';

/** The title is for people to find it by, and the id is for us. */
function folderNameOf({ id, title }) {
    const words = [...title.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')].slice(0, 40).join('');
    return `${words} ${id}`.replace(/ +/g, ' ').trim();
}

const foldersOf = (names, projectId) => (names ?? []).filter((name) => name.endsWith(projectId));

/** Finds or makes the project's folder, and lists what it holds. */
async function enterFolder(dav, root, project) {
    const name = folderNameOf(project);
    const folder = `${root}/${name}`;
    const found = foldersOf(await dav.enter(root), project.id);
    if (found.length && !found.includes(name)) await dav.move(`${root}/${found[0]}`, folder);
    const present = new Set(await dav.enter(folder));
    for (const inner of ['scenes', 'assets']) {
        for (const file of await dav.enter(`${folder}/${inner}`)) present.add(`${inner}/${file}`);
    }
    return { folder, present };
}

/**
 * Makes the host's folder an unzipped project file. It writes what changed after version `since`, and whatever the
 * folder lacks. The index goes after all that it names, so the folder opens whenever the copy is cut short.
 */
export async function writeProjectFolder({ db, assetFiles, dav, root, project, since }) {
    const { folder, present } = await enterFolder(dav, root, project);
    const write = ({ path, bytes }) => dav.write(`${folder}/${path}`, bytes);
    const index = await readPart(db, project.id, INDEX);
    const changed = new Set(await partsChangedSince(db, project.id, since));
    const stored = new Set(await assetFiles.list(project.id));

    for (const { id, type } of index.records) {
        if (type === 'asset' && stored.has(id) && !present.has(assetPath(id))) {
            await write({ path: assetPath(id), bytes: await buffer(assetFiles.stream(project.id, id)) });
        }
    }
    for (const { id, type } of index.records) {
        if (type === 'scene' && (changed.has(id) || !present.has(scenePath(id)))) {
            await write(sceneFile(id, (await readPart(db, project.id, id)).records));
        }
    }
    const file = indexFile(index.records);
    if (changed.has(INDEX) || !present.has(file.path)) await write(file);

    // Only a tombstone deletes. A file that a restored database does not know may be the last copy.
    for (const path of index.deletedIds.flatMap((id) => [scenePath(id), assetPath(id)])) {
        if (present.has(path)) await dav.remove(`${folder}/${path}`);
    }
}

export async function removeProjectFolder({ dav, root, project }) {
    for (const name of foldersOf(await dav.list(root), project.id)) await dav.remove(`${root}/${name}`);
}
