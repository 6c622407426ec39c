import { ApiError } from '@chalkline/domain/errors';
import { readDatabaseUrl } from '../config.js';
import { translateDatabaseError } from '../db/errors.js';
import { assertDatabaseMigrated } from '../db/migrate.js';
import { createPool } from '../db/pool.js';
import { createWriteQueue } from '../db/writeQueue.js';
import { createLogger } from '../logger.js';

function describeError(error) {
    if (error instanceof ApiError && error.details.fields) {
        return Object.entries(error.details.fields)
            .map(([field, code]) => `Invalid ${field}: ${code}`)
            .join('\n');
    }
    return error.message || error.code;
}

/** Runs an entry point. A failure prints its message, without a stack, and exits with status 1. */
export async function runCommand(task) {
    try {
        await task();
    } catch (error) {
        console.error(describeError(translateDatabaseError(error)));
        process.exit(1);
    }
}

/** Runs `task(context)` as an operator command on `DATABASE_URL`. */
export function runDatabaseCommand(task) {
    return runCommand(async () => {
        const databaseUrl = readDatabaseUrl(process.env);
        await assertDatabaseMigrated(databaseUrl);
        const pool = createPool(databaseUrl, createLogger());
        await task({ pool, writeQueue: createWriteQueue() });
        await pool.end();
    });
}
