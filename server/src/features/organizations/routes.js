import { Router } from 'express';
import { assertSessionActive, writeAsActor } from '../auth/actor.js';
import { updateOrganization } from './service.js';

// Hermes has no Intl.supportedValuesOf, so phones get the list from here. Only newer Node versions include UTC.
const TIME_ZONES = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

export function createOrganizationRoutes(context) {
    const router = Router();

    router.patch('/organization', async (request, response) => {
        const organization = await writeAsActor(context, request.session, (transaction, actor) =>
            updateOrganization(transaction, actor, request.body),
        );
        response.json({ organization });
    });

    router.get('/time-zones', async (request, response) => {
        await assertSessionActive(context, request.session);
        response.json({ items: TIME_ZONES });
    });

    return router;
}
