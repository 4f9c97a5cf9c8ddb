import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { readScreenplay } from '../../src/screenplay/readScreenplay.js';

export const readText = (text) => readScreenplay(strToU8(text));

/** What a reader must get right, in the form that the writers below take. */
export const storyOf = ({ scenes }) =>
    scenes.map(({ heading, lines }) => ({
        heading,
        lines: lines.map(({ speaker, text }) => (speaker ? { speaker, text } : { text })),
    }));

const word = fc.constantFrom(...'boat rope tide café naïve 007 R&D <b> "so" o’clock waits runs under the a'.split(' '));
const sentence = fc.array(word, { minLength: 2, maxLength: 6 }).map((words) => `Then ${words.join(' ')}.`);
const speaker = fc.constantFrom('ODA', 'REN', 'DR. ÉLODIE', 'COP #2', 'МАША', 'O’NEIL');
const heading = fc
    .tuple(
        fc.constantFrom('INT.', 'EXT.', 'EXT/INT.', 'I/E', 'ИНТ.', 'AUSSEN'),
        fc.constantFrom('MILL', 'CAFÉ 7', 'ODA’S ROOM', 'B&B - HALL'),
        fc.constantFrom('DAY', 'NIGHT'),
    )
    .map(([setting, place, time]) => `${setting} ${place} - ${time}`);
const plainRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const line = fc.oneof(plainRecord({ text: sentence }), plainRecord({ speaker, text: sentence }));

export const anyStory = fc.array(plainRecord({ heading, lines: fc.array(line, { maxLength: 6 }) }), {
    minLength: 1,
    maxLength: 8,
});

const paragraphsOf = (story) =>
    story.flatMap(({ heading, lines }) => [
        ['Scene Heading', heading],
        ...lines.flatMap(({ speaker, text }) =>
            speaker
                ? [
                      ['Character', speaker],
                      ['Dialogue', text],
                  ]
                : [['Action', text]],
        ),
    ]);
const escaped = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/é/g, '&#233;');
const inRuns = (text, tag) =>
    [text.slice(0, 4), text.slice(4, 5), text.slice(5)].map((run) => `<${tag}>${escaped(run)}</${tag}>`).join('');

export const asFountain = (story) =>
    paragraphsOf(story)
        .map(([style, text]) => (style === 'Dialogue' ? `${text}\n` : `\n${text}\n`))
        .join('');

const MARGINS = { Character: 32, Dialogue: 20 };
const asPage = (story) =>
    paragraphsOf(story)
        .map(([style, text]) => `${style === 'Dialogue' ? '' : '\n'}${' '.repeat(MARGINS[style] ?? 10)}${text}\n`)
        .join('');

export function asFinalDraft(story) {
    const body = paragraphsOf(story).map(
        ([style, text]) => `<Paragraph Type="${style}">${inRuns(text, 'Text')}</Paragraph>`,
    );
    return `<?xml version="1.0"?>\n<FinalDraft Version="5">\n<Content>\n${body.join('\n')}\n</Content>\n</FinalDraft>\n`;
}

function asOpenScreenplay(story) {
    const body = paragraphsOf(story).map(
        ([style, text]) => `<para><style basestyle="${style}"/>${inRuns(text, 'text')}</para>`,
    );
    return `<document><paragraphs>${body.join('\n')}</paragraphs></document>`;
}

const utf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

/** Each turns a story into the bytes of a file. */
export const WRITERS = {
    fountain: (story) => strToU8(asFountain(story)),
    windowsFountain: (story) => utf16(asFountain(story).replace(/\n/g, '\r\n')),
    page: (story) => strToU8(asPage(story)),
    finalDraft: (story) => strToU8(asFinalDraft(story)),
    decomposedFinalDraft: (story) => strToU8(`\ufeff${asFinalDraft(story).normalize('NFD').replace(/\n/g, '\r')}`),
    openScreenplay: (story) => strToU8(asOpenScreenplay(story)),
    fadeIn: (story) => zipSync({ 'document.xml': strToU8(asOpenScreenplay(story)) }),
    highland: (story) => zipSync({ 'Story.textbundle/text.md': strToU8(asFountain(story)) }),
};
