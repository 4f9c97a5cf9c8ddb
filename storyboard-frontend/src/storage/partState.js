import { recordsOfType } from 'storyboard-core/project/records.js';
import { cachedByPart } from 'storyboard-core/project/selectors.js';

/**
 * A part as the device keeps it. `editedAt` has every id that the part ever held, so an id without a record is a
 * tombstone. `bases` is the outbox: for each record that the server lacks, the value that the server last had.
 * `baseTimes` has the edit time of a base that a restored server went back to.
 */
export const EMPTY_PART = { records: {}, editedAt: {}, bases: {} };

export function freshPart(records, time) {
    return { records, editedAt: Object.fromEntries(Object.keys(records).map((id) => [id, time])), bases: {} };
}

/** A change is `{ id }` with any of `record` (null deletes), `editedAt`, `baseTime`, and `base` or `isSynced`. */
export function applyChanges(state, changes) {
    const copyIf = (field, values) => (changes.some((change) => change[field] !== undefined) ? { ...values } : values);
    const next = {
        records: copyIf('record', state.records),
        editedAt: copyIf('editedAt', state.editedAt),
        bases: { ...state.bases },
        baseTimes: { ...state.baseTimes },
    };
    for (const { id, record, editedAt, base, baseTime, isSynced } of changes) {
        if (record) next.records[id] = record;
        else if (record === null) delete next.records[id];
        if (editedAt !== undefined) next.editedAt[id] = editedAt;
        if (base !== undefined) next.bases[id] = base;
        if (baseTime !== undefined) next.baseTimes[id] = baseTime;
        if (isSynced) {
            delete next.bases[id];
            delete next.baseTimes[id];
        }
    }
    return next;
}

const countShots = cachedByPart((records) => recordsOfType(records, 'shot').length);

/** What must be known of a part while it is not loaded. */
export const summaryOf = ({ records, bases }) => ({
    shots: countShots(records),
    unsent: Object.keys(bases).length,
});

export const headlineOf = cachedByPart((index) => ({
    ...(index.project && { title: index.project.title }),
    sceneCount: recordsOfType(index, 'scene').length,
}));

export function groupByPart(changes) {
    const groups = {};
    for (const { part, ...change } of changes) (groups[part] ??= []).push(change);
    return groups;
}
