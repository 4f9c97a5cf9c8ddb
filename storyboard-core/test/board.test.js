import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import Papa from 'papaparse';
import { SHOTS_PER_PAGE, boardPage } from '../src/board/boardPage.js';
import { BOARD_FIELDS } from '../src/board/fields.js';
import { PAPERS, textThatFits } from '../src/board/page.js';
import { pagesHtml } from '../src/board/pagesHtml.js';
import { planSvg } from '../src/board/planSvg.js';
import { shotListCsv, shotListPages } from '../src/board/shotList.js';
import { ASPECTS, aspectRatio } from '../src/camera/lens.js';
import { actor, facingPair, room, takeOf } from './support/takes.js';

const SEEDED = { seed: 8, numRuns: 150 };
const FIELDS = BOARD_FIELDS.map(({ id }) => id);
const MARKUP = '</p><script>alert("&")</script>';
const HEADER = { title: 'The Boat', date: '6 Jan 2027', pageNumber: 1, pageCount: 1 };

const factsOf = (text) => Object.fromEntries([...FIELDS, 'scene', 'picture'].map((id) => [id, text]));
const unit = fc.constantFrom('hold ', 'W', '镜头', 'القارب ', 'é', '\n', '🎬');
const anyText = fc.oneof(fc.string({ unit }), fc.string({ unit, maxLength: 400, size: 'max' }));
const anyFacts = fc.record(Object.fromEntries(FIELDS.map((id) => [id, anyText])));
const anyOptions = fc.record({
    paper: fc.constantFrom(...Object.keys(PAPERS)),
    perPage: fc.constantFrom(...SHOTS_PER_PAGE),
    fields: fc.subarray(FIELDS),
});
const anyShot = fc.record({ aspect: fc.constantFrom(...ASPECTS.map(({ value }) => value)), facts: anyFacts });

const overlap = (a, b, start, size) => Math.min(a[start] + a[size], b[start] + b[size]) - Math.max(a[start], b[start]);

function assertTidy({ width, height, items }) {
    items.forEach((item, index) => {
        const isInside =
            item.x >= 0 && item.y >= 0 && item.x + item.width <= width && item.y + item.height <= height - 20;
        assert.ok(isInside && item.width >= 0, `a ${item.kind} leaves its page`);
        for (const other of items.slice(0, index)) {
            const shared = Math.min(overlap(item, other, 'x', 'width'), overlap(item, other, 'y', 'height'));
            assert.ok(shared < 0.5, `a ${item.kind} covers a ${other.kind}`);
        }
    });
}

test('on a board, frames keep their ratio, and nothing leaves the page or covers anything else', () => {
    const property = fc.property(fc.array(anyShot, { minLength: 1, maxLength: 6 }), anyOptions, (all, options) => {
        const plan = options.fields.includes('plan') ? '<svg/>' : null;
        const shots = all.slice(0, options.perPage).map((shot) => ({ ...shot, plan }));
        const page = boardPage(shots, { ...HEADER, ...options });
        assertTidy(page);
        const frames = page.items.filter(({ kind }) => kind === 'picture');
        assert.equal(frames.length, shots.length);
        frames.forEach(({ width, height }, at) =>
            assert.ok(Math.abs(width / height - aspectRatio(shots[at].aspect)) < 1e-6),
        );
    });
    fc.assert(property, SEEDED);
});

test('a shot list has each shot once, in order, within its pages', () => {
    const property = fc.property(fc.array(anyFacts, { minLength: 1 }), anyOptions, (rows, options) => {
        const numbered = rows.map((facts, index) => ({ ...facts, number: `#${index}` }));
        const pages = shotListPages(numbered, { ...HEADER, ...options });
        pages.forEach(assertTidy);
        const listed = pages.flatMap(({ items }) => items.map(({ text }) => text)).filter((text) => text?.[0] === '#');
        assert.deepEqual(
            listed,
            numbered.map(({ number }) => number),
        );
    });
    fc.assert(property, { ...SEEDED, numRuns: 40 });
});

