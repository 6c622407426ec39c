import { randomUUID } from 'node:crypto';
import { getPeriodInstants, getWeek } from '@chalkline/domain/periods';
import {
    discardRefusedEntry,
    saveBreakEnd,
    saveBreakStart,
    saveClockIn,
    saveClockOut,
    saveProjectSwitch,
} from '@chalkline/mobile/src/hooks/clockWrites';
import { findOpenEntry, listRefusedEntries, listUserEntries } from '@chalkline/mobile/src/storage/queries/timeEntries';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { buildPosition, CHECKED_SITE } from '@chalkline/server/test/timeEntries/entryFixtures';
import { server } from '../support/server';
import {
    advanceClock,
    buildCreateWrite,
    createBackgroundPhone,
    createSiteWithPhone,
    reconnectPhone,
    restartPhone,
    saveWrites,
} from './support/actions';
import { makeServerUnreachable } from './support/faults';
import { listItems } from './support/inspection';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function buildValues(phone, project, values) {
    return { id: randomUUID(), project, clockIn: phone.getWorkspace().serverClock.getTimestamp(), ...values };
}

/** Runs one of the clock's writes, then advances the phone's clock so that no two writes share an instant. */
async function runWrite(phone, saveWrite, values) {
    await saveWrite(phone.getWorkspace(), values);
    await advanceClock(phone, 1000);
}

function clockIn(phone, project, values) {
    return runWrite(phone, saveClockIn, buildValues(phone, project, values));
}

function findRunningEntry(phone) {
    const workspace = phone.getWorkspace();
    return findOpenEntry(workspace, { userId: workspace.userId });
}

async function listServerEntries(user) {
    return (await user.listRecords('/time-entries')).sort((first, second) =>
        first.clockIn.localeCompare(second.clockIn),
    );
}

function createSecondProject({ admin, worker }, values) {
    return admin.createRecord('projects', { name: 'Depot', memberIds: [worker.id], ...values });
}

async function createSiteWithOfflinePhone(projectValues) {
    const site = await createSite(server, projectValues);
    const phone = await createBackgroundPhone(site.worker);
    phone.setOnline(false);
    return { ...site, phone };
}

async function exhaustAttempts(phone) {
    while (listItems(phone).some(({ state }) => state !== 'exhausted')) {
        await advanceClock(phone, 10 * MINUTE_MS);
    }
}

test('a day that was clocked offline arrives whole after a restart', async () => {
    const { phone, project, worker } = await createSiteWithOfflinePhone();
    await clockIn(phone, project);
    for (const saveWrite of [saveBreakStart, saveBreakEnd, saveBreakStart, saveBreakEnd, saveClockOut]) {
        await runWrite(phone, saveWrite);
    }

    await restartPhone(phone);
    await reconnectPhone(phone);

    const endedBreak = { startsAt: expect.any(String), endsAt: expect.any(String) };
    expect(await listServerEntries(worker)).toMatchObject([
        { clockOut: expect.any(String), breaks: [endedBreak, endedBreak] },
    ]);
});

test('a switch of project ends one entry where the next starts', async () => {
    const site = await createSiteWithOfflinePhone();
    const { phone, project, worker } = site;
    const depot = await createSecondProject(site);
    await clockIn(phone, project);

    await runWrite(phone, saveProjectSwitch, buildValues(phone, depot));
    await reconnectPhone(phone);

    const [first, second] = await listServerEntries(worker);
    expect(second).toMatchObject({ projectId: depot.id, clockIn: first.clockOut, clockOut: null });
});

test('a switch that fails its location check leaves the entry running', async () => {
    const site = await createSiteWithOfflinePhone();
    const { phone, project } = site;
    const depot = await createSecondProject(site, CHECKED_SITE);
    await clockIn(phone, project);

    const values = buildValues(phone, depot, { position: buildPosition(850) });
    await expect(runWrite(phone, saveProjectSwitch, values)).rejects.toMatchObject({ code: 'outside_geofence' });

    expect(await findRunningEntry(phone)).toMatchObject({ projectId: project.id });
});

test('a clock-in waits for an earlier clock-out that has used up its attempts', async () => {
    const { phone, project, worker } = await createSiteWithPhone();
    await clockIn(phone, project);
    makeServerUnreachable(phone);
    await runWrite(phone, saveClockOut);
    const nextValues = buildValues(phone, project);
    await exhaustAttempts(phone);

    await runWrite(phone, saveClockIn, nextValues);
    phone.network.interceptor = null;
    await phone.syncNow();

    expect(await listServerEntries(worker)).toMatchObject([{ clockOut: expect.any(String) }, { clockOut: null }]);
});

