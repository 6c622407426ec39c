/** Passes each request for `route` to `handleRequest({ config, send, position })`. `position` counts from 1. */
export function interceptRoute(phone, route, handleRequest) {
    let position = 0;
    phone.network.interceptor = (request) => {
        if (request.route !== route) {
            return request.send();
        }
        position += 1;
        return handleRequest({ ...request, position });
    };
}

export function dropRequest() {
    throw new Error('The connection dropped');
}

/** The server handles the request, but its response does not arrive. */
export async function dropResponse({ send }) {
    await send();
    dropRequest();
}

/** Never answers, and rejects when the phone aborts the request. */
export function stallRequest({ config }) {
    return new Promise((resolve, reject) =>
        config.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
    );
}

export function buildResponse(status, data) {
    return { status, data, headers: {} };
}

export function buildErrorResponse(status, code) {
    return buildResponse(status, JSON.stringify({ error: { code, message: code, details: {} } }));
}

/** The device reports a connection, but no request reaches the server. */
export function makeServerUnreachable(phone) {
    phone.network.interceptor = dropRequest;
}

export function createDeferred() {
    let resolve;
    const promise = new Promise((resolvePromise) => {
        resolve = resolvePromise;
    });
    return { promise, resolve };
}
