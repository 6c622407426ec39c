import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { IconText } from '../../components/IconText';
import { Touchable } from '../../components/Touchable';
import { colors, radii } from '../../constants/theme';
import { useSyncSummary } from './useSyncSummary';

export function SyncBadge() {
    const navigation = useNavigation();
    const { status, icon, badgeText } = useSyncSummary();
    return (
        <Touchable
            aria-label={badgeText}
            hitSlop={8}
            onPress={() => navigation.navigate('Sync')}
            style={[styles.badge, status === 'failed' && styles.failed]}
        >
            <IconText icon={icon} variant="chip" color={colors.onDark}>
                {badgeText}
            </IconText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    badge: {
        minHeight: 32,
        justifyContent: 'center',
        paddingHorizontal: 10,
        borderRadius: radii.pill,
        backgroundColor: colors.onDarkWell,
    },
    failed: { backgroundColor: colors.badge },
});
