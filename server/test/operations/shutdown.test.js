import { randomUUID } from 'node:crypto';
import { buildItem, sendRequest } from '../support/apiUser.js';
import { buildNotePayload, createSite } from '../support/fixtures.js';
import { setUpProductionServer } from '../support/processes.js';
import { openTestSocket } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

const server = setUpProductionServer();

/** Posts 50 notes, and holds their transaction after its last item until `release()`. */
async function startHeldBatch({ worker, project }) {
    const { pool } = server.context;
    const items = Array.from({ length: 50 }, () =>
        buildItem('create', 'fileItems', randomUUID(), buildNotePayload(project)),
    );
    const lockClient = await pool.connect();
    await lockClient.query('BEGIN; LOCK TABLE idempotency_keys IN SHARE MODE');
    const response = worker
        .request('post', '/outbox')
        .send({ items })
        .catch((error) => error);
    const waitingLockSql = `SELECT FROM pg_locks WHERE NOT granted AND relation = 'idempotency_keys'::regclass`;
    await waitUntil(async () => (await pool.query(waitingLockSql)).rowCount > 0);
    return { items, response, release: () => lockClient.release(true) };
}

test('applies a batch once when the server is killed in it and the phone repeats it', async () => {
    const site = await createSite(server);
    const { items, release } = await startHeldBatch(site);

    await server.endProcess('SIGKILL');
    release();
    await server.restartProcess();

    expect(await site.worker.listRecords('/file-items')).toHaveLength(0);
    await site.worker.submitItems(items);
    expect(await site.worker.listRecords('/file-items')).toHaveLength(50);
});

test('keeps a write that was acknowledged just before a kill', async () => {
    const { worker, project } = await createSite(server);
    const note = await worker.createRecord('fileItems', buildNotePayload(project));

    await server.endProcess('SIGKILL');
    await server.restartProcess();

    expect(await worker.listRecords('/file-items')).toEqual([note]);
});

test('answers the batch under way after SIGTERM, then exits with status 0', async () => {
    const { response, release } = await startHeldBatch(await createSite(server));

    const exit = server.endProcess('SIGTERM');
    await waitUntil(() =>
        sendRequest(server, 'get', '/health').then(
            () => false,
            () => true,
        ),
    );
    release();

    expect((await response).status).toBe(200);
    expect((await exit).exitCode).toBe(0);
    await server.restartProcess();
});

test('resumes live events after PostgreSQL ends every connection', async () => {
    const { lead } = await createSite(server);
    const socket = await openTestSocket(lead);

    await server.context.pool.query(
        'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()',
    );

    expect(await socket.waitForFrame('sync:changed')).toBeDefined();
});
