import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { LIMITS } from '../src/project/limits.js';
import { finalDraftSceneStarts } from '../src/screenplay/formats/finalDraft.js';
import { decodeText, readScreenplay } from '../src/screenplay/readScreenplay.js';
import { anyStory, asFinalDraft, readText, storyOf, WRITERS } from './support/screenplays.js';

const OWN_SAMPLES = join(import.meta.dirname, 'screenplays');
const { SAMPLES_DIR } = process.env;

async function assertReadsAsExpected(bytes, expected) {
    if (expected.refused) return assert.rejects(readScreenplay(bytes), new RegExp(expected.refused));
    const { scenes, characters } = await readScreenplay(bytes);
    const found = {
        scenes: scenes.length,
        firstHeading: scenes[0].heading,
        lastHeading: scenes.at(-1).heading,
        numbers: scenes.map(({ number }) => number),
        speakers: characters.map(({ name }) => name).sort(),
    };
    const wanted = { ...expected, speakers: expected.speakers && [...expected.speakers].sort() };
    for (const key of Object.keys(found)) assert.deepEqual(found[key], wanted[key] ?? found[key], key);
}

function testSamplesIn(folder) {
    for (const [name, expected] of Object.entries(JSON.parse(readFileSync(join(folder, 'expected.json'))))) {
        test(name, async () => {
            const bytes = readFileSync(join(folder, name));
            await assertReadsAsExpected(bytes, expected);
            if (/\.(?:fadein|highland)$/.test(name)) return;
            const resaved = decodeText(bytes).normalize('NFD').replace(/\r?\n/g, ' \r\n');
            await assertReadsAsExpected(Buffer.from(`\ufeff${resaved}`, 'utf16le'), expected);
        });
    }
}

describe('our own samples, as saved and saved again', () => testSamplesIn(OWN_SAMPLES));
describe('outside samples, as saved and saved again', { skip: !SAMPLES_DIR && 'SAMPLES_DIR is not set' }, () =>
    testSamplesIn(join(SAMPLES_DIR, 'screenplays')),
);

const anyWriter = fc.constantFrom(...Object.keys(WRITERS));

test('any story reads back the same from every format', () =>
    fc.assert(
        fc.asyncProperty(anyStory, anyWriter, async (story, writer) => {
            assert.deepEqual(storyOf(await readScreenplay(WRITERS[writer](story))), story);
        }),
        { seed: 5, numRuns: 600 },
    ));

test('a damaged file gives scenes or a refusal, never a crash', () => {
    const noise = fc.oneof(
        fc.uint8Array({ maxLength: 4 }),
        fc.constantFrom('<', '&', '"', '[[', '/*', '\n\n', '(', '<!--', '<__proto__/>', '&#0;', '@', '.').map(strToU8),
    );
    const splices = fc.array(fc.tuple(fc.nat(4000), fc.nat(40), noise), { minLength: 1, maxLength: 4 });
    return fc.assert(
        fc.asyncProperty(anyStory, anyWriter, splices, async (story, writer, cuts) => {
            const bytes = [...WRITERS[writer](story)];
            cuts.forEach(([at, length, inserted]) => bytes.splice(at % (bytes.length + 1), length, ...inserted));
            const outcome = await readScreenplay(Uint8Array.from(bytes)).catch((error) => error);
            assert.ok(outcome.name === 'Refusal' || outcome.scenes?.length > 0, outcome.stack);
        }),
        { seed: 6, numRuns: 2000 },
    );
});

test('each refusal names its cause', async () => {
    const bomb = zipSync({ 'document.xml': new Uint8Array(LIMITS.screenplayBytes + 1) }, { level: 1 });
    const lyingBomb = Buffer.from(bomb);
    lyingBomb.writeUInt32LE(100, lyingBomb.lastIndexOf('PK\x01\x02') + 24);
    const causes = [
        [strToU8('%PDF-1.7'), /not a supported screenplay.*PDF.*Fountain.*Paste script text/],
        [strToU8('{\\rtf1 INT. MILL - DAY}'), /not a supported screenplay.*rich text/],
        [zipSync({ 'word/document.xml': strToU8('<w/>') }), /not a supported screenplay.*Word/],
        [Uint8Array.of(137, 80, 78, 71, 0, 0), /not a supported screenplay.*not text/],
        [new Uint8Array(0), /not a supported screenplay.*empty/],
        [strToU8('<?xml version="1.0"?><svg/>'), /not a supported screenplay.*XML/],
        [strToU8('<FinalDraft>\n<Content></Text></FinalDraft>'), /damaged near line 2/],
        [strToU8('Milk, eggs.'), /not a supported screenplay.*no scenes/],
        [strToU8('INT. MILL - DAY\n\n'.repeat(2001)), /2,000 scenes/],
        [new Uint8Array(LIMITS.screenplayBytes + 1), /20 MB/],
        [bomb, /20 MB/],
        [lyingBomb, /damaged/],
    ];
    for (const [bytes, message] of causes) await assert.rejects(readScreenplay(bytes), { name: 'Refusal', message });
});

