import isEqual from 'fast-deep-equal';
import { refuseNewerFormat } from 'storyboard-core/project/formatVersion.js';
import { INDEX, newId } from 'storyboard-core/project/ids.js';
import { rebasePart } from 'storyboard-core/project/merge.js';
import { FORMAT_VERSION } from 'storyboard-core/project/records.js';
import { groupByPart } from '../partState.js';
import { assetsNotOnDevice, uploadAssets } from './assetTransfer.js';
import ConflictedCopy from './ConflictedCopy.js';
import { Interrupted } from './Connection.js';
import { isLeaving } from './links.js';
import { acknowledgements, echoesOf, holdAround, nextChanges, partsOf } from './outbox.js';
import takeRemote from './takeRemote.js';

const MAX_CONFLICTS_IN_A_ROW = 10;

const serverError = (status, code) => Object.assign(new Error(code), { status, code, isFromServer: true });

/** One pass that brings a replica and the server level. It may stop at any point and be run again. */
export default class SyncRun {
    /** The server's last word on the project. */
    state = null;
    #library;
    #connection;
    #replica;
    #link;
    #shouldPull;
    #hasPulled = false;
    #conflicts = 0;
    #wasRefused = false;
    #pushHold = null;

    constructor({ library, connection, replica, shouldPull }) {
        this.#library = library;
        this.#connection = connection;
        this.#replica = replica;
        this.#link = replica.meta.link;
        this.#shouldPull = shouldPull || this.#link.version === null || isLeaving(replica);
    }

    /** Resolves to true if the project was taken off the server. */
    run() {
        return this.#level().finally(() => this.#pushHold?.release());
    }

    async #level() {
        const replica = this.#replica;
        for (;;) {
            if (replica.meta.push) await this.#sendPush();
            else if (this.#shouldPull) await this.#pull();
            else if (replica.unsentPartIds.size || this.#newStorage()) await this.#preparePush();
            else {
                await this.#transferAssets();
                if (!isLeaving(replica)) return false;
                if (await this.#leave()) return true;
            }
        }
    }

    #call(method, ...args) {
        this.#checkLink();
        return this.#connection.call(method, this.#link.remoteId, ...args);
    }

    #checkLink() {
        if (this.#replica.meta.link !== this.#link || this.#replica.isErased) throw new Interrupted();
    }

    #commit = (entry) => {
        this.#checkLink();
        this.#link = entry.meta?.link ?? this.#link;
        this.#replica.commit(entry);
    };

