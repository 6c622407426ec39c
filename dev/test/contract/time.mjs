import { createSite } from '@chalkline/server/test/support/fixtures.js';
import { getTimestamp } from '@chalkline/server/test/timeEntries/entryFixtures.js';
import {
    APPROVAL,
    buildCorrectionPayload,
    buildMissingPayload,
    createAbsenceGroup,
    createEntry,
    createRequest,
    submitReview,
} from '@chalkline/server/test/timeRequests/requestFixtures.js';

export function testTime(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    const submitClockIn = (time) =>
        worker.submitCreate('timeEntries', { projectId: project.id, clockIn: getTimestamp(time) });

    test('a user has at most one open entry', async () => {
        await submitClockIn('07:00');

        expect((await submitClockIn('08:00')).error.code).toBe('already_clocked_in');
    });

    test('a clock-in cannot lie within another entry', async () => {
        const { id } = await createEntry(worker, project, '07:00', '12:00');

        expect((await submitClockIn('11:00')).error).toMatchObject({ code: 'overlap', details: { entryId: id } });
    });

    test('a clock-out is shortened to the start of the next entry', async () => {
        await createEntry(worker, project, '12:00', '15:00');
        const { record } = await submitClockIn('07:00');

        const entry = await worker.updateRecord('timeEntries', record.id, { clockOut: getTimestamp('13:00') });

        expect(entry.clockOut).toBe(getTimestamp('12:00'));
    });

    test('an approved correction changes its entry', async () => {
        const entry = await createEntry(worker, project, '08:00', '15:00');
        const request = await createRequest(worker, buildCorrectionPayload(entry));

        await submitReview(lead, request, APPROVAL);

        expect(await worker.listRecords('/time-entries')).toMatchObject([
            { id: entry.id, clockIn: request.proposedStart },
        ]);
    });

    test('a request that overlaps an entry cannot be approved', async () => {
        await createEntry(worker, project, '08:00', '15:00');
        const request = await createRequest(worker, buildMissingPayload(project));

        expect((await submitReview(lead, request, APPROVAL)).error.code).toBe('overlap');
    });

    test('a lead cannot approve their own request', async () => {
        const request = await createRequest(lead, buildMissingPayload(project));

        expect((await submitReview(lead, request, APPROVAL)).status).toBe(403);
    });

    test('the days of one absence give one notification', async () => {
        for (const request of await createAbsenceGroup(worker, project)) {
            await submitReview(lead, request, APPROVAL);
        }

        expect(await worker.listRecords('/notifications')).toMatchObject([{ type: 'time_request_approved' }]);
    });

    test('a former member can request missing time', async () => {
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        expect((await worker.submitCreate('timeRequests', buildMissingPayload(project))).status).toBe(200);
    });

    test('a user withdraws their pending request', async () => {
        const { id } = await createRequest(worker, buildMissingPayload(project));

        await worker.submitDelete('timeRequests', id);

        expect(await lead.listRecords('/time-requests')).toEqual([]);
    });
}
