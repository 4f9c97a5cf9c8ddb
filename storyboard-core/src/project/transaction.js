import isEqual from 'fast-deep-equal';
import { INDEX } from './ids.js';
import { LIMITS } from './limits.js';
import { partOf, recordSchema, recordsOfType } from './records.js';
import Refusal from './Refusal.js';

const withoutUndefined = (record) => Object.fromEntries(Object.entries(record).filter(([, v]) => v !== undefined));

class Transaction {
    #parts;
    #writable = new Set();
    #patches = new Map();

    constructor(parts) {
        this.#parts = { ...parts };
    }

    /** The project as it stands now, safe to hand to selectors that cache by identity. */
    get parts() {
        this.#writable.clear();
        return { ...this.#parts };
    }

    get patches() {
        return [...this.#patches.values()].filter(({ before, after }) => !isEqual(before, after));
    }

    get(partId, id) {
        return this.#loaded(partId)[id];
    }

    list(partId, type) {
        const part = this.#loaded(partId);
        return type ? recordsOfType(part, type) : Object.values(part);
    }

    put(record) {
        return this.putBack(recordSchema.parse(withoutUndefined(record)));
    }

    /** Puts a record that was checked when it was first put. */
    putBack(valid) {
        if (valid.type === 'scene' && !this.get(INDEX, valid.id)) this.#parts[valid.id] ??= {};
        this.#write(partOf(valid), valid.id, valid);
        return valid;
    }

    update(record, changes) {
        return this.put({ ...this.get(partOf(record), record.id), ...changes });
    }

    remove(record) {
        this.#write(partOf(record), record.id, null);
    }

    #loaded(partId) {
        if (!this.#parts[partId]) throw new Error(`Scene ${partId} is not loaded`);
        return this.#parts[partId];
    }

    #write(partId, id, after) {
        const current = this.get(partId, id) ?? null;
        if (isEqual(current, after)) return;
        if (!this.#writable.has(partId)) {
            this.#parts[partId] = { ...this.#parts[partId] };
            this.#writable.add(partId);
        }
        if (after) this.#parts[partId][id] = after;
        else delete this.#parts[partId][id];
        const before = this.#patches.has(id) ? this.#patches.get(id).before : current;
        this.#patches.set(id, { part: partId, id, before, after });
    }
}

const COUNTED = {
    scenes: 'A project holds at most # scenes',
    objectsPerScene: 'A scene holds at most # objects',
    shotsPerProject: 'A project holds at most # shots',
};

export function refuseOverCount(limit, count) {
    if (count <= LIMITS[limit]) return;
    throw new Refusal(`${COUNTED[limit].replace('#', LIMITS[limit].toLocaleString('en-US'))}. Nothing was changed.`);
}

function refuseOverLimits(parts, patches, shotCount) {
    const added = (type) => patches.filter(({ before, after }) => !before && after.type === type);
    if (added('scene').length) refuseOverCount('scenes', recordsOfType(parts[INDEX], 'scene').length);
    for (const partId of new Set(added('object').map(({ part }) => part))) {
        refuseOverCount('objectsPerScene', recordsOfType(parts[partId], 'object').length);
    }
    const shotsRemoved = patches.filter(({ before, after }) => !after && before.type === 'shot').length;
    if (added('shot').length) refuseOverCount('shotsPerProject', shotCount + added('shot').length - shotsRemoved);
}

/**
 * Runs `recipe(tx)` over the loaded parts, which it never mutates.
 * A patch is `{ part, id, before, after }` with whole records; a null `after` is a tombstone.
 * `shotCount` is the whole project's, since some scenes may not be loaded.
 */
export function runEdit(parts, recipe, { shotCount = 0 } = {}) {
    const tx = new Transaction(parts);
    const result = recipe(tx);
    const { patches } = tx;
    if (!patches.length) return { parts, patches, result };
    const edited = tx.parts;
    refuseOverLimits(edited, patches, shotCount);
    return { parts: edited, patches, result };
}

/** The patches that turn `current` into `wanted`, for each part that `wanted` has. */
export function patchesBetween(current, wanted) {
    return Object.entries(wanted).flatMap(([part, records]) =>
        Object.keys({ ...current[part], ...records })
            .map((id) => ({ part, id, before: current[part][id] ?? null, after: records[id] ?? null }))
            .filter(({ before, after }) => !isEqual(before, after)),
    );
}
