import { createSite } from '../support/fixtures.js';
import { createReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/testServer.js';
import { APPROVAL, buildAbsencePayload, buildMissingPayload, createRequest, submitReview } from './requestFixtures.js';

const server = setUpTestServer();

async function createSiteWithRequest() {
    const site = await createSite(server);
    return { ...site, request: await createRequest(site.worker, buildMissingPayload(site.project)) };
}

test.each(['worker', 'lead', 'admin'])("removes a withdrawn request in the %s's next sync", async (role) => {
    const site = await createSiteWithRequest();
    const replica = createReplica(site[role]);
    const key = `timeRequests/${site.request.id}`;
    expect(await replica.pullAll()).toHaveProperty([key]);

    await site.worker.submitDelete('timeRequests', site.request.id);

    expect(await replica.pullAll()).not.toHaveProperty([key]);
});

test('sends no removal to a lead who could not see the request', async () => {
    const { lead, worker } = await createSite(server);
    const request = await createRequest(worker, buildAbsencePayload());
    const { nextSince } = await lead.getJson('/sync');

    await worker.submitDelete('timeRequests', request.id);

    expect((await lead.getJson('/sync', { since: nextSince })).removed.timeRequests).toEqual([]);
});

test('refuses to withdraw a decided request', async () => {
    const { lead, worker, request } = await createSiteWithRequest();
    await submitReview(lead, request, APPROVAL);

    const result = await worker.submitDelete('timeRequests', request.id);

    expect(result).toMatchObject({ status: 409, error: { code: 'already_reviewed' } });
});

test('refuses to approve a withdrawn request', async () => {
    const { lead, worker, request } = await createSiteWithRequest();
    await worker.submitDelete('timeRequests', request.id);

    expect((await submitReview(lead, request, APPROVAL)).status).toBe(404);
});
