import { BadRequestError, RateLimitError } from '@chalkline/domain/errors';
import pLimit from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { applySingleWrite } from '../features/outbox/service.js';
import { toApiError } from '../http/errorHandler.js';

const RATE_WINDOW_S = 60;
const MAX_FRAMES_PER_WINDOW = 300;
// A client that ignores this many refusals loses its socket.
const MAX_REFUSALS_PER_WINDOW = 100;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const frameSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('ping') }),
    z.object({ type: z.literal('message:send'), data: z.looseObject({ clientId: z.string() }) }),
]);

/** Returns null for a malformed frame. */
function parseFrame(bytes) {
    try {
        return frameSchema.parse(JSON.parse(bytes));
    } catch {
        return null;
    }
}

function buildRefusalFrame(frame, error) {
    const data = { status: error.status, error };
    return frame?.type === 'message:send'
        ? { type: 'message:state', data: { clientId: frame.data.clientId, state: 'failed', record: null, ...data } }
        : { type: 'error', data };
}

/** Answers the frames that clients send. The messages of one socket are applied in the order of their arrival. */
export function createFrameReceiver(context) {
    // In memory, so that a refused frame costs no query.
    const limiter = new RateLimiterMemory({ points: MAX_FRAMES_PER_WINDOW, duration: RATE_WINDOW_S });
    const activeTasks = new Set();

    async function answerFrame({ session, runInOrder }, frame) {
        if (!frame) {
            throw new BadRequestError('A frame must be JSON of type "ping", or "message:send" with data.clientId');
        }
        if (frame.type === 'ping') {
            return { type: 'pong', data: {} };
        }
        const { clientId } = frame.data;
        const write = { op: 'create', collection: 'messages', docId: clientId, payload: frame.data };
        const record = await runInOrder(() => applySingleWrite(context, session, write));
        return { type: 'message:state', data: { clientId, state: 'sent', record, status: 200, error: null } };
    }

    async function handleFrame(connection, bytes) {
        const { socket, session } = connection;
        const { consumedPoints, msBeforeNext } = await limiter.penalty(session.userId);
        const excessCount = consumedPoints - MAX_FRAMES_PER_WINDOW;
        if (excessCount > MAX_REFUSALS_PER_WINDOW) {
            socket.close(POLICY_VIOLATION_CLOSE_CODE, 'Too many frames');
            return;
        }
        const frame = parseFrame(bytes);
        try {
            if (excessCount > 0) {
                throw new RateLimitError(Math.ceil(msBeforeNext / 1000));
            }
            socket.send(JSON.stringify(await answerFrame(connection, frame)));
        } catch (error) {
            socket.send(JSON.stringify(buildRefusalFrame(frame, toApiError(error, context.logger))));
        }
    }

    return {
        addConnection({ socket, session }) {
            const connection = { socket, session, runInOrder: pLimit(1) };
            socket.on('message', (bytes) => {
                const task = handleFrame(connection, bytes).finally(() => activeTasks.delete(task));
                activeTasks.add(task);
            });
        },

        waitForFrames: () => Promise.all(activeTasks),
    };
}
