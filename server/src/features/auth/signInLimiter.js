import { RateLimitError } from '@chalkline/domain/errors';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashToken } from './secrets.js';

const WINDOW_S = 15 * 60;
const MAX_FAILURES = { identifier: 10, address: 100 };

function createLimitError(state) {
    return new RateLimitError(Math.ceil(state.msBeforeNext / 1000));
}

/** Counts failed sign-ins per `attempt.identifier` and `attempt.address`, across all server processes. */
export function createSignInLimiter(pool) {
    const limiters = Object.entries(MAX_FAILURES).map(([field, points]) => ({
        field,
        limiter: new RateLimiterPostgres({
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
            keyPrefix: `sign_in_${field}`,
            points,
            duration: WINDOW_S,
        }),
    }));

    return {
        async assertBelowLimit(attempt) {
            for (const { field, limiter } of limiters) {
                const state = await limiter.get(hashToken(attempt[field]));
                if (state?.remainingPoints === 0) {
                    throw createLimitError(state);
                }
            }
        },

        async recordFailure(attempt) {
            for (const { field, limiter } of limiters) {
                const state = await limiter.penalty(hashToken(attempt[field]));
                if (state.consumedPoints > limiter.points) {
                    throw createLimitError(state);
                }
            }
        },
    };
}
