import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import {
    buildPosition,
    CHECKED_SITE,
    createClosedEntry,
    getTimestamp,
} from '@chalkline/server/test/timeEntries/entryFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectText, launchApp, pressControl } from '../support/app';
import { server } from '../support/server';
import { testComponents } from '../support/testComponents';

const MINUTE_MS = 60_000;

async function clockInFromHome() {
    await pressControl('Clock');
    // pressControl would wait for the location call, which some of these tests never settle.
    fireEvent.press(await screen.findByRole('button', { name: 'Clock in' }));
}

async function expectNoEntry(phone, worker) {
    expect(phone.listUnsentChanges()).toEqual([]);
    expect(await worker.listRecords('/time-entries')).toEqual([]);
}

function waitForServerEntry(user, isExpected = Boolean) {
    return waitUntil(async () => (await user.listRecords('/time-entries')).find(isExpected));
}

/** Takes the phone offline and stops its clock. Returns `setTime(time)`, which takes a UTC `HH:mm`. */
async function freezeOfflinePhone(phone, initialTime) {
    await act(async () => phone.setOnline(false));
    await phone.waitUntilIdle();
    const { serverClock } = phone.getWorkspace();
    const deviceNow = jest.spyOn(phone.runtime.services.clock, 'now').mockReturnValue(0);
    const offsetMs = serverClock.now();
    const setTime = (time) => deviceNow.mockReturnValue(Date.parse(getTimestamp(time)) - offsetMs);
    setTime(initialTime);
    return setTime;
}

async function takeBreak(setTime, startTime, endTime) {
    setTime(startTime);
    await pressControl('Break');
    await expectText('You are on a break');
    setTime(endTime);
    await pressControl('Resume');
    await expectText('You are clocked in');
}

describe('clocking in', () => {
    test('takes two taps from Home, on the project last worked on', async () => {
        const { admin, worker } = await createSite(server);
        const yard = await admin.createRecord('projects', { name: 'Yard', memberIds: [worker.id] });
        await createClosedEntry(worker, yard, { clockIn: getTimestamp('07:00'), clockOut: getTimestamp('15:00') });
        await launchApp(worker);

        await clockInFromHome();

        await expectText('Clocked in · Yard');
        expect(await waitForServerEntry(worker, ({ clockOut }) => !clockOut)).toMatchObject({ projectId: yard.id });
    });

    test('for the first time asks for the project, and needs no further tap', async () => {
        const { admin, worker } = await createSite(server);
        await admin.createRecord('projects', { name: 'Yard', memberIds: [worker.id] });
        await launchApp(worker);

        await clockInFromHome();
        await pressControl('Yard');

        await expectText('Clocked in · Yard');
    });

    test.each([
        [/^Location services are off/, CHECKED_SITE, { isLocationEnabled: false }],
        [/only an approximate position/, CHECKED_SITE, { locationAccess: 'approximate' }],
        [/its site position is missing/, { locationCheckRequired: true }, { position: null }],
    ])('is refused with %s, and creates no entry', async (expectedText, projectValues, deviceState) => {
        const { worker } = await createSite(server, projectValues);
        const phone = await launchApp(worker, { deviceState });

        await clockInFromHome();

        await expectText(expectedText);
        await expectNoEntry(phone, worker);
    });

    test('times out without a fix, and succeeds on Retry', async () => {
        const { worker } = await createSite(server, CHECKED_SITE);
        const phone = await launchApp(worker, { deviceState: { position: null } });
        await clockInFromHome();
        await expectText('Checking your position…');

        phone.clock.advance(20_000);
        await expectText(/could not be found in time/);
        await expectNoEntry(phone, worker);
        phone.deviceState.setState({ position: buildPosition(40) });
        await pressControl('Retry');

        expect(await waitForServerEntry(worker)).toMatchObject({ inDistanceM: 40 });
    });

    test('starts at the tap when no check is required and the location call never settles', async () => {
        const { worker } = await createSite(server);
        const phone = await launchApp(worker, { deviceState: { position: null } });
        const setTime = await freezeOfflinePhone(phone, '05:00');
        await clockInFromHome();

        setTime('05:10');
        phone.clock.advance(MINUTE_MS);

        await expectText('Since 07:00');
    });

    test("records the server's time on a phone that is 3 hours fast", async () => {
        const { worker } = await createSite(server);
        await launchApp(worker, { clockOffsetMs: 180 * MINUTE_MS });

        await clockInFromHome();

        const { clockIn, receivedAt } = await waitForServerEntry(worker);
        expect(Math.abs(Date.parse(receivedAt) - Date.parse(clockIn))).toBeLessThan(MINUTE_MS);
    });

    test('offers a request from the time of a refused attempt', async () => {
        const { worker } = await createSite(server, CHECKED_SITE);
        const phone = await launchApp(worker, { deviceState: { position: buildPosition(850) } });
        await freezeOfflinePhone(phone, '04:52');
        await clockInFromHome();

        await pressControl('Already on site? Send a time request');

        await screen.findByRole('button', { name: /: 06:52$/ });
    });
});

