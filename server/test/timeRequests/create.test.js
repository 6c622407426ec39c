import { createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { getTimestamp } from '../timeEntries/entryFixtures.js';
import {
    APPROVAL,
    buildAbsencePayload,
    buildCorrectionPayload,
    buildMissingPayload,
    buildRange,
    createEntry,
    createRequest,
    submitReview,
} from './requestFixtures.js';

const FUTURE_RANGE = { proposedStart: '2999-01-07T07:00:00.000Z', proposedEnd: '2999-01-07T15:00:00.000Z' };

const server = setUpTestServer();

test.each([
    ['an end before the start', buildRange('15:30', '07:00'), { proposedEnd: 'end_before_start' }],
    ['an end equal to the start', buildRange('07:00', '07:00'), { proposedEnd: 'end_before_start' }],
    ['a span over 24 h', { proposedEnd: '2025-10-07T07:01:00Z' }, { proposedEnd: 'span_too_long' }],
    ['work in the future', FUTURE_RANGE, { proposedStart: 'in_future' }],
    ['a malformed start', { proposedStart: 'Monday' }, { proposedStart: 'invalid' }],
    ['a missing entry without a project', { projectId: null }, { projectId: 'required' }],
    ['a correction without an entry', { type: 'correction' }, { entryId: 'required' }],
    ['an absence without its type', { type: 'absence' }, { absenceType: 'required' }],
    ['a reason over 4,000 characters', { reason: 'x'.repeat(4001) }, { reason: 'too_long' }],
])('refuses %s', async (_name, values, expectedFields) => {
    const { worker, project } = await createSite(server);

    const result = await worker.submitCreate('timeRequests', { ...buildMissingPayload(project), ...values });

    expect(result).toMatchObject({ status: 422, error: { details: { fields: expectedFields } } });
});

test('accepts a span of exactly 24 h', async () => {
    const { worker, project } = await createSite(server);
    const range = { proposedStart: '2025-10-06T07:00:00Z', proposedEnd: '2025-10-07T07:00:00Z' };

    const result = await worker.submitCreate('timeRequests', buildMissingPayload(project, range));

    expect(result.status).toBe(200);
});

test('ignores a status, author and reviewer that the client sends', async () => {
    const { lead, worker, project } = await createSite(server);

    const request = await createRequest(worker, {
        ...buildMissingPayload(project),
        ...APPROVAL,
        userId: lead.id,
        reviewerId: lead.id,
    });

    expect(request).toMatchObject({ status: 'pending', userId: worker.id, reviewerId: null });
});

test("takes a correction's project and previous times from its entry", async () => {
    const { admin, worker, project } = await createSite(server);
    const otherProject = await admin.createRecord('projects', { name: 'Depot', memberIds: [worker.id] });
    const entry = await createEntry(worker, project, '07:45', '15:00');

    const request = await createRequest(worker, { ...buildCorrectionPayload(entry), projectId: otherProject.id });

    expect(request).toMatchObject({
        projectId: project.id,
        previousStart: getTimestamp('07:45'),
        previousEnd: getTimestamp('15:00'),
    });
});

test('accepts the correction of an absence in the future', async () => {
    const { admin, worker } = await createSite(server);
    await submitReview(admin, await createRequest(worker, buildAbsencePayload(FUTURE_RANGE)), APPROVAL);
    const [entry] = await worker.listRecords('/time-entries');
    const halfDay = { ...FUTURE_RANGE, proposedEnd: '2999-01-07T11:00:00.000Z' };

    const result = await worker.submitCreate('timeRequests', buildCorrectionPayload(entry, halfDay));

    expect(result.status).toBe(200);
});

test('refuses a missing entry to a user who never was a member', async () => {
    const { admin, project } = await createSite(server);
    const nonMember = await createUser(admin);

    const result = await nonMember.submitCreate('timeRequests', buildMissingPayload(project));

    expect(result.status).toBe(404);
});

describe('a former member', () => {
    async function createSiteWithFormerMember() {
        const site = await createSite(server);
        const entry = await createEntry(site.worker, site.project, '16:00', '18:00');
        await site.admin.updateRecord('projects', site.project.id, { removeMemberIds: [site.worker.id] });
        return { ...site, entry };
    }

    test('can request a missing entry', async () => {
        const { worker, project } = await createSiteWithFormerMember();

        expect((await worker.submitCreate('timeRequests', buildMissingPayload(project))).status).toBe(200);
    });

    test('can request a correction', async () => {
        const { worker, entry } = await createSiteWithFormerMember();

        expect((await worker.submitCreate('timeRequests', buildCorrectionPayload(entry))).status).toBe(200);
    });

    test('cannot request an absence on the project', async () => {
        const { worker, project } = await createSiteWithFormerMember();

        const result = await worker.submitCreate('timeRequests', buildAbsencePayload({ projectId: project.id }));

        expect(result.status).toBe(404);
    });

    test('is notified of the decision', async () => {
        const { lead, worker, project } = await createSiteWithFormerMember();

        await submitReview(lead, await createRequest(worker, buildMissingPayload(project)), APPROVAL);

        expect(await worker.listRecords('/notifications')).toMatchObject([{ type: 'time_request_approved' }]);
    });
});
