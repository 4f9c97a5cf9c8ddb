import { isBarePrefix } from '../heading.js';
import { looksLikeCue } from './textLayout.js';

const TITLE_KEY = /^\s*(?:title|credit|authors?|source|draft date|date|contact|copyright|notes|revision|format) ?:/i;
// What a page adds to a script: MORE and CONTINUED, and rules.
const PAGE_FURNITURE =
    /^(?:page \d+(?: of \d+)?\.?|\(MORE\)|(?:\d\w{0,4} )?\(?CONTINUED\)?:?(?: \(\d+\))?(?: \d\w{0,4}\.?){0,2}|[-=_]{3,})$/i;
const TAB_WIDTH = 8;
const STACKED_MARGINS = { cue: ' '.repeat(40), speech: ' '.repeat(30) };
const REMOVED = '\0';

function withoutBoneyards(text) {
    // With no closing mark after it, an opening mark is only text.
    const end = text.lastIndexOf('*/') + 2;
    return text.slice(0, end).replace(/\/\*[^]*?(?:\*\/|$)/g, REMOVED) + text.slice(end);
}

const withoutNotes = (text) => text.replace(/\[\[(?:[^[\]\n]|\n(?!\n)|\[(?!\[)|\](?!\])){0,5000}\]\]/g, REMOVED);

function withoutEmphasis(text) {
    if (!/[*_]/.test(text)) return text;
    const unwrap = (wrapped) => wrapped.replace(/(?<!\\)(\*{1,3})([^*\s](?:[^*]*[^*\s\\])?)\1/g, '$2');
    return unwrap(unwrap(text))
        .replace(/(?<![\\\w])_([^_]+)_(?!\w)/g, '$1')
        .replace(/\\([*_])/g, '$1')
        .replace(/ \*$/, '');
}

/** Dual dialogue saved as text stands side by side. This puts the second speech under the first. */
function withColumnsStacked(text) {
    const block = /^( {4,40})([A-Z](?:[^\sa-z]| (?! )){1,40}) {8,50}([A-Z][^\na-z]{1,40})\n((?:.+\n){1,30})/gm;
    return text.replace(block, (whole, margin, leftCue, rightCue, speeches) => {
        if (!looksLikeCue(leftCue) || !looksLikeCue(rightCue.trim())) return whole;
        const middle = (margin.length + whole.indexOf('\n') - rightCue.length) / 2;
        const pieces = speeches.split('\n').flatMap((line) => [...line.matchAll(/\S+(?: {1,2}\S+)*/g)]);
        const column = (cue, isLeft) => [
            STACKED_MARGINS.cue + cue,
            ...pieces.filter(({ index }) => index < middle === isLeft).map(([piece]) => STACKED_MARGINS.speech + piece),
        ];
        return [...column(leftCue, true), '', ...column(rightCue, false), ''].join('\n');
    });
}

/** Splits a Fountain or plain text script into its title and its lines, without notes and boneyards. */
export function splitText(typed) {
    const unified = typed.replace(/\r*\n|[\r\f\v\u0085\u2028\u2029]/g, '\n').replace(/[\u200b\ufeff\u00ad]/g, '');
    const lines = withColumnsStacked(withoutNotes(withoutBoneyards(unified))).split('\n');
    const first = lines.findIndex((line) => line.trim() !== '');
    if (!TITLE_KEY.test(lines[first] ?? '')) return { title: '', lines };
    const length = lines.findIndex((line, place) => place > first && !/^(?:\s+\S|[\w ]+:)/.test(line));
    const titlePage = lines.splice(0, length < 0 ? lines.length : length);
    const title = /^title ?:\s*(.*)/im.exec(titlePage.join('\n'))?.[1] ?? '';
    return { title: TITLE_KEY.test(title) ? '' : withoutEmphasis(title.replaceAll(REMOVED, '').trim()), lines };
}

/** `{ text, indent, isBlank, holdsSpeech }` for a typed line, or null for one that is no part of the script, not even as a gap. */
export function readLine(typed) {
    const kept = typed.replaceAll(REMOVED, '');
    const text = withoutEmphasis(kept.replace(/\s+/g, ' ').trim());
    if (text === '') return kept === typed ? { text, indent: 0, isBlank: true, holdsSpeech: typed === '  ' } : null;
    const indent = kept.slice(0, kept.search(/\S/)).replaceAll('\t', ' '.repeat(TAB_WIDTH)).length;
    if (text.length < 30 && PAGE_FURNITURE.test(text)) return null;
    return { text, indent, isBlank: false };
}

/** A PDF viewer takes the wide space after INT. for the end of a line. */
export function withHeadingsJoined(lines) {
    let prefix = '';
    return lines.flatMap((line) => {
        if (line.isBlank) return prefix ? [] : line;
        const text = prefix + line.text;
        prefix = !prefix && isBarePrefix(text) ? `${text} ` : '';
        return prefix ? [] : { ...line, text };
    });
}
