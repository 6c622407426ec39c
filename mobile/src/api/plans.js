import { z } from 'zod';
import { parseResponse } from './errors';

// The server answers only after it has rendered the plan.
const RENDER_TIMEOUT_MS = 120_000;

const planSchema = z.object({ id: z.string() });

/** Returns the id of the new plan. */
export async function uploadPlan(transfers, { projectId, path, name, pageNumber, onProgress }) {
    const body = await transfers.uploadFile({
        url: `/projects/${projectId}/plans`,
        path,
        fields: { name, pageNumber: String(pageNumber) },
        timeoutMs: RENDER_TIMEOUT_MS,
        onProgress,
    });
    return parseResponse(planSchema, body).id;
}
