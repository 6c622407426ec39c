import { z } from 'zod';
import { parseResponse } from './errors';

const userResponseSchema = z.object({ user: z.looseObject({ id: z.string() }) });

async function requestUser(client, method, url) {
    return parseResponse(userResponseSchema, await client.request({ method, url })).user;
}

export function postDeletionRequest(client) {
    return requestUser(client, 'POST', '/me/deletion-request');
}

export function deleteDeletionRequest(client) {
    return requestUser(client, 'DELETE', '/me/deletion-request');
}

export function postAnonymize(client, userId) {
    return requestUser(client, 'POST', `/users/${userId}/anonymize`);
}
