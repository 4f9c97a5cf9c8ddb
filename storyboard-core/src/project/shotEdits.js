import { SENSORS } from '../camera/lens.js';
import { zoom } from '../camera/operate.js';
import { blockingId, newId } from './ids.js';
import { claimOrderKeys, moveInOrder, sortedByOrder } from './order.js';
import { BLOCKING_FIELDS } from './records/setRecords.js';
import { isBlocked, pickFields, shotTake } from './take.js';

export const sortedShots = (tx, sceneId) => sortedByOrder(tx.list(sceneId, 'shot'));

/** What a shot has to remember to show the take's objects again, by object id. */
export function blockingOfTake(take) {
    const shown = take.objects.filter(isBlocked).map((object) => [object.id, pickFields(object, BLOCKING_FIELDS)]);
    const hidden = take.hiddenObjects.map((object) => [
        object.id,
        isBlocked(object) ? pickFields(object, BLOCKING_FIELDS) : { hidden: true },
    ]);
    return Object.fromEntries([...shown, ...hidden]);
}

/** Lays `state` over what the shot remembers of one object. */
export function writeBlocking(tx, { sceneId, shotId, objectId }, state) {
    const id = blockingId(shotId, objectId);
    tx.put({ id, type: 'blocking', sceneId, shotId, objectId, state: { ...tx.get(sceneId, id)?.state, ...state } });
}

/** Stores a shot after `afterShotId`, or at the end, and returns its record. */
export function addShot(tx, sceneId, { camera, blocking, afterShotId }) {
    const shots = sortedShots(tx, sceneId);
    const index = shots.findIndex(({ id }) => id === afterShotId) + 1 || shots.length;
    const [order] = claimOrderKeys(tx, shots, index);
    const shot = tx.put({ ...camera, id: newId(), type: 'shot', sceneId, order });
    for (const [objectId, state] of Object.entries(blocking)) {
        writeBlocking(tx, { sceneId, shotId: shot.id, objectId }, state);
    }
    return shot;
}

export function duplicateShot(tx, sceneId, shotId) {
    const take = shotTake(tx.parts, sceneId, shotId);
    return addShot(tx, sceneId, { camera: take.camera, blocking: blockingOfTake(take), afterShotId: shotId });
}

export const changeShot = (tx, sceneId, shotId, changes) => tx.update(tx.get(sceneId, shotId), changes);

export const moveShot = (tx, sceneId, shotId, toIndex) => moveInOrder(tx, sortedShots(tx, sceneId), shotId, toIndex);

export function removeShotRecords(tx, sceneId, shotId) {
    for (const blocking of tx.list(sceneId, 'blocking')) {
        if (blocking.shotId === shotId) tx.remove(blocking);
    }
    tx.remove(tx.get(sceneId, shotId));
}

/** Gives every shot of a scene a sensor and a ratio. With `keepsFraming`, focal lengths change to match the sensor. */
export function applyFormat(tx, sceneId, { sensor, aspect, keepsFraming }) {
    for (const shot of tx.list(sceneId, 'shot')) {
        const factor = keepsFraming ? SENSORS[sensor].widthMm / SENSORS[shot.sensor].widthMm : 1;
        const move = shot.move && zoom(shot.move, factor);
        tx.update(shot, { sensor, aspect, focalMm: zoom(shot, factor).focalMm, move });
    }
}
