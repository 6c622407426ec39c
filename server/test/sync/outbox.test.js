import { randomUUID } from 'node:crypto';
import { buildItem } from '../support/apiUser.js';
import { buildNotePayload, createJpeg, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const buildNoteItem = (project, values) =>
    buildItem('create', 'fileItems', randomUUID(), buildNotePayload(project, values));

test('applies the other items of a batch when some are refused', async () => {
    const { worker, project } = await createSite(server);

    const results = await worker.submitItems([
        buildNoteItem(project),
        buildNoteItem(project, { noteText: 'a\u0000b' }),
        buildItem('update', 'projects', project.id, { name: 'Mine' }),
        buildItem('create', 'invoices', randomUUID(), {}),
        buildNoteItem({ id: randomUUID() }),
        buildNoteItem(project),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 422, 403, 422, 404, 200]);
    expect(await worker.listRecords('/file-items')).toHaveLength(2);
});

test('undoes what a refused item had already written', async () => {
    const { lead, worker, project } = await createSite(server);
    const { storageKey } = await worker.uploadFile(await createJpeg());
    const noteItem = buildNoteItem(project);
    const payload = { projectId: project.id, kind: 'photo', name: 'Photo.jpg', storageKey };

    const results = await worker.submitItems([noteItem, buildItem('create', 'fileItems', noteItem.docId, payload)]);

    expect(results.map(({ status }) => status)).toEqual([200, 409]);
    expect((await lead.request('get', `/files/${storageKey}`)).status).toBe(404);
});

test('answers a repeated item with the current record', async () => {
    const { worker, project } = await createSite(server);
    const item = buildNoteItem(project);
    await worker.submitItems([item]);
    await worker.updateRecord('fileItems', item.docId, { name: 'Renamed' });

    const [result] = await worker.submitItems([item]);

    expect(result).toMatchObject({ status: 200, record: { name: 'Renamed' } });
});

test('answers a repeated item with null once its record is invisible', async () => {
    const { admin, worker, project } = await createSite(server);
    const item = buildNoteItem(project);
    await worker.submitItems([item]);
    await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

    const [result] = await worker.submitItems([item]);

    expect(result).toMatchObject({ status: 200, record: null });
});

test('judges a refused item afresh', async () => {
    const { admin, worker } = await createSite(server);
    const project = await admin.createRecord('projects', { name: 'Hall 4' });
    const item = buildNoteItem(project);
    const [refusal] = await worker.submitItems([item]);
    await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

    const [result] = await worker.submitItems([item]);

    expect([refusal.status, result.status]).toEqual([404, 200]);
});

test('lets an item use a project that the same batch created', async () => {
    const { admin } = await createSite(server);
    const id = randomUUID();

    const results = await admin.submitItems([
        buildItem('create', 'projects', id, { name: 'Hall 4' }),
        buildNoteItem({ id }),
    ]);

    expect(results.map(({ status }) => status)).toEqual([200, 200]);
});

test('does not create a deleted record again', async () => {
    const { worker, project } = await createSite(server);
    const item = buildNoteItem(project);

    const results = await worker.submitItems([
        item,
        buildItem('delete', 'fileItems', item.docId),
        { ...item, id: randomUUID() },
    ]);

    expect(results[2].error.code).toBe('already_deleted');
});

test.each([
    ['51 items', 51, 'Short'],
    ['more than 1 MB', 50, 'ä'.repeat(15_000)],
])('answers 413 to a batch of %s', async (description, length, noteText) => {
    const { worker, project } = await createSite(server);
    const items = Array.from({ length }, () => buildNoteItem(project, { noteText }));

    const response = await worker.request('post', '/outbox').send({ items });

    expect(response.status).toBe(413);
});

test('pages a REST list with its cursor', async () => {
    const { worker, project } = await createSite(server);
    await worker.submitItems([1, 2, 3].map(() => buildNoteItem(project)));

    const firstPage = await worker.getJson('/file-items', { projectId: project.id, limit: 2 });
    const lastPage = await worker.getJson('/file-items', {
        projectId: project.id,
        limit: 2,
        cursor: firstPage.nextCursor,
    });

    expect([...firstPage.items, ...lastPage.items]).toEqual(await worker.listRecords('/file-items'));
    expect(lastPage.nextCursor).toBeNull();
});
