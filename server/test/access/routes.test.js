import { randomUUID } from 'node:crypto';
import { sendRequest } from '../support/apiUser.js';
import { setUpTestServer } from '../support/testServer.js';
import { listRoutes } from './listRoutes.js';

const server = setUpTestServer();

test('only the health check and the sign-in routes answer without an access token', async () => {
    const publicPaths = [];
    for (const { method, path } of listRoutes(server)) {
        const { body } = await sendRequest(server, method, path.replace(/:\w+/g, randomUUID()));
        if (body.error?.code !== 'invalid_token') {
            publicPaths.push(path);
        }
    }

    expect(publicPaths).toEqual(['/health', '/auth/login', '/auth/activate', '/auth/refresh', '/auth/logout']);
});
