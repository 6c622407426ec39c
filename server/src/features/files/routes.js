import { pipeline } from 'node:stream/promises';
import { ApiError, NotFoundError } from '@chalkline/domain/errors';
import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { Router } from 'express';
import { z } from 'zod';
import { parseParameters } from '../../http/parameters.js';
import { receiveUpload } from '../../http/uploads.js';
import { getObjectName, VARIANT_EDGES_PX } from '../../media/mediaObjects.js';
import { assertSessionActive, readAsActor } from '../auth/actor.js';
import { getVisibleMedia, saveUpload } from './service.js';

const UNSATISFIABLE_RANGE = -1;

const downloadQuerySchema = z.object({ variant: z.enum(Object.keys(VARIANT_EDGES_PX)).optional() });

async function sendObject(request, response, { mediaStore, objectName, mimeType }) {
    const size = await mediaStore.getObjectSize(objectName);
    const ranges = request.range(size, { combine: true });
    if (ranges === UNSATISFIABLE_RANGE) {
        response.set('Content-Range', `bytes */${size}`);
        throw new ApiError(416, 'range_not_satisfiable', `The range lies outside the file's ${size} bytes`);
    }
    const range = ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
    const stream = await mediaStore.openObject(objectName, range);
    if (range) {
        response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${size}`);
    }
    response.set({
        'Content-Type': mimeType,
        'Content-Length': range ? range.end - range.start + 1 : size,
        'Accept-Ranges': 'bytes',
        'Cache-Control': 'private, no-store, no-transform',
        // A browser saves an upload and never runs it.
        'Content-Disposition': 'attachment',
        'Content-Security-Policy': "default-src 'none'; sandbox",
    });
    await pipeline(stream, response);
}

export function createFileRoutes(context) {
    const router = Router();

    router.post('/files', async (request, response) => {
        await assertSessionActive(context, request.session);
        const media = await receiveUpload(request, { maxBytes: MAX_FILE_BYTES }, (file) =>
            saveUpload(context, request.session, file),
        );
        response.status(201).json(media);
    });

    router.get('/files/:key', async (request, response) => {
        const { variant } = parseParameters(downloadQuerySchema, request.query);
        const media = await readAsActor(context, request.session, (transaction, actor) =>
            getVisibleMedia(transaction, actor, request.params.key),
        );
        if (variant && media.width === null) {
            throw new NotFoundError();
        }
        await sendObject(request, response, {
            mediaStore: context.mediaStore,
            objectName: getObjectName(request.session.orgId, media.storageKey, variant),
            mimeType: variant ? 'image/jpeg' : media.mimeType,
        });
    });

    return router;
}
