import { Router } from 'express';
import { writeAsActor } from '../auth/actor.js';
import { confirmDeletion, requestDeletion, withdrawDeletionRequest } from './service.js';

export function createDeletionRoutes(context) {
    const router = Router();

    router.post('/me/deletion-request', async (request, response) => {
        response.json(await writeAsActor(context, request.session, requestDeletion));
    });

    router.delete('/me/deletion-request', async (request, response) => {
        response.json(await writeAsActor(context, request.session, withdrawDeletionRequest));
    });

    router.post('/users/:id/anonymize', async (request, response) => {
        response.json({ user: await confirmDeletion(context, request.session, request.params.id) });
    });

    return router;
}
