import { recordsOfType } from 'storyboard-core/project/records.js';
import { isBlocked } from 'storyboard-core/project/take.js';

function shotIdsShowing(record, records) {
    if (record.type === 'shot') return [record.id];
    if (record.type === 'blocking') return [record.shotId];
    const isSetPiece = record.type === 'object' && !isBlocked(record);
    return isSetPiece ? recordsOfType(records, 'shot').map(({ id }) => id) : [];
}

/** A scene's marks once `changes` are made to its `records`. Only changes that `isOthers(id)` add a mark. */
export function marksAfter(marks, records, changes, isOthers) {
    const next = { ...marks };
    const edits = changes.filter(({ record }) => record !== undefined);
    for (const { id, record } of edits.filter((change) => isOthers(change.id))) {
        const shown = record ?? records[id];
        for (const shotId of shown ? shotIdsShowing(shown, records) : [])
            next[shotId] ??= records[shotId] ? 'changed' : 'new';
    }
    for (const { id, record } of edits) if (!record) delete next[id];
    return next;
}
