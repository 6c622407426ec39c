import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { tones, TOUCH_TARGET } from '../../constants/theme';
import { RecordingMeter } from './RecordingMeter';
import { SendButton } from './SendButton';
import { VoicePlayer } from './VoicePlayer';

function ToneButton({ tone, ...props }) {
    return <IconButton size={TOUCH_TARGET} color={tones[tone].text} fill={tones[tone].fill} {...props} />;
}

/** The buttons of a locked recording, or of its stopped `clip`, which can be played before it is sent. */
export function TapControls({ recording, clip, onDiscard, onStop, onSend }) {
    const { t } = useTranslation();
    return (
        <>
            <ToneButton icon="trash-2" tone="red" label={t('voice.discard')} onPress={onDiscard} />
            {clip ? (
                <VoicePlayer attachment={clip} style={styles.player} />
            ) : (
                <>
                    <RecordingMeter recording={recording} />
                    <ToneButton icon="stop-circle" tone="blue" label={t('voice.stop')} onPress={onStop} />
                </>
            )}
            <SendButton label={t('voice.send')} onPress={onSend} />
        </>
    );
}

const styles = StyleSheet.create({
    player: { flex: 1 },
});
