import { createWriteQueue } from './db/writeQueue.js';
import { createAccessTokens } from './features/auth/accessTokens.js';
import { createSignInLimiter } from './features/auth/signInLimiter.js';

const DEFAULT_SCRYPT_COST = 2 ** 15;

/** Builds the dependencies that routes, services and jobs share. */
export function createContext({ pool, mediaStore, logger, jwtSecret, scryptCost = DEFAULT_SCRYPT_COST }) {
    return {
        pool,
        mediaStore,
        logger,
        scryptCost,
        accessTokens: createAccessTokens(jwtSecret),
        signInLimiter: createSignInLimiter(pool),
        writeQueue: createWriteQueue(),
    };
}
