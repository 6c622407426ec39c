import { Router } from 'express';
import { readAsActor, writeAsActor } from '../actor.mjs';
import { createUser, getProfile, renewSignInCode, updateOrganization, updateProfile } from '../collections/users.mjs';
import { anonymizeUser, requestDeletion, withdrawDeletionRequest } from '../deletion.mjs';
import { applySingleWrite } from '../outbox.mjs';
import {
    activateAccount,
    changePassword,
    endSession,
    listOwnSessions,
    logIn,
    logOut,
    refreshSession,
} from '../sessions.mjs';

export function createAuthRoutes(context) {
    const router = Router();

    router.post('/auth/login', async ({ body }, response) => {
        response.json(await logIn(context, body));
    });
    router.post('/auth/activate', async ({ body }, response) => {
        response.json(await activateAccount(context, body));
    });
    router.post('/auth/refresh', async ({ body }, response) => {
        response.json(await refreshSession(context, body?.refreshToken));
    });
    router.post('/auth/logout', ({ body }, response) => {
        logOut(context, body?.refreshToken);
        response.status(204).end();
    });
    return router;
}

function addProfileRoutes(router, context) {
    router.get('/me', ({ session }, response) => {
        response.json(readAsActor(context, session, getProfile));
    });
    router.patch('/me', ({ session, body }, response) => {
        response.json(writeAsActor(context, session, (store, actor) => updateProfile(store, actor, body)));
    });
    router.post('/me/password', async ({ session, body }, response) => {
        response.json(await writeAsActor(context, session, (store, actor) => changePassword(context, actor, body)));
    });
    router.get('/me/sessions', ({ session }, response) => {
        response.json({ items: readAsActor(context, session, (store, actor) => listOwnSessions(actor)) });
    });
    router.delete('/me/sessions/:id', ({ session, params }, response) => {
        writeAsActor(context, session, (store, actor) => endSession(actor.account, params.id));
        response.status(204).end();
    });
    router.post('/me/deletion-request', ({ session }, response) => {
        response.json(writeAsActor(context, session, requestDeletion));
    });
    router.delete('/me/deletion-request', ({ session }, response) => {
        response.json(writeAsActor(context, session, withdrawDeletionRequest));
    });
}

function addAdministrationRoutes(router, context) {
    router.post('/users', ({ session, body }, response) => {
        const result = writeAsActor(context, session, (store, actor) => createUser(store, actor, body, context));
        response.status(201).json(result);
    });
    router.patch('/users/:id', ({ session, params, body }, response) => {
        const write = { op: 'update', collection: 'users', docId: params.id, payload: body };
        response.json({ user: applySingleWrite(context, session, write) });
    });
    router.post('/users/:id/sign-in-code', ({ session, params }, response) => {
        const signInCode = writeAsActor(context, session, (store, actor) => renewSignInCode(store, actor, params.id));
        response.json({ signInCode });
    });
    router.post('/users/:id/anonymize', ({ session, params }, response) => {
        const user = writeAsActor(context, session, (store, actor) => anonymizeUser(store, actor, params.id));
        response.json({ user });
    });
    router.patch('/organization', ({ session, body }, response) => {
        const organization = writeAsActor(context, session, (store, actor) => updateOrganization(store, actor, body));
        response.json({ organization });
    });
    router.get('/time-zones', (request, response) => {
        response.json({ items: Intl.supportedValuesOf('timeZone') });
    });
}

export function createAccountRoutes(context) {
    const router = Router();
    addProfileRoutes(router, context);
    addAdministrationRoutes(router, context);
    return router;
}
