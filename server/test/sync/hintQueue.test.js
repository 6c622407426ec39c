import { jest } from '@jest/globals';
import { createHintQueue } from '../../src/realtime/hintQueue.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createConnections(count) {
    return Array.from({ length: count }, () => ({ socket: { send: jest.fn() } }));
}

function countHints(connections) {
    return connections.reduce((sum, { socket }) => sum + socket.send.mock.calls.length, 0);
}

test('sends the first 10 hints at once', () => {
    const connections = createConnections(25);

    createHintQueue({ waitingCount: 0 }).queueHints(connections);

    expect(countHints(connections)).toBe(10);
});

test('sends 200 hints within a second', () => {
    const connections = createConnections(200);

    createHintQueue({ waitingCount: 0 }).queueHints(connections);
    jest.advanceTimersByTime(1000);

    expect(countHints(connections)).toBe(200);
});

test('sends one hint for all changes from the time that requests waited for the database', () => {
    const pool = { waitingCount: 1 };
    const connections = createConnections(1);
    const { queueHints } = createHintQueue(pool);
    queueHints(connections);
    queueHints(connections);

    pool.waitingCount = 0;
    jest.advanceTimersByTime(1000);

    expect(countHints(connections)).toBe(1);
});
