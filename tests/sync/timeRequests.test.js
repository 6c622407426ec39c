import { randomUUID } from 'node:crypto';
import { saveTimeRequests, withdrawTimeRequests } from '@chalkline/mobile/src/hooks/timeRequestWrites';
import { countApprovals, listApprovals } from '@chalkline/mobile/src/storage/queries/approvals';
import { listUserRequestGroups } from '@chalkline/mobile/src/storage/queries/timeRequests';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { createClosedEntry, getTimestamp } from '@chalkline/server/test/timeEntries/entryFixtures';
import {
    APPROVAL,
    buildAbsencePayload,
    buildMissingPayload,
    buildRange,
    createAbsenceGroup,
    createRequest,
    submitReview,
} from '@chalkline/server/test/timeRequests/requestFixtures';
import { createSignedInPhone } from '../support/phone';
import { server } from '../support/server';

async function saveRequest(phone, payload, id = randomUUID()) {
    await saveTimeRequests(phone.getWorkspace(), { id, payloads: [payload], createId: randomUUID });
    await phone.waitUntilIdle();
    return { id };
}

function listGroups(phone) {
    const workspace = phone.getWorkspace();
    return listUserRequestGroups(workspace, { userId: workspace.userId, limit: 40 });
}

async function readApprovals(user, params) {
    const workspace = (await createSignedInPhone(user)).getWorkspace();
    const reviewer = { userId: user.id, isAdmin: user.role === 'admin' };
    const approvals = await listApprovals(workspace, { ...reviewer, kind: 'all', limit: 40, ...params });
    return { approvals, ids: approvals.map(({ id }) => id), count: await countApprovals(workspace.records, reviewer) };
}

describe('saving a request', () => {
    test('twice creates it once', async () => {
        const { worker, project } = await createSite(server);
        const phone = await createSignedInPhone(worker);
        const { id } = await saveRequest(phone, buildMissingPayload(project));

        await saveRequest(phone, buildMissingPayload(project), id);

        expect(await worker.listRecords('/time-requests')).toHaveLength(1);
        expect(phone.listUnsentChanges()).toEqual([]);
    });

    test('from 12:00 makes it touch an entry that ends at 12:00:42', async () => {
        const { worker, project } = await createSite(server);
        const clockOut = '2025-10-06T12:00:42.000Z';
        await createClosedEntry(worker, project, { clockIn: getTimestamp('07:00'), clockOut });
        const phone = await createSignedInPhone(worker);

        await saveRequest(phone, buildMissingPayload(project, buildRange('12:00', '15:30')));

        expect(await worker.listRecords('/time-requests')).toMatchObject([{ proposedStart: clockOut }]);
    });
});

describe('withdrawing a request', () => {
    test('that is still unsent leaves nothing on the server', async () => {
        const { worker, project } = await createSite(server);
        const phone = await createSignedInPhone(worker);
        phone.setOnline(false);
        const request = await saveRequest(phone, buildMissingPayload(project));

        await withdrawTimeRequests(phone.getWorkspace(), [request]);
        phone.setOnline(true);
        await phone.syncNow();

        expect(await worker.listRecords('/time-requests')).toEqual([]);
        expect(phone.listUnsentChanges()).toEqual([]);
    });

    test('that the server refused leaves nothing on the phone', async () => {
        const { worker } = await createSite(server);
        const phone = await createSignedInPhone(worker);
        const request = await saveRequest(phone, buildMissingPayload({ id: randomUUID() }));
        expect(phone.listUnsentChanges()).toMatchObject([{ error: { code: 'not_found' } }]);

        await withdrawTimeRequests(phone.getWorkspace(), [request]);

        expect(await listGroups(phone)).toEqual([]);
        expect(phone.listUnsentChanges()).toEqual([]);
    });
});

test('lists the pending days of a partly decided absence apart from, and before, the decided ones', async () => {
    const { lead, worker, project } = await createSite(server);
    const [firstDay] = await createAbsenceGroup(worker, project);
    await submitReview(lead, firstDay, APPROVAL);

    const groups = await listGroups(await createSignedInPhone(worker));

    expect(groups.map(({ requests }) => requests.map(({ status }) => status))).toEqual([
        ['pending', 'pending'],
        ['approved'],
    ]);
});

describe('approvals', () => {
    test.each([
        ['admin', ['workerRequest', 'leadRequest', 'officeRequest']],
        ['lead', ['workerRequest']],
        ['worker', []],
    ])('hold only what the %s can decide, oldest first', async (role, expectedNames) => {
        const site = await createSite(server);
        const { lead, worker, project } = site;
        await submitReview(lead, await createRequest(worker, buildMissingPayload(project)), APPROVAL);
        const requests = {
            workerRequest: await createRequest(worker, buildMissingPayload(project)),
            leadRequest: await createRequest(lead, buildMissingPayload(project)),
            officeRequest: await createRequest(worker, buildAbsencePayload()),
        };

        const { ids, count } = await readApprovals(site[role]);

        expect(ids).toEqual(expectedNames.map((name) => requests[name].id));
        expect(count).toBe(expectedNames.length);
    });

    test('hold all days of an absence as one item, also at the end of a page', async () => {
        const { lead, worker, project } = await createSite(server);
        const requests = await createAbsenceGroup(worker, project);

        const result = await readApprovals(lead, { limit: 1 });

        expect(result).toMatchObject({ count: 1, approvals: [{ group: { requests } }] });
    });

    test.each([
        ['all', ['forms', 'time']],
        ['time', ['time']],
        ['forms', ['forms']],
    ])('of the kind "%s" hold %j', async (kind, expectedKinds) => {
        const { admin, lead, worker, project } = await createSite(server);
        const fields = [{ key: 'weather', label: 'Weather', type: 'text', required: false, options: [] }];
        const template = await admin.createRecord('templates', { name: 'Daily report', fields });
        await worker.createRecord('submissions', {
            templateId: template.id,
            templateVersion: 1,
            projectId: project.id,
            values: { weather: 'Dry' },
        });
        await createRequest(worker, buildMissingPayload(project));

        const { approvals } = await readApprovals(lead, { kind });

        expect(approvals.map((approval) => approval.kind)).toEqual(expectedKinds);
    });
});
