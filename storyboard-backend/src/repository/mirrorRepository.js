// A row is both what a file host holds of a project and the job that brings it up to date.
const mirrorOf = (db, projectId) => db('mirrors').where({ projectId });

/** An earlier request keeps its time, so that steady editing cannot put the copy off for ever. */
export const requestMirror = (db, projectId, dueAt) =>
    db('mirrors')
        .insert({ projectId, dueAt, requests: 1 })
        .onConflict('projectId')
        .merge({ dueAt: db.raw('coalesce(dueAt, ?)', [dueAt]), requests: db.raw('requests + 1') });

export const retryMirrorNow = (db, projectId, now) =>
    mirrorOf(db, projectId).update({ dueAt: now, requests: db.raw('requests + 1'), failures: 0, reason: null });

export const dueMirrorIds = (db, now, limit) =>
    db('mirrors')
        .where('dueAt', '<=', now)
        .where('leasedUntil', '<', now)
        .orderBy('dueAt')
        .limit(limit)
        .pluck('projectId');

/** Resolves to the row, unless another process took it first. */
export async function leaseMirror(db, projectId, now, leasedUntil) {
    const isOurs = await mirrorOf(db, projectId).where('leasedUntil', '<', now).update({ leasedUntil });
    return isOurs ? mirrorOf(db, projectId).first() : undefined;
}

export const extendLease = (db, projectId, leasedUntil) =>
    mirrorOf(db, projectId).where('leasedUntil', '>', 0).update({ leasedUntil });

export const endAllLeases = (db) => db('mirrors').where('leasedUntil', '>', 0).update({ leasedUntil: 0 });

/** Ends a lease. If more was requested meanwhile, the job is due at `againAt` rather than at `dueAt`. */
export const releaseMirror = (db, { projectId, requests }, { dueAt, againAt, ...fields }) =>
    mirrorOf(db, projectId).update({
        ...fields,
        leasedUntil: 0,
        dueAt: db.raw('case when requests = ? then ? else ? end', [requests, dueAt, againAt]),
    });
