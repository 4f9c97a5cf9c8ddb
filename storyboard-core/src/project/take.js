import { INDEX, blockingId, setupId } from './ids.js';
import { CAMERA_FIELDS, DETAIL_FIELDS } from './records/shotRecords.js';
import { objectsOf, projectOf } from './selectors.js';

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

function resolveObject(parts, object, shot, setup) {
    const stored = shot && parts[object.sceneId][blockingId(shot.id, object.id)]?.state;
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
    const allObjects = objectsOf(parts, sceneId).map((object) => resolveObject(parts, object, shot, setup));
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

/** A take is everything that one picture shows. This is a stored shot's. */
export const shotTake = (parts, sceneId, shotId) => resolveTake(parts, sceneId, shotId, null);

/** A cursor is where a person is working: `{ sceneId, personId, shotId }`. */
export const setupOf = (parts, { sceneId, personId }) => parts[sceneId][setupId(sceneId, personId)];

/** The take that the editor shows: the person's setup if they have one, or else the shot they are looking at. */
export function liveTake(parts, cursor) {
    const setup = setupOf(parts, cursor);
    return resolveTake(parts, cursor.sceneId, setup ? setup.shotId : cursor.shotId, setup);
}

export const objectInTake = (take, objectId) =>
    take.objects.find(({ id }) => id === objectId) ?? take.hiddenObjects.find(({ id }) => id === objectId);
