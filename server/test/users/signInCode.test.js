import { createAdmin, createSite } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postAuth, postLogin } from './requests.js';

const NEW_PASSWORD = 'a brand new password';

const server = setUpTestServer();

function requestCode(actor, user) {
    return actor.request('post', `/users/${user.id}/sign-in-code`);
}

function postActivation(user, code) {
    return postAuth(server, 'activate', { identifier: user.email, code, password: NEW_PASSWORD });
}

test('a new code resets a forgotten password', async () => {
    const { admin, worker } = await createSite(server);
    const { body } = await requestCode(admin, worker).expect(200);

    await postActivation(worker, body.signInCode).expect(200);

    await postLogin(worker, { password: NEW_PASSWORD }).expect(200);
    await postLogin(worker).expect(401);
});

test('a new code replaces the previous one', async () => {
    const { admin, worker } = await createSite(server);
    const { body: previous } = await requestCode(admin, worker).expect(200);

    await requestCode(admin, worker).expect(200);

    await postActivation(worker, previous.signInCode).expect(401);
});

test('the password and session stay valid until the code is used', async () => {
    const { admin, worker } = await createSite(server);

    await requestCode(admin, worker).expect(200);

    await postLogin(worker).expect(200);
    await worker.request('get', '/me').expect(200);
});

test('only an admin of the same organization issues a code', async () => {
    const { lead, worker } = await createSite(server);

    await requestCode(lead, worker).expect(403);
    await requestCode(await createAdmin(server), worker).expect(404);
});
