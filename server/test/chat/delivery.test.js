import { buildMessagePayload, createMessage, listMessageTexts, submitMessage } from '../support/chatFixtures.js';
import { createSite, createUser } from '../support/fixtures.js';
import { startProductionServer } from '../support/processes.js';
import { setUpTestServer } from '../support/testServer.js';
import { openChatSocket } from './chatSocket.js';

const server = setUpTestServer();

const TEXTS = Array.from({ length: 20 }, (_, index) => `Message ${index + 1}`);

test('acknowledges a message by its clientId, with the stored record', async () => {
    const { worker, project } = await createSite(server);
    const payload = buildMessagePayload(project.id);

    const state = await (await openChatSocket(worker)).sendMessage(payload);

    const record = await worker.getJson(`/messages/${payload.clientId}`);
    expect(state).toEqual({ clientId: payload.clientId, state: 'sent', status: 200, record, error: null });
});

test("delivers a message to another member's socket", async () => {
    const { lead, worker, project } = await createSite(server);
    const receiver = await openChatSocket(lead);

    const { record } = await (await openChatSocket(worker)).sendMessage(buildMessagePayload(project.id));

    expect((await receiver.waitForFrame('message:new')).data).toEqual(record);
});

test('one clientId makes one message, whichever way and however often it is sent', async () => {
    const { worker, project } = await createSite(server);
    const socket = await openChatSocket(worker);
    const payload = buildMessagePayload(project.id);

    const [states, outboxResult, restRecord] = await Promise.all([
        socket.sendMessages([payload, payload]),
        submitMessage(worker, payload),
        createMessage(worker, project.id, payload),
    ]);

    expect([...states, outboxResult].map(({ record }) => record)).toEqual([restRecord, restRecord, restRecord]);
    expect(await worker.listRecords('/messages')).toEqual([restRecord]);
});

test('keeps the order of messages that one socket sends without waiting', async () => {
    const { worker, project } = await createSite(server);
    const socket = await openChatSocket(worker);

    await socket.sendMessages(TEXTS.map((text) => buildMessagePayload(project.id, { text })));

    expect(await listMessageTexts(worker, project.id)).toEqual(TEXTS);
});

test('a refused message does not stop the next one', async () => {
    const { worker, project } = await createSite(server);
    const socket = await openChatSocket(worker);

    const states = await socket.sendMessages([' ', 'Hello'].map((text) => buildMessagePayload(project.id, { text })));

    expect(states).toMatchObject([
        { state: 'failed', status: 422, record: null, error: { details: { fields: { text: 'required' } } } },
        { state: 'sent' },
    ]);
});

test('delivers a message to a socket on another server process', async () => {
    const { lead, worker, project } = await createSite(server);
    const secondServer = await startProductionServer({ variables: { DATABASE_URL: server.databaseUrl } });
    try {
        const receiver = await openChatSocket({ ...lead, server: secondServer });

        const { record } = await (await openChatSocket(worker)).sendMessage(buildMessagePayload(project.id));

        expect((await receiver.waitForFrame('message:new')).data).toEqual(record);
    } finally {
        await secondServer.stop();
    }
});

describe('a socket that is already open', () => {
    test('receives the messages of a project that its user joins', async () => {
        const { admin, lead, project } = await createSite(server);
        const colleague = await createUser(admin);
        const socket = await openChatSocket(colleague);
        await admin.updateRecord('projects', project.id, { addMemberIds: [colleague.id] });

        const message = await createMessage(lead, project.id);

        expect((await socket.waitForFrame('message:new')).data).toEqual(message);
    });

    test('receives no message of a project that its user has left', async () => {
        const { admin, lead, worker, project } = await createSite(server);
        const socket = await openChatSocket(worker);
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        await createMessage(lead, project.id);
        const organizationMessage = await createMessage(lead, lead.orgId);

        expect((await socket.waitForFrame('message:new')).data).toEqual(organizationMessage);
    });

    test('cannot send to a project that its user has left', async () => {
        const { admin, worker, project } = await createSite(server);
        const socket = await openChatSocket(worker);
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        const state = await socket.sendMessage(buildMessagePayload(project.id));

        expect(state).toMatchObject({ state: 'failed', status: 404, error: { code: 'not_found' } });
    });

    test('cannot send once its user is disabled', async () => {
        const { worker, project } = await createSite(server);
        const socket = await openChatSocket(worker);
        await socket.sendMessage(buildMessagePayload(project.id));
        // This follows the session check of the handshake, which would close the socket, as PATCH /users would.
        await socket.waitForFrame('message:new');
        await server.context.pool.query('UPDATE users SET active = false WHERE id = $1', [worker.id]);

        expect(await socket.sendMessage(buildMessagePayload(project.id))).toMatchObject({
            state: 'failed',
            status: 401,
        });
    });
});
