import { createSite } from '@chalkline/server/test/support/fixtures.js';

export function testProjects(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    test('a project with only a name gets the defaults and the next number', async () => {
        const { body } = await admin.request('post', '/projects').send({ name: 'Depot' }).expect(201);

        expect(body).toMatchObject({
            number: expect.stringMatching(/^\d{4}-002$/),
            status: 'planned',
            leadId: admin.id,
            memberIds: [admin.id],
        });
    });

    test('a number cannot be used twice', async () => {
        const { error } = await admin.submitCreate('projects', { name: 'Depot', number: project.number });

        expect(error.details.fields).toEqual({ number: 'duplicate' });
    });

    test('a lead cannot edit their project', async () => {
        expect((await lead.request('patch', `/projects/${project.id}`).send({ name: 'Depot' })).status).toBe(403);
    });

    test('a worker cannot become the lead', async () => {
        const { error } = await admin.submitUpdate('projects', project.id, { leadId: worker.id });

        expect(error.details.fields).toEqual({ leadId: 'not_a_lead' });
    });

    test('an update that removes the lead changes nothing', async () => {
        await admin.submitUpdate('projects', project.id, { name: 'Depot', removeMemberIds: [lead.id] });

        expect(await admin.getJson(`/projects/${project.id}`)).toEqual(project);
    });
}
