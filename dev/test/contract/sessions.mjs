import { createApiUser, sendRequest, TEST_PASSWORD } from '@chalkline/server/test/support/apiUser.js';
import { createAdmin, createEmail } from '@chalkline/server/test/support/fixtures.js';

export function testSessions(server) {
    const postAuth = (action, body) => sendRequest(server, 'post', `/auth/${action}`).send(body);
    const logIn = (identifier, password = TEST_PASSWORD) => postAuth('login', { identifier, password });
    const requestProfile = (tokens) => createApiUser(server, {}, tokens).request('get', '/me');
    let admin;

    beforeEach(async () => {
        admin = await createAdmin(server);
    });

    test('signing in gives access to the profile and the organization', async () => {
        const { body: tokens } = await logIn(admin.email);

        const { body } = await requestProfile(tokens);

        expect(body).toMatchObject({ user: { id: admin.id, hasPassword: true }, organization: { id: admin.orgId } });
    });

    test('a wrong password answers 401', async () => {
        const { status, body } = await logIn(admin.email, 'another password');

        expect([status, body.error.code]).toEqual([401, 'wrong_password']);
    });

    test('an unknown user answers 403', async () => {
        const { status, body } = await logIn(createEmail());

        expect([status, body.error.code]).toEqual([403, 'account_inactive']);
    });

    test('a request without a token answers 401', async () => {
        const { status, body } = await sendRequest(server, 'get', '/sync');

        expect([status, body.error.code]).toEqual([401, 'invalid_token']);
    });

    test('a sign-in code works once', async () => {
        const { body } = await admin.request('post', `/users/${admin.id}/sign-in-code`);
        const activation = { identifier: admin.email, code: body.signInCode, password: TEST_PASSWORD };

        await postAuth('activate', activation).expect(200);

        expect((await postAuth('activate', activation)).body.error.code).toBe('wrong_code');
    });

    test('a refresh can be repeated after a lost response', async () => {
        await postAuth('refresh', { refreshToken: admin.refreshToken });

        const { body: tokens } = await postAuth('refresh', { refreshToken: admin.refreshToken });

        expect((await requestProfile(tokens)).status).toBe(200);
    });

    test('a refresh token ends once its successor is used', async () => {
        const { body: tokens } = await postAuth('refresh', { refreshToken: admin.refreshToken });

        await postAuth('refresh', tokens);

        expect((await postAuth('refresh', { refreshToken: admin.refreshToken })).body.error.code).toBe('session_ended');
    });

    test('signing out ends the session', async () => {
        await postAuth('logout', { refreshToken: admin.refreshToken }).expect(204);

        expect((await requestProfile(admin)).body.error.code).toBe('session_ended');
    });

    test('a password change replaces all sessions', async () => {
        const passwords = { currentPassword: TEST_PASSWORD, newPassword: 'a new long password' };

        const { body: tokens } = await admin.request('post', '/me/password').send(passwords);

        expect([(await requestProfile(admin)).status, (await requestProfile(tokens)).status]).toEqual([401, 200]);
    });

    test('a user ends the session of another device', async () => {
        const { body: otherTokens } = await logIn(admin.email);
        const { items } = await admin.getJson('/me/sessions');

        await admin.request('delete', `/me/sessions/${items.find(({ isCurrent }) => !isCurrent).id}`).expect(204);

        expect((await requestProfile(otherTokens)).status).toBe(401);
    });
}
