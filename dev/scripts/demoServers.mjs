import path from 'node:path';
import { migrateDatabase } from '@chalkline/server/src/db/migrate.js';
import { createDirectoryStore } from '@chalkline/server/src/media/directoryStore.js';
import { startServer } from '@chalkline/server/src/server.js';
import { BASE_DATABASE_URL, runAdminQuery } from '@chalkline/server/test/support/database.js';
import { errorLogger } from '@chalkline/server/test/support/testServer.js';
import { escapeIdentifier } from 'pg';
import { createFakeBackend } from '../demo/fakeBackend.mjs';
import { seedBackend, seedDemoData } from '../demo/seed.mjs';
import { startFakeServer } from '../fakeServer/index.mjs';
import { createPreviewTransport } from '../server/previewTransport.mjs';

async function createDatabaseIfMissing() {
    const { host, pathname } = new URL(BASE_DATABASE_URL);
    const name = decodeURIComponent(pathname.slice(1));
    try {
        const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
        if (rowCount === 0) {
            await runAdminQuery(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
        }
    } catch (error) {
        throw new Error(
            `Cannot use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL to postgres://user:password@host:port/database.`,
        );
    }
}

export async function startRealDemoServer({ host, port }) {
    await createDatabaseIfMissing();
    await migrateDatabase(BASE_DATABASE_URL);
    const server = await startServer({
        databaseUrl: BASE_DATABASE_URL,
        host,
        port,
        jwtSecret: 'development-only-secret-for-demo-data',
        mediaStore: createDirectoryStore(path.join(import.meta.dirname, '../../.data/media')),
        transport: createPreviewTransport(),
        logger: errorLogger,
    });
    await seedDemoData(server.context);
}

export async function startFakeDemoServer({ host, port }) {
    const server = await startFakeServer({ host, port, transport: createPreviewTransport(), logger: errorLogger });
    await seedBackend(createFakeBackend(server.context));
}
