import { Router } from 'express';
import { z } from 'zod';
import { parseParameters } from '../../http/parameters.js';
import { activateAccount, logIn } from './service.js';
import { logOut, refreshSession } from './sessions.js';

const refreshBodySchema = z.object({ refreshToken: z.string() });

export function createAuthRoutes(context) {
    const router = Router();

    router.post('/auth/login', async (request, response) => {
        response.json(await logIn(context, request.body, request.ip));
    });

    router.post('/auth/activate', async (request, response) => {
        response.json(await activateAccount(context, request.body, request.ip));
    });

    router.post('/auth/refresh', async (request, response) => {
        const { refreshToken } = parseParameters(refreshBodySchema, request.body);
        response.json(await refreshSession(context, refreshToken));
    });

    router.post('/auth/logout', async (request, response) => {
        const { refreshToken } = parseParameters(refreshBodySchema, request.body);
        await logOut(context, refreshToken);
        response.status(204).end();
    });

    return router;
}
