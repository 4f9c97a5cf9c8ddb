import { frameSubject } from '../camera/framing.js';
import { castOf, linesOf, shotsOf } from '../project/selectors.js';
import { changeSetup, newShot } from '../project/setupEdits.js';
import { changeShot, moveShot } from '../project/shotEdits.js';
import { DEFAULT_DETAILS, liveTake, setupOf } from '../project/take.js';
import { suggestedDuration } from './duration.js';
import { castLookup, isUnseen, speakerKey } from './speakers.js';

/** A Map from a line's id to the places, among `shots`, of those that cover it. */
export function shotPlacesByLine(shots) {
    const places = new Map();
    shots.forEach(({ lineIds }, place) => lineIds.forEach((id) => places.set(id, [...(places.get(id) ?? []), place])));
    return places;
}

/** Nobody shoots a transition. */
export const needsShot = ({ kind }) => kind !== 'transition';

const isSpokenOnScreen = (line) => line?.kind === 'dialogue' && !isUnseen(line);

/** The characters on the set who say a line. */
function speakersOnSet(take, cast, line) {
    if (!isSpokenOnScreen(line)) return [];
    const memberIds = castLookup(cast)(line.speaker).map(({ id }) => id);
    const says = ({ castMemberId, name }) =>
        memberIds.includes(castMemberId) || speakerKey(name) === speakerKey(line.speaker);
    return take.objects.filter((object) => object.kind === 'character' && says(object));
}

/** A camera on whoever says the line, on the side of their partner where the camera is now. Null if they are absent. */
function frameSpeaker(take, cast, lines, place) {
    const speakers = speakersOnSet(take, cast, lines[place]);
    if (speakers.length === 0) return null;
    const how = { sideOf: take.camera.camPosition, chooseLens: true };
    if (speakers.length > 1)
        return frameSubject(take, { ...how, framing: 'group', objectIds: speakers.map(({ id }) => id) });
    const partner = [place - 1, place + 1, place - 2, place + 2]
        .flatMap((near) => speakersOnSet(take, cast, lines[near]))
        .find(({ id }) => id !== speakers[0].id);
    const objectIds = [speakers[0], partner].filter(Boolean).map(({ id }) => id);
    return frameSubject(take, { ...how, framing: 'single', size: 'mediumCloseUp', objectIds });
}

/**
 * Stores the live setup as a shot of one line, in the order of the script, and returns `{ shot, isSpeakerAbsent }`.
 * The camera turns to the speaker, unless the person has just placed it themselves.
 */
export function newShotForLine(tx, cursor, lineId) {
    const { sceneId } = cursor;
    const lines = linesOf(tx.parts, sceneId);
    const place = lines.findIndex(({ id }) => id === lineId);
    const changed = setupOf(tx.parts, cursor)?.shot ?? {};
    const isPlaced = Boolean(changed.camPosition || changed.camRotation);
    const camera = isPlaced ? null : frameSpeaker(liveTake(tx.parts, cursor), castOf(tx.parts), lines, place);
    if (camera) changeSetup(tx, cursor, { shot: camera });

    const laterIds = new Set(lines.slice(place + 1).map(({ id }) => id));
    const shots = shotsOf(tx.parts, sceneId);
    const firstLater = shots.findIndex(({ lineIds }) => laterIds.has(lineIds[0]));
    const { id } = newShot(tx, cursor);
    moveShot(tx, sceneId, id, firstLater < 0 ? shots.length : firstLater);
    const shot = changeShot(tx, sceneId, id, { lineIds: [lineId], durationSec: suggestedDuration([lines[place]]) });
    return { shot, isSpeakerAbsent: !isPlaced && !camera && isSpokenOnScreen(lines[place]) };
}

/** Adds a line to the shot being looked at, or takes it out. The duration follows, unless the person set their own. */
export function toggleLineInShot(tx, cursor, lineId) {
    const { shotId } = liveTake(tx.parts, cursor);
    const { lineIds, durationSec } = tx.get(cursor.sceneId, shotId);
    const lines = linesOf(tx.parts, cursor.sceneId);
    const before = lines.filter(({ id }) => lineIds.includes(id));
    const after = lines.filter(({ id }) => lineIds.includes(id) !== (id === lineId));
    const suggestion = (covered) => (covered.length ? suggestedDuration(covered) : DEFAULT_DETAILS.durationSec);
    changeShot(tx, cursor.sceneId, shotId, {
        lineIds: after.map(({ id }) => id),
        durationSec: durationSec === suggestion(before) ? suggestion(after) : durationSec,
    });
}
