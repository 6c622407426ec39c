import { Router } from 'express';
import { writeAsActor } from '../auth/actor.js';
import { createUser } from './service.js';

export function createUserRoutes(context) {
    const router = Router();

    router.post('/users', async (request, response) => {
        const result = await writeAsActor(context, request.session, (transaction, actor) =>
            createUser(transaction, actor, request.body),
        );
        response.status(201).json(result);
    });

    return router;
}
