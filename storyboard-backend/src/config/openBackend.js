import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { diskAssetFiles } from '../repository/assetFiles.js';
import { openIdProvider } from '../service/signIn/openIdProvider.js';
import { terminalCodeProvider } from '../service/signIn/terminalCodeProvider.js';
import { openMysql, openSqlite } from './database.js';
import { readSecretKey } from './secretKey.js';
import { startServer } from './server.js';
import { readSettings } from './settings.js';

/** Starts the real backend. `announce` is the terminal that sign-in codes are printed on. */
export async function openBackend(environment, { announce = console.log } = {}) {
    const settings = readSettings(environment);
    const { DATA_DIR, DATABASE_URL, OIDC_ISSUER } = settings;
    await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
    return startServer({
        settings,
        db: await (DATABASE_URL ? openMysql(DATABASE_URL) : openSqlite(path.join(DATA_DIR, 'storyboard.sqlite'))),
        assetFiles: diskAssetFiles(path.join(DATA_DIR, 'assets')),
        secretKey: await readSecretKey(settings),
        createProvider: (parts) => (OIDC_ISSUER ? openIdProvider(parts) : terminalCodeProvider({ ...parts, announce })),
    });
}
