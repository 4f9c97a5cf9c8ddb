import { INDEX } from 'storyboard-core/project/ids.js';
import { breathe } from './breathe.js';
import Journal from './Journal.js';
import { overlapping } from './overlapping.js';
import PartCache from './PartCache.js';
import { EMPTY_PART, applyChanges, groupByPart, headlineOf, summaryOf } from './partState.js';
import ProjectFolder from './ProjectFolder.js';

// A checkpoint rewrites the index, so the journal may grow with the project before one is worth it.
const CHECKPOINT_BYTES = 512 * 1024;
const CHECKPOINT_BYTES_PER_SCENE = 4096;
const BULK_ANNOUNCEMENT_MS = 1000;
const REPAIRED = 'A damaged file was found and repaired from its second copy. Nothing was lost.';
const FELL_BACK = 'A damaged file was found, so part of this project went back to its last good state.';

/** `steps` are `{ seq, changes }`. */
const replay = (state, steps, lastSeq) =>
    applyChanges(
        state,
        steps.flatMap(({ seq, changes = [] }) => (seq <= lastSeq ? changes : [])),
    );

/**
 * One project on this device: an index, the snapshots that it names, and the journal entries since.
 * Every change is a `commit`, which takes effect at once and survives a kill whole or not at all.
 */
export default class Replica {
    /** Title, storage, restore points, the link to a server: see docs/project-format.md. */
    meta;
    /** Shots that someone else added or changed, as `{ sceneId: { shotId: 'new' | 'changed' } }`. */
    marks;
    shotCounts = {};
    shotCount = 0;
    unsentPartIds = new Set();
    /** Set by sync: `{ state, reason }`. */
    syncStatus = null;
    isErased = false;
    seq;
    #index;
    #summaries = {};
    /** The journal's steps since the index, by part. */
    #tail = new Map();
    #journal;
    #listeners = new Set();
    #checkpoints = Promise.resolve();
    #isCheckpointDue = false;
    #bulkJobs = 0;
    #bulkAnnouncement = null;
    #cache = new PartCache({ load: (partId) => this.#load(partId), onChange: () => this.announce() });

    constructor(files, id) {
        this.id = id;
        this.folder = new ProjectFolder(files, id);
        this.#journal = new Journal(files, `${this.folder.path}/journal`, () => this.#afterWrite());
    }

    static async read(files, id) {
        const replica = new Replica(files, id);
        await replica.#read();
        return replica;
    }

    get isWritten() {
        return this.#journal.isWritten;
    }

    get writeError() {
        return this.#journal.error;
    }

