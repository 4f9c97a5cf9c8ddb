import MurmurHash3 from 'imurmurhash';
import { pickFields } from 'storyboard-core/project/take.js';

/** Raise this when a release draws the same take differently. */
const LOOK_VERSION = 2;
const CAMERA_SHOWN = ['camPosition', 'camRotation', 'sensor', 'focalMm', 'aspect', 'fStop', 'focusM', 'focusObjectId'];
const NOT_SHOWN = ['name', 'locked', 'moves', 'endMark', 'castMemberId', 'hidden', 'sceneId', 'asset'];

/** 64 bits, from two seeds. SHA-256 would cost a phone a frame for each picture. */
export function keyOf(value) {
    const text = JSON.stringify([LOOK_VERSION, value]);
    return [1, 2].map((seed) => MurmurHash3(text, seed).result().toString(36)).join('-');
}

const keys = new WeakMap();

function remembered(source, derive) {
    if (!keys.has(source)) keys.set(source, keyOf(derive()));
    return keys.get(source);
}

const shownFields = (object) =>
    Object.keys(object)
        .filter((field) => !NOT_SHOWN.includes(field))
        .sort()
        .map((field) => [field, object[field]]);

/** Equal for takes that give the same picture, whatever their notes, names or duration. */
export const takeKey = (take) =>
    remembered(take, () => [
        pickFields(take.camera, CAMERA_SHOWN),
        // The subject decides which walls drop away.
        take.camera.subject?.objectIds,
        take.backdrop?.id,
        take.scene,
        take.objects.map((object) => remembered(object, () => shownFields(object))),
    ]);
