import { addDaysToDate, getInstant, getLocalDate } from '@chalkline/domain/dates';
import { getWeek } from '@chalkline/domain/periods';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { createClosedEntry } from '@chalkline/server/test/timeEntries/entryFixtures';
import { expectText, launchApp, openDeepLink, pressControl } from '../support/app';
import { server } from '../support/server';

const TIME_ZONE = 'Europe/Berlin';

/** Gives the worker a Monday of work with a pending correction, and a Tuesday of absence. */
async function createLastWeek() {
    const site = await createSite(server);
    const { admin, worker, project } = site;
    const monday = addDaysToDate(getWeek(getLocalDate(Date.now(), TIME_ZONE)).from, -7);
    const getTime = (dayIndex, time) => getInstant(addDaysToDate(monday, dayIndex), time, TIME_ZONE);
    const breaks = [{ startsAt: getTime(0, '12:00'), endsAt: getTime(0, '12:30') }];
    const entry = await createClosedEntry(worker, project, {
        clockIn: getTime(0, '07:45'),
        clockOut: getTime(0, '15:30'),
        breaks,
    });
    const createRequest = (values, dayIndex, end) =>
        worker.createRecord('timeRequests', {
            ...values,
            proposedStart: getTime(dayIndex, '07:00'),
            proposedEnd: getTime(dayIndex, end),
        });
    const absence = await createRequest({ type: 'absence', absenceType: 'sick' }, 1, '15:00');
    await admin.updateRecord('timeRequests', absence.id, { status: 'approved' });
    return {
        ...site,
        entry,
        correction: await createRequest({ type: 'correction', entryId: entry.id }, 0, '15:30'),
    };
}

async function openLastWeek(user, sectionName = 'My week') {
    await launchApp(user);
    await pressControl('Time', 'tab');
    await pressControl(sectionName, 'tab');
    await pressControl('Earlier');
}

test('totals the net work apart from the absence', async () => {
    await openLastWeek((await createLastWeek()).worker);

    await expectText('7 h 15 min');
    await expectText('Plus 8 h absence');
});

test('marks the entry with a pending correction', async () => {
    await openLastWeek((await createLastWeek()).worker);

    await expectText('Correction pending');
});

test('opens for the lead from the team list', async () => {
    await openLastWeek((await createLastWeek()).lead, 'Team');

    await pressControl('Willi Worker');

    await expectText('07:45 – 15:30 · 30 min break');
});

test('keeps the earlier times of a corrected entry', async () => {
    const { lead, worker, entry, correction } = await createLastWeek();
    await lead.updateRecord('timeRequests', correction.id, { status: 'approved' });
    await launchApp(worker);

    await openDeepLink(`time-entries/${entry.id}`);

    await expectText('07:00 – 15:30');
    await expectText('07:45 – 15:30');
    await expectText('Earlier times · Lena Lead approved the change');
});
