import { createAppointment } from '@chalkline/server/test/support/appointmentFixtures';
import { createDefect, createSite } from '@chalkline/server/test/support/fixtures';
import { reviewWorkerForm, reviewWorkerRequest, sendLeadMessage } from '../support/notificationFixtures';
import { server } from '../support/server';
import { createBackgroundPhone, createSiteWithPhone } from './support/actions';

const addAppointment = ({ lead, project }) => createAppointment(lead, project);
const approveRequest = (site) => reviewWorkerRequest(site, 'approved');
const rejectForm = (site) => reviewWorkerForm(site, 'rejected');

// The organization's zone is one hour ahead of UTC on these dates.
test.each([
    ['en', 'Lena Lead invited you to an appointment', 'Fire safety inspection · 2 Mar 2099, 10:30', addAppointment],
    [
        'de',
        'Lena Lead hat Sie zu einem Termin eingeladen',
        'Fire safety inspection · 2. März 2099 10:30',
        addAppointment,
    ],
    ['en', 'Lena Lead approved your time request', 'Missing entry · 3 Mar 2025', approveRequest],
    ['en', 'Lena Lead rejected your form', 'Daily report', rejectForm],
    ['en', 'Lena Lead in Hall 3', 'The crane is here.', sendLeadMessage],
])('words an alert in %s as "%s"', async (language, title, body, causeNotification) => {
    const site = await createSiteWithPhone();
    await site.phone.runtime.setLanguage(language);
    await causeNotification(site);

    await site.phone.syncNow();

    expect(site.phone.deviceState.getState().alerts).toMatchObject([{ title, body }]);
});

test.each([
    ['defect', 'defects', ({ lead, project }) => createDefect(lead, project)],
    ['chat', 'channels', sendLeadMessage],
    ['timeRequest', 'timeRequests', approveRequest],
    ['form', 'submissions', rejectForm],
    ['appointment', 'appointments', addAppointment],
])('the canned %s notification links to a record in %s', async (name, collection, createRecord) => {
    const site = await createSite(server);
    const record = await createRecord(site);
    const { runtime, deviceState } = await createBackgroundPhone(site.worker);

    await runtime.services.push.emitCannedNotification(runtime, name);

    expect(deviceState.getState().alerts).toMatchObject([
        { title: expect.stringContaining('Lena Lead'), target: { collection, id: record.channelId ?? record.id } },
    ]);
});
