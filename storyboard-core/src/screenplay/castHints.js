import { hintsIn } from '../catalogue/figures/nameHints.js';
import { groupedBy, plain, wordsOf } from './words.js';

const GENDERS = new Map([
    ...'woman girl lady mother daughter sister wife mrs ms miss'.split(' ').map((word) => [word, 1]),
    ...'man boy guy father son brother husband mr sir'.split(' ').map((word) => [word, -1]),
]);
// "Him" is left out and "her" counts for little: as objects, they mean someone other than the sentence's subject.
const PRONOUNS = new Map([
    ...['she', "she's", 'herself'].map((word) => [word, 1]),
    ...['he', "he's", 'himself', 'his'].map((word) => [word, -1]),
    ['her', 0.5],
]);
// "Tom sits opposite her. She smiles": with someone else in the sentence, its pronouns settle nothing.
const SOMEONE_ELSE = /\bhim\b|\bher(?![a-z])(?! [a-z])|\bher (?:an?|the|and|to|in|into|on|at|with|up|down|out)\b/;
const MENS_NAMES = new Set(
    `adam alan andrew andy anthony arthur ben bill bob brian carl carlos charles dan daniel dave david ed eddie edward
    eric frank fred gary george greg harry henry jack jake james jason jeff jim jimmy joe john jose joseph josh kevin
    leo luke mark martin matt michael mike nick oliver omar patrick paul pete peter ray richard rick robert ryan scott
    sean simon steve ted thomas tim tom tommy tony victor walter william`.split(/\s+/),
);
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve thirteen'.split(' ');
const NOT_A_NAME = new Set('the a an old young little big dr mr mrs ms miss'.split(' '));
const STATED_AGE = new RegExp(
    `^(?: [a-z'-]+)?(?:,| ?\\(| is| -+) ?(?:an? |aged? |now |about |early |mid[- ]?|late )?(\\d{1,2}|${NUMBER_WORDS.join('|')})(?:'?s)?(?=[,.);]|[ -]years?|$)`,
);
// What is set off right after the name: "PIA (9), a girl in boots, waves".
const DESCRIPTION = /^(?: [a-z'-]+)?(?: ?\([^)]*\),?|,| is )[^,]*(?:, an? [^,]*)?/;
const OLDEST_CHILD = 13;
const MOST_SENTENCES = 30;

const escaped = (word) => word.replace(/[\\^$*+?.|[\]{}()]/g, '\\$&');

const nameWordsOf = (name) => wordsOf(plain(name)).map((word) => word.replace(/^.*'s$/, ''));

/** The word by which the action calls someone: RUTH for DR. RUTH OKAFOR. */
const calledBy = (name) => nameWordsOf(name).find((word) => word && !NOT_A_NAME.has(word));

/** For each naming word, the first sentences of action in which it comes before any other character's. */
function sentencesAbout(scenes, namingWords) {
    const about = new Map([...namingWords].map((word) => [word, []]));
    const actions = scenes.flatMap(({ lines }) => lines.filter(({ kind }) => kind === 'action'));
    for (const { text } of actions) {
        const sentences = plain(text.slice(0, 2000)).split(/(?<!\b(?:mrs?|ms|dr))[.!?] /);
        sentences.forEach((sentence, place) => {
            const named = new Set(wordsOf(sentence).filter((word) => about.has(word)));
            for (const word of named) {
                const notes = about.get(word);
                if (notes.length >= MOST_SENTENCES) continue;
                const after = sentence.slice(sentence.search(new RegExp(`(?<![a-z])${escaped(word)}`)) + word.length);
                notes.push({ after, next: sentences[place + 1] ?? '', isAlone: named.size === 1 });
            }
        });
    }
    return about;
}

function pronounScore({ after, next, isAlone }) {
    const words = isAlone && !SOMEONE_ELSE.test(after) ? [...wordsOf(after), ...wordsOf(next).slice(0, 1)] : [];
    return words.reduce((score, word) => score + (PRONOUNS.get(word) ?? 0), 0);
}

function statedAge({ after }) {
    const [, stated] = STATED_AGE.exec(after) ?? [];
    return Number(stated) || NUMBER_WORDS.indexOf(stated) + 1;
}

function hintFor(name, sentences) {
    const fromName = hintsIn(name);
    const introduction = sentences[0]?.after ?? '';
    const description = wordsOf(DESCRIPTION.exec(introduction)?.[0] ?? '');
    const firstGendered = (words) => words.find((word) => GENDERS.has(word)) ?? '';
    const noun = firstGendered(description);
    // Above zero is female. A name that suggests nothing reads as male, and so that guess weighs least.
    const score =
        20 * (GENDERS.get(firstGendered(nameWordsOf(name))) ?? 0) +
        3 * (GENDERS.get(noun) ?? 0) +
        (fromName.gender === 'female' ? 2.2 : -0.4) +
        (MENS_NAMES.has(calledBy(name)) ? -1.8 : 0) +
        sentences.reduce((sum, sentence) => sum + pronounScore(sentence), 0);
    // Someone met at several ages is cast at the oldest.
    const age = Math.max(0, ...sentences.map(statedAge));
    const soundsYoung = fromName.ageGroup === 'child' || hintsIn(noun).ageGroup === 'child';
    const isChild = age ? age <= OLDEST_CHILD : soundsYoung;
    return { gender: score > 0 ? 'female' : 'male', ageGroup: isChild ? 'child' : 'adult' };
}

/** A Map from each name to `{ gender, ageGroup }`, guessed from the name, its introduction and the pronouns near it. */
export function castHints(scenes, names) {
    const byWord = groupedBy(names, calledBy);
    const about = sentencesAbout(scenes, byWord.keys());
    return new Map(names.map((name) => [name, hintFor(name, about.get(calledBy(name)))]));
}