test('the summary before a clock-out subtracts the break', async () => {
    const { worker } = await createSite(server);
    const setTime = await freezeOfflinePhone(await launchApp(worker), '05:00');
    await clockInFromHome();
    await expectText('You are clocked in');
    await takeBreak(setTime, '10:00', '10:30');

    setTime('13:45');
    await pressControl('Clock out');

    await expectText('8 h 15 min');
    await expectText('30 min');
});

test('choosing another project switches to it', async () => {
    const { admin, worker, project } = await createSite(server);
    await admin.createRecord('projects', { name: 'Yard', memberIds: [worker.id] });
    await worker.createRecord('timeEntries', { projectId: project.id, clockIn: new Date().toISOString() });
    await launchApp(worker);
    await pressControl('Clock');

    await pressControl('Switch project');
    await pressControl('Yard');

    await expectText('Clocked in · Yard');
});

test('a tick of the stopwatch does not re-render the map', async () => {
    const { worker } = await createSite(server, CHECKED_SITE);
    const SiteMap = jest.fn(() => null);
    const phone = await launchApp(worker, { components: { ...testComponents, SiteMap } });
    const setTime = await freezeOfflinePhone(phone, '05:00');
    await clockInFromHome();
    await expectText('You are clocked in');
    setTime('05:01');
    await screen.findByRole('timer', { name: '1 min' });
    SiteMap.mockClear();

    setTime('05:02');
    await screen.findByRole('timer', { name: '2 min' });

    expect(SiteMap).not.toHaveBeenCalled();
});

describe('an entry open for over 16 h', () => {
    async function enterEndOfWork(hour) {
        const { worker, project } = await createSite(server);
        await worker.createRecord('timeEntries', { projectId: project.id, clockIn: getTimestamp('05:00') });
        await launchApp(worker);
        await pressControl('Set end');
        await pressControl('End of work: Choose a time');
        await pressControl(hour);
        await pressControl('Done');
        await pressControl('Save end of work');
        return worker;
    }

    test('is closed from Home at the time that the user enters', async () => {
        const worker = await enterEndOfWork('16');

        const entry = await waitForServerEntry(worker, ({ clockOut }) => clockOut);
        expect(entry.clockOut).toBe(getTimestamp('14:00'));
    });

    test('refuses an end before its start', async () => {
        await enterEndOfWork('06');

        await expectText('The end must be after the start.');
    });
});

describe('a clocked day that the server refuses', () => {
    async function clockRefusedDay() {
        const { worker, project } = await createSite(server);
        const phone = await launchApp(worker);
        const setTime = await freezeOfflinePhone(phone, '05:10');
        await createClosedEntry(worker, project, { clockIn: getTimestamp('05:00'), clockOut: getTimestamp('06:00') });
        await clockInFromHome();
        await expectText('You are clocked in');
        await takeBreak(setTime, '10:00', '10:30');
        setTime('13:35');
        await pressControl('Clock out');
        await pressControl('Clock out now');
        await expectText('You are clocked out');
        await pressControl('Back');
        await act(async () => phone.setOnline(true));
        await expectText('A clock-in was not accepted.');
        return phone;
    }

    test('says why, and offers a request with its times', async () => {
        await clockRefusedDay();

        await pressControl('Resolve');
        await expectText(/^These times overlap another entry/);
        await pressControl('Request hours');

        await screen.findByRole('button', { name: /: 07:10$/ });
        await screen.findByRole('button', { name: /: 15:35$/ });
    });

    async function requestHours(phone) {
        await pressControl('Resolve');
        await pressControl('Request hours');
        await pressControl('Send request');
        await expectText('Waiting for a decision');
        await phone.syncNow();
    }

    test('passes its breaks to the request', async () => {
        await requestHours(await clockRefusedDay());

        await pressControl(/Missing entry/);

        await expectText('30 min break · 12:00 – 12:30');
    });

    test('is no longer unsent once its hours are requested', async () => {
        const phone = await clockRefusedDay();

        await requestHours(phone);

        expect(phone.listUnsentChanges()).toEqual([]);
    });

    test('is listed in its week, but not counted', async () => {
        await freezeOfflinePhone(await clockRefusedDay(), '14:00');

        await pressControl('Time', 'tab');

        await expectText('Not accepted');
        await expectText('1 h');
    });
});
