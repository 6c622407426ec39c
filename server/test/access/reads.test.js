import { randomUUID } from 'node:crypto';
import { collections, findCollection } from '../../src/collections.js';
import { runWriteTransaction } from '../../src/db/transactions.js';
import { queueEvent } from '../../src/realtime/events.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { collectionRows, getExpectedOutcomes, mapRoles, resolveValue, toOutcome } from './matrix.js';
import { ACTIVE_ROLES, createAccessSite, ORGANIZATION } from './site.js';

const server = setUpTestServer();

let site;
let connections;
// Collection name → record name → the record of that row.
const declaredRecords = {};
// Every record of both organizations, as `{ collectionName, record, viewers }`.
const entries = [];

async function pullChanges(user) {
    return (await user.getJson('/sync')).changes;
}

function addEntries(changes, getViewers) {
    for (const rows of collectionRows) {
        for (const record of Object.values(changes[rows.name])) {
            entries.push({ collectionName: rows.name, record, viewers: getViewers(rows, record) });
        }
    }
}

function getSiteViewers(rows, record) {
    const isForeign = entries.some((entry) => entry.record.id === record.id && entry.viewers.includes('otherAdmin'));
    return isForeign ? [] : resolveValue(rows.visibleTo, record, site);
}

beforeAll(async () => {
    // While it is the only organization, its pull cannot hold a foreign record.
    const otherAdmin = await createAdmin(server);
    await otherAdmin.createRecord('projects', { name: 'Other hall' });
    addEntries(await pullChanges(otherAdmin), () => ['otherAdmin']);

    site = await createAccessSite(server, otherAdmin);
    connections = await mapRoles((role) => openTestSocket(site[role]), ACTIVE_ROLES);
    for (const { name, records } of collectionRows) {
        declaredRecords[name] = {};
        for (const [recordName, createRecord] of Object.entries(records)) {
            declaredRecords[name][recordName] = await createRecord(site);
        }
    }
    addEntries(declaredRecords, getSiteViewers);
    // The pulls add what the server created itself, such as events and notifications.
    for (const role of ORGANIZATION) {
        addEntries(await pullChanges(site[role]), getSiteViewers);
    }
});

function listVisibleEntries(role) {
    return entries.filter(({ viewers }) => viewers.includes(role));
}

function listExpectedKeys(role) {
    return new Set(listVisibleEntries(role).map(({ collectionName, record }) => `${collectionName}/${record.id}`));
}

function listKeys(changes) {
    return new Set(Object.entries(changes).flatMap(([name, records]) => records.map(({ id }) => `${name}/${id}`)));
}

/** Sends an event to `audience`, and returns the roles whose sockets receive it. */
async function listRecipients(audience) {
    const [probeType, barrierType] = [randomUUID(), randomUUID()];
    await runWriteTransaction(server.context, site.admin.orgId, (transaction) => {
        queueEvent(transaction, audience, { type: probeType, data: {} });
        queueEvent(transaction, { scope: 'organization' }, { type: barrierType, data: {} });
    });
    // Events are sent in order, so the probe has gone out when the barrier arrives.
    await connections.admin.waitForFrame(barrierType);
    await Promise.all(Object.values(connections).map((connection) => connection.flushFrames()));
    return ACTIVE_ROLES.filter((role) => connections[role].frames.some(({ type }) => type === probeType));
}

describe.each(collectionRows)('$name', (rows) => {
    const collection = findCollection(rows.name);

    describe.each(Object.keys(rows.records))('%s', (recordName) => {
        test('is readable by exactly its viewers', async () => {
            const record = declaredRecords[rows.name][recordName];

            const outcomes = await mapRoles(async (role) =>
                toOutcome(await site[role].request('get', `${collection.path}/${record.id}`)),
            );

            expect(outcomes).toEqual(getExpectedOutcomes({ allowed: getSiteViewers(rows, record) }));
        });

        test('is announced on the sockets of exactly its viewers', async () => {
            const record = declaredRecords[rows.name][recordName];

            const recipients = await listRecipients(collection.getAudience(record));

            expect(new Set(recipients)).toEqual(new Set(getSiteViewers(rows, record)));
        });
    });
});

describe.each(ACTIVE_ROLES)('%s', (role) => {
    test('syncs exactly the visible records', async () => {
        expect(listKeys(await pullChanges(site[role]))).toEqual(listExpectedKeys(role));
    });

    test('lists exactly the visible records', async () => {
        const lists = {};
        for (const { name, path } of collections) {
            lists[name] = await site[role].listRecords(path);
        }

        expect(listKeys(lists)).toEqual(listExpectedKeys(role));
    });

    test('downloads exactly the files that the visible records name', async () => {
        const visibleText = JSON.stringify(listVisibleEntries(role));
        const { rows } = await server.context.pool.query('SELECT storage_key FROM media_objects WHERE was_attached');
        const storageKeys = rows.map((row) => row.storage_key);

        const responses = await Promise.all(storageKeys.map((key) => site[role].request('get', `/files/${key}`)));

        expect(storageKeys).not.toEqual([]);
        expect(responses.map(({ status }) => status)).toEqual(
            storageKeys.map((key) => (visibleText.includes(key) ? 200 : 404)),
        );
    });

    test('receives no invisible record over the socket', () => {
        const visibleIds = listVisibleEntries(role).map(({ record }) => record.id);

        const leakedFrames = connections[role].frames.filter(({ data }) => data.id && !visibleIds.includes(data.id));

        expect(leakedFrames).toEqual([]);
    });
});

test('sends no frame to another organization', () => {
    expect(connections.otherAdmin.frames).toEqual([]);
});

test('refuses the socket of a disabled user', async () => {
    await expect(openTestSocket(site.disabled)).rejects.toThrow('401');
});

test.each(['/sync', '/files/any-key', ...collections.map(({ path }) => path)])(
    'refuses GET %s to a disabled user',
    async (path) => {
        await site.disabled.request('get', path).expect(401);
    },
);

test('answers an invisible record exactly like a missing one', async () => {
    const invisible = await site.nonMember.request('get', `/projects/${site.project.id}`);
    const missing = await site.nonMember.request('get', `/projects/${randomUUID()}`);

    expect([invisible.status, invisible.text]).toEqual([missing.status, missing.text]);
});

test("hides a user's private fields from colleagues", async () => {
    const record = await site.lead.getJson(`/users/${site.worker.id}`);

    expect(record).toEqual({ id: site.worker.id, displayName: 'Willi Worker', role: 'worker', active: true });
});

test("hides a user's push tokens from admins", async () => {
    await site.worker.request('patch', '/me').send({ pushToken: 'installation-1' }).expect(200);

    const record = await site.admin.getJson(`/users/${site.worker.id}`);

    expect(record.email).toBe(site.worker.email);
    expect(JSON.stringify(record)).not.toContain('installation-1');
});
