import { cpSync, readFileSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { zipSync } from 'fflate';
import { readProjectFile } from 'storyboard-core/project/projectFile.js';
import { scratchFolder, spawnBackend } from '../../storyboard-backend/test/support/servers.js';
import { accountOf, share } from './accounts.js';
import SyncTrial from './SyncTrial.js';
import { startWebDav } from '../../storyboard-backend/test/support/programs.js';

// The ledger excuses a value replaced since its last check, so frequent checks also catch a lost undo.
const ROUNDS_PER_CHECK = 3;
const KILL_WITHIN_MS = 12;
const MIRROR_WAIT_MS = 20000;

function replaceFolder(from, to) {
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
}

/** The records in a project's folder on the file host, read as the app reads a zip of it. */
async function recordsOnHost(hostFolder, projectId) {
    const inHost = readdirSync(hostFolder, { recursive: true }).map((name) => path.join(hostFolder, name));
    const folder = inHost.find((name) => name.endsWith(projectId));
    const files = inHost.filter((name) => name.startsWith(folder) && statSync(name).isFile());
    const zip = zipSync(Object.fromEntries(files.map((name) => [path.relative(folder, name), readFileSync(name)])));
    const all = {};
    for await (const { records } of readProjectFile(zip)) Object.assign(all, records);
    return all;
}

async function hostCatchesUp(hostFolder, projectId, records) {
    for (const start = Date.now(); Date.now() - start < MIRROR_WAIT_MS; await sleep(100)) {
        // Until then the folder may be missing, or half written.
        if (isDeepStrictEqual(await recordsOnHost(hostFolder, projectId).catch(() => null), records)) return true;
    }
    return false;
}

/** The real backend as a child process, which comes back on the same port after a kill, at times from a backup. */
async function mortalBackend(host, chance) {
    const settings = {
        DATA_DIR: scratchFolder(),
        FILE_HOST_URL: host.url,
        FILE_HOST_USERNAME: host.username,
        FILE_HOST_PASSWORD: host.password,
        FILE_HOST_DELAY_MS: 20,
    };
    const backupFolder = scratchFolder();
    let backedUpTrial;
    let child = await spawnBackend(settings);
    settings.PORT = new URL(child.url).port;

    /** Plays a round, and kills the backend just after its first push leaves. Returns the kills and restores. */
    async function killDuringRound(trial) {
        let killing;
        trial.network.onPush = () => (killing ??= sleep(chance.below(KILL_WITHIN_MS)).then(child.kill));
        await trial.playRound();
        trial.network.onPush = () => {};
        if (!killing) return {};
        await killing;
        const restores = backedUpTrial === trial && chance.happens(0.5);
        if (restores) replaceFolder(backupFolder, settings.DATA_DIR);
        else replaceFolder(settings.DATA_DIR, backupFolder);
        backedUpTrial = trial;
        child = await spawnBackend(settings);
        return { backendKills: 1, backendRestores: Number(restores) };
    }
    return { signIn: child.signIn, killDuringRound, close: () => child.close() };
}

/** Projects alternate between cloud and file host. Two of the devices are the owner's, and one is an editor's. */
export async function runSyncTrials({ projects, roundsEach, roundsPerBackendKill }, chance) {
    const totals = {
        kills: 0,
        backendKills: 0,
        backendRestores: 0,
        syncRounds: 0,
        lostEdits: 0,
        diverged: 0,
        conflictedCopies: 0,
    };
    const add = (counts) => Object.entries(counts).forEach(([name, count]) => (totals[name] += count));
    const host = await startWebDav();
    const backend = await mortalBackend(host, chance);
    try {
        const owner = await backend.signIn('owner@example.com');
        const editor = await backend.signIn('editor@example.com');
        for (let count = 0; count < projects; count += 1) {
            const storage = count % 2 ? 'filehost' : 'cloud';
            const trial = new SyncTrial([owner, owner, editor].map(accountOf), chance);
            await trial.start(storage, (projectId) => share(owner, editor, projectId, 'edit'));
            for (let round = 1; round <= roundsEach; round += 1) {
                if (++totals.syncRounds % roundsPerBackendKill) await trial.playRound();
                else add(await backend.killDuringRound(trial));
                if (round % ROUNDS_PER_CHECK === 0) await trial.settle();
            }
            const records = await trial.settle();
            if (storage === 'filehost' && !(await hostCatchesUp(host.folder, trial.projectId, records))) {
                console.error("The file host's folder differs from the project");
                totals.diverged += 1;
            }
            await trial.end();
            add(trial.totals);
        }
    } finally {
        await backend.close();
        await host.stop();
    }
    return totals;
}
