import { TEST_PASSWORD } from '../support/apiUser.js';
import { createAdmin, createEmail, createUser } from '../support/fixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postAuth, postLogin } from '../users/requests.js';

const server = setUpTestServer();

let user;

beforeEach(async () => {
    // Every test connects from the same address.
    await server.context.pool.query('DELETE FROM rate_limits');
    user = await createAdmin(server);
});

const postWrongPassword = () => postLogin(user, { password: 'wrong password' });

async function repeatRequest(requestCount, sendAttempt, expectedStatus) {
    for (let index = 0; index < requestCount; index += 1) {
        await sendAttempt(index).expect(expectedStatus);
    }
}

test('accepts the right password after 9 failures', async () => {
    await repeatRequest(9, postWrongPassword, 401);

    await postLogin(user).expect(200);
});

describe('after 10 failures for one identifier', () => {
    beforeEach(() => repeatRequest(10, postWrongPassword, 401));

    test('refuses the right password, and says when to retry', async () => {
        const { body, headers } = await postLogin(user).expect(429);

        expect(Number(headers['retry-after'])).toBe(body.error.details.retryAfterS);
        expect(body.error.details.retryAfterS).toBeLessThanOrEqual(15 * 60);
    });

    test('refuses another spelling of the identifier', async () => {
        await postLogin(user, { identifier: ` ${user.email.toUpperCase()}` }).expect(429);
    });

    test('accepts a colleague from the same address', async () => {
        await postLogin(await createUser(user)).expect(200);
    });

    test("still refreshes the user's session", async () => {
        await postAuth(server, 'refresh', { refreshToken: user.refreshToken }).expect(200);
    });

    test('accepts the right password 15 minutes later', async () => {
        await server.context.pool.query('UPDATE rate_limits SET expire = expire - $1', [15 * 60_000]);

        await postLogin(user).expect(200);
    });
});

test('answers only 10 of 30 parallel guesses', async () => {
    const responses = await Promise.all(Array.from({ length: 30 }, postWrongPassword));

    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
});

test('counts wrong sign-in codes', async () => {
    const postWrongCode = () =>
        postAuth(server, 'activate', { identifier: user.email, code: 'AAAA-AAAA-AAAA', password: TEST_PASSWORD });
    await repeatRequest(10, postWrongCode, 401);

    await postWrongCode().expect(429);
});

test('does not count successes', async () => {
    await repeatRequest(10, () => postLogin(user), 200);

    await postLogin(user).expect(200);
});

test('refuses an address after 100 failures, whatever X-Forwarded-For it sends', async () => {
    const postUnknownUser = (index) =>
        postLogin({ server, email: createEmail() }).set('X-Forwarded-For', `198.51.100.${index}`);
    await repeatRequest(100, postUnknownUser, 403);

    await postLogin(user).expect(429);
});
