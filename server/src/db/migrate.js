import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../config.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

async function connectClient(databaseUrl) {
    try {
        const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
        await client.connect();
        return client;
    } catch (error) {
        throw new ConfigurationError(`DATABASE_URL names no reachable database: ${error.message || error.code}`);
    }
}

async function runWithClient(databaseUrl, task) {
    const client = await connectClient(databaseUrl);
    try {
        return await task(client);
    } finally {
        await client.end();
    }
}

async function listAppliedMigrations(client) {
    const { rowCount } = await client.query(`SELECT WHERE to_regclass('schema_migrations') IS NOT NULL`);
    if (rowCount === 0) {
        return [];
    }
    const { rows } = await client.query('SELECT name FROM schema_migrations');
    return rows.map((row) => row.name);
}

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl) {
    const migrations = await runWithClient(databaseUrl, (dbClient) =>
        runner({
            dbClient,
            dir: MIGRATIONS_DIRECTORY,
            direction: 'up',
            migrationsTable: 'schema_migrations',
            singleTransaction: true,
            advisoryLockMode: 'wait',
            log: () => {},
        }),
    );
    return migrations.map((migration) => migration.name);
}

export async function assertDatabaseMigrated(databaseUrl) {
    const appliedNames = await runWithClient(databaseUrl, listAppliedMigrations);
    const pendingNames = (await readdir(MIGRATIONS_DIRECTORY))
        .filter((fileName) => fileName.endsWith('.sql'))
        .map((fileName) => path.basename(fileName, '.sql'))
        .filter((name) => !appliedNames.includes(name));
    if (pendingNames.length > 0) {
        throw new ConfigurationError(
            `DATABASE_URL names a database without the migrations ${pendingNames.join(', ')}. Run: npm run migrate`,
        );
    }
}
