import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { colors, radii, spacing } from '../../constants/theme';
import { formatClipTime } from './clipTime';
import { Waveform } from './Waveform';

// More than fit on a phone. The oldest are clipped.
const BAR_COUNT = 36;

/** The time and the latest levels of a recording store. Only this part renders with each sample. */
export function RecordingMeter({ recording }) {
    const { t } = useTranslation();
    const { durationMs, levels } = useStore(recording);
    // Auto-lock would send the app to the background, which ends the recording.
    useKeepAwake('voiceRecording', { suppressDeactivateWarnings: true });
    const duration = formatClipTime(durationMs / 1000);
    const recentLevels = Array.from({ length: BAR_COUNT }, (_, index) => levels.at(index - BAR_COUNT) ?? 0);
    return (
        <View accessible role="timer" aria-label={t('voice.recording', { duration })} style={styles.meter}>
            <View style={styles.dot} />
            <AppText variant="rowTitle" style={styles.time}>
                {duration}
            </AppText>
            <Waveform levels={recentLevels} color={colors.action} style={styles.waveform} />
        </View>
    );
}

const styles = StyleSheet.create({
    meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    dot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.badge },
    time: { minWidth: 36 },
    waveform: { justifyContent: 'flex-end', gap: 3 },
});
