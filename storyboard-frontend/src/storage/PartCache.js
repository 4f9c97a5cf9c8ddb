const SPARE_PARTS = 6;

/** The parts in memory: those that someone holds, and the few used last. */
export default class PartCache {
    #states = new Map();
    #holds = new Map();
    #loading = new Map();
    #load;
    #onChange;

    /** `load(partId)` must call `set`. */
    constructor({ load, onChange }) {
        this.#load = load;
        this.#onChange = onChange;
    }

    get = (partId) => this.#states.get(partId);

    set = (partId, state) => this.#states.set(partId, state);

    loaded = () => [...this.#states];

    isHeld = (partId) => this.#holds.get(partId) > 0;

    hold(partIds) {
        const count = (step) => partIds.forEach((id) => this.#holds.set(id, (this.#holds.get(id) ?? 0) + step));
        let isHeld = true;
        count(1);
        const release = () => {
            if (!isHeld) return;
            isHeld = false;
            count(-1);
            partIds.forEach((id) => this.#markUsed(id));
            this.trim();
        };
        return { loaded: this.#loadAll(partIds), release };
    }

    trim(spare = SPARE_PARTS) {
        const unheld = [...this.#states.keys()].filter((id) => !this.isHeld(id));
        if (unheld.length <= spare) return;
        unheld.slice(0, unheld.length - spare).forEach((id) => this.#states.delete(id));
        this.#onChange();
    }

    #markUsed(partId) {
        const state = this.get(partId);
        if (this.#states.delete(partId)) this.set(partId, state);
    }

    async #loadAll(partIds) {
        const missing = partIds.filter((id) => !this.get(id));
        for (const id of missing) {
            if (this.get(id)) continue;
            if (!this.#loading.has(id)) {
                this.#loading.set(
                    id,
                    this.#load(id).finally(() => this.#loading.delete(id)),
                );
            }
            await this.#loading.get(id);
        }
        if (missing.length) this.#onChange();
    }
}
