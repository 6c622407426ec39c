import { subtle } from 'node:crypto';
import { UnauthorizedError } from '@chalkline/domain/errors';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const ACCESS_TOKEN_LIFETIME = '15 minutes';
const MAX_CACHED_TOKENS = 10_000;

/** An access token only identifies a session. Rights are read from the database on every request. */
export function createAccessTokens(jwtSecret) {
    const algorithm = { name: 'HMAC', hash: 'SHA-256' };
    const keyPromise = subtle.importKey('raw', Buffer.from(jwtSecret), algorithm, false, ['sign', 'verify']);
    // A phone repeats its token on every request, and each signature check is a trip through the thread pool.
    const verifiedClaims = new LRUCache({ max: MAX_CACHED_TOKENS });

    async function getClaims(accessToken) {
        const cachedClaims = verifiedClaims.get(accessToken);
        if (cachedClaims && cachedClaims.exp * 1000 > Date.now()) {
            return cachedClaims;
        }
        const { payload } = await jwtVerify(accessToken, await keyPromise, { algorithms: ['HS256'] });
        verifiedClaims.set(accessToken, payload);
        return payload;
    }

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
                const claims = await getClaims(accessToken);
                return { orgId: claims.org, userId: claims.sub, sessionId: claims.sid };
            } catch {
                throw new UnauthorizedError('invalid_token', 'The access token is missing, invalid or expired');
            }
        },
    };
}
