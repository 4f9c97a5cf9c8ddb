const MAX_STEPS = 200;

/** Steps are `{ label, patches }`, with one patch for each record: its first value and its last. */
export default class UndoHistory {
    undo = [];
    redo = [];
    #openGroup;

    record(label, patches, group) {
        if (group === undefined || group !== this.#openGroup) this.push('undo', label, patches);
        else {
            const joined = this.undo.at(-1).patches;
            for (const patch of patches)
                joined.set(patch.id, { ...patch, before: (joined.get(patch.id) ?? patch).before });
        }
        this.#openGroup = group;
        this.redo = [];
    }

    push(stack, label, patches) {
        this[stack].push({ label, patches: new Map(patches.map((patch) => [patch.id, patch])) });
        if (this[stack].length > MAX_STEPS) this[stack].shift();
    }

    pop(stack) {
        this.#openGroup = undefined;
        return this[stack].pop();
    }
}
