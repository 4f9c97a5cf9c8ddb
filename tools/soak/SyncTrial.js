import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { parentIdsOf } from 'storyboard-core/project/family.js';
import BadNetwork from './BadNetwork.js';
import Device from './Device.js';
import Ledger from './Ledger.js';
import { countBrokenAssets, randomEdit, watchEdits } from './randomEdit.js';

const MAX_SETTLING_PASSES = 8;

const hasOrphans = (records) => Object.values(records).some((record) => parentIdsOf(record).some((id) => !records[id]));

/** Three devices edit one project through a bad network. `accounts` has one for each device, the owner's first. */
export default class SyncTrial {
    totals = { kills: 0, lostEdits: 0, diverged: 0, conflictedCopies: 0 };
    #chance;
    #ledger = new Ledger();
    #seats;

    constructor(accounts, chance) {
        this.#chance = chance;
        this.network = new BadNetwork(chance);
        this.#seats = accounts.map((account) => ({
            account: { ...account, server: this.network.wrap(account.server) },
        }));
    }

    /** `share(projectId)` lets the other accounts in. */
    async start(storage, share) {
        this.network.isCalm = true;
        const owner = await Device.start(this.#seats[0].account);
        this.projectId = await owner.library.create({ title: 'Sync trial', storage });
        await share(await owner.sync.readyToShare(this.projectId));
        for (const seat of this.#seats)
            await this.#seat(seat, seat === this.#seats[0] ? owner : await Device.start(seat.account));
        this.network.isCalm = false;
    }

    async playRound() {
        await Promise.all(this.#seats.map((seat) => this.#play(seat)));
        await this.network.deliverDelayed(0.5);
    }

    /** Lets every device catch up, checks them against each other and the ledger, and returns the project's records. */
    async settle() {
        this.network.isCalm = true;
        await this.network.deliverDelayed();
        const versions = () => this.#seats.map(({ replica }) => replica.meta.link?.version);
        for (
            let pass = 0, before;
            pass < MAX_SETTLING_PASSES && (pass < 2 || !isDeepStrictEqual(before, versions()));
            pass += 1
        ) {
            before = versions();
            for (const { device, replica } of this.#seats) await device.sync.syncProject(replica);
        }
        const projects = await Promise.all(this.#seats.map(({ device }) => device.records(this.projectId)));
        const isLevel = this.#seats.every(({ replica }) => replica.meta.link && !replica.unsentPartIds.size);
        const agree = projects.every((records) => isDeepStrictEqual(records, projects[0]));
        if (!isLevel || !agree || hasOrphans(projects[0])) this.totals.diverged += 1;
        for (const { replica } of this.#seats) this.totals.lostEdits += await countBrokenAssets(replica, projects[0]);
        const lost = this.#ledger.takeLost([projects[0], ...(await this.#takeCopies())]);
        lost.forEach((edit) => console.error(`Lost: ${edit}`));
        this.totals.lostEdits += lost.length;
        this.network.isCalm = false;
        return projects[0];
    }

    async end() {
        this.network.isCalm = true;
        const [{ device, replica }] = this.#seats;
        await device.library.remove(this.projectId);
        await device.sync.syncProject(replica);
    }

    async #takeCopies() {
        const copies = [];
        for (const { device } of this.#seats) {
            for (const { id } of device.projects.filter(({ title }) => title.endsWith('(conflicted copy)'))) {
                copies.push(await device.records(id));
                await device.library.erase(id);
            }
        }
        this.totals.conflictedCopies += copies.length;
        return copies;
    }

    async #seat(seat, device) {
        const replica = device.library.replicas.get(this.projectId);
        const unsaved = [];
        watchEdits(replica, (patches) => unsaved.push(this.#ledger.note(patches)));
        replica.subscribe(() => replica.isWritten && unsaved.splice(0).forEach((confirm) => confirm()));
        Object.assign(seat, { device, replica, session: await device.library.open(this.projectId) });
    }

    async #play(seat) {
        const chance = this.#chance;
        const { device, replica, session } = seat;
        const edit = async () => {
            for (let count = chance.below(3); count > 0; count -= 1) {
                await randomEdit(session, chance);
                await nextTurn();
            }
        };
        const work = async () => {
            await edit();
            const syncing =
                chance.happens(0.8) && device.sync.syncProject(replica, { shouldPull: chance.happens(0.7) });
            // The person does not wait for the network.
            await Promise.all([syncing, chance.happens(0.3) && edit()]);
            await session.flush();
            if (chance.happens(0.1)) await replica.checkpoint();
        };
        if (!chance.happens(0.1)) return work();
        await Promise.race([device.files.killAfter(chance.below(8), chance.fraction()), work()]);
        if (device.files.isKilled) this.totals.kills += 1;
        await this.#seat(seat, await device.restart(seat.account));
    }
}
