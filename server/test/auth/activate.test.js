import { TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin, createEmail } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postAuth, postLogin } from '../users/requests.js';

const server = setUpTestServer();

let admin, user, signInCode;

async function inviteUser() {
    const values = { displayName: 'Nora New', email: createEmail() };
    return (await admin.request('post', '/users').send(values).expect(201)).body;
}

function postActivation(values) {
    return postAuth(server, 'activate', {
        identifier: user.email,
        code: signInCode,
        password: TEST_PASSWORD,
        ...values,
    });
}

beforeEach(async () => {
    admin = await createAdmin(server);
    ({ user, signInCode } = await inviteUser());
});

test('sets the password', async () => {
    await postActivation().expect(200);

    await postLogin({ server, email: user.email }).expect(200);
});

test('accepts the code in lower case and with spaces for hyphens', async () => {
    await postActivation({ code: signInCode.toLowerCase().replaceAll('-', ' ') }).expect(200);
});

test("refuses another user's code", async () => {
    const { body } = await postActivation({ code: (await inviteUser()).signInCode }).expect(401);

    expect(body.error.code).toBe('wrong_code');
});

test('accepts a code once, even when it is sent three times together', async () => {
    const responses = await Promise.all([postActivation(), postActivation(), postActivation()]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
});

test.each([
    ['6 days 22 hours', 200],
    ['7 days 2 hours', 401],
])('answers a code that is %s old with %i', async (age, expectedStatus) => {
    await server.context.pool.query(
        'UPDATE users SET sign_in_code_expires_at = sign_in_code_expires_at - $2::interval WHERE id = $1',
        [user.id, age],
    );

    await postActivation().expect(expectedStatus);
});

test('refuses a password of 9 characters, and keeps the code valid', async () => {
    const { body } = await postActivation({ password: '123456789' }).expect(422);

    expect(body.error.details.fields).toEqual({ password: 'password_too_short' });
    await postActivation({ password: '1234567890' }).expect(200);
});

test('refuses a disabled user', async () => {
    await admin.updateRecord('users', user.id, { active: false });

    await postActivation().expect(403);
});
