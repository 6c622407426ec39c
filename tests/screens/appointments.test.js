import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { screen } from '@testing-library/react-native';
import { expectText, fillField, launchApp, openDeepLink, openProject, pressControl, restartApp } from '../support/app';
import { server } from '../support/server';

/** Opens an appointment from 10:30 to 11:30 as the user with this `role`. */
async function openAppointment(role) {
    const site = await createSite(server);
    const { id } = await createAppointment(site.lead, site.project);
    const phone = await launchApp(site[role]);
    await openDeepLink(`appointments/${id}`);
    await expectText(/10:30 – 11:30/);
    return { ...site, phone };
}

async function pickHour(label, hour) {
    await pressControl(label);
    await pressControl(hour);
    await pressControl('Done');
}

async function saveForm(phone) {
    await pressControl('Save');
    await expectText('Appointment saved');
    await phone.waitUntilIdle();
}

test('a lead adds an appointment with an attendee and a note', async () => {
    const { lead, worker } = await createSite(server);
    const phone = await launchApp(lead);
    await openProject('Hall 3', 'Appointments');
    await pressControl('New appointment');

    await fillField('Title', 'Door delivery');
    await fillField('Note', 'East gate');
    await pressControl(/^Attendees/);
    await pressControl('Willi Worker', 'checkbox');
    await pressControl('Done');
    await saveForm(phone);

    expect(await worker.listRecords('/appointments')).toMatchObject([
        { title: 'Door delivery', note: 'East gate', attendeeIds: [worker.id] },
    ]);
});

test('the end follows a changed start', async () => {
    const { phone, worker } = await openAppointment('lead');
    await pressControl('Edit');

    await pickHour(/^Start time/, '14');
    await saveForm(phone);

    expect(await worker.listRecords('/appointments')).toMatchObject([
        { startsAt: '2099-03-02T13:30:00.000Z', endsAt: '2099-03-02T14:30:00.000Z' },
    ]);
});

test('an end before the start shows an error', async () => {
    await openAppointment('lead');
    await pressControl('Edit');

    await pickHour(/^End time/, '08');
    await pressControl('Save');

    await expectText('The end must be after the start.');
});

test('a typed title survives a kill', async () => {
    const { lead } = await createSite(server);
    const phone = await launchApp(lead);
    await pressControl('All appointments');
    await pressControl('New appointment');
    await fillField('Title', 'Door delivery');

    await restartApp(phone);

    expect(await screen.findByDisplayValue('Door delivery')).toBeOnTheScreen();
});

test('a lead cancels an appointment after a confirmation', async () => {
    const { phone, worker } = await openAppointment('lead');

    await pressControl('Cancel appointment');
    await pressControl('Yes, cancel it');
    await expectText('Appointment cancelled');
    await phone.waitUntilIdle();

    expect(await worker.listRecords('/appointments')).toEqual([]);
});

test('a worker is not offered to edit or cancel', async () => {
    await openAppointment('worker');
    await expectText('Everyone on the project');

    expect(screen.queryAllByRole('button', { name: /^(Edit|Cancel appointment)$/ })).toEqual([]);
});

test('Home shows an appointment that is under way', async () => {
    const { lead, worker, project } = await createSite(server);
    await createAppointment(lead, project, { startsAt: '2020-01-01T00:00:00.000Z' });

    await launchApp(worker);

    await expectText('Under way · Hall 3');
});
