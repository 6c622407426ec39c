import { randomUUID } from 'node:crypto';
import { runWriteTransaction } from '../../src/db/transactions.js';
import { queueEvent } from '../../src/realtime/events.js';
import { buildNotePayload, createPhoto, createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';

const server = setUpTestServer();

let admin, lead, worker, project;

beforeEach(async () => {
    ({ admin, lead, worker, project } = await createSite(server));
});

/** Removes and returns the types of the frames of all committed writes. Events arrive in commit order. */
async function takeFrameTypes(connection) {
    const barrierType = randomUUID();
    await runWriteTransaction(server.context, project.orgId, (transaction) =>
        queueEvent(transaction, { scope: 'organization' }, { type: barrierType, data: {} }),
    );
    await connection.waitForFrame(barrierType);
    return connection.frames.splice(0).flatMap(({ type }) => (type === barrierType ? [] : type));
}

async function listFrameTypesOfProjectWrite(connection) {
    await takeFrameTypes(connection);
    await admin.request('post', '/messages').send({ clientId: randomUUID(), channelId: project.id, text: 'Hello' });
    // Hints are paced, so one for an earlier write can arrive late.
    return (await takeFrameTypes(connection)).filter((type) => type !== 'sync:changed');
}

describe('disabling a user', () => {
    const disableWorker = () => admin.updateRecord('users', worker.id, { active: false });

    test('refuses their next request', async () => {
        await disableWorker();

        await worker.request('get', '/sync').expect(401);
    });

    test('closes their open socket', async () => {
        const connection = await openTestSocket(worker);

        await disableWorker();

        expect(await connection.waitForClose()).toBe(true);
    });

    test("keeps a colleague's socket open", async () => {
        const connection = await openTestSocket(lead);

        await disableWorker();

        expect(await listFrameTypesOfProjectWrite(connection)).toContain('message:new');
    });

    test('closes their socket even if the event was lost with the LISTEN connection', async () => {
        const connection = await openTestSocket(worker);
        await takeFrameTypes(connection);

        await server.context.pool.query('UPDATE users SET active = false WHERE id = $1', [worker.id]);
        await server.context.pool.query(
            `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
             WHERE datname = current_database() AND query LIKE 'LISTEN %'`,
        );

        expect(await connection.waitForClose()).toBe(true);
    });
});

describe('removing a member', () => {
    const removeWorker = () => admin.updateRecord('projects', project.id, { removeMemberIds: [worker.id] });

    test('hides the project from their next request', async () => {
        await removeWorker();

        await worker.request('get', `/projects/${project.id}`).expect(404);
    });

    test('refuses their next write', async () => {
        await removeWorker();

        expect(await worker.submitCreate('fileItems', buildNotePayload(project))).toMatchObject({ status: 404 });
    });

    test('hides even the photo that they uploaded', async () => {
        const { storageKey } = await createPhoto(worker, project);

        await removeWorker();

        await worker.request('get', `/files/${storageKey}`).expect(404);
    });

    test('tells their open socket to sync', async () => {
        const connection = await openTestSocket(worker);
        await takeFrameTypes(connection);

        await removeWorker();

        expect(await connection.waitForFrame('sync:changed')).toBeDefined();
    });

    test("stops the project's events on their open socket", async () => {
        const connection = await openTestSocket(worker);

        await removeWorker();

        expect(await listFrameTypesOfProjectWrite(connection)).toEqual([]);
    });
});

describe('changing a role', () => {
    test("takes lead rights from a demoted lead's next write", async () => {
        const note = await worker.createRecord('fileItems', buildNotePayload(project));

        await admin.updateRecord('users', lead.id, { role: 'worker' });

        expect(await lead.submitDelete('fileItems', note.id)).toMatchObject({ status: 403 });
    });

    describe.each([
        { from: 'admin', to: 'worker', expectedStatus: 404, expectedFrameTypes: [] },
        { from: 'worker', to: 'admin', expectedStatus: 200, expectedFrameTypes: ['message:new'] },
    ])('of a non-member from $from to $to', ({ from, to, expectedStatus, expectedFrameTypes }) => {
        test('applies to their next request', async () => {
            const user = await createUser(admin, { role: from });

            await admin.updateRecord('users', user.id, { role: to });

            await user.request('get', `/projects/${project.id}`).expect(expectedStatus);
        });

        test('applies to their open socket', async () => {
            const user = await createUser(admin, { role: from });
            const connection = await openTestSocket(user);

            await admin.updateRecord('users', user.id, { role: to });

            expect(await listFrameTypesOfProjectWrite(connection)).toEqual(expectedFrameTypes);
        });
    });
});
