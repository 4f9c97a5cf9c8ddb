export const up = (db) =>
    db.schema.createTable('generations', (table) => {
        if (db.client.dialect === 'mysql') table.charset('utf8mb4');
        table.string('id', 36).primary();
        table.string('userId', 64).notNullable();
        // The user's id until the job ends. Being unique, it allows one job each, whichever process is asked.
        table.string('busyUserId', 64).unique();
        table.text('prompt').notNullable();
        table.string('status', 10).notNullable();
        table.bigInteger('createdAt').notNullable();
        table.bigInteger('leasedUntil').notNullable().defaultTo(0);
        table.integer('attempts').notNullable().defaultTo(0);
        // JSON: the asset and its description, or the error.
        table.text('outcome');
        table.index(['userId', 'createdAt']);
    });

export const down = (db) => db.schema.dropTable('generations');
