import { INDEX, blockingId, newId, scriptId } from '../project/ids.js';
import { addScene, changeScene } from '../project/sceneEdits.js';
import { scenesOf, shotsOf } from '../project/selectors.js';
import { writeBlocking } from '../project/shotEdits.js';

const REFERENCES = new Set(['lookAt', 'aimAt', 'characterId', 'focusObjectId', 'objectIds', 'objectId', 'shotId']);

/** A deep copy whose references point at the copies named in `newIds`. */
function withNewIds(value, newIds, isReference = false) {
    if (Array.isArray(value)) return value.map((item) => withNewIds(item, newIds, isReference));
    if (!value || typeof value !== 'object') return isReference ? (newIds.get(value) ?? value) : value;
    return Object.fromEntries(
        Object.entries(value).map(([field, item]) => [field, withNewIds(item, newIds, REFERENCES.has(field))]),
    );
}

const freshIds = (records) => new Map(records.map(({ id }) => [id, newId()]));

/** Copies a scene with its set, shots and lines, right after itself. The copy is not part of the script file. */
export function duplicateScene(tx, sceneId) {
    const place = scenesOf(tx.parts).findIndex(({ id }) => id === sceneId);
    const unscripted = { number: '', numberFromScript: false, scriptIndex: null, omitted: false, exportedAt: null };
    const copy = addScene(tx, { ...tx.get(INDEX, sceneId), ...unscripted }, place + 1);
    const newIds = freshIds([...tx.list(sceneId, 'object'), ...tx.list(sceneId, 'shot')]);
    newIds.set(scriptId(sceneId), scriptId(copy.id));
    for (const record of tx.list(sceneId).filter(({ type }) => type !== 'setup')) {
        const copied = withNewIds(record, newIds);
        const id = record.type === 'blocking' ? blockingId(copied.shotId, copied.objectId) : newIds.get(record.id);
        tx.put({ ...copied, id, sceneId: copy.id });
    }
    return copy;
}

/** The set is everything but the actors and what they hold. */
export const isSetPiece = ({ kind, heldBy }) => kind !== 'character' && !heldBy;

/**
 * Puts a copy of one scene's set in another, as it stands in the source's first shot. With `replace`, the target's
 * own set goes first; its actors and shots always stay. Returns the number of pieces copied.
 */
export function copySet(tx, { fromId, toId, replace }) {
    if (replace) removeSet(tx, toId);
    const [firstShot] = shotsOf(tx.parts, fromId);
    const pieces = tx
        .list(fromId, 'object')
        .map((object) => ({ ...object, ...(firstShot && tx.get(fromId, blockingId(firstShot.id, object.id))?.state) }))
        .filter(isSetPiece);
    const newIds = freshIds(pieces);
    const shots = tx.list(toId, 'shot');
    for (const { hidden: _hidden, endMark: _endMark, ...piece } of pieces) {
        const objectId = newIds.get(piece.id);
        tx.put({
            ...piece,
            id: objectId,
            sceneId: toId,
            ...(piece.aimAt && { aimAt: newIds.get(piece.aimAt) ?? null }),
        });
        // A light is absent from stored shots until they are told of it.
        if (piece.kind !== 'light') continue;
        for (const { id: shotId } of shots) writeBlocking(tx, { sceneId: toId, shotId, objectId }, { hidden: false });
    }
    const { groundColor, sunAngle } = tx.get(INDEX, fromId);
    changeScene(tx, toId, { groundColor, sunAngle });
    return pieces.length;
}

function removeSet(tx, sceneId) {
    const blockings = tx.list(sceneId, 'blocking');
    const heldIds = new Set(blockings.filter(({ state }) => state.heldBy).map(({ objectId }) => objectId));
    const pieces = tx.list(sceneId, 'object').filter((object) => isSetPiece(object) && !heldIds.has(object.id));
    pieces.forEach((piece) => tx.remove(piece));
    blockings.filter(({ objectId }) => !tx.get(sceneId, objectId)).forEach((blocking) => tx.remove(blocking));
}
