import supertest from 'supertest';
import { createApiUser, TEST_PASSWORD } from '../support/apiUser.js';

export function patchUser(actor, user, changes) {
    return actor.request('patch', `/users/${user.id}`).send(changes);
}

export function postAuth(server, action, body) {
    return supertest(server.url).post(`/auth/${action}`).send(body);
}

export function postLogin(user, values) {
    return postAuth(user.server, 'login', { identifier: user.email, password: TEST_PASSWORD, ...values });
}

/** Returns `user` with a further session. */
export async function signInOnDevice(user, deviceName) {
    const { body: tokens } = await postLogin(user, { deviceName }).expect(200);
    return createApiUser(user.server, user, tokens);
}
