import isEqual from 'fast-deep-equal';
import { contentHashInSlices } from 'storyboard-core/project/contentHash.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { revertPatches } from 'storyboard-core/project/revert.js';
import { patchesBetween, runEdit } from 'storyboard-core/project/transaction.js';
import { createStore } from 'zustand/vanilla';
import { breathe } from './breathe.js';
import { POINT_INTERVAL_MS, keepRestorePoint, partsChangedSince } from './restorePoints.js';
import { refusingWhenFull, roleOf, saveStatusOf } from './saveStatus.js';
import UndoHistory from './UndoHistory.js';

const haveSameEntries = (a, b) =>
    Object.keys(a).length === Object.keys(b).length && Object.keys(a).every((key) => a[key] === b[key]);

function goneMessageOf({ isErased, meta }) {
    if (isErased) return 'This project is no longer shared with you.';
    return meta.deletedAt ? 'This project was deleted or moved on another device. It is in Recently deleted.' : null;
}

/** An open project, shared by the screens that show it. */
export default class Session {
    store = createStore(() => ({ parts: {} }));
    #replica;
    #library;
    #history = new UndoHistory();
    #reverting = Promise.resolve();
    #lastPointAt;

    constructor(replica, library, close) {
        this.projectId = replica.id;
        this.personId = replica.meta.personId;
        this.close = close;
        this.#replica = replica;
        this.#library = library;
        this.refresh();
        this.#keepPoint();
    }

    edit = (label, recipe, { undoable = true, group } = {}) => {
        this.#refuseViewer();
        const { patches, result } = this.#run(recipe);
        if (patches.length && undoable) this.#history.record(label, patches, group);
        this.#commit(patches);
        return result;
    };

    /** Resolves to `{ label, sceneIds }`, or to null if there was nothing to take back. */
    undo = () => this.#revert('undo', 'redo');

    redo = () => this.#revert('redo', 'undo');

    holdScenes = (sceneIds) => this.#replica.hold(sceneIds);

    withScenes = (sceneIds, work) => this.#replica.withParts(sceneIds, () => work(this.#replica.loadedRecords()));

    /** For work on many scenes in turn, during which the screens catch up only now and then. */
    inBulk = (work) => this.#replica.inBulk(work);

    /** Changes from other devices wait until the returned function is called. */
    holdRemoteChanges = () => this.#library.remoteHolds.hold(this.projectId);

    flush = () => this.#replica.flush();

    putAsset = async (bytes) => {
        const hash = await contentHashInSlices(bytes, breathe);
        await refusingWhenFull(() => this.#replica.folder.writeAsset(hash, bytes));
        return hash;
    };

    readAsset = async (hash) => {
        await this.#library.ensureAsset(this.#replica, hash);
        return this.#replica.folder.readAsset(hash);
    };

    assetUri = async (hash) => {
        await this.#library.ensureAsset(this.#replica, hash);
        return this.#replica.folder.assetUri(hash);
    };

    markShotsSeen = (sceneId, shotIds) => {
        const marks = Object.entries(this.#replica.marks[sceneId] ?? {});
        const left = marks.filter(([shotId]) => !shotIds.includes(shotId));
        if (left.length < marks.length) this.#replica.commit({ marks: { [sceneId]: Object.fromEntries(left) } });
    };

    dismissNotice = () => this.#replica.commit({ meta: { notice: null } });

    /** Goes back to a restore point as one undoable edit, after keeping the present as another. */
    restore = async (point) => {
        this.#refuseViewer();
        const parts = await refusingWhenFull(() => partsChangedSince(this.#replica, point));
        await refusingWhenFull(() => keepRestorePoint(this.#replica));
        await this.withScenes(Object.keys(parts), (current) => {
            const patches = patchesBetween(current, parts);
            if (patches.length) this.#history.record('Restore', patches);
            this.#commit(patches);
        });
    };

    refresh() {
        const replica = this.#replica;
        const shown = this.store.getState();
        const parts = replica.loadedRecords();
        const saveStatus = saveStatusOf(replica);
        const next = {
            parts: haveSameEntries(parts, shown.parts) ? shown.parts : parts,
            saveStatus: isEqual(saveStatus, shown.saveStatus) ? shown.saveStatus : saveStatus,
            shotCounts: replica.shotCounts,
            shotMarks: replica.marks,
            restorePoints: replica.meta.points,
            notice: replica.meta.notice,
            role: roleOf(replica),
            goneMessage: goneMessageOf(replica),
            undoLabel: this.#history.undo.at(-1)?.label ?? null,
            redoLabel: this.#history.redo.at(-1)?.label ?? null,
        };
        if (!haveSameEntries(next, shown)) this.store.setState(next);
    }

    #refuseViewer() {
        if (goneMessageOf(this.#replica)) throw new Refusal(goneMessageOf(this.#replica));
        if (roleOf(this.#replica) === 'view') throw new Refusal('You can view this project, not change it.');
    }

    #run(recipe) {
        return runEdit(this.#replica.loadedRecords(), recipe, { shotCount: this.#replica.shotCount });
    }

    #commit(patches) {
        if (!patches.length) return;
        this.#replica.commitPatches(patches);
        if (Date.now() - this.#lastPointAt > POINT_INTERVAL_MS) this.#keepPoint();
    }

    #keepPoint() {
        this.#lastPointAt = Date.now();
        // A disk that refuses this also refuses the journal, and that failure is shown.
        keepRestorePoint(this.#replica).catch(() => {});
    }

    #revert(from, to) {
        const done = this.#reverting.then(() => this.#revertLast(from, to));
        this.#reverting = done.catch(() => {});
        return done;
    }

    async #revertLast(from, to) {
        const step = this.#history[from].at(-1);
        if (!step) return null;
        this.#history.closeGroup();
        const opposite = { label: step.label, batches: [] };
        const sceneIds = [];
        const revertBatches = async () => {
            while (step.batches.length) {
                const batch = step.batches.at(-1);
                await this.withScenes([...batch.sceneIds], () => {
                    this.#refuseViewer();
                    const reverted = this.#run((tx) => revertPatches(tx, [...batch.patches.values()])).patches;
                    this.#history.dropBatch(from, step);
                    if (reverted.length) this.#history.add(to, opposite, reverted);
                    this.#commit(reverted);
                });
                sceneIds.unshift(...batch.sceneIds);
                if (step.batches.length) await breathe();
            }
        };
        await this.inBulk(revertBatches);
        return { label: step.label, sceneIds };
    }
}
