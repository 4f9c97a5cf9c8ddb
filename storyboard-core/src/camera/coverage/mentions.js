import { groupedBy } from '../../screenplay/words.js';

const WORD = /[^\s.,;:!?"“”()…—–]+/g;
const PRONOUNS = { he: 'male', she: 'female' };

const finders = new WeakMap();

function namesOf(cast) {
    const names = cast.flatMap((member) =>
        [member.name, ...(member.aliases ?? [])].map((name) => ({
            member,
            words: name.toLowerCase().match(WORD) ?? [],
        })),
    );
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
        named.push({ member: name.member, index: tokens[at].index });
        at += name.words.length - 1;
    }
    return named;
}

/** Who does what the verb at `verbIndex` says: those named just before it, or whom an opening pronoun stands for. */
export function doersOf(sentence, verbIndex, named, recent) {
    const before = named.filter(({ index }) => index < verbIndex);
    const pronoun = /^\W*(he|she|they)\b/i.exec(sentence)?.[1].toLowerCase();
    if (pronoun === 'they') return recent.slice(0, 2);
    if (pronoun) return recent.filter(({ look }) => look.gender === PRONOUNS[pronoun]).slice(0, 1);
    const isList = (first, next) =>
        /^[^,]*?(?:, ?| and | & )$/.test(sentence.slice(first.index, next.index)) && next.index - first.index < 25;
    const clause = Math.max(
        0,
        ...[...sentence.slice(0, verbIndex).matchAll(/\b(?:while|as|but|when)\b|;/g)].map(({ index }) => index),
    );
    const inClause = before.filter(({ index }) => index >= clause);
    const candidates = inClause.length ? inClause : before;
    const end = candidates.findIndex((mention, place) => place > 0 && !isList(candidates[place - 1], mention));
    return candidates.slice(0, end < 0 ? undefined : end).map(({ member }) => member);
}
