import { PAGE_BYTES, PAGE_RECORDS } from 'storyboard-core/project/syncProtocol.js';
import { recordsAfter } from '../repository/recordRepository.js';

export const CURSOR = /^(\d{1,15})\.([a-z0-9:_-]{1,120})$/;

function startOf(since, cursor) {
    if (!cursor) return { version: since + 1, id: '' };
    const [, version, id] = CURSOR.exec(cursor);
    return { version: Number(version), id };
}

function countThatFit(rows) {
    let count = 0;
    for (let bytes = 0; count < Math.min(rows.length, PAGE_RECORDS); count += 1) {
        bytes += rows[count].bytes;
        if (count > 0 && bytes > PAGE_BYTES) break;
    }
    return count;
}

/** One page of the records written after version `since`. Sizes are read first, since one record may be megabytes. */
export async function readChangePage(db, projectId, { since, cursor }) {
    const start = startOf(since, cursor);
    const sizes = await recordsAfter(db, projectId, start, { limit: PAGE_RECORDS + 1, columns: ['bytes'] });
    const limit = countThatFit(sizes);
    const rows = limit ? await recordsAfter(db, projectId, start, { limit, columns: ['*'] }) : [];
    const last = rows.at(-1);
    return {
        changes: rows.map(({ part, id, json, editedAt, savedAt, authorId }) => ({
            part,
            id,
            record: JSON.parse(json),
            editedAt,
            savedAt,
            authorId,
        })),
        cursor: sizes.length > limit ? `${last.version}.${last.id}` : null,
    };
}
