import { groupedBy } from '../../screenplay/words.js';
import { NOBODY, ROLE } from './directions.js';

const WORD = /[^\s.,;:!?"“”()…—–]+/g;
const PRONOUNS = { he: 'male', she: 'female' };

// Action is in the present, so "Oda was right" is about someone who need not be there.
const LOOKS_BACK = new Set(['was', 'had', 'used', 'said', 'told', 'gave', 'left']);

const finders = new WeakMap();

const NOT_A_FIRST_NAME = /^(?:the|an?|old|young|little|big|adult|teen|some|first|second|other|.*['’]s)$/;
const TITLE = /^(?:dr|mrs?|ms|miss|sir|king|queen|lord|lady|earl|captain|father|uncle|aunt|detective|officer)$/;

/** The action calls DON PRICE "Don" and DR. BENNETT "Bennett". */
function shortNameOf({ member, words }) {
    if (words.length !== 2 || NOT_A_FIRST_NAME.test(words[0]) || ROLE.test(words[1]) || /\d/.test(words[1])) return [];
    return { member, words: [words[TITLE.test(words[0]) ? 1 : 0]] };
}

function namesOf(cast) {
    const full = cast
        .filter(({ name }) => !NOBODY.test(name))
        .flatMap((member) =>
            [member.name, ...(member.aliases ?? [])].map((name) => ({
                member,
                words: name.toLowerCase().match(WORD) ?? [],
            })),
        );
    const short = groupedBy(full.flatMap(shortNameOf), ({ words }) => words[0]);
    const names = [...full, ...[...short.values()].filter((sharers) => sharers.length === 1).flat()];
    // The longest first, so that YOUNG ODA is not taken for ODA.
    names.sort((a, b) => b.words.length - a.words.length);
    return groupedBy(names, ({ words }) => words[0]);
}

/** The cast members whom a sentence names, each `{ member, index }`. A possessive does not bring its owner on. */
export function membersNamedIn(sentence, cast) {
    if (!finders.has(cast)) finders.set(cast, namesOf(cast));
    const byFirstWord = finders.get(cast);
    const tokens = [...sentence.matchAll(WORD)];
    const lower = tokens.map(([word]) => word.toLowerCase());
    const named = [];
    for (let at = 0; at < tokens.length; at++) {
        const name = byFirstWord
            .get(lower[at])
            ?.find(({ words }) => words.every((word, step) => word === lower[at + step]));
        // "Will" is a name and "will" is not, though "the guard" is GUARD.
        const isName = tokens[at][0] !== lower[at] || lower[at - 1] === 'the' || !/[a-z]/.test(lower[at]);
        if (!name || !isName) continue;
        if (!LOOKS_BACK.has(lower[at + name.words.length]))
            named.push({ member: name.member, index: tokens[at].index });
        at += name.words.length - 1;
    }
    return named;
}

// "The door swings" has a subject of its own.
const OWN_SUBJECT = /(?:^|[,;]|--|\b(?:and|as|but|while|when|where))\s*(?:the|an?|his|her|their) (?:[\w-]+ ){1,3}$/i;

/** Who does what the verb at `verbIndex` says: those named before it in its clause, or whom a pronoun stands for. */
export function doersOf(sentence, verbIndex, named, recent) {
    const lead = sentence.slice(0, verbIndex);
    const before = named.filter(({ index }) => index < verbIndex);
    const lastNamedAt = before.at(-1)?.index ?? -1;
    if (OWN_SUBJECT.exec(lead)?.index > lastNamedAt) return [];
    const pronoun = [...lead.matchAll(/\b(he|she|they)\b/gi)].at(-1);
    if (pronoun?.index > lastNamedAt) {
        const known = [...new Set([...before.map(({ member }) => member), ...recent])];
        const gender = PRONOUNS[pronoun[0].toLowerCase()];
        return gender ? known.filter(({ look }) => look.gender === gender).slice(0, 1) : known.slice(0, 2);
    }
    const isList = (first, next) =>
        /^[^,]*?(?:, ?| and | & )$/.test(sentence.slice(first.index, next.index)) && next.index - first.index < 25;
    const clause = Math.max(0, ...[...lead.matchAll(/\b(?:while|as|but|when)\b|;/g)].map(({ index }) => index));
    const inClause = before.filter(({ index }) => index >= clause);
    const candidates = inClause.length ? inClause : before;
    const end = candidates.findIndex((mention, place) => place > 0 && !isList(candidates[place - 1], mention));
    return candidates.slice(0, end < 0 ? undefined : end).map(({ member }) => member);
}
