// With random ids in this index, each record of a large upload changed a different page of it.
const replaceIndex = (db, before, after) =>
    db.schema.alterTable('records', (table) => {
        table.index(after);
        table.dropIndex(before);
    });

export const up = (db) => replaceIndex(db, ['projectId', 'type', 'id'], ['projectId', 'type']);

export const down = (db) => replaceIndex(db, ['projectId', 'type'], ['projectId', 'type', 'id']);
