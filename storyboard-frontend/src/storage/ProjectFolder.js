import { refuseNewerFormat } from 'storyboard-core/project/formatVersion.js';
import { newId } from 'storyboard-core/project/ids.js';
import { FORMAT_VERSION } from 'storyboard-core/project/records.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { overlapping } from './overlapping.js';
import { seal, unseal } from './sealed.js';

/** Assets are written here and then moved, so that one in its place is always whole. */
export const DRAFTS = 'drafts';

const stemOf = (name) => name.split('.')[0];

/**
 * One project's indexes, snapshots and assets. A phone cannot replace a file atomically, so each is written under a
 * new name, and indexes and snapshots twice, as `.a` then `.b`, so that one damaged file costs nothing.
 */
export default class ProjectFolder {
    #files;
    #snapshotsByIndex = new Map();

    constructor(files, projectId) {
        this.#files = files;
        this.path = `projects/${projectId}`;
    }

    /** An index is `{ seq, meta, summaries, marks, snapshots }`: the whole project as of journal entry `seq`. */
    writeIndex(index) {
        this.#snapshotsByIndex.delete(index.seq);
        return this.#writeTwice(`index/${index.seq}`, { format: FORMAT_VERSION, ...index });
    }

    async readIndex(seq) {
        return (await this.#readEither(`index/${seq}`)).value;
    }

    async readNewestIndex() {
        let isDamaged = false;
        for (const seq of await this.#indexSeqs()) {
            const read = await this.#readEither(`index/${seq}`);
            if (read.value) {
                refuseNewerFormat(read.value.format, { title: read.value.meta?.title });
                return { index: read.value, isDamaged, usedTwin: read.isDamaged };
            }
            isDamaged ||= read.isDamaged;
        }
        throw new Refusal('The files of this project are damaged, and no earlier state could be read.');
    }

    async writeSnapshot(partId, state) {
        const name = `${partId}-${newId()}`;
        await this.#writeTwice(`parts/${name}`, state);
        return name;
    }

    /** `{ value, isDamaged }`, with no value if neither copy can be read. */
    readSnapshot(name) {
        return this.#readEither(`parts/${name}`);
    }

    async readLastGoodSnapshot(partId) {
        for (const seq of await this.#indexSeqs()) {
            const name = (await this.readIndex(seq))?.snapshots[partId];
            const state = name && (await this.readSnapshot(name)).value;
            if (state) return { state, seq };
        }
        return { state: null, seq: 0 };
    }

    /** Removes every index but these, and every snapshot that they do not name. */
    async keepOnly(seqs) {
        const kept = new Set();
        for (const seq of seqs) {
            if (!this.#snapshotsByIndex.has(seq)) {
                this.#snapshotsByIndex.set(seq, Object.values((await this.readIndex(seq))?.snapshots ?? {}));
            }
            this.#snapshotsByIndex.get(seq).forEach((name) => kept.add(name));
        }
        for (const seq of this.#snapshotsByIndex.keys()) if (!seqs.includes(seq)) this.#snapshotsByIndex.delete(seq);
        await this.#removeAllBut('index', new Set(seqs.map(String)));
        await this.#removeAllBut('parts', kept);
    }

    async assetHashes() {
        const names = await this.#files.list(`${this.path}/assets`);
        return new Set(names.filter((name) => name.endsWith('.bin')).map(stemOf));
    }

    async writeAsset(hash, bytes) {
        if (await this.hasAsset(hash)) return;
        const draft = `${DRAFTS}/${newId()}`;
        try {
            await this.#files.write(draft, bytes);
            if (!(await this.hasAsset(hash))) await this.#files.move(draft, this.#assetPath(hash));
        } finally {
            await this.#files.remove(draft);
        }
    }

    hasAsset = (hash) => this.#files.exists(this.#assetPath(hash));

    readAsset = (hash) => this.#files.read(this.#assetPath(hash));

    assetUri = (hash) => this.#files.uri(this.#assetPath(hash));

    // iOS takes a picture's path with no extension to mean a PNG of that name.
    #assetPath = (hash) => `${this.path}/assets/${hash}.bin`;

    async #indexSeqs() {
        const names = await this.#files.list(`${this.path}/index`);
        return [...new Set(names.map((name) => Number(stemOf(name))))].filter(Number.isInteger).sort((a, b) => b - a);
    }

    async #writeTwice(name, value) {
        const bytes = seal(value);
        await this.#files.write(`${this.path}/${name}.a`, bytes);
        await this.#files.write(`${this.path}/${name}.b`, bytes);
    }

    async #readEither(name) {
        const first = await this.#files.read(`${this.path}/${name}.a`);
        const value = first && unseal(first)[0];
        if (value) return { value, isDamaged: false };
        // With no second copy, the first is a write that was cut short.
        const second = await this.#files.read(`${this.path}/${name}.b`);
        return { value: second && unseal(second)[0], isDamaged: Boolean(second) };
    }

    async #removeAllBut(folder, stems) {
        const names = await this.#files.list(`${this.path}/${folder}`);
        await overlapping(
            names.filter((name) => !stems.has(stemOf(name))),
            (name) => this.#files.remove(`${this.path}/${folder}/${name}`),
        );
    }
}
