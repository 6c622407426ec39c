import { z } from 'zod';
import { parseResponse } from './errors';

// The answer holds the only copy of the sign-in codes, so it gets more time than other requests.
const IMPORT_TIMEOUT_MS = 60_000;

const importSchema = z.object({ rows: z.array(z.looseObject({ rowNumber: z.number() })) });

export async function uploadUserList(transfers, { path, dryRun }) {
    const url = dryRun ? '/users/import?dryRun=true' : '/users/import';
    return parseResponse(importSchema, await transfers.uploadFile({ url, path, timeoutMs: IMPORT_TIMEOUT_MS })).rows;
}
