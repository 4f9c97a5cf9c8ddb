import isEqual from 'fast-deep-equal';
import { linesOf, scenesOf, shotsOf } from '../project/selectors.js';
import { createPace } from './pace.js';
import Pairing from './Pairing.js';
import { shout, wordsOf } from './words.js';

// Programs restyle quotes and dashes on export, which changes no words.
const wording = (text = '') =>
    text
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .replace(/--|[–—]/g, '-')
        .replace(/…/g, '...');
const lineKey = ({ speaker = '', extension = '', parenthetical = '', text }) =>
    wording(`${speaker}|${extension}|${parenthetical}|${text}`);
const wordPairsOf = ({ lines }) =>
    lines.flatMap(({ text }) => wordsOf(wording(text)).map((word, place, words) => `${words[place - 1]} ${word}`));

/**
 * The revised lines with the ids of the lines that they continue (none for a new line), and the ids of the earlier
 * lines that were reworded or removed.
 */
function reviseLines(earlier, revised) {
    const earlierKeys = new Set(earlier.map(lineKey));
    const lastingKeys = new Set(revised.map(lineKey).filter((key) => earlierKeys.has(key)));
    const wordsIfReworded = (line) =>
        lastingKeys.has(lineKey(line)) ? [] : wordsOf(line.text).map((word) => `${line.speaker} ${word}`);
    // Reworded lines are paired early, since they too show where each of several "Yes." belongs.
    const pairing = new Pairing(earlier, revised)
        .byLikeness(wordsIfReworded, { least: 0.5 })
        .byIdentity(lineKey)
        .byKey(({ text }) => text, { uniqueOnly: true })
        .byKeyInPlace(({ kind, speaker }) => speaker ?? kind);
    const isChanged = (line) => !pairing.partnerOf(line) || lineKey(line) !== lineKey(pairing.partnerOf(line));
    return {
        lines: revised.map((line) => ({ ...line, id: pairing.partnerOf(line)?.id })),
        changedIds: new Set(earlier.filter(isChanged).map(({ id }) => id)),
    };
}

export const shotsCovering = (shots, lineIds) => shots.filter((shot) => shot.lineIds.some((id) => lineIds.has(id)));

/** The longest run of `items`, not necessarily adjacent, whose ranks rise. */
function longestRise(items, rankOf) {
    const tails = [];
    for (const item of items) {
        let [low, high] = [0, tails.length];
        while (low < high) {
            const middle = (low + high) >> 1;
            if (rankOf(tails[middle].item) < rankOf(item)) low = middle + 1;
            else high = middle;
        }
        tails[low] = { item, previous: tails[low - 1] };
    }
    const rise = new Set();
    for (let link = tails.at(-1); link; link = link.previous) rise.add(link.item);
    return rise;
}

function pairScenes(earlier, revised) {
    const sameNumber = (a, b) => a.number !== '' && a.number === b.number;
    const bonus = (a, b) => 0.25 * (a.title === b.title) + 0.15 * sameNumber(a, b);
    const numberedTitle = ({ number, title }) => (number ? `${number} ${title}` : null);
    // A scene made by hand has no text to compare, so its heading is enough.
    const emptyOrRevised = ({ title, lines, id }) => (title && (!id || lines.length === 0) ? title : null);
    return new Pairing(earlier, revised)
        .byIdentity(({ title, text }) => `${title}\n${text}`)
        .byLikeness(wordPairsOf, { least: 0.4, bonus })
        .byKey(numberedTitle)
        .byKeyInPlace(({ title }) => title)
        .byKey(emptyOrRevised, { uniqueOnly: true });
}

const comparable = (scene) => ({
    ...scene,
    title: wording(shout(scene.heading)),
    text: scene.lines.map(lineKey).join('\n'),
});

const isInScript = ({ scriptIndex }) => scriptIndex !== null;

const hasSameLines = (earlier, revised) =>
    earlier.length === revised.length &&
    earlier.every((line, place) => isEqual(line, { ...revised[place], id: line.id }));

async function mapInSlices(items, change) {
    const pace = createPace();
    const results = [];
    for (const item of items) {
        if (pace.isDue()) await pace.pause();
        results.push(await change(item));
    }
    return results;
}

/**
 * What importing `screenplay` as a revision would do. `scenes` has an entry for each of its scenes, whose `sceneId` is
 * null if the scene is new, and whose `newText` is reviseLines' answer if its lines differ at all. `cut` has the
 * project's scenes that it no longer holds. `withScenes` is the session's, and is given one scene at a time.
 */
export async function planRevision(parts, screenplay, withScenes = (_, work) => work(parts)) {
    const stored = await mapInSlices(scenesOf(parts), (scene) =>
        withScenes([scene.id], (loaded) =>
            comparable({ ...scene, lines: linesOf(loaded, scene.id), shots: shotsOf(loaded, scene.id) }),
        ),
    );
    const scripted = stored.filter(isInScript).sort((a, b) => a.scriptIndex - b.scriptIndex);
    const revised = await mapInSlices(screenplay.scenes, comparable);
    const pairing = pairScenes([...scripted, ...stored.filter((scene) => !isInScript(scene))], revised);
    // Moves are judged against the earlier script, so that an order which the person chose is not undone.
    const kept = revised.map((scene) => pairing.partnerOf(scene)).filter((scene) => scene && isInScript(scene));
    const unmoved = longestRise(kept, ({ scriptIndex }) => scriptIndex);

    const entryFor = (scene) => {
        const { scriptIndex } = scene;
        const earlier = pairing.partnerOf(scene);
        if (!earlier) return { scriptIndex, sceneId: null };
        const newText = hasSameLines(earlier.lines, scene.lines) ? null : reviseLines(earlier.lines, scene.lines);
        return {
            scriptIndex,
            sceneId: earlier.id,
            staysInPlace: unmoved.has(earlier),
            isMoved: isInScript(earlier) && !unmoved.has(earlier),
            isRestored: earlier.omitted && !isInScript(earlier),
            isRewritten: earlier.text !== scene.text,
            newText,
            earlierHeading: earlier.title === scene.title ? null : earlier.heading,
            flaggedShotCount: newText ? shotsCovering(earlier.shots, newText.changedIds).length : 0,
        };
    };
    const cut = scripted.filter((scene) => !pairing.partnerOf(scene));
    return {
        scenes: await mapInSlices(revised, entryFor),
        cut: cut.map(({ id, displayNumber, heading }) => ({ sceneId: id, displayNumber, heading })),
        // With so little in common, this is more likely another episode than another draft.
        isAnotherScript: kept.length * 5 < Math.min(scripted.length, revised.length),
    };
}
