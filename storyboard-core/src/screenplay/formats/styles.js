import { looksLikeHeading } from '../heading.js';

const KINDS = new Map([
    ['scene heading', 'heading'],
    ['slugline', 'heading'],
    ['character', 'cue'],
    ['parenthetical', 'parenthetical'],
    ['dialogue', 'dialogue'],
    ['dialog', 'dialogue'],
    ['lyrics', 'dialogue'],
    ['singing', 'dialogue'],
    ['transition', 'transition'],
]);
const OUTSIDE_THE_STORY = /^(?:outline|summary|synopsis|notes?$|cast list|new act|end of|act break|sequence|page #)/;

/** What a paragraph in a named style is. A heading that the writer left in another style still starts a scene. */
export function kindOfStyle(styleName = '', text) {
    const style = styleName.trim().toLowerCase();
    if (OUTSIDE_THE_STORY.test(style)) return 'skipped';
    const kind = KINDS.get(style) ?? 'action';
    const mayBeHeading = kind !== 'dialogue' && !/^\s*[A-Z]?[a-z]/.test(text);
    return mayBeHeading && looksLikeHeading(text) ? 'heading' : kind;
}
