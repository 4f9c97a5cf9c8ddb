import { phraseOf, stemOf } from './search.js';

const setOf = (words) => new Set(words.split(/\s+/));

// A word is taken as a thing only after one of these, which tells "she books it" from "her books".
const INTRODUCERS = setOf(`a an the his her their its my your our this these those another each every some several many
    few two three four five six seven eight nine ten dozen of with on in into onto under behind beside at from by near`);
// Adjectives may stand between, but these end the phrase: "the old man saw".
const BREAKS = setOf(`he she it they we i you him them us me who that which is are was were be been has have had do does
    did can will would could should may must to and or but as then not no so if when while up down out off away back
    man woman men women boy girl people children crowd police father mother`);
const MOST_ADJECTIVES = 2;
// "The man books it", "a guard bars the way": what follows shows that the word was a verb.
const OBJECTS = setOf('a an the his her their its my your our it him them me us himself herself themselves');
// Good for a search, but in a script these mostly mean something else.
const UNRELIABLE = setOf(`stand stage platform keep home building street road path water sea ocean river smoke fog pool
    fire stone drink food dinner breakfast lunch sign screen glass pan skip till store shop mill hide lodge stable tank
    jet ram bull monster bone blade horn report chart tablet speaker fan brush bar aisle trailer vehicle straw picture
    bureau safe key chest cross step swing slide wave crop scroll award needle mat trunk booth hotel peak palm cab
    counter column arch ruin rock plant ball target well shower saw temple`);
// These are props only as "a safe" or "the well"; "his chest" and "his palm" are not.
const ONLY_AFTER = {
    a: setOf(
        'safe key chest cross swing slide rock plant ball target well column arch glass fire sign counter booth tank drink saw temple',
    ),
    the: setOf('safe key well column arch glass fire counter bar booth ball rock shower temple'),
    his: setOf('key drink'),
    her: setOf('key drink'),
};
const IDIOMS = new RegExp(
    `\\b(${[
        'turns? the tables?',
        'by the book',
        '(a|one) (piece of cake|stone.s throw)',
        'kicks? the bucket',
        'hits? the (sack|hay)',
        'on the (fence|ball|rocks|house)',
        'elephant in the room',
        'cat out of the bag',
        'jumps? the gun',
        'out of the (blue|box)',
        'in the same boat',
        'under the gun',
        '(like|as) an? (\\w+ )?\\w+',
        '(the|a) (key|safe) (to|side|distance|place|moment)',
        'barrel of (a|the|his|her)',
        '(mountain|cloud|tower|curtain|bed|ball)s? of',
    ].join('|')})\\b`,
    'g',
);
// The first half of "stone-tipped" or "fire-breathing" names nothing.
const COMPOUND_ADJECTIVE = /\b[a-z]+-(?=[a-z]+(?:ed|ing)\b)/g;
const LONGEST_NAME = 3;

const isBreak = (word) => !word || BREAKS.has(word) || !/^[a-z]/.test(word);
// "The man hammers": an -s word after a bare noun is more likely its verb than a plural.
const looksPlural = (word) => /[^s]s$/.test(word);
const ADJECTIVES =
    /(ed|en|ing|y|ful|less|ous|al|ic)$|^(old|new|big|small|large|huge|long|tall|great|red|blue|black|white|dark|two|three)$/;

/** The word that introduces the thing at `start`, if one does. */
function introducerOf(words, start) {
    for (let at = start - 1; at >= start - 1 - MOST_ADJECTIVES && !isBreak(words[at]); at--) {
        if (INTRODUCERS.has(words[at]) || words[at].endsWith("'s")) return words[at];
        if (looksPlural(words[at]) || (looksPlural(words[start]) && !ADJECTIVES.test(words[at]))) return null;
    }
    return null;
}

function namesAThing(words, start, length) {
    const introducer = introducerOf(words, start);
    const [word, next] = [words[start], words[start + length]];
    if (length > 1) return Boolean(introducer) || !OBJECTS.has(next);
    if (!introducer || (introducer !== words[start - 1] && OBJECTS.has(next))) return false;
    return !UNRELIABLE.has(stemOf(word)) || Boolean(ONLY_AFTER[introducer.replace(/^an$/, 'a')]?.has(stemOf(word)));
}

/** Finds the props that a sentence names, in order of mention. It would rather miss one than invent one. */
export function mentionsIn(props) {
    let byPhrase;
    return (sentence) => {
        byPhrase ??= new Map([
            ...[...props].reverse().flatMap((prop) => prop.words.map((word) => [phraseOf(word), prop])),
            ...props.map((prop) => [phraseOf(prop.name), prop]),
        ]);
        const text = sentence.toLowerCase().replace(/’/g, "'").replace(IDIOMS, '.').replace(COMPOUND_ADJECTIVE, '');
        const words = text.match(/[a-z]+(?:'[a-z]+)?|[.,;:!?()]|--/g) ?? [];
        const propAt = (start, length) => {
            const run = words.slice(start, start + length);
            return (
                run.length === length &&
                run.every((word) => /^[a-z]/.test(word)) &&
                byPhrase.get(phraseOf(run.join(' ')))
            );
        };
        const found = new Set();
        for (let start = 0; start < words.length; start++) {
            let length = LONGEST_NAME;
            while (length && !propAt(start, length)) length--;
            if (!length) continue;
            // In "the car door" or "a stone table", the last word is the thing.
            const qualifiesNext = propAt(start + length, 1) && !looksPlural(words[start + length]);
            if (!qualifiesNext && namesAThing(words, start, length)) found.add(propAt(start, length));
            start += length - 1;
        }
        return [...found];
    };
}
