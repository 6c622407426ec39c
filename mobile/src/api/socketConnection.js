const HEARTBEAT_INTERVAL_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;

/**
 * One WebSocket connection. It closes when its handshake, a ping or a message stays unanswered, because a dead
 * connection raises no event. `onClose(code)` is called once, whichever side closes it.
 */
export function openSocketConnection({ WebSocket, clock }, url, { onOpen, onFrame, onClose }) {
    const socket = new WebSocket(url);
    let isOpen = false;
    let pendingMessage = null;
    let livenessTimer = clock.setTimeout(close, ANSWER_TIMEOUT_MS);

    function sendFrame(type, data) {
        socket.send(JSON.stringify({ type, data }));
    }

    // React Native's WebSocket neither reports protocol pings nor their pongs, hence a frame.
    function sendPing() {
        livenessTimer = clock.setTimeout(close, ANSWER_TIMEOUT_MS);
        sendFrame('ping', {});
    }

    function schedulePing() {
        clock.clearTimeout(livenessTimer);
        livenessTimer = clock.setTimeout(sendPing, HEARTBEAT_INTERVAL_MS);
    }

    function settleMessage(state) {
        clock.clearTimeout(pendingMessage?.timer);
        pendingMessage?.resolve(state);
        pendingMessage = null;
    }

    /** Resolves to the data of the answering `message:state`, or to null without one. Await it before the next call. */
    async function sendMessage(payload) {
        if (!isOpen) {
            return null;
        }
        sendFrame('message:send', payload);
        return new Promise((resolve) => {
            pendingMessage = { clientId: payload.clientId, resolve, timer: clock.setTimeout(close, ANSWER_TIMEOUT_MS) };
        });
    }

    function handleClose(code) {
        isOpen = false;
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        clock.clearTimeout(livenessTimer);
        settleMessage(null);
        onClose(code);
    }

    // A dead connection never completes the closing handshake, so this does not wait for the close event.
    function close() {
        handleClose();
        socket.close();
    }

    socket.onopen = () => {
        isOpen = true;
        schedulePing();
        onOpen();
    };
    socket.onmessage = (event) => {
        const frame = JSON.parse(event.data);
        schedulePing();
        if (frame.type === 'message:state' && frame.data.clientId === pendingMessage?.clientId) {
            settleMessage(frame.data);
        }
        onFrame(frame);
    };
    // A close event follows every error.
    socket.onerror = () => {};
    socket.onclose = (event) => handleClose(event.code);

    return { sendMessage, close };
}
