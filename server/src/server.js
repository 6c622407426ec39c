import { once } from 'node:events';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { createPool } from './db/pool.js';
import { JOBS } from './jobs/index.js';
import { startJobs } from './jobs/scheduler.js';
import { startRealtime } from './realtime/index.js';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Longer than the 60 s that proxies commonly keep a connection, or they would reuse one that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_INTERVAL_MS = 100;

/** Starts HTTP and the socket on `transport`, and the jobs. Returns `{ port, context, stop }`. */
export async function startServer({ databaseUrl, host, port, transport, jobs = JOBS, ...options }) {
    const pool = createPool(databaseUrl, options.logger);
    const context = createContext({ pool, ...options });
    const httpServer = transport.createServer(createApp(context, transport));
    // A large upload on a slow link outlasts any fixed limit, so only inactivity ends a request.
    httpServer.requestTimeout = 0;
    httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);

    const realtime = await startRealtime(context, { httpServer, transport, databaseUrl });
    await once(httpServer.listen(port, host), 'listening');
    const scheduler = startJobs(context, jobs);

    async function stop() {
        const closed = once(httpServer.close(), 'close');
        // A connection that is busy now would otherwise stay open after its response.
        const drainTimer = setInterval(() => httpServer.closeIdleConnections(), DRAIN_INTERVAL_MS);
        await realtime.stop();
        await scheduler.stop();
        await closed;
        clearInterval(drainTimer);
        await pool.end();
    }

    return { port: httpServer.address().port, context, stop };
}
