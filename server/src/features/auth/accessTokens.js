import { subtle } from 'node:crypto';
import { UnauthorizedError } from '@chalkline/domain/errors';
import { jwtVerify, SignJWT } from 'jose';

const ACCESS_TOKEN_LIFETIME = '15 minutes';

/** An access token only identifies a session. Rights are read from the database on every request. */
export function createAccessTokens(jwtSecret) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const keyPromise = subtle.importKey('raw', Buffer.from(jwtSecret), algorithm, false, ['sign', 'verify']);

    return {
        async signToken({ orgId, userId, sessionId }) {
            return new SignJWT({ org: orgId, sid: sessionId })
                .setProtectedHeader({ alg: 'HS256' })
                .setSubject(userId)
                .setIssuedAt()
                .setExpirationTime(ACCESS_TOKEN_LIFETIME)
                .sign(await keyPromise);
        },

        async verifyToken(accessToken) {
            try {
                const { payload } = await jwtVerify(accessToken, await keyPromise, { algorithms: ['HS256'] });
                return { orgId: payload.org, userId: payload.sub, sessionId: payload.sid };
            } catch {
                throw new UnauthorizedError('invalid_token', 'The access token is missing, invalid or expired');
            }
        },
    };
}
