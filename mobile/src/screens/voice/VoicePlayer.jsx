import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useVoicePlayback } from '../../hooks/useVoicePlayback';
import { formatClipTime } from './clipTime';
import { SeekBar } from './SeekBar';

const BUTTON_SIZE = 40;

/** `isOwn` selects the colors for the sender's dark bubble. */
export function VoicePlayer({ attachment, isOwn, style }) {
    const { t } = useTranslation();
    const { status, positionS, togglePlayback, seekTo } = useVoicePlayback(attachment);
    const isPlaying = status === 'playing';
    const [color, iconColor] = isOwn ? [colors.onDark, colors.primary] : [colors.primary, colors.onDark];

    return (
        <View style={[styles.row, style]}>
            <Touchable
                aria-label={isPlaying ? t('voice.pause') : t('voice.play')}
                aria-busy={status === 'loading'}
                hitSlop={(TOUCH_TARGET - BUTTON_SIZE) / 2}
                onPress={togglePlayback}
                style={[styles.button, { backgroundColor: color }]}
            >
                {status === 'loading' ? (
                    <ActivityIndicator color={iconColor} />
                ) : (
                    <Icon
                        name={isPlaying ? 'pause' : 'play'}
                        size={18}
                        color={iconColor}
                        style={!isPlaying && styles.playIcon}
                    />
                )}
            </Touchable>
            <SeekBar clip={attachment} positionS={positionS} color={color} onSeek={seekTo} />
            <AppText variant="caption" color={isOwn ? colors.onDark : colors.secondaryText} style={styles.time}>
                {formatClipTime(status === 'idle' ? attachment.durationS : positionS)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    button: {
        width: BUTTON_SIZE,
        height: BUTTON_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    playIcon: { marginLeft: 3 },
    time: { minWidth: 30, textAlign: 'right' },
});
