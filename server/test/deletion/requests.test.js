import { anonymizeDueUsers } from '../../src/features/deletion/job.js';
import { createAdmin, createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const postRequest = async (user) => (await user.request('post', '/me/deletion-request').expect(200)).body;
const withdrawRequest = async (user) => (await user.request('delete', '/me/deletion-request').expect(200)).body;
const postAnonymize = (actor, user) => actor.request('post', `/users/${user.id}/anonymize`);
const getDisplayName = async (viewer, user) => (await viewer.getJson(`/users/${user.id}`)).displayName;

async function createPastRequest(user, ageHours) {
    await postRequest(user);
    await server.context.pool.query(
        'UPDATE users SET deletion_requested_at = now() - make_interval(hours => $2) WHERE id = $1',
        [user.id, ageHours],
    );
}

describe('a request', () => {
    test('is recorded in the profile', async () => {
        const { worker } = await createSite(server);

        const profile = await postRequest(worker);

        expect(profile.user.deletionRequestedAt).toEqual(expect.any(String));
        expect(await worker.getJson('/me')).toEqual(profile);
    });

    test('notifies only the admins', async () => {
        const { admin, lead, worker } = await createSite(server);

        await postRequest(worker);

        expect(await admin.listRecords('/notifications')).toMatchObject([
            {
                type: 'deletion_requested',
                target: { collection: 'users', id: worker.id },
                params: { actorId: worker.id },
            },
        ]);
        expect(await lead.listRecords('/notifications')).toEqual([]);
    });

    test('changes nothing when it is repeated', async () => {
        const { admin, worker } = await createSite(server);
        const firstProfile = await postRequest(worker);

        expect(await postRequest(worker)).toEqual(firstProfile);
        expect(await admin.listRecords('/notifications')).toHaveLength(1);
    });

    test('is withdrawn together with its notification', async () => {
        const { admin, worker } = await createSite(server);
        await postRequest(worker);

        const { user } = await withdrawRequest(worker);

        expect(user.deletionRequestedAt).toBeNull();
        expect(await admin.listRecords('/notifications')).toEqual([]);
    });
});

describe('an early confirmation', () => {
    test('answers 409 without a request', async () => {
        const { admin, worker } = await createSite(server);

        const { body } = await postAnonymize(admin, worker).expect(409);

        expect(body.error.code).toBe('no_deletion_request');
    });

    test.each(['lead', 'worker'])('answers 403 to the %s', async (role) => {
        const site = await createSite(server);
        await postRequest(site.worker);

        await postAnonymize(site[role], site.worker).expect(403);
    });

    test("answers 404 to another organization's admin", async () => {
        const { worker } = await createSite(server);
        await postRequest(worker);

        await postAnonymize(await createAdmin(server), worker).expect(404);
    });

    test('answers 409 for the last admin', async () => {
        const admin = await createAdmin(server);
        await postRequest(admin);

        const { body } = await postAnonymize(admin, admin).expect(409);

        expect(body.error.code).toBe('last_admin');
    });
});

describe('the job', () => {
    const DUE_AGE_HOURS = 28 * 24 + 1;

    test.each([
        [28 * 24 - 1, 'Willi Worker'],
        [DUE_AGE_HOURS, 'Deleted user'],
    ])('leaves a user whose request is %i hours old as "%s"', async (ageHours, expectedName) => {
        const { admin, worker } = await createSite(server);
        await createPastRequest(worker, ageHours);

        await anonymizeDueUsers(server.context);

        expect(await getDisplayName(admin, worker)).toBe(expectedName);
    });

    test('anonymizes the last admin only once there is another', async () => {
        const admin = await createAdmin(server);
        await createPastRequest(admin, DUE_AGE_HOURS);
        await anonymizeDueUsers(server.context);
        expect(await getDisplayName(admin, admin)).toBe('Ada Admin');

        const successor = await createUser(admin, { role: 'admin' });
        await anonymizeDueUsers(server.context);

        expect(await getDisplayName(successor, admin)).toBe('Deleted user');
    });

    test('keeps one admin when the requests of all admins are due', async () => {
        const firstAdmin = await createAdmin(server);
        const secondAdmin = await createUser(firstAdmin, { role: 'admin' });
        await createPastRequest(firstAdmin, DUE_AGE_HOURS + 1);
        await createPastRequest(secondAdmin, DUE_AGE_HOURS);

        await anonymizeDueUsers(server.context);

        expect(await secondAdmin.listRecords('/users', { active: true })).toMatchObject([{ id: secondAdmin.id }]);
    });
});
