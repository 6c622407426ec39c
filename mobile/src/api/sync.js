import { z } from 'zod';
import { parseResponse } from './errors';

const syncPageSchema = z.looseObject({
    projectIds: z.array(z.string()),
    nextSince: z.string(),
    serverTime: z.string(),
});

export async function getSyncPage(client, { since, cursor }) {
    return parseResponse(syncPageSchema, await client.request({ url: '/sync', params: { since, cursor } }));
}

/** Returns one `{ id, status, record, error }` per item, in order. */
export async function postOutboxItems(client, items) {
    const resultsSchema = z.array(z.looseObject({ id: z.string(), status: z.number() })).length(items.length);
    const body = await client.request({ method: 'POST', url: '/outbox', data: { items } });
    return parseResponse(resultsSchema, body?.results);
}
