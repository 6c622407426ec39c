import pg from 'pg';
import { BatchingSocket } from './batchingSocket.js';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows take the API's shape, so the domain rules see the same values here as on the phone.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

export function createPool(databaseUrl, logger) {
    // In pipeline mode, statements that are issued together share one round trip. They still run in order.
    const pool = new pg.Pool({
        connectionString: databaseUrl,
        types,
        pipeline: true,
        stream: () => new BatchingSocket(),
        connectionTimeoutMillis: 10_000,
    });
    // An 'error' event without a listener ends the process. The pool listens only on idle connections.
    const logConnectionError = (error) => logger.warn({ error }, 'Database connection failed');
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));
    return pool;
}
