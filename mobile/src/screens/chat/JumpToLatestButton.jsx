import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CountBadge } from '../../components/CountBadge';
import { radii, shadows, spacing } from '../../constants/theme';

export function JumpToLatestButton({ unreadCount, onPress }) {
    const { t } = useTranslation();
    return (
        <View style={styles.container}>
            <Button compact variant="white" icon="chevrons-down" label={t('chat.jumpToLatest')} onPress={onPress} />
            <CountBadge count={unreadCount} style={styles.badge} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        // The recorder's lock hint is at the right edge.
        alignSelf: 'center',
        bottom: spacing.md,
        borderRadius: radii.pill,
        boxShadow: shadows.floating,
    },
    badge: { position: 'absolute', top: -6, right: 0 },
});
