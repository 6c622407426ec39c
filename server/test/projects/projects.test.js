import { buildNotePayload, createAdmin, createDefect, createPhoto, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

test('creates a planned project, led by its creator, from a name alone', async () => {
    const admin = await createAdmin(server);

    const response = await admin.request('post', '/projects').send({ name: 'Hall 3' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
        status: 'planned',
        leadId: admin.id,
        memberIds: [admin.id],
        geofenceRadiusM: 200,
    });
});

test('generates rising project numbers', async () => {
    const admin = await createAdmin(server);

    const first = await admin.createRecord('projects', { name: 'Hall 3' });
    const second = await admin.createRecord('projects', { name: 'Hall 4' });

    expect([first.number, second.number]).toEqual([
        expect.stringMatching(/^\d{4}-001$/),
        expect.stringMatching(/^\d{4}-002$/),
    ]);
});

test('refuses a number that another project has', async () => {
    const { admin, project } = await createSite(server);

    const result = await admin.submitCreate('projects', { name: 'Hall 4', number: project.number });

    expect(result).toMatchObject({ status: 409, error: { details: { fields: { number: 'duplicate' } } } });
});

test.each([
    [{ name: ' ' }, { name: 'required' }],
    [{ lat: 91, lng: 10 }, { lat: 'out_of_range' }],
    [{ lat: 54 }, { lng: 'required' }],
    [{ startDate: '2027-03-15', endDate: '2027-03-14' }, { endDate: 'end_before_start' }],
])('refuses %j', async (values, expectedFields) => {
    const admin = await createAdmin(server);

    const result = await admin.submitCreate('projects', { name: 'Hall 3', ...values });

    expect(result.error.details.fields).toEqual(expectedFields);
});

test('refuses a worker as the lead', async () => {
    const { admin, worker, project } = await createSite(server);

    const result = await admin.submitUpdate('projects', project.id, { leadId: worker.id });

    expect(result.error.details.fields).toEqual({ leadId: 'not_a_lead' });
});

test('refuses to remove the lead from the members', async () => {
    const { admin, lead, project } = await createSite(server);

    const result = await admin.submitUpdate('projects', project.id, { removeMemberIds: [lead.id] });

    expect(result.error.details.fields).toEqual({ removeMemberIds: 'lead_must_be_member' });
});

test('refuses a member of another organization', async () => {
    const { admin, project } = await createSite(server);
    const foreignUser = await createAdmin(server);

    const result = await admin.submitUpdate('projects', project.id, { addMemberIds: [foreignUser.id] });

    expect(result.error.details.fields).toEqual({ addMemberIds: 'unknown_user' });
});

test('keeps a member removed when an older offline edit adds them', async () => {
    const { admin, worker, project } = await createSite(server);
    const updatedAt = new Date(Date.now() - 60_000).toISOString();
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

    const { record } = await admin.submitUpdate('projects', project.id, { addMemberIds: [worker.id] }, { updatedAt });

    expect(record.memberIds).not.toContain(worker.id);
});

test("deletes a removed member's notifications of the project", async () => {
    const { admin, lead, worker, project } = await createSite(server);
    await createDefect(lead, project, { responsibleIds: [worker.id] });

    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
    await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

    expect(await worker.listRecords('/notifications')).toEqual([]);
});

test('refuses a note as the cover photo', async () => {
    const { admin, project } = await createSite(server);
    const note = await admin.createRecord('fileItems', buildNotePayload(project));

    const result = await admin.submitUpdate('projects', project.id, { coverPhotoId: note.id });

    expect(result.error.details.fields).toEqual({ coverPhotoId: 'unknown_photo' });
});

test('clears the cover when its photo is deleted', async () => {
    const { admin, project } = await createSite(server);
    const photo = await createPhoto(admin, project);
    await admin.updateRecord('projects', project.id, { coverPhotoId: photo.id });

    await admin.submitDelete('fileItems', photo.id);

    expect((await admin.getJson(`/projects/${project.id}`)).coverPhotoId).toBeNull();
});
