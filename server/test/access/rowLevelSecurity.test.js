import { runReadTransaction, runWriteTransaction } from '../../src/db/transactions.js';
import { createDefect, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const INSUFFICIENT_PRIVILEGE = '42501';
const SERVER_WIDE_TABLES = ['rate_limits', 'schema_migrations'];

const server = setUpTestServer();

let ownOrgId;
let otherOrgId;
let tables;

async function createPopulatedOrganization() {
    const { worker, project } = await createSite(server);
    await createDefect(worker, project);
    return project.orgId;
}

beforeAll(async () => {
    ownOrgId = await createPopulatedOrganization();
    otherOrgId = await createPopulatedOrganization();
    ({ rows: tables } = await server.context.pool.query(
        `SELECT c.relname AS name, c.relrowsecurity AS "isEnabled",
                EXISTS (SELECT FROM pg_attribute WHERE attrelid = c.oid AND attname = 'org_id') AS "hasOrgId",
                ARRAY(SELECT pg_get_expr(polqual, polrelid) FROM pg_policy WHERE polrelid = c.oid) AS policies
         FROM pg_class c WHERE c.relnamespace = current_schema()::regnamespace AND c.relkind IN ('r', 'p', 'v', 'm')`,
    ));
});

function runOwnWrite(sql, values) {
    return runWriteTransaction(server.context, ownOrgId, (transaction) => transaction.query(sql, values));
}

async function listOrgIdsInAllTables(database) {
    const selects = tables.filter(({ hasOrgId }) => hasOrgId).map(({ name }) => `SELECT org_id FROM ${name}`);
    const { rows } = await database.query([...selects, 'SELECT id FROM organizations'].join(' UNION '));
    return new Set(rows.map((row) => row.org_id));
}

test('every table with org_id has the isolation policy and no other', () => {
    const isIsolated = ({ isEnabled, policies }) => isEnabled && policies.join() === '(org_id = get_current_org_id())';

    expect(tables.filter((table) => table.hasOrgId && !isIsolated(table))).toEqual([]);
});

test('only the organizations and the server-wide tables lack org_id', () => {
    const tableNames = tables.filter(({ hasOrgId }) => !hasOrgId).map(({ name }) => name);

    expect(new Set(tableNames)).toEqual(new Set(['organizations', ...SERVER_WIDE_TABLES]));
});

test('an unfiltered query outside the transaction helpers returns both organizations', async () => {
    expect(await listOrgIdsInAllTables(server.context.pool)).toEqual(new Set([ownOrgId, otherOrgId]));
});

test.each([
    ['read', runReadTransaction],
    ['write', runWriteTransaction],
])('an unfiltered query in a %s transaction returns only its organization', async (_name, runTransaction) => {
    expect(await runTransaction(server.context, ownOrgId, listOrgIdsInAllTables)).toEqual(new Set([ownOrgId]));
});

test('an unfiltered update leaves the other organization unchanged', async () => {
    await runOwnWrite(`UPDATE defects SET title = 'Overwritten'`);

    const { rows } = await server.context.pool.query(`SELECT org_id FROM defects WHERE title = 'Overwritten'`);
    expect(rows).toEqual([{ org_id: ownOrgId }]);
});

test('a row cannot be written into another organization', async () => {
    await expect(runOwnWrite('UPDATE idempotency_keys SET org_id = $1', [otherOrgId])).rejects.toMatchObject({
        code: INSUFFICIENT_PRIVILEGE,
    });
});

test.each(SERVER_WIDE_TABLES)('a transaction cannot read %s', async (tableName) => {
    await expect(runOwnWrite(`SELECT FROM ${tableName}`)).rejects.toMatchObject({ code: INSUFFICIENT_PRIVILEGE });
});
