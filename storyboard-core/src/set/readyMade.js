import { objectsOfSet } from '../catalogue/sets.js';
import { INDEX } from '../project/ids.js';
import { deleteFromScene, putObject } from '../project/objectEdits.js';
import { changeScene } from '../project/sceneEdits.js';
import { blockingOfTake, sortedShots, writeBlocking } from '../project/shotEdits.js';

/** Puts a ready-made set in a scene as ordinary objects, and returns them. */
export function putSet(tx, sceneId, set) {
    const { timeOfDay, groundColor } = tx.get(INDEX, sceneId);
    changeScene(tx, sceneId, { groundColor: groundColor ?? set.ground ?? null });
    return objectsOfSet(set, timeOfDay).map((fields) => putObject(tx, sceneId, fields));
}

export const isPartOfSet = ({ kind, heldBy }) => kind !== 'character' && !heldBy;

/** Swaps everything but the actors for a ready-made set. Its lights come with it, in every shot. */
export function replaceSet(tx, cursor, take, set) {
    const { sceneId } = cursor;
    for (const { id } of [...take.objects, ...take.hiddenObjects].filter(isPartOfSet)) deleteFromScene(tx, cursor, id);
    changeScene(tx, sceneId, { groundColor: null });
    const lights = putSet(tx, sceneId, set).filter(({ kind }) => kind === 'light');
    for (const [objectId, state] of Object.entries(blockingOfTake({ objects: lights, hiddenObjects: [] }))) {
        for (const shot of sortedShots(tx, sceneId)) writeBlocking(tx, { sceneId, shotId: shot.id, objectId }, state);
    }
}
