import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { LIMITS } from '../project/limits.js';
import { sceneNumbers } from '../project/numbering.js';
import { unpackScript } from './formats/archive.js';
import { fileOfBytes, withoutFrames } from './formats/boardFrames.js';
import { finalDraftParagraphs, finalDraftTitle } from './formats/finalDraft.js';
import { fountainParagraphs } from './formats/fountain.js';
import { openScreenplayParagraphs } from './formats/openScreenplay.js';
import { splitText } from './formats/textLines.js';
import { rootNameOf } from './formats/xmlParagraphs.js';
import { createPace } from './pace.js';
import { cutOff, EXPORT_INSTEAD, noScenes, notAScript, tooLarge, unsupported } from './refusals.js';
import SceneBuilder from './sceneBuilder.js';

const OTHER_DOCUMENTS = [
    [/^\s*%PDF-/, 'a PDF, which keeps how the pages look but not their scenes'],
    [/^\s*\{\\rtf/, 'a rich text document'],
    [/^\s*<(?:!doctype )?html/i, 'a web page'],
    [/[\0-\b]/, 'not text: it is damaged, or another kind of file'],
];
const XML_FORMATS = new Map([
    ['FinalDraft', { format: 'fdx', read: finalDraftParagraphs, titleOf: finalDraftTitle }],
    ['document', { format: 'osf', read: openScreenplayParagraphs }],
]);

export const decodeText = (bytes) => legacyHookDecode(bytes);

const isZip = (bytes) => bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 9;

/** The content decides the format. Phones and mail programs do not keep a file's extension. */
function openText(text) {
    const start = text.slice(0, 2000);
    if (text.trim() === '') throw unsupported('It is empty.');
    const [, what] = OTHER_DOCUMENTS.find(([sign]) => sign.test(start)) ?? [];
    if (what) throw unsupported(`It is ${what}. ${EXPORT_INSTEAD}`);
    if (!/^\s*<(?:\?xml|FinalDraft|document\b)/.test(start)) {
        const { title, lines } = splitText(text);
        return { format: 'fountain', title, paragraphs: fountainParagraphs(lines) };
    }
    const rootName = rootNameOf(text);
    if (!rootName) throw cutOff();
    const { format, read, titleOf } = XML_FORMATS.get(rootName) ?? {};
    if (!read) throw unsupported(`It is XML, but not Final Draft or Open Screenplay Format. ${EXPORT_INSTEAD}`);
    return { format, title: titleOf?.(text) ?? '', paragraphs: read(text) };
}

async function parseScript(bytes, pace) {
    if (bytes.length > LIMITS.screenplayBytes) throw tooLarge();
    const packed = isZip(bytes) ? await unpackScript(bytes, pace) : null;
    const text = decodeText(packed?.bytes ?? bytes);
    const { format, title, paragraphs } = openText(text);
    const builder = new SceneBuilder();
    for (const paragraph of paragraphs) {
        builder.add(paragraph);
        if (pace.isDue()) await pace.pause(paragraph.fraction ?? paragraph.span.end / text.length);
    }
    const characters = builder.finish();
    if (builder.scenes.length === 0) throw format === 'fountain' && !characters.length ? notAScript() : noScenes();
    return {
        format: packed?.format ?? format,
        title,
        scenes: builder.scenes,
        characters,
        hasLostLetters: text.includes('\ufffd'),
    };
}

/**
 * Reads a file, `{ size, pieces() }`, in any supported format, pausing now and then, or throws a Refusal that names the
 * cause. Resolves to its `screenplay` and the `bytes` to keep, which lack the frames of an exported board.
 * `onProgress(fraction)` is called at each pause, and may throw to stop the reading.
 */
export async function readScreenplayFile(file, { onProgress } = {}) {
    const gathering = createPace(onProgress);
    const bytes = await withoutFrames(file, (fraction) => gathering.isDue() && gathering.pause(fraction));
    return { bytes, screenplay: await parseScript(bytes, createPace(onProgress)) };
}

export const readScreenplay = async (bytes, options) =>
    (await readScreenplayFile(fileOfBytes(bytes), options)).screenplay;

/** The numbers that a screenplay's scenes will show once imported. */
export const previewNumbers = (scenes) =>
    sceneNumbers(scenes.map(({ number }) => ({ number, numberFromScript: number !== '' })));
