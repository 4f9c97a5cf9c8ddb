import { groupedBy, isUpperCase, shout, squeeze } from './words.js';

const INSIDE = 'INT[EÉ]RIEUR|INTERI[OÖ]R|INTERNO|INT|ИНТЕРЬЕР|[ИІ]НТ|INNEN|BINNEN|WNĘTRZE|ΕΣΩΤ|İÇ|内景|內景';
const OUTSIDE = 'EXT[EÉ]RIEUR|EXTERI[OÖ]R|ESTERNO|EXT|EST|НАТУРА|НАТ|[ЭЕ]КСТ|AUSSEN|AUßEN|BUITEN|PLENER|ΕΞΩΤ|DIŞ|外景';
const EITHER = `(?:${INSIDE}|${OUTSIDE})`;
const BOTH = `${EITHER}(?:\\.? ?[/\\\\&-] ?|\\. ?)${EITHER}|I\\.?/E|E\\.?/I`;
const PREFIX = new RegExp(`^(?:(${BOTH})|(${INSIDE})|(${OUTSIDE}))([.:,/。] ?| |$)`, 'i');
const DASH = / [-–—]+ ?|[-–—]+ |--+|[–—]/;

const NUMBER = '(?:[A-Z]{1,3}-?)?\\d{1,4}[A-Z]{0,3}(?:[-.]\\d{1,3}[A-Z]?|-[A-Z])?';
const LEADING_NUMBER = new RegExp(`^(?:(?:SCENE|SC\\.?) ?)?(${NUMBER})(?: ?[-–—:.)] ?| )(.*)$`, 'i');
const FOUNTAIN_NUMBER = / ?#([^#\s]{1,20})#$/;
const LONGEST_HEADING = 200;

const timeWords = (words) => new RegExp(`(?:^|[ (/.,-])(?:${words})(?=$|[ )/.,-])`);
const TIMES = [
    ['dawn', timeWords('DAWN|SUNRISE|DAYBREAK|FIRST LIGHT|EARLY MORNING|AUBE|AMANECER|ALBA|MORGENGRAUEN|РАССВЕТ')],
    [
        'dusk',
        timeWords(
            'DUSK|SUNSET|SUNDOWN|TWILIGHT|EVENING|(?:MAGIC|GOLDEN) HOUR|SOIR|CRÉPUSCULE|ATARDECER|SERA|TRAMONTO|ABEND|DÄMMERUNG|ВЕЧЕР|ЗАКАТ',
        ),
    ],
    ['night', timeWords('NIGHT(?:TIME)?|MIDNIGHT|NITE|NUIT|NOCHE|NOITE|NOTTE|NACHT|NATT|NOC|GECE|НОЧЬ|НІЧ|夜')],
    [
        'day',
        timeWords(
            'DAY(?:TIME)?|MORNING|AFTERNOON|NOON|MIDDAY|JOUR|MATIN|D[ÍI]A|TARDE|MAÑANA|MANHÃ|GIORNO|TAG|MORGEN|DAG|DZIEŃ|GÜN|ДЕНЬ|УТРО|日',
        ),
    ],
];
const SAME_TIME = timeWords("CONTINUOUS|CONTINUED|CONT['’]?D|LATER|SAME|SIMULTANEOUS|MEANWHILE");
const NOT_A_PLACE = /^(?:FLASH ?(?:BACK|FORWARD)|PRESENT|MOVING|ESTABLISHING|DREAM|INTERCUT|MONTAGE|\d{4}S?)$/;
// What may stand beside a time without making it a place: "LATE NIGHT", but not "NIGHT CLUB".
const TIME_FILLER =
    /\b(?:THE|THAT|NEXT|FOLLOWING|EARLY|LATE|MID|PRE|A|AN|FEW|MOMENTS?|SECONDS?|MINUTES?|HOURS?|DAYS|WEEKS?|MONTHS?|YEARS?|TIME|PRESENT|ACTION|ANOTHER|ONE|TWO|THREE|LATER|BEFORE|AFTER|JUST)\b|[\d\s/.,:-]/g;

function startsWithSetting(text) {
    const match = PREFIX.exec(text);
    if (!match || text.length > LONGEST_HEADING || text.length === match[0].length) return false;
    const [, both, inside, outside, separator] = match;
    const word = inside ?? outside;
    if (both || /^(?:INT|EXT)$/i.test(word) || word === 'EST') return true;
    // Other prefixes are also ordinary words: "Interior designers...", "INTERIOR MINISTER".
    return DASH.test(text) ? isUpperCase(word) || separator[0] === '.' : isUpperCase(text) && separator !== ' ';
}

