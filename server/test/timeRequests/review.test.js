import { addDaysToDate, getInstant } from '@chalkline/domain/dates';
import { getWeek } from '@chalkline/domain/periods';
import { listDailyTotals, sumEntries } from '@chalkline/domain/timeTotals';
import { buildItem } from '../support/apiUser.js';
import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createClosedEntry, getTimestamp } from '../timeEntries/entryFixtures.js';
import {
    APPROVAL,
    buildAbsencePayload,
    buildCorrectionPayload,
    buildMissingPayload,
    buildRange,
    createAbsenceGroup,
    createEntry,
    createRequest,
    REJECTION,
    submitReview,
} from './requestFixtures.js';

const TIME_ZONE = 'Europe/Berlin';

const server = setUpTestServer();

let admin, lead, worker, project;

beforeEach(async () => {
    ({ admin, lead, worker, project } = await createSite(server));
});

async function approveNewRequest(payload) {
    return submitReview(lead, await createRequest(worker, payload), APPROVAL);
}

const listEntries = () => worker.listRecords('/time-entries');

describe('approving a correction', () => {
    test('gives the entry the new times and the source "request"', async () => {
        const entry = await createEntry(worker, project, '07:45', '15:00');

        await approveNewRequest(buildCorrectionPayload(entry, buildRange('07:00', '15:30')));

        expect(await listEntries()).toMatchObject([
            { id: entry.id, clockIn: getTimestamp('07:00'), clockOut: getTimestamp('15:30'), source: 'request' },
        ]);
    });

    test('keeps the times that the entry had just before the approval', async () => {
        const entry = await createEntry(worker, project, '07:45', '15:00');
        const request = await createRequest(worker, buildCorrectionPayload(entry));
        await approveNewRequest(buildCorrectionPayload(entry, buildRange('07:30', '15:10')));

        const { record } = await submitReview(lead, request, APPROVAL);

        expect(record).toMatchObject({ previousStart: getTimestamp('07:30'), previousEnd: getTimestamp('15:10') });
    });

    test('drops the breaks outside the new range', async () => {
        const morningBreak = { startsAt: getTimestamp('09:00'), endsAt: getTimestamp('09:15') };
        const lunchBreak = { startsAt: getTimestamp('12:00'), endsAt: getTimestamp('12:30') };
        const entry = await createClosedEntry(worker, project, {
            clockIn: getTimestamp('07:00'),
            clockOut: getTimestamp('15:30'),
            breaks: [morningBreak, lunchBreak],
        });

        await approveNewRequest(buildCorrectionPayload(entry, buildRange('07:00', '11:00')));

        expect(await listEntries()).toMatchObject([{ breaks: [morningBreak] }]);
    });

    test('closes an open entry', async () => {
        const entry = await worker.createRecord('timeEntries', {
            projectId: project.id,
            clockIn: getTimestamp('07:45'),
        });

        await approveNewRequest(buildCorrectionPayload(entry, buildRange('07:00', '15:30')));

        expect(await listEntries()).toMatchObject([{ clockOut: getTimestamp('15:30') }]);
    });
});

test('approving a missing entry adds a work entry, which the request names', async () => {
    const { record } = await approveNewRequest(buildMissingPayload(project));

    expect(await listEntries()).toMatchObject([
        { id: record.entryId, userId: worker.id, projectId: project.id, kind: 'work', source: 'request' },
    ]);
});

test('approving an absence adds an entry of its type', async () => {
    await approveNewRequest(buildAbsencePayload({ projectId: project.id, absenceType: 'sick' }));

    expect(await listEntries()).toMatchObject([{ kind: 'absence', absenceType: 'sick', source: 'request' }]);
});

describe('with an entry of 07:00–12:00', () => {
    let entry;

    beforeEach(async () => {
        entry = await createEntry(worker, project, '07:00', '12:00');
    });

    test('approves 12:00–15:30, which only touches it', async () => {
        const result = await approveNewRequest(buildMissingPayload(project, buildRange('12:00', '15:30')));

        expect(result.status).toBe(200);
    });

    test('refuses to approve 11:00–13:00, and names the overlap', async () => {
        const result = await approveNewRequest(buildMissingPayload(project, buildRange('11:00', '13:00')));

        expect(result).toMatchObject({
            status: 409,
            error: {
                code: 'overlap',
                details: { entryId: entry.id, clockIn: entry.clockIn, clockOut: entry.clockOut },
            },
        });
    });

    test('leaves a request pending after its approval was refused', async () => {
        await approveNewRequest(buildMissingPayload(project, buildRange('11:00', '13:00')));

        expect(await worker.listRecords('/time-requests')).toMatchObject([{ status: 'pending' }]);
    });

    test('approves its correction to 06:30–12:00 next to an entry from 12:00', async () => {
        await approveNewRequest(buildMissingPayload(project, buildRange('12:00', '15:30')));

        const result = await approveNewRequest(buildCorrectionPayload(entry, buildRange('06:30', '12:00')));

        expect(result.status).toBe(200);
    });

    test('approves an absence at the same time', async () => {
        const result = await approveNewRequest(buildAbsencePayload({ projectId: project.id }));

        expect(result.status).toBe(200);
    });
});

