import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { createAccessTokens } from '../../src/features/auth/accessTokens.js';
import { TEST_JWT_SECRET } from '../support/testServer.js';

afterEach(() => jest.useRealTimers());

test('refuses a token that has expired since it was last accepted', async () => {
    const { signToken, verifyToken } = createAccessTokens(TEST_JWT_SECRET);
    const token = await signToken({ orgId: randomUUID(), userId: randomUUID(), sessionId: randomUUID() });
    await verifyToken(token);

    jest.useFakeTimers({ now: Date.now() + 15 * 60_000 });

    await expect(verifyToken(token)).rejects.toMatchObject({ status: 401 });
});
