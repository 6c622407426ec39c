import { WebSocket } from 'ws';

/** One run of the app. After `kill()`, each of its calls to a guarded service hangs, and so has no effect. */
export function createAppProcess() {
    const sockets = [];
    let isKilled = false;

    function guardFunction(call) {
        return (...parameters) => (isKilled ? new Promise(() => {}) : call(...parameters));
    }

    // Looks each method up at call time, so that a test can replace it with jest.spyOn.
    function guardService(service) {
        return Object.fromEntries(
            Object.keys(service).map((name) => [name, guardFunction((...parameters) => service[name](...parameters))]),
        );
    }

    return {
        guardFunction,
        guardService,
        guardSubscription: (service) => ({ subscribe: (listener) => service.subscribe(guardFunction(listener)) }),
        sockets,

        WebSocket: function createWebSocket(url) {
            if (isKilled) {
                return { close() {} };
            }
            sockets.push(new WebSocket(url));
            return sockets.at(-1);
        },

        kill() {
            isKilled = true;
            sockets.forEach((socket) => socket.terminate());
        },
    };
}
