import isEqual from 'fast-deep-equal';
import { INDEX } from 'storyboard-core/project/ids.js';
import { recordsOfSide } from 'storyboard-core/project/merge.js';
import { patchesBetween } from 'storyboard-core/project/transaction.js';
import { contentsOf, retitled } from '../projectFolders.js';

/** One side of a conflict, 'mine' or 'theirs', kept whole as a project on this device. */
export default class ConflictedCopy {
    #library;
    #source;
    #remote;
    #copy;
    #held;

    constructor({ library, source, side, remote = {} }) {
        this.#library = library;
        this.#source = source;
        this.#remote = remote;
        this.side = side;
    }

    /** Whether the copy has these loaded parts as they are now. The person may have edited while it was written. */
    isCurrent = (partIds) => isEqual(this.#held, this.#partsNow(partIds));

    /** Makes the copy, or brings these loaded parts of it up to date. It is on the device when this resolves. */
    async write(partIds) {
        const parts = this.#partsNow(partIds);
        if (this.#copy) await this.#update(parts);
        else await this.#create(parts);
        this.#held = parts;
    }

    get notice() {
        return `Changes made here and elsewhere clashed. Both are kept: see “${this.#copy.meta.title}” in your projects.`;
    }

    #recordsOf(partId, state) {
        const records = recordsOfSide(this.side, state, this.#remote[partId]);
        return partId === INDEX ? retitled({ project: state.records.project, ...records }, 'conflicted copy') : records;
    }

    #partsNow(partIds) {
        return Object.fromEntries(partIds.map((id) => [id, this.#recordsOf(id, this.#source.part(id))]));
    }

    async #create(parts) {
        const source = this.#source;
        const recordsOf = async (partId) => parts[partId] ?? this.#recordsOf(partId, await source.readPart(partId));
        const meta = { isExempt: true, personId: source.meta.personId };
        this.#copy = await this.#library.add(meta, contentsOf(recordsOf, this.#readAsset));
    }

    async #update(parts) {
        const copy = this.#copy;
        const patches = await copy.withParts(Object.keys(parts), () => {
            const differences = patchesBetween(copy.loadedRecords(), parts);
            copy.commitPatches(differences);
            return differences;
        });
        for (const { id } of patches.filter(({ after }) => after?.type === 'asset')) {
            const bytes = await this.#readAsset(id);
            if (bytes) await copy.folder.writeAsset(id, bytes);
        }
        await copy.flush();
    }

    #readAsset = async (hash) => {
        await this.#library.sync.fetchAsset(this.#source, hash);
        return this.#source.folder.readAsset(hash);
    };
}
