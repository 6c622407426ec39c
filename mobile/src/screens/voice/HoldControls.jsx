import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { colors, radii, shadows, spacing, TOUCH_TARGET } from '../../constants/theme';
import { GradientIcon } from './GradientIcon';
import { CANCEL_DISTANCE, LOCK_DISTANCE } from './RecordButton';
import { RecordingMeter } from './RecordingMeter';

const HELD_BUTTON_SIZE = 64;
const HELD_BUTTON_INSET = (TOUCH_TARGET - HELD_BUTTON_SIZE) / 2;

/** What shows while a finger holds the microphone, which follows `dragOffset`. */
export function HoldControls({ recording, dragOffset }) {
    const { t } = useTranslation();
    const buttonStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: dragOffset.get().x }, { translateY: dragOffset.get().y }],
    }));
    const hintStyle = useAnimatedStyle(() => ({ opacity: 1 + dragOffset.get().x / CANCEL_DISTANCE }));
    return (
        <>
            <RecordingMeter recording={recording} />
            <Animated.View style={[styles.hint, hintStyle]}>
                <IconText icon="chevrons-left" variant="control" numberOfLines={2}>
                    {t('voice.slideToCancel')}
                </IconText>
            </Animated.View>
            <View style={styles.anchor}>
                <View style={styles.lock}>
                    <Icon name="lock" color={colors.primary} />
                    <Icon name="chevrons-up" size={18} />
                </View>
                <Animated.View style={[styles.button, buttonStyle]}>
                    <GradientIcon icon="mic" size={HELD_BUTTON_SIZE} />
                </Animated.View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    hint: { maxWidth: '40%', marginRight: spacing.sm },
    anchor: { width: TOUCH_TARGET, height: TOUCH_TARGET },
    button: { position: 'absolute', top: HELD_BUTTON_INSET, left: HELD_BUTTON_INSET },
    lock: {
        position: 'absolute',
        bottom: LOCK_DISTANCE + spacing.sm,
        width: TOUCH_TARGET,
        alignItems: 'center',
        gap: spacing.sm,
        paddingVertical: spacing.md,
        borderRadius: radii.pill,
        backgroundColor: colors.card,
        boxShadow: shadows.floating,
    },
});
