import isEqual from 'fast-deep-equal';
import { depthOf } from 'storyboard-core/project/family.js';
import { INDEX } from 'storyboard-core/project/ids.js';
import { PAGE_BYTES, PAGE_RECORDS } from 'storyboard-core/project/syncProtocol.js';

const PARTS_AHEAD = 10;

export const partsOf = (changes) => [...new Set(changes.map(({ part }) => part))];

const changeIn = (part, { records, editedAt }, id) => ({
    part,
    id,
    record: records[id] ?? null,
    editedAt: editedAt[id],
});

// Parents are added first and deleted last, so that no piece of a large scene leaves an orphan on the server.
function rank({ part, id, record }) {
    if (record) return depthOf(record);
    if (part === INDEX) return 5;
    return id.includes(':') ? 3 : 4;
}

/** The unsent changes, in groups that should arrive together: the index's own, then each scene with its record. */
async function* unsentGroups(replica) {
    const sceneIds = new Set(replica.unsentPartIds);
    sceneIds.delete(INDEX);
    const indexChanges = (ids) => ids.map((id) => changeIn(INDEX, replica.part(INDEX), id));
    if (replica.unsentPartIds.has(INDEX)) {
        yield indexChanges(Object.keys(replica.part(INDEX).bases).filter((id) => !sceneIds.has(id)));
    }
    for (const sceneId of sceneIds) {
        yield replica.withParts([sceneId], () => {
            const state = replica.part(sceneId);
            const changes = Object.keys(state.bases).map((id) => changeIn(sceneId, state, id));
            const sceneChanges = indexChanges(sceneId in replica.part(INDEX).bases ? [sceneId] : []);
            return [...sceneChanges, ...changes].sort((a, b) => rank(a) - rank(b));
        });
    }
}

/** As many whole scenes as fit in one push, or the start of one that is too large alone. The index must be loaded. */
export async function nextChanges(replica) {
    const changes = [];
    let size = 0;
    for await (const group of unsentGroups(replica)) {
        const groupStart = changes.length;
        for (const change of group) {
            size += JSON.stringify(change).length;
            const isFull = changes.length === PAGE_RECORDS || (size > PAGE_BYTES && changes.length > 0);
            if (isFull) return groupStart ? changes.slice(0, groupStart) : changes;
            changes.push(change);
        }
    }
    return changes;
}

/** Keeps a push's parts loaded for its answer, and loads the next ones while it travels. */
export function holdAround(replica, changes) {
    const sent = new Set(partsOf(changes));
    const next = [...replica.unsentPartIds].filter((id) => !sent.has(id)).slice(0, PARTS_AHEAD);
    const hold = replica.hold([...sent, ...next]);
    // Whoever then needs a part that failed to load tries again, and meets the failure.
    hold.loaded.catch(() => {});
    return hold;
}

/** Takes acknowledged changes out of the outbox. A record edited again since stays, on a new base. */
export const acknowledgements = (replica, changes) =>
    changes.map(({ part, id, record }) =>
        isEqual(replica.part(part).records[id] ?? null, record)
            ? { part, id, isSynced: true }
            : { part, id, base: record },
    );

/** Those of the `sent` changes that have come back among the `arrivals`. */
export function echoesOf(sent, arrivals) {
    const sentById = new Map(sent.map((change) => [change.id, change]));
    return arrivals.filter(
        ({ id, record, editedAt }) =>
            sentById.get(id)?.editedAt === editedAt && isEqual(sentById.get(id).record, record),
    );
}
