import isEqual from 'fast-deep-equal';
import { depthOf, parentIdsOf } from './family.js';
import { INDEX } from './ids.js';

// These hold a value for each of many things, which two people can change apart.
const MAP_FIELDS = ['state', 'shot', 'blocking', 'look'];

function revertValues(current, before, after, mapFields = []) {
    const reverted = { ...current };
    for (const field of Object.keys({ ...before, ...after })) {
        if (isEqual(current[field], after[field])) {
            if (field in before) reverted[field] = before[field];
            else delete reverted[field];
        } else if (mapFields.includes(field) && current[field] && before[field] && after[field]) {
            reverted[field] = revertValues(current[field], before[field], after[field]);
        }
    }
    return reverted;
}

const hasParents = (tx, record) =>
    parentIdsOf(record).every((id) => tx.get(id === record.sceneId ? INDEX : record.sceneId, id));

/** Removes records, children before parents, but none that something else still rests on. */
function removeUnused(tx, records) {
    const inUse = new Map();
    const parentsInUse = (partId) => {
        const work = tx.list(partId).filter(({ type }) => type !== 'setup');
        return new Set(work.flatMap(parentIdsOf));
    };
    for (const record of records) {
        const partId = record.type === 'scene' ? record.id : record.sceneId;
        if (partId && record.type !== 'blocking') {
            const key = `${depthOf(record)} ${partId}`;
            if (!inUse.has(key)) inUse.set(key, parentsInUse(partId));
            if (inUse.get(key).has(record.id)) continue;
        }
        if (record.type === 'scene') tx.list(record.id).forEach((setup) => tx.remove(setup));
        tx.remove(record);
    }
}

/** The scenes that must be loaded before these patches can be reverted. */
export function scenesTouchedBy(patches) {
    const sceneIds = patches.map(({ part, id, before, after }) => {
        const addsOrRemovesScene = !(before && after) && (before ?? after)?.type === 'scene';
        return addsOrRemovesScene ? id : part;
    });
    return [...new Set(sceneIds)].filter((id) => id !== INDEX);
}

/**
 * Undo and redo, as a new edit. Only values that are still as the patches left them go back,
 * and a record that has come to hold someone else's work stays.
 */
export function revertPatches(tx, patches) {
    const parentsFirst = patches
        .filter(({ before, after }) => before || after)
        .map((patch) => ({ ...patch, depth: depthOf(patch.before ?? patch.after) }))
        .sort((a, b) => a.depth - b.depth);
    for (const { part, id, before, after } of parentsFirst.filter((patch) => patch.before)) {
        const current = tx.get(part, id);
        if (current && after) tx.put(revertValues(current, before, after, MAP_FIELDS));
        else if (!current && !after && hasParents(tx, before)) tx.putBack(before);
    }
    const untouched = parentsFirst.filter(({ part, id, before, after }) => !before && isEqual(tx.get(part, id), after));
    removeUnused(tx, untouched.map(({ after }) => after).reverse());
}
