import { buildMessagePayload, createMessage } from '@chalkline/server/test/support/chatFixtures.js';
import { buildNotePayload, createDefect, createSite, createUser } from '@chalkline/server/test/support/fixtures.js';
import { openTestSocket } from '@chalkline/server/test/support/testSocket.js';

async function sendFrame(user, frame, answerType) {
    const { socket, waitForFrame } = await openTestSocket(user);
    socket.send(JSON.stringify(frame));
    return (await waitForFrame(answerType)).data;
}

export function testSocket(server) {
    let admin, lead, worker, project;

    beforeEach(async () => {
        ({ admin, lead, worker, project } = await createSite(server));
    });

    test('an invalid token cannot connect', async () => {
        await expect(openTestSocket({ ...worker, accessToken: 'invalid' })).rejects.toThrow('401');
    });

    test('a ping is answered', async () => {
        expect(await sendFrame(worker, { type: 'ping' }, 'pong')).toEqual({});
    });

    test('an unknown frame is answered with an error', async () => {
        expect((await sendFrame(worker, { type: 'typing' }, 'error')).status).toBe(400);
    });

    test('a message is acknowledged by its clientId', async () => {
        const data = buildMessagePayload(project.id);

        const state = await sendFrame(worker, { type: 'message:send', data }, 'message:state');

        expect(state).toMatchObject({ clientId: data.clientId, state: 'sent', record: data });
    });

    test('a refused message is reported as failed', async () => {
        const data = buildMessagePayload(project.id, { text: '' });

        const state = await sendFrame(worker, { type: 'message:send', data }, 'message:state');

        expect(state).toMatchObject({ clientId: data.clientId, state: 'failed', status: 422 });
    });

    test('a user receives only the messages of their channels', async () => {
        const { waitForFrame } = await openTestSocket(await createUser(admin));

        await createMessage(worker, project.id);
        const organizationMessage = await createMessage(worker, worker.orgId);

        expect((await waitForFrame('message:new')).data).toEqual(organizationMessage);
    });

    test("reading a channel is sent to the reader's sockets", async () => {
        const lastReadAt = '2025-10-06T10:00:00.000Z';
        const { waitForFrame } = await openTestSocket(worker);

        await worker.updateRecord('channelStates', project.id, { lastReadAt });

        expect((await waitForFrame('channel:read')).data).toEqual({ channelId: project.id, lastReadAt });
    });

    test('a notification is sent to its user', async () => {
        const { waitForFrame } = await openTestSocket(lead);

        await createDefect(worker, project);

        expect((await waitForFrame('notification:new')).data).toMatchObject({
            type: 'defect_assigned',
            userId: lead.id,
        });
    });

    test('a write hints the members to sync', async () => {
        const { waitForFrame } = await openTestSocket(lead);

        await worker.createRecord('fileItems', buildNotePayload(project));

        expect(await waitForFrame('sync:changed')).toEqual({ type: 'sync:changed', data: {} });
    });

    test('an ended session closes its socket with code 4401', async () => {
        const { socket } = await openTestSocket(worker);
        const closeCode = new Promise((resolve) => socket.once('close', resolve));

        await admin.updateRecord('users', worker.id, { active: false });

        expect(await closeCode).toBe(4401);
    });
}
