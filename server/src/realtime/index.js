import { STATUS_CODES } from 'node:http';
import { ForbiddenError, NotFoundError } from '@chalkline/domain/errors';
import { WebSocketServer } from 'ws';
import { assertSessionActive } from '../features/auth/actor.js';
import { toApiError } from '../http/errorHandler.js';
import { startRequestLog } from '../http/requestLog.js';
import { createHub } from './hub.js';
import { createFrameReceiver } from './inbound.js';
import { startEventListener } from './listener.js';

const SOCKET_PATH = '/ws';
const MAX_FRAME_BYTES = 64 * 1024;
const HEARTBEAT_INTERVAL_MS = 30_000;

async function authenticateUpgrade(context, transport, request) {
    if (!transport.acceptsRequest(request)) {
        throw new ForbiddenError('The upgrade did not arrive as HTTPS through a trusted proxy');
    }
    const [path, query] = request.url.split('?');
    if (path !== SOCKET_PATH) {
        throw new NotFoundError();
    }
    const session = await context.accessTokens.verifyToken(new URLSearchParams(query).get('token'));
    await assertSessionActive(context, session);
    return session;
}

function startHeartbeat(socket) {
    let hasAnswered = true;
    const timer = setInterval(() => {
        if (!hasAnswered) {
            socket.terminate();
            return;
        }
        hasAnswered = false;
        socket.ping();
    }, HEARTBEAT_INTERVAL_MS);
    socket.on('pong', () => {
        hasAnswered = true;
    });
    socket.once('close', () => clearInterval(timer));
}

/** Serves `/ws` on `httpServer`. */
export async function startRealtime(context, { httpServer, transport, databaseUrl }) {
    const { logger } = context;
    const hub = createHub(context);
    const receiver = createFrameReceiver(context);
    const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
    const listener = await startEventListener({
        databaseUrl,
        logger,
        onEvent: hub.dispatchEvent,
        onReconnect: hub.recoverMissedEvents,
    });

    httpServer.on('upgrade', async (request, tcpSocket, head) => {
        const logResponse = startRequestLog(logger, request);
        tcpSocket.on('error', () => tcpSocket.destroy());
        try {
            const session = await authenticateUpgrade(context, transport, request);
            socketServer.handleUpgrade(request, tcpSocket, head, (socket) => {
                logResponse({ route: SOCKET_PATH, status: 101 });
                socket.on('error', (error) => logger.debug({ error }, 'Socket failed'));
                startHeartbeat(socket);
                hub.addConnection({ socket, session });
                receiver.addConnection({ socket, session });
            });
        } catch (error) {
            const { status } = toApiError(error, logger);
            logResponse({ route: status === 404 ? null : SOCKET_PATH, status });
            // No timeout applies after an upgrade request, so a client could hold a half-closed socket open.
            tcpSocket.once('finish', () => tcpSocket.destroy());
            tcpSocket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
        }
    });

    return {
        async stop() {
            socketServer.close();
            socketServer.clients.forEach((socket) => socket.terminate());
            await receiver.waitForFrames();
            await listener.stop();
            await hub.waitForDeliveries();
        },
    };
}
