const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 10_000, 30_000];

/** Keeps `/ws` connected from `connect()` until `disconnect()`. */
export function createSocket({ serverUrl, WebSocket, clock }, client, { onOpen, onFrame, onClose }) {
    let socket = null;
    let isEnabled = false;
    let failureCount = 0;
    let reconnectTimer;

    function scheduleReconnect() {
        clock.clearTimeout(reconnectTimer);
        if (isEnabled) {
            // The jitter spreads the reconnects of all phones after a server restart.
            const delayMs =
                (RECONNECT_DELAYS_MS[failureCount] ?? RECONNECT_DELAYS_MS.at(-1)) * (0.5 + Math.random() / 2);
            failureCount += 1;
            reconnectTimer = clock.setTimeout(connect, delayMs);
        }
    }

    function openSocket(accessToken) {
        if (!isEnabled || socket) {
            return;
        }
        socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`);
        socket.onopen = () => {
            failureCount = 0;
            onOpen();
        };
        socket.onmessage = (event) => onFrame(JSON.parse(event.data));
        // A close event follows every error.
        socket.onerror = () => {};
        socket.onclose = (event) => {
            socket = null;
            onClose(event.code);
            scheduleReconnect();
        };
    }

    function connect() {
        isEnabled = true;
        client.getAccessToken().then(openSocket, scheduleReconnect);
    }

    function disconnect() {
        isEnabled = false;
        clock.clearTimeout(reconnectTimer);
        if (socket) {
            socket.onclose = null;
            socket.close();
            socket = null;
        }
    }

    return { connect, disconnect };
}
