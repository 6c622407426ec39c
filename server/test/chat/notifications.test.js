import { buildMessagePayload, createMessage, submitMessage } from '../support/chatFixtures.js';
import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';

const server = setUpTestServer();

function listNotifications(user) {
    return user.listRecords('/notifications');
}

async function listNotifiedRoles(site) {
    const roles = ['admin', 'lead', 'worker'];
    const lists = await Promise.all(roles.map((role) => listNotifications(site[role])));
    return roles.filter((role, index) => lists[index].length > 0);
}

function markRead(user, { channelId, sentAt }) {
    return user.updateRecord('channelStates', channelId, { lastReadAt: sentAt });
}

test("notifies a project's members, but neither the sender nor an admin who is no member", async () => {
    const site = await createSite(server);

    await createMessage(site.worker, site.project.id);

    expect(await listNotifiedRoles(site)).toEqual(['lead']);
});

test("notifies everyone else of a message in the organization's channel", async () => {
    const site = await createSite(server);

    await createMessage(site.worker, site.worker.orgId);

    expect(await listNotifiedRoles(site)).toEqual(['admin', 'lead']);
});

test('sends the notification over the socket, without the text', async () => {
    const { lead, worker, project } = await createSite(server);
    const socket = await openTestSocket(lead);

    const message = await createMessage(worker, project.id);

    const { data } = await socket.waitForFrame('notification:new');
    expect(data).toMatchObject({ type: 'chat_message', target: { collection: 'channels', id: project.id } });
    expect(data.params).toEqual({ messageId: message.id, actorId: worker.id });
});

test('keeps one notification per user and channel, for the latest message', async () => {
    const { lead, worker, project } = await createSite(server);

    await createMessage(worker, project.id);
    const organizationMessage = await createMessage(worker, worker.orgId);
    const projectMessage = await createMessage(worker, project.id);

    const messageIds = (await listNotifications(lead)).map(({ params }) => params.messageId);
    expect(messageIds).toEqual([organizationMessage.id, projectMessage.id]);
});

describe('a mute', () => {
    test('silences the channel for that user only', async () => {
        const site = await createSite(server);
        await site.lead.updateRecord('channelStates', site.lead.orgId, { muted: true });

        await createMessage(site.worker, site.worker.orgId);

        expect(await listNotifiedRoles(site)).toEqual(['admin']);
    });

    test("leaves the user's other channels alone", async () => {
        const site = await createSite(server);
        await site.lead.updateRecord('channelStates', site.lead.orgId, { muted: true });

        await createMessage(site.worker, site.project.id);

        expect(await listNotifiedRoles(site)).toEqual(['lead']);
    });

    test('can be lifted', async () => {
        const site = await createSite(server);
        await site.lead.updateRecord('channelStates', site.project.id, { muted: true });
        await site.lead.updateRecord('channelStates', site.project.id, { muted: false });

        await createMessage(site.worker, site.project.id);

        expect(await listNotifiedRoles(site)).toEqual(['lead']);
    });
});

describe('the notification', () => {
    test('stays unread until the latest message is read', async () => {
        const { lead, worker, project } = await createSite(server);
        const messages = [await createMessage(worker, project.id), await createMessage(worker, project.id)];

        await markRead(lead, messages[0]);
        expect(await listNotifications(lead)).toMatchObject([{ readAt: null }]);

        await markRead(lead, messages[1]);
        expect(await listNotifications(lead)).toMatchObject([{ readAt: expect.any(String) }]);
    });

    test('becomes unread again with the next message', async () => {
        const { lead, worker, project } = await createSite(server);
        await markRead(lead, await createMessage(worker, project.id));

        await createMessage(worker, project.id);

        expect(await listNotifications(lead)).toMatchObject([{ readAt: null }]);
    });

    test('stays read when the same message is sent again', async () => {
        const { lead, worker, project } = await createSite(server);
        const payload = buildMessagePayload(project.id);
        await markRead(lead, (await submitMessage(worker, payload)).record);

        await submitMessage(worker, payload);

        expect(await listNotifications(lead)).toMatchObject([{ readAt: expect.any(String) }]);
    });
});
