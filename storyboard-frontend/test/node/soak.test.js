import assert from 'node:assert/strict';
import test from 'node:test';
import { chanceFrom } from '../../../tools/soak/chance.js';
import { runSyncTrials } from '../../../tools/soak/syncTrials.js';

test('three devices on a bad network, killed along with the backend, lose nothing and agree', async () => {
    const totals = await runSyncTrials({ projects: 2, roundsEach: 30, roundsPerBackendKill: 14 }, chanceFrom(6));
    assert.deepEqual([totals.syncRounds, totals.lostEdits, totals.diverged], [60, 0, 0]);
    assert.ok(totals.kills > 0 && totals.backendKills > 0 && totals.conflictedCopies > 0);
});
