import { randomUUID } from 'node:crypto';
import { getLocalDate, getLocalTime } from '@chalkline/domain/dates';
import { TIME_ENTRY_DEFAULTS } from '@chalkline/domain/timeEntries';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { getTimestamp } from '@chalkline/server/test/timeEntries/entryFixtures';
import {
    buildMissingPayload,
    buildRange,
    createAbsenceGroup,
    createEntry,
    createRequest,
    REJECTION,
    submitReview,
} from '@chalkline/server/test/timeRequests/requestFixtures';
import { screen } from '@testing-library/react-native';
import {
    expectNoText,
    expectText,
    fillField,
    launchApp,
    openDeepLink,
    pressControl,
    restartApp,
} from '../../support/app';
import { server } from '../../support/server';
import { openRequestForm, pickValue } from './formSteps';

// The fixtures' times are UTC, which is 2 h behind this zone on their day.
const TIME_ZONE = 'Europe/Berlin';

function waitForRequests(user, status, expectedCount) {
    return waitUntil(async () => {
        const requests = await user.listRecords('/time-requests', { status });
        return requests.length === expectedCount && requests;
    });
}

const getDayOfMonth = (instant) => Number(getLocalDate(instant, TIME_ZONE).slice(8));

test('a night shift ends on the next day once that is chosen', async () => {
    const { worker } = await createSite(server);
    await launchApp(worker);
    await openRequestForm('Missing entry');
    await pickValue('Day', 'Previous month', '15');
    await pickValue('Start', '22');
    await pickValue('End', '06');
    await pressControl('Send request');
    await expectText('The end must be after the start.');

    await pressControl('Night shift: ends the next day', 'checkbox');
    await expectNoText('The end must be after the start.');
    await pressControl('Send request');

    const [{ proposedEnd }] = await waitForRequests(worker, 'pending', 1);
    expect([getDayOfMonth(proposedEnd), getLocalTime(proposedEnd, TIME_ZONE)]).toEqual([16, '06:00']);
});

describe('the break of a missing entry', () => {
    async function openPastMissingEntry() {
        const { worker } = await createSite(server);
        await launchApp(worker);
        await openRequestForm('Missing entry');
        await pickValue('Day', 'Previous month', '15');
        return worker;
    }

    test('lies on the next day when it follows the midnight of a night shift', async () => {
        const worker = await openPastMissingEntry();
        await pickValue('Start', '22');
        await pickValue('End', '06');
        await pressControl('Night shift: ends the next day', 'checkbox');

        await pressControl('Add a break');
        await pressControl('Send request');

        const [{ proposedBreaks }] = await waitForRequests(worker, 'pending', 1);
        const [{ startsAt }] = proposedBreaks;
        expect([getDayOfMonth(startsAt), getLocalTime(startsAt, TIME_ZONE)]).toEqual([16, '02:00']);
    });

    test('must lie within the working time', async () => {
        await openPastMissingEntry();
        await pressControl('Add a break');

        await pickValue('Until', '16');
        await pressControl('Send request');

        await expectText('This is outside your working time.');
    });

    test('is not sent once it is removed', async () => {
        const worker = await openPastMissingEntry();
        await pressControl('Add a break');

        await pressControl('Remove break');
        await pressControl('Send request');

        expect(await waitForRequests(worker, 'pending', 1)).toMatchObject([{ proposedBreaks: [] }]);
    });

    test('is shown to the lead with the net time', async () => {
        const { lead, worker, project } = await createSite(server);
        const proposedBreaks = [{ startsAt: getTimestamp('10:00'), endsAt: getTimestamp('10:45') }];
        await createRequest(worker, { ...buildMissingPayload(project), proposedBreaks });
        await launchApp(lead);

        await pressControl('Approvals: 1');

        await expectText('45 min break · 12:00 – 12:45');
        await expectText('7 h 45 min worked');
    });
});

test('an absence files one request for each selected day, with one groupId', async () => {
    const { worker } = await createSite(server);
    await launchApp(worker);
    await openRequestForm('Absence');

    await pickValue('First day', '16');
    await pickValue('Last day', '17');
    await pressControl(/, 17 /, 'checkbox');
    await pickValue('Last day', '18');
    await pressControl('Send request');

    const requests = await waitForRequests(worker, 'pending', 2);
    expect(requests.map(({ proposedStart }) => getDayOfMonth(proposedStart)).sort()).toEqual([16, 18]);
    expect(requests.map(({ groupId }) => groupId)).toEqual([expect.any(String), requests[0].groupId]);
});

