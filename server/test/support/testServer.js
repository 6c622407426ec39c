import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createOrganization } from '../../src/features/organizations/service.js';
import { createDirectoryStore } from '../../src/media/directoryStore.js';
import { startServer } from '../../src/server.js';
import { createTemporaryDatabase } from './database.js';

export const TEST_JWT_SECRET = 'test-secret-with-at-least-32-characters';

const ignoreMessage = () => {};

// Unlike the production logger, this one prints the message of an unexpected error.
export const errorLogger = {
    debug: ignoreMessage,
    info: ignoreMessage,
    warn: ignoreMessage,
    error: ({ error }) => console.error(error),
};

/** Plain HTTP. `wrapApp` can put middleware in front of the app. */
export function createPlainTransport(wrapApp = (app) => app) {
    return {
        createServer: (app) => http.createServer(wrapApp(app)),
        acceptsRequest: () => true,
        isTrustedProxy: () => false,
    };
}

/** Starts the real server on a free loopback port, with a database and a media directory of its own. */
export async function startTestServer(options) {
    const database = await createTemporaryDatabase();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'chalkline-media-'));
    const { port, context, stop } = await startServer({
        databaseUrl: database.url,
        host: '127.0.0.1',
        port: 0,
        jwtSecret: TEST_JWT_SECRET,
        scryptCost: 16,
        jobs: [],
        mediaStore: createDirectoryStore(mediaDirectory),
        transport: createPlainTransport(),
        logger: errorLogger,
        ...options,
    });
    return {
        url: `http://127.0.0.1:${port}`,
        databaseUrl: database.url,
        mediaDirectory,
        context,
        createOrganization: (values) => createOrganization(context, values),
        async stop() {
            await stop();
            await database.drop();
            await rm(mediaDirectory, { recursive: true, force: true });
        },
    };
}

/** Runs one server for the calling test file. Each test creates an organization of its own on it. */
export function setUpTestServer(options) {
    const server = {};
    beforeAll(async () => {
        Object.assign(server, await startTestServer(options));
    });
    afterAll(() => server.stop());
    return server;
}
