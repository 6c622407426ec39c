import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/photos/Photo';
import { colors, radii, spacing } from '../../constants/theme';
import { useRecord } from '../../hooks/useRecords';
import { useMessagePreview } from './useMessagePreview';

function ChannelPicture({ channel }) {
    const { data: coverPhoto } = useRecord('fileItems', channel.coverPhotoId);
    if (channel.projectId) {
        return <Photo photo={coverPhoto} placeholderIcon="layers" style={styles.picture} />;
    }
    return (
        <Gradient style={styles.picture}>
            <Icon name="users" size={24} color={colors.onDark} />
        </Gradient>
    );
}

export function ChannelCard({ channel, onLongPress }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const preview = useMessagePreview(channel.lastMessage);
    const { name, muted, unreadCount } = channel;
    const isHighlighted = unreadCount > 0 && !muted;
    const previewColor = preview.color ?? (isHighlighted ? colors.text : colors.secondaryText);
    const labelParts = [
        name,
        unreadCount > 0 && t('chatList.unread', { count: unreadCount }),
        muted && t('chatList.muted'),
        preview.text,
        preview.timeText,
    ];

    return (
        <Card
            aria-label={labelParts.filter(Boolean).join(', ')}
            accessibilityActions={[{ name: 'longpress', label: t('common.moreActions') }]}
            onAccessibilityAction={onLongPress}
            onPress={() => navigation.navigate('ChatThread', { channelId: channel.id })}
            onLongPress={onLongPress}
            style={styles.card}
        >
            <ChannelPicture channel={channel} />
            <View style={styles.lines}>
                <View style={styles.line}>
                    <AppText variant="cardTitle" numberOfLines={1} style={styles.fill}>
                        {name}
                    </AppText>
                    <AppText
                        variant={isHighlighted ? 'chip' : 'caption'}
                        color={isHighlighted ? colors.primary : colors.secondaryText}
                    >
                        {preview.timeText}
                    </AppText>
                </View>
                <View style={styles.line}>
                    {preview.icon && <Icon name={preview.icon} size={15} color={previewColor} />}
                    <AppText color={previewColor} numberOfLines={1} style={styles.fill}>
                        {preview.text}
                    </AppText>
                    {muted && <Icon name="bell-off" size={16} />}
                    <CountBadge count={unreadCount} fill={muted ? colors.secondaryText : colors.primary} />
                </View>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    picture: { width: 54, height: 54, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
    lines: { flex: 1, gap: 3 },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    fill: { flex: 1 },
});
