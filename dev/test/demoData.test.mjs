import { createApiUser, sendRequest } from '@chalkline/server/test/support/apiUser.js';
import { setUpTestServer } from '@chalkline/server/test/support/testServer.js';
import { createFakeBackend } from '../demo/fakeBackend.mjs';
import { DEMO_PASSWORD, LOGINS, TEST_LOGINS } from '../demo/logins.mjs';
import { seedBackend, seedDemoData } from '../demo/seed.mjs';
import { setUpFakeServer } from './servers.mjs';

const ID_OR_DATE_PATTERN = /^([\da-f]{8}-|\d{4}-\d\d-\d\d)/;

const realServer = setUpTestServer();
const fakeServer = setUpFakeServer();

beforeAll(() => Promise.all([seedDemoData(realServer.context), seedBackend(createFakeBackend(fakeServer.context))]));

async function logIn(server, { identifier }) {
    const response = await sendRequest(server, 'post', '/auth/login').send({ identifier, password: DEMO_PASSWORD });
    return createApiUser(server, {}, response.body);
}

// A JSON replacer that sorts keys, and masks the values that differ between two runs.
function normalizeValue(key, value) {
    if (value !== null && typeof value === 'object' && !Array.isArray(value)) {
        return Object.fromEntries(Object.entries(value).sort(([first], [second]) => first.localeCompare(second)));
    }
    return typeof value === 'string' && ID_OR_DATE_PATTERN.test(value) ? value.replace(/[\da-f]/g, '0') : value;
}

async function pullNormalizedRecords(server, login) {
    const { changes } = await (await logIn(server, login)).getJson('/sync');
    // The real server renders a plan at its own size.
    const plans = changes.plans.map(({ width, height, ...plan }) => plan);
    return Object.entries({ ...changes, plans }).map(([collection, records]) => ({
        collection,
        records: records.map((record) => JSON.stringify(record, normalizeValue)).sort(),
    }));
}

test.each(TEST_LOGINS)('both servers give $identifier the same records, apart from ids and times', async (login) => {
    expect(await pullNormalizedRecords(fakeServer, login)).toEqual(await pullNormalizedRecords(realServer, login));
});

// The fake server has no plans but those of the demo data.
describe.each([
    ['real server', realServer],
    ['fake server', fakeServer],
])('plans on the %s', (_name, server) => {
    let admin, pinnedPlan, unpinnedPlan;

    beforeAll(async () => {
        admin = await logIn(server, LOGINS.admin);
        const plans = await admin.listRecords('/plans');
        pinnedPlan = plans.find(({ name }) => name === 'Ground floor');
        unpinnedPlan = plans.find(({ name }) => name === 'Workshop wing');
    });

    test('an admin renames a plan', async () => {
        expect(await admin.updateRecord('plans', pinnedPlan.id, { name: 'Level 0' })).toMatchObject({
            name: 'Level 0',
        });
    });

    test('a worker cannot rename a plan', async () => {
        const worker = await logIn(server, LOGINS.worker);

        expect((await worker.submitUpdate('plans', pinnedPlan.id, { name: 'Roof' })).status).toBe(403);
    });

    test('a plan with pins cannot be deleted', async () => {
        expect((await admin.submitDelete('plans', pinnedPlan.id)).error.code).toBe('plan_has_pins');
    });

    test('a plan without pins can be deleted', async () => {
        await admin.submitDelete('plans', unpinnedPlan.id);

        expect(await admin.listRecords('/plans')).toMatchObject([{ id: pinnedPlan.id }]);
    });
});
