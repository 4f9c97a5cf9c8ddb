const userId = (table, name) => table.string(name, 64);
const projectId = (table, name = 'projectId') => table.string(name, 36).notNullable();
const hash = (table, name) => table.string(name, 64);
const number = (table, name) => table.bigInteger(name).notNullable().defaultTo(0);

const TABLES = {
    users(table) {
        userId(table, 'id').primary();
        table.string('email', 254);
        table.string('name', 200);
        table.boolean('isGuest').notNullable();
    },
    sessions(table) {
        hash(table, 'tokenHash').primary();
        userId(table, 'userId').notNullable().index();
        number(table, 'expiresAt').index();
    },
    signInCodes(table) {
        table.string('email', 254).primary();
        hash(table, 'codeHash').notNullable();
        number(table, 'attempts');
        number(table, 'expiresAt');
    },
    projects(table) {
        projectId(table, 'id').primary();
        userId(table, 'ownerId').notNullable().index();
        table.string('title', 200).notNullable();
        table.string('storage', 10).notNullable();
        for (const name of ['format', 'version', 'savedAt', 'sceneCount', 'bytes']) number(table, name);
        table.bigInteger('deletedAt');
    },
    records(table) {
        projectId(table);
        table.string('id', 120).notNullable();
        table.string('part', 32).notNullable();
        // Null, like `json`, in a tombstone.
        table.string('type', 20);
        for (const name of ['version', 'editedAt', 'savedAt', 'bytes']) number(table, name);
        userId(table, 'authorId').notNullable();
        table.text('json', 'longtext');
        table.primary(['projectId', 'id']);
        table.index(['projectId', 'version', 'id']);
        table.index(['projectId', 'type', 'id']);
        table.index(['projectId', 'part', 'id']);
    },
    pushes(table) {
        projectId(table);
        number(table, 'version');
        table.string('pushId', 120).notNullable();
        number(table, 'savedAt');
        table.primary(['projectId', 'version']);
        table.unique(['projectId', 'pushId']);
    },
    shares(table) {
        table.string('id', 36).primary();
        projectId(table);
        userId(table, 'recipientId').index();
        table.string('label', 200).notNullable();
        table.string('role', 10).notNullable();
        table.string('status', 10).notNullable();
        hash(table, 'invitationHash').notNullable().unique();
        number(table, 'createdAt');
        number(table, 'expiresAt');
        table.unique(['projectId', 'recipientId']);
    },
    fileHosts(table) {
        userId(table, 'userId').primary();
        table.text('sealed').notNullable();
    },
    mirrors(table) {
        projectId(table).primary();
        // Which host holds which version.
        hash(table, 'hostKey');
        number(table, 'version');
        // Null while nothing waits to be copied.
        table.bigInteger('dueAt').index();
        for (const name of ['requests', 'failures', 'leasedUntil']) number(table, name);
        table.string('reason', 10);
    },
};

export async function up(db) {
    for (const [name, define] of Object.entries(TABLES)) {
        await db.schema.createTable(name, (table) => {
            if (db.client.dialect === 'mysql') {
                table.charset('utf8mb4');
                table.collate('utf8mb4_bin');
            }
            define(table);
        });
    }
}

export async function down(db) {
    for (const name of Object.keys(TABLES)) await db.schema.dropTable(name);
}
