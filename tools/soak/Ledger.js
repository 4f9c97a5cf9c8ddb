// A live setup is a person's scratch work, where the last writer wins with no copy. A copy's title differs.
const isTracked = ({ type }) => type !== 'setup' && type !== 'project';

const valueOf = (record) => JSON.stringify(Object.entries(record).sort(([a], [b]) => (a < b ? -1 : 1)));

/** Knows nothing of merging: only that a saved value must survive somewhere until someone who saw it replaces it. */
export default class Ledger {
    #saved = new Set();
    #replaced = new Set();
    #deletedIds = new Set();
    #revivedIds = new Set();

    /** Call when an edit is made. Call what it returns once the device has saved the edit. */
    note(patches) {
        const tracked = patches.filter(({ before, after }) => isTracked(before ?? after));
        for (const { id, before } of tracked) {
            if (before) this.#replaced.add(valueOf(before));
            else this.#revivedIds.add(id);
        }
        return () => {
            for (const { id, after } of tracked) {
                if (after) this.#saved.add(valueOf(after));
                else this.#deletedIds.add(id);
            }
        };
    }

    /** The saved edits that none of these projects, each its records by id, shows. Then it starts afresh. */
    takeLost(projects) {
        const kept = new Set(projects.flatMap((records) => Object.values(records).map(valueOf)));
        const lost = [
            ...[...this.#saved].filter((value) => !this.#replaced.has(value) && !kept.has(value)),
            ...[...this.#deletedIds].filter(
                (id) => !this.#revivedIds.has(id) && projects.every((records) => records[id]),
            ),
        ];
        [this.#saved, this.#replaced, this.#deletedIds, this.#revivedIds].forEach((set) => set.clear());
        return lost;
    }
}
