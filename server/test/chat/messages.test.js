import { readdir } from 'node:fs/promises';
import { buildItem } from '../support/apiUser.js';
import { buildMessagePayload, createMessage, listMessageTexts, submitMessage } from '../support/chatFixtures.js';
import { createJpeg, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createPhotoMessage(user, channelId) {
    const { storageKey } = await user.uploadFile(await createJpeg());
    return createMessage(user, channelId, { text: '', attachment: { kind: 'photo', storageKey } });
}

test('sets the sender, the project and the time itself', async () => {
    const { lead, worker, project } = await createSite(server);
    const forgedValues = { senderId: lead.id, projectId: null, sentAt: '2001-01-01T00:00:00.000Z' };

    const message = await createMessage(worker, project.id, forgedValues);

    expect(message).toMatchObject({ senderId: worker.id, projectId: project.id, sentAt: message.updatedAt });
});

test('keeps the order of the messages in one Outbox batch', async () => {
    const { worker, project } = await createSite(server);
    const texts = Array.from({ length: 20 }, (_, index) => `Message ${index + 1}`);
    const payloads = texts.map((text) => buildMessagePayload(project.id, { text }));

    await worker.submitItems(payloads.map((payload) => buildItem('create', 'messages', payload.clientId, payload)));

    expect(await listMessageTexts(worker, project.id)).toEqual(texts);
});

test("refuses the clientId of another user's message", async () => {
    const { lead, worker, project } = await createSite(server);
    const { clientId } = await createMessage(lead, project.id);

    expect((await submitMessage(worker, buildMessagePayload(project.id, { clientId }))).status).toBe(409);
});

test('does not bring a deleted message back when it is sent again', async () => {
    const { admin, worker, project } = await createSite(server);
    const payload = buildMessagePayload(project.id);
    await submitMessage(worker, payload);
    await admin.submitDelete('messages', payload.clientId);

    expect((await submitMessage(worker, payload)).error.code).toBe('already_deleted');
});

describe('an attachment', () => {
    test('gets the type and size of the stored file', async () => {
        const { worker, project } = await createSite(server);

        const { attachment } = await createPhotoMessage(worker, project.id);

        expect(attachment).toMatchObject({ kind: 'photo', mimeType: 'image/jpeg', width: 64, height: 48 });
    });

    test('must be an image to be a photo', async () => {
        const { worker, project } = await createSite(server);
        const { storageKey } = await worker.uploadFile(Buffer.from('Concrete log'));

        const { error } = await submitMessage(
            worker,
            buildMessagePayload(project.id, { attachment: { kind: 'photo', storageKey } }),
        );

        expect(error.details.fields).toEqual({ attachment: 'not_an_image' });
    });

    test("cannot be another user's upload", async () => {
        const { lead, worker, project } = await createSite(server);
        const { storageKey } = await lead.uploadFile(await createJpeg());

        const { error } = await submitMessage(
            worker,
            buildMessagePayload(project.id, { attachment: { kind: 'photo', storageKey } }),
        );

        expect(error.details.fields).toEqual({ attachment: 'unknown_file' });
    });

    test('cannot be downloaded after its message is deleted', async () => {
        const { worker, project } = await createSite(server);
        const { id, attachment } = await createPhotoMessage(worker, project.id);

        await worker.submitDelete('messages', id);

        await worker.request('get', `/files/${attachment.storageKey}`).expect(404);
    });
});

describe('anonymizing a user', () => {
    async function anonymizeUser(admin, user) {
        await user.request('post', '/me/deletion-request').expect(200);
        await admin.request('post', `/users/${user.id}/anonymize`).expect(200);
    }

    test("removes their messages from colleagues' phones, and no others", async () => {
        const { admin, lead, worker, project } = await createSite(server);
        const ownMessages = [await createMessage(worker, project.id), await createMessage(worker, worker.orgId)];
        const otherMessage = await createMessage(lead, project.id);
        const { nextSince } = await lead.getJson('/sync');

        await anonymizeUser(admin, worker);

        const { removed } = await lead.getJson('/sync', { since: nextSince });
        expect(new Set(removed.messages)).toEqual(new Set(ownMessages.map(({ id }) => id)));
        expect(await lead.listRecords('/messages')).toEqual([otherMessage]);
    });

    test('deletes the bytes of their attachments', async () => {
        const { admin, worker, project } = await createSite(server);
        const { attachment } = await createPhotoMessage(worker, project.id);
        const listStoredNames = async () => (await readdir(server.mediaDirectory, { recursive: true })).join();
        expect(await listStoredNames()).toContain(attachment.storageKey);

        await anonymizeUser(admin, worker);

        expect(await listStoredNames()).not.toContain(attachment.storageKey);
    });

    test('deletes their channel states', async () => {
        const { admin, worker, project } = await createSite(server);
        await worker.updateRecord('channelStates', project.id, { muted: true });
        await worker.updateRecord('channelStates', worker.orgId, { muted: true });

        await anonymizeUser(admin, worker);

        const { rowCount } = await server.context.pool.query('SELECT FROM channel_states WHERE user_id = $1', [
            worker.id,
        ]);
        expect(rowCount).toBe(0);
    });
});