test('declared entities are not expanded', async () => {
    const xml = asFinalDraft([{ heading: 'INT. MILL', lines: [] }])
        .replace('<FinalDraft', '<!DOCTYPE a [<!ENTITY big "xxxxxxxx">]><FinalDraft')
        .replace('MILL', 'MILL &big;');
    assert.equal((await readText(xml)).scenes[0].heading, 'INT. MILL &BIG;');
});

const PIER = [
    {
        heading: 'EXT. PIER - DAY',
        lines: [
            { text: 'Gulls wheel over the boats, and the tide is further out than anyone has seen it.' },
            { speaker: 'ODA', text: 'We could walk across to the island from here.' },
            { text: 'Ren looks at the mud, at the sky, and at his new shoes.' },
            { speaker: 'REN', text: 'No.' },
            { speaker: 'ODA', text: 'Yes.' },
        ],
    },
];
const LAYOUTS = {
    'copied from a PDF': [
        'LOW TIDE\nWritten by A. Writer\n12 EXT.\nPIER - DAY 12',
        'Gulls wheel over the boats, and the tide is further out than\nanyone has seen it.',
        'ODA\nWe could walk across to the island\nfrom here.\n2.\n12 CONTINUED: 12',
        'Ren looks at the mud, at the sky, and at his new shoes.\nREN\n(firmly)\nNo.\nODA (CONT’D)\nYes.',
    ].join('\n'),
    'from a word processor': PIER.flatMap(({ heading, lines }) => [heading, ...lines.flatMap(Object.values)]).join(
        '\n\n',
    ),
    'with dual dialogue side by side': `EXT. PIER - DAY

${PIER[0].lines[0].text}

                    ODA
          ${PIER[0].lines[1].text}

${PIER[0].lines[2].text}

          REN                         ODA
    No.                         Yes.
`,
};

for (const [layout, text] of Object.entries(LAYOUTS)) {
    test(`text ${layout}`, async () => {
        const screenplay = await readText(text);
        assert.deepEqual(storyOf(screenplay), PIER);
        assert.equal(screenplay.characters.length, 2);
    });
}

test('Fountain marks, extensions and a voice before the first heading', async () => {
    const { title, scenes } = await readText(
        'Title: _**Low Tide**_\nAuthor: A\n\nODA (V.O.)\nBy noon it was gone.\n\n.PIER #4A#\n\nCLOSE ON ODA\nShe *waits*.\n\n' +
            'Interior designers pass.\n\nODA (O.S.) (CONT’D) ^\n(low)\nNow.\n  \nOr never.\n\n> BURN TO WHITE.\n',
    );
    assert.equal(title, 'Low Tide');
    assert.deepEqual(scenes, [
        {
            number: '4A',
            heading: 'PIER',
            scriptIndex: 0,
            speakers: ['ODA'],
            lines: [
                { kind: 'dialogue', speaker: 'ODA', extension: 'V.O.', text: 'By noon it was gone.' },
                { kind: 'action', text: 'CLOSE ON ODA She waits.' },
                { kind: 'action', text: 'Interior designers pass.' },
                { kind: 'dialogue', speaker: 'ODA', extension: 'O.S.', parenthetical: 'low', text: 'Now. Or never.' },
                { kind: 'transition', text: 'BURN TO WHITE.' },
            ],
        },
    ]);
});

test('scene starts in a Final Draft file are the paragraphs that scriptIndex counts', async () => {
    for (const name of ['omitted-and-notes.fdx', 'heading-as-action.fdx', 'empty-paragraphs.fdx']) {
        const xml = readFileSync(join(OWN_SAMPLES, name), 'utf8').replace(/\n/g, '\r\n');
        const starts = finalDraftSceneStarts(xml).map(({ start, end }) =>
            xml.slice(start, end).replace(/<[^>]*>/g, ''),
        );
        assert.deepEqual(
            starts,
            (await readText(xml)).scenes.map(({ heading }) => heading),
        );
    }
});

test('a long reading pauses, and can be stopped', async (context) => {
    let now = 0;
    context.mock.method(Date, 'now', () => (now += 10));
    const onProgress = () => {
        throw new Error('Stopped');
    };
    await assert.rejects(readScreenplay(strToU8('INT. MILL - DAY\n\n'.repeat(50)), { onProgress }), /Stopped/);
});
