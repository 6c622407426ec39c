import { Router } from 'express';
import { readAsActor, writeAsActor } from '../auth/actor.js';
import { endOwnSession, listOwnSessions } from '../auth/sessions.js';
import { changePassword } from './password.js';
import { getProfile, updateProfile } from './service.js';

export function createProfileRoutes(context) {
    const router = Router();

    router.get('/me', async (request, response) => {
        response.json(await readAsActor(context, request.session, getProfile));
    });

    router.patch('/me', async (request, response) => {
        response.json(await updateProfile(context, request.session, request.body));
    });

    router.post('/me/password', async (request, response) => {
        response.json(await changePassword(context, request.session, request.body, request.ip));
    });

    router.get('/me/sessions', async (request, response) => {
        response.json({ items: await readAsActor(context, request.session, listOwnSessions) });
    });

    router.delete('/me/sessions/:id', async (request, response) => {
        await writeAsActor(context, request.session, (transaction, actor) =>
            endOwnSession(transaction, actor, request.params.id),
        );
        response.status(204).end();
    });

    return router;
}
