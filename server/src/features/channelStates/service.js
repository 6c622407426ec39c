import { hasReadAllMessages, limitReadTime, parseChannelStateUpdate } from '@chalkline/domain/writes/chat';
import { queueEvent } from '../../realtime/events.js';
import { getActorChannel } from '../channels/service.js';
import { findLatestSentAt } from '../messages/queries.js';
import { markChatNotificationRead } from '../notifications/queries.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

async function markChannelRead(transaction, actor, channel, readAt) {
    const latestSentAt = await findLatestSentAt(transaction, channel.id);
    const lastReadAt = await queries.saveChannelState(transaction, actor.id, channel, {
        lastReadAt: limitReadTime(readAt, { latestSentAt, now: transaction.changedAt }),
    });
    if (hasReadAllMessages(lastReadAt, latestSentAt)) {
        await markChatNotificationRead(transaction, actor.id, channel.id);
    }
    const audience = { scope: 'user', userId: actor.id };
    queueEvent(transaction, audience, { type: 'channel:read', data: { channelId: channel.id, lastReadAt } });
}

export async function updateChannelState(transaction, actor, write) {
    const channel = getActorChannel(actor, write.docId);
    const { lastReadAt, muted } = parseChannelStateUpdate(actor, write);
    await queries.saveChannelState(transaction, actor.id, channel, { muted });
    if (lastReadAt) {
        await markChannelRead(transaction, actor, channel, lastReadAt);
    }
}

export async function removeChannelStates(transaction, userIds, channelId = null) {
    await recordRemovals(
        transaction,
        'channelStates',
        await queries.deleteChannelStates(transaction, userIds, channelId),
    );
}
