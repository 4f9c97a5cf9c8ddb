import { scenesTouchedBy } from 'storyboard-core/project/revert.js';

const MAX_STEPS = 200;
const BATCH_PATCHES = 500;

const endsBefore = (batch, sceneIds) =>
    batch.patches.size >= BATCH_PATCHES && sceneIds.length > 0 && !sceneIds.some((id) => batch.sceneIds.has(id));

/**
 * Steps are `{ label, batches }`. A batch has `patches`, one for each record with its first value and its last, and the
 * `sceneIds` that they touch. A long group of edits that goes from scene to scene has many batches, so that it can be
 * taken back a few scenes at a time.
 */
export default class UndoHistory {
    undo = [];
    redo = [];
    #openGroup;

    record(label, patches, group) {
        const isJoined = group !== undefined && group === this.#openGroup;
        this.add('undo', isJoined ? this.undo.at(-1) : { label, batches: [] }, patches);
        this.#openGroup = group;
        this.redo = [];
    }

    /** Adds patches to a step, which goes on the stack with its first. */
    add(stack, step, patches) {
        const { batches } = step;
        const sceneIds = scenesTouchedBy(patches);
        if (!batches.length) this[stack] = [...this[stack], step].slice(-MAX_STEPS);
        if (!batches.length || endsBefore(batches.at(-1), sceneIds))
            batches.push({ patches: new Map(), sceneIds: new Set() });
        const batch = batches.at(-1);
        for (const patch of patches) {
            batch.patches.set(patch.id, { ...patch, before: (batch.patches.get(patch.id) ?? patch).before });
        }
        sceneIds.forEach((id) => batch.sceneIds.add(id));
    }

    /** Later edits start a new step, whatever their group. */
    closeGroup() {
        this.#openGroup = undefined;
    }

    /** Removes a step's last batch, and with its only one the step. */
    dropBatch(stack, step) {
        step.batches.pop();
        if (!step.batches.length) this[stack] = this[stack].filter((other) => other !== step);
    }
}
