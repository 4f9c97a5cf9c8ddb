import { INDEX, PROJECT_RECORD_ID, scriptId } from './ids.js';
import { sceneNumbers, shotNumber } from './numbering.js';
import { sortedByOrder } from './order.js';
import { recordsOfType } from './records.js';

/** Parts are immutable, so what is derived from one holds for as long as it lives. */
export function cachedByPart(derive) {
    const cache = new WeakMap();
    return (part) => {
        if (!cache.has(part)) cache.set(part, derive(part));
        return cache.get(part);
    };
}

const byName = (records) => records.sort((a, b) => (a.name < b.name ? -1 : Number(a.name > b.name)));

const numberedScenes = cachedByPart((index) => {
    const scenes = sortedByOrder(recordsOfType(index, 'scene'));
    const numbers = sceneNumbers(scenes);
    const list = scenes.map((scene, place) => ({ ...scene, displayNumber: numbers[place] }));
    return { list, byId: new Map(list.map((scene) => [scene.id, scene])) };
});
const castIn = cachedByPart((index) => byName(recordsOfType(index, 'castMember')));
const assetsIn = cachedByPart((index) => byName(recordsOfType(index, 'asset')));
const posesIn = cachedByPart((index) => byName(recordsOfType(index, 'pose')));
const shotsIn = cachedByPart((part) => sortedByOrder(recordsOfType(part, 'shot')));
// By id, so that every device builds a scene in the same order.
const objectsIn = cachedByPart((part) => recordsOfType(part, 'object').sort((a, b) => (a.id < b.id ? -1 : 1)));

const NO_LINES = [];

export const projectOf = (parts) => parts[INDEX][PROJECT_RECORD_ID];
/** In order, each with its `displayNumber`. */
export const scenesOf = (parts) => numberedScenes(parts[INDEX]).list;
export const sceneOf = (parts, sceneId) => numberedScenes(parts[INDEX]).byId.get(sceneId);
export const castOf = (parts) => castIn(parts[INDEX]);
export const assetsOf = (parts) => assetsIn(parts[INDEX]);
export const savedPosesOf = (parts) => posesIn(parts[INDEX]);
export const shotsOf = (parts, sceneId) => shotsIn(parts[sceneId]);
export const objectsOf = (parts, sceneId) => objectsIn(parts[sceneId]);
export const linesOf = (parts, sceneId) => parts[sceneId][scriptId(sceneId)]?.lines ?? NO_LINES;

export function shotNumberOf(parts, sceneId, shotId) {
    const index = shotsOf(parts, sceneId).findIndex(({ id }) => id === shotId);
    return index < 0 ? null : shotNumber(sceneOf(parts, sceneId).displayNumber, index);
}
