import { groupedBy, plain, wordsOf } from './words.js';

const wordSet = (words) => new Set(words.split(' '));

const GENDERED = {
    female: wordSet(
        'woman girl lady mother mom mum mama daughter sister wife aunt niece grandmother grandma granny queen princess ' +
            'bride widow nun waitress actress hostess girlfriend female mrs ms miss madame madam frau señora',
    ),
    male: wordSet(
        'man boy guy gentleman father dad papa son brother husband uncle nephew grandfather grandpa king prince ' +
            'groom widower monk priest waiter policeman boyfriend male mr sir lord monsieur herr señor',
    ),
};
const FIRST_NAMES = {
    female: wordSet(
        'alice amy ann anne beth carol charlotte chloe claire eleanor elizabeth ellen emily eve grace hannah helen ines ' +
            'jane jen jennifer jill judy julie karen kate kay lily lucy maggie margaret marie mary megan molly nancy ' +
            'rachel rose ruth sally sarah sophie sue susan zoe',
    ),
    male: wordSet(
        'adam andrew ben bill bob brian carl charles dan daniel dave david ed edward eric frank fred george harry ' +
            'henry jack jake james jim joe john joshua luca luke mark matt michael mike nick paul pete peter richard ' +
            'robert ryan scott steve thomas tim tom tomas tony will william',
    ),
};
// "Him" is left out and "her" counts for little: as objects, they mean someone other than the sentence's subject.
const PRONOUNS = new Map([
    ...['she', "she's", 'herself'].map((word) => [word, 1]),
    ...['he', "he's", 'himself', 'his'].map((word) => [word, -1]),
    ['her', 0.5],
]);
const CHILDREN = wordSet('boy girl kid child toddler baby schoolboy schoolgirl');
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve thirteen'.split(' ');
const NOT_A_NAME = wordSet('the a an old young little big dr');
const STATED_AGE = new RegExp(
    `^(?: [a-z'-]+)?(?:,| ?\\(| is| -+) ?(?:an? |aged? |about |early |mid[- ]?|late )?(\\d{1,2}|${NUMBER_WORDS.join('|')})(?:'?s)?(?=[,.);]|[ -]years?|$)`,
);
const OLDEST_CHILD = 13;
const MOST_SENTENCES = 30;

const signOf = (words, sets) =>
    Number(words.some((word) => sets.female.has(word))) - Number(words.some((word) => sets.male.has(word)));

const nameWordsOf = (name) => wordsOf(plain(name)).map((word) => word.replace(/^.*'s$/, ''));

/** The word by which the action calls someone: RUTH for DR. RUTH OKAFOR. */
const calledBy = (name) =>
    nameWordsOf(name).find((word) => word && !NOT_A_NAME.has(word) && !/^m(?:rs?|s)$/.test(word));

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

const escaped = (word) => word.replace(/[\\^$*+?.|[\]{}()]/g, '\\$&');

function pronounScore({ after, next, isAlone }) {
    const words = isAlone ? [...wordsOf(after), ...wordsOf(next).slice(0, 1)] : [];
    return words.reduce((score, word) => score + (PRONOUNS.get(word) ?? 0), 0);
}

function hintFor(name, sentences) {
    const nameWords = nameWordsOf(name);
    const introduction = sentences[0]?.after ?? '';
    // What is set off right after the name: "PIA (9), a girl in boots, waves".
    const described = wordsOf(
        /^(?: [a-z'-]+)?(?: ?\([^)]*\),?|,| is )[^,]*(?:, an? [^,]*)?/.exec(introduction)?.[0] ?? '',
    );
    const describedAs = described.filter((word) => GENDERED.female.has(word) || GENDERED.male.has(word)).slice(0, 1);
    const score =
        10 * signOf(nameWords, GENDERED) +
        3 * signOf(describedAs, GENDERED) +
        (1.5 * signOf(nameWords, FIRST_NAMES) || 0.4 * calledBy(name)?.endsWith('a') || 0) +
        sentences.reduce((sum, sentence) => sum + pronounScore(sentence), 0);
    const [, stated] = STATED_AGE.exec(introduction) ?? [];
    const age = stated && (Number(stated) || NUMBER_WORDS.indexOf(stated) + 1);
    const isChild = age ? age <= OLDEST_CHILD : [...nameWords, ...describedAs].some((word) => CHILDREN.has(word));
    return { ...(score !== 0 && { gender: score > 0 ? 'female' : 'male' }), ageGroup: isChild ? 'child' : 'adult' };
}

/** A Map from each name to `{ gender, ageGroup }`, guessed from the name, its introduction and the pronouns near it. */
export function castHints(scenes, names) {
    const byWord = groupedBy(names, calledBy);
    const about = sentencesAbout(scenes, byWord.keys());
    return new Map(names.map((name) => [name, hintFor(name, about.get(calledBy(name)))]));
}
