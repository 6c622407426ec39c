import { openTestSocket } from '../support/testSocket.js';
import { waitUntil } from '../support/waitUntil.js';

/** A test socket that also sends. */
export async function openChatSocket(user) {
    const connection = await openTestSocket(user);
    const listFrameData = (type) => connection.frames.filter((frame) => frame.type === type).map(({ data }) => data);
    const sendFrame = (type, data) => connection.socket.send(JSON.stringify({ type, data }));

    /** Sends all `payloads` without waiting in between, and returns the data of their `message:state` frames. */
    async function sendMessages(payloads) {
        const earlierCount = listFrameData('message:state').length;
        payloads.forEach((payload) => sendFrame('message:send', payload));
        await waitUntil(() => listFrameData('message:state').length === earlierCount + payloads.length);
        return listFrameData('message:state').slice(earlierCount);
    }

    return {
        ...connection,
        listFrameData,
        sendFrame,
        sendMessages,
        sendMessage: async (payload) => (await sendMessages([payload]))[0],
    };
}
