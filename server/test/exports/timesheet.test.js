import { addDaysToDate } from '@chalkline/domain/dates';
import { parse } from 'csv-parse/sync';
import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { readPageTexts } from './readPdf.js';

const server = setUpTestServer();
const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };
const WORKDAY = {
    clockIn: '2026-10-05T07:00:00+02:00',
    clockOut: '2026-10-05T15:45:00+02:00',
    breaks: [{ startsAt: '2026-10-05T12:00:00+02:00', endsAt: '2026-10-05T12:30:00+02:00' }],
};

async function recordEntry(user, project, { clockIn, ...changes }) {
    const entry = await user.createRecord('timeEntries', { projectId: project.id, clockIn });
    return user.updateRecord('timeEntries', entry.id, changes);
}

function requestTimesheet(user, format, query) {
    return user.request('get', `/exports/timesheet.${format}`).query({ ...OCTOBER, ...query });
}

async function readRows(user, query) {
    const { text } = await requestTimesheet(user, 'csv', query).expect(200);
    return parse(text, { bom: true, columns: true });
}

async function readPages(user) {
    const { body } = await requestTimesheet(user, 'pdf').responseType('blob').expect(200);
    return readPageTexts(body);
}

test('lists an entry with local times and decimal net hours', async () => {
    const { admin, worker, project } = await createSite(server);
    await admin.request('patch', `/users/${worker.id}`).send({ personnelNumber: '1021' }).expect(200);
    await recordEntry(worker, project, WORKDAY);

    expect(await readRows(admin)).toEqual([
        {
            'Personnel number': '1021',
            Name: 'Willi Worker',
            Date: '2026-10-05',
            Project: 'Hall 3',
            Start: '07:00',
            End: '15:45',
            'Break (min)': '30',
            'Net hours': '8.25',
            'Absence type': '',
            Source: 'Clock',
        },
    ]);
});

test('writes German hours with a decimal comma between semicolons', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, WORKDAY);

    const { text } = await requestTimesheet(admin, 'csv', { locale: 'de' });

    expect(text).toContain(';07:00;15:45;30;8,25;;Stempeluhr');
});

test('counts the night in which summer time ends as 9 h on its first day', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, { clockIn: '2026-10-24T22:00:00+02:00', clockOut: '2026-10-25T06:00:00+01:00' });

    expect(await readRows(admin)).toMatchObject([
        { Date: '2026-10-24', Start: '22:00', End: '06:00', 'Net hours': '9' },
    ]);
});

test('selects entries by their local start day', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, { clockIn: '2026-10-01T00:30:00+02:00', clockOut: '2026-10-01T04:00:00+02:00' });
    await recordEntry(worker, project, { clockIn: '2026-11-01T00:30:00+01:00', clockOut: '2026-11-01T04:00:00+01:00' });

    expect(await readRows(admin)).toMatchObject([{ Date: '2026-10-01' }]);
});

test('lists an open entry as open, without hours', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, { clockIn: WORKDAY.clockIn });

    expect(await readRows(admin)).toMatchObject([{ End: 'open', 'Break (min)': '', 'Net hours': '' }]);
});

test('totals absence apart from work', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, WORKDAY);
    const times = { proposedStart: '2026-10-06T05:00:00Z', proposedEnd: '2026-10-06T13:00:00Z' };
    const request = await worker.createRecord('timeRequests', { ...times, type: 'absence', absenceType: 'sick' });
    await admin.updateRecord('timeRequests', request.id, { status: 'approved' });

    const [page] = await readPages(admin);

    expect(page).toContain('Hours worked 8.25 Hours absent 8.00');
});

test('gives each person a page of their own after the overview', async () => {
    const { admin, lead, worker, project } = await createSite(server);
    await recordEntry(worker, project, WORKDAY);
    await recordEntry(lead, project, WORKDAY);

    const pages = await readPages(admin);

    expect(pages.map((page) => page.match(/Lena Lead|Willi Worker/g))).toEqual([
        ['Lena Lead', 'Willi Worker'],
        ['Lena Lead'],
        ['Willi Worker'],
    ]);
});

test("fits every day of a month on a person's page", async () => {
    const { admin, worker, project } = await createSite(server);
    for (let dayIndex = 0; dayIndex < 31; dayIndex++) {
        const date = addDaysToDate(OCTOBER.from, dayIndex);
        await recordEntry(worker, project, { clockIn: `${date}T06:00:00Z`, clockOut: `${date}T14:00:00Z` });
    }

    const pages = await readPages(admin);

    expect(pages.at(-1).match(/Hall 3/g)).toHaveLength(31);
});

test('keeps the hours of a project that the worker has left, without its name', async () => {
    const { admin, worker, project } = await createSite(server);
    await recordEntry(worker, project, WORKDAY);
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

    expect(await readRows(worker)).toMatchObject([{ Project: 'Former project', 'Net hours': '8.25' }]);
});

test.each([{ to: '2026-09-30' }, { from: '1 October' }])('answers 400 to the period %j', async (query) => {
    const { admin } = await createSite(server);

    const response = await requestTimesheet(admin, 'csv', query);

    expect(response.status).toBe(400);
});
