import { z } from 'zod';
import { INDEX, PROJECT_RECORD_ID } from './ids.js';
import { LIMITS } from './limits.js';
import { partOf, recordSchema } from './records.js';
import { recordId, sceneId } from './records/fields.js';

/** The bounds of one push, and of one page of changes. A single larger record travels alone. */
export const PAGE_RECORDS = 1000;
export const PAGE_BYTES = 512 * 1024;
export const MAX_PUSH_BYTES = 2 * LIMITS.screenplayBytes;

// Ids are keys of plain objects, and a scene's id is also its part's.
const isUsableId = (id) => id !== INDEX && !(id in Object.prototype);

/** Whether a valid record from outside may stand in `part`. */
export function belongsIn(part, record) {
    const isProjectRecord = record.type === 'project';
    return (
        partOf(record) === part &&
        isUsableId(record.id) &&
        (record.sceneId === undefined || isUsableId(record.sceneId)) &&
        isProjectRecord === (record.id === PROJECT_RECORD_ID)
    );
}

const count = z.number().int().min(0);

const changeSchema = z
    .object({ part: sceneId, id: recordId.refine(isUsableId), record: recordSchema.nullable(), editedAt: count })
    .refine(({ part, id, record }) => {
        if (record) return record.id === id && belongsIn(part, record);
        return id !== PROJECT_RECORD_ID && (part === INDEX || isUsableId(part));
    }, 'The record does not belong there');

export const pushSchema = z.object({
    pushId: recordId,
    accountId: z.string().max(200).optional(),
    format: count,
    storage: z.enum(['cloud', 'filehost']).optional(),
    version: count,
    savedAt: count,
    changes: z
        .array(changeSchema)
        .max(PAGE_RECORDS)
        .refine((changes) => new Set(changes.map(({ id }) => id)).size === changes.length, 'A record appears twice'),
});
