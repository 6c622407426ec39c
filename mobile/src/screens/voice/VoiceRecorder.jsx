import { MAX_VOICE_DURATION_S } from '@chalkline/domain/limits';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { colors, spacing } from '../../constants/theme';
import { useErrorHandler } from '../../hooks/useErrorHandler';
import { stopPlayback } from '../../hooks/useVoicePlayback';
import { useVoiceRecording } from '../../hooks/useVoiceRecording';
import { playTapHaptic, showError, showSuccess } from '../../utils/feedback';
import { HoldControls } from './HoldControls';
import { RecordButton } from './RecordButton';
import { TapControls } from './TapControls';

/**
 * The microphone at the end of a thread's composer row, which it covers while it records.
 * If `onRecorded(attachment)` rejects, the error is shown and the clip stays.
 */
export function VoiceRecorder({ onRecorded }) {
    const { t } = useTranslation();
    const { channelId } = useRoute().params;
    const handleError = useErrorHandler();
    const dragOffset = useSharedValue({ x: 0, y: 0 });
    const [isDenied, setIsDenied] = useState(false);
    const noticeHandlers = {
        denied: () => setIsDenied(true),
        tooShort: () => showError(t('voice.tooShort')),
        limitReached: () => showSuccess(t('voice.limitReached', { minutes: MAX_VOICE_DURATION_S / 60 })),
    };
    const recording = useVoiceRecording(`voice/${channelId}`, (notice) => noticeHandlers[notice]());
    const status = useStore(recording, (state) => state.status);
    const isLocked = useStore(recording, (state) => state.isLocked);
    const stoppedClip = useStore(recording, (state) => (state.status === 'stopped' ? state.clip : null));

    function runAction(action, ...parameters) {
        stopPlayback();
        playTapHaptic();
        action(...parameters).catch(handleError);
    }

    // The keyboard would type into the covered field. Under a held finger it stays, so that the button does not move.
    function startLocked() {
        Keyboard.dismiss();
        runAction(recording.startRecording, { isLocked: true });
    }

    function lockRecording() {
        Keyboard.dismiss();
        runAction(recording.lockRecording);
    }

    function openSettings() {
        setIsDenied(false);
        Linking.openSettings();
    }

    const keepClip = () => runAction(recording.keepClip);
    const sendClip = () => runAction(recording.sendClip, onRecorded);
    const discardClip = () => runAction(recording.discardClip);

    return (
        <>
            <RecordButton
                dragOffset={dragOffset}
                onTap={startLocked}
                onHold={() => runAction(recording.startRecording, { isLocked: false })}
                onSlideLeft={discardClip}
                onSlideUp={lockRecording}
                onRelease={sendClip}
                onInterrupt={keepClip}
            />
            {status !== 'idle' && (
                <View aria-modal style={[StyleSheet.absoluteFill, styles.cover]}>
                    {isLocked || stoppedClip ? (
                        <TapControls
                            recording={recording}
                            clip={stoppedClip}
                            onDiscard={discardClip}
                            onStop={keepClip}
                            onSend={sendClip}
                        />
                    ) : (
                        <HoldControls recording={recording} dragOffset={dragOffset} />
                    )}
                </View>
            )}
            {isDenied && (
                <ConfirmSheet
                    title={t('voice.denied.title')}
                    message={t('voice.denied.message')}
                    confirmLabel={t('common.openSettings')}
                    onConfirm={openSettings}
                    onClose={() => setIsDenied(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    cover: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, backgroundColor: colors.card },
});
