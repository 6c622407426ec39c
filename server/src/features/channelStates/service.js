import { channelStateUpdateSchema } from '@chalkline/domain/chat';
import { parseInput } from '@chalkline/domain/validation';
import { queueEvent } from '../../realtime/events.js';
import { getActorChannel } from '../channels/service.js';
import { findLatestSentAt } from '../messages/queries.js';
import { markChatNotificationRead } from '../notifications/queries.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { recordRemovals } from '../records/service.js';
import * as queries from './queries.js';

// All users' states of a channel share its id and so its stamps, hence one field name per user.
function acceptLatestMuted(write, userId, muted) {
    const field = `muted:${userId}`;
    return muted === undefined ? undefined : acceptLatestChanges(write, { [field]: muted })[field];
}

async function markChannelRead(transaction, actor, channel, readAt) {
    const latestSentAt = await findLatestSentAt(transaction, channel.id);
    // A time in the future would mark messages as read before they are sent.
    const limit = latestSentAt > transaction.changedAt ? latestSentAt : transaction.changedAt;
    const lastReadAt = await queries.saveChannelState(transaction, actor.id, channel, {
        lastReadAt: readAt < limit ? readAt : limit,
    });
    if (latestSentAt === null || lastReadAt >= latestSentAt) {
        await markChatNotificationRead(transaction, actor.id, channel.id);
    }
    const audience = { scope: 'user', userId: actor.id };
    queueEvent(transaction, audience, { type: 'channel:read', data: { channelId: channel.id, lastReadAt } });
}

export async function updateChannelState(transaction, actor, write) {
    const channel = getActorChannel(actor, write.docId);
    const { lastReadAt, muted } = parseInput(channelStateUpdateSchema, write.payload);
    await queries.saveChannelState(transaction, actor.id, channel, {
        muted: acceptLatestMuted(write, actor.id, muted),
    });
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
