import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const ifMissing = (fallback) => (error) => {
    if (error.code !== 'ENOENT') throw error;
    return fallback;
};

/** Files named by their hash, in a folder per scope: the id of the project or person that they belong to. */
export function diskAssetFiles(root) {
    const pathOf = (...names) => path.join(root, ...names);
    return {
        async list(scope) {
            const names = await readdir(pathOf(scope)).catch(ifMissing([]));
            return names.filter((name) => !name.endsWith('.part'));
        },
        sizeOf: async (scope, hash) => (await stat(pathOf(scope, hash)).catch(ifMissing()))?.size,
        stream: (scope, hash) => createReadStream(pathOf(scope, hash)),
        async write(scope, hash, bytes) {
            await mkdir(pathOf(scope), { recursive: true });
            const draft = pathOf(scope, `${randomUUID()}.part`);
            try {
                await writeFile(draft, bytes, { flush: true });
                await rename(draft, pathOf(scope, hash));
            } finally {
                await rm(draft, { force: true });
            }
        },
        removeAll: (scope) => rm(pathOf(scope), { recursive: true, force: true }),
    };
}
