import { SYNC_HINT } from './events.js';

const HINT_FRAME = JSON.stringify({ type: SYNC_HINT, data: {} });
const INTERVAL_MS = 50;
const MAX_HINTS_PER_INTERVAL = 10;

/**
 * Every hint causes a pull, so a busy process paces its hints to keep capacity for writes. A socket that waits
 * gets one hint for all changes meanwhile. A quiet process sends at once.
 */
export function createHintQueue(pool) {
    const waitingSockets = new Set();
    let sentCount = 0;
    let timer = null;

    function sendHints() {
        for (const socket of waitingSockets) {
            if (sentCount === MAX_HINTS_PER_INTERVAL || pool.waitingCount > 0) {
                break;
            }
            waitingSockets.delete(socket);
            socket.send(HINT_FRAME);
            sentCount += 1;
        }
        if (sentCount + waitingSockets.size > 0) {
            timer ??= setTimeout(startNextInterval, INTERVAL_MS).unref();
        }
    }

    function startNextInterval() {
        sentCount = 0;
        timer = null;
        sendHints();
    }

    return {
        queueHints(connections) {
            connections.forEach(({ socket }) => waitingSockets.add(socket));
            sendHints();
        },
    };
}
