import { rotationTowards } from '../camera/view.js';
import { poseById, seatCharacter } from '../catalogue/figures.js';
import { objectsOfSet } from '../catalogue/sets.js';
import { INDEX } from '../project/ids.js';
import { deleteFromScene, putObject } from '../project/objectEdits.js';
import { changeScene } from '../project/sceneEdits.js';
import { changeSetup } from '../project/setupEdits.js';
import { blockingOfTake, sortedShots, writeBlocking } from '../project/shotEdits.js';
import { setupOf, shotTake } from '../project/take.js';
import { covers } from './footprint.js';
import { isClearSpot, seatMarks, standingMarks } from './marks.js';

/** Leaves out the furniture in which an actor stands, and whatever is on it. */
function clearOf(actors, pieces) {
    const isProp = ({ kind }) => kind === 'prop';
    const inTheWay = pieces.filter(
        (piece) => isProp(piece) && actors.some(({ position }) => !isClearSpot([piece], position)),
    );
    return pieces.filter((piece) => !isProp(piece) || !inTheWay.some((gone) => covers(gone, piece.position)));
}

/** Puts a ready-made set in a scene as ordinary objects, round any `actors` who must stay put, and returns them. */
export function putSet(tx, sceneId, set, actors = []) {
    const { timeOfDay, groundColor } = tx.get(INDEX, sceneId);
    changeScene(tx, sceneId, { groundColor: groundColor ?? set.ground ?? null });
    return clearOf(actors, objectsOfSet(set, timeOfDay)).map((fields) => putObject(tx, sceneId, fields));
}

const SEAT_KINDS = { sitting: 'sit', lying: 'lie' };

const actorsAmong = (objects) => objects.filter(({ kind }) => kind === 'character');
const isResting = ({ poseId }) => poseById(poseId).group in SEAT_KINDS;

/** From the open side of the acting area, and inside the room if there is one. */
export function establishingCamera({ room }) {
    const camPosition = [0.5, 1.5, room ? Math.min(5, room.size[1] / 2 - 0.25) : 6];
    return { camPosition, camRotation: rotationTowards(camPosition, [0, 1.2, -0.5]), focalMm: room ? 18 : 24 };
}

export const isPartOfSet = ({ kind, heldBy }) => kind !== 'character' && !heldBy;

/** Marks in the new set for those actors whom it would leave inside a piece, outside its walls or sitting on air. */
function reblocked(actors, setObjects) {
    const staysPut = (actor) => !isResting(actor) && isClearSpot(setObjects, actor.position);
    const displaced = actors.filter((actor) => !staysPut(actor));
    const marks = standingMarks([...setObjects, ...actors.filter(staysPut)], displaced.length);
    const seats = seatMarks(setObjects);
    const placeOf = (actor, index) => {
        const at = seats.findIndex(({ kind }) => kind === SEAT_KINDS[poseById(actor.poseId).group]);
        const [seat] = at < 0 ? [] : seats.splice(at, 1);
        return seat
            ? seatCharacter(actor, seat.prop, seat.index)
            : { ...marks[index], ...(isResting(actor) && { poseId: 'stand' }) };
    };
    return Object.fromEntries(displaced.map((actor, index) => [actor.id, placeOf(actor, index)]));
}

/**
 * Swaps everything but the actors for a ready-made set, whose lights come with it in every shot. Actors who are in its
 * way move to its marks. A scene with no shots yet also gets a camera that takes it in.
 */
export function replaceSet(tx, cursor, take, set) {
    const { sceneId } = cursor;
    for (const { id } of [...take.objects, ...take.hiddenObjects].filter(isPartOfSet)) deleteFromScene(tx, cursor, id);
    changeScene(tx, sceneId, { groundColor: null });
    const setObjects = putSet(tx, sceneId, set);
    const lights = blockingOfTake({ objects: setObjects.filter(({ kind }) => kind === 'light'), hiddenObjects: [] });
    const shots = sortedShots(tx, sceneId);
    for (const { id: shotId } of shots) {
        const { objects } = shotTake(tx.parts, sceneId, shotId);
        const moves = reblocked(actorsAmong(objects), setObjects);
        const moved = objects.filter(({ id }) => moves[id]).map((actor) => ({ ...actor, ...moves[actor.id] }));
        for (const [objectId, state] of Object.entries({
            ...lights,
            ...blockingOfTake({ objects: moved, hiddenObjects: [] }),
        })) {
            writeBlocking(tx, { sceneId, shotId, objectId }, state);
        }
    }
    // Without a setup, the live take is one of the shots above.
    if (shots.length && !setupOf(tx.parts, cursor)) return;
    changeSetup(tx, cursor, {
        blocking: reblocked(actorsAmong(take.objects), setObjects),
        shot: shots.length ? {} : establishingCamera(set),
    });
}
