import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import Device from '../../../tools/soak/Device.js';

// What release 1.0.0 left on a device, with the records that it read back. It is never written again.
const { 'expected.json': expected, ...files } = unzipSync(
    readFileSync(new URL('version-1-device.zip', import.meta.url)),
);

test('a device last used with the first release opens whole, with its unsent shot still waiting', async () => {
    const device = await Device.start(null, new Map(Object.entries(files).map(([path, bytes]) => [path, [bytes]])));
    const [{ id, title, saveStatus }] = device.projects;
    const records = await device.records(id);
    assert.deepEqual(records, JSON.parse(strFromU8(expected)));

    const { meta, folder } = device.library.replicas.get(id);
    const asset = Object.values(records).find(({ type }) => type === 'asset');
    assert.deepEqual([...(await folder.readAsset(asset.id))], [1, 2, 3]);
    assert.deepEqual([title, saveStatus.hasUnsent, meta.notice], ['Café à minuit', true, null]);
    assert.ok(meta.push.changes.some(({ record }) => record.type === 'shot'));
});
