import Refusal from 'storyboard-core/project/Refusal.js';
import { hasUnsentWork } from '../saveStatus.js';
import { downloadAsset } from './assetTransfer.js';
import Connection, { Interrupted } from './Connection.js';
import { addArrival, isLeaving, isLoss, link, settleLoss, unlink } from './links.js';
import SyncRun from './SyncRun.js';
import { statusAfterFailure, statusAfterSync, waiting } from './syncStatus.js';

const GATHER_MS = 300;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60000;

// The random part keeps many devices from coming back at once.
const backoff = (failures) =>
    Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);

const hasWorkToDo = (replica) =>
    hasUnsentWork(replica) || isLeaving(replica) || replica.meta.storage !== replica.meta.link.storage;

/** Decides when each project syncs, and for which account. Editing never waits for it. */
export default class SyncEngine {
    #library;
    #startTimer;
    #connection = null;
    #jobs = new WeakMap();
    #listing = { done: Promise.resolve(), failures: 0 };

    /** `startTimer` is setTimeout, or something that never fires for a caller who syncs by hand. */
    constructor(library, startTimer = (work, delay) => setTimeout(work, delay)) {
        this.#library = library;
        this.#startTimer = startTimer;
        library.sync = this;
    }

    /** `account` is `{ id, email, address, isGuest, server }`, where `server` makes the calls listed in docs/project-format.md. */
    connect(account) {
        this.disconnect();
        this.#connection = new Connection(account);
        this.#replicas().forEach((replica) => this.noticeChange(replica));
        return this.refresh();
    }

    disconnect() {
        if (!this.#connection) return;
        this.#connection.hasEnded = true;
        this.#connection = null;
        clearTimeout(this.#listing.timer);
        for (const replica of this.#replicas()) {
            this.#stopTimer(this.#jobOf(replica));
            this.#setStatus(replica, null);
        }
    }

    /** Whether there is an account to keep projects in. A guest has only what was shared with them. */
    get hasAccount() {
        return Boolean(this.#connection) && !this.#connection.isGuest;
    }

    localIdOf = (remoteId) => this.#linkedTo(remoteId)?.id;

    remoteChanged(remoteId) {
        const replica = this.#linkedTo(remoteId);
        return replica ? this.syncProject(replica) : this.refresh();
    }

    /** Lists the account's projects and syncs each. It never rejects: a failure shows as each project's status. */
    async refresh() {
        this.#listing.done = this.#listing.done.then(() => this.#list());
        await this.#listing.done;
        await Promise.all(this.#replicas().map((replica) => this.syncProject(replica)));
    }

    /** The library calls this after anything happens to a project. */
    noticeChange(replica) {
        const connection = this.#connection;
        if (!connection) return;
        if (!replica.meta.link) {
            if (!isLeaving(replica) && !connection.isGuest) link(replica, connection);
            return;
        }
        const isOwn = connection.owns(replica.meta.link);
        replica.syncStatus ??= isOwn ? { state: 'syncing' } : waiting('otherAccount');
        const job = this.#jobOf(replica);
        if (isOwn && !job.running && !job.timer && hasWorkToDo(replica)) this.#schedule(replica, GATHER_MS);
    }

    /** Resolves when a pass that began after this call has ended, well or badly. */
    syncProject(replica, { shouldPull = true } = {}) {
        const job = this.#jobOf(replica);
        job.shouldPull ||= shouldPull;
        job.next ??= Promise.resolve(job.running).then(async () => {
            job.running = job.next;
            job.next = null;
            await this.#pass(replica, job);
            job.running = null;
            replica.announce();
        });
        return job.next;
    }

    /** Resolves once a new project's records are here, or cannot be had. Its assets follow. */
    async fetchRecords(replica) {
        let unsubscribe;
        const arrival = new Promise((resolve) => {
            unsubscribe = replica.subscribe(() => replica.meta.isArriving || resolve());
        });
        await Promise.race([arrival, this.syncProject(replica)]);
        unsubscribe();
    }

    /** Makes sure that the device has an asset. False if it cannot be had from the server. */
    async fetchAsset(replica, hash) {
        if (await replica.folder.hasAsset(hash)) return true;
        const connection = this.#connection;
        return Boolean(connection?.owns(replica.meta.link)) && downloadAsset(connection, replica, hash);
    }

    /** Resolves to the project's id on the server, once it is there. */
    async readyToShare(projectId) {
        const replica = this.#library.replicas.get(projectId);
        if (isLeaving(replica)) throw new Refusal('Move this project to the cloud or a file host to share it.');
        await this.syncProject(replica);
        if (this.#connection?.owns(replica.meta.link) && replica.meta.link.version) return replica.meta.link.remoteId;
        throw new Refusal(
            'This project has not reached the server yet. Check that you are online and signed in to its account.',
        );
    }

    /** Before an account is deleted: its own projects come down whole, and belong to this device from then on. */
    async keepProjectsOnDevice() {
        await this.refresh();
        const replicas = this.#replicas().filter(
            ({ meta }) => this.#connection?.owns(meta.link) && meta.link.role === 'owner',
        );
        if (!this.#connection || this.#listing.failures || replicas.some((replica) => this.#jobOf(replica).failures)) {
            throw new Refusal(
                'Your projects could not all be downloaded first. Check that you are online and try again.',
            );
        }
        for (const replica of replicas) await unlink(this.#library, replica);
        await this.#library.flush();
        this.disconnect();
    }

    #replicas = () => [...this.#library.replicas.values()];

    #linkedTo(remoteId) {
        return this.#replicas().find(
            ({ meta }) => this.#connection?.owns(meta.link) && meta.link.remoteId === remoteId,
        );
    }

    #jobOf(replica) {
        if (!this.#jobs.has(replica)) this.#jobs.set(replica, { failures: 0, shouldPull: true });
        return this.#jobs.get(replica);
    }

    #stopTimer(job) {
        clearTimeout(job.timer);
        job.timer = null;
    }

    #schedule(replica, delay) {
        const job = this.#jobOf(replica);
        this.#stopTimer(job);
        job.timer = this.#startTimer(() => this.syncProject(replica, { shouldPull: false }), delay);
    }

    #setStatus(replica, status) {
        replica.syncStatus = status;
        replica.announce();
    }

