import { parseMessage } from '@chalkline/domain/chat';
import {
    assertCanDeleteMessage,
    buildAttachment,
    buildChatNotification,
    describeAttachmentUploads,
    hasReadAllMessages,
    limitReadTime,
    parseChannelStateUpdate,
} from '@chalkline/domain/writes/chat';
import {
    findRecord,
    getNextTime,
    getVisibleRecord,
    insertRecord,
    listRecords,
    queueFrame,
    removeRecords,
    saveRecord,
} from '../store.mjs';
import { getOwnMedia } from '../uploads.mjs';
import { findChatNotification, notifyUsers } from './notifications.mjs';

function findLatestTime(times) {
    return times.filter(Boolean).sort().at(-1) ?? null;
}

function findLatestSentAt(store, channelId) {
    return findLatestTime(listRecords(store, 'messages', { channelId }).map(({ sentAt }) => sentAt));
}

function listUnmutedMemberIds(store, channel) {
    const mutedStates = listRecords(store, 'channelStates', { id: channel.id, muted: true });
    return channel.memberIds.filter((memberId) => !mutedStates.some(({ userId }) => userId === memberId));
}

export function createMessage(store, actor, write) {
    const { attachment, ...values } = parseMessage(write);
    // The socket and the Outbox can both deliver one message.
    if (findRecord(store, 'messages', write.docId)?.senderId === actor.id) {
        return;
    }
    const channel = getVisibleRecord(store, actor, 'channels', values.channelId);
    const [media] = attachment ? getOwnMedia(store, actor, describeAttachmentUploads(attachment)) : [];

    const record = insertRecord(store, 'messages', {
        ...values,
        id: write.docId,
        projectId: channel.projectId,
        senderId: actor.id,
        attachment: attachment && buildAttachment(attachment, media),
        sentAt: getNextTime(findLatestSentAt(store, channel.id), store.clock),
    });
    queueFrame(store, { type: 'message:new', collection: 'messages', record });
    notifyUsers(store, actor, buildChatNotification(channel, record.id, listUnmutedMemberIds(store, channel)));
}

export function deleteMessage(store, actor, write) {
    assertCanDeleteMessage(actor, getVisibleRecord(store, actor, 'messages', write.docId));
    removeRecords(store, 'messages', { id: write.docId });
}

function markChannelRead(store, state, readAt) {
    const latestSentAt = findLatestSentAt(store, state.id);
    const lastReadAt = findLatestTime([state.lastReadAt, limitReadTime(readAt, { latestSentAt, now: store.clock })]);
    const record = saveRecord(store, 'channelStates', { ...state, lastReadAt });
    const data = { channelId: state.id, lastReadAt };
    queueFrame(store, { type: 'channel:read', collection: 'channelStates', record, data });

    const notification = findChatNotification(store, state.userId, state.id);
    if (notification?.readAt === null && hasReadAllMessages(lastReadAt, latestSentAt)) {
        saveRecord(store, 'notifications', { ...notification, readAt: store.clock });
    }
}

export function updateChannelState(store, actor, write) {
    const { id, projectId } = getVisibleRecord(store, actor, 'channels', write.docId);
    const [previous = { lastReadAt: null, muted: false }] = listRecords(store, 'channelStates', {
        id,
        userId: actor.id,
    });
    const { lastReadAt, muted = previous.muted } = parseChannelStateUpdate(actor, write);

    const state = saveRecord(store, 'channelStates', { ...previous, id, projectId, userId: actor.id, muted });
    if (lastReadAt) {
        markChannelRead(store, state, lastReadAt);
    }
}
