// A page is `{ width, height, items }` in points. Each item is a box, `{ kind, x, y, width, height }`, of the kind
// text, rule, picture or drawing. Printing and picture export both draw exactly these boxes.

export const PAPERS = {
    a4: { label: 'A4', short: 595, long: 842 },
    letter: { label: 'Letter', short: 612, long: 792 },
};

export const INK = { strong: '#342E37', soft: '#5A535E', accent: '#B80F52', rule: '#BBBBBB' };
export const LINE_SPACING = 1.35;

const MARGIN = 28;
const HEADER_HEIGHT = 26;

// Widths in ems. They leave room for DejaVu Sans, which is wide, and stands in where there is no Helvetica or Arial.
function glyphWidth(glyph) {
    if (glyph.codePointAt(0) >= 0x2e80) return 1;
    if (/[ .,:;'!ijlI·]/.test(glyph)) return 0.32;
    if (/[-frt()/\u0600-\u06ff]/.test(glyph)) return 0.45;
    if (/[@%mwMW]/.test(glyph)) return 0.95;
    return /[A-Z]/.test(glyph) ? 0.72 : 0.63;
}

export const textWidth = (text, size) => [...text].reduce((sum, glyph) => sum + glyphWidth(glyph), 0) * size;

/** Fills lines with `pieces`, such as words. A piece that is wider than a line has one to itself. */
export function packedLines(pieces, separator, width, size) {
    const lines = [];
    for (const piece of pieces) {
        const joined = lines.length ? lines.at(-1) + separator + piece : null;
        if (joined !== null && textWidth(joined, size) <= width) lines[lines.length - 1] = joined;
        else lines.push(piece);
    }
    return lines;
}

export function linesNeeded(text, width, size) {
    if (!text) return 0;
    // Chinese breaks between any two glyphs, but never before a stop, which carries the glyph before it over.
    const filled = Math.max(size, width - 1.5 * size);
    const linesOf = (line) => (textWidth(line, size) <= width ? 1 : Math.ceil(textWidth(line, size) / filled));
    return text
        .split('\n')
        .flatMap((paragraph) => packedLines(paragraph.split(' '), ' ', width, size))
        .reduce((sum, line) => sum + linesOf(line), 0);
}

/** Text that runs past its `lines` ends in an ellipsis, so nothing can overflow. */
export function textItem(text, { size, lines = 1, color = INK.strong, ...rest }) {
    return { kind: 'text', text, size, lines, color, height: lines * size * LINE_SPACING, ...rest };
}

/** A text item's text, cut to what is sure to fit, for a painter that adds no ellipsis of its own. */
export function textThatFits({ text, width, size, lines }) {
    if (linesNeeded(text, width, size) <= lines) return text;
    const glyphs = [...text];
    const cutAt = (length) => `${glyphs.slice(0, length).join('').trimEnd()}…`;
    let [fits, overflows] = [0, glyphs.length];
    while (overflows - fits > 1) {
        const middle = (fits + overflows) >> 1;
        if (linesNeeded(cutAt(middle), width, size) <= lines) fits = middle;
        else overflows = middle;
    }
    return cutAt(fits);
}

export const ruleItem = (x, y, width) => ({ kind: 'rule', x, y, width, height: 0.6, color: INK.rule });

export function pageSize(paper, isLandscape) {
    const { short, long } = PAPERS[paper];
    return isLandscape ? { width: long, height: short } : { width: short, height: long };
}

/** The room inside the margins, below the header if there is one. */
export function bodyOf({ width, height }, hasHeader) {
    const top = MARGIN + (hasHeader ? HEADER_HEIGHT : 0);
    return { x: MARGIN, y: top, width: width - 2 * MARGIN, height: height - top - MARGIN };
}

export function headerItems(size, { title, date, pageNumber, pageCount }) {
    const { x, width } = bodyOf(size, true);
    const stampWidth = 190;
    const stamp = `${date}  ·  Page ${pageNumber} of ${pageCount}`;
    return [
        textItem(title, { x, y: MARGIN - 2, width: width - stampWidth, size: 12, bold: true }),
        textItem(stamp, {
            x: x + width - stampWidth,
            y: MARGIN + 1,
            width: stampWidth,
            size: 9,
            align: 'right',
            color: INK.soft,
        }),
        ruleItem(x, MARGIN + 17, width),
    ];
}
