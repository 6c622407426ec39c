import { parseMessage } from '@chalkline/domain/chat';
import { ForbiddenError } from '@chalkline/domain/errors';
import { canDeleteMessage } from '@chalkline/domain/permissions/messages';
import { queueRecordEvent } from '../../realtime/events.js';
import { listUnmutedMemberIds } from '../channels/queries.js';
import { getActorChannel, getChannelAudience } from '../channels/service.js';
import { attachMedia } from '../files/attachments.js';
import { notifyUsers } from '../notifications/service.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function attachFile(transaction, actor, recordId, attachment) {
    const [media] = await attachMedia(transaction, actor, {
        collection: 'messages',
        recordId,
        storageKeys: [attachment.storageKey],
        field: 'attachment',
        imagesOnly: attachment.kind === 'photo',
    });
    return { durationS: null, ...attachment, ...media };
}

// The notification names the message and holds none of its text, so a deleted message leaves nothing behind.
async function notifyMembers(transaction, actor, channel, messageId) {
    await notifyUsers(transaction, actor, await listUnmutedMemberIds(transaction, channel), {
        type: 'chat_message',
        projectId: channel.projectId,
        target: { collection: 'channels', id: channel.id },
        params: { messageId },
    });
}

export async function createMessage(transaction, actor, write) {
    const { clientId: id, channelId, text, attachment } = parseMessage(write);
    // The socket and the Outbox can both deliver one message.
    if (await queries.hasSentMessage(transaction, actor.id, id)) {
        return;
    }
    const channel = getActorChannel(actor, channelId);
    await queries.insertMessage(transaction, {
        id,
        channelId,
        text,
        projectId: channel.projectId,
        senderId: actor.id,
        attachment: attachment && (await attachFile(transaction, actor, id, attachment)),
    });
    queueRecordEvent(transaction, getChannelAudience(channel), { type: 'message:new', collection: 'messages', id });
    await notifyMembers(transaction, actor, channel, id);
}

export async function deleteMessage(transaction, actor, write) {
    const message = await getVisibleRow(transaction, actor, queries.VISIBLE_MESSAGES_SQL, write.docId);
    if (!canDeleteMessage(actor, message)) {
        throw new ForbiddenError(`User ${actor.id} cannot delete message ${message.id}`);
    }
    await queries.deleteMessage(transaction, message.id);
    await recordRemovals(transaction, 'messages', [{ id: message.id, projectId: message.projectId }]);
}

export async function eraseMessages(transaction, userId) {
    await recordRemovals(transaction, 'messages', await queries.deleteSenderMessages(transaction, userId));
}
