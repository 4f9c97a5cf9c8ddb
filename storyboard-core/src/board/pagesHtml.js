import escapeHtml from 'escape-html';
import { INK, LINE_SPACING } from './page.js';

const pt = (value) => `${value.toFixed(2)}pt`;
const place = ({ x, y, width, height }) => `left:${pt(x)};top:${pt(y)};width:${pt(width)};height:${pt(height)}`;

function textHtml(item) {
    const style = [
        place(item),
        `font-size:${pt(item.size)};color:${item.color};-webkit-line-clamp:${item.lines};text-align:${item.align ?? 'left'}`,
        item.bold && 'font-weight:bold',
        item.italic && 'font-style:italic',
    ];
    return `<p style="${style.filter(Boolean).join(';')}">${escapeHtml(item.text)}</p>`;
}

const ITEM_HTML = {
    text: textHtml,
    rule: (item) => `<div style="${place(item)};border-top:${pt(item.height)} solid ${item.color}"></div>`,
    picture: (item, uriOf) => `<img alt="" style="${place(item)}" src="${escapeHtml(uriOf(item))}">`,
    drawing: (item) => `<div style="${place(item)}">${item.svg}</div>`,
};

// A sheet a little shorter than its paper, since print engines round differently and would add blank pages.
const SLACK = 4;

/** A printable document of pages that are all one size. `uriOf(item)` gives each picture's address. */
export function pagesHtml(pages, title, uriOf) {
    const { width, height } = pages[0];
    const sheets = pages.map(
        ({ items }) => `<section>${items.map((item) => ITEM_HTML[item.kind](item, uriOf)).join('')}</section>`,
    );
    return `<!DOCTYPE html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>
@page { size: ${width}pt ${height}pt; margin: 0; }
* { margin: 0; box-sizing: border-box; }
html { font-family: Helvetica, Arial, sans-serif; -webkit-text-size-adjust: none; }
section { position: relative; width: ${width}pt; height: ${height - SLACK}pt; overflow: hidden; page-break-inside: avoid; }
section + section { page-break-before: always; }
section > * { position: absolute; }
section svg { display: block; width: 100%; height: 100%; }
img { outline: 0.6pt solid ${INK.strong}; }
p { display: -webkit-box; -webkit-box-orient: vertical; overflow: hidden; line-height: ${LINE_SPACING};
    white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
</style></head><body>${sheets.join('')}</body></html>`;
}
