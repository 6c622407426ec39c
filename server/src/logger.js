import { pino } from 'pino';

// The message and detail of an error can quote user content, so only its identity and frames are logged.
function serializeError(error) {
    const messageLineCount = String(error.message).split('\n').length;
    return {
        type: error.constructor.name,
        code: error.code,
        constraint: error.constraint,
        frames: error.stack
            ?.split('\n')
            .slice(messageLineCount)
            .filter((line) => line.startsWith('    at ')),
    };
}

export function createLogger(destination) {
    return pino({ serializers: { error: serializeError } }, destination);
}
