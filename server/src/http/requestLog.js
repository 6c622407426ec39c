/** Returns a function that logs the request's outcome. It takes the route's pattern, since a URL can hold a token. */
export function startRequestLog(logger, request) {
    const startTime = performance.now();
    return ({ route, status }) => {
        const durationMs = Math.round(performance.now() - startTime);
        logger.info({ method: request.method, route, status, durationMs }, 'Request');
    };
}

/** `route` is null when the request reached no route, and `status` when the client left before the answer. */
export function logRequests(logger) {
    return (request, response, next) => {
        const logResponse = startRequestLog(logger, request);
        response.once('close', () =>
            logResponse({
                route: request.route?.path ?? null,
                status: response.headersSent ? response.statusCode : null,
            }),
        );
        next();
    };
}
