import { randomBytes } from 'node:crypto';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The operator's SECRET_KEY, or else a random one that this data folder keeps. */
export async function readSecretKey({ SECRET_KEY, DATA_DIR }) {
    if (SECRET_KEY) return SECRET_KEY;
    const file = path.join(DATA_DIR, 'secret.key');
    const draft = `${file}.${randomBytes(6).toString('hex')}`;
    const create = async () => {
        await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
        // A link never replaces a file, so processes that start together agree on one key.
        await link(draft, file).catch((error) => {
            if (error.code !== 'EEXIST') throw error;
        });
        await rm(draft);
        return readFile(file, 'utf8');
    };
    return readFile(file, 'utf8').catch(create);
}
