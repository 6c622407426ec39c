import { channelStateUpdateSchema } from '../chat.js';
import { ForbiddenError } from '../errors.js';
import { canDeleteMessage } from '../permissions/messages.js';
import { parseInput } from '../validation.js';
import { acceptLatestChanges } from './lastWriteWins.js';

export function describeAttachmentUploads({ kind, storageKey }) {
    return { storageKeys: [storageKey], field: 'attachment', imagesOnly: kind === 'photo' };
}

export function buildAttachment(values, media) {
    return { durationS: null, ...values, ...media };
}

/** The notification names the message and holds none of its text, so a deleted message leaves nothing behind. */
export function buildChatNotification(channel, messageId, unmutedMemberIds) {
    return {
        userIds: unmutedMemberIds,
        type: 'chat_message',
        projectId: channel.projectId,
        target: { collection: 'channels', id: channel.id },
        params: { messageId },
    };
}

export function assertCanDeleteMessage(actor, message) {
    if (!canDeleteMessage(actor, message)) {
        throw new ForbiddenError(`User ${actor.id} cannot delete message ${message.id}`);
    }
}

/** Returns `{ lastReadAt, muted }`. Each is undefined when the write leaves it unchanged. */
export function parseChannelStateUpdate(actor, write) {
    const { lastReadAt, muted } = parseInput(channelStateUpdateSchema, write.payload);
    // All users' states of a channel share its id and so its stamps, hence one field name per user.
    const field = `muted:${actor.id}`;
    const changes = muted === undefined ? {} : acceptLatestChanges(write, { [field]: muted });
    return { lastReadAt, muted: changes[field] };
}

/** A `readAt` in the future would mark messages as read before they are sent. `latestSentAt` is null without any. */
export function limitReadTime(readAt, { latestSentAt, now }) {
    const limit = latestSentAt > now ? latestSentAt : now;
    return readAt < limit ? readAt : limit;
}

export function hasReadAllMessages(lastReadAt, latestSentAt) {
    return latestSentAt === null || lastReadAt >= latestSentAt;
}
