import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { jest } from '@jest/globals';
import { anonymizeDueUsers } from '../../src/features/deletion/job.js';
import { createDefect, createJpeg, createPhoto, createSite, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';

const server = setUpTestServer();

async function anonymizeUser(admin, user) {
    await user.request('post', '/me/deletion-request').expect(200);
    return (await admin.request('post', `/users/${user.id}/anonymize`).expect(200)).body.user;
}

/** Scans every table of the database, so a table that is added later is covered too. */
async function listTablesContaining(texts) {
    const { pool } = server.context;
    const { rows } = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`);
    const patterns = texts.map((text) => `%${text}%`);
    const tableNames = [];
    for (const { tablename } of rows) {
        const { rowCount } = await pool.query(`SELECT FROM "${tablename}" t WHERE t::text ILIKE ANY($1)`, [patterns]);
        if (rowCount > 0) {
            tableNames.push(tablename);
        }
    }
    return tableNames;
}

async function listCredentialHashes(user) {
    const { rows } = await server.context.pool.query(
        `SELECT password_hash AS hash FROM users WHERE id = $1
         UNION SELECT token_hash FROM refresh_tokens JOIN sessions s ON s.id = session_id WHERE s.user_id = $1`,
        [user.id],
    );
    return rows.map(({ hash }) => hash);
}

async function countStoredObjects({ storageKey }) {
    const names = await readdir(server.mediaDirectory, { recursive: true });
    return names.filter((name) => name.includes(storageKey)).length;
}

test('no table holds personal data of an anonymized user', async () => {
    const { admin, lead, project } = await createSite(server);
    const identity = { displayName: 'Zofia Wrobel', username: 'zwrobel', personnelNumber: 'PN-778899' };
    const user = await createUser(admin, identity);
    const pushToken = randomUUID();
    await admin.updateRecord('projects', project.id, { addMemberIds: [user.id] });
    await user.request('patch', '/me').send({ pushToken }).expect(200);
    await createDefect(user, project);
    await createDefect(lead, project, { responsibleIds: [user.id] });
    const personalData = [...Object.values(identity), user.email, pushToken, ...(await listCredentialHashes(user))];
    expect(await listTablesContaining(personalData)).toEqual(['refresh_tokens', 'sessions', 'users']);

    await anonymizeUser(admin, user);

    expect(await listTablesContaining(personalData)).toEqual([]);
});

test('the notifications for and about the user are deleted', async () => {
    const { admin, lead, worker, project } = await createSite(server);
    await createDefect(lead, project, { responsibleIds: [worker.id] });

    await anonymizeUser(admin, worker);

    expect(await listTablesContaining([worker.id])).not.toContain('notifications');
});

test("a colleague's next pull replaces the name", async () => {
    const { admin, lead, worker } = await createSite(server);
    const { nextSince } = await lead.getJson('/sync');

    await anonymizeUser(admin, worker);

    const { changes } = await lead.getJson('/sync', { since: nextSince });
    expect(changes.users).toMatchObject([{ id: worker.id, displayName: 'Deleted user', active: false }]);
});

test("the user's session ends and their socket closes", async () => {
    const { admin, worker } = await createSite(server);
    const socket = await openTestSocket(worker);

    await anonymizeUser(admin, worker);

    await worker.request('get', '/me').expect(401);
    await socket.waitForClose();
});

test("the user's defects stay with their photos", async () => {
    const { admin, worker, project } = await createSite(server);
    const photo = await createPhoto(worker, project);
    const defect = await createDefect(worker, project, { photoIds: [photo.id] });

    await anonymizeUser(admin, worker);

    expect(await admin.getJson(`/defects/${defect.id}`)).toEqual(defect);
    await admin.request('get', `/files/${photo.storageKey}`).expect(200);
});

test('an admin takes over the projects that the user led', async () => {
    const { admin, lead, project } = await createSite(server);

    await anonymizeUser(admin, lead);

    expect(await admin.getJson(`/projects/${project.id}`)).toMatchObject({ leadId: admin.id });
});

test("the user's unattached uploads are deleted with their variants, and a colleague's stay", async () => {
    const { admin, lead, worker } = await createSite(server);
    const ownUpload = await worker.uploadFile(await createJpeg());
    const otherUpload = await lead.uploadFile(await createJpeg());

    await anonymizeUser(admin, worker);

    expect(await countStoredObjects(ownUpload)).toBe(0);
    expect(await countStoredObjects(otherUpload)).toBe(3);
});

test('media that a removed record released is deleted from the store and the database', async () => {
    const { admin, worker, project } = await createSite(server);
    const photo = await createPhoto(worker, project);
    await worker.submitDelete('fileItems', photo.id);

    await anonymizeUser(admin, worker);

    expect(await countStoredObjects(photo)).toBe(0);
    expect(await listTablesContaining([photo.storageKey])).toEqual([]);
});

test('the job deletes the bytes that a store failure left behind', async () => {
    const { admin, worker } = await createSite(server);
    const upload = await worker.uploadFile(await createJpeg());
    jest.spyOn(server.context.mediaStore, 'deleteObject').mockRejectedValueOnce(new Error('The store is unreachable'));
    await anonymizeUser(admin, worker);
    expect(await countStoredObjects(upload)).toBe(3);

    await anonymizeDueUsers(server.context);

    expect(await countStoredObjects(upload)).toBe(0);
});