    #newStorage() {
        const { storage } = this.#replica.meta;
        const isMoving = storage !== 'local' && storage !== this.#link.storage && this.#link.role === 'owner';
        return isMoving ? storage : undefined;
    }

    /** A move made on another device is followed, unless this one has a move of its own to send. */
    #metaFor({ version, savedAt, role, storage }, sentStorage) {
        const follows = !sentStorage && this.#replica.meta.storage === this.#link.storage;
        return { link: { ...this.#link, version, savedAt, role, storage }, ...(follows && { storage }) };
    }

    /** A push is saved before it is sent, so that the same one is sent again after a kill or a lost answer. */
    async #preparePush() {
        const replica = this.#replica;
        if (this.#link.role === 'view') throw serverError(403, 'read_only');
        const changes = await replica.withParts([INDEX], () => nextChanges(replica));
        const { version, savedAt } = this.#link;
        const storage = this.#newStorage() ?? (version ? undefined : this.#link.storage);
        this.#commit({ meta: { push: { pushId: newId(), version, savedAt, storage, changes } } });
    }

    async #sendPush() {
        const replica = this.#replica;
        const { push } = replica.meta;
        await replica.flush();
        const lastHold = this.#pushHold;
        this.#pushHold = holdAround(replica, push.changes);
        lastHold?.release();
        try {
            this.state = await this.#call('putChanges', {
                ...push,
                accountId: this.#link.accountId,
                format: FORMAT_VERSION,
            });
        } catch (error) {
            const wasForgotten = error.code === 'not_found' && push.version > 0;
            // The server does not hold a push that it refuses outright, and what replaces it may pass.
            if ([400, 409, 413, 422].includes(error.status) || wasForgotten) {
                this.#commit({ meta: { push: null, refused: replica.meta.refused ?? push.changes } });
            }
            if (error.status !== 409 && !wasForgotten) throw error;
            this.#wasRefused = error.status === 409;
            return this.#pullAfterConflict();
        }
        this.#conflicts = 0;
        await replica.withParts(partsOf(push.changes), () => {
            const meta = { ...this.#metaFor(this.state, push.storage), push: null, refused: null };
            this.#commit({ changes: acknowledgements(replica, push.changes), meta });
        });
    }

    #pullAfterConflict() {
        if (++this.#conflicts > MAX_CONFLICTS_IN_A_ROW) throw serverError(429, 'busy');
        this.#shouldPull = true;
    }

    async #download() {
        const { version, savedAt, role } = this.#link;
        const query = { since: version ?? 0, savedAt: version ? savedAt : 0 };
        const changes = new Map();
        let page;
        try {
            do {
                const wasReset = page?.isReset;
                page = await this.#call('getChanges', { ...query, ...(page && { cursor: page.cursor }) });
                refuseNewerFormat(page.format);
                if (wasReset !== undefined && wasReset !== page.isReset) throw new Interrupted();
                for (const change of page.changes) changes.set(change.id, change);
            } while (page.cursor);
        } catch (error) {
            const { isArriving } = this.#replica.meta;
            if (error.code !== 'not_found' || role !== 'owner' || isArriving || isLeaving(this.#replica)) throw error;
            // Only a tombstone deletes. A server that does not know the project is sent all of it.
            return { state: { ...this.#link, version: 0, savedAt: 0 }, changes: [], isReset: true };
        }
        return { state: page, changes: [...changes.values()], isReset: page.isReset || version === null };
    }

    async #pull() {
        const replica = this.#replica;
        const { state, changes, isReset } = await this.#download();
        const remote = groupByPart(changes);
        const isUnchanged = state.version === this.#link.version && state.savedAt === this.#link.savedAt;
        if (this.#wasRefused && isUnchanged) await this.#keepUnexplainedCopy();
        await this.#acknowledgeEchoes(changes);
        // A viewer cannot refill the server, and only follows it as others do that.
        const onlyFollows = this.#link.role === 'view' && !replica.unsentPartIds.size;
        if (isReset && !onlyFollows) await this.#rebase(remote);

        const finalMeta = () => ({ ...this.#metaFor(state), isArriving: false });
        if (changes.length) {
            const isNews = !isReset && !replica.meta.isArriving;
            const others = isNews ? changes.filter(({ authorId }) => authorId !== this.#link.accountId) : [];
            const othersIds = new Set(others.map(({ id }) => id));
            await takeRemote({ library: this.#library, replica, remote, othersIds, commit: this.#commit, finalMeta });
        } else if (!isEqual(finalMeta().link, this.#link)) this.#commit({ meta: finalMeta() });

        this.state = state;
        this.#hasPulled = true;
        this.#shouldPull = false;
        this.#wasRefused = false;
    }

    /** A refused push may have been applied before a restore, and sent again by a device that saw it. */
    async #acknowledgeEchoes(changes) {
        const replica = this.#replica;
        const echoes = echoesOf(replica.meta.refused ?? [], changes);
        if (!echoes.length) return;
        await replica.withParts(partsOf(echoes), () => {
            const unsent = echoes.filter(({ part, id }) => id in replica.part(part).bases);
            this.#commit({ changes: acknowledgements(replica, unsent) });
        });
    }

    async #rebase(remote) {
        const replica = this.#replica;
        // Until this is done, the old version must not be believed, whatever the server comes to hold.
        this.#commit({ meta: { link: { ...this.#link, version: null } } });
        for (const partId of replica.partIds) {
            await replica.withParts([partId], () => {
                const changes = rebasePart(partId, replica.part(partId), remote[partId], this.#link.savedAt);
                if (changes.length) this.#commit({ changes });
            });
        }
    }

    /** The server refused a push and shows nothing new. Both copies are kept, once for each version. */
    async #keepUnexplainedCopy() {
        const replica = this.#replica;
        if (this.#link.copiedAtVersion === this.#link.version) return;
        const copy = new ConflictedCopy({ library: this.#library, source: replica, side: 'mine' });
        await replica.withParts([INDEX], () => copy.write([INDEX]));
        this.#commit({ meta: { link: { ...this.#link, copiedAtVersion: this.#link.version }, notice: copy.notice } });
    }

    async #transferAssets() {
        const replica = this.#replica;
        this.#checkLink();
        if (this.#link.role !== 'view') await uploadAssets(this.#connection, replica, this.state?.missingAssets ?? []);
        if (!this.#hasPulled) return;
        for (const hash of await assetsNotOnDevice(replica)) await this.#library.sync.fetchAsset(replica, hash);
    }

    /** The server's copy goes only if it is exactly the one that this device has on disk. */
    async #leave() {
        if (!this.#hasPulled) {
            this.#shouldPull = true;
            return false;
        }
        await this.#replica.flush();
        try {
            await this.#call('deleteProject', { version: this.#link.version });
        } catch (error) {
            if (error.status !== 409) throw error;
            this.#pullAfterConflict();
            return false;
        }
        return true;
    }
}
