import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { getUserTone } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { colors, gradientColors, radii, shadows, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { DocumentAttachment, PhotoAttachment, VoiceAttachment } from './MessageAttachments';
import { MessageText } from './MessageText';

const ATTACHMENT_BUBBLE_WIDTH = 256;
const STATE_ICONS = { sent: 'check', pending: 'clock', failed: 'alert-circle' };

/** The time and delivery state. For a screen reader, it also names the sender and opens the menu. */
function MessageFooter({ message: { sentAt, syncState }, sender, isOwn, onOpenMenu }) {
    const { t } = useTranslation();
    const time = useFormatters().formatTime(sentAt);
    const color = isOwn ? colors.onDark : colors.secondaryText;
    const stateText = syncState ? t(`sync.state.${syncState}`) : t('chat.sent');
    return (
        <View
            accessible
            role="button"
            aria-label={joinDetails([sender.displayName, time, isOwn && stateText])}
            accessibilityHint={t('common.moreActions')}
            accessibilityActions={[{ name: 'activate' }]}
            onAccessibilityAction={onOpenMenu}
            style={styles.footer}
        >
            <AppText variant="caption" color={color}>
                {time}
            </AppText>
            {isOwn && <Icon name={STATE_ICONS[syncState ?? 'sent']} size={14} color={color} />}
        </View>
    );
}

export function MessageBubble({ message, sender, isOwn, showsSender, onOpenMenu, onOpenPhoto }) {
    const { id, text, attachment } = message;
    return (
        <Pressable
            accessible={false}
            onLongPress={onOpenMenu}
            style={({ pressed }) => [
                styles.bubble,
                isOwn ? styles.ownBubble : styles.otherBubble,
                attachment && styles.attachmentBubble,
                pressed && styles.pressed,
            ]}
        >
            {showsSender && (
                <AppText variant="chip" color={tones[getUserTone(sender)].text} numberOfLines={1} style={styles.sender}>
                    {sender.displayName}
                </AppText>
            )}
            {attachment && (
                // The key keeps a recycled row from inheriting another message's download or playback.
                <View key={id} style={showsSender && styles.attachmentBelowSender}>
                    {attachment.kind === 'photo' && (
                        <PhotoAttachment attachment={attachment} onPress={onOpenPhoto} onLongPress={onOpenMenu} />
                    )}
                    {attachment.kind === 'document' && (
                        <DocumentAttachment attachment={attachment} isOwn={isOwn} onLongPress={onOpenMenu} />
                    )}
                    {attachment.kind === 'voice' && <VoiceAttachment attachment={attachment} isOwn={isOwn} />}
                </View>
            )}
            {text !== '' && <MessageText text={text} isOwn={isOwn} onLongPress={onOpenMenu} />}
            <MessageFooter message={message} sender={sender} isOwn={isOwn} onOpenMenu={onOpenMenu} />
        </Pressable>
    );
}

const styles = StyleSheet.create({
    bubble: { minWidth: 84, maxWidth: '80%', padding: spacing.xs, borderRadius: radii.card, boxShadow: shadows.card },
    ownBubble: { borderBottomRightRadius: 6, backgroundColor: gradientColors[1] },
    otherBubble: { borderBottomLeftRadius: 6, backgroundColor: colors.card },
    attachmentBubble: { width: ATTACHMENT_BUBBLE_WIDTH },
    attachmentBelowSender: { marginTop: spacing.xs },
    pressed: { opacity: 0.85 },
    sender: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
    footer: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingBottom: 2,
    },
});
