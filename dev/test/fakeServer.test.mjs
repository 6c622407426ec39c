import { randomUUID } from 'node:crypto';
import { createAdmin } from '@chalkline/server/test/support/fixtures.js';
import { setUpFakeServer } from './servers.mjs';

const server = setUpFakeServer();

test.each([
    ['an export', 'get', '/exports/defects.pdf'],
    ['a user import', 'post', '/users/import'],
    ['a plan upload', 'post', `/projects/${randomUUID()}/plans`],
])('answers %s with needs_real_server', async (_name, method, path) => {
    const admin = await createAdmin(server);

    const { status, body } = await admin.request(method, path);

    expect([status, body.error.code]).toEqual([501, 'needs_real_server']);
});
