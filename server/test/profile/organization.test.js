import { createAdmin, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function patchOrganization(user, changes) {
    return user.request('patch', '/organization').send(changes);
}

test("a new name and time zone arrive with a worker's next pull", async () => {
    const { admin, worker } = await createSite(server);
    const { nextSince } = await worker.getJson('/sync');
    const changes = { name: 'Nordbau Ltd', timeZone: 'Europe/London' };

    await patchOrganization(admin, changes).expect(200);

    expect((await worker.getJson('/sync', { since: nextSince })).organization).toMatchObject(changes);
});

test('keeps the field that a change omits', async () => {
    const { body } = await patchOrganization(await createAdmin(server), { name: 'Nordbau' }).expect(200);

    expect(body.organization).toMatchObject({ name: 'Nordbau', timeZone: 'Europe/Berlin' });
});

test('refuses an unknown time zone', async () => {
    const { body } = await patchOrganization(await createAdmin(server), { timeZone: 'Europe/Kiel' }).expect(422);

    expect(body.error.details.fields).toEqual({ timeZone: 'invalid_time_zone' });
});

test('refuses a lead', async () => {
    const { lead } = await createSite(server);

    await patchOrganization(lead, { name: 'Nordbau' }).expect(403);
});

test('lists the time zones', async () => {
    const admin = await createAdmin(server);

    expect(await admin.listRecords('/time-zones')).toEqual(expect.arrayContaining(['Europe/Berlin', 'UTC']));
});
