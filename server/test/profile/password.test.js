import { createApiUser, TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { postAuth, postLogin, signInOnDevice } from '../users/requests.js';

const NEW_PASSWORD = 'a brand new password';

const server = setUpTestServer();

function postPassword(user, values) {
    return user
        .request('post', '/me/password')
        .send({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...values });
}

test('the new password replaces the old one', async () => {
    const user = await createAdmin(server);

    await postPassword(user).expect(200);

    await postLogin(user, { password: NEW_PASSWORD }).expect(200);
    await postLogin(user).expect(401);
});

test('ends the session and socket of another device', async () => {
    const user = await createAdmin(server);
    const tablet = await signInOnDevice(user, 'Tablet');
    const connection = await openTestSocket(tablet);

    await postPassword(user).expect(200);

    await connection.waitForClose();
    await tablet.request('get', '/me').expect(401);
});

test('revokes the old tokens of the requesting device', async () => {
    const user = await createAdmin(server);

    await postPassword(user).expect(200);

    await user.request('get', '/me').expect(401);
    await postAuth(server, 'refresh', { refreshToken: user.refreshToken }).expect(401);
});

test('the new tokens continue with the same device name and push token', async () => {
    const phone = await signInOnDevice(await createAdmin(server), 'Pixel 8');
    await phone.request('patch', '/me').send({ pushToken: 'installation-1' }).expect(200);

    const { body: tokens } = await postPassword(phone).expect(200);

    const renewed = createApiUser(server, phone, tokens);
    expect(await renewed.listRecords('/me/sessions')).toMatchObject([{ deviceName: 'Pixel 8', isCurrent: true }]);
    expect((await renewed.getJson('/me')).user.pushTokens).toEqual(['installation-1']);
});

test.each([
    [{ currentPassword: 'a wrong password' }, { currentPassword: 'wrong_password' }],
    [{ newPassword: '123456789' }, { newPassword: 'password_too_short' }],
])('answers %j with a field error, and keeps the session', async (values, expectedFields) => {
    const user = await createAdmin(server);

    const { body } = await postPassword(user, values).expect(422);

    expect(body.error.details.fields).toEqual(expectedFields);
    await user.request('get', '/me').expect(200);
});

test('wrong current passwords count toward the sign-in limit', async () => {
    const user = await createAdmin(server);

    for (let attempt = 1; attempt <= 10; attempt++) {
        await postPassword(user, { currentPassword: 'a wrong password' }).expect(422);
    }

    await postPassword(user).expect(429);
    await postLogin(user).expect(429);
});
