import { RateLimitError } from '@chalkline/domain/errors';
import pLimit from 'p-limit';

const MAX_QUEUE_LENGTH = 500;

/** Serializes each organization's writes before they take a connection, so that none can starve the pool. */
export function createWriteQueue() {
    const queues = new Map();

    function enqueueWrite(orgId, task) {
        if (!queues.has(orgId)) {
            queues.set(orgId, pLimit(1));
        }
        const queue = queues.get(orgId);
        if (queue.pendingCount >= MAX_QUEUE_LENGTH) {
            throw new RateLimitError(5);
        }
        return queue(task);
    }

    return { enqueueWrite };
}
