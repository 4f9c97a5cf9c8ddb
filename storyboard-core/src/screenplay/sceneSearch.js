import { castOf, scenesOf, cachedByPart } from '../project/selectors.js';
import { INDEX } from '../project/ids.js';
import { locationsOf } from './heading.js';
import { castLookup } from './speakers.js';
import { groupedBy, plain } from './words.js';

export const NO_FILTER = { text: '', location: null, memberId: null, unboarded: false };

const cachedByIndex = (derive) => {
    const cached = cachedByPart((index) => derive({ [INDEX]: index }));
    return (parts) => cached(parts[INDEX]);
};

/** A Map from each scene's id to its location. */
const sceneLocations = cachedByIndex((parts) => {
    const scenes = scenesOf(parts);
    const locations = locationsOf(scenes.map(({ heading }) => heading));
    return new Map(scenes.map(({ id }, place) => [id, locations[place]]));
});

/** A Map from each scene's id to the cast members who speak in it. */
export const sceneCasts = cachedByIndex((parts) => {
    const membersFor = castLookup(castOf(parts));
    const speakers = new Set(scenesOf(parts).flatMap((scene) => scene.speakers));
    const bySpeaker = new Map([...speakers].map((speaker) => [speaker, membersFor(speaker)]));
    const castIn = (scene) => [...new Set(scene.speakers.flatMap((speaker) => bySpeaker.get(speaker)))];
    return new Map(scenesOf(parts).map((scene) => [scene.id, castIn(scene)]));
});

const searchTexts = cachedByIndex((parts) =>
    scenesOf(parts).map(({ heading, speakers }) => plain([heading, ...speakers].join(' '))),
);

/** Every word of `text` must be the scene's number, or occur in its heading or its speakers' names. */
export function filterScenes(parts, shotCounts, { text, location, memberId, unboarded }) {
    const words = plain(text).split(/\s+/).filter(Boolean);
    const hasWord = (scene, place, word) =>
        searchTexts(parts)[place].includes(word) || scene.displayNumber.toLowerCase().startsWith(word);
    return scenesOf(parts).filter(
        (scene, place) =>
            (!unboarded || !(scene.omitted || shotCounts[scene.id])) &&
            (!location || sceneLocations(parts).get(scene.id) === location) &&
            (!memberId ||
                sceneCasts(parts)
                    .get(scene.id)
                    .some(({ id }) => id === memberId)) &&
            words.every((word) => hasWord(scene, place, word)),
    );
}

const mostUsedFirst = (groups) =>
    [...groups]
        .map(([value, uses]) => ({ value, sceneCount: uses.length }))
        .sort((a, b) => b.sceneCount - a.sceneCount);

export const locationUses = (parts) =>
    mostUsedFirst(groupedBy([...sceneLocations(parts).values()].filter(Boolean), (location) => location));

export const castUses = (parts) => mostUsedFirst(groupedBy([...sceneCasts(parts).values()].flat(), (member) => member));

export function otherScenesAtLocation(parts, sceneId) {
    const location = sceneLocations(parts).get(sceneId);
    const scenes = location ? filterScenes(parts, {}, { ...NO_FILTER, location }) : [];
    return scenes.filter(({ id, omitted }) => id !== sceneId && !omitted);
}

/** Omitted scenes need no board, and are not counted. */
export function boardingProgress(scenes, shotCounts) {
    const counts = scenes.filter(({ omitted }) => !omitted).map(({ id }) => shotCounts[id] ?? 0);
    return {
        sceneCount: counts.length,
        boardedCount: counts.filter(Boolean).length,
        shotCount: counts.reduce((sum, count) => sum + count, 0),
    };
}
