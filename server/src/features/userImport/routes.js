import { MAX_IMPORT_BYTES } from '@chalkline/domain/userImport';
import { Router } from 'express';
import { z } from 'zod';
import { parseParameters } from '../../http/parameters.js';
import { receiveUpload } from '../../http/uploads.js';
import { readAsActor } from '../auth/actor.js';
import { assertCanImportUsers, importUsers, previewImport } from './service.js';

const importQuerySchema = z.object({ dryRun: z.stringbool().default(false) });

export function createUserImportRoutes(context) {
    const router = Router();

    router.post('/users/import', async (request, response) => {
        await readAsActor(context, request.session, (transaction, actor) => assertCanImportUsers(actor));
        const { dryRun } = parseParameters(importQuerySchema, request.query);
        const rows = await receiveUpload(request, { maxBytes: MAX_IMPORT_BYTES }, (file) =>
            dryRun ? previewImport(context, file) : importUsers(context, request.session, file),
        );
        response.json({ rows });
    });

    return router;
}
