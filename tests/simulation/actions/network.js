import { buildErrorResponse, dropRequest, dropResponse } from '../../sync/support/faults';

const ROUTE_PREFIXES = ['POST /outbox', 'POST /files', 'GET /sync', 'GET /sync', 'GET /files', 'POST /auth/refresh'];
const REQUEST_HANDLERS = [dropRequest, dropResponse, () => buildErrorResponse(503, 'unavailable')];
const MAX_ATTEMPTS = 10;
export const MAX_BACKOFF_MS = 600_000;

export const networkActions = {
    setNetworkState: ({ phone, choose }) => phone.device.setOnline(choose([true, false])),
    setPageSize: ({ phone, choose }) => phone.network.setPageSize(choose([2, 5, 10])),
    expireToken: ({ phone }) => phone.network.expireToken(),

    disturbRequest({ phone, choose }) {
        phone.network.scheduleFault({
            routePrefix: choose(ROUTE_PREFIXES),
            skipCount: choose([0, 0, 1, 2]),
            handleRequest: choose(REQUEST_HANDLERS),
        });
    },

    dropOutboxResponse({ phone }) {
        phone.network.scheduleFault({ routePrefix: 'POST /outbox', handleRequest: dropResponse });
    },

    /** The next frame reaches the server, and the connection drops before its answer. */
    dropSocketAnswer({ phone, choose }) {
        const socket = choose(phone.device.appProcess.sockets.slice(-1));
        const sendFrame = socket.send.bind(socket);
        socket.send = (frame) => sendFrame(frame, () => socket.terminate());
    },

    /** The device reports a connection, but the server is unreachable until the queued items have failed. */
    async exhaustAttempts({ phone, workspace }) {
        phone.network.setUnreachable(true);
        phone.device.setOnline(true);
        for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
            await workspace.sync.waitUntilIdle();
            phone.advanceTimers(MAX_BACKOFF_MS);
        }
        phone.network.setUnreachable(false);
    },
};
