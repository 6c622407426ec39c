import { getInstant } from '@chalkline/domain/dates';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { createClosedEntry } from '@chalkline/server/test/timeEntries/entryFixtures';
import { screen } from '@testing-library/react-native';
import { expectText, fillField, launchApp, openDeepLink, pressControl, restartApp } from '../../support/app';
import { server } from '../../support/server';
import { openRequestForm, pickValue } from '../timeRequests/formSteps';

const getTimestamp = (time) => getInstant('2025-10-06', time, 'Europe/Berlin');

test('acceptance check 7: an approved correction changes the entry, and the worker is notified', async () => {
    const { lead, worker, project } = await createSite(server);
    const entry = await createClosedEntry(worker, project, {
        clockIn: getTimestamp('07:45'),
        clockOut: getTimestamp('15:30'),
    });
    const workerPhone = await launchApp(worker);
    await openDeepLink(`time-entries/${entry.id}`);
    await pressControl('Request correction');
    await pickValue('Start', ':00');
    await fillField('Reason (optional)', 'My phone was flat.');
    await pressControl('Send request');
    await expectText('Request saved');
    await workerPhone.waitUntilIdle();
    screen.unmount();

    await launchApp(lead);
    await pressControl('Approvals: 1');
    await expectText('07:45 – 15:30');
    await expectText('Asked · +45 min');
    await pressControl('Approve');
    await expectText('Nothing to decide');

    const alert = await waitUntil(() => workerPhone.deviceState.getState().alerts[0]);
    expect(alert.title).toBe('Lena Lead approved your time request');
    expect(await worker.getJson(`/time-entries/${entry.id}`)).toMatchObject({
        clockIn: getTimestamp('07:00'),
        clockOut: getTimestamp('15:30'),
        source: 'request',
    });
    await restartApp(workerPhone);
    await openDeepLink(`time-entries/${entry.id}`);
    await expectText('07:00 – 15:30');
    await expectText('From an approved request');
});

test('acceptance check 8: a request whose end is before its start shows an error and is not saved', async () => {
    const { worker } = await createSite(server);
    const phone = await launchApp(worker);
    phone.setOnline(false);

    await openRequestForm('Missing entry');
    await pickValue('End', '06');
    await pressControl('Send request');

    await expectText('The end must be after the start.');
    expect(phone.listUnsentChanges()).toEqual([]);
});
