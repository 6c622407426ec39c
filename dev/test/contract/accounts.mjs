import { createMessage } from '@chalkline/server/test/support/chatFixtures.js';
import { createSite } from '@chalkline/server/test/support/fixtures.js';

export function testAccounts(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    test('a user saves their locale and push token', async () => {
        await worker.request('patch', '/me').send({ locale: 'de', pushToken: 'token-1' });

        expect((await worker.getJson('/me')).user).toMatchObject({ locale: 'de', pushTokens: ['token-1'] });
    });

    test('a colleague sees only the public fields of a user', async () => {
        const expectedUser = { id: lead.id, displayName: 'Lena Lead', role: 'lead', active: true };

        expect(await worker.getJson(`/users/${lead.id}`)).toEqual(expectedUser);
    });

    test('a lead cannot create users', async () => {
        const { status } = await lead.request('post', '/users').send({ displayName: 'Nina', username: 'nina' });

        expect(status).toBe(403);
    });

    test('an email cannot be used twice', async () => {
        const { body } = await admin.request('post', '/users').send({ displayName: 'Nina', email: worker.email });

        expect(body.error).toMatchObject({ code: 'duplicate', details: { fields: { email: 'duplicate' } } });
    });

    test('disabling a user ends their sessions', async () => {
        await admin.request('patch', `/users/${worker.id}`).send({ active: false }).expect(200);

        expect((await worker.request('get', '/me')).status).toBe(401);
    });

    test('the last admin cannot be demoted', async () => {
        expect((await admin.submitUpdate('users', admin.id, { role: 'lead' })).error.code).toBe('last_admin');
    });

    test('the admin who demotes a lead takes over their projects', async () => {
        await admin.updateRecord('users', lead.id, { role: 'worker' });

        expect((await admin.getJson(`/projects/${project.id}`)).leadId).toBe(admin.id);
    });

    test('renaming the organization renames its channel', async () => {
        await admin.request('patch', '/organization').send({ name: 'Nordbau' }).expect(200);

        expect((await worker.getJson(`/channels/${admin.orgId}`)).name).toBe('Nordbau');
    });

    test('a deletion request notifies the admin', async () => {
        await worker.request('post', '/me/deletion-request');

        expect(await admin.listRecords('/notifications')).toMatchObject([{ type: 'deletion_requested' }]);
    });

    test('a user who withdrew their request cannot be anonymized', async () => {
        await worker.request('post', '/me/deletion-request');
        await worker.request('delete', '/me/deletion-request');

        const { body } = await admin.request('post', `/users/${worker.id}/anonymize`);

        expect(body.error.code).toBe('no_deletion_request');
    });

    test('anonymizing erases the name and the messages of a user', async () => {
        await createMessage(worker, project.id);
        await worker.request('post', '/me/deletion-request');

        const { body } = await admin.request('post', `/users/${worker.id}/anonymize`);

        expect(body.user).toMatchObject({ displayName: 'Deleted user', email: null, active: false });
        expect(await lead.listRecords('/messages')).toEqual([]);
    });
}
