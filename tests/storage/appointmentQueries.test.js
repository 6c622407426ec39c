import { listAppointments, listDayAppointments } from '@chalkline/mobile/src/storage/queries/appointments';
import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createSiteWithPhone } from '../sync/support/actions';

const DAY = { dayStart: '2027-01-08T00:00:00.000Z', dayEnd: '2027-01-09T00:00:00.000Z' };

async function createSiteWithAppointments() {
    const { admin, lead, worker, project, phone } = await createSiteWithPhone();
    const otherProject = await admin.createRecord('projects', { name: 'Depot', memberIds: [worker.id] });
    const rows = [
        ['Last week', project, '01T09', '01T10'],
        ['Yesterday', project, '07T09', '07T10'],
        ['Tomorrow', project, '09T09', '09T10'],
        ['Lead only', project, '08T13', '08T14', [lead.id]],
        ['Other project', otherProject, '08T09', '08T10'],
        ['All week', project, '04T07', '10T16'],
    ];
    for (const [title, rowProject, start, end, attendeeIds] of rows) {
        const [startsAt, endsAt] = [start, end].map((dayAndHour) => `2027-01-${dayAndHour}:00:00.000Z`);
        await createAppointment(admin, rowProject, { title, startsAt, endsAt, attendeeIds });
    }
    await phone.syncNow();
    const listTitles = async (read, params) =>
        (await read(phone.getWorkspace().records, { ...DAY, limit: 40, ...params })).map(({ title }) => title);
    return { worker, project, listTitles };
}

test('lists the upcoming appointments of a project by start, with one that is under way', async () => {
    const { project, listTitles } = await createSiteWithAppointments();

    expect(await listTitles(listAppointments, { projectId: project.id, period: 'upcoming' })).toEqual([
        'All week',
        'Lead only',
        'Tomorrow',
    ]);
});

test('lists past appointments from the latest', async () => {
    const { listTitles } = await createSiteWithAppointments();

    expect(await listTitles(listAppointments, { period: 'past' })).toEqual(['Yesterday', 'Last week']);
});

test('lists the appointments that a worker attends on one day, across projects', async () => {
    const { worker, listTitles } = await createSiteWithAppointments();

    expect(await listTitles(listDayAppointments, { user: worker })).toEqual(['All week', 'Other project']);
});
