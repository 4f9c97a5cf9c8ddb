import { newProp } from '../catalogue/props.js';
import { INDEX, newId } from './ids.js';
import { addObject, changeObject, deleteFromScene } from './objectEdits.js';
import { liveTake, objectInTake } from './take.js';

export const savePose = (tx, name, { poseId, poseMirrored = false, poseAdjust = null }) =>
    tx.put({ id: newId(), type: 'pose', name, poseId, poseMirrored, poseAdjust });

export const deletePose = (tx, id) => tx.remove(tx.get(INDEX, id));

export const heldIn = (take, characterId, hand) =>
    take.objects.find(({ heldBy }) => heldBy?.characterId === characterId && heldBy.hand === hand);

/** A prop from the set goes back to its place. One that was only ever in a hand is put away. */
function letGo(tx, cursor, { id }) {
    const isOnSet = !tx.get(cursor.sceneId, id).hidden;
    const isInStoredShot = tx.list(cursor.sceneId, 'blocking').some(({ objectId }) => objectId === id);
    if (isOnSet || isInStoredShot) changeObject(tx, cursor, id, { heldBy: null, hidden: !isOnSet });
    else deleteFromScene(tx, cursor, id);
}

/**
 * Puts a catalogue prop in a character's hand, or with no `assetId` empties it. One that the scene already has
 * is picked up; otherwise a new one is brought in, which the shots stored so far do not show.
 */
export function holdProp(tx, cursor, { characterId, hand, assetId }) {
    const take = liveTake(tx.parts, cursor);
    const held = heldIn(take, characterId, hand);
    if (held?.assetId === assetId) return;
    if (held) letGo(tx, cursor, held);
    if (!assetId) return;
    const isFree = (object) => object.kind === 'prop' && object.assetId === assetId && !object.heldBy;
    const { position } = objectInTake(take, characterId);
    const prop =
        [...take.objects, ...take.hiddenObjects].find(isFree) ??
        addObject(tx, cursor, { ...newProp(assetId), position, moves: true, hidden: true });
    changeObject(tx, cursor, prop.id, { moves: true, hidden: false, heldBy: { characterId, hand } });
}
