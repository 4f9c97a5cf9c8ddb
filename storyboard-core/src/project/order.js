import { generateNKeysBetween } from 'fractional-indexing';

const compare = (a, b) => (a < b ? -1 : Number(a > b));

export const sortedByOrder = (records) => [...records].sort((a, b) => compare(a.order, b.order) || compare(a.id, b.id));

/** Order keys for `count` records to be put at `index` among the sorted `siblings`. */
export function claimOrderKeys(tx, siblings, index, count = 1) {
    const before = siblings[index - 1]?.order ?? null;
    // Two devices can pick the same key. No key fits between equals, so the later ones move along.
    const tied = siblings.slice(index).filter(({ order }) => order === before);
    const after = siblings[index + tied.length]?.order ?? null;
    const keys = generateNKeysBetween(before, after, count + tied.length);
    tied.forEach((record, place) => tx.update(record, { order: keys[count + place] }));
    return keys.slice(0, count);
}

export function moveInOrder(tx, siblings, id, toIndex) {
    const others = siblings.filter((record) => record.id !== id);
    const fromIndex = siblings.findIndex((record) => record.id === id);
    const index = Math.max(0, Math.min(others.length, toIndex));
    if (index !== fromIndex) tx.update(siblings[fromIndex], { order: claimOrderKeys(tx, others, index)[0] });
}
