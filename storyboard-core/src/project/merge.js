import isEqual from 'fast-deep-equal';
import { parentIdsOf } from './family.js';

// A device's part is `{ records, editedAt, bases, baseTimes }`, where `bases` has the last shared value of each unsent
// record. Remote changes are `{ id, record, editedAt, savedAt }`. In both, a null record is a deleted one.
//
// A value equal to its base is no change, unless a restored server went back to that base. Other devices then hold
// the values that it lost, which an undo must still beat. So `baseTimes` tells those records apart by edit time.

const OTHER_SIDE = { mine: 'theirs', theirs: 'mine' };

// Equal to no record and to no tombstone, so both sides count as changed.
const UNKNOWN_BASE = false;

const byId = (changes = []) => new Map(changes.map((change) => [change.id, change]));

function comparePart(part, { records, editedAt, bases, baseTimes = {} }, remoteChanges) {
    const remote = byId(remoteChanges);
    return [...new Set([...Object.keys(bases), ...remote.keys()])].map((id) => {
        const mine = records[id] ?? null;
        const base = id in bases ? bases[id] : mine;
        const arrived = remote.has(id);
        const theirs = arrived ? remote.get(id).record : base || null;
        const theirTime = remote.get(id)?.editedAt ?? 0;
        const wasRolledBack = id in baseTimes;
        const theirsChanged = arrived && (!isEqual(theirs, base) || (wasRolledBack && theirTime !== baseTimes[id]));
        return {
            part,
            id,
            arrived,
            wasRolledBack,
            mine: { record: mine, time: editedAt[id] ?? 0, changed: wasRolledBack || !isEqual(mine, base) },
            theirs: { record: theirs, time: theirTime, changed: theirsChanged },
        };
    });
}

const recordOf = (pair) => pair.mine.record ?? pair.theirs.record;
const isDisputed = ({ mine, theirs }) => mine.changed && theirs.changed && !isEqual(mine.record, theirs.record);
const later = (times) => (times.theirs > times.mine ? 'theirs' : 'mine');

/** The ids in conflict, and each side's latest edit among them. */
function findConflicts(pairs) {
    const ids = new Set();
    const deletedIds = new Set();
    const times = { mine: 0, theirs: 0 };
    const note = (pair, side) => (times[side] = Math.max(times[side], pair[side].time));
    for (const pair of pairs.values()) {
        if (recordOf(pair)?.type === 'setup') continue;
        for (const [side, other] of Object.entries(OTHER_SIDE)) {
            if (!pair[side].changed || !pair[side].record) continue;
            const family = [pair.id, ...parentIdsOf(pair[side].record)].map((id) => pairs.get(id));
            const deleted = family.filter((kin) => kin?.[side].record && kin[other].changed && !kin[other].record);
            if (!isDisputed(pair) && !deleted.length) continue;
            ids.add(pair.id);
            note(pair, side);
            for (const kin of deleted) {
                deletedIds.add(kin.id);
                note(kin, other);
            }
        }
    }
    return { ids, deletedIds, times };
}

function chooseRecords(pairs, { ids, deletedIds }, winner) {
    const sideFor = (pair) => {
        const family = [pair.id, ...(recordOf(pair) ? parentIdsOf(recordOf(pair)) : [])];
        if (ids.has(pair.id) || family.some((id) => deletedIds.has(id))) return winner;
        if (isDisputed(pair)) return later({ mine: pair.mine.time, theirs: pair.theirs.time });
        return pair.theirs.changed ? 'theirs' : 'mine';
    };
    const chosen = new Map([...pairs.values()].map((pair) => [pair.id, pair[sideFor(pair)].record]));
    for (const [id, record] of chosen) {
        if (record && parentIdsOf(record).some((parentId) => chosen.get(parentId) === null)) chosen.set(id, null);
    }
    return chosen;
}

function changeFor({ part, id, arrived, wasRolledBack, mine, theirs }, record) {
    const keepsMine = isEqual(record, mine.record);
    if (keepsMine && !arrived) return [];
    const resends = keepsMine && wasRolledBack && mine.time > theirs.time;
    const outcome =
        isEqual(record, theirs.record) && !resends
            ? { isSynced: true, editedAt: arrived ? theirs.time : mine.time }
            : { base: theirs.record, editedAt: Math.max(mine.time, theirs.time + 1) };
    return [{ part, id, ...(!keepsMine && { record }), ...outcome }];
}

/**
 * Merges `remote` changes into the `local` parts, both by part id, against the last values that both sides had.
 * Returns the changes to make, and `loser` ('mine' or 'theirs') if there was a conflict: that side must be kept as a
 * copy. The side with the latest edit in any conflict wins them all, so that one copy holds everything else.
 */
export function mergeParts(local, remote, knownLoser) {
    const pairs = byId(Object.entries(local).flatMap(([part, state]) => comparePart(part, state, remote[part])));
    const conflicts = findConflicts(pairs);
    const winner = knownLoser ? OTHER_SIDE[knownLoser] : later(conflicts.times);
    const chosen = chooseRecords(pairs, conflicts, winner);
    return {
        changes: [...pairs.values()].flatMap((pair) => changeFor(pair, chosen.get(pair.id))),
        loser: conflicts.ids.size ? OTHER_SIDE[winner] : null,
    };
}

/** A part's records as one side has them. */
export function recordsOfSide(side, state, remoteChanges) {
    if (side === 'mine') return state.records;
    const records = { ...state.records };
    for (const { id, theirs } of comparePart(null, state, remoteChanges)) {
        if (theirs.record) records[id] = theirs.record;
        else delete records[id];
    }
    return records;
}

/**
 * New bases for a part, when the server's history is not the one that the device knew. `remoteChanges` is all that
 * the server has; what it saved up to `seenAt` is what this device has already built on.
 */
export function rebasePart(part, { records, editedAt, bases }, remoteChanges, seenAt) {
    const remote = byId(remoteChanges);
    return Object.keys(editedAt).flatMap((id) => {
        const theirs = remote.get(id);
        if (!theirs) return bases[id] === UNKNOWN_BASE ? [] : [{ part, id, base: UNKNOWN_BASE }];
        const isOlder = theirs.editedAt < editedAt[id];
        const isKnown =
            (isOlder && theirs.savedAt <= seenAt) ||
            [records[id] ?? null, bases[id]].some((record) => isEqual(record, theirs.record));
        if (!isKnown) return [{ part, id, base: UNKNOWN_BASE }];
        return isOlder ? [{ part, id, base: theirs.record, baseTime: theirs.editedAt }] : [];
    });
}
