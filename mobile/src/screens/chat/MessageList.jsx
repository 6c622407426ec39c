import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUserLookup } from '../../hooks/useUsers';
import { useOrganization, useWorkspace } from '../../hooks/useWorkspace';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageRow } from './MessageRow';
import { buildMessageRows } from './messageRows';
import { useEndOnResize } from './useEndOnResize';
import { useInitialPosition } from './useInitialPosition';
import { useReadMarks } from './useReadMarks';

const JUMP_BUTTON_DELAY_MS = 300;
const FIXED_POSITION = { startRenderingFromBottom: true };
// An animated scroll would fall behind the opening keyboard, and stop following.
const FOLLOWING_POSITION = { ...FIXED_POSITION, autoscrollToBottomThreshold: 0.15, animateAutoScrollToBottom: false };

/** Returns undefined for the end of the list. */
function findInitialIndex(rows) {
    const index = rows.findIndex((row) => row.isFirstUnread || row.isHit);
    return index === -1 ? undefined : index;
}

function listPhotos(rows) {
    return rows
        .filter(({ message }) => message.attachment?.kind === 'photo')
        .map(({ message: { id, sentAt, attachment } }) => {
            const { storageKey, mimeType, width, height } = attachment;
            return { id, storageKey, mimeType, width, height, capturedAt: sentAt };
        });
}

/** Shows the range of a `useMessages` query from its anchor, and marks what the reader has seen. */
export function MessageList({ listRef, channel, query, onSelect, onJumpToLatest }) {
    const navigation = useNavigation();
    const { userId } = useWorkspace();
    const { timeZone } = useOrganization();
    const getUser = useUserLookup();
    const { messages, hasNewer } = query.data;
    const rows = useMemo(() => buildMessageRows(query.data, timeZone), [query.data, timeZone]);
    const initialIndex = findInitialIndex(rows);
    const isPositioned = useInitialPosition(listRef, initialIndex);
    const { trackScroll, restoreEnd } = useEndOnResize(listRef);
    const [visibleSentAt, setVisibleSentAt] = useState('');
    const [isEndVisible, setIsEndVisible] = useState(true);
    const showsJumpButton = useDebouncedValue(hasNewer || !isEndVisible, JUMP_BUTTON_DELAY_MS);
    const readUntil = useReadMarks(channel, isPositioned ? visibleSentAt : '');
    const unreadCount = messages.filter(({ senderId, sentAt }) => senderId !== userId && sentAt > readUntil).length;

    function trackVisibleRows() {
        const { endIndex } = listRef.current.computeVisibleIndices();
        const lastSentMessage = messages.findLast((message, index) => index <= endIndex && !message.syncState);
        setVisibleSentAt(lastSentMessage?.sentAt ?? '');
        setIsEndVisible(endIndex >= messages.length - 1);
    }

    function handleScroll(event) {
        trackScroll(event);
        trackVisibleRows();
    }

    const openPhoto = useCallback(
        (message) => {
            const photos = listPhotos(listRef.current.props.data);
            navigation.navigate('PhotoViewer', { photos, index: photos.findIndex(({ id }) => id === message.id) });
        },
        [listRef, navigation],
    );

    return (
        <>
            <FlashList
                ref={listRef}
                data={rows}
                keyExtractor={({ message }) => message.id}
                getItemType={({ message }) => message.attachment?.kind ?? 'text'}
                renderItem={({ item }) => (
                    <MessageRow
                        {...item}
                        sender={getUser(item.message.senderId)}
                        isOwn={item.message.senderId === userId}
                        onSelect={onSelect}
                        onOpenPhoto={openPhoto}
                    />
                )}
                initialScrollIndex={initialIndex}
                maintainVisibleContentPosition={isPositioned && !hasNewer ? FOLLOWING_POSITION : FIXED_POSITION}
                onStartReached={isPositioned ? query.loadOlder : undefined}
                onStartReachedThreshold={1}
                onEndReached={query.loadNewer}
                onEndReachedThreshold={1}
                onScroll={handleScroll}
                onLayout={restoreEnd}
                onCommitLayoutEffect={trackVisibleRows}
                keyboardDismissMode="on-drag"
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
            {showsJumpButton && (
                <JumpToLatestButton unreadCount={hasNewer ? 0 : unreadCount} onPress={onJumpToLatest} />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: { paddingBottom: spacing.md },
});
