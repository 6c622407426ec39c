import { sendOverdueReminders } from '../../src/features/defects/overdueJob.js';
import { createAdmin, createDefect } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createSiteWithDefect, listNotifications, submitComment, submitStatus } from './defectFixtures.js';

const server = setUpTestServer();

/** Names each user of `site` once per notification of `type` that they have. */
async function listRecipients(site, type) {
    const recipients = [];
    for (const name of ['admin', 'lead', 'worker', 'creator']) {
        recipients.push(...(await listNotifications(site[name], type)).map(() => name));
    }
    return recipients;
}

test('names the defect and the actor in an assignment', async () => {
    const { worker, creator, defect } = await createSiteWithDefect(server);

    expect(await listNotifications(worker, 'defect_assigned')).toMatchObject([
        {
            params: { number: 1, title: defect.title, actorId: creator.id },
            target: { collection: 'defects', id: defect.id },
        },
    ]);
});

test('notifies an added responsible user, and the existing one no second time', async () => {
    const site = await createSiteWithDefect(server);

    await site.lead.updateRecord('defects', site.defect.id, { responsibleIds: [site.worker.id, site.creator.id] });

    expect(await listRecipients(site, 'defect_assigned')).toEqual(['worker', 'creator']);
});

test('notifies the responsible users and the creator of a comment', async () => {
    const site = await createSiteWithDefect(server);

    await submitComment(site.lead, site.defect, { text: 'Tiles ordered.' });

    expect(await listRecipients(site, 'defect_commented')).toEqual(['worker', 'creator']);
});

test('notifies an earlier commenter of the reply, but not its author', async () => {
    const site = await createSiteWithDefect(server);
    await submitComment(site.lead, site.defect, { text: 'Are the tiles ordered?' });

    await submitComment(site.worker, site.defect, { text: 'Yes.' });

    expect(await listRecipients(site, 'defect_commented')).toEqual(['lead', 'worker', 'creator', 'creator']);
});

test('notifies the lead when a defect is ready for check', async () => {
    const site = await createSiteWithDefect(server, { status: 'in_progress' });

    await submitStatus(site.worker, site.defect, 'ready_for_check');

    expect(await listRecipients(site, 'defect_ready_for_check')).toEqual(['lead']);
});

test('notifies the responsible users when a defect is reopened', async () => {
    const site = await createSiteWithDefect(server, { status: 'closed' });

    await submitStatus(site.lead, site.defect, 'open');

    expect(await listRecipients(site, 'defect_reopened')).toEqual(['worker']);
});

describe('overdue reminders', () => {
    const DUE_DATE = '2027-03-15';
    const BERLIN_MIDNIGHT = '2027-03-15T23:00:00Z';
    const runJob = (timestamp) => sendOverdueReminders(server.context, new Date(timestamp));

    test('sends none on the due date', async () => {
        const site = await createSiteWithDefect(server, { dueDate: DUE_DATE });

        await runJob('2027-03-15T22:59:00Z');

        expect(await listRecipients(site, 'defect_overdue')).toEqual([]);
    });

    test('sends one to each responsible user, however often the job runs', async () => {
        const site = await createSiteWithDefect(server, { dueDate: DUE_DATE });

        await Promise.all([runJob(BERLIN_MIDNIGHT), runJob(BERLIN_MIDNIGHT)]);
        await runJob('2027-03-20T10:00:00Z');

        expect(await listRecipients(site, 'defect_overdue')).toEqual(['worker']);
    });

    test('uses the time zone of each organization', async () => {
        const berlinSite = await createSiteWithDefect(server, { dueDate: DUE_DATE });
        const newYorkAdmin = await createAdmin(server, { timeZone: 'America/New_York' });
        const project = await newYorkAdmin.createRecord('projects', { name: 'Pier 9' });
        await createDefect(newYorkAdmin, project, { dueDate: DUE_DATE });

        await runJob(BERLIN_MIDNIGHT);

        expect(await listRecipients(berlinSite, 'defect_overdue')).toEqual(['worker']);
        expect(await listNotifications(newYorkAdmin, 'defect_overdue')).toEqual([]);
    });

    test('sends another when a new due date passes', async () => {
        const site = await createSiteWithDefect(server, { dueDate: DUE_DATE });
        await runJob(BERLIN_MIDNIGHT);
        await site.lead.updateRecord('defects', site.defect.id, { dueDate: '2027-03-18' });

        await runJob('2027-03-19T10:00:00Z');

        expect(await listRecipients(site, 'defect_overdue')).toEqual(['worker', 'worker']);
    });

    test('sends none for a closed defect', async () => {
        const site = await createSiteWithDefect(server, { dueDate: DUE_DATE, status: 'closed' });

        await runJob(BERLIN_MIDNIGHT);

        expect(await listRecipients(site, 'defect_overdue')).toEqual([]);
    });
});
