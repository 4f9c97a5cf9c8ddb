import isEqual from 'fast-deep-equal';
import { contentHashInSlices } from 'storyboard-core/project/contentHash.js';
import { INDEX, newProjectId } from 'storyboard-core/project/ids.js';
import Refusal from 'storyboard-core/project/Refusal.js';
import { changeProject, emptyParts, startProject } from 'storyboard-core/project/sceneEdits.js';
import { runEdit } from 'storyboard-core/project/transaction.js';
import { createStore } from 'zustand/vanilla';
import { breathe } from './breathe.js';
import { cardOf, unreadableCard } from './projectCard.js';
import { contentsOf, listProjectFolders, removeProjectFolder, retitled, writeProjectFolder } from './projectFolders.js';
import RemoteHolds from './RemoteHolds.js';
import Replica from './Replica.js';
import { daysLeft } from './restorePoints.js';
import { refusingWhenFull, roleOf } from './saveStatus.js';
import Session from './Session.js';

/**
 * Every project on the device. `files` is the device's file system: asynchronous `list`, `exists`, `read` (null if
 * missing), `write`, `append`, `move`, `remove` and `uri`. A write or an append may stop halfway.
 */
export default class ProjectLibrary {
    store = createStore(() => ({ status: 'loading', error: null, projects: [], deleted: [] }));
    replicas = new Map();
    remoteHolds = new RemoteHolds();
    /** The sync engine, which sets this itself. */
    sync = null;
    #files;
    #loading;
    #cards = new Map();
    #openings = new Map();

    constructor(files) {
        this.#files = files;
    }

