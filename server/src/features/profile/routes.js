import { Router } from 'express';
import { readAsActor } from '../auth/actor.js';
import { getProfile, updateProfile } from './service.js';

export function createProfileRoutes(context) {
    const router = Router();

    router.get('/me', async (request, response) => {
        response.json(await readAsActor(context, request.session, getProfile));
    });

    router.patch('/me', async (request, response) => {
        response.json(await updateProfile(context, request.session, request.body));
    });

    return router;
}
