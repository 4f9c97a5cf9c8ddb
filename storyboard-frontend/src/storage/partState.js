import { recordsOfType } from 'storyboard-core/project/records.js';

/**
 * A part as the device keeps it. `editedAt` has every id that the part ever held, so an id without a record is a
 * tombstone. `bases` is the outbox: for each record that the server lacks, the value that the server last had.
 */
export const EMPTY_PART = { records: {}, editedAt: {}, bases: {} };

export function freshPart(records, time) {
    return { records, editedAt: Object.fromEntries(Object.keys(records).map((id) => [id, time])), bases: {} };
}

/** A change is `{ id }` with any of `record` (null deletes), `editedAt`, and `base` or `isSynced`. */
export function applyChanges(state, changes) {
    const setsRecords = changes.some(({ record }) => record !== undefined);
    const records = setsRecords ? { ...state.records } : state.records;
    const next = { records, editedAt: { ...state.editedAt }, bases: { ...state.bases } };
    for (const { id, record, editedAt, base, isSynced } of changes) {
        if (record) records[id] = record;
        else if (record === null) delete records[id];
        if (editedAt !== undefined) next.editedAt[id] = editedAt;
        if (base !== undefined) next.bases[id] = base;
        if (isSynced) delete next.bases[id];
    }
    return next;
}

/** What must be known of a part while it is not loaded. */
export const summaryOf = ({ records, bases }) => ({
    shots: recordsOfType(records, 'shot').length,
    unsent: Object.keys(bases).length,
});

export const headlineOf = (index) => ({
    ...(index.project && { title: index.project.title }),
    sceneCount: recordsOfType(index, 'scene').length,
});

export function groupByPart(changes) {
    const groups = {};
    for (const { part, ...change } of changes) (groups[part] ??= []).push(change);
    return groups;
}
