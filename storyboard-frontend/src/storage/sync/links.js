import { newProjectId } from 'storyboard-core/project/ids.js';
import { hasUnsentWork } from '../saveStatus.js';

const UNLINKED = { link: null, push: null, storage: 'local', wasLinked: true };

const LOSSES = {
    deleted: 'This project was deleted elsewhere',
    revoked: 'This project is no longer shared with you',
    read_only: 'You can now only view the shared project',
    not_found: 'The server no longer has this project',
};

/** Whether the project is to be taken off the server: it was deleted here, or moved to this device. */
export const isLeaving = ({ meta }) => Boolean(meta.deletedAt) || meta.storage === 'local';

export const isLoss = (error) => error.isFromServer && error.code in LOSSES;

/** Ties a project to the signed-in account for good. A server never revives an id, so a second link takes a new one. */
export function link(replica, connection) {
    const { storage, wasLinked } = replica.meta;
    const remoteId = wasLinked ? newProjectId() : replica.id;
    replica.commit({ meta: { link: connection.newLink(remoteId, { role: 'owner', storage, version: null }) } });
}

/** A card for a project that is on the server and not yet here. */
export function addArrival(library, connection, { id, title, sceneCount, storage, role }) {
    const meta = {
        title,
        sceneCount,
        storage,
        updatedAt: 0,
        isArriving: true,
        isExempt: role !== 'owner',
        personId: role === 'owner' ? 'owner' : connection.id,
        link: connection.newLink(id, { role, storage, version: 0 }),
    };
    return library.add(meta, [], library.has(id) ? newProjectId() : id);
}

export async function unlink(library, replica, meta) {
    if (replica.meta.isToBeErased || replica.meta.isArriving) await library.discard(replica.id);
    else replica.commit({ meta: { ...UNLINKED, ...meta } });
}

/** The server has shut the project to this account. Whatever it may lack stays here, as the person's own. */
export async function settleLoss(library, replica, code) {
    if (isLeaving(replica) || replica.meta.isArriving) return unlink(library, replica);
    if (hasUnsentWork(replica) || code === 'not_found' || code === 'read_only') {
        const notice = `${LOSSES[code]}, so your work is kept here as a copy on this device.`;
        return unlink(library, replica, { isExempt: true, notice });
    }
    if (replica.meta.link.role === 'owner') return unlink(library, replica, { deletedAt: Date.now() });
    return library.discard(replica.id);
}
