import { createApiUser, TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin, createEmail, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postAuth, postLogin } from '../users/requests.js';

const server = setUpTestServer();

let admin;

beforeEach(async () => {
    admin = await createAdmin(server);
});

test("returns the user's tokens", async () => {
    const { body: tokens } = await postLogin(admin).expect(200);

    expect((await createApiUser(server, {}, tokens).getJson('/me')).user.id).toBe(admin.id);
});

test('ignores letter case and outer spaces in the identifier', async () => {
    await postLogin(admin, { identifier: ` ${admin.email.toUpperCase()} ` }).expect(200);
});

test('accepts a username in either Unicode form', async () => {
    const worker = await createUser(admin, { email: null, username: 'jürgen' });

    await postLogin(worker, { identifier: 'Jürgen'.normalize('NFD') }).expect(200);
});

test('answers 401 to a wrong password', async () => {
    const { body } = await postLogin(admin, { password: TEST_PASSWORD.toUpperCase() }).expect(401);

    expect(body.error.code).toBe('wrong_password');
});

test('answers 401 to a user who has not set a password', async () => {
    const email = createEmail();
    await admin.request('post', '/users').send({ displayName: 'Nora New', email }).expect(201);

    await postLogin({ server, email }).expect(401);
});

test('answers a disabled user exactly like an unknown one', async () => {
    const worker = await createUser(admin);
    await admin.updateRecord('users', worker.id, { active: false });

    const { body } = await postLogin(worker).expect(403);

    expect(body.error.message).toBe('Your account is not active in any organization.');
    await postLogin({ server, email: createEmail() }).expect(403, body);
});

test.each([
    ['identifier', 'required', ' '],
    ['identifier', 'invalid', ['ada']],
    ['identifier', 'invalid_characters', 'ada\0'],
    ['identifier', 'too_long', 'a'.repeat(255)],
    ['password', 'required', ''],
    ['password', 'too_long', 'a'.repeat(201)],
])('refuses a %s with the code %s', async (field, expectedCode, value) => {
    const { body } = await postLogin(admin, { [field]: value }).expect(422);

    expect(body.error.details.fields).toEqual({ [field]: expectedCode });
});

test.each([
    ['login', 422],
    ['activate', 422],
    ['refresh', 400],
    ['logout', 400],
])('answers /auth/%s without a body with %i', async (action, expectedStatus) => {
    await postAuth(server, action).expect(expectedStatus);
});