test('the form warns when the correction of a chosen entry overlaps another', async () => {
    const { worker, project } = await createSite(server);
    await createEntry(worker, project, '05:00', '10:00');
    await createEntry(worker, project, '11:00', '14:00');
    await launchApp(worker);
    await openRequestForm('Correction');

    await pressControl('Entry: Choose an entry');
    await pressControl(/13:00 – 16:00/);
    await pickValue('Start', '11');

    await expectText(/^Overlaps 07:00 – 12:00/);
});

test('a draft returns after the app is killed', async () => {
    const { worker } = await createSite(server);
    const phone = await launchApp(worker);
    await openRequestForm('Absence');
    await pressControl('Sick', 'radio');
    await expectText('Sick · 8 h');

    await restartApp(phone);

    await expectText('Sick · 8 h');
});

test('a former member requests the hours of a refused clock-in from its prefilled form', async () => {
    const { admin, worker, project } = await createSite(server);
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
    const phone = await launchApp(worker);
    const docId = randomUUID();
    const payload = { projectId: project.id, clockIn: getTimestamp('05:00') };
    const localFields = { ...TIME_ENTRY_DEFAULTS, userId: worker.id, receivedAt: payload.clockIn };
    await phone.getWorkspace().saveWrites([{ op: 'create', collection: 'timeEntries', docId, payload, localFields }]);
    await phone.waitUntilIdle();

    await openDeepLink(`time-entries/${docId}`);
    await pressControl('Request hours');
    await pickValue('End', '15');
    await pressControl('Send request');

    expect(await waitForRequests(worker, 'pending', 1)).toMatchObject([
        { type: 'missing', projectId: project.id, ...buildRange('05:00', '13:00') },
    ]);
});

test('withdrawing an absence removes all of its days', async () => {
    const { worker, project } = await createSite(server);
    await createAbsenceGroup(worker, project);
    const phone = await launchApp(worker);
    await pressControl('Time', 'tab');
    await pressControl('Requests', 'tab');

    await pressControl(/Vacation/);
    await pressControl('Withdraw request');
    await pressControl('Withdraw');

    await expectText('No requests yet');
    await phone.waitUntilIdle();
    expect(await worker.listRecords('/time-requests')).toEqual([]);
});

test('a rejected absence shows the comment, and is requested again with its days', async () => {
    const { lead, worker, project } = await createSite(server);
    const requests = await createAbsenceGroup(worker, project);
    await Promise.all(requests.map((request) => submitReview(lead, request, REJECTION)));
    await launchApp(worker);

    await openDeepLink(`time-requests/${requests[1].id}`);
    await expectText(REJECTION.reviewComment);
    await pressControl('Request again');
    await pressControl('Send request');

    const newRequests = await waitForRequests(worker, 'pending', 3);
    expect(newRequests.map(({ proposedStart }) => getDayOfMonth(proposedStart)).sort()).toEqual([6, 7, 8]);
});

test('the lead rejects all days of an absence with one required comment', async () => {
    const { lead, worker, project } = await createSite(server);
    await createAbsenceGroup(worker, project);
    await launchApp(lead);
    await pressControl('Approvals: 1');

    await pressControl('Reject');
    await expectText('Why do you reject it?');
    await pressControl('Reject');
    await expectText('Say why, so that they can put it right.');
    await fillField('Comment', 'We pour that week.');
    await pressControl('Reject');

    const requests = await waitForRequests(worker, 'rejected', 3);
    expect(requests.map(({ reviewComment }) => reviewComment)).toEqual(Array(3).fill('We pour that week.'));
});

test('the lead sees why a request that overlaps an entry cannot be approved', async () => {
    const { lead, worker, project } = await createSite(server);
    await createEntry(worker, project, '05:00', '10:00');
    await createRequest(worker, buildMissingPayload(project, buildRange('09:00', '11:00')));
    await launchApp(lead);

    await pressControl('Approvals: 1');

    await expectText(/^Overlaps 07:00 – 12:00/);
    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});
