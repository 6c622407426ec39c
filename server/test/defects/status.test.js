import { createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { advanceDefect, createSiteWithDefect, listEvents, submitStatus } from './defectFixtures.js';

const server = setUpTestServer();

test.each([
    ['worker', 'open', 'in_progress', 200],
    ['worker', 'in_progress', 'ready_for_check', 200],
    ['lead', 'ready_for_check', 'closed', 200],
    ['lead', 'ready_for_check', 'open', 200],
    ['admin', 'closed', 'open', 200],
    ['creator', 'open', 'in_progress', 403],
    ['worker', 'ready_for_check', 'closed', 403],
    ['worker', 'closed', 'open', 403],
    ['lead', 'open', 'ready_for_check', 409],
    ['lead', 'open', 'closed', 409],
    ['lead', 'in_progress', 'open', 409],
    ['worker', 'closed', 'ready_for_check', 409],
])('answers the %s who moves a defect from %s to %s with %i', async (userName, fromStatus, toStatus, expected) => {
    const site = await createSiteWithDefect(server, { status: fromStatus });

    const result = await submitStatus(site[userName], site.defect, toStatus);

    expect(result.status).toBe(expected);
    expect(await site.lead.listRecords('/defects')).toMatchObject([
        { status: expected === 200 ? toStatus : fromStatus },
    ]);
});

test('treats a lead as a worker in a project that they do not lead', async () => {
    const { admin, project, defect } = await createSiteWithDefect(server, { status: 'ready_for_check' });
    const otherLead = await createUser(admin, { role: 'lead' });
    await admin.updateRecord('projects', project.id, { addMemberIds: [otherLead.id] });

    expect(await submitStatus(otherLead, defect, 'closed')).toMatchObject({ status: 403 });
});

test('answers 404 to a user outside the project', async () => {
    const { admin, defect } = await createSiteWithDefect(server);

    expect(await submitStatus(await createUser(admin), defect, 'in_progress')).toMatchObject({ status: 404 });
});

test('records a status change with its author', async () => {
    const { worker, defect } = await createSiteWithDefect(server);

    await submitStatus(worker, defect, 'in_progress');

    expect(await listEvents(worker, 'status')).toMatchObject([
        { defectId: defect.id, userId: worker.id, changes: { status: { from: 'open', to: 'in_progress' } } },
    ]);
});

test('accepts the current status as a target without a second event', async () => {
    const { worker, defect } = await createSiteWithDefect(server, { status: 'in_progress' });

    expect(await submitStatus(worker, defect, 'in_progress')).toMatchObject({ status: 200 });
    expect(await listEvents(worker, 'status')).toHaveLength(1);
});

test('increments reopenCount when a defect is reopened', async () => {
    const { lead, defect } = await createSiteWithDefect(server, { status: 'closed' });

    const { record } = await submitStatus(lead, defect, 'open');

    expect(record).toMatchObject({ status: 'open', reopenCount: 1 });
});

test('refuses to close a second repair with the reopenCount of the first', async () => {
    const { admin, lead, worker, defect } = await createSiteWithDefect(server, { status: 'ready_for_check' });
    const { record: reopenedDefect } = await submitStatus(lead, defect, 'open');
    await advanceDefect(worker, reopenedDefect, 'ready_for_check');

    expect(await submitStatus(admin, defect, 'closed', 0)).toMatchObject({
        status: 409,
        error: { code: 'status_conflict', details: { status: 'ready_for_check', reopenCount: 1 } },
    });
});

test('ignores a reopenCount that comes without a status', async () => {
    const { lead, defect } = await createSiteWithDefect(server);

    expect(await lead.updateRecord('defects', defect.id, { reopenCount: 7 })).toMatchObject({ reopenCount: 0 });
});

test('discards the edits of an item whose status change is refused', async () => {
    const { lead, defect } = await createSiteWithDefect(server);

    await lead.submitUpdate('defects', defect.id, { title: 'Loose tiles', status: 'closed', reopenCount: 0 });

    expect(await lead.listRecords('/defects')).toMatchObject([{ title: defect.title }]);
    expect(await listEvents(lead, 'edited')).toEqual([]);
});
