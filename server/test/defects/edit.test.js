import { randomUUID } from 'node:crypto';
import { createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createSiteWithDefect, listEvents } from './defectFixtures.js';

const server = setUpTestServer();

function addMinutes(timestamp, minuteCount) {
    return new Date(Date.parse(timestamp) + minuteCount * 60_000).toISOString();
}

test.each([
    ['creator', 'open', 200],
    ['creator', 'in_progress', 403],
    ['worker', 'open', 403],
    ['lead', 'ready_for_check', 200],
    ['admin', 'in_progress', 200],
    ['admin', 'closed', 403],
])('answers the %s who edits a defect that is %s with %i', async (userName, status, expected) => {
    const site = await createSiteWithDefect(server, { status });

    const result = await site[userName].submitUpdate('defects', site.defect.id, { title: 'Loose tiles' });

    expect(result.status).toBe(expected);
});

test.each([
    ['creator', 'open', 403],
    ['lead', 'in_progress', 200],
    ['lead', 'closed', 403],
])('answers the %s who reassigns a defect that is %s with %i', async (userName, status, expected) => {
    const site = await createSiteWithDefect(server, { status });

    const result = await site[userName].submitUpdate('defects', site.defect.id, { responsibleIds: [site.lead.id] });

    expect(result.status).toBe(expected);
});

test('refuses a reassignment to a user outside the project', async () => {
    const { admin, defect } = await createSiteWithDefect(server);

    const result = await admin.submitUpdate('defects', defect.id, { responsibleIds: [(await createUser(admin)).id] });

    expect(result.error.details.fields).toEqual({ responsibleIds: 'not_a_member' });
});

test('refuses a pin on an unknown plan', async () => {
    const { lead, defect } = await createSiteWithDefect(server);

    const result = await lead.submitUpdate('defects', defect.id, { pin: { planId: randomUUID(), x: 0.5, y: 0.5 } });

    expect(result.error.details.fields).toEqual({ pin: 'unknown_plan' });
});

test('refuses to delete a defect', async () => {
    const { admin, defect } = await createSiteWithDefect(server);

    expect(await admin.submitDelete('defects', defect.id)).toMatchObject({ status: 403 });
});

test('records only the changed fields of an edit', async () => {
    const { lead, defect } = await createSiteWithDefect(server);

    await lead.updateRecord('defects', defect.id, { title: defect.title, priority: 'high', dueDate: '2027-03-15' });

    expect((await listEvents(lead, 'edited')).map((event) => event.changes)).toEqual([
        { priority: { from: 'medium', to: 'high' }, dueDate: { from: null, to: '2027-03-15' } },
    ]);
});

test('records a reassignment as an event of its own', async () => {
    const { lead, worker, defect } = await createSiteWithDefect(server);

    await lead.updateRecord('defects', defect.id, { priority: 'high', responsibleIds: [lead.id] });

    expect((await listEvents(lead, 'assigned')).map((event) => event.changes)).toEqual([
        { responsibleIds: { from: [worker.id], to: [lead.id] } },
    ]);
});

describe('last write wins', () => {
    test('applies an older edit only to the fields that no newer edit has set', async () => {
        const { lead, creator, defect } = await createSiteWithDefect(server);
        await lead.updateRecord('defects', defect.id, { title: 'Newer title' });

        const { record } = await creator.submitUpdate(
            'defects',
            defect.id,
            { title: 'Older title', priority: 'high' },
            { updatedAt: defect.createdAt },
        );

        expect(record).toMatchObject({ title: 'Newer title', priority: 'high' });
    });

    test('records no event for an edit that lost', async () => {
        const { lead, creator, defect } = await createSiteWithDefect(server);
        await lead.updateRecord('defects', defect.id, { title: 'Newer title' });

        await creator.submitUpdate('defects', defect.id, { title: 'Older title' }, { updatedAt: defect.createdAt });

        expect(await listEvents(lead, 'edited')).toMatchObject([{ userId: lead.id }]);
    });

    test('lets the lead overwrite the edit of a phone that is 3 hours fast', async () => {
        const { lead, creator, defect } = await createSiteWithDefect(server);
        await creator.submitUpdate(
            'defects',
            defect.id,
            { title: 'Fast phone' },
            { updatedAt: addMinutes(defect.createdAt, 180) },
        );

        const { record } = await lead.submitUpdate(
            'defects',
            defect.id,
            { title: 'Lead' },
            { updatedAt: addMinutes(defect.createdAt, 5) },
        );

        expect(record.title).toBe('Lead');
    });

    test('keeps an offline reassignment although the creator has since repeated the old responsibleIds', async () => {
        const { lead, creator, defect } = await createSiteWithDefect(server);
        await creator.updateRecord('defects', defect.id, {
            title: 'Loose tiles',
            responsibleIds: defect.responsibleIds,
        });

        const { record } = await lead.submitUpdate(
            'defects',
            defect.id,
            { responsibleIds: [lead.id] },
            { updatedAt: defect.createdAt },
        );

        expect(record.responsibleIds).toEqual([lead.id]);
    });
});
