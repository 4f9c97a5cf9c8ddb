import isEqual from 'fast-deep-equal';
import { blockingId, setupId } from './ids.js';
import { DETAIL_FIELDS } from './records/shotRecords.js';
import { addShot, blockingOfTake, changeShot, removeShotRecords, sortedShots, writeBlocking } from './shotEdits.js';
import { DEFAULT_DETAILS, liveTake, objectInTake, pickFields, setupOf, shotTake } from './take.js';

// A flag that was never set is the same as one that was cleared.
const isSameValue = (a, b) => isEqual(a, b) || (!a && b === undefined && a !== 0);

const differences = (values, base) =>
    Object.fromEntries(Object.entries(values).filter(([field, value]) => !isSameValue(value, base[field])));

const isEmpty = (values) => Object.keys(values).length === 0;

/** Keeps only what differs from the shot underneath, and no record at all if nothing does. */
function writeSetup(tx, { sceneId, personId }, shotId, shotValues, blockingValues) {
    const base = shotTake(tx.parts, sceneId, shotId);
    const shot = differences(shotValues, base.camera);
    const blocking = {};
    for (const [objectId, state] of Object.entries(blockingValues)) {
        const object = objectInTake(base, objectId);
        if (!object) continue;
        // An actor who is absent from the shot comes in with any blocking, unless it says otherwise.
        const isAbsent = object.hidden && !tx.get(sceneId, blockingId(shotId, objectId));
        if (isAbsent && state.hidden) continue;
        const changed = differences(isAbsent ? { ...state, hidden: false } : state, object);
        if (!isEmpty(changed)) blocking[objectId] = changed;
    }
    const setup = { id: setupId(sceneId, personId), type: 'setup', sceneId, personId, shotId: base.shotId };
    if (isEmpty(shot) && isEmpty(blocking)) tx.remove(setup);
    else tx.put({ ...setup, shot, blocking });
}

/** `shot` holds camera fields and `blocking` states by object id. No stored shot changes. */
export function changeSetup(tx, cursor, { shot = {}, blocking = {} }) {
    const setup = setupOf(tx.parts, cursor) ?? { shotId: cursor.shotId, shot: {}, blocking: {} };
    const merged = { ...setup.blocking };
    for (const [objectId, state] of Object.entries(blocking)) merged[objectId] = { ...merged[objectId], ...state };
    writeSetup(tx, cursor, setup.shotId, { ...setup.shot, ...shot }, merged);
}

/** Notes, duration, size label and lines: the shot's own while the setup is unchanged, and the setup's otherwise. */
export function changeShotDetails(tx, cursor, details) {
    const isOnStoredShot = !setupOf(tx.parts, cursor) && tx.get(cursor.sceneId, cursor.shotId);
    if (isOnStoredShot) changeShot(tx, cursor.sceneId, cursor.shotId, details);
    else changeSetup(tx, cursor, { shot: details });
}

/** Stores the live setup after the current shot, and returns the new shot's record. */
export function newShot(tx, cursor) {
    const setup = setupOf(tx.parts, cursor);
    const take = liveTake(tx.parts, cursor);
    const blocking = blockingOfTake(take);
    // An end mark is part of one shot's move, like the end camera.
    for (const [objectId, state] of Object.entries(blocking)) {
        if (!setup?.blocking[objectId]?.endMark) delete state.endMark;
    }
    const camera = { ...take.camera, ...DEFAULT_DETAILS, ...pickFields(setup?.shot ?? {}, DETAIL_FIELDS) };
    if (setup) tx.remove(setup);
    return addShot(tx, cursor.sceneId, { camera, blocking, afterShotId: take.shotId });
}

/**
 * Writes what changed to the setup's own shot. A `reach` of 'following' or 'all' also copies
 * the changed blocking, never the camera, to those shots.
 */
export function updateShot(tx, cursor, reach = 'this') {
    const { sceneId } = cursor;
    const setup = setupOf(tx.parts, cursor);
    const shots = sortedShots(tx, sceneId);
    const index = shots.findIndex(({ id }) => id === setup?.shotId);
    if (index < 0) return;
    const liveBlocking = blockingOfTake(liveTake(tx.parts, cursor));
    const reached = { this: [shots[index]], following: shots.slice(index), all: shots }[reach];
    for (const [objectId, changed] of Object.entries(setup.blocking)) {
        if (!tx.get(sceneId, objectId)) continue;
        // An end mark belongs to its own shot's move, and is never copied.
        const isOnlyAMark = Object.keys(changed).every((field) => field === 'endMark');
        for (const { id: shotId } of isOnlyAMark ? [shots[index]] : reached) {
            const isRemembered = tx.get(sceneId, blockingId(shotId, objectId));
            const state = { ...(!isRemembered && liveBlocking[objectId]), ...changed };
            if (shotId !== setup.shotId) delete state.endMark;
            writeBlocking(tx, { sceneId, shotId, objectId }, state);
        }
    }
    changeShot(tx, sceneId, setup.shotId, setup.shot);
    tx.remove(setup);
}

export function discardSetup(tx, cursor) {
    const setup = setupOf(tx.parts, cursor);
    if (setup) tx.remove(setup);
}

/** Returns the id of the shot to look at next. A setup that rested on the shot, or the last shot's picture, stays live. */
export function deleteShot(tx, cursor, shotId) {
    const shots = sortedShots(tx, cursor.sceneId);
    const index = shots.findIndex(({ id }) => id === shotId);
    const neighbourId = (shots[index - 1] ?? shots[index + 1])?.id ?? null;
    const live = liveTake(tx.parts, cursor);
    const keepsLiveTake = live.shotId === shotId && (setupOf(tx.parts, cursor) || !neighbourId);
    removeShotRecords(tx, cursor.sceneId, shotId);
    if (keepsLiveTake) {
        const { notes, lineIds } = DEFAULT_DETAILS;
        writeSetup(tx, cursor, neighbourId, { ...live.camera, notes, lineIds }, blockingOfTake(live));
    }
    return live.shotId === shotId ? neighbourId : live.shotId;
}
