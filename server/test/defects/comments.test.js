import { createPhoto, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { createSiteWithDefect, submitComment } from './defectFixtures.js';

const server = setUpTestServer();

test('stores a comment under the signed-in user, whatever author it names', async () => {
    const { lead, worker, project, defect } = await createSiteWithDefect(server);

    const { record } = await submitComment(worker, defect, { text: 'Tiles ordered.', userId: lead.id });

    expect(record).toMatchObject({ text: 'Tiles ordered.', userId: worker.id, projectId: project.id });
});

test('accepts repair photos without text on a closed defect', async () => {
    const { worker, project, defect } = await createSiteWithDefect(server, { status: 'closed' });
    const photoIds = [(await createPhoto(worker, project)).id];

    expect(await submitComment(worker, defect, { photoIds })).toMatchObject({ record: { text: '', photoIds } });
});

test.each([
    [{ text: '  ' }, { text: 'required' }],
    [{ text: 'Closed', type: 'status' }, { type: 'invalid' }],
])('refuses the comment %j', async (values, fields) => {
    const { worker, defect } = await createSiteWithDefect(server);

    expect(await submitComment(worker, defect, values)).toMatchObject({ status: 422, error: { details: { fields } } });
});

test('refuses a photo of another project', async () => {
    const { admin, defect } = await createSiteWithDefect(server);
    const photo = await createPhoto(admin, await admin.createRecord('projects', { name: 'Hall 4' }));

    const result = await submitComment(admin, defect, { photoIds: [photo.id] });

    expect(result.error.details.fields).toEqual({ photoIds: 'unknown_photo' });
});

test('answers 404 to a user outside the project', async () => {
    const { admin, defect } = await createSiteWithDefect(server);

    expect(await submitComment(await createUser(admin), defect, { text: 'Hello' })).toMatchObject({ status: 404 });
});

test('refuses to change or delete an event', async () => {
    const { admin, defect } = await createSiteWithDefect(server);
    const { record } = await submitComment(admin, defect, { text: 'Tiles ordered.' });

    expect(await admin.submitUpdate('defectEvents', record.id, { text: 'Changed' })).toMatchObject({ status: 403 });
    expect(await admin.submitDelete('defectEvents', record.id)).toMatchObject({ status: 403 });
});
