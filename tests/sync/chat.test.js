import { useChannelWrites } from '@chalkline/mobile/src/hooks/useChannels';
import { useMessageWrites } from '@chalkline/mobile/src/hooks/useMessageWrites';
import { countUnreadMessages, findChannel } from '@chalkline/mobile/src/storage/queries/channels';
import { buildMessagePayload, createMessage, listMessageTexts } from '@chalkline/server/test/support/chatFixtures';
import { createSite } from '@chalkline/server/test/support/fixtures';
import { waitUntil } from '@chalkline/server/test/support/waitUntil';
import { WebSocket } from 'ws';
import { createSignedInPhone } from '../support/phone';
import { server } from '../support/server';
import { createDataUri } from '../support/testMedia';
import {
    buildCreateWrite,
    buildNoteWrite,
    createSiteWithPhone,
    reconnectPhone,
    renderWorkspaceHook,
    restartPhone,
    saveWrites,
} from './support/actions';
import { createDeferred, dropResponse, interceptRoute } from './support/faults';
import { countRequests, findRecord, listErrorCodes, listItems, listRecords } from './support/inspection';

const HEARTBEAT_INTERVAL_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;
const FIRST_RECONNECT_DELAY_MS = 1000;

async function waitForOpenSocket(phone) {
    await waitUntil(() => phone.appProcess.sockets.at(-1)?.readyState === WebSocket.OPEN);
    return phone.appProcess.sockets.at(-1);
}

function waitForFrame(socket, type) {
    return new Promise((resolve) => socket.on('message', (text) => JSON.parse(text).type === type && resolve()));
}

async function dropSocket(socket) {
    socket.terminate();
    await waitUntil(() => socket.readyState === WebSocket.CLOSED);
}

async function createConnectedPhone(user) {
    const phone = await createSignedInPhone(user);
    const socket = await waitForOpenSocket(phone);
    await phone.waitUntilIdle();
    return { phone, socket };
}

async function createConnectedSite() {
    const site = await createSite(server);
    return { ...site, ...(await createConnectedPhone(site.worker)) };
}

function buildMessageWrite(channelId, text, attachment) {
    const payload = buildMessagePayload(channelId, { text, attachment });
    const mediaKeys = attachment && [attachment.storageKey];
    return { op: 'create', collection: 'messages', docId: payload.clientId, payload, mediaKeys, orderKey: 'messages' };
}

function countUnread(phone) {
    const { records, userId } = phone.getWorkspace();
    return countUnreadMessages(records, { userId });
}

function findPhoneChannel(phone, channelId) {
    return findChannel(phone.getWorkspace().records, { channelId });
}

async function markRead(phone, { channelId, sentAt }) {
    await renderWorkspaceHook(phone, useChannelWrites).markRead(await findPhoneChannel(phone, channelId), sentAt);
}

async function muteChannel(phone, channelId) {
    await renderWorkspaceHook(phone, useChannelWrites).setMuted(await findPhoneChannel(phone, channelId), true);
}

describe('with an open socket', () => {
    test('messages go out over it in order, and take the time of the server', async () => {
        const { phone, lead, project } = await createConnectedSite();
        const writes = ['1', '2', '3'].map((text) => buildMessageWrite(project.id, text));

        await saveWrites(phone, writes);

        expect(countRequests(phone, 'POST /outbox')).toBe(0);
        expect(await listMessageTexts(lead, project.id)).toEqual(['1', '2', '3']);
        const record = await lead.getJson(`/messages/${writes[0].docId}`);
        expect(await findRecord(phone, 'messages', record.id)).toEqual({ ...record, syncState: null });
    });

    test('a text waits for the attachment before it', async () => {
        const { phone, lead, project } = await createConnectedSite();
        const { storageKey } = await phone.getWorkspace().unsentMedia.importFile(createDataUri('clip'), 'm4a');

        await saveWrites(phone, [
            buildMessageWrite(project.id, '1', { kind: 'voice', storageKey, durationS: 3 }),
            buildMessageWrite(project.id, '2'),
        ]);

        expect(await listMessageTexts(lead, project.id)).toEqual(['1', '2']);
    });

    test('a batch that also holds other writes is posted', async () => {
        const { phone, lead, project } = await createConnectedSite();

        await saveWrites(phone, [buildNoteWrite(project), buildMessageWrite(project.id, '1')]);

        expect(countRequests(phone, 'POST /outbox')).toBe(1);
        expect(await listMessageTexts(lead, project.id)).toEqual(['1']);
    });

    test('a refused message fails with its reason and stays readable', async () => {
        const { phone, project } = await createConnectedSite();
        const write = buildMessageWrite(project.id, 'x'.repeat(4001));

        await saveWrites(phone, [write]);

        expect(listErrorCodes(phone)).toEqual(['invalid_values']);
        expect((await findRecord(phone, 'messages', write.docId)).syncState).toBe('failed');
    });

    test('a message whose acknowledgement is lost stays pending, is posted, and exists once', async () => {
        const { phone, socket, lead, project } = await createConnectedSite();
        const write = buildMessageWrite(project.id, '1');
        socket.pause();
        await phone.getWorkspace().saveWrites([write]);
        await waitUntil(async () => (await listMessageTexts(lead, project.id)).length > 0);
        expect((await findRecord(phone, 'messages', write.docId)).syncState).toBe('pending');

        phone.clock.advance(ANSWER_TIMEOUT_MS);
        await phone.waitUntilIdle();

        expect(listItems(phone)).toEqual([]);
        expect(await listMessageTexts(lead, project.id)).toEqual(['1']);
    });

    test('messages that meet the frame limit are posted, in order', async () => {
        const { phone, socket, lead, project } = await createConnectedSite();
        Array.from({ length: 299 }).forEach(() => socket.send('{"type":"ping"}'));

        await saveWrites(
            phone,
            ['1', '2', '3'].map((text) => buildMessageWrite(project.id, text)),
        );

        expect(countRequests(phone, 'POST /outbox')).toBe(1);
        expect(await listMessageTexts(lead, project.id)).toEqual(['1', '2', '3']);
    });
});

