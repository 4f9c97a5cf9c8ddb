import { INDEX, blockingId, newId } from './ids.js';
import { BLOCKING_FIELDS } from './records/setRecords.js';
import { shotsOf } from './selectors.js';
import { changeSetup } from './setupEdits.js';
import { writeBlocking } from './shotEdits.js';
import { isBlocked, liveTake, objectInTake, pickFields, setupOf } from './take.js';

const PLACEMENT_FIELDS = ['position', 'rotation', 'scale'];
const AT_ORIGIN = { position: [0, 0, 0], rotation: [0, 0, 0], scale: [1, 1, 1] };

/** Puts an object in the set, outside any shot's blocking. */
export const putObject = (tx, sceneId, fields) =>
    tx.put({ ...AT_ORIGIN, ...fields, id: newId(), type: 'object', sceneId });

/** Adds an object where a person is working. An actor or light joins their setup, and no stored shot. */
export function addObject(tx, cursor, fields) {
    const object = putObject(tx, cursor.sceneId, fields);
    if (isBlocked(object)) changeSetup(tx, cursor, { blocking: { [object.id]: { hidden: false } } });
    return object;
}

/** Blocking goes to the live setup; the rest changes the set, and so every shot. A linked look changes the cast member. */
export function changeObject(tx, cursor, objectId, changes) {
    const object = tx.get(cursor.sceneId, objectId);
    // It can be deleted, here or on another device, while a change to it is still being made.
    if (!object) return;
    const blocking = pickFields(changes, isBlocked({ ...object, ...changes }) ? BLOCKING_FIELDS : ['hidden']);
    const shared = Object.fromEntries(Object.entries(changes).filter(([field]) => !(field in blocking)));
    const { castMemberId } = tx.update(object, shared);
    const member = castMemberId && tx.get(INDEX, castMemberId);
    if (member) tx.update(member, pickFields(shared, ['name', 'look']));
    if (Object.keys(blocking).length) changeSetup(tx, cursor, { blocking: { [objectId]: blocking } });
}

/** `changes` holds each object's changes by its id. */
export function changeObjects(tx, cursor, changes) {
    for (const [objectId, change] of Object.entries(changes)) changeObject(tx, cursor, objectId, change);
}

/** Copies objects as the live take shows them, `[x, z]` metres away, and returns the new records. */
export function duplicateObjects(tx, cursor, objectIds, [x, z]) {
    const take = liveTake(tx.parts, cursor);
    return objectIds.map((objectId) => {
        const { asset: _asset, position, ...fields } = objectInTake(take, objectId);
        const unset = { hidden: undefined, locked: undefined, heldBy: undefined, endMark: undefined };
        return addObject(tx, cursor, {
            ...fields,
            ...unset,
            position: [position[0] + x, position[1], position[2] + z],
        });
    });
}

/** How many stored shots show any of these set pieces. */
export function countShotsShowing(parts, sceneId, objectIds) {
    const shows = (shot, objectId) => !parts[sceneId][blockingId(shot.id, objectId)]?.state.hidden;
    return shotsOf(parts, sceneId).filter((shot) => objectIds.some((objectId) => shows(shot, objectId))).length;
}

/** "Only this shot": a set piece goes back to `earlier` in every other shot, and moves between shots from now on. */
export function keepChangeToShot(tx, cursor, objectId, earlier) {
    const object = tx.get(cursor.sceneId, objectId);
    const { shotId } = liveTake(tx.parts, cursor);
    if (!object || !shotId) return;
    tx.update(object, { ...pickFields(earlier, PLACEMENT_FIELDS), moves: true });
    writeBlocking(tx, { sceneId: cursor.sceneId, shotId, objectId }, pickFields(object, PLACEMENT_FIELDS));
}

/** Turning "Moves between shots" off leaves the prop, in every shot, where it stands now. */
export function setMovesBetweenShots(tx, cursor, objectId, moves) {
    const { sceneId } = cursor;
    const live = objectInTake(liveTake(tx.parts, cursor), objectId);
    const standing = { ...pickFields(live, PLACEMENT_FIELDS), heldBy: undefined, endMark: undefined };
    tx.update(tx.get(sceneId, objectId), { ...(!moves && standing), moves });
    if (moves) return;
    for (const blocking of tx.list(sceneId, 'blocking').filter((record) => record.objectId === objectId)) {
        if (blocking.state.hidden) tx.update(blocking, { state: { hidden: true } });
        else tx.remove(blocking);
    }
    dropFromSetup(tx, cursor, objectId);
    changeSetup(tx, cursor, { blocking: { [objectId]: { hidden: Boolean(live.hidden) } } });
}

function dropFromSetup(tx, cursor, objectId) {
    const setup = setupOf(tx.parts, cursor);
    if (!setup?.blocking[objectId]) return;
    const { [objectId]: _dropped, ...blocking } = setup.blocking;
    tx.update(setup, { blocking });
    changeSetup(tx, cursor, {});
}

export function deleteFromShot(tx, cursor, objectId) {
    const { shotId } = liveTake(tx.parts, cursor);
    if (!shotId) return deleteFromScene(tx, cursor, objectId);
    writeBlocking(tx, { sceneId: cursor.sceneId, shotId, objectId }, { hidden: true });
    dropFromSetup(tx, cursor, objectId);
}

export function deleteFromScene(tx, cursor, objectId) {
    for (const blocking of tx.list(cursor.sceneId, 'blocking')) {
        if (blocking.objectId === objectId) tx.remove(blocking);
    }
    dropFromSetup(tx, cursor, objectId);
    tx.remove(tx.get(cursor.sceneId, objectId));
}
