import { once } from 'node:events';
import { buildMessagePayload } from '../support/chatFixtures.js';
import { createAdmin, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { openChatSocket } from './chatSocket.js';

const FRAME_LIMIT = 300;

const server = setUpTestServer();

async function createUserWithSocket() {
    const user = await createAdmin(server);
    return { user, connection: await openChatSocket(user) };
}

function sendPings(connection, count) {
    for (let index = 0; index < count; index++) {
        connection.sendFrame('ping', {});
    }
}

test('answers a ping frame with a pong frame', async () => {
    const { connection } = await createUserWithSocket();

    sendPings(connection, 1);

    expect(await connection.waitForFrame('pong')).toEqual({ type: 'pong', data: {} });
});

test.each([
    ['text that is not JSON', 'hello'],
    ['null', 'null'],
    ['binary data', Buffer.from([0xff, 0x00, 0xfe])],
    ['an unknown type', '{"type":"typing","data":{}}'],
    ['a message without data', '{"type":"message:send"}'],
    [
        'a deeply nested clientId',
        `{"type":"message:send","data":{"clientId":${'['.repeat(20_000)}${']'.repeat(20_000)}}}`,
    ],
])('refuses %s, and keeps the socket usable', async (_name, frame) => {
    const { user, connection } = await createUserWithSocket();

    connection.socket.send(frame);
    const state = await connection.sendMessage(buildMessagePayload(user.orgId));

    expect(connection.listFrameData('error')).toMatchObject([{ status: 400, error: { code: 'bad_request' } }]);
    expect(state.state).toBe('sent');
});

test('refuses a clientId that is not a UUID', async () => {
    const { user, connection } = await createUserWithSocket();

    const state = await connection.sendMessage(buildMessagePayload(user.orgId, { clientId: 'first' }));

    expect(state).toMatchObject({ clientId: 'first', state: 'failed', status: 422 });
});

test("refuses a message past the frame limit, counted across the user's sockets", async () => {
    const { user, connection } = await createUserWithSocket();
    sendPings(connection, FRAME_LIMIT);
    await waitUntil(() => connection.listFrameData('pong').length === FRAME_LIMIT);

    const state = await (await openChatSocket(user)).sendMessage(buildMessagePayload(user.orgId));

    expect(state).toMatchObject({ state: 'failed', status: 429, error: { code: 'rate_limited' } });
    expect(await user.listRecords('/messages')).toEqual([]);
});

test.each([
    ['an oversized frame', 1009, (connection) => connection.socket.send('x'.repeat(64 * 1024 + 1))],
    ['frames far past the limit', 1008, (connection) => sendPings(connection, FRAME_LIMIT * 2)],
])('closes only the socket that sends %s, with code %i', async (_name, expectedCode, sendFrames) => {
    const { user, connection } = await createUserWithSocket();
    const otherConnection = await openChatSocket(await createUser(user));

    sendFrames(connection);

    const [code] = await once(connection.socket, 'close');
    expect(code).toBe(expectedCode);
    expect((await otherConnection.sendMessage(buildMessagePayload(user.orgId))).state).toBe('sent');
});
