import { buildItem } from '@chalkline/server/test/support/apiUser.js';
import {
    buildMessagePayload,
    createMessage,
    listMessageTexts,
    submitMessage,
} from '@chalkline/server/test/support/chatFixtures.js';
import { createSite } from '@chalkline/server/test/support/fixtures.js';

export function testChat(server) {
    let lead, worker, project;

    beforeEach(async () => {
        ({ lead, worker, project } = await createSite(server));
    });

    test('the messages of one batch keep their order', async () => {
        const texts = ['First', 'Second', 'Third', 'Fourth'];
        const payloads = texts.map((text) => buildMessagePayload(project.id, { text }));

        await worker.submitItems(payloads.map((payload) => buildItem('create', 'messages', payload.clientId, payload)));

        expect(await listMessageTexts(lead, project.id)).toEqual(texts);
    });

    test('a repeated clientId answers with the stored message', async () => {
        const payload = buildMessagePayload(project.id);
        const { record } = await submitMessage(worker, payload);

        expect(await submitMessage(worker, payload)).toMatchObject({ status: 200, record });
    });

    test('a sender deletes their message', async () => {
        await worker.submitDelete('messages', (await createMessage(worker, project.id)).id);

        expect(await listMessageTexts(lead, project.id)).toEqual([]);
    });

    test("a lead cannot delete another user's message", async () => {
        expect((await lead.submitDelete('messages', (await createMessage(worker, project.id)).id)).status).toBe(403);
    });

    test('a channel has one notification, for its latest message', async () => {
        await createMessage(worker, project.id);
        const { id: messageId } = await createMessage(worker, project.id);

        expect(await lead.listRecords('/notifications')).toMatchObject([{ params: { messageId } }]);
    });

    test('a muted channel gives no notification', async () => {
        await lead.updateRecord('channelStates', project.id, { muted: true });

        await createMessage(worker, project.id);

        expect(await lead.listRecords('/notifications')).toEqual([]);
    });

    test('reading a channel marks its notification as read', async () => {
        const { sentAt } = await createMessage(worker, project.id);

        await lead.updateRecord('channelStates', project.id, { lastReadAt: sentAt });

        expect(await lead.listRecords('/notifications')).toMatchObject([{ readAt: expect.any(String) }]);
    });

    test('lastReadAt never moves back', async () => {
        await lead.updateRecord('channelStates', project.id, { lastReadAt: '2025-10-06T10:00:00.000Z' });

        const state = await lead.updateRecord('channelStates', project.id, { lastReadAt: '2025-10-06T09:00:00.000Z' });

        expect(state.lastReadAt).toBe('2025-10-06T10:00:00.000Z');
    });
}