/** Takes the number from around a heading: `12 INT. BARN 12`, `12. INT. BARN` or `INT. BARN #12#`. */
export function splitSceneNumber(typed) {
    const text = squeeze(typed);
    const marked = FOUNTAIN_NUMBER.exec(text);
    if (marked) return { number: marked[1], heading: text.slice(0, marked.index) };
    const [, number, rest] = LEADING_NUMBER.exec(text) ?? [];
    if (!number) return { number: '', heading: text };
    const repeated = [` ${number}`, ` ${number}.`].find((ending) => rest.endsWith(ending));
    const heading = repeated ? rest.slice(0, -repeated.length) : rest;
    const isHeading = startsWithSetting(heading) || isOmission(heading) || (repeated && isUpperCase(heading));
    return isHeading ? { number, heading } : { number: '', heading: text };
}

/** `INT.` with nothing after it, numbered or not. */
export const isBarePrefix = (text) =>
    text.length < 24 && text.endsWith('.') && !looksLikeHeading(text) && looksLikeHeading(`${text} ROOM`);

/** The stub that keeps a cut scene's number in a locked script. */
export const isOmission = (heading) => /^\(?(?:SCENE )?OMIT(?:TED)?\)?\.?$/i.test(heading);

/** Whether a line with no style of its own reads as a scene heading. */
export function looksLikeHeading(text) {
    if (text.length > 2 * LONGEST_HEADING) return false;
    const { number, heading } = splitSceneNumber(text);
    return startsWithSetting(heading) || (number !== '' && isUpperCase(heading) && !/CONTINUED/.test(heading));
}

const timeIn = (text) => TIMES.find(([, words]) => words.test(text))?.[0] ?? null;

function isTimeOrAside(part) {
    const words = TIMES.find(([, pattern]) => pattern.test(part))?.[1] ?? (SAME_TIME.test(part) && SAME_TIME);
    return NOT_A_PLACE.test(part) || (words && part.replace(words, ' ').replace(TIME_FILLER, '') === '');
}

const tidyParts = (parts) => parts.map((part) => squeeze(part).replace(/^[-–—] ?|[.:]$/g, '')).filter(Boolean);

/** Dashes divide most headings. Others have full stops or commas, or only a space before the time. */
function partsOf(text) {
    const dashed = tidyParts(text.split(DASH));
    if (dashed.length !== 1) return dashed;
    const pieces = dashed[0].split(/(?<=[.,]) /);
    const end = pieces.findIndex((piece, place) => place > 0 && isTimeOrAside(piece.replace(/[.,]$/, '')));
    if (end > 0)
        return tidyParts([pieces.slice(0, end).join(' '), ...pieces.slice(end)]).map((part) => part.replace(/,$/, ''));
    const [, place, word] = /^(.*[^ ./-])[ ./-]+([^ ./-]+)$/.exec(dashed[0]) ?? [];
    return word && timeIn(word) ? [place, word] : dashed;
}

/**
 * `INT. HOUSE - KITCHEN - LATE NIGHT` gives the setting 'interior' (or 'exterior', 'both', null), the location
 * 'HOUSE - KITCHEN' and the timeOfDay 'night' (or 'dawn', 'day', 'dusk', null).
 */
export function parseHeading(heading) {
    const text = shout(heading);
    const [prefix = '', both, inside, outside] = PREFIX.exec(text) ?? [];
    const body = text.slice(prefix.length);
    const asides = body.match(/\([^()]*\)|\[[^[\]]*\]/g) ?? [];
    const parts = partsOf(asides.reduce((rest, aside) => rest.replace(aside, ' '), body));
    const places = parts.filter((part, index) => index === 0 || !isTimeOrAside(part));
    const rest = parts.filter((part) => !places.includes(part));
    return {
        setting: (both && 'both') || (inside && 'interior') || (outside && 'exterior') || null,
        location: places.join(' - ').replace(/[‘’]/g, "'"),
        timeOfDay: timeIn([...rest, ...asides].join(' ')),
    };
}

/** The time of day of each heading in a script. CONTINUOUS and LATER keep the time of the scene before. */
export function timesOfDay(headings) {
    let previous = 'day';
    return headings.map((heading) => {
        previous = parseHeading(heading).timeOfDay ?? (SAME_TIME.test(shout(heading)) ? previous : 'day');
        return previous;
    });
}

/**
 * Where each heading of a script is set, such as 'INT. KITCHEN'; equal strings mean the same set. In a script whose
 * times are in a language unknown here, an ending that follows several different places is taken as the time.
 */
export function locationsOf(headings) {
    const parsed = headings.map(parseHeading);
    const knowsTimes = parsed.filter(({ timeOfDay }) => timeOfDay).length * 4 > parsed.length;
    const endingOf = (location) => / - (?!.* - ).*$/.exec(location)?.[0] ?? '';
    const byEnding = groupedBy(new Set(parsed.map(({ location }) => location)), endingOf);
    return parsed.map(({ setting, location }) => {
        const ending = endingOf(location);
        const isTime = !knowsTimes && ending && byEnding.get(ending).length >= 3;
        const prefix = { interior: 'INT. ', exterior: 'EXT. ', both: 'INT./EXT. ' }[setting] ?? '';
        return location && prefix + (isTime ? location.slice(0, -ending.length) : location);
    });
}
