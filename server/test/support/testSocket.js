import { once } from 'node:events';
import { WebSocket } from 'ws';
import { waitUntil } from './waitUntil.js';

/** Connects `user` to `/ws` and collects the frames that arrive. */
export async function openTestSocket(user) {
    const socket = new WebSocket(`${user.server.url.replace('http', 'ws')}/ws?token=${user.accessToken}`);
    const frames = [];
    socket.on('message', (text) => frames.push(JSON.parse(text)));
    await once(socket, 'open');
    return {
        socket,
        frames,
        waitForFrame: (type) => waitUntil(() => frames.find((frame) => frame.type === type)),
        waitForClose: () => waitUntil(() => socket.readyState === WebSocket.CLOSED),
    };
}
