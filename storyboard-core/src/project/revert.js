import isEqual from 'fast-deep-equal';
import { INDEX } from './ids.js';

const parentIds = (record) => (record.type === 'blocking' ? [record.shotId, record.objectId] : []);

function revertFields(current, { before, after }) {
    const reverted = { ...current };
    for (const field of Object.keys({ ...before, ...after })) {
        if (isEqual(current[field], after[field])) reverted[field] = before[field];
    }
    return reverted;
}

function holdsWork(tx, record) {
    if (record.type === 'scene') return tx.list(record.id).some(({ type }) => type !== 'setup');
    if (record.type !== 'shot' && record.type !== 'object') return false;
    return tx.list(record.sceneId, 'blocking').some((blocking) => parentIds(blocking).includes(record.id));
}

const hasParents = (tx, record) =>
    !record.sceneId || (tx.get(INDEX, record.sceneId) && parentIds(record).every((id) => tx.get(record.sceneId, id)));

const DEPTH = { scene: 0, blocking: 2 };
const depthOf = ({ before, after }) => DEPTH[(before ?? after).type] ?? 1;

/** The scenes that must be loaded before these patches can be reverted. */
export function scenesTouchedBy(patches) {
    const sceneIds = patches.map(({ part, id, before, after }) => {
        const addsOrRemovesScene = !(before && after) && (before ?? after).type === 'scene';
        return addsOrRemovesScene ? id : part;
    });
    return [...new Set(sceneIds)].filter((id) => id !== INDEX);
}

/**
 * Undo and redo, as a new edit. Only values that are still as the patches left them go back,
 * and a record that has come to hold someone else's work stays.
 */
export function revertPatches(tx, patches) {
    const parentsFirst = [...patches].sort((a, b) => depthOf(a) - depthOf(b));
    for (const patch of parentsFirst.filter(({ before }) => before)) {
        const current = tx.get(patch.part, patch.id);
        if (current && patch.after) tx.put(revertFields(current, patch));
        else if (!current && !patch.after && hasParents(tx, patch.before)) tx.put(patch.before);
    }
    for (const patch of parentsFirst.filter(({ before }) => !before).reverse()) {
        const current = tx.get(patch.part, patch.id);
        if (isEqual(current, patch.after) && !holdsWork(tx, current)) tx.remove(current);
    }
}
