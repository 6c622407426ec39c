import { buildAppointmentPayload, createAppointment } from '../support/appointmentFixtures.js';
import { createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function listNotificationTypes(user) {
    return (await user.listRecords('/notifications')).map(({ type }) => type);
}

describe('adding', () => {
    test.each([
        ['a blank title', { title: '  ' }, { title: 'required' }],
        ['an end before the start', { endsAt: '2099-03-02T08:00:00.000Z' }, { endsAt: 'end_before_start' }],
        [
            'an end at the start, in another offset',
            { endsAt: '2099-03-02T10:30:00+01:00' },
            { endsAt: 'end_before_start' },
        ],
        ['a start without a zone', { startsAt: '2099-03-02T09:30:00' }, { startsAt: 'invalid' }],
        ['a note of 4,001 characters', { note: 'x'.repeat(4001) }, { note: 'too_long' }],
    ])('refuses %s', async (_name, values, fields) => {
        const { lead, project } = await createSite(server);

        const result = await lead.submitCreate('appointments', buildAppointmentPayload(project, values));

        expect(result).toMatchObject({ status: 422, error: { details: { fields } } });
    });

    test('refuses an attendee who is not a member', async () => {
        const { admin, lead, project } = await createSite(server);
        const attendeeIds = [(await createUser(admin)).id];

        const result = await lead.submitCreate('appointments', buildAppointmentPayload(project, { attendeeIds }));

        expect(result.error.details.fields).toEqual({ attendeeIds: 'not_a_member' });
    });

    test('notifies the members of an appointment without attendees', async () => {
        const { lead, worker, project } = await createSite(server);

        const { id, title, startsAt } = await createAppointment(lead, project);

        expect(await worker.listRecords('/notifications')).toMatchObject([
            {
                type: 'appointment_created',
                params: { title, startsAt, actorId: lead.id },
                target: { collection: 'appointments', id },
            },
        ]);
    });

    test('does not notify a member who is not an attendee', async () => {
        const { admin, lead, worker, project } = await createSite(server);

        await createAppointment(admin, project, { attendeeIds: [lead.id] });

        expect(await listNotificationTypes(worker)).toEqual([]);
    });
});

describe('editing', () => {
    test('notifies the attendees of the new start', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project);
        const startsAt = '2099-03-02T08:00:00.000Z';

        await lead.updateRecord('appointments', id, { startsAt });

        expect(await worker.listRecords('/notifications', { type: 'appointment_changed' })).toMatchObject([
            { params: { startsAt } },
        ]);
    });

    test('invites an added attendee', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project, { attendeeIds: [lead.id] });

        await lead.updateRecord('appointments', id, { attendeeIds: [lead.id, worker.id] });

        expect(await listNotificationTypes(worker)).toEqual(['appointment_created']);
    });

    test('notifies a removed attendee', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project);

        await lead.updateRecord('appointments', id, { attendeeIds: [lead.id] });

        expect(await listNotificationTypes(worker)).toContain('appointment_changed');
    });

    test('notifies nobody when no value changes', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id, title } = await createAppointment(lead, project);

        await lead.updateRecord('appointments', id, { title });

        expect(await listNotificationTypes(worker)).toEqual(['appointment_created']);
    });

    test('refuses a start after the stored end', async () => {
        const { lead, project } = await createSite(server);
        const { id } = await createAppointment(lead, project);

        const result = await lead.submitUpdate('appointments', id, { startsAt: '2099-03-02T11:00:00.000Z' });

        expect(result.error.details.fields).toEqual({ endsAt: 'end_before_start' });
    });

    test('keeps the note and the attendees when only the title is sent', async () => {
        const { lead, worker, project } = await createSite(server);
        const values = { note: 'East gate', attendeeIds: [worker.id] };
        const { id } = await createAppointment(lead, project, values);

        expect(await lead.updateRecord('appointments', id, { title: 'Site meeting' })).toMatchObject(values);
    });

    test('accepts an edit after an attendee has left the project', async () => {
        const { admin, lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project, { attendeeIds: [worker.id] });
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        expect(await lead.submitUpdate('appointments', id, { title: 'Site meeting' })).toMatchObject({ status: 200 });
    });
});

describe('cancelling', () => {
    test('notifies the attendees', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project);

        await lead.submitDelete('appointments', id);

        expect(await listNotificationTypes(worker)).toContain('appointment_cancelled');
    });

    test('lists the appointment as removed in the next pull', async () => {
        const { lead, worker, project } = await createSite(server);
        const { id } = await createAppointment(lead, project);
        const { nextSince } = await worker.getJson('/sync');

        await lead.submitDelete('appointments', id);

        expect((await worker.getJson('/sync', { since: nextSince })).removed.appointments).toEqual([id]);
    });
});
