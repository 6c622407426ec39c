import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { receiveUpload } from '@chalkline/server/src/http/uploads.js';
import { Router } from 'express';
import { readAsActor } from '../actor.mjs';
import { readUpload, saveUpload } from '../uploads.mjs';

export function createFileRoutes(context) {
    const router = Router();

    router.post('/files', async (request, response) => {
        const saveFile = (file) => saveUpload(context, request.session, file);
        response.status(201).json(await receiveUpload(request, { maxBytes: MAX_FILE_BYTES }, saveFile));
    });
    router.get('/files/:key', ({ session, params, query }, response) => {
        const { bytes, mimeType } = readAsActor(context, session, (store, actor) =>
            readUpload(store, actor, params.key, query.variant),
        );
        response.attachment().type(mimeType).send(bytes);
    });
    return router;
}
