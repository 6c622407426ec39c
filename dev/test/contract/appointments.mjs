import { buildAppointmentPayload, createAppointment } from '@chalkline/server/test/support/appointmentFixtures.js';
import { createSite } from '@chalkline/server/test/support/fixtures.js';

export function testAppointments(server) {
    let lead, worker, project;

    beforeEach(async () => {
        ({ lead, worker, project } = await createSite(server));
    });

    test('a worker cannot create an appointment', async () => {
        expect((await worker.submitCreate('appointments', buildAppointmentPayload(project))).status).toBe(403);
    });

    test('an update cannot move the start to the end', async () => {
        const { id, endsAt } = await createAppointment(lead, project);

        const { error } = await lead.submitUpdate('appointments', id, { startsAt: endsAt });

        expect(error.details.fields).toEqual({ endsAt: 'end_before_start' });
    });

    test('an attendee is notified of each write', async () => {
        const { id } = await createAppointment(lead, project);
        await lead.updateRecord('appointments', id, { title: 'Toolbox talk' });
        await lead.submitDelete('appointments', id);

        const types = (await worker.listRecords('/notifications')).map(({ type }) => type);

        expect(types.sort()).toEqual(['appointment_cancelled', 'appointment_changed', 'appointment_created']);
    });
}
