import { randomUUID } from 'node:crypto';

export function buildMessagePayload(channelId, values) {
    return { channelId, clientId: randomUUID(), text: 'The crane is here.', ...values };
}

/** Returns the Outbox item's `{ status, record, error }`. */
export function submitMessage(user, payload) {
    return user.submitCreate('messages', payload, { docId: payload.clientId });
}

export async function createMessage(user, channelId, values) {
    return (await user.request('post', '/messages').send(buildMessagePayload(channelId, values)).expect(201)).body;
}

/** Lists the texts of a channel's messages in the order of `sentAt`. */
export async function listMessageTexts(user, channelId) {
    const messages = await user.listRecords('/messages', { channelId });
    return messages.sort((first, second) => first.sentAt.localeCompare(second.sentAt)).map(({ text }) => text);
}
