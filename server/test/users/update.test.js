import { createAdmin, createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { patchUser, postAuth, postLogin } from './requests.js';

const server = setUpTestServer();

describe('editing', () => {
    test('saves the name, identifiers and personnel number, and keeps the role', async () => {
        const { admin, lead } = await createSite(server);
        const changes = { displayName: 'Lena Brandt', email: null, username: ' Lena.B ', personnelNumber: '1004' };

        const { body } = await patchUser(admin, lead, changes).expect(200);

        expect(body.user).toMatchObject({ ...changes, id: lead.id, username: 'lena.b', role: 'lead' });
    });

    test('refuses to remove the only identifier', async () => {
        const { admin, worker } = await createSite(server);

        const { body } = await patchUser(admin, worker, { email: null }).expect(422);

        expect(body.error.details.fields).toEqual({ email: 'identifier_required' });
    });

    test('refuses an email that a user of another organization has', async () => {
        const [admin, otherAdmin] = [await createAdmin(server), await createAdmin(server)];

        const { body } = await patchUser(admin, admin, { email: otherAdmin.email.toUpperCase() }).expect(409);

        expect(body.error.details.fields).toEqual({ email: 'duplicate' });
    });

    test.each([{ role: 'owner' }, { active: 'no' }, { displayName: ' ' }, { personnelNumber: '\0' }])(
        'answers 422 to %j',
        async (changes) => {
            const admin = await createAdmin(server);

            const { body } = await patchUser(admin, admin, changes).expect(422);

            expect(Object.keys(body.error.details.fields)).toEqual(Object.keys(changes));
        },
    );

    test('refuses a lead who promotes themselves, over REST and Outbox', async () => {
        const { lead } = await createSite(server);

        await patchUser(lead, lead, { role: 'admin' }).expect(403);
        expect(await lead.submitUpdate('users', lead.id, { role: 'admin' })).toMatchObject({ status: 403 });
    });

    test('answers 404 for a foreign or malformed id', async () => {
        const admin = await createAdmin(server);

        await patchUser(admin, await createAdmin(server), { active: false }).expect(404);
        await patchUser(admin, { id: 'not-a-uuid' }, { active: false }).expect(404);
    });
});

describe('disabling', () => {
    test('ends the tokens and the socket', async () => {
        const { admin, worker } = await createSite(server);
        const connection = await openTestSocket(worker);

        await patchUser(admin, worker, { active: false }).expect(200);

        await connection.waitForClose();
        await worker.request('get', '/me').expect(401);
        await postAuth(server, 'refresh', { refreshToken: worker.refreshToken }).expect(401);
    });

    test('enabling again restores the password, and not the old session', async () => {
        const { admin, worker } = await createSite(server);
        await patchUser(admin, worker, { active: false }).expect(200);

        await patchUser(admin, worker, { active: true }).expect(200);

        await postLogin(worker).expect(200);
        await worker.request('get', '/me').expect(401);
    });

    test('an older Outbox item does not enable the user again', async () => {
        const { admin, worker } = await createSite(server);
        await patchUser(admin, worker, { active: false }).expect(200);

        const result = await admin.submitUpdate(
            'users',
            worker.id,
            { active: true },
            { updatedAt: '2020-01-01T00:00:00Z' },
        );

        expect(result.record.active).toBe(false);
    });
});

describe('changing the role', () => {
    test('makes the next pull a reset', async () => {
        const { admin, worker } = await createSite(server);
        const { nextSince } = await worker.getJson('/sync');

        await admin.updateRecord('users', worker.id, { role: 'admin' });

        expect(await worker.getJson('/sync', { since: nextSince })).toMatchObject({ reset: true });
    });

    test('gives the projects of a demoted lead to the acting admin', async () => {
        const { admin, lead, worker, project } = await createSite(server);
        const { nextSince } = await worker.getJson('/sync');

        await patchUser(admin, lead, { role: 'worker' }).expect(200);

        const { changes } = await worker.getJson('/sync', { since: nextSince });
        expect(changes.projects).toMatchObject([
            { id: project.id, leadId: admin.id, memberIds: [admin.id, lead.id, worker.id].sort() },
        ]);
    });

    test('gives the projects of an admin who demotes themselves to another admin', async () => {
        const admin = await createAdmin(server);
        const otherAdmin = await createUser(admin, { role: 'admin' });
        const project = await admin.createRecord('projects', { name: 'Hall 3' });

        await patchUser(admin, admin, { role: 'worker' }).expect(200);

        expect(await admin.getJson(`/projects/${project.id}`)).toMatchObject({ leadId: otherAdmin.id });
    });
});

describe('the last admin', () => {
    test.each([{ active: false }, { role: 'lead' }])('is refused %j, over REST and Outbox', async (changes) => {
        const admin = await createAdmin(server);

        const { body } = await patchUser(admin, admin, changes).expect(409);

        expect(body.error.code).toBe('last_admin');
        expect(await admin.submitUpdate('users', admin.id, changes)).toMatchObject({ status: 409, error: body.error });
    });

    test('is not relieved by a disabled admin', async () => {
        const admin = await createAdmin(server);
        await patchUser(admin, await createUser(admin, { role: 'admin' }), { active: false }).expect(200);

        await patchUser(admin, admin, { role: 'worker' }).expect(409);
    });

    test('remains when two admins demote themselves at once', async () => {
        const admin = await createAdmin(server);
        const admins = [admin, await createUser(admin, { role: 'admin' })];

        const responses = await Promise.all(admins.map((user) => patchUser(user, user, { role: 'worker' })));

        expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    });
});

test('an anonymized user cannot be edited, enabled or given a code', async () => {
    const { admin, worker } = await createSite(server);
    await server.context.pool.query('UPDATE users SET email = NULL, active = false WHERE id = $1', [worker.id]);

    const responses = await Promise.all([
        patchUser(admin, worker, { username: 'restored' }).expect(409),
        patchUser(admin, worker, { active: true }).expect(409),
        admin.request('post', `/users/${worker.id}/sign-in-code`).expect(409),
    ]);

    expect(responses.map(({ body }) => body.error.code)).toEqual(Array(3).fill('user_anonymized'));
});