test('a message is posted while the socket is down', async () => {
    const { phone, socket, lead, project } = await createConnectedSite();
    await dropSocket(socket);

    await saveWrites(phone, [buildMessageWrite(project.id, '1')]);

    expect(await listMessageTexts(lead, project.id)).toEqual(['1']);
});

test('three missed messages and a live one before the catch-up arrive once each, in order and unread', async () => {
    const { phone, socket, lead, project } = await createConnectedSite();
    await dropSocket(socket);
    for (const text of ['1', '2', '3']) {
        await createMessage(lead, project.id, { text });
    }
    const catchUp = createDeferred();
    interceptRoute(phone, 'GET /sync', ({ send }) => catchUp.promise.then(send));
    phone.clock.advance(FIRST_RECONNECT_DELAY_MS);
    const liveMessage = waitForFrame(await waitForOpenSocket(phone), 'message:new');

    await createMessage(lead, project.id, { text: '4' });
    await liveMessage;
    catchUp.resolve();
    await phone.waitUntilIdle();

    const messages = await listRecords(phone, 'messages');
    messages.sort((first, second) => first.sentAt.localeCompare(second.sentAt));
    expect(messages.map(({ text }) => text)).toEqual(['1', '2', '3', '4']);
    expect(await countUnread(phone)).toBe(4);
});

describe('the heartbeat', () => {
    test('keeps a socket that answers', async () => {
        const { phone, socket } = await createConnectedSite();
        phone.clock.advance(HEARTBEAT_INTERVAL_MS);
        await waitForFrame(socket, 'pong');

        phone.clock.advance(ANSWER_TIMEOUT_MS);

        expect(socket.readyState).toBe(WebSocket.OPEN);
    });

    test('replaces a silent socket, and the missed message arrives', async () => {
        const { phone, socket, lead, project } = await createConnectedSite();
        socket.pause();
        await createMessage(lead, project.id);

        [HEARTBEAT_INTERVAL_MS, ANSWER_TIMEOUT_MS, FIRST_RECONNECT_DELAY_MS].forEach(phone.clock.advance);

        expect(await waitForOpenSocket(phone)).not.toBe(socket);
        await phone.waitUntilIdle();
        expect(await countUnread(phone)).toBe(1);
    });
});

describe('channel state', () => {
    test('a read mark follows the user to their other phone', async () => {
        const { phone, lead, worker, project } = await createConnectedSite();
        const message = await createMessage(lead, project.id);
        const { phone: otherPhone } = await createConnectedPhone(worker);
        expect(await countUnread(otherPhone)).toBe(1);

        await markRead(phone, message);

        await waitUntil(async () => (await findPhoneChannel(otherPhone, project.id)).lastReadAt);
        expect(await countUnread(otherPhone)).toBe(0);
    });

    test('a first mute shows offline and after a restart', async () => {
        const { phone, project } = await createSiteWithPhone();
        phone.setOnline(false);

        await muteChannel(phone, project.id);
        await restartPhone(phone);

        expect(await findRecord(phone, 'channelStates', project.id)).toMatchObject({
            muted: true,
            syncState: 'pending',
        });
    });

    test('a read mark clears the count offline, and is not an unsent change', async () => {
        const { phone, lead, project } = await createSiteWithPhone();
        const message = await createMessage(lead, project.id);
        await phone.syncNow();
        phone.setOnline(false);

        await markRead(phone, message);

        expect(await countUnread(phone)).toBe(0);
        expect(phone.listUnsentChanges()).toEqual([]);
    });

    test('the read mark of a removed member is dropped', async () => {
        const { phone, admin, lead, worker, project } = await createSiteWithPhone();
        phone.setOnline(false);
        await markRead(phone, await createMessage(lead, project.id));
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

        await reconnectPhone(phone);

        expect(listItems(phone)).toEqual([]);
    });
});

test('a project that is created offline has a working channel', async () => {
    const { phone, admin } = await createSiteWithPhone('admin');
    const projectWrite = buildCreateWrite('projects', { name: 'Depot', memberIds: [] });
    const channelId = projectWrite.docId;
    phone.setOnline(false);
    await saveWrites(phone, [projectWrite]);
    await saveWrites(phone, [buildMessageWrite(channelId, 'Welcome')]);
    await muteChannel(phone, channelId);
    expect(await findPhoneChannel(phone, channelId)).toMatchObject({ name: 'Depot', muted: true });

    await reconnectPhone(phone);

    expect(await listMessageTexts(admin, channelId)).toEqual(['Welcome']);
    expect((await admin.getJson(`/channel-states/${channelId}`)).muted).toBe(true);
});

test('deletes a discarded message that had arrived without its response', async () => {
    const { phone, lead, project } = await createSiteWithPhone();
    const payload = buildMessagePayload(project.id);
    interceptRoute(phone, 'POST /outbox', dropResponse);
    await saveWrites(phone, [{ op: 'create', collection: 'messages', docId: payload.clientId, payload }]);

    await renderWorkspaceHook(phone, useMessageWrites).deleteMessage({ id: payload.clientId });
    await reconnectPhone(phone);
    await phone.syncNow();

    expect(await lead.listRecords('/messages')).toEqual([]);
    expect(listItems(phone)).toEqual([]);
});
