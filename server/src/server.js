import { once } from 'node:events';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { createPool } from './db/pool.js';
import { JOBS } from './jobs/index.js';
import { startJobs } from './jobs/scheduler.js';
import { startRealtime } from './realtime/index.js';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;

/** Starts HTTP and the socket on `transport`, and the jobs. Returns `{ port, context, stop }`. */
export async function startServer({ databaseUrl, host, port, transport, jobs = JOBS, ...options }) {
    const pool = createPool(databaseUrl, options.logger);
    const context = createContext({ pool, ...options });
    const httpServer = transport.createServer(createApp(context, transport));
    // A large upload on a slow link outlasts any fixed limit, so only inactivity ends a request.
    httpServer.requestTimeout = 0;
    httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);

    const realtime = await startRealtime(context, { httpServer, transport, databaseUrl });
    await once(httpServer.listen(port, host), 'listening');
    const scheduler = startJobs(context, jobs);

    async function stop() {
        const closed = once(httpServer.close(), 'close');
        await realtime.stop();
        await scheduler.stop();
        await closed;
        await pool.end();
    }

    return { port: httpServer.address().port, context, stop };
}
