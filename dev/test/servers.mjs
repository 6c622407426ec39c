import { createPlainTransport, errorLogger } from '@chalkline/server/test/support/testServer.js';
import { createOrganization } from '../fakeServer/collections/users.mjs';
import { startFakeServer } from '../fakeServer/index.mjs';

/** Runs one fake server for the calling test file or `describe` block. The server's test fixtures accept it. */
export function setUpFakeServer() {
    const server = { createOrganization: (values) => createOrganization(server.context, values) };
    beforeAll(async () => {
        const options = { host: '127.0.0.1', port: 0, transport: createPlainTransport(), logger: errorLogger };
        const { port, context, stop } = await startFakeServer(options);
        Object.assign(server, { url: `http://127.0.0.1:${port}`, context, stop });
    });
    afterAll(() => server.stop());
    return server;
}
