import { buildNotePayload, createSite, createUser } from '@chalkline/server/test/support/fixtures.js';
import { createReplica } from '@chalkline/server/test/support/replica.js';

export function testSync(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    const createNote = () => lead.createRecord('fileItems', buildNotePayload(project));

    test('a pull returns only what changed since the last one', async () => {
        const { nextSince: since } = await worker.getJson('/sync');
        const note = await createNote();

        const { changes } = await worker.getJson('/sync', { since });

        expect(Object.values(changes).flat()).toEqual([note]);
    });

    test('a page holds at most `limit` records', async () => {
        const { changes } = await worker.getJson('/sync', { limit: 2 });

        expect(Object.values(changes).flat()).toHaveLength(2);
    });

    test('the pages add up to an unpaged pull', async () => {
        await createNote();

        expect(await createReplica(worker, { limit: 2 }).pullAll()).toEqual(await createReplica(worker).pullAll());
    });

    test('a write between two pages arrives with the next pull', async () => {
        const replica = createReplica(worker, { limit: 4 });
        await replica.pullPage();
        const note = await createNote();
        await replica.pullAll();

        expect((await replica.pullAll())[`fileItems/${note.id}`]).toEqual(note);
    });

    test('a pull lists deleted records as removed', async () => {
        const note = await createNote();
        const { nextSince: since } = await worker.getJson('/sync');

        await lead.request('delete', `/file-items/${note.id}`).expect(204);

        expect((await worker.getJson('/sync', { since })).removed.fileItems).toEqual([note.id]);
    });

    test("a new member receives the project's earlier records", async () => {
        const [note, newMember] = [await createNote(), await createUser(admin)];
        const { nextSince: since } = await newMember.getJson('/sync');

        await admin.updateRecord('projects', project.id, { addMemberIds: [newMember.id] });

        expect((await newMember.getJson('/sync', { since })).changes.fileItems).toEqual([note]);
    });

    test('a removed member loses the project', async () => {
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        expect((await worker.getJson('/sync')).projectIds).toEqual([]);
    });

    test('a change of role resets the next pull', async () => {
        const { nextSince: since } = await worker.getJson('/sync');

        await admin.updateRecord('users', worker.id, { role: 'lead' });

        expect(await worker.getJson('/sync', { since })).toMatchObject({
            reset: true,
            changes: { projects: [project] },
        });
    });

    test("a change of lead resets the previous lead's next pull", async () => {
        const { nextSince: since } = await lead.getJson('/sync');

        await admin.updateRecord('projects', project.id, { leadId: admin.id });

        expect((await lead.getJson('/sync', { since })).reset).toBe(true);
    });

    test('a malformed cursor answers 400', async () => {
        expect((await worker.request('get', '/sync?cursor=x')).status).toBe(400);
    });

    test('a REST list continues at its cursor', async () => {
        const firstPage = await admin.getJson('/users', { limit: 2 });
        const lastPage = await admin.getJson('/users', { limit: 2, cursor: firstPage.nextCursor });

        expect([...firstPage.items, ...lastPage.items]).toEqual(await admin.listRecords('/users'));
    });
}
