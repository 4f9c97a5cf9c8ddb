export const squeeze = (text) => text.replace(/\s+/g, ' ').trim();

/** The form in which headings and names are compared. */
export const shout = (text) => squeeze(text.toUpperCase().normalize('NFC'));

/** For searching: no case, accents or curly apostrophes. */
export const plain = (text) =>
    text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[‘’]/g, "'");

export const wordsOf = (text) => text.toLowerCase().match(/[^\s.,;:!?"“”()…—–-]+/g) ?? [];

export const isUpperCase = (text) => text === text.toUpperCase() && text !== text.toLowerCase();

export const counted = (count, noun) => `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** Groups items in a Map, keeping their order. */
export function groupedBy(items, keyOf) {
    const groups = new Map();
    for (const item of items) {
        const key = keyOf(item);
        if (groups.has(key)) groups.get(key).push(item);
        else groups.set(key, [item]);
    }
    return groups;
}