    /** Every part that ever held a record, those of deleted scenes too. */
    get partIds() {
        return Object.keys(this.#summaries);
    }

    /** A loaded part's state. */
    part = (partId) => this.#cache.get(partId);

    loadedRecords = () => Object.fromEntries(this.#cache.loaded().map(([id, { records }]) => [id, records]));

    hold = (partIds) => this.#cache.hold(partIds);

    isHeld = (partId) => this.#cache.isHeld(partId);

    letGo = () => this.#cache.trim(0);

    flush = () => this.#journal.flush();

    async withParts(partIds, work) {
        const { loaded, release } = this.hold(partIds);
        try {
            await loaded;
            return await work();
        } finally {
            release();
        }
    }

    readPart = (partId) => this.withParts([partId], () => this.part(partId));

    subscribe(listener) {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    }

    announce() {
        if (this.#bulkJobs) this.#bulkAnnouncement ??= setTimeout(() => this.#announceNow(), BULK_ANNOUNCEMENT_MS);
        else this.#announceNow();
    }

    /** While `work` runs, listeners hear of changes once a second, since redrawing costs more than an edit does. */
    async inBulk(work) {
        this.#bulkJobs += 1;
        try {
            return await work();
        } finally {
            this.#bulkJobs -= 1;
            this.announce();
        }
    }

    /** `changes` are those of partState.js, each with its `part`, which must be loaded or new. */
    commit({ changes = [], meta = {}, marks }) {
        if (this.isErased) return;
        const parts = groupByPart(changes);
        const unloaded = Object.keys(parts).find((id) => !this.part(id) && this.#summaries[id]);
        if (unloaded) throw new Error(`Scene ${unloaded} is not loaded`);
        const summaries = {};
        for (const [partId, partChanges] of Object.entries(parts)) {
            this.#cache.set(partId, applyChanges(this.part(partId) ?? EMPTY_PART, partChanges));
            summaries[partId] = summaryOf(this.part(partId));
        }
        for (const { id, record } of parts[INDEX] ?? []) {
            if (record?.type === 'scene' && !this.#summaries[id] && !this.part(id)) this.#cache.set(id, EMPTY_PART);
        }
        const headline = parts[INDEX] && headlineOf(this.part(INDEX).records);
        const entry = { seq: ++this.seq, meta: { ...meta, ...headline }, parts, summaries, marks };
        this.#take(entry);
        this.#journal.append(entry);
        this.announce();
    }

    /** Commits an edit's patches, which join the outbox if the project is linked to a server. */
    commitPatches(patches) {
        const editedAt = Date.now();
        const changes = patches.map(({ part, id, before, after }) => {
            const { bases, editedAt: times } = this.part(part) ?? EMPTY_PART;
            const joinsOutbox = this.meta.link && !(id in bases);
            // An edit comes after the value that it replaces, whatever the clocks of two devices say.
            const time = Math.max(editedAt, (times[id] ?? 0) + 1);
            return { part, id, record: after, editedAt: time, ...(joinsOutbox && { base: before }) };
        });
        this.commit({ changes, meta: { updatedAt: editedAt } });
    }

    /** Folds the journal into new snapshots and a new index, which it returns. Edits go on meanwhile. */
    checkpoint() {
        const done = this.#checkpoints.then(() => this.#writeCheckpoint());
        this.#checkpoints = done.catch(() => {});
        return done;
    }

    /** A checkpoint that may fail unseen: the journal holds the same work, and a later one tries again. */
    tidy() {
        this.checkpoint().catch(() => {});
    }

    /** Ends all writing, so that the folder can be removed. */
    async retire() {
        this.isErased = true;
        await this.#journal.stop();
        await this.#checkpoints;
        this.announce();
    }

    #announceNow() {
        clearTimeout(this.#bulkAnnouncement);
        this.#bulkAnnouncement = null;
        [...this.#listeners].forEach((listener) => listener());
    }

    async #read() {
        const { index, isDamaged, usedTwin } = await this.folder.readNewestIndex();
        const journal = await this.#journal.resumeAfter(index.seq);
        this.#index = index;
        this.#take({ meta: index.meta, summaries: index.summaries, marks: index.marks });
        journal.entries.forEach((entry) => this.#take(entry));
        this.seq = journal.seq;
        if (isDamaged || journal.isDamaged) this.#reportDamage(FELL_BACK);
        else if (usedTwin) this.#reportDamage(REPAIRED);
    }

    #take(entry) {
        for (const [partId, changes] of Object.entries(entry.parts ?? {})) {
            if (!this.#tail.has(partId)) this.#tail.set(partId, []);
            this.#tail.get(partId).push({ seq: entry.seq, changes });
        }
        this.meta = { ...this.meta, ...entry.meta };
        if (entry.marks) this.marks = { ...this.marks, ...entry.marks };
        const recounted = {};
        for (const [partId, summary] of Object.entries(entry.summaries)) {
            const added = summary.shots - (this.shotCounts[partId] ?? 0);
            if (added) recounted[partId] = summary.shots;
            this.shotCount += added;
            this.#summaries[partId] = summary;
            if (summary.unsent) this.unsentPartIds.add(partId);
            else this.unsentPartIds.delete(partId);
        }
        if (Object.keys(recounted).length) this.shotCounts = { ...this.shotCounts, ...recounted };
    }

    #afterWrite() {
        const limit = Math.max(CHECKPOINT_BYTES, this.meta.sceneCount * CHECKPOINT_BYTES_PER_SCENE);
        if (this.#journal.bytes > limit && !this.#isCheckpointDue && !this.writeError) {
            this.#isCheckpointDue = true;
            this.tidy();
        }
        this.announce();
    }

    /** What went missing may be on the server, so a fallback has the next sync compare everything. */
    #reportDamage(notice, partId) {
        const { link } = this.meta;
        const resync = notice === FELL_BACK && link && { link: { ...link, version: null, savedAt: 0 }, push: null };
        // An empty change has the next checkpoint write the part anew.
        this.commit({ changes: partId ? [{ part: partId, id: partId }] : [], meta: { notice, ...resync } });
        this.tidy();
    }

    async #rebuild(partId, index, lastSeq = Infinity) {
        const name = index.snapshots[partId];
        const read = name ? await this.folder.readSnapshot(name) : { value: EMPTY_PART };
        const snapshot = read.value ?? (await this.#lastGoodPart(partId, index.seq));
        const damage = read.value ? read.isDamaged && REPAIRED : FELL_BACK;
        return { state: replay(snapshot, this.#tail.get(partId) ?? [], lastSeq), damage };
    }

    /** An earlier snapshot, brought as near to entry `seq` as the journals that remain allow. */
    async #lastGoodPart(partId, seq) {
        const good = await this.folder.readLastGoodSnapshot(partId);
        const { entries } = await this.#journal.readAfter(good.seq);
        const steps = entries.map((entry) => ({ seq: entry.seq, changes: entry.parts[partId] }));
        return replay(good.state ?? EMPTY_PART, steps, seq);
    }

    async #load(partId) {
        await breathe();
        const index = this.#index;
        const { state, damage } = await this.#rebuild(partId, index);
        if (this.part(partId)) return;
        if (index.snapshots[partId] !== this.#index.snapshots[partId]) return this.#load(partId);
        this.#cache.set(partId, state);
        if (damage) this.#reportDamage(damage, partId);
    }

    async #writeCheckpoint() {
        this.#isCheckpointDue = false;
        while (!this.isWritten) await this.flush();
        const previous = this.#index;
        if (this.seq === previous.seq || this.isErased) return previous;

        const { seq, meta, marks } = this;
        const index = { seq, meta, marks, summaries: { ...this.#summaries }, snapshots: { ...previous.snapshots } };
        const loaded = new Map(this.#cache.loaded());
        this.#journal.startFileAfter(seq);
        await overlapping([...this.#tail.keys()], async (partId) => {
            const { state, damage } = loaded.has(partId)
                ? { state: loaded.get(partId) }
                : await this.#rebuild(partId, previous, seq);
            if (damage) this.#reportDamage(damage);
            index.snapshots[partId] = await this.folder.writeSnapshot(partId, state);
        });
        await this.flush();
        await this.folder.writeIndex(index);
        this.#index = index;
        const later = [...this.#tail].map(([partId, steps]) => [partId, steps.filter((step) => step.seq > seq)]);
        this.#tail = new Map(later.filter(([, steps]) => steps.length));

        // The index before stays, with its journal, in case a power cut keeps the new files from reaching the disk.
        const points = [...meta.points, ...this.meta.points].map((point) => point.seq);
        await this.folder.keepOnly([seq, previous.seq, ...points]);
        await this.#journal.dropThrough(previous.seq);
        return index;
    }
}
