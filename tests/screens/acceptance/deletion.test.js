import { buildNotePayload, createAdmin, createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { createClosedEntry } from '@chalkline/server/test/timeEntries/entryFixtures';
import { expectNoText, expectText, launchApp, openDeepLink, pressControl } from '../../support/app';
import { createSignedInPhone } from '../../support/phone';
import { server } from '../../support/server';

function postDeletionRequest(user) {
    return user.request('post', '/me/deletion-request').expect(200);
}

function createWorkDay(user, project, date) {
    return createClosedEntry(user, project, { clockIn: `${date}T07:00:00.000Z`, clockOut: `${date}T12:00:00.000Z` });
}

test('acceptance check 11: a deletion request is recorded, reaches the admin and shows in the profile', async () => {
    const { admin, worker } = await createSite(server);
    const adminPhone = await createSignedInPhone(admin);
    await launchApp(worker);

    await openDeepLink('data-deletion');
    await pressControl('Request data deletion');
    await pressControl('Send request');
    await expectText('Withdraw request');
    await pressControl('Back');
    await expectNoText('Deletion requested');
    await openDeepLink('profile');

    await expectText('Deletion requested');
    expect((await worker.getJson('/me')).user.deletionRequestedAt).toEqual(expect.any(String));
    const alert = await waitUntil(() => adminPhone.deviceState.getState().alerts[0]);
    expect(alert.title).toBe('Willi Worker requested data deletion');
});

test('a request without a connection says so and does not show as requested', async () => {
    const phone = await launchApp(await createAdmin(server));
    phone.setOnline(false);

    await openDeepLink('data-deletion');
    await pressControl('Request data deletion');
    await pressControl('Send request');

    await expectText(/the server cannot be reached/);
    await expectNoText('Deletion requested');
});

test('a user withdraws their request', async () => {
    const { worker } = await createSite(server);
    await postDeletionRequest(worker);
    await launchApp(worker);

    await openDeepLink('data-deletion');
    await pressControl('Withdraw request');

    await expectText('Have your data erased');
    expect((await worker.getJson('/me')).user.deletionRequestedAt).toBeNull();
});

test('an admin confirms a request early', async () => {
    const { admin, worker } = await createSite(server);
    await postDeletionRequest(worker);
    await launchApp(admin);

    await openDeepLink('deletion-requests');
    await pressControl('Erase now');
    await pressControl('Erase for good');

    await expectText('No open requests');
    expect(await admin.getJson(`/users/${worker.id}`)).toMatchObject({ displayName: 'Deleted user', email: null });
});

test("an admin saves all of the requester's hours, and nobody else's, before erasing", async () => {
    const { admin, lead, worker, project } = await createSite(server);
    await createWorkDay(worker, project, '2021-03-01');
    await createWorkDay(lead, project, '2022-03-01');
    await createWorkDay(worker, project, '2024-03-01');
    await postDeletionRequest(worker);
    const phone = await launchApp(admin);
    await openDeepLink('deletion-requests');

    await pressControl('Save the timesheet first');
    await pressControl('Share timesheet');
    await pressControl('Share CSV');

    const { bytes } = await waitUntil(() => phone.deviceState.getState().sharedItems[0]);
    expect(
        Buffer.from(bytes)
            .toString()
            .match(/\d{4}-03-01/g),
    ).toEqual(['2021-03-01', '2024-03-01']);
});

test("a colleague reads an erased author's name in their own language", async () => {
    const { admin, lead, worker, project } = await createSite(server);
    const note = await worker.createRecord('fileItems', buildNotePayload(project));
    await postDeletionRequest(worker);
    await admin.request('post', `/users/${worker.id}/anonymize`).expect(200);
    await launchApp(lead, { language: 'de' });

    await openDeepLink(`files/${note.id}`);

    await expectText('Gelöschte Person');
});

test("the last admin's request shows as waiting and cannot be confirmed", async () => {
    const admin = await createAdmin(server);
    await postDeletionRequest(admin);
    await launchApp(admin);

    await openDeepLink('deletion-requests');

    await expectText(/Your request waits until there is another one/);
    await expectNoText('Erase now');
});

test('a link to the open requests shows "Not found" to a lead', async () => {
    await launchApp((await createSite(server)).lead);

    await openDeepLink('deletion-requests');

    await expectText('Not found');
});
