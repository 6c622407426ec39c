import { createAdmin, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { signInOnDevice } from '../users/requests.js';

const server = setUpTestServer();

test("lists the user's own devices, latest first, and marks the current one", async () => {
    const { admin } = await createSite(server);
    await signInOnDevice(admin, 'Tablet');

    expect(await admin.listRecords('/me/sessions')).toMatchObject([
        { deviceName: 'Tablet', isCurrent: false },
        { deviceName: '', isCurrent: true },
    ]);
});

test('omits a session that has expired', async () => {
    const user = await createAdmin(server);
    await signInOnDevice(user, 'Idle tablet');
    await server.context.pool.query(
        `UPDATE sessions SET refreshed_at = now() - interval '91 days' WHERE device_name = 'Idle tablet'`,
    );

    expect(await user.listRecords('/me/sessions')).toMatchObject([{ isCurrent: true }]);
});

test('signing out a device ends only its session and socket', async () => {
    const user = await createAdmin(server);
    const tablet = await signInOnDevice(user, 'Tablet');
    const connection = await openTestSocket(tablet);
    const [tabletSession] = await user.listRecords('/me/sessions');

    await user.request('delete', `/me/sessions/${tabletSession.id}`).expect(204);

    await connection.waitForClose();
    await tablet.request('get', '/me').expect(401);
    await user.request('get', '/me').expect(200);
});

test("answers 404 for another user's session", async () => {
    const { admin, worker } = await createSite(server);
    const [workerSession] = await worker.listRecords('/me/sessions');

    await admin.request('delete', `/me/sessions/${workerSession.id}`).expect(404);

    await worker.request('get', '/me').expect(200);
});
