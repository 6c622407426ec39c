import { createDefect, createJpeg, createSite, createUser } from '../support/fixtures.js';
import { uploadPlan } from '../support/planFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createSiteWithPlan() {
    const site = await createSite(server);
    const { body: plan } = await uploadPlan(site.lead, site.project, await createJpeg()).expect(201);
    return { ...site, plan };
}

test('syncs a plan to the members of its project', async () => {
    const { worker, plan } = await createSiteWithPlan();

    const { changes } = await worker.getJson('/sync');

    expect(changes.plans).toEqual([plan]);
});

test.each(['', '?variant=thumbnail'])('lets a member download /files/:key%s', async (query) => {
    const { worker, plan } = await createSiteWithPlan();

    const { status } = await worker.request('get', `/files/${plan.storageKey}${query}`);

    expect(status).toBe(200);
});

test('hides the image from a colleague outside the project', async () => {
    const { admin, plan } = await createSiteWithPlan();
    const outsider = await createUser(admin);

    const { status } = await outsider.request('get', `/files/${plan.storageKey}`);

    expect(status).toBe(404);
});

test('changes only the name in an update', async () => {
    const { lead, plan } = await createSiteWithPlan();

    const record = await lead.updateRecord('plans', plan.id, { name: 'Level 0', width: 1 });

    expect(record).toMatchObject({ name: 'Level 0', width: plan.width });
});

test.each(['patch', 'delete'])('answers 403 to a worker’s %s', async (method) => {
    const { worker, plan } = await createSiteWithPlan();

    const { status } = await worker.request(method, `/plans/${plan.id}`).send({ name: 'Level 0' });

    expect(status).toBe(403);
});

test('reports a deleted plan as removed', async () => {
    const { lead, worker, plan } = await createSiteWithPlan();
    const { nextSince } = await worker.getJson('/sync');

    await lead.submitDelete('plans', plan.id);

    const { removed } = await worker.getJson('/sync', { since: nextSince });
    expect(removed.plans).toEqual([plan.id]);
});

test('refuses to delete a plan with pins', async () => {
    const { lead, project, plan } = await createSiteWithPlan();
    await createDefect(lead, project, { pin: { planId: plan.id, x: 0.5, y: 0.5 } });

    const result = await lead.submitDelete('plans', plan.id);

    expect(result).toMatchObject({ status: 409, error: { code: 'plan_has_pins', details: { pinCount: 1 } } });
});

test('accepts a defect whose plan was removed while it waited to be sent, without its pin', async () => {
    const { lead, worker, project, plan } = await createSiteWithPlan();
    await lead.submitDelete('plans', plan.id);

    const defect = await createDefect(worker, project, { pin: { planId: plan.id, x: 0.5, y: 0.5 } });

    expect(defect.pin).toBeNull();
});