test('a shot list names a scene once on each page that it reaches', () => {
    const rows = Array.from({ length: 30 }, (_, at) => ({ ...factsOf('x'), scene: at < 3 ? '1' : '2' }));
    const pages = shotListPages(rows, { ...HEADER, paper: 'a4', fields: ['heading'] });
    const scenesOn = ({ items }) => items.flatMap(({ text }) => text?.match(/^Scene \d/) ?? []);
    assert.deepEqual(pages.map(scenesOn), [['Scene 1', 'Scene 2'], ['Scene 2']]);
});

test('a heading that is too long for its cell keeps its time of day', () => {
    const heading = 'INT. FISHERMAN’S COTTAGE - KITCHEN AND BACK PORCH - NIGHT (1962)';
    const options = { ...HEADER, paper: 'a4', perPage: 6, fields: ['heading'] };
    const { items } = boardPage([{ aspect: 1.77, facts: { heading } }], options);
    assert.match(items.at(-1).text, /^INT\. FISHERMAN’S COTTAGE.*… - NIGHT$/);
});

test('text is cut with an ellipsis only where it outgrows its lines', () => {
    const box = { width: 100, size: 10, lines: 2 };
    assert.equal(textThatFits({ ...box, text: 'Hold\non' }), 'Hold\non');
    assert.equal(textThatFits({ ...box, text: 'Hold\non\nher hands' }), 'Hold\non…');
    assert.match(textThatFits({ ...box, text: '镜'.repeat(50) }), /^镜{15,19}…$/);
});

test('markup in users’ text stays text in a page and its plan', () => {
    const plan = planSvg(takeOf([actor('<script>', [0, 0])]));
    const options = { ...HEADER, title: MARKUP, paper: 'a4', perPage: 1, fields: FIELDS };
    const html = pagesHtml(
        [boardPage([{ aspect: 1.77, facts: factsOf(MARKUP), plan }], options)],
        MARKUP,
        () => 'a.jpg',
    );
    assert.doesNotMatch(html, /<script/);
    assert.ok(html.includes('&lt;/p&gt;&lt;script&gt;alert(&quot;&amp;&quot;)'));
    assert.equal(XMLValidator.validate(plan), true);
});

test('on open ground, a plan closes in on the actors and keeps their names apart', () => {
    const ground = room(200, 200).filter(({ kind }) => kind === 'floor');
    const names = [...planSvg(takeOf([...ground, ...facingPair()])).matchAll(/<text x="(.*?)" y="(.*?)"/g)];
    assert.equal(names.length, 2);
    assert.ok(Math.abs(names[0][1] - names[1][1]) > 20 && Math.abs(names[0][2] - names[1][2]) > 9);
});

test('a CSV cell keeps its text, and never starts a formula', () => {
    const notesAfterTrip = (notes) => {
        const csv = shotListCsv([{ ...factsOf('1'), notes }], ['notes']);
        return Papa.parse(csv, { header: true, skipEmptyLines: true }).data.map((row) => row.Notes);
    };
    for (const text of ['a, "b"\nc', '镜头 é', '']) assert.deepEqual(notesAfterTrip(text), [text]);
    for (const text of ['=SUM(A1)\nx', '+1', '-1', '@x']) assert.deepEqual(notesAfterTrip(text), [`'${text}`]);
});

test('whichever fields are chosen, long shot data gets all of its lines', () => {
    const facts = {
        ...factsOf('x'),
        size: 'Medium close-up over-the-shoulder, high angle',
        lens: '135 mm',
        fStop: 'f/5.6',
        ratio: '2.39:1',
        sensor: 'Large-format open gate',
        height: '1.65 m',
        move: 'Dolly in, pan left',
        duration: '12.5 s',
    };
    const property = fc.property(anyShot, anyOptions, ({ aspect }, options) => {
        const plan = options.fields.includes('plan') ? '<svg/>' : null;
        const { items } = boardPage([{ aspect, facts, plan }], { ...HEADER, ...options });
        const printed = items.flatMap(({ text, lines }) => text?.split('\n').slice(0, lines) ?? []).join('\n');
        for (const field of options.fields.filter((id) => facts[id] !== 'x'))
            assert.ok(printed.includes(facts[field]), field);
    });
    fc.assert(property, { ...SEEDED, numRuns: 1000 });
});
