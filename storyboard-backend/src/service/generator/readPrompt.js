import { PROPS, SHAPES } from 'storyboard-core/catalogue/props.js';
import { phraseOf, wordsOf } from 'storyboard-core/catalogue/props/search.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { DESCRIBERS, FILLERS, LINKS } from './vocabulary.js';

const THINGS = [...PROPS, ...SHAPES];
// A thing's own name wins over another's synonym.
const BY_PHRASE = new Map([
    ...THINGS.toReversed().flatMap((prop) => prop.words.map((word) => [phraseOf(word), prop])),
    ...THINGS.map((prop) => [phraseOf(prop.name), prop]),
]);

const describes = (word) => Object.values(DESCRIBERS).some((known) => known.has(word));

/** The longest name that starts before `before` and ends at `end`. */
function nameEndingAt(words, end, before) {
    for (let start = 0; start < Math.min(end, before); start++) {
        const prop = BY_PHRASE.get(phraseOf(words.slice(start, end).join(' ')));
        if (prop) return { prop, start, end };
    }
    return null;
}

/** Only the head of the phrase is the thing, so that "a stone octopus" makes no stone. */
function findThing(words) {
    const link = [...words, 'of'].findIndex((word) => LINKS.has(word));
    // A name may hold a link, as "chest of drawers" does.
    for (let end = Math.min(words.length, link + 2); end > 0; end--) {
        const found = nameEndingAt(words, end, link);
        if (found) return found;
        if (end <= link && !describes(words[end - 1]) && !FILLERS.has(words[end - 1])) break;
    }
    throw new Refusal(
        'This generator has no shape for that. It restyles what the prop library has: try “a tall rusty blue locker”.',
    );
}

/** What a prompt asks for: `{ prop, name, ignored, size, wear, shade, color, material }`. The first word of a kind wins. */
export function readPrompt(prompt) {
    const words = wordsOf(prompt.normalize('NFD').replace(/\p{M}/gu, ''));
    const { prop, start, end } = findThing(words);
    const others = [...words.slice(0, start), ...words.slice(end)];
    const chosen = Object.entries(DESCRIBERS)
        .map(([kind, known]) => ({ kind, known, word: others.find((word) => known.has(word)) }))
        .filter(({ word }) => word);
    const used = chosen.map(({ word }) => word);
    const name = [...used, prop.name.toLowerCase()].join(' ');
    return {
        ...Object.fromEntries(chosen.map(({ kind, known, word }) => [kind, known.get(word)])),
        prop,
        name: name[0].toUpperCase() + name.slice(1),
        ignored: [...new Set(others)].filter((word) => !used.includes(word) && !FILLERS.has(word) && !LINKS.has(word)),
    };
}
