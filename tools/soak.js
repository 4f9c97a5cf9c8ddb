import { chanceFrom } from './soak/chance.js';
import { runKillTrials } from './soak/killTrials.js';
import { runSyncTrials } from './soak/syncTrials.js';

const seed = Number(process.env.SEED ?? 1);
const chance = chanceFrom(seed);

console.error('Killing the device while it saves…');
const saving = await runKillTrials(500, chance);
console.error('Syncing three devices through a bad network, and killing them and the backend…');
const { kills, backendKills, lostEdits, ...syncing } = await runSyncTrials(
    { projects: 40, roundsEach: 50, roundsPerBackendKill: 17 },
    chance,
);

const deviceKills = saving.kills + kills;
const result = {
    kills: deviceKills + backendKills,
    deviceKills,
    backendKills,
    lostEdits: saving.lostEdits + lostEdits,
    ...syncing,
    seed,
};
console.log(JSON.stringify(result));
process.exitCode = result.lostEdits || result.diverged ? 1 : 0;
