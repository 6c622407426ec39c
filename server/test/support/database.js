import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../../src/db/migrate.js';

export const BASE_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/chalkline';

export function buildDatabaseUrl(databaseName) {
    return Object.assign(new URL(BASE_DATABASE_URL), { pathname: `/${databaseName}` }).href;
}

export async function runAdminQuery(sql, values) {
    const client = new pg.Client({ connectionString: buildDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
    await client.connect();
    try {
        return await client.query(sql, values);
    } finally {
        await client.end();
    }
}

/** Creates a database beside the one that DATABASE_URL names, which stays untouched. */
export async function createTemporaryDatabase({ isMigrated = true } = {}) {
    const name = `chalkline_test_${randomUUID().replaceAll('-', '')}`;
    await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
    if (isMigrated) {
        await migrateDatabase(buildDatabaseUrl(name));
    }
    return { url: buildDatabaseUrl(name), drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`) };
}
