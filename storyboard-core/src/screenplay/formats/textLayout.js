import { looksLikeHeading } from '../heading.js';
import { groupedBy, isUpperCase } from '../words.js';

const TRANSITION = /(?: TO:$|^(?:FADE|CUT|DISSOLVE|SMASH CUT|MATCH CUT|WIPE|IRIS)(?: (?:IN|OUT|UP|TO)\b.*|[:.])?$)/;
// Capitals that direct the camera or divide the script, and name nobody.
const DIRECTION =
    /^(?:(?:(?:EXTREME|NEW|ANOTHER|REVERSE|WIDER?|HIGH|LOW|MEDIUM|MED\.|LONG|FULL|TWO) )*(?:ANGLE|CLOSE(?:[- ]?UP)?|SHOT|CLOSER)|E?CU|ON|INSERT|INTERCUT|BACK (?:TO|ON|IN)|SERIES OF|MONTAGE|FLASH ?BACK|(?:BEGIN|END)(?: OF)?|THE END|OVER BLACK|SUPER(?=:)|SUPERIMPOSE|TITLES?|(?:MOMENTS )?LATER|CONTINUOUS|ACT|TEASER|COLD OPEN|OMITTED|CAST|CHARACTERS)(?:$|[ .:])|\b(?:POV|P\.O\.V)\b/;
// Punctuation, or more words, than a name has.
const SENTENCE = /[!,;…—”]$|\w\?|[^ .]{7}\.|[^ .]{4}\.$|\.\.$|-$| - |: | .*:$|^["“]|(?: [^ ]+){7}/;
const SAMPLE_LINES = 3000;
// In characters, on a page set in 12-point Courier.
const PAGE_WIDTH = 85;
const USUAL_SPEECH_WIDTH = 40;

export const isTransition = (text) => text.length < 60 && TRANSITION.test(text) && isUpperCase(text);

/** Whether a line could be a character's cue: a short name in capitals, with any extensions. */
export function looksLikeCue(text) {
    if (text.length > 100) return false;
    const [, name] = /^([^(（]+?) ?(?:[(（][^]*[)）] ?)?\^?$/.exec(text) ?? [];
    if (!name || name.length > 50 || !isUpperCase(name.replace(/\b(?:Ma?c|De|Di|La|Le)(?=[A-Z])| and /g, '')))
        return false;
    return !SENTENCE.test(name) && !DIRECTION.test(name) && !isTransition(name) && !looksLikeHeading(text);
}

const quantile = (numbers, share) => [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length * share)] ?? 0;

/**
 * How a text was laid out, judged from its first pages. Fountain has a blank line before each cue and none after.
 * Text copied from a PDF has none at all (`isTight`), and text from a word processor has both (`isAiry`).
 */
export function layoutOf(allLines) {
    const lines = allLines.slice(0, SAMPLE_LINES);
    const written = lines.filter(({ isBlank }) => !isBlank);
    const cues = lines.flatMap((line, place) =>
        looksLikeCue(line.text) ? [{ ...line, before: lines[place - 1], after: lines[place + 1] }] : [],
    );
    const share = (test) => cues.filter(test).length / (cues.length || 1);
    const indentsOf = (some) => some.map(({ indent }) => indent);
    // Scene numbers hang outside the margin.
    const actionIndent = quantile(indentsOf(written.filter(({ text }) => !/^\d/.test(text))), 0.05);
    const isIndented = quantile(indentsOf(cues), 0.5) >= actionIndent + 8;
    const repeated = [...groupedBy(cues, ({ text }) => text).values()].filter(({ length }) => length > 1).flat();
    const hasRegulars = repeated.length > cues.length * 0.4;
    return {
        actionIndent,
        isIndented,
        regulars: new Set(repeated.map(({ text }) => text)),
        speechWidth: Math.max(
            USUAL_SPEECH_WIDTH,
            quantile(
                repeated.map(({ after }) => after?.text.length ?? 0),
                0.95,
            ),
        ),
        isTight: share(({ before }) => before && !before.isBlank) > 0.6,
        isAiry: share(({ after }) => after?.isBlank) > 0.85 && (isIndented || hasRegulars),
        // Two spaces keep a speech going over a gap, unless an editor has left them on every blank line.
        padsBlankLines: share(({ before }) => before?.holdsSpeech) > 0.5,
        isWrapped: written.every(({ text }) => text.length <= PAGE_WIDTH),
    };
}
