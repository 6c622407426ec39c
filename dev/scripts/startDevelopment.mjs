import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '@chalkline/server/src/cli/runCommand.js';
import { migrateDatabase } from '@chalkline/server/src/db/migrate.js';
import { createDirectoryStore } from '@chalkline/server/src/media/directoryStore.js';
import { startServer } from '@chalkline/server/src/server.js';
import { BASE_DATABASE_URL, runAdminQuery } from '@chalkline/server/test/support/database.js';
import { errorLogger } from '@chalkline/server/test/support/testServer.js';
import { escapeIdentifier } from 'pg';
import { DEMO_PASSWORD, TEST_LOGINS } from '../demo/logins.mjs';
import { seedDemoData } from '../demo/seed.mjs';
import { createPreviewTransport } from '../server/previewTransport.mjs';
import { PHONE_PROJECT, PREVIEW_PROJECT, spawnExpo } from './metro.mjs';

const SERVER_PORT = Number(process.env.PORT || 4000);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT || 8081);
const PHONE_PORT = PREVIEW_PORT + 1;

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

function startBundlers(servesPhone) {
    const environment = {
        EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${SERVER_PORT}`,
        EXPO_PUBLIC_SERVER_PORT: SERVER_PORT,
    };
    const bundlers = [spawnExpo(PREVIEW_PROJECT, ['start', '--localhost', '--port', PREVIEW_PORT], environment)];
    if (servesPhone) {
        bundlers.push(spawnExpo(PHONE_PROJECT, ['start', '--dev-client', '--lan', '--port', PHONE_PORT], environment));
    }
    return bundlers;
}

function describePhoneAccess(servesPhone) {
    if (!servesPhone) {
        return 'install a development build (docs/building.md), then run: npm run dev -- --phone';
    }
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find(({ family, internal }) => family === 'IPv4' && !internal);
    return `open the development build and enter http://${lanInterface?.address}:${PHONE_PORT}`;
}

function printInstructions(servesPhone) {
    console.log(`
Chalkline is running. Ctrl-C stops it.

  Preview     http://localhost:${PREVIEW_PORT}
  Server      http://127.0.0.1:${SERVER_PORT}
  On a phone  ${describePhoneAccess(servesPhone)}

Test logins, all with the password ${DEMO_PASSWORD}
${TEST_LOGINS.map(({ identifier, description }) => `  ${identifier.padEnd(26)}${description}`).join('\n')}
`);
}

await runCommand(async () => {
    const { phone: servesPhone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
    await createDatabaseIfMissing();
    await migrateDatabase(BASE_DATABASE_URL);
    const server = await startServer({
        databaseUrl: BASE_DATABASE_URL,
        host: servesPhone ? '0.0.0.0' : '127.0.0.1',
        port: SERVER_PORT,
        jwtSecret: 'development-only-secret-for-demo-data',
        mediaStore: createDirectoryStore(path.join(import.meta.dirname, '../../.data/media')),
        transport: createPreviewTransport(),
        logger: errorLogger,
    });
    await seedDemoData(server.context);

    const bundlers = startBundlers(servesPhone);
    process.once('exit', () => bundlers.forEach((bundler) => bundler.kill()));
    process.once('SIGINT', () => process.exit());
    process.once('SIGTERM', () => process.exit());
    bundlers.forEach((bundler) => bundler.once('exit', (code) => process.exit(code)));
    printInstructions(servesPhone);
});
