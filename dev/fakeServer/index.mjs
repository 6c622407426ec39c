import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { ApiError, NotFoundError } from '@chalkline/domain/errors';
import { MAX_JSON_BYTES } from '@chalkline/domain/limits';
import { createAccessTokens } from '@chalkline/server/src/features/auth/accessTokens.js';
import { requireAccessToken } from '@chalkline/server/src/http/authentication.js';
import { createErrorHandler } from '@chalkline/server/src/http/errorHandler.js';
import express from 'express';
import { createAccountRoutes, createAuthRoutes } from './routes/accounts.mjs';
import { createFileRoutes } from './routes/files.mjs';
import { createRecordRoutes } from './routes/records.mjs';
import { startSocketServer } from './socket.mjs';

const REAL_SERVER_PATHS = ['/exports/:name', '/users/import', '/projects/:projectId/plans'];

function createApp(context) {
    const app = express();
    app.set('etag', false);
    app.use(express.json({ limit: MAX_JSON_BYTES }));
    app.get('/health', (request, response) => response.json({ status: 'ok' }));
    app.use(createAuthRoutes(context), requireAccessToken(context));
    app.all(REAL_SERVER_PATHS, (request) => {
        throw new ApiError(501, 'needs_real_server', `The fake server does not serve ${request.path}: use npm run dev`);
    });
    app.use(createAccountRoutes(context), createFileRoutes(context), createRecordRoutes(context));
    app.use(() => {
        throw new NotFoundError();
    });
    app.use(createErrorHandler(context.logger));
    return app;
}

/** Starts the in-memory stand-in for the server on `transport`. Returns `{ port, context, stop }`. */
export async function startFakeServer({ host, port, transport, logger }) {
    const context = {
        logger,
        stores: new Map(),
        events: new EventEmitter().setMaxListeners(Infinity),
        accessTokens: createAccessTokens(randomUUID()),
    };
    const httpServer = transport.createServer(createApp(context));
    await once(httpServer.listen(port, host), 'listening');
    const socketServer = startSocketServer(context, httpServer);

    async function stop() {
        const closed = once(httpServer.close(), 'close');
        socketServer.clients.forEach((socket) => socket.terminate());
        httpServer.closeAllConnections();
        await closed;
    }

    return { port: httpServer.address().port, context, stop };
}
