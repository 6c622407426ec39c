import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Connects `user` to `/ws` and collects the frames that arrive. */
export async function openTestSocket(user) {
    const url = `${user.server.url.replace('http', 'ws')}/ws?token=${user.accessToken}`;
    const socket = new WebSocket(url, { ca: user.server.certificate, headers: user.server.headers });
    const frames = [];
    socket.on('message', (text) => frames.push(JSON.parse(text)));
    await once(socket, 'open');
    return {
        socket,
        frames,
        waitForFrame: (type) => waitUntil(() => frames.find((frame) => frame.type === type)),
        waitForClose: () => waitUntil(() => socket.readyState === WebSocket.CLOSED),
        // A pong follows every frame that the server sent before it.
        async flushFrames() {
            socket.ping();
            await once(socket, 'pong');
        },
    };
}
