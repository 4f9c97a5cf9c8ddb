import { draftScenes, scenesToDraft } from 'storyboard-core/camera/coverage/draftScenes.js';
import { emptyParts, startProject } from 'storyboard-core/project/sceneEdits.js';
import { scenesOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';
import { runEdit } from 'storyboard-core/project/transaction.js';
import { importScreenplay } from 'storyboard-core/screenplay/importEdits.js';
import { readScreenplay } from 'storyboard-core/screenplay/readScreenplay.js';

/** The parts of a project made from a screenplay's bytes. */
export async function importedProject(bytes, fileName) {
    const screenplay = await readScreenplay(bytes);
    return runEdit(emptyParts(), (tx) => {
        startProject(tx, { title: screenplay.title || fileName });
        importScreenplay(tx, screenplay, {});
    }).parts;
}

/** The parts with every scene drafted. */
export async function draftAll(imported) {
    let parts = imported;
    const edit = (recipe) => {
        const outcome = runEdit(parts, recipe);
        parts = outcome.parts;
        return outcome;
    };
    const sceneIds = scenesToDraft(parts, {}).map(({ id }) => id);
    await draftScenes(sceneIds, { edit, withScenes: (_, work) => work(parts) });
    return parts;
}

export const draftedProject = async (bytes, fileName) => draftAll(await importedProject(bytes, fileName));

export const takesByScene = (parts) =>
    scenesOf(parts).map((scene) => shotsOf(parts, scene.id).map((shot) => shotTake(parts, scene.id, shot.id)));
