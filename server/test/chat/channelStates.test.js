import { createMessage } from '../support/chatFixtures.js';
import { createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openChatSocket } from './chatSocket.js';

const server = setUpTestServer();

const EARLIER = '2020-03-02T08:00:00.000Z';
const LATER = '2020-03-02T09:00:00.000Z';

test("sends channel:read to the reader's own sockets only", async () => {
    const { admin, lead, worker, project } = await createSite(server);
    const { sentAt } = await createMessage(lead, project.id);
    const [ownSocket, adminSocket] = await Promise.all([worker, admin].map(openChatSocket));

    await worker.updateRecord('channelStates', project.id, { lastReadAt: sentAt });

    expect((await ownSocket.waitForFrame('channel:read')).data).toEqual({ channelId: project.id, lastReadAt: sentAt });
    await adminSocket.flushFrames();
    expect(adminSocket.listFrameData('channel:read')).toEqual([]);
});

test('never moves lastReadAt back', async () => {
    const { worker, project } = await createSite(server);
    await worker.updateRecord('channelStates', project.id, { lastReadAt: LATER });

    const state = await worker.updateRecord('channelStates', project.id, { lastReadAt: EARLIER });

    expect(state.lastReadAt).toBe(LATER);
});

test('a lastReadAt in the future leaves the next message unread', async () => {
    const { lead, worker, project } = await createSite(server);
    const { lastReadAt } = await worker.updateRecord('channelStates', project.id, {
        lastReadAt: '2999-01-01T00:00:00.000Z',
    });

    const { sentAt } = await createMessage(lead, project.id);

    expect(Date.parse(sentAt)).toBeGreaterThan(Date.parse(lastReadAt));
});

test('a read mark leaves a channel muted', async () => {
    const { worker, project } = await createSite(server);
    await worker.updateRecord('channelStates', project.id, { muted: true });

    expect((await worker.updateRecord('channelStates', project.id, { lastReadAt: LATER })).muted).toBe(true);
});

test('an older offline mute does not undo a newer unmute', async () => {
    const { worker, project } = await createSite(server);
    await worker.submitUpdate('channelStates', project.id, { muted: false }, { updatedAt: LATER });

    const { record } = await worker.submitUpdate('channelStates', project.id, { muted: true }, { updatedAt: EARLIER });

    expect(record.muted).toBe(false);
});

test("a colleague's newer write does not block a mute", async () => {
    const { lead, worker, project } = await createSite(server);
    await lead.submitUpdate('channelStates', project.id, { muted: false }, { updatedAt: LATER });

    const { record } = await worker.submitUpdate('channelStates', project.id, { muted: true }, { updatedAt: EARLIER });

    expect(record.muted).toBe(true);
});
