import { parseMessage } from '@chalkline/domain/chat';
import {
    assertCanDeleteMessage,
    buildAttachment,
    buildChatNotification,
    describeAttachmentUploads,
} from '@chalkline/domain/writes/chat';
import { queueRecordEvent } from '../../realtime/events.js';
import { listUnmutedMemberIds } from '../channels/queries.js';
import { getActorChannel, getChannelAudience } from '../channels/service.js';
import { attachMedia } from '../files/attachments.js';
import { notifyUsers } from '../notifications/service.js';
import { getVisibleRow } from '../records/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function attachFile(transaction, actor, recordId, attachment) {
    const uploads = describeAttachmentUploads(attachment);
    const [media] = await attachMedia(transaction, actor, { collection: 'messages', recordId }, uploads);
    return buildAttachment(attachment, media);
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
    const memberIds = await listUnmutedMemberIds(transaction, channel);
    await notifyUsers(transaction, actor, buildChatNotification(channel, id, memberIds));
}

export async function deleteMessage(transaction, actor, write) {
    const message = await getVisibleRow(transaction, actor, queries.VISIBLE_MESSAGES_SQL, write.docId);
    assertCanDeleteMessage(actor, message);
    await queries.deleteMessage(transaction, message.id);
    await recordRemovals(transaction, 'messages', [{ id: message.id, projectId: message.projectId }]);
}

export async function eraseMessages(transaction, userId) {
    await recordRemovals(transaction, 'messages', await queries.deleteSenderMessages(transaction, userId));
}
