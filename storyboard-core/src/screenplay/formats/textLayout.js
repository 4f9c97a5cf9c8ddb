import { looksLikeHeading } from '../heading.js';
import { isUpperCase } from '../words.js';

const TRANSITION = /(?: TO:$|^(?:FADE|CUT|DISSOLVE|SMASH CUT|MATCH CUT|WIPE|IRIS)(?: (?:IN|OUT|UP|TO)\b.*|[:.])?$)/;
// Capitals that direct the camera or divide the script, and name nobody.
const DIRECTION =
    /^(?:(?:(?:EXTREME|NEW|ANOTHER|REVERSE|WIDER?|HIGH|LOW|MEDIUM|MED\.|LONG|FULL|TWO) )*(?:ANGLE|CLOSE(?:[- ]?UP)?|SHOT|CLOSER)|E?CU|ON|INSERT|INTERCUT|BACK (?:TO|ON|IN)|SERIES OF|MONTAGE|FLASH ?BACK|(?:BEGIN|END)(?: OF)?|THE END|OVER BLACK|SUPER(?=:|IMPOSE)|SUPERIMPOSE|TITLES?|(?:MOMENTS )?LATER|CONTINUOUS|ACT|TEASER|COLD OPEN|OMITTED|CAST|CHARACTERS)\b|\b(?:POV|P\.O\.V)\b/;
const SAMPLE_LINES = 3000;
const PAGE_WIDTH = 85;

export const isTransition = (text) => text.length < 60 && TRANSITION.test(text) && isUpperCase(text);

/** Whether a line could be a character's cue: a short name in capitals, with any extensions. */
export function looksLikeCue(text) {
    if (text.length > 100) return false;
    const [, name] = /^([^(（]+?) ?(?:[(（][^]*[)）] ?)?\^?$/.exec(text) ?? [];
    if (!name || name.length > 50 || !isUpperCase(name.replace(/\b(?:Ma?c|De|Di|La|Le)(?=[A-Z])| and /g, '')))
        return false;
    const isSentence = /[!,;…]$|\w\?$|(?:[^ .]{4}|\.)\.$|--?$|—$|: |^["“]/.test(name);
    return !isSentence && !DIRECTION.test(name) && !isTransition(name) && !looksLikeHeading(text);
}

const median = (numbers) => [...numbers].sort((a, b) => a - b)[numbers.length >> 1] ?? 0;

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
    const margin = written.filter(({ text }) => !/^\d/.test(text)).map(({ indent }) => indent);
    margin.sort((a, b) => a - b);
    const actionIndent = margin[Math.floor(margin.length / 10)] ?? 0;
    const isIndented = median(cues.map(({ indent }) => indent)) >= actionIndent + 8;
    const hasRegulars = new Set(cues.map(({ text }) => text)).size < cues.length * 0.8;
    return {
        actionIndent,
        isIndented,
        isTight: share(({ before }) => before && !before.isBlank) > 0.6,
        isAiry: share(({ after }) => after?.isBlank) > 0.85 && (isIndented || hasRegulars),
        // Two spaces keep a speech going over a gap, unless an editor has left them on every blank line.
        padsBlankLines: share(({ before }) => before?.holdsSpeech) > 0.5,
        isWrapped: written.every(({ text }) => text.length <= PAGE_WIDTH),
    };
}
