import { isDeepStrictEqual } from 'node:util';
import Device from './Device.js';
import { countBrokenAssets, randomEdit, watchEdits } from './randomEdit.js';

const KILLS_PER_PROJECT = 25;
const MAX_STEPS = 80;

function afterPatches(records, patches) {
    const next = { ...records };
    for (const { id, after } of patches) {
        if (after) next[id] = after;
        else delete next[id];
    }
    return next;
}

/** Edits, checkpoints and copies until the kill. Returns the states that the disk may rightly hold. */
async function workUntilKilled(device, projectId, chance) {
    const states = [await device.records(projectId)];
    const replica = device.library.replicas.get(projectId);
    watchEdits(replica, (patches) => states.push(afterPatches(states.at(-1), patches)));
    // From the moment that the screen says "Saved", no earlier state will do.
    replica.subscribe(() => replica.isWritten && states.splice(0, states.length - 1));
    const killed = device.files.killAfter(
        chance.below(MAX_STEPS),
        chance.pick([0, 1, chance.fraction(), chance.fraction()]),
    );
    const work = async () => {
        const session = await device.library.open(projectId);
        while (!device.files.isKilled) {
            await randomEdit(session, chance);
            if (chance.happens(0.5)) await session.flush();
            if (chance.happens(0.15)) replica.tidy();
            if (chance.happens(0.02)) await device.library.erase(await device.library.duplicate(projectId));
        }
    };
    await Promise.race([killed, work()]);
    return [...states];
}

/** Kills the device's writer again and again, and counts the restarts that lack a saved edit or hold part of one. */
export async function runKillTrials(count, chance) {
    let device;
    let projectId;
    let lostEdits = 0;
    for (let kills = 0; kills < count; kills += 1) {
        if (kills % KILLS_PER_PROJECT === 0) {
            device = await Device.start();
            projectId = await device.library.create({ title: 'Kill trial' });
        }
        const allowed = await workUntilKilled(device, projectId, chance);
        device = await device.restart();
        const records = await device.records(projectId);
        const replica = device.library.replicas.get(projectId);
        const isWhole = allowed.some((state) => isDeepStrictEqual(state, records));
        const seesDamage = replica.meta.notice || device.projects.some(({ problem }) => problem);
        lostEdits += Number(!isWhole || Boolean(seesDamage)) + (await countBrokenAssets(replica, records));
    }
    return { kills: count, lostEdits };
}