    async #list() {
        await this.#library.load();
        const connection = this.#connection;
        if (!connection) return;
        clearTimeout(this.#listing.timer);
        try {
            for (const project of (await connection.call('listProjects')).projects)
                await this.#welcome(connection, project);
            this.#listing.failures = 0;
        } catch (error) {
            if (error instanceof Interrupted) return;
            this.#listing.timer = this.#startTimer(() => this.refresh(), backoff(++this.#listing.failures));
        }
    }

    async #welcome(connection, project) {
        const isIt = ({ meta }) => meta.link?.accountId === connection.id && meta.link.remoteId === project.id;
        const replica = this.#replicas().find(isIt);
        if (!replica) await addArrival(this.#library, connection, project);
        else if (!connection.owns(replica.meta.link)) {
            // The same account and project at a new address: the server has moved.
            replica.syncStatus = null;
            replica.commit({ meta: { link: { ...replica.meta.link, address: connection.address } } });
        }
    }

    async #pass(replica, job) {
        const connection = this.#connection;
        this.#stopTimer(job);
        if (replica.isErased || !connection?.owns(replica.meta.link)) return;
        const run = new SyncRun({ library: this.#library, connection, replica, shouldPull: job.shouldPull });
        job.shouldPull = false;
        try {
            await this.#runToEnd(run, replica);
            job.failures = 0;
            job.state = run.state ?? job.state;
            if (connection.hasEnded) return;
            this.#setStatus(replica, replica.meta.link && statusAfterSync(job.state?.mirror));
        } catch (error) {
            job.shouldPull = true;
            if (connection.hasEnded) return;
            this.#schedule(replica, backoff(++job.failures));
            if (!(error instanceof Interrupted)) this.#setStatus(replica, statusAfterFailure(error));
        }
    }

    async #runToEnd(run, replica) {
        try {
            if (await run.run()) await unlink(this.#library, replica);
        } catch (error) {
            if (!isLoss(error)) throw error;
            await settleLoss(this.#library, replica, error.code);
            // The project may still be there to view, beside the rescued copy.
            if (error.code === 'read_only') this.refresh();
        }
    }
}
