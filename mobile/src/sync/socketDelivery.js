import { isRefusal } from '../api/errors';

function isMessageCreate({ op, collection }) {
    return op === 'create' && collection === 'messages';
}

/**
 * Sends a batch that holds only new messages over the socket, and returns one Outbox result per item.
 * Returns null if the batch must be posted instead. A message that has already arrived is not stored twice.
 */
export async function sendOverSocket(socket, items) {
    if (!items.every(isMessageCreate)) {
        return null;
    }
    const results = [];
    // One at a time, so that no message overtakes one that must be sent again.
    for (const { payload } of items) {
        const result = await socket.sendMessage(payload);
        const isFinal = result !== null && (result.status === 200 || isRefusal(result));
        if (!isFinal) {
            return null;
        }
        results.push(result);
    }
    return results;
}
