import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitFor } from '@testing-library/react-native';
import { expectText, launchApp, pressControl } from '../support/app';
import { server } from '../support/server';

async function openTeamWithClockedInWorker(clockIn = new Date().toISOString()) {
    const { lead, worker, project } = await createSite(server);
    await worker.createRecord('timeEntries', { projectId: project.id, clockIn });
    const phone = await launchApp(lead);
    await pressControl('Time', 'tab');
    await pressControl('Team', 'tab');
    return phone;
}

test('shows a lead who is clocked in where', async () => {
    await openTeamWithClockedInWorker();

    await expectText('Willi Worker');
    await expectText(/^Hall 3 · /);
});

test('marks an entry that has been open for over 16 h', async () => {
    await openTeamWithClockedInWorker('2025-10-06T05:00:00.000Z');

    await expectText('Open for over 16 h');
});

test("shares the week's timesheet as CSV", async () => {
    const phone = await openTeamWithClockedInWorker();

    await pressControl('Timesheet');
    await pressControl('Share timesheet');
    await pressControl('Share CSV');

    await waitFor(() => expect(phone.deviceState.getState().sharedItems).toHaveLength(1));
    const [{ bytes }] = phone.deviceState.getState().sharedItems;
    expect(Buffer.from(bytes).toString()).toMatch(/Willi Worker,.*,Hall 3,.*,open,/);
});