test('does not name an overlapping entry that the lead cannot see', async () => {
    const otherProject = await admin.createRecord('projects', { name: 'Depot', memberIds: [worker.id] });
    await createEntry(worker, otherProject, '07:00', '12:00');

    const { error } = await approveNewRequest(buildMissingPayload(project, buildRange('11:00', '13:00')));

    expect([error.code, error.details]).toEqual(['overlap', {}]);
});

describe('22:00–06:00 in Berlin', () => {
    // Unlike work, an absence is valid on either side of today.
    function approveNight(date) {
        const proposedStart = getInstant(date, '22:00', TIME_ZONE);
        const proposedEnd = getInstant(addDaysToDate(date, 1), '06:00', TIME_ZONE);
        return approveNewRequest(buildAbsencePayload({ projectId: project.id, proposedStart, proposedEnd }));
    }

    test.each([
        ['2026-10-24', 9],
        ['2027-03-27', 7],
    ])('from %s counts %i h', async (date, expectedHours) => {
        await approveNight(date);

        expect(sumEntries(await listEntries()).absenceMinutes).toBe(expectedHours * 60);
    });

    test('from Sunday 3 January 2027 counts 8 h once, in week 53', async () => {
        await approveNight('2027-01-03');
        const entries = await listEntries();

        const totals = ['2027-01-03', '2027-01-04']
            .map(getWeek)
            .flatMap((week) =>
                listDailyTotals(entries, week, { timeZone: TIME_ZONE }).map((day) => [
                    week.weekNumber,
                    day.absenceMinutes,
                ]),
            );

        expect(totals.filter(([, minutes]) => minutes > 0)).toEqual([[53, 480]]);
    });
});

describe('a decision', () => {
    let request;

    beforeEach(async () => {
        request = await createRequest(worker, buildMissingPayload(project));
    });

    test('applies once when two reviewers approve in parallel', async () => {
        const results = await Promise.all([lead, admin].map((user) => submitReview(user, request, APPROVAL)));

        expect(results.map(({ error }) => error?.code ?? 'accepted').sort()).toEqual(['accepted', 'already_reviewed']);
        expect(await listEntries()).toHaveLength(1);
        expect(await worker.listRecords('/notifications')).toHaveLength(1);
    });

    test('applies once when its Outbox item is posted five times in parallel', async () => {
        const item = buildItem('update', 'timeRequests', request.id, APPROVAL);

        const results = await Promise.all(Array.from({ length: 5 }, () => lead.submitItems([item])));

        expect(results.flat().map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
        expect(await listEntries()).toHaveLength(1);
    });

    test('is final', async () => {
        await submitReview(lead, request, REJECTION);

        const result = await submitReview(admin, request, APPROVAL);

        expect(result).toMatchObject({
            status: 409,
            error: { code: 'already_reviewed', details: { status: 'rejected' } },
        });
    });

    test('cannot change the requested times', async () => {
        await submitReview(lead, request, { ...APPROVAL, ...buildRange('09:00', '10:00') });

        expect(await listEntries()).toMatchObject([{ clockIn: request.proposedStart, clockOut: request.proposedEnd }]);
    });

    test.each([undefined, '  '])('to reject is refused with the comment %p', async (reviewComment) => {
        const result = await submitReview(lead, request, { status: 'rejected', reviewComment });

        expect(result).toMatchObject({ status: 422, error: { details: { fields: { reviewComment: 'required' } } } });
    });

    test('to reject adds no entry', async () => {
        await submitReview(lead, request, REJECTION);

        expect(await listEntries()).toEqual([]);
    });

    test('shows its reviewer and comment to the author', async () => {
        await submitReview(lead, request, REJECTION);

        expect(await worker.listRecords('/time-requests')).toMatchObject([{ ...REJECTION, reviewerId: lead.id }]);
    });

    test.each([APPROVAL, REJECTION])('notifies the author that the request is $status', async (review) => {
        await submitReview(lead, request, review);

        expect(await worker.listRecords('/notifications')).toMatchObject([
            {
                type: `time_request_${review.status}`,
                target: { collection: 'timeRequests', id: request.id },
                params: { actorId: lead.id, requestType: 'missing', startsAt: request.proposedStart },
            },
        ]);
    });
});

test('notifies once for all days of an absence', async () => {
    const requests = await createAbsenceGroup(worker, project);

    await lead.submitItems(requests.map(({ id }) => buildItem('update', 'timeRequests', id, APPROVAL)));

    expect(await listEntries()).toHaveLength(3);
    expect(await worker.listRecords('/notifications')).toHaveLength(1);
});

test('gives an approved missing entry its proposed break', async () => {
    const proposedBreaks = [{ startsAt: getTimestamp('12:00'), endsAt: getTimestamp('12:30') }];

    await approveNewRequest({ ...buildMissingPayload(project), proposedBreaks });

    expect(sumEntries(await listEntries()).workMinutes).toBe(8 * 60);
});
