import { randomUUID } from 'node:crypto';
import { MAX_BATCH_ITEMS } from '@chalkline/domain/limits';
import { buildItem } from '@chalkline/server/test/support/apiUser.js';
import { buildNotePayload, createSite } from '@chalkline/server/test/support/fixtures.js';

export function testOutbox(server) {
    let lead, worker, project;

    beforeEach(async () => {
        ({ lead, worker, project } = await createSite(server));
    });

    const buildNoteItem = (overrides) =>
        buildItem('create', 'fileItems', randomUUID(), buildNotePayload(project), overrides);

    test('a repeated item succeeds without a second write', async () => {
        const item = buildNoteItem();
        const [{ record }] = await worker.submitItems([item]);

        expect(await worker.submitItems([item])).toEqual([{ id: item.id, status: 200, record, error: null }]);
    });

    test('a refused item does not stop its batch', async () => {
        const results = await worker.submitItems([buildNoteItem({ collection: 'invoices' }), buildNoteItem()]);

        expect(results.map(({ status }) => status)).toEqual([422, 200]);
    });

    test('the later write wins for each field', async () => {
        const [{ record }] = await worker.submitItems([buildNoteItem({ updatedAt: '2025-10-06T08:00:00Z' })]);
        await lead.submitUpdate('fileItems', record.id, { name: 'Later' }, { updatedAt: '2025-10-06T10:00:00Z' });

        const earlierValues = { name: 'Earlier', noteText: 'Earlier' };
        const result = await worker.submitUpdate('fileItems', record.id, earlierValues, {
            updatedAt: '2025-10-06T09:00:00Z',
        });

        expect(result.record).toMatchObject({ name: 'Later', noteText: 'Earlier' });
    });

    test('an id cannot be created twice', async () => {
        const docId = randomUUID();

        const [, result] = await worker.submitItems([buildNoteItem({ docId }), buildNoteItem({ docId })]);

        expect(result.error.code).toBe('duplicate');
    });

    test('a deleted record cannot be created again', async () => {
        const [{ record }] = await worker.submitItems([buildNoteItem()]);
        await worker.submitDelete('fileItems', record.id);

        const [result] = await worker.submitItems([buildNoteItem({ docId: record.id })]);

        expect(result.error.code).toBe('already_deleted');
    });

    test('an operation that the collection lacks answers 403', async () => {
        expect((await lead.submitDelete('channels', project.id)).status).toBe(403);
    });

    test('a batch over the limit answers 413', async () => {
        const items = Array.from({ length: MAX_BATCH_ITEMS + 1 }, () => buildNoteItem());

        expect((await worker.request('post', '/outbox').send({ items })).status).toBe(413);
    });
}
