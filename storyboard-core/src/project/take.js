import { groupedBy } from '../screenplay/words.js';
import { INDEX, setupId } from './ids.js';
import { recordsOfType } from './records.js';
import { CAMERA_FIELDS, DETAIL_FIELDS } from './records/shotRecords.js';
import { cachedByPart, objectsOf, projectOf } from './selectors.js';

export const DEFAULT_CAMERA = {
    camPosition: [0, 1.5, 5],
    camRotation: [-0.1, 0, 0],
    focalMm: 35,
    fStop: 2.8,
    focusM: null,
    focusObjectId: null,
    subject: null,
    backdropAssetId: null,
    arAnchored: false,
};

export const DEFAULT_DETAILS = {
    move: null,
    shotSize: '',
    durationSec: 3,
    notes: '',
    lineIds: [],
    linesChanged: false,
};

export const pickFields = (source, fields) =>
    Object.fromEntries(fields.filter((field) => source[field] !== undefined).map((field) => [field, source[field]]));

const isActorOrLight = ({ kind }) => kind === 'character' || kind === 'light';

/** Whether each shot remembers this object's place for itself. */
export const isBlocked = (object) => isActorOrLight(object) || Boolean(object.moves);

const blockingByShot = cachedByPart((part) => groupedBy(recordsOfType(part, 'blocking'), ({ shotId }) => shotId));

const blockingIn = (part, shotId) => blockingByShot(part).get(shotId) ?? [];

function resolveObject(parts, object, shot, stored, setup) {
    const live = setup?.blocking[object.id];
    const member = object.castMemberId && parts[INDEX][object.castMemberId];
    const asset = (object.kind === 'image' || object.kind === 'model') && parts[INDEX][object.assetId];
    const isAbsent = shot && isActorOrLight(object) && !stored && !live;
    if (!stored && !live && !member && !asset && !isAbsent) return object;
    return {
        ...object,
        ...stored,
        ...live,
        ...(member && { name: member.name, look: member.look }),
        ...(asset && { asset }),
        ...(isAbsent && { hidden: true }),
    };
}

function resolveTake(parts, sceneId, shotId, setup) {
    const shot = parts[sceneId][shotId];
    const { sensor, aspect } = projectOf(parts);
    const stored = shot ? pickFields(shot, [...CAMERA_FIELDS, ...DETAIL_FIELDS]) : null;
    const camera = { ...DEFAULT_CAMERA, ...DEFAULT_DETAILS, sensor, aspect, ...stored, ...setup?.shot };
    const states = new Map(blockingIn(parts[sceneId], shot?.id).map(({ objectId, state }) => [objectId, state]));
    const allObjects = objectsOf(parts, sceneId).map((object) =>
        resolveObject(parts, object, shot, states.get(object.id), setup),
    );
    const { timeOfDay, sunAngle, groundColor, styleId, styleIntensity } = parts[INDEX][sceneId];
    return {
        sceneId,
        shotId: shot?.id ?? null,
        camera,
        backdrop: parts[INDEX][camera.backdropAssetId] ?? null,
        scene: { timeOfDay, sunAngle, groundColor, styleId, styleIntensity },
        objects: allObjects.filter(({ hidden }) => !hidden),
        hiddenObjects: allObjects.filter(({ hidden }) => hidden),
    };
}

const lastTakes = new WeakMap();

const haveSameItems = (a, b) => a === b || (a.length === b.length && a.every((item, place) => item === b[place]));

/**
 * A take is everything that one picture shows. This is a stored shot's. It stays the same object until a record that
 * it comes from changes, so that an edit to one shot works nothing out again for the others.
 */
export function shotTake(parts, sceneId, shotId) {
    const shot = parts[sceneId][shotId];
    if (!shot) return resolveTake(parts, sceneId, shotId, null);
    const sources = [[parts[INDEX]], objectsOf(parts, sceneId), blockingIn(parts[sceneId], shotId)];
    const last = lastTakes.get(shot);
    const isSame = last?.sources.every((records, place) => haveSameItems(records, sources[place]));
    const take = isSame ? last.take : resolveTake(parts, sceneId, shotId, null);
    lastTakes.set(shot, { sources, take });
    return take;
}

/** A cursor is where a person is working: `{ sceneId, personId, shotId }`. */
export const setupOf = (parts, { sceneId, personId }) => parts[sceneId][setupId(sceneId, personId)];

/** The take that the editor shows: the person's setup if they have one, or else the shot they are looking at. */
export function liveTake(parts, cursor) {
    const setup = setupOf(parts, cursor);
    return resolveTake(parts, cursor.sceneId, setup ? setup.shotId : cursor.shotId, setup);
}

export const objectInTake = (take, objectId) =>
    take.objects.find(({ id }) => id === objectId) ?? take.hiddenObjects.find(({ id }) => id === objectId);
