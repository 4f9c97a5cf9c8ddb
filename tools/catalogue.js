// Draws the catalogue's contact sheets into out/catalogue/, and prints how much it holds.
// Usage: npm run -s catalogue [-- PART_OF_A_SHEET_NAME...]
import { mkdirSync, readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { openStudio, openPage } from './studio.js';

const SHEETS = new URL('./catalogue/sheets/', import.meta.url);
const OUT = new URL('../out/catalogue/', import.meta.url);

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A cell is `{ label, take }`, or `{ label, objects, framing }` to be framed as the library frames it. */
async function cellHtml(studio, { label, take, objects, framing }, [width, height]) {
    const options = { width, format: 'jpeg' };
    const picture = take
        ? await studio.still(take, options)
        : await studio.catalogue(objects, { ...options, framing, ratio: width / height });
    return `<div><img width="${width}" src="data:image/jpeg;base64,${picture.toString('base64')}"><br>${escaped(label)}</div>`;
}

async function drawSheet(studio, page, { name, columns, cell, cells }) {
    const drawn = [];
    for (const each of cells) drawn.push(await cellHtml(studio, each, cell));
    const grid = `display: inline-grid; grid-template-columns: repeat(${columns}, ${cell[0]}px); gap: 4px; padding: 4px`;
    await page.setContent(`<main style="${grid}; font: 13px sans-serif; text-align: center">${drawn.join('')}</main>`);
    const path = fileURLToPath(new URL(`${name}.png`, OUT));
    await page.locator('main').screenshot({ path });
    console.error(path);
}

const filters = process.argv.slice(2);
const modules = await Promise.all(readdirSync(SHEETS).map((file) => import(new URL(file, SHEETS))));
const sheets = modules
    .flatMap((module) => module.sheets)
    .filter(({ name }) => !filters.length || filters.some((filter) => name.includes(filter)));

if (sheets.length) {
    mkdirSync(OUT, { recursive: true });
    const [studio, layout] = await Promise.all([openStudio(), openPage('')]);
    try {
        for (const sheet of sheets) await drawSheet(studio, layout.page, sheet);
    } finally {
        await Promise.all([studio.close(), layout.close()]);
    }
} else {
    console.error(`No sheet's name contains ${filters.join(' or ')}.`);
    process.exitCode = 1;
}
console.log(JSON.stringify(Object.assign({}, ...modules.map((module) => module.counts))));
