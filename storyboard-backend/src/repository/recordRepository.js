// SQLite takes at most 500 rows in one insert.
const INSERT_ROWS = 250;

const recordsOf = (db, projectId) => db('records').where({ projectId });

export const describeRecords = (db, projectId, ids) =>
    recordsOf(db, projectId).whereIn('id', ids).select('type', 'bytes');

export async function saveRecords(db, rows) {
    for (let start = 0; start < rows.length; start += INSERT_ROWS) {
        await db('records')
            .insert(rows.slice(start, start + INSERT_ROWS))
            .onConflict(['projectId', 'id'])
            .merge();
    }
}

/** The first `limit` rows that follow `after` in the order of versions and then ids. */
export const recordsAfter = (db, projectId, after, { limit, columns }) =>
    recordsOf(db, projectId)
        .where('version', '>=', after.version)
        .where((row) => row.where('version', '>', after.version).orWhere('id', '>', after.id))
        .orderBy(['version', 'id'])
        .limit(limit)
        .select(columns);

export const liveIdsOfType = (db, projectId, type) => recordsOf(db, projectId).where({ type }).pluck('id');

export const partsChangedSince = (db, projectId, version) =>
    recordsOf(db, projectId).where('version', '>', version).distinct().pluck('part');

/** The live records of a part, and the ids of its deleted ones. */
export async function readPart(db, projectId, part) {
    const rows = await recordsOf(db, projectId).where({ part }).orderBy('id').select('id', 'json');
    return {
        records: rows.filter(({ json }) => json).map(({ json }) => JSON.parse(json)),
        deletedIds: rows.filter(({ json }) => !json).map(({ id }) => id),
    };
}
