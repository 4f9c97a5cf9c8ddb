import { lookFor } from '../../catalogue/figures.js';
import { isUnseen } from '../../screenplay/speakers.js';
import { CROWDS, EXTRAS, ROLE, firstMatch } from './directions.js';
import { membersNamedIn } from './mentions.js';

// Walk-ons and extras take the form of cast members with no id.

const AT_AN_AGE = /^(?:YOUNG|YOUNGER|LITTLE|TEEN|TEENAGE|ADULT|OLD|OLDER) (.+)/;
const MOST_WALK_ONS = 3;
// Scripts capitalise a part that has no lines: "a STEWARDESS", "the Old Woman".
const CAPITALISED = /\b(?:[Aa]n?|[Tt]he) (?:[a-z-]+ )?((?:[A-Z][A-Za-z-]+ ){0,2}[A-Z][A-Za-z]+)\b(?!['’])/g;

const actionOf = (lines) => lines.flatMap(({ kind, text }) => (kind === 'action' ? text : [])).join(' ');

/** The parts in a scene that are not in the cast, since they never speak. */
function walkOnsIn(lines, cast) {
    const names = [...actionOf(lines).matchAll(CAPITALISED)]
        .map(([, name]) => name.toUpperCase())
        .filter((name) => ROLE.test(name) && !membersNamedIn(name, cast).length);
    // An ATTRACTIVE BLONDE WOMAN is later just the Blonde Woman.
    return [...new Set(names)]
        .filter((name) => !names.some((shorter) => name.endsWith(` ${shorter}`)))
        .slice(0, MOST_WALK_ONS)
        .map((name) => ({ name, look: lookFor(name) }));
}

/** Everyone whom a scene's text may mean. Where YOUNG ODA speaks and ODA does not, "Oda" is the young one. */
export function castOfScene(lines, cast) {
    const speakers = new Set(lines.filter((line) => line.speaker && !isUnseen(line)).map(({ speaker }) => speaker));
    const atAnotherAge = new Map(
        [...speakers].flatMap((speaker) => {
            const name = AT_AN_AGE.exec(speaker)?.[1];
            return name && !speakers.has(name) && cast.some((member) => member.name === name) ? [[speaker, name]] : [];
        }),
    );
    const walkOns = walkOnsIn(lines, cast);
    // The cast itself is returned where it will do, since its name lookups are kept.
    if (!walkOns.length && !atAnotherAge.size) return cast;
    const replaced = [...atAnotherAge.values()];
    const withAlias = (member) =>
        atAnotherAge.has(member.name)
            ? { ...member, aliases: [...(member.aliases ?? []), atAnotherAge.get(member.name)] }
            : member;
    return [...cast.filter(({ name }) => !replaced.includes(name)).map(withAlias), ...walkOns];
}

/** The people in the background. A scene with no principals makes do with anyone whom it mentions. */
export function extrasIn(lines, hasPrincipals) {
    const match = firstMatch(hasPrincipals ? CROWDS : [...CROWDS, ...EXTRAS], actionOf(lines));
    if (!match) return [];
    const { count, ...kind } = match.value;
    return Array.from({ length: count }, (_, index) => {
        const name = count === 1 ? match.word.toUpperCase() : `${match.word.toUpperCase()} ${index + 1}`;
        const look = lookFor(name, { gender: index % 2 ? 'female' : 'male', ...kind });
        return { name, look, isBackground: hasPrincipals };
    });
}
