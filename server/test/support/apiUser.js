import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export const TEST_PASSWORD = 'correct horse battery';

export function buildItem(op, collection, docId, payload, overrides) {
    return { id: randomUUID(), op, collection, docId, payload, updatedAt: new Date().toISOString(), ...overrides };
}

function requireRecord({ status, record, error }) {
    if (status !== 200) {
        throw new Error(`The write was refused with ${status}: ${JSON.stringify(error)}`);
    }
    return record;
}

/** Starts a request without a token. It trusts `server.certificate` and sends `server.headers`, if they are set. */
export function sendRequest(server, method, path) {
    const request = supertest(server.url)[method](path);
    return request.ca(server.certificate).set(server.headers ?? {});
}

/** A signed-in user of the HTTP API, with the fields of their user record. */
export function createApiUser(server, user, tokens) {
    const request = (method, path) => sendRequest(server, method, path).auth(tokens.accessToken, { type: 'bearer' });
    const submitItems = async (items) => (await request('post', '/outbox').send({ items }).expect(200)).body.results;
    const submitWrite = async (...itemValues) => (await submitItems([buildItem(...itemValues)]))[0];

    return {
        ...user,
        ...tokens,
        server,
        request,
        submitItems,
        // These return the item's `{ status, record, error }`.
        submitCreate: (collection, payload, overrides) =>
            submitWrite('create', collection, randomUUID(), payload, overrides),
        submitUpdate: (collection, id, payload, overrides) => submitWrite('update', collection, id, payload, overrides),
        submitDelete: (collection, id) => submitWrite('delete', collection, id),
        // These return the record, and throw on a refusal.
        createRecord: async (collection, payload) =>
            requireRecord(await submitWrite('create', collection, randomUUID(), payload)),
        updateRecord: async (collection, id, payload) =>
            requireRecord(await submitWrite('update', collection, id, payload)),
        getJson: async (path, query = {}) => (await request('get', path).query(query).expect(200)).body,
        listRecords: async (path, query = {}) =>
            (
                await request('get', path)
                    .query({ limit: 1000, ...query })
                    .expect(200)
            ).body.items,
        uploadFile: async (bytes, name = 'file') =>
            (await request('post', '/files').attach('file', bytes, name).expect(201)).body,
    };
}

export async function activateUser(server, identifier, code) {
    const { body: tokens } = await sendRequest(server, 'post', '/auth/activate')
        .send({ identifier, code, password: TEST_PASSWORD })
        .expect(200);
    const { user } = await createApiUser(server, {}, tokens).getJson('/me');
    return createApiUser(server, user, tokens);
}
