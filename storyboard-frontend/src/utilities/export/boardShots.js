import { FRAME_WIDTH, boardShot } from 'storyboard-core/board/boardShot.js';
import { scenesOf, shotsOf } from 'storyboard-core/project/selectors.js';
import { shotTake } from 'storyboard-core/project/take.js';
import { renderStill } from '../../stage/stills.js';
import { breathe } from '../../storage/breathe.js';

export class ExportCancelled extends Error {}

export function stopIfCancelled({ signal }) {
    if (signal.aborted) throw new ExportCancelled();
}

/** `scope` is `{ sceneId, shotId }`; with neither, it is the project less its omitted scenes. */
export function scenesInScope({ parts, shotCounts }, { sceneId }) {
    return scenesOf(parts).filter(({ id, omitted }) => shotCounts[id] > 0 && (sceneId ? id === sceneId : !omitted));
}

export function countShots(state, scope) {
    return scope.shotId ? 1 : scenesInScope(state, scope).reduce((sum, { id }) => sum + state.shotCounts[id], 0);
}

/** The job's shots in order, each with its take, loading one scene at a time. */
export async function* shotsOfJob(job) {
    const { session, scope } = job;
    const total = countShots(session.store.getState(), scope);
    let done = 0;
    for (const scene of scenesInScope(session.store.getState(), scope)) {
        const parts = await session.withScenes([scene.id], async (loaded) => loaded);
        for (const { id } of shotsOf(parts, scene.id).filter((shot) => !scope.shotId || shot.id === scope.shotId)) {
            job.onProgress(done++, total);
            await breathe();
            stopIfCancelled(job);
            const take = shotTake(parts, scene.id, id);
            yield { ...boardShot(parts, take, job), take };
        }
    }
}

/** The shots, each with its frame's `bytes`. Every target's frames come from here, so none can miss the watermark. */
export async function* picturedShots(job, format) {
    const { session, watermark } = job;
    for await (const { take, ...shot } of shotsOfJob(job)) {
        const { bytes } = await renderStill(take, { width: FRAME_WIDTH, format, session, watermark });
        stopIfCancelled(job);
        yield { ...shot, bytes };
    }
}

export async function* inGroups(items, size) {
    let group = [];
    for await (const item of items) {
        group.push(item);
        if (group.length < size) continue;
        yield group;
        group = [];
    }
    if (group.length) yield group;
}
