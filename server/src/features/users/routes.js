import { Router } from 'express';
import { z } from 'zod';
import { parseParameters } from '../../http/parameters.js';
import { readAsActor, writeAsActor } from '../auth/actor.js';
import { applySingleWrite } from '../outbox/service.js';
import { createUser, getVisibleUser, renewSignInCode } from './service.js';

export function createUserRoutes(context) {
    const router = Router();

    router.post('/users', async (request, response) => {
        const result = await writeAsActor(context, request.session, (transaction, actor) =>
            createUser(transaction, actor, request.body),
        );
        response.status(201).json(result);
    });

    // Replaces the collection's generic route, which answers with the bare record.
    router.patch('/users/:id', async (request, response) => {
        const { id } = await readAsActor(context, request.session, (transaction, actor) =>
            getVisibleUser(transaction, actor, request.params.id),
        );
        const payload = parseParameters(z.looseObject({}), request.body);
        const write = { op: 'update', collection: 'users', docId: id, payload };
        response.json({ user: await applySingleWrite(context, request.session, write) });
    });

    router.post('/users/:id/sign-in-code', async (request, response) => {
        const signInCode = await writeAsActor(context, request.session, (transaction, actor) =>
            renewSignInCode(transaction, actor, request.params.id),
        );
        response.json({ signInCode });
    });

    return router;
}
