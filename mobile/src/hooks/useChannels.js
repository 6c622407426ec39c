import { useMemo } from 'react';
import { countUnreadMessages, findChannel, listChannels } from '../storage/queries/channels';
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
    const { saveWrites } = useWorkspace();

    return useMemo(() => {
        function updateState({ id, projectId }, payload) {
            // The default orderKey is the id, which the channel's project shares.
            const orderKey = `channelStates/${id}`;
            return saveWrites([
                { op: 'update', collection: 'channelStates', docId: id, payload, localFields: { projectId }, orderKey },
            ]);
        }

        return {
            async markRead(channel, sentAt) {
                if (sentAt > (channel.lastReadAt ?? '')) {
                    await updateState(channel, { lastReadAt: sentAt });
                }
            },
            setMuted: (channel, muted) => updateState(channel, { muted }),
        };
    }, [saveWrites]);
}
