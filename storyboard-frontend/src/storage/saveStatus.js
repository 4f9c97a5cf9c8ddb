import Refusal from 'storyboard-core/project/Refusal.js';

export const isDiskFull = (error) =>
    /ENOSPC|quota|no space|out of space|enough space/i.test(`${error.name} ${error.message}`);

/** Runs work that writes new files, and words a full disk for the person. */
export async function refusingWhenFull(work) {
    try {
        return await work();
    } catch (error) {
        throw isDiskFull(error) ? new Refusal('This device is full. Free some space and try again.') : error;
    }
}

/**
 * `{ state, storage, reason }`. The state is 'failed' or 'saving' until the device has the work. Then it is 'saved'
 * for a project kept on the device, and 'syncing', 'synced' or 'waiting' for one kept elsewhere.
 */
export function saveStatusOf(replica) {
    const { storage, link } = replica.meta;
    const { writeError, syncStatus } = replica;
    if (writeError) {
        return {
            state: 'failed',
            storage,
            reason: isDiskFull(writeError) ? 'diskFull' : 'writeFailed',
            detail: writeError.message,
        };
    }
    if (!replica.isWritten) return { state: 'saving', storage };
    if (storage === 'local' && !link) return { state: 'saved', storage };
    const hasUnsent = hasUnsentWork(replica);
    if (!syncStatus) return { state: 'waiting', storage, reason: 'signedOut', hasUnsent, email: link?.email };
    if (syncStatus.state === 'synced' && hasUnsent) return { state: 'syncing', storage };
    return { ...syncStatus, storage, hasUnsent, email: link?.email };
}

export function hasUnsentWork({ meta: { link }, unsentPartIds }) {
    return !link || link.version === null || unsentPartIds.size > 0;
}

export const roleOf = ({ meta }) => (meta.isViewOnly ? 'view' : (meta.link?.role ?? 'owner'));
