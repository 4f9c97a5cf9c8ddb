import { INDEX, newId } from '../project/ids.js';
import { claimOrderKeys, sortedByOrder } from '../project/order.js';
import { changeScene } from '../project/sceneEdits.js';
import { parseHeading } from './heading.js';
import { addScriptCast, addScriptScenes, keepScriptFile, writeLines } from './importEdits.js';
import { shotsCovering } from './revisionPlan.js';
import { groupedBy } from './words.js';

function reviseText(tx, sceneId, revised) {
    const lines = revised.lines.map((line) => ({ ...line, id: line.id ?? newId() }));
    const remaining = new Set(lines.map(({ id }) => id));
    writeLines(tx, sceneId, lines);
    for (const shot of shotsCovering(tx.list(sceneId, 'shot'), revised.changedIds)) {
        tx.update(shot, { linesChanged: true, lineIds: shot.lineIds.filter((id) => remaining.has(id)) });
    }
}

function reviseScene(tx, { sceneId, isRestored, earlierHeading, newText }, { heading, number, speakers, scriptIndex }) {
    const scene = tx.get(INDEX, sceneId);
    const isRenamed = earlierHeading !== null;
    // The light follows a new time in the heading, unless the person had chosen their own.
    const followsHeading = isRenamed && scene.timeOfDay === (parseHeading(scene.heading).timeOfDay ?? 'day');
    changeScene(tx, sceneId, {
        speakers,
        scriptIndex,
        ...(isRenamed && { heading }),
        ...(isRestored && { omitted: false }),
        ...(followsHeading && { timeOfDay: parseHeading(heading).timeOfDay ?? scene.timeOfDay }),
        ...((number !== '' || scene.numberFromScript) && { number, numberFromScript: number !== '' }),
    });
    if (newText) reviseText(tx, sceneId, newText);
}

/** Puts each scene that is new or moved straight after the last one before it in the script that stays in place. */
function placeScenes(tx, entries) {
    const placing = new Set(entries.filter(({ staysInPlace }) => !staysInPlace).map(({ sceneId }) => sceneId));
    const staying = sortedByOrder(tx.list(INDEX, 'scene')).filter(({ id }) => !placing.has(id));
    const places = new Map(staying.map(({ id }, place) => [id, place]));
    let index = places.get(entries.find(({ staysInPlace }) => staysInPlace)?.sceneId) ?? staying.length;
    const runs = groupedBy(entries, ({ sceneId, staysInPlace }) => {
        if (staysInPlace) index = places.get(sceneId) + 1;
        return staysInPlace ? null : index;
    });
    runs.delete(null);
    for (const [at, run] of runs) {
        const siblings = staying.map(({ id }) => tx.get(INDEX, id));
        claimOrderKeys(tx, siblings, at, run.length).forEach((order, place) =>
            changeScene(tx, run[place].sceneId, { order }),
        );
    }
}

/** A scene that is not in the script gives up a number that the script now uses for another. */
function freeNumbers(tx, screenplay) {
    const taken = new Set(screenplay.scenes.map(({ number }) => number));
    for (const scene of tx.list(INDEX, 'scene')) {
        if (scene.scriptIndex === null && taken.has(scene.number))
            tx.update(scene, { number: '', numberFromScript: false });
    }
}

/** The scenes that must be loaded for applyRevision. */
export const scenesToRewrite = (plan) => plan.scenes.filter(({ newText }) => newText).map(({ sceneId }) => sceneId);

/**
 * Applies planRevision's `plan`. No set or shot is removed. `skipped` holds the script
 * indexes of new scenes to leave out, and the ids of cut scenes that are not to be marked omitted.
 */
export function applyRevision(tx, screenplay, plan, { file, skipped = new Set(), cast }) {
    keepScriptFile(tx, screenplay, file);
    for (const { sceneId } of plan.cut.filter((scene) => tx.get(INDEX, scene.sceneId))) {
        changeScene(tx, sceneId, { scriptIndex: null, ...(!skipped.has(sceneId) && { omitted: true }) });
    }
    // Another device may have deleted a scene since the plan was made.
    const kept = plan.scenes.filter(({ sceneId }) => sceneId && tx.get(INDEX, sceneId));
    kept.forEach((entry) => reviseScene(tx, entry, screenplay.scenes[entry.scriptIndex]));
    const wanted = screenplay.scenes.filter(
        ({ scriptIndex }) => !plan.scenes[scriptIndex].sceneId && !skipped.has(scriptIndex),
    );
    const added = addScriptScenes(tx, screenplay, wanted).map(({ id, scriptIndex }) => ({ sceneId: id, scriptIndex }));
    placeScenes(
        tx,
        [...kept, ...added].sort((a, b) => a.scriptIndex - b.scriptIndex),
    );
    freeNumbers(tx, screenplay);
    addScriptCast(tx, screenplay, cast);
}
