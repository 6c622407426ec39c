import { randomUUID } from 'node:crypto';
import { collections, findCollection } from '../../src/collections.js';
import { buildItem } from '../support/apiUser.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { collectionRows, getExpectedOutcomes, mapRoles, resolveValue, SUCCESS, toOutcome } from './matrix.js';
import { ACTIVE_ROLES, createAccessSite } from './site.js';

const HTTP_METHODS = { create: 'post', update: 'patch', delete: 'delete' };
const OPERATIONS = Object.keys(HTTP_METHODS);

const server = setUpTestServer();

let sharedSite;

beforeAll(async () => {
    sharedSite = await createAccessSite(server, await createAdmin(server));
});

function sendThroughRest(user, collection, { op, docId, payload }) {
    const path = op === 'create' ? collection.path : `${collection.path}/${docId}`;
    return user.request(HTTP_METHODS[op], path).send(payload);
}

async function sendThroughOutbox(user, collection, { op, docId, payload }) {
    const items = [buildItem(op, collection.name, docId, payload)];
    const response = await user.request('post', '/outbox').send({ items });
    return response.ok ? response.body.results[0] : response;
}

const TRANSPORTS = Object.entries({ REST: sendThroughRest, 'the Outbox': sendThroughOutbox });

async function buildWrite(action, scope) {
    // A payload may need an upload, which the disabled user cannot make.
    const author = scope.user === scope.disabled ? scope.worker : scope.user;
    const payload = await resolveValue(action.payload, { ...scope, user: author });
    const docId = action.op === 'create' ? (payload.clientId ?? randomUUID()) : scope.record.id;
    return { op: action.op, docId, payload };
}

async function prepareScope(action) {
    const site = action.isolated ? await createAccessSite(server, sharedSite.otherAdmin) : sharedSite;
    return { ...site, record: await action.record?.(site) };
}

/** Returns role → the outcome of `sendRequest`. A refusal changes nothing, so the next role reuses its record. */
function attemptAsEveryRole(action, sendRequest) {
    let scope = null;
    return mapRoles(async (role) => {
        scope ??= await prepareScope(action);
        const outcome = toOutcome(await sendRequest({ ...scope, user: scope[role] }));
        if (outcome === SUCCESS) {
            scope = null;
        }
        return outcome;
    });
}

test('every collection has a row file with a record', () => {
    const coveredNames = collectionRows
        .filter(({ records }) => Object.keys(records).length > 0)
        .map(({ name }) => name);

    expect(new Set(coveredNames)).toEqual(new Set(collections.map(({ name }) => name)));
});

describe.each(collectionRows)('$name', (rows) => {
    const collection = findCollection(rows.name);
    const operationsWithoutRow = OPERATIONS.filter((op) => !Object.values(rows.actions).some((row) => row.op === op));

    test('has a row for each of its operations', () => {
        expect(operationsWithoutRow.filter((op) => collection[op])).toEqual([]);
    });

    for (const [actionName, action] of Object.entries(rows.actions)) {
        if (action.request) {
            test(`${actionName}, through its route`, async () => {
                expect(await attemptAsEveryRole(action, action.request)).toEqual(getExpectedOutcomes(action));
            });
        } else {
            test.each(TRANSPORTS)(`${actionName}, through %s`, async (_name, sendWrite) => {
                const outcomes = await attemptAsEveryRole(action, async (scope) =>
                    sendWrite(scope.user, collection, await buildWrite(action, scope)),
                );

                expect(outcomes).toEqual(getExpectedOutcomes(action));
            });
        }
    }

    for (const op of operationsWithoutRow) {
        test.each(TRANSPORTS)(`refuses ${op} to everyone, through %s`, async (_name, sendWrite) => {
            const [createRecord] = Object.values(rows.records);
            const record = op === 'create' ? null : await createRecord(sharedSite);
            const write = { op, docId: record?.id ?? randomUUID(), payload: {} };

            const outcomes = await mapRoles(async (role) =>
                toOutcome(await sendWrite(sharedSite[role], collection, write)),
            );

            const forbidden = record ? resolveValue(rows.visibleTo, record, sharedSite) : ACTIVE_ROLES;
            expect(outcomes).toEqual(getExpectedOutcomes({ forbidden }));
        });
    }
});
