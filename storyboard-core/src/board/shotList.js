import Papa from 'papaparse';
import { BOARD_FIELDS } from './fields.js';
import { INK, LINE_SPACING, bodyOf, headerItems, linesNeeded, pageSize, ruleItem, textItem } from './page.js';

const TEXT_SIZE = 8;
const PADDING = 4;
const COLUMN_GAP = 7;
const HEAD_HEIGHT = 28;
const SCENE_SIZE = 9;
const SCENE_HEIGHT = 24;
// One long note must not take a page to itself. The CSV holds it whole.
const MOST_LINES = 12;

// Each column's share of the page.
const COLUMN_WEIGHTS = {
    number: 6.5,
    size: 13,
    sensor: 9,
    lens: 5.5,
    ratio: 5,
    height: 5.5,
    fStop: 5,
    move: 7,
    duration: 7,
    notes: 22,
    lines: 22,
};

const listedFields = (fields) =>
    BOARD_FIELDS.filter(({ id }) => id !== 'plan' && (id === 'number' || fields.includes(id)));

function columnsAcross(body, fields) {
    const listed = listedFields(fields).filter(({ id }) => id in COLUMN_WEIGHTS);
    const unit = body.width / listed.reduce((sum, { id }) => sum + COLUMN_WEIGHTS[id], 0);
    let x = body.x;
    return listed.map(({ id, label }) => {
        const column = { id, label, x, width: COLUMN_WEIGHTS[id] * unit - COLUMN_GAP };
        x += COLUMN_WEIGHTS[id] * unit;
        return column;
    });
}

const cellLines = (text, { width }) => linesNeeded(text, width, TEXT_SIZE);

function sceneItems({ scene, heading }, { x, y, width }) {
    const style = { size: SCENE_SIZE, bold: true, color: INK.accent };
    return [ruleItem(x, y, width), textItem(`Scene ${scene}   ${heading}`, { x, y: y + 2 * PADDING, width, ...style })];
}

/** The pages of a table with a row for each shot's facts, under its scene's heading. */
export function shotListPages(allFacts, { paper, fields, title, date }) {
    const size = pageSize(paper, true);
    const body = bodyOf(size, true);
    const columns = columnsAcross(body, fields);
    const head = columns.map(({ label, x, width }) =>
        textItem(label, { x, y: body.y, width, size: TEXT_SIZE, lines: 2, bold: true, color: INK.soft }),
    );
    const pages = [];
    let y = Infinity;
    let headed = null;
    for (const facts of allFacts) {
        const lines = Math.min(MOST_LINES, Math.max(...columns.map((column) => cellLines(facts[column.id], column))));
        const height = lines * TEXT_SIZE * LINE_SPACING + 2 * PADDING;
        const needsHeading = () =>
            fields.includes('heading') && (!headed || facts.scene !== headed.scene || facts.heading !== headed.heading);
        if (y + height + (needsHeading() ? SCENE_HEIGHT : 0) > body.y + body.height) {
            pages.push([...head]);
            y = body.y + HEAD_HEIGHT;
            headed = null;
        }
        if (needsHeading()) {
            pages.at(-1).push(...sceneItems(facts, { ...body, y }));
            y += SCENE_HEIGHT;
            headed = facts;
        }
        const cells = columns.map(({ id, x, width }) =>
            textItem(facts[id], { x, y: y + PADDING, width, size: TEXT_SIZE, lines, bold: id === 'number' }),
        );
        pages.at(-1).push(ruleItem(body.x, y, body.width), ...cells);
        y += height;
    }
    return pages.map((items, index) => ({
        ...size,
        items: [...headerItems(size, { title, date, pageNumber: index + 1, pageCount: pages.length }), ...items],
    }));
}

// Papa's own test for a formula misses cells that hold a line break.
const FORMULA_START = /^[=+\-@\t\r]/;

/** Each row is a shot's facts and the name of its `picture` file. The byte-order mark tells Excel that it is UTF-8. */
export function shotListCsv(rows, fields) {
    const columns = [{ id: 'scene', label: 'Scene' }, ...listedFields(fields), { id: 'picture', label: 'Picture' }];
    // A spreadsheet would read 16:9 as a time of day.
    const cell = (row, id) => (id === 'ratio' ? row.ratio.replace(':', ' to ') : row[id]);
    const table = [columns.map(({ label }) => label), ...rows.map((row) => columns.map(({ id }) => cell(row, id)))];
    return `\uFEFF${Papa.unparse(table, { escapeFormulae: FORMULA_START })}\r\n`;
}
