import { XMLParser } from 'fast-xml-parser';
import { cutOff, unsupported } from '../refusals.js';

const BATCH_CHARACTERS = 16000;

// Text stays exactly as typed: a run may be a single space, or look like a number.
const parser = new XMLParser({
    preserveOrder: true,
    trimValues: false,
    parseTagValue: false,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    htmlEntities: true,
    jPath: false,
});

function tagsIn(xml) {
    const skipped = /<!--[^]*?(?:-->|$)|<!\[CDATA\[[^]*?(?:\]\]>|$)/;
    const tag = /<(\/?)([A-Za-z_][\w:.-]*)(?:[\s/](?:"[^"<]*"|'[^'<]*'|[^"'<>]){0,5000})?>/;
    return xml.matchAll(new RegExp(`${skipped.source}|${tag.source}`, 'g'));
}

export function rootNameOf(xml) {
    for (const [, , name] of tagsIn(xml)) if (name) return name;
    return null;
}

function damagedAt(xml, offset) {
    return unsupported(`Its XML is damaged near line ${xml.slice(0, offset).split('\n').length}.`);
}

/** Where each child of the root's `bodyName` element starts and ends. Refuses a file whose tags do not pair up. */
function* childSpans(xml, bodyName) {
    const open = [];
    let start = 0;
    for (const match of tagsIn(xml)) {
        const [tag, isClosing, name] = match;
        if (!name) continue;
        if (!isClosing && open.length === 2) start = match.index;
        if (!isClosing && !tag.endsWith('/>')) {
            open.push(name);
            continue;
        }
        if (isClosing && open.pop() !== name) throw damagedAt(xml, match.index);
        if (open.length === 0) return;
        if (open.length === 2 && open[1] === bodyName) yield { start, end: match.index + tag.length };
    }
    throw cutOff();
}

function parseBatch(xml, spans) {
    let elements;
    try {
        elements = parser.parse(spans.map(({ start, end }) => xml.slice(start, end)).join(''));
    } catch {
        throw damagedAt(xml, spans[0].start);
    }
    if (elements.length !== spans.length) throw damagedAt(xml, spans[0].start);
    return elements.map((element, place) => ({ element, span: spans[place] }));
}

/**
 * Yields `{ element, span }` for each child of the root's `bodyName` element. The parser cannot pause, so it is given
 * a few pages at a time; that also keeps title pages, embedded pictures and entity declarations away from it.
 */
export function* bodyElements(xml, bodyName) {
    let batch = [];
    for (const span of childSpans(xml, bodyName)) {
        batch.push(span);
        if (span.end - batch[0].start < BATCH_CHARACTERS) continue;
        yield* parseBatch(xml, batch);
        batch = [];
    }
    if (batch.length) yield* parseBatch(xml, batch);
}

export const attributesOf = (element) => element?.[':@'] ?? {};

export const childrenNamed = (children, name) => children.filter((child) => child[name]);

export const textOfRuns = (children, runName) =>
    childrenNamed(children, runName)
        .flatMap((run) => run[runName].map((piece) => piece['#text'] ?? ''))
        .join('');
