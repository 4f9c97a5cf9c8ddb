import { breathe } from './breathe.js';

const MOST_UNDER_WAY = 32;

/**
 * Runs `change(item)` for each of `items`, which may be asynchronous, several at a time, so that a browser can store
 * many files in one transaction. Even when one fails, it ends only once none is under way.
 */
export async function overlapping(items, change) {
    const underWay = [];
    const failures = [];
    try {
        for await (const item of items) {
            await breathe();
            if (underWay.length === MOST_UNDER_WAY) await underWay.shift();
            if (failures.length) break;
            underWay.push(change(item).catch((error) => failures.push(error)));
        }
    } finally {
        await Promise.all(underWay);
    }
    if (failures.length) throw failures[0];
}
