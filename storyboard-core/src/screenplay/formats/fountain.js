import { looksLikeHeading } from '../heading.js';
import { isUpperCase } from '../words.js';
import { isTransition, layoutOf, looksLikeCue } from './textLayout.js';
import { readLine, withHeadingsJoined } from './textLines.js';

const SENTENCE_END = /(?:[.!?…]|--|—)["”')]?$/;
const PAGE_NUMBER = /^\d{1,3}[A-Z]?\.?$/;
const CREDIT =
    /^(?:(?:.{0,30}(?:written|screenplay|story|created|teleplay|script) )?by(?: \S+){0,4}(?<![.,!?])$|based on )/i;
// A line of speech wraps no sooner than this.
const LEAST_SPEECH_WIDTH = 30;
const LINES_PER_PAUSE = 500;
const GAP = { text: '', indent: 0, isBlank: true };

/** Fountain's own marks, which settle what the first line of a paragraph is. */
function forcedParagraph(text) {
    const rest = text.slice(1).trim();
    if (/^\.[^.\s]/.test(text)) return { kind: 'heading', text: rest };
    if (text[0] === '@') return { kind: 'cue', text: rest };
    if (text[0] === '!' || text[0] === '~') return { kind: 'action', text: rest };
    if (text[0] !== '>') return null;
    return rest.endsWith('<') ? { kind: 'action', text: rest.slice(0, -1) } : { kind: 'transition', text: rest };
}

class TextReader {
    #lines;
    #layout;
    #place = 0;
    #hasScene = false;

    constructor(lines) {
        this.#lines = lines;
        this.#layout = layoutOf(lines);
    }

    get fraction() {
        return this.#place / this.#lines.length;
    }

    get isDone() {
        return this.#place >= this.#lines.length;
    }

    #peek(ahead = 0) {
        return this.#lines[this.#place + ahead] ?? GAP;
    }

    #take() {
        return this.#lines[this.#place++].text;
    }

    /** The next paragraph, or a cue with its speech. */
    readBlock() {
        const { text, isBlank } = this.#peek();
        const isCue = !isBlank && this.#isAtCue();
        this.#place += 1;
        if (isBlank || /^[#=]/.test(text) || PAGE_NUMBER.test(text)) return [];
        const forced = forcedParagraph(text);
        if (forced?.kind === 'cue' || (!forced && isCue))
            return [forced ?? { kind: 'cue', text }, ...this.#readSpeech()];
        if (forced?.kind === 'heading' || (!forced && looksLikeHeading(text))) {
            this.#hasScene = true;
            return [forced ?? { kind: 'heading', text }];
        }
        if (forced?.kind === 'transition' || isTransition(text)) return [forced ?? { kind: 'transition', text }];
        return [{ kind: 'action', text: this.#readAction(forced?.text ?? text) }];
    }

    #isAtCue() {
        const { isAiry, isTight, isIndented, isWrapped, actionIndent, regulars, speechWidth } = this.#layout;
        const { text, indent } = this.#peek();
        const speech = this.#peek(isAiry && this.#peek(1).isBlank ? 2 : 1);
        if (speech.isBlank || !looksLikeCue(text) || looksLikeHeading(speech.text)) return false;
        // A title page has no speakers, though a title above its credit looks like one.
        if (!this.#hasScene && [1, 2, 3].some((ahead) => CREDIT.test(this.#peek(ahead).text))) return false;
        // With no gaps or margins to go by, a line of capitals above a full line of action is not a name.
        const isAboveAction = isTight && isWrapped && speech.text.length > speechWidth && !/\)$/.test(text);
        if (!isIndented) return regulars.has(text) || !isAboveAction;
        return indent > actionIndent + 2 && (this.#hasScene || speech.indent < indent || speech.text[0] === '(');
    }

    /** Whether the line starts a new paragraph although no blank line comes before it. */
    #isAtBreak() {
        const { text } = this.#peek();
        const { isTight, isIndented } = this.#layout;
        if (text[0] === '@' && isTight) return true;
        if (looksLikeHeading(text) && isUpperCase(text.slice(0, 4))) return true;
        return (isTight || isIndented) && (isTransition(text) || this.#isAtCue());
    }

    #readAction(first) {
        const { isTight, isWrapped, speechWidth } = this.#layout;
        const pieces = [first];
        while (!this.#peek().isBlank && !this.#isAtBreak() && !/^[#=]/.test(this.#peek().text)) {
            const previous = pieces.at(-1);
            if (isTight && SENTENCE_END.test(previous) && (!isWrapped || previous.length < speechWidth)) break;
            pieces.push(this.#take().replace(/^[!~]/, ''));
        }
        return pieces.join(' ');
    }

    /** With no blank line to end a speech, its margin or the length of its lines has to. */
    #hasSpeechEnded(previous, speechIndent) {
        const { isTight, isIndented, isWrapped, actionIndent, speechWidth } = this.#layout;
        const { text, indent } = this.#peek();
        if (this.#isAtBreak() && (!isIndented || SENTENCE_END.test(previous) || indent !== speechIndent)) return true;
        if (isIndented && speechIndent > actionIndent + 2) return indent <= actionIndent + 2;
        if (!isTight || text[0] === '(' || !SENTENCE_END.test(previous)) return false;
        const wouldHaveFitted = previous.length + text.split(' ', 1)[0].length < LEAST_SPEECH_WIDTH;
        return !isWrapped || wouldHaveFitted || (text.length > speechWidth && previous.length <= speechWidth);
    }

    #readSpeech() {
        const paragraphs = [];
        let speechIndent = 0;
        for (;;) {
            const last = paragraphs.at(-1);
            const isAwaited = last?.kind !== 'dialogue';
            if (this.#peek().isBlank && this.#goesOnAfterGap(last, speechIndent)) this.#place += 1;
            const { text, indent, isBlank } = this.#peek();
            if (isBlank || (!isAwaited && this.#hasSpeechEnded(last.latest, speechIndent))) return paragraphs;
            this.#place += 1;
            const isInBracket = last?.kind === 'parenthetical' && !last.latest.includes(')');
            const kind = isInBracket || /^\([^)]*\)?$/.test(text) ? 'parenthetical' : 'dialogue';
            const latest = text.replace(/^~/, '');
            if (kind === 'dialogue') speechIndent = indent;
            if (kind === last?.kind) Object.assign(last, { text: `${last.text} ${latest}`, latest });
            else paragraphs.push({ kind, text: latest, latest });
        }
    }

    #goesOnAfterGap(last, speechIndent) {
        const { isAiry, isIndented, actionIndent } = this.#layout;
        const { text, indent } = this.#peek(1);
        if (isAiry && isIndented && last?.kind === 'dialogue' && indent === speechIndent) return indent > actionIndent;
        if (looksLikeHeading(text) || looksLikeCue(text)) return false;
        if (isAiry) return last?.kind !== 'dialogue' || /^(?:\(.*\)$|[a-z])/.test(text);
        return this.#peek().holdsSpeech && !this.#layout.padsBlankLines;
    }
}

/** Reads Fountain, and plain text as screenwriting programs, PDF viewers and word processors leave it. */
export function* fountainParagraphs(typedLines) {
    const lines = [];
    for (let start = 0; start < typedLines.length; start += LINES_PER_PAUSE) {
        lines.push(
            ...typedLines
                .slice(start, start + LINES_PER_PAUSE)
                .map(readLine)
                .filter(Boolean),
        );
        yield { kind: 'skipped', text: '', fraction: start / typedLines.length / 2 };
    }
    const reader = new TextReader(withHeadingsJoined(lines));
    while (!reader.isDone) {
        for (const paragraph of reader.readBlock()) yield { ...paragraph, fraction: (1 + reader.fraction) / 2 };
    }
}