    load() {
        this.#loading ??= this.#readAll().then(
            () => this.store.setState({ status: 'ready' }),
            (error) => this.store.setState({ status: 'failed', error }),
        );
        return this.#loading;
    }

    /** `recipe(tx)` runs at once. `fillScene(tx, scene)` runs for each scene that it made, as that is being written. */
    async create({ title, storage = 'local', sensor, aspect, assets = [], recipe, fillScene }) {
        const { parts } = runEdit(emptyParts(), (tx) => {
            startProject(tx, { title, sensor, aspect });
            recipe?.(tx);
        });
        async function* contents() {
            for (const [partId, records] of Object.entries(parts)) {
                const fill = (tx) => partId !== INDEX && fillScene?.(tx, parts[INDEX][partId]);
                yield { partId, records: runEdit({ [partId]: records }, fill).parts[partId] };
            }
            for (const bytes of assets) yield { hash: await contentHashInSlices(bytes, breathe), bytes };
        }
        return (await this.add({ storage }, contents())).id;
    }

    /** Makes a project from `contents`, as projectFolders.js describes them, and returns its replica. */
    async add(meta, contents, id = newProjectId()) {
        await this.load();
        // With the folders unread, a project that sync brings could be written over its own unsent work.
        if (this.store.getState().status === 'failed') throw new Refusal('Your projects could not be read.');
        await refusingWhenFull(() => writeProjectFolder(this.#files, id, meta, contents));
        return this.#adopt(await Replica.read(this.#files, id));
    }

    has = (id) => this.#cards.has(id);

    async open(id) {
        const replica = await this.#downloaded(id);
        if (!this.#openings.has(id)) this.#openings.set(id, { count: 0, hold: replica.hold([INDEX]) });
        const opening = this.#openings.get(id);
        const close = () => {
            if (--opening.count !== 0) return;
            this.#openings.delete(id);
            this.remoteHolds.releaseAll(id);
            opening.hold.release();
            replica.letGo();
            replica.tidy();
        };
        opening.count += 1;
        try {
            await opening.hold.loaded;
            if (!replica.part(INDEX).records.project) throw new Refusal('The files of this project are damaged.');
        } catch (error) {
            close();
            throw error;
        }
        opening.session ??= new Session(replica, this, close);
        return opening.session;
    }

    async rename(id, title) {
        const session = await this.open(id);
        try {
            session.edit('Rename project', (tx) => changeProject(tx, { title }));
        } finally {
            session.close();
        }
    }

    async duplicate(id) {
        const replica = await this.#downloaded(id);
        const { personId, link } = replica.meta;
        const storage = roleOf(replica) === 'owner' ? replica.meta.storage : 'local';
        const copyId = newProjectId();
        // The copy belongs to the same account, whoever is signed in now.
        const copyLink =
            link && storage !== 'local' ? { ...link, storage, remoteId: copyId, version: null, savedAt: 0 } : null;
        const contents = await this.contents(id, (index) => retitled(index, 'copy'));
        return (await this.add({ storage, personId, link: copyLink }, contents, copyId)).id;
    }

    /** A project's parts and assets, for a copy or a project file. */
    async contents(id, changeIndex = (index) => index) {
        const replica = await this.#downloaded(id);
        const recordsOf = async (partId) => {
            const { records } = await replica.readPart(partId);
            return partId === INDEX ? changeIndex(records) : records;
        };
        return contentsOf(recordsOf, async (hash) => {
            if (replica.meta.link) await this.ensureAsset(replica, hash);
            return replica.folder.readAsset(hash);
        });
    }

    /** To Recently deleted. Sync then removes it from the server. */
    async remove(id) {
        await this.load();
        if (!this.replicas.has(id)) return this.erase(id);
        await this.#change(id, { deletedAt: Date.now() });
    }

    restore = (id) => this.#change(id, { deletedAt: null });

    /** Says where the project should be kept. Sync moves it, and removes the old copy once the new one is whole. */
    move = (id, storage) => this.#change(id, { storage });

    allowEditing = (id) => this.#change(id, { isViewOnly: false, isExempt: false, notice: null });

    /** For good. One that the server has yet to hear of is hidden, and erased once it has. */
    async erase(id) {
        const replica = this.replicas.get(id);
        if (replica?.meta.link) return this.#change(id, { deletedAt: Date.now(), isToBeErased: true });
        await this.discard(id);
    }

    /** Removes the device's copy and nothing else. */
    async discard(id) {
        await this.replicas.get(id)?.retire();
        await removeProjectFolder(this.#files, id);
        this.replicas.delete(id);
        this.#cards.delete(id);
        this.#publish();
    }

    async ensureAsset(replica, hash) {
        if (await replica.folder.hasAsset(hash)) return;
        if (await this.sync?.fetchAsset(replica, hash).catch(() => false)) return;
        throw new Refusal('A picture or model in this project has not reached this device yet.');
    }

    flush = () => Promise.all([...this.replicas.values()].map((replica) => replica.flush()));

    async #change(id, meta) {
        const replica = await this.#replica(id);
        replica.commit({ meta });
        await refusingWhenFull(replica.flush);
    }

    async #replica(id) {
        await this.load();
        if (this.replicas.has(id)) return this.replicas.get(id);
        throw new Refusal(this.#cards.get(id)?.problem ?? 'This project is not on this device.');
    }

    async #downloaded(id) {
        const replica = await this.#replica(id);
        if (replica.meta.deletedAt) throw new Refusal('This project is in Recently deleted.');
        if (replica.meta.isArriving) await this.sync?.fetchRecords(replica);
        if (!replica.meta.isArriving) return replica;
        throw new Refusal('This project has not been downloaded yet. Check that you are signed in and online.');
    }

    async #readAll() {
        for (const id of await listProjectFolders(this.#files)) {
            try {
                const { meta } = this.#adopt(await Replica.read(this.#files, id));
                const hasExpired = meta.deletedAt && daysLeft(meta.deletedAt) === 0;
                if (meta.link) continue;
                if (hasExpired || meta.isToBeErased) await this.discard(id);
            } catch (error) {
                this.#cards.set(id, unreadableCard(id, error));
            }
        }
        this.#publish();
    }

    #adopt(replica) {
        const refresh = () => {
            this.#openings.get(replica.id)?.session?.refresh();
            if (replica.isErased) return;
            this.sync?.noticeChange(replica);
            const card = cardOf(replica);
            if (isEqual(card, this.#cards.get(replica.id))) return;
            this.#cards.set(replica.id, card);
            this.#publish();
        };
        this.replicas.set(replica.id, replica);
        replica.subscribe(refresh);
        refresh();
        return replica;
    }

    #publish() {
        const cards = [...this.#cards.values()].filter(({ isToBeErased }) => !isToBeErased);
        this.store.setState({
            projects: cards.filter(({ deletedAt }) => !deletedAt).sort((a, b) => b.updatedAt - a.updatedAt),
            deleted: cards.filter(({ deletedAt }) => deletedAt).sort((a, b) => b.deletedAt - a.deletedAt),
        });
    }
}
