import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createApiUser } from '../support/apiUser.js';
import { createAdmin } from '../support/fixtures.js';
import { setUpTestServer, TEST_JWT_SECRET } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { postAuth, signInOnDevice } from '../users/requests.js';

const server = setUpTestServer();

let user;

beforeEach(async () => {
    user = await createAdmin(server);
});

const postRefresh = ({ refreshToken }) => postAuth(server, 'refresh', { refreshToken });
const postLogout = ({ refreshToken }) => postAuth(server, 'logout', { refreshToken });

async function refreshTokens(tokens) {
    return createApiUser(server, {}, (await postRefresh(tokens).expect(200)).body);
}

describe('an access token', () => {
    function signClaims(claims, secret = TEST_JWT_SECRET) {
        return new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Uint8Array.from(Buffer.from(secret)));
    }

    async function replaceToken(createToken) {
        return createApiUser(server, {}, { accessToken: await createToken(decodeJwt(user.accessToken)) });
    }

    test('lasts 15 minutes', () => {
        const { exp, iat } = decodeJwt(user.accessToken);

        expect(Math.round((exp - iat) / 60)).toBe(15);
    });

    test('is accepted from any process with the same JWT_SECRET', async () => {
        const client = await replaceToken(signClaims);

        await client.request('get', '/me').expect(200);
    });

    test.each([
        ['expired', (claims) => signClaims({ ...claims, exp: claims.iat - 1 })],
        ['signed with another secret', (claims) => signClaims(claims, 'x'.repeat(32))],
        ['unsigned', (claims) => new UnsecuredJWT(claims).encode()],
    ])('that is %s opens neither a route nor the socket', async (_name, createToken) => {
        const client = await replaceToken(createToken);

        await client.request('get', '/me').expect(401);
        await expect(openTestSocket(client)).rejects.toThrow('401');
    });
});

describe('a refresh', () => {
    function addIdleTime(interval) {
        return server.context.pool.query(
            'UPDATE sessions SET refreshed_at = refreshed_at - $2::interval WHERE user_id = $1',
            [user.id, interval],
        );
    }

    test('returns a working access token and a new refresh token', async () => {
        const successor = await refreshTokens(user);

        await successor.request('get', '/me').expect(200);
        expect(successor.refreshToken).not.toBe(user.refreshToken);
    });

    test('can be repeated after its response was lost', async () => {
        await refreshTokens(user);

        await postRefresh(await refreshTokens(user)).expect(200);
    });

    test('keeps the earlier of two successors valid', async () => {
        const earlierSuccessor = await refreshTokens(user);
        await refreshTokens(user);

        await postRefresh(earlierSuccessor).expect(200);
    });

    test('with a successor revokes the old token and its other successors', async () => {
        const lostSuccessor = await refreshTokens(user);

        await refreshTokens(await refreshTokens(user));

        await postRefresh(user).expect(401);
        await postRefresh(lostSuccessor).expect(401);
    });

    test('is refused after 90 idle days', async () => {
        await addIdleTime('91 days');

        const { body } = await postRefresh(user).expect(401);

        expect(body.error.code).toBe('session_ended');
    });

    test('restarts the idle period', async () => {
        await addIdleTime('89 days');
        const successor = await refreshTokens(user);
        await addIdleTime('89 days');

        await postRefresh(successor).expect(200);
    });
});

describe('a logout', () => {
    test('revokes both tokens', async () => {
        await postLogout(user).expect(204);

        await user.request('get', '/me').expect(401);
        await postRefresh(user).expect(401);
    });

    test("closes the session's socket", async () => {
        const connection = await openTestSocket(user);

        await postLogout(user).expect(204);

        expect(await connection.waitForClose()).toBe(true);
    });

    test("keeps the user's other device signed in", async () => {
        const tablet = await signInOnDevice(user, 'Tablet');

        await postLogout(user).expect(204);

        await tablet.request('get', '/me').expect(200);
    });

    test('can be repeated', async () => {
        await postLogout(user).expect(204);

        await postLogout(user).expect(204);
    });
});

test('a push token moves to the next user of the phone, even in another organization', async () => {
    const nextUser = await createAdmin(server);
    await user.request('patch', '/me').send({ pushToken: 'shared-phone' }).expect(200);

    await nextUser.request('patch', '/me').send({ pushToken: 'shared-phone' }).expect(200);

    const { rows } = await server.context.pool.query(`SELECT user_id FROM sessions WHERE push_token = 'shared-phone'`);
    expect(rows).toEqual([{ user_id: nextUser.id }]);
});
