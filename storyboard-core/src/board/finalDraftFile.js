import escapeHtml from 'escape-html';
import { aspectRatio } from '../camera/lens.js';
import { FRAME_MARK } from '../screenplay/formats/boardFrames.js';
import { finalDraftSceneStarts } from '../screenplay/formats/finalDraft.js';

// In points: the width of a script's action.
const PICTURE_WIDTH = 432;
// XML has no way to write these.
const CONTROL_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;
const IN_PLACE_OF = { 38: 118, 60: 119, 62: 120 };
const DIGITS = Uint8Array.from({ length: 85 }, (_, digit) => IN_PLACE_OF[digit + 33] ?? digit + 33);
const ZERO_WORD = 126;

const xmlText = (text) => escapeHtml(text.replace(CONTROL_CHARACTERS, ''));
const utf8 = (text) => new TextEncoder().encode(text);

/** Final Draft's own base 85: little-endian words, `~` for zero, and v, w, x in place of &, < and >. */
export function encodePicture(bytes) {
    const padded = new Uint8Array(Math.ceil(bytes.length / 4) * 4);
    padded.set(bytes);
    const words = new DataView(padded.buffer);
    const digits = new Uint8Array((padded.length / 4) * 5);
    let length = 0;
    for (let at = 0; at < padded.length; at += 4) {
        let word = words.getUint32(at, true);
        if (word === 0) {
            digits[length++] = ZERO_WORD;
            continue;
        }
        for (let place = 4; place >= 0; place--) {
            const higher = (word / 85) >>> 0;
            digits[length + place] = DIGITS[word - higher * 85];
            word = higher;
        }
        length += 5;
    }
    return digits.subarray(0, length);
}

const paragraph = (type, text, attributes = '') =>
    `    <Paragraph${attributes} Type="${type}"><Text>${xmlText(text)}</Text></Paragraph>\n`;

function lineParagraphs({ kind, text, speaker = '', extension, parenthetical }) {
    if (kind !== 'dialogue') return paragraph(kind === 'transition' ? 'Transition' : 'Action', text);
    const aside = parenthetical?.replace(/^\(?(.*?)\)?$/s, '($1)');
    return [
        paragraph('Character', extension ? `${speaker} (${extension})` : speaker),
        aside ? paragraph('Parenthetical', aside) : '',
        paragraph('Dialogue', text),
    ].join('');
}

/** A script of `scenes`, each `{ displayNumber, heading, lines }`, for a project that has no Final Draft file. */
export function newFinalDraftScript(scenes) {
    const content = scenes.flatMap(({ displayNumber, heading, lines }) => [
        paragraph('Scene Heading', heading.trim() || `SCENE ${displayNumber}`, ` Number="${xmlText(displayNumber)}"`),
        ...lines.map(lineParagraphs),
    ]);
    return `<?xml version="1.0" encoding="UTF-8" standalone="no" ?>
<FinalDraft DocumentType="Script" Template="No" Version="5">
  <Content>\n${content.join('')}  </Content>
</FinalDraft>\n`;
}

function pictureParagraph({ pictureId, aspect }) {
    const size = `Height="${Math.round(PICTURE_WIDTH / aspectRatio(aspect))}" Id="${pictureId}" Width="${PICTURE_WIDTH}"`;
    return `\n    <Paragraph Alignment="Center"><Picture ${size}/></Paragraph>`;
}

function withPictureParagraphs(xml, frames) {
    const starts = finalDraftSceneStarts(xml);
    const added = starts.map(() => '');
    for (const frame of frames) added[Math.min(frame.scriptIndex, starts.length - 1)] += pictureParagraph(frame);
    const pieces = starts.map(({ end }, index) => xml.slice(starts[index - 1]?.end ?? 0, end) + added[index]);
    return pieces.join('') + xml.slice(starts.at(-1).end);
}

/**
 * Yields the bytes of `xml` with each frame's picture under its scene's heading, and nothing else changed.
 * A frame is `{ scriptIndex, pictureId, aspect, name }`, and `pngs` yields their pictures in the same order.
 */
export async function* finalDraftWithFrames(xml, frames, pngs) {
    const script = withPictureParagraphs(xml, frames)
        .replace(/<Images\s*\/>/, '<Images></Images>')
        .replace(/^(<\?xml[^>]*encoding=["'])utf-16[^"']*/i, '$1UTF-8');
    const listEnd = script.lastIndexOf('</Images>');
    const at = listEnd < 0 ? script.lastIndexOf('</FinalDraft>') : listEnd;
    yield utf8(script.slice(0, at) + (listEnd < 0 ? '<Images>' : ''));
    let place = 0;
    for await (const bytes of pngs) {
        const { pictureId, name } = frames[place++];
        yield utf8(`\n<Image Id="${pictureId}" Length="${bytes.length}" Path="${FRAME_MARK}${xmlText(name)}">`);
        yield encodePicture(bytes);
        yield utf8('</Image>');
    }
    yield utf8((listEnd < 0 ? '</Images>\n' : '') + script.slice(at));
}
