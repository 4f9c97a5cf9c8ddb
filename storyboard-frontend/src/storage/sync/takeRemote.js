import isEqual from 'fast-deep-equal';
import { INDEX } from 'storyboard-core/project/ids.js';
import { mergeParts } from 'storyboard-core/project/merge.js';
import { groupByPart } from '../partState.js';
import ConflictedCopy from './ConflictedCopy.js';
import { marksAfter } from './shotMarks.js';

/**
 * Merges the server's changes into a replica while the person goes on editing. Scenes that they have neither touched
 * nor open are taken one at a time; the rest go in one commit with `finalMeta()`, which moves the version on.
 * Taking a change twice is harmless, so a kill in between loses nothing.
 */
export default async function takeRemote({ library, replica, remote, othersIds, commit, finalMeta }) {
    const indexChanges = new Map((remote[INDEX] ?? []).map((change) => [change.id, change]));
    const waiting = new Set(Object.keys(remote));
    const releases = [];
    let copy = null;

    const isContested = (id) =>
        replica.unsentPartIds.has(id) || id in replica.part(INDEX).bases || indexChanges.get(id)?.record === null;
    const together = new Set([INDEX]);
    const lateComers = () => [
        ...[...waiting].filter((id) => !together.has(id) && (replica.isHeld(id) || isContested(id))),
        ...[...indexChanges.keys()].filter((id) => !together.has(id) && replica.unsentPartIds.has(id)),
    ];

    const merge = (partIds) =>
        mergeParts(Object.fromEntries(partIds.map((id) => [id, replica.part(id)])), remote, copy?.side);

    function apply(changes, meta) {
        const marks = {};
        for (const [partId, partChanges] of Object.entries(groupByPart(changes))) {
            const before = replica.marks[partId] ?? {};
            const after = marksAfter(before, replica.part(partId).records, partChanges, (id) => othersIds.has(id));
            if (!isEqual(before, after)) marks[partId] = after;
        }
        const editedAt = changes.reduce(
            (time, change) => (change.record === undefined ? time : Math.max(time, change.editedAt)),
            0,
        );
        const updatedAt = Math.max(replica.meta.updatedAt, Math.min(editedAt, Date.now()));
        commit({ changes, meta: { ...meta, updatedAt }, ...(Object.keys(marks).length && { marks }) });
    }

    async function join(partIds) {
        const { loaded, release } = replica.hold(partIds);
        releases.push(release);
        partIds.forEach((id) => together.add(id));
        await loaded;
    }

    async function takeAlone(partId) {
        const wasHeld = replica.isHeld(partId);
        await replica.withParts([partId], () => {
            if (wasHeld || isContested(partId) || library.remoteHolds.pending(replica.id)) return;
            apply(merge([partId]).changes);
            waiting.delete(partId);
        });
        await replica.flush();
    }

    try {
        await join([INDEX]);
        // Each wait below may let an edit in, so everything is looked at again after it.
        for (;;) {
            const finger = library.remoteHolds.pending(replica.id);
            if (finger || lateComers().length) {
                await (finger ?? join(lateComers()));
                continue;
            }
            const partIds = [...together];
            const { changes, loser } = merge(partIds);
            const alone = [...waiting].filter((id) => !together.has(id));
            if (loser && !copy?.isCurrent(partIds)) {
                copy ??= new ConflictedCopy({ library, source: replica, side: loser, remote });
                await copy.write(partIds);
            } else if (alone.length) {
                for (const partId of alone) await takeAlone(partId);
            } else return apply(changes, { ...finalMeta(), ...(copy && { notice: copy.notice }) });
        }
    } finally {
        releases.forEach((release) => release());
    }
}
