import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { playTapHaptic } from '../../utils/feedback';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

const AVATAR_SIZE = 32;

function DatePill({ date }) {
    const { formatRelativeDate } = useFormatters();
    // "Today" becomes "Yesterday" in a thread that stays open.
    useNow();
    return (
        <View style={styles.datePill}>
            <AppText role="heading" variant="chip" color={tones.gray.text}>
                {formatRelativeDate(date)}
            </AppText>
        </View>
    );
}

function UnreadDivider() {
    const { t } = useTranslation();
    return (
        <View style={styles.divider}>
            <View style={styles.dividerLine} />
            <AppText role="heading" variant="chip" color={colors.primary}>
                {t('chat.newMessages')}
            </AppText>
            <View style={styles.dividerLine} />
        </View>
    );
}

function MessageRowContent({
    message,
    sender,
    isOwn,
    pillDate,
    isFirstUnread,
    isHit,
    startsGroup,
    endsGroup,
    onSelect,
    onOpenPhoto,
}) {
    function openMenu() {
        playTapHaptic();
        onSelect({ message, sheet: 'menu' });
    }

    return (
        <View>
            {pillDate && <DatePill date={pillDate} />}
            {isFirstUnread && <UnreadDivider />}
            <View style={[styles.row, isOwn && styles.ownRow, startsGroup && styles.groupStart, isHit && styles.hit]}>
                {!isOwn && (
                    <View style={styles.avatarColumn}>
                        {endsGroup && <Avatar user={sender} size={AVATAR_SIZE} style={styles.avatar} />}
                    </View>
                )}
                <MessageBubble
                    message={message}
                    sender={sender}
                    isOwn={isOwn}
                    showsSender={startsGroup && !isOwn}
                    onOpenMenu={openMenu}
                    onOpenPhoto={() => onOpenPhoto(message)}
                />
            </View>
            {message.syncState === 'failed' && (
                <SendFailure message={message} onDiscard={() => onSelect({ message, sheet: 'delete' })} />
            )}
        </View>
    );
}

// Every read parses new message objects, so props are compared by value.
export const MessageRow = memo(MessageRowContent, (previous, next) => replaceEqualDeep(previous, next) === previous);

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: 6,
        paddingVertical: 2,
        paddingLeft: spacing.md,
        paddingRight: spacing.gutter,
    },
    ownRow: { justifyContent: 'flex-end' },
    groupStart: { marginTop: 6 },
    hit: { paddingVertical: spacing.sm, backgroundColor: tones.amber.fill },
    avatarColumn: { width: AVATAR_SIZE },
    avatar: { borderWidth: 1.5, borderColor: colors.card },
    datePill: {
        alignSelf: 'center',
        marginTop: spacing.md,
        marginBottom: 2,
        paddingHorizontal: spacing.md,
        paddingVertical: 3,
        borderRadius: radii.pill,
        backgroundColor: colors.divider,
    },
    divider: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingTop: spacing.md,
        paddingBottom: 2,
        paddingHorizontal: spacing.gutter,
    },
    dividerLine: { flex: 1, height: 1, backgroundColor: colors.action, opacity: 0.4 },
});
