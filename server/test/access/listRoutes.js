import { createApp } from '../../src/app.js';
import { createPlainTransport } from '../support/testServer.js';

function listRouterRoutes(router) {
    return router.stack.flatMap(({ route, handle }) => {
        if (!route) {
            return handle.stack ? listRouterRoutes(handle) : [];
        }
        return [route.path].flat().flatMap((path) => Object.keys(route.methods).map((method) => ({ method, path })));
    });
}

/** Lists the `{ method, path }` of every route, so that a new route is tested without being named. */
export function listRoutes(server) {
    return listRouterRoutes(createApp(server.context, createPlainTransport()).router);
}
