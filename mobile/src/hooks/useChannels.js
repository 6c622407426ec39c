import { useMemo } from 'react';
import { countUnreadMessages, findChannel, listChannels } from '../storage/queries/channels';
import { findLatestAnchor } from '../storage/queries/messages';
import { useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

const CHANNEL_COLLECTIONS = ['projects', 'channels', 'channelStates'];
const CHAT_COLLECTIONS = [...CHANNEL_COLLECTIONS, 'messages'];

/** `data` is `{ id, projectId, name, memberIds, muted, lastReadAt }`, or null when the channel is not on this phone. */
export function useChannel(channelId) {
    return useRecordQuery({
        name: 'channel',
        collections: CHANNEL_COLLECTIONS,
        params: { channelId },
        read: findChannel,
    });
}

export function useChannels() {
    const { userId } = useWorkspace();
    return useRecordQuery({ name: 'channels', collections: CHAT_COLLECTIONS, params: { userId }, read: listChannels });
}

export function useUnreadMessageCount() {
    const { userId } = useWorkspace();
    return useRecordQuery({
        name: 'unreadMessageTotal',
        collections: CHAT_COLLECTIONS,
        params: { userId },
        read: countUnreadMessages,
    });
}

export function useChannelWrites() {
    const { records, saveWrites } = useWorkspace();

    return useMemo(() => {
        function updateState({ id, projectId }, payload) {
            // The default orderKey is the id, which the channel's project shares.
            const orderKey = `channelStates/${id}`;
            return saveWrites([
                { op: 'update', collection: 'channelStates', docId: id, payload, localFields: { projectId }, orderKey },
            ]);
        }

        async function markRead(channel, sentAt) {
            if (sentAt > (channel.lastReadAt ?? '')) {
                await updateState(channel, { lastReadAt: sentAt });
            }
        }

        // Not up to `lastMessage`: the time of an unsent one would also cover messages that have yet to be pulled.
        async function markAllRead(channel) {
            const { sentAt } = await findLatestAnchor(records, { channelId: channel.id });
            await markRead(channel, sentAt);
        }

        return { markRead, markAllRead, setMuted: (channel, muted) => updateState(channel, { muted }) };
    }, [records, saveWrites]);
}
