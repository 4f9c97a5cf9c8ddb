import { letterbox } from '../camera/lens.js';
import {
    INK,
    LINE_SPACING,
    bodyOf,
    headerItems,
    linesNeeded,
    packedLines,
    pageSize,
    textItem,
    textWidth,
} from './page.js';

const GUTTER = 16;
const GAP = 4;

const LAYOUTS = {
    1: { columns: 1, rows: 1, isLandscape: true, textSize: 11, planSide: 136 },
    2: { columns: 1, rows: 2, isLandscape: false, textSize: 10, planSide: 112 },
    4: { columns: 2, rows: 2, isLandscape: true, textSize: 8, planSide: 90 },
    6: { columns: 2, rows: 3, isLandscape: false, textSize: 9, planSide: 90 },
};

export const SHOTS_PER_PAGE = Object.keys(LAYOUTS).map(Number);

export const boardPageSize = ({ paper, perPage }) => pageSize(paper, LAYOUTS[perPage].isLandscape);

const DATA_FIELDS = ['size', 'lens', 'fStop', 'sensor', 'ratio', 'height', 'move', 'duration'];
const TITLE_SCALE = 1.3;
// Bold letters are this much wider than textWidth allows for.
const BOLD_WIDTH = 1.1;
const SHORTEST_PLACE = 14;
const MOST_EXTRA_LINES = 3;

const titleLines = (fields) => (fields.includes('number') || fields.includes('heading') ? TITLE_SCALE : 0);

/** The same for every shot of a board, so that its frames line up. */
function linesReserved(fields) {
    const dataCount = DATA_FIELDS.filter((field) => fields.includes(field)).length;
    const prose = ['notes', 'lines'].filter((field) => fields.includes(field)).length * 2;
    return titleLines(fields) + Math.ceil(dataCount / 6) + prose;
}

/** A heading that is too long loses the end of its place, since the crew needs its DAY or NIGHT. */
function fittedHeading(heading, width, size) {
    const time = / [-–—] (?!.* [-–—] )[^,(]{1,20}/.exec(heading);
    if (!time || textWidth(heading, size) <= width) return heading;
    const ending = time[0].trimEnd();
    const place = heading.slice(0, time.index);
    if (textWidth(place + ending, size) <= width) return place + ending;
    let room = width - textWidth(`……${ending}`, size);
    const kept = [...place].filter((glyph) => (room -= textWidth(glyph, size)) >= 0).join('');
    return kept.length < SHORTEST_PLACE ? heading : `${kept.replace(/[-–— ]+$/, '')}…${ending}`;
}

function titleItems({ number, heading }, { x, y, width }, size) {
    const numberWidth = number ? Math.min(width, textWidth(number, size * TITLE_SCALE) + size) : 0;
    const headingBox = { x: x + numberWidth, y: y + size * 0.33, width: width - numberWidth };
    return [
        number &&
            textItem(number, { x, y, width: numberWidth, size: size * TITLE_SCALE, bold: true, color: INK.accent }),
        heading &&
            textItem(fittedHeading(heading, headingBox.width / BOLD_WIDTH, size), { ...headingBox, size, bold: true }),
    ].filter(Boolean);
}

function dataLines(facts, width, size) {
    const data = DATA_FIELDS.filter((field) => facts[field]).map((field) =>
        field === 'height' ? `Height ${facts.height}` : facts[field],
    );
    return packedLines(data, ' · ', width, size);
}

function captionItems(facts, box, size) {
    const lineHeight = size * LINE_SPACING;
    const items = titleItems(facts, box, size);
    let y = box.y + (items.length ? lineHeight * TITLE_SCALE : 0);
    const linesLeft = () => Math.floor((box.y + box.height - y) / lineHeight + 0.01);
    const needs = (text) => linesNeeded(text, box.width, size);
    const write = (text, most, style) => {
        const lines = Math.min(needs(text), most);
        if (lines <= 0) return;
        items.push(textItem(text, { x: box.x, y, width: box.width, size, lines, ...style }));
        y += lines * lineHeight;
    };
    write(dataLines(facts, box.width, size).join('\n'), linesLeft(), { color: INK.soft });
    // Notes and lines each get half of the room, and whatever the other does not need.
    write(facts.notes, Math.max(Math.ceil(linesLeft() / 2), linesLeft() - needs(facts.lines)));
    write(facts.lines, linesLeft(), { italic: true });
    return items;
}

function cellItems(shot, cell, fields, layout, extraLines = 0) {
    const { columns, textSize: size, planSide } = layout;
    const lineHeight = size * LINE_SPACING;
    const reserved = Math.max(
        (linesReserved(fields) + extraLines) * lineHeight,
        fields.includes('plan') ? planSide : 0,
    );
    const fitted = letterbox({ width: cell.width, height: cell.height - (reserved && reserved + GAP) }, shot.aspect);
    // Frame and caption share a left edge. In a narrow cell the caption needs all of the width.
    const inset = reserved && columns > 1 ? 0 : fitted.x;
    const frame = { ...fitted, x: cell.x + inset, y: cell.y + (reserved ? 0 : fitted.y) };
    const items = [{ kind: 'picture', bytes: shot.bytes, ...frame }];
    if (!reserved) return items;
    if (shot.arrows) items.push({ kind: 'drawing', svg: shot.arrows, ...frame });

    const top = frame.y + frame.height + GAP;
    const caption = { x: cell.x + inset, y: top, width: cell.width - 2 * inset, height: cell.y + cell.height - top };
    if (shot.plan) {
        const x = caption.x + caption.width - planSide;
        items.push({ kind: 'drawing', svg: shot.plan, x, y: top, width: planSide, height: planSide });
        caption.width -= planSide + GAP;
    }
    const facts = Object.fromEntries(fields.map((field) => [field, shot.facts[field]]));
    // Notes may be cut short, but not the data: the frame gives way to it.
    const isCramped =
        (titleLines(fields) + dataLines(facts, caption.width, size).length) * lineHeight > caption.height + 0.01;
    if (isCramped && extraLines < MOST_EXTRA_LINES) return cellItems(shot, cell, fields, layout, extraLines + 1);
    return [...items, ...captionItems(facts, caption, size)];
}

/**
 * Lays out one page of `shots`, each `{ bytes, aspect, facts, arrows, plan }`, where `bytes` is its frame's JPEG.
 * `options` holds `paper`, `perPage` and `fields`, and for the header `title`, `date`, `pageNumber` and `pageCount`.
 */
export function boardPage(shots, options) {
    const layout = LAYOUTS[options.perPage];
    const { columns, rows } = layout;
    const size = boardPageSize(options);
    const hasData = options.fields.length > 0;
    const body = bodyOf(size, hasData);
    const width = (body.width - GUTTER * (columns - 1)) / columns;
    const height = (body.height - GUTTER * (rows - 1)) / rows;
    const cells = shots.flatMap((shot, index) => {
        const x = body.x + (index % columns) * (width + GUTTER);
        const y = body.y + Math.floor(index / columns) * (height + GUTTER);
        return cellItems(shot, { x, y, width, height }, options.fields, layout);
    });
    return { ...size, items: [...(hasData ? headerItems(size, options) : []), ...cells] };
}
