import { createSocket } from '../../src/api/socket';
import { systemClock } from '../../src/services/systemClock';

let connections;
let socket;

beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const WebSocket = jest.fn();
    WebSocket.prototype.close = jest.fn();
    connections = WebSocket.mock.instances;
    socket = createSocket(
        { serverUrl: 'https://chalkline.example', WebSocket, clock: systemClock },
        { getAccessToken: async () => 'token' },
        { onOpen: jest.fn(), onFrame: jest.fn(), onClose: jest.fn() },
    );
    socket.connect();
    await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => {
    jest.useRealTimers();
    jest.restoreAllMocks();
});

async function measureReconnectDelay() {
    const closedAt = Date.now();
    connections.at(-1).onclose({ code: 1006 });
    await jest.advanceTimersToNextTimerAsync();
    return Date.now() - closedAt;
}

test('reconnects with a growing delay of at most 30 s', async () => {
    for (const expectedDelayMs of [1000, 2000, 5000, 10_000, 30_000, 30_000]) {
        expect(await measureReconnectDelay()).toBe(expectedDelayMs);
    }
});

test('resets the delay once a connection has opened', async () => {
    await measureReconnectDelay();

    connections.at(-1).onopen();

    expect(await measureReconnectDelay()).toBe(1000);
});

test('replaces a connection whose handshake does not end', async () => {
    await jest.advanceTimersByTimeAsync(11_000);

    expect(connections).toHaveLength(2);
});

test('leaves no timer after disconnect', () => {
    connections[0].onopen();

    socket.disconnect();

    expect(jest.getTimerCount()).toBe(0);
});
