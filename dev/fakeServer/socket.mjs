import { BadRequestError } from '@chalkline/domain/errors';
import { WebSocketServer } from 'ws';
import { findActor } from './actor.mjs';
import { applySingleWrite } from './outbox.mjs';
import { isVisible } from './store.mjs';

const SESSION_ENDED_CLOSE_CODE = 4401;

function sendFrame(socket, { type, data }) {
    socket.send(JSON.stringify({ type, data }));
}

/** Returns null for a malformed frame. */
function parseFrame(bytes) {
    try {
        return JSON.parse(bytes);
    } catch {
        return null;
    }
}

function submitMessage(context, session, payload) {
    const { clientId } = payload;
    const write = { op: 'create', collection: 'messages', docId: clientId, payload };
    try {
        return { clientId, state: 'sent', record: applySingleWrite(context, session, write), status: 200, error: null };
    } catch (error) {
        return { clientId, state: 'failed', record: null, status: error.status, error };
    }
}

function answerFrame(context, session, frame) {
    if (frame?.type === 'ping') {
        return { type: 'pong', data: {} };
    }
    if (frame?.type === 'message:send' && frame.data?.clientId) {
        return { type: 'message:state', data: submitMessage(context, session, frame.data) };
    }
    const error = new BadRequestError('The frame is neither "ping" nor "message:send" with data.clientId');
    return { type: 'error', data: { status: error.status, error } };
}

function deliverFrames(socket, session, store, frames) {
    const actor = findActor(store, session);
    if (!actor) {
        socket.close(SESSION_ENDED_CLOSE_CODE, 'Session ended');
        return;
    }
    frames.filter((frame) => isVisible(store, actor, frame)).forEach((frame) => sendFrame(socket, frame));
    sendFrame(socket, { type: 'sync:changed', data: {} });
}

/** Sets `request.session`, and resolves to false unless that session is active. */
async function authenticateUpgrade(context, request) {
    const accessToken = new URLSearchParams(request.url.split('?')[1]).get('token');
    const session = await context.accessTokens.verifyToken(accessToken).catch(() => null);
    request.session = session;
    return session !== null && findActor(context.stores.get(session.orgId), session) !== undefined;
}

/** Serves `/ws` on `httpServer`. Every write hints the whole organization to sync. */
export function startSocketServer(context, httpServer) {
    const socketServer = new WebSocketServer({
        server: httpServer,
        path: '/ws',
        verifyClient: ({ req: request }, finish) => authenticateUpgrade(context, request).then(finish),
    });

    socketServer.on('connection', (socket, { session }) => {
        function handleWrite(store, frames) {
            if (store.organization.id === session.orgId) {
                deliverFrames(socket, session, store, frames);
            }
        }

        context.events.on('write', handleWrite);
        socket.once('close', () => context.events.off('write', handleWrite));
        socket.on('error', (error) => context.logger.debug({ error }, 'Socket failed'));
        socket.on('message', (bytes) => sendFrame(socket, answerFrame(context, session, parseFrame(bytes))));
    });
    return socketServer;
}
