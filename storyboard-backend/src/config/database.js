import { fileURLToPath } from 'node:url';
import knex from 'knex';

const common = {
    migrations: { directory: fileURLToPath(new URL('migrations', import.meta.url)) },
    // An error's message must not hold the values of its query.
    compileSqlOnError: false,
};

export const isSharedDatabase = (db) => db.client.dialect === 'mysql';

export async function openSqlite(filename) {
    const afterCreate = (connection, done) => {
        connection.pragma('journal_mode = WAL');
        // An acknowledged edit must outlive a power cut.
        connection.pragma('synchronous = FULL');
        // 64 MB each. With the defaults, every push of a large upload rereads and rewrites the same index pages.
        connection.pragma('wal_autocheckpoint = 16000');
        connection.pragma('cache_size = -65536');
        done();
    };
    const db = knex({
        ...common,
        client: 'better-sqlite3',
        connection: { filename },
        useNullAsDefault: true,
        pool: { min: 1, max: 1, afterCreate },
    });
    await db.migrate.latest();
    return db;
}

export async function openMysql(uri) {
    const db = knex({
        ...common,
        client: 'mysql2',
        connection: { uri, charset: 'utf8mb4' },
        pool: { min: 0, max: 16 },
    });
    // Knex fails, rather than waits, when two processes migrate at once.
    await db.transaction(async (lock) => {
        await lock.raw("SELECT GET_LOCK('storyboard-migrations', 300)");
        await db.migrate.latest();
        await lock.raw("SELECT RELEASE_LOCK('storyboard-migrations')");
    });
    return db;
}

/** A transaction that locks rows to change them. It reads what others have committed, and locks no gaps. */
export const writing = (db, work) =>
    db.transaction(work, isSharedDatabase(db) ? { isolationLevel: 'read committed' } : {});
