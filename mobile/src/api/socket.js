import { openSocketConnection } from './socketConnection';

const RECONNECT_DELAYS_MS = [1000, 2000, 5000, 10_000, 30_000];

/** Keeps `/ws` connected from `connect()` until `disconnect()`. */
export function createSocket({ serverUrl, WebSocket, clock }, client, { onOpen, onFrame, onClose }) {
    let connection = null;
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

    function openConnection(accessToken) {
        if (!isEnabled || connection) {
            return;
        }
        const url = `${serverUrl.replace(/^http/, 'ws')}/ws?token=${accessToken}`;
        connection = openSocketConnection({ WebSocket, clock }, url, {
            onFrame,
            onOpen() {
                failureCount = 0;
                onOpen();
            },
            onClose(code) {
                connection = null;
                onClose(code);
                scheduleReconnect();
            },
        });
    }

    function connect() {
        isEnabled = true;
        client.getAccessToken().then(openConnection, scheduleReconnect);
    }

    function disconnect() {
        isEnabled = false;
        clock.clearTimeout(reconnectTimer);
        connection?.close();
    }

    return { connect, disconnect, sendMessage: async (payload) => connection?.sendMessage(payload) ?? null };
}
