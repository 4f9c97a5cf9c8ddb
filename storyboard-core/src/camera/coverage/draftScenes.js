import { recordsOfType } from '../../project/records.js';
import { newId } from '../../project/ids.js';
import { scenesOf, shotsOf } from '../../project/selectors.js';
import { createPace } from '../../screenplay/pace.js';
import { draftScene } from './draftScene.js';

export const scenesToDraft = (parts, shotCounts) =>
    scenesOf(parts).filter(({ id, omitted }) => !omitted && !shotCounts[id]);

// A live setup is someone's work in progress.
const isUntouched = (parts, sceneId) =>
    parts.index[sceneId] && !shotsOf(parts, sceneId).length && !recordsOfType(parts[sceneId], 'setup').length;

/**
 * Drafts the scenes one at a time, as edits that undo in one step, and resolves to how many scenes and shots that made.
 * `withScenes` is the session's; `edit(recipe, { sceneId, group })` returns `{ result }`, or null to stop.
 */
export async function draftScenes(sceneIds, { withScenes, edit, onProgress, signal }) {
    const made = { scenes: 0, shots: 0 };
    const group = newId();
    const pace = createPace(onProgress);
    for (const [index, sceneId] of sceneIds.entries()) {
        if (pace.isDue()) await pace.pause(index / sceneIds.length);
        if (signal?.aborted) break;
        const outcome = await withScenes([sceneId], (parts) =>
            isUntouched(parts, sceneId) ? edit((tx) => draftScene(tx, sceneId), { sceneId, group }) : { result: 0 },
        );
        if (!outcome) break;
        made.scenes += Math.sign(outcome.result);
        made.shots += outcome.result;
    }
    return made;
}
