import { contentHashInSlices } from 'storyboard-core/project/contentHash.js';
import { INDEX } from 'storyboard-core/project/ids.js';
import { recordsOfType } from 'storyboard-core/project/records.js';
import { breathe } from '../breathe.js';

/** Sends those of the assets that the server lacks which this device has. */
export async function uploadAssets(connection, { folder, meta }, hashes) {
    for (const hash of hashes) {
        if (!(await folder.hasAsset(hash))) continue;
        const file = { hash, uri: await folder.assetUri(hash), readBytes: () => folder.readAsset(hash) };
        await connection.call('uploadAsset', { projectId: meta.link.remoteId, ...file });
    }
}

/** False if the server does not have it yet. */
export async function downloadAsset(connection, { folder, meta }, hash) {
    let bytes;
    try {
        bytes = await connection.call('downloadAsset', { projectId: meta.link.remoteId, hash });
    } catch (error) {
        if (error.status === 404) return false;
        throw error;
    }
    if ((await contentHashInSlices(bytes, breathe)) !== hash) throw new Error('A picture or model arrived damaged.');
    await folder.writeAsset(hash, bytes);
    return true;
}

export async function assetsNotOnDevice(replica) {
    const { records } = await replica.readPart(INDEX);
    const present = await replica.folder.assetHashes();
    return recordsOfType(records, 'asset')
        .map(({ id }) => id)
        .filter((hash) => !present.has(hash));
}
