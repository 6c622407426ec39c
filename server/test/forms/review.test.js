import { createSiteWithTemplate, createSubmission } from '../support/formFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reviewComment: 'The volume is missing.' };
const ANSWERS = { notes: 'Slab poured.' };

const server = setUpTestServer();

async function createSiteWithSubmission() {
    const site = await createSiteWithTemplate(server);
    return { ...site, submission: await createSubmission(site.worker, site, { values: ANSWERS }) };
}

test.each([APPROVAL, REJECTION])('records who $status a form, and when', async (decision) => {
    const { lead, submission } = await createSiteWithSubmission();

    const record = await lead.updateRecord('submissions', submission.id, decision);

    expect(record).toMatchObject({ ...decision, reviewerId: lead.id, reviewedAt: expect.any(String) });
});

test.each([APPROVAL, REJECTION])('notifies the author that their form was $status', async (decision) => {
    const { lead, worker, submission } = await createSiteWithSubmission();

    await lead.updateRecord('submissions', submission.id, decision);

    expect(await worker.listRecords('/notifications')).toMatchObject([
        {
            type: `submission_${decision.status}`,
            params: { title: 'Pour record', actorId: lead.id },
            target: { collection: 'submissions', id: submission.id },
        },
    ]);
});

test('notifies an author who has left the project', async () => {
    const { admin, lead, worker, project, submission } = await createSiteWithSubmission();
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

    await lead.updateRecord('submissions', submission.id, APPROVAL);

    expect(await worker.listRecords('/notifications')).toMatchObject([{ type: 'submission_approved' }]);
});

test('refuses a rejection with a blank comment', async () => {
    const { lead, submission } = await createSiteWithSubmission();

    const result = await lead.submitUpdate('submissions', submission.id, { ...REJECTION, reviewComment: ' ' });

    expect(result).toMatchObject({ status: 422, error: { details: { fields: { reviewComment: 'required' } } } });
});

test('refuses a second review and names the first decision', async () => {
    const { admin, lead, submission } = await createSiteWithSubmission();
    await lead.updateRecord('submissions', submission.id, REJECTION);

    expect(await admin.submitUpdate('submissions', submission.id, APPROVAL)).toMatchObject({
        status: 409,
        error: { code: 'already_reviewed', details: { status: 'rejected' } },
    });
});

test('applies one of two simultaneous reviews', async () => {
    const { admin, lead, worker, submission } = await createSiteWithSubmission();

    const results = await Promise.all([
        lead.submitUpdate('submissions', submission.id, REJECTION),
        admin.submitUpdate('submissions', submission.id, APPROVAL),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await worker.listRecords('/notifications')).toHaveLength(1);
});

test('refuses to set a reviewed form back to submitted', async () => {
    const { admin, submission } = await createSiteWithSubmission();
    await admin.updateRecord('submissions', submission.id, APPROVAL);

    expect((await admin.submitUpdate('submissions', submission.id, { status: 'submitted' })).status).toBe(422);
});

test('refuses new answers from the author', async () => {
    const { worker, submission } = await createSiteWithSubmission();

    const result = await worker.submitUpdate('submissions', submission.id, { values: { notes: 'Changed' } });

    expect(result.status).toBe(403);
});

test('ignores new answers in a review', async () => {
    const { admin, submission } = await createSiteWithSubmission();

    const record = await admin.updateRecord('submissions', submission.id, {
        ...APPROVAL,
        values: { notes: 'Changed' },
    });

    expect(record.values).toEqual(ANSWERS);
});
