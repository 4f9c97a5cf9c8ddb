const jobs = (db) => db('generations');
const unfinished = (db) => jobs(db).whereNotNull('busyUserId');
// An attempt that another process has taken over can change nothing.
const attemptOf = (db, { id, attempts }) => unfinished(db).where({ id, attempts });

export const findJob = (db, id) => jobs(db).where({ id }).first();

export const latestJob = (db, userId) => jobs(db).where({ userId }).orderBy('createdAt', 'desc').first();

/** Resolves to the row, unless its user already has a job under way. */
export async function addJob(db, job) {
    await jobs(db)
        .insert({ ...job, status: 'queued', busyUserId: job.userId })
        .onConflict('busyUserId')
        .ignore();
    return findJob(db, job.id);
}

/** When each job that counts against the user was made, oldest first. A failure is refunded by not counting. */
export const chargedTimes = (db, userId, since) =>
    jobs(db)
        .where({ userId })
        .where('createdAt', '>', since)
        .whereNot({ status: 'failed' })
        .orderBy('createdAt')
        .pluck('createdAt');

export const waitingJobs = (db, now, limit) =>
    unfinished(db).where('leasedUntil', '<', now).orderBy('createdAt').limit(limit);

/** Resolves to the running job, unless another process took it first. */
export async function leaseJob(db, job, leasedUntil) {
    const changes = { status: 'running', attempts: job.attempts + 1, leasedUntil };
    return (await attemptOf(db, job).update(changes)) ? { ...job, ...changes } : undefined;
}

export const setLease = (db, job, leasedUntil) => attemptOf(db, job).update({ leasedUntil });

export const endAllLeases = (db) => unfinished(db).update({ leasedUntil: 0 });

/** Resolves to the ended job, if this attempt still held it. */
export async function endJob(db, job, status, outcome) {
    const changes = { status, outcome: JSON.stringify(outcome), busyUserId: null };
    return (await attemptOf(db, job).update(changes)) ? { ...job, ...changes } : undefined;
}

export const deleteJobs = (db, userId) => jobs(db).where({ userId }).delete();