test('a clock-in that has used up its attempts keeps running', async () => {
    const { phone, project } = await createSiteWithPhone();
    makeServerUnreachable(phone);
    await clockIn(phone, project);

    await exhaustAttempts(phone);

    expect(await findRunningEntry(phone)).toMatchObject({ syncState: 'failed', refusal: null });
});

test('a second clock-in is refused offline too', async () => {
    const { phone, project } = await createSiteWithOfflinePhone();
    await clockIn(phone, project);

    await expect(clockIn(phone, project)).rejects.toMatchObject({ code: 'already_clocked_in' });
});

test('after offline clock-ins on two phones, the second runs the entry of the first', async () => {
    const { phone, project, worker } = await createSiteWithOfflinePhone();
    const secondPhone = await createBackgroundPhone(worker);
    secondPhone.setOnline(false);
    await clockIn(phone, project);
    await clockIn(secondPhone, project);

    await reconnectPhone(phone);
    await reconnectPhone(secondPhone);

    const { id } = await findRunningEntry(phone);
    expect(await listServerEntries(worker)).toMatchObject([{ id }]);
    expect(await findRunningEntry(secondPhone)).toMatchObject({ id });
    expect(await listRefusedEntries(secondPhone.getWorkspace())).toMatchObject([
        { refusal: { code: 'already_clocked_in' } },
    ]);
});

test('a clock-in stops running when the site has moved meanwhile', async () => {
    const { admin, phone, project } = await createSiteWithOfflinePhone(CHECKED_SITE);
    await clockIn(phone, project, { position: buildPosition(0) });
    await admin.updateRecord('projects', project.id, { lat: buildPosition(850).lat, lng: CHECKED_SITE.lng });

    await reconnectPhone(phone);

    expect(await findRunningEntry(phone)).toBeNull();
});

describe('a day that was clocked offline by a removed member', () => {
    async function createRefusedDay() {
        const { admin, phone, project, worker } = await createSiteWithOfflinePhone();
        await clockIn(phone, project);
        await runWrite(phone, saveClockOut);
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        await reconnectPhone(phone);
        return phone;
    }

    test('keeps its times and the reason across a restart', async () => {
        const phone = await createRefusedDay();

        await restartPhone(phone);

        expect(await listRefusedEntries(phone.getWorkspace())).toMatchObject([
            { clockOut: expect.any(String), refusal: { code: 'not_found' }, isRequested: false },
        ]);
    });

    test('counts as requested once a missing-entry request covers it', async () => {
        const phone = await createRefusedDay();
        const [{ projectId, clockIn: proposedStart, clockOut: proposedEnd }] = await listRefusedEntries(
            phone.getWorkspace(),
        );
        const payload = { type: 'missing', projectId, proposedStart, proposedEnd };

        await saveWrites(phone, [buildCreateWrite('timeRequests', payload)]);

        expect(await listRefusedEntries(phone.getWorkspace())).toMatchObject([{ isRequested: true }]);
    });

    test('is discarded together with its clock-out', async () => {
        const phone = await createRefusedDay();
        const [entry] = await listRefusedEntries(phone.getWorkspace());

        await discardRefusedEntry(phone.getWorkspace(), entry.id);

        expect(listItems(phone)).toEqual([]);
    });
});

test('a worker who is removed from the project can still clock out', async () => {
    const { admin, phone, project, worker } = await createSiteWithPhone();
    await clockIn(phone, project);
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
    await phone.syncNow();

    await runWrite(phone, saveClockOut);

    expect(await listServerEntries(worker)).toMatchObject([{ clockOut: expect.any(String) }]);
});

test('a clock-out is accepted after the device clock was set back', async () => {
    const { phone, project, worker } = await createSiteWithOfflinePhone();
    await clockIn(phone, project);
    phone.clock.advance(-HOUR_MS);

    await runWrite(phone, saveClockOut);
    await reconnectPhone(phone);

    expect(await listServerEntries(worker)).toMatchObject([{ clockOut: expect.any(String) }]);
});

test('a shift from Sunday to Monday is listed only in the week of its start', async () => {
    const { phone, project, worker } = await createSiteWithOfflinePhone();
    await clockIn(phone, project, { clockIn: '2027-01-03T21:00:00.000Z' });
    await runWrite(phone, saveClockOut, { clockOut: '2027-01-04T05:00:00.000Z' });

    const listWeekEntries = (date) =>
        listUserEntries(phone.getWorkspace(), {
            userId: worker.id,
            ...getPeriodInstants(getWeek(date), 'Europe/Berlin'),
        });

    expect(await listWeekEntries('2027-01-03')).toHaveLength(1);
    expect(await listWeekEntries('2027-01-04')).toHaveLength(0);
});
