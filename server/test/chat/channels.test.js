import { createMessage } from '../support/chatFixtures.js';
import { createSite, createUser } from '../support/fixtures.js';
import { createReplica } from '../support/replica.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

/** A site, and `pullChannel(id)`, which pulls the changes since the worker's first sync. */
async function createSyncedSite() {
    const site = await createSite(server);
    const replica = createReplica(site.worker);
    await replica.pullAll();
    return { ...site, replica, pullChannel: async (id) => (await replica.pullAll())[`channels/${id}`] };
}

test("syncs a project's new name to its channel", async () => {
    const { admin, project, pullChannel } = await createSyncedSite();

    await admin.updateRecord('projects', project.id, { name: 'Hall 4' });

    expect((await pullChannel(project.id)).name).toBe('Hall 4');
});

test("syncs the organization's new name to its channel", async () => {
    const { admin, pullChannel } = await createSyncedSite();

    await admin.request('patch', '/organization').send({ name: 'Renamed Bau' }).expect(200);

    expect((await pullChannel(admin.orgId)).name).toBe('Renamed Bau');
});

test("syncs a new member to the project's channel", async () => {
    const { admin, project, pullChannel } = await createSyncedSite();

    await admin.updateRecord('projects', project.id, { addMemberIds: [admin.id] });

    expect((await pullChannel(project.id)).memberIds).toContain(admin.id);
});

test("syncs a new user to the organization's channel", async () => {
    const { admin, pullChannel } = await createSyncedSite();

    const colleague = await createUser(admin);

    expect((await pullChannel(admin.orgId)).memberIds).toContain(colleague.id);
});

test("syncs a disabled user out of the organization's channel", async () => {
    const { admin, pullChannel } = await createSyncedSite();
    const colleague = await createUser(admin);
    await pullChannel(admin.orgId);

    await admin.request('patch', `/users/${colleague.id}`).send({ active: false }).expect(200);

    expect((await pullChannel(admin.orgId)).memberIds).not.toContain(colleague.id);
});

describe('a removed member', () => {
    async function createSiteWithRemovedWorker() {
        const site = await createSyncedSite();
        const { admin, lead, worker, project, replica } = site;
        const message = await createMessage(lead, project.id);
        await worker.updateRecord('channelStates', project.id, { muted: true });
        await replica.pullAll();
        await admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });
        return { ...site, message };
    }

    async function pullChatKeys(replica) {
        return new Set(
            Object.keys(await replica.pullAll()).filter((key) => /^(channel|message|notification)/.test(key)),
        );
    }

    test('loses the channel with its messages, state and notification', async () => {
        const { worker, replica } = await createSiteWithRemovedWorker();

        expect(await pullChatKeys(replica)).toEqual(new Set([`channels/${worker.orgId}`]));
    });

    test('gets the history back on rejoining, without the old state and notification', async () => {
        const { admin, worker, project, message, replica } = await createSiteWithRemovedWorker();

        await admin.updateRecord('projects', project.id, { addMemberIds: [worker.id] });

        expect(await pullChatKeys(replica)).toEqual(
            new Set([`channels/${worker.orgId}`, `channels/${project.id}`, `messages/${message.id}`]),
        );
    });
});
