import { MAX_PHOTO_COUNT, MAX_TEXT_LENGTH } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CaptureFailure } from '../../components/photos/CaptureProgress';
import { colors, shadows, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMessageWrites } from '../../hooks/useMessageWrites';
import { usePhotoCapture } from '../../hooks/usePhotoCapture';
import { playTapHaptic } from '../../utils/feedback';
import { SendButton } from '../voice/SendButton';
import { VoiceRecorder } from '../voice/VoiceRecorder';
import { AttachButton } from './AttachButton';
import { AttachmentTray } from './AttachmentTray';
import { LengthNotice, MessageInput } from './MessageInput';
import { useMessageDraft } from './useMessageDraft';

export function Composer({ channel, draft, onSent }) {
    const { t } = useTranslation();
    const bottomInset = useBottomInset();
    const { sendMessages } = useMessageWrites();
    const { values, hasContent, updateDraft, submitDraft } = useMessageDraft(draft);
    const { text, photos, documents } = values;
    const capture = usePhotoCapture({
        photos,
        maxCount: MAX_PHOTO_COUNT,
        onChange: (nextPhotos) => updateDraft({ photos: nextPhotos }),
    });
    const hasAttachments = photos.length + documents.length + capture.pendingCount > 0;
    const textLength = text.trim().length;

    async function sendContents(contents) {
        await sendMessages(channel, contents);
        playTapHaptic();
        onSent();
    }

    return (
        <View style={[styles.composer, { paddingBottom: bottomInset + spacing.md }]}>
            <CaptureFailure capture={capture} />
            {hasAttachments && (
                <AttachmentTray
                    photos={photos}
                    documents={documents}
                    pendingCount={capture.pendingCount}
                    onChange={updateDraft}
                />
            )}
            <LengthNotice length={textLength} />
            <View style={styles.row}>
                <AttachButton
                    channel={channel}
                    capture={capture}
                    onPickDocument={(document) => updateDraft({ documents: [...documents, document] })}
                />
                <MessageInput
                    value={text}
                    placeholder={hasAttachments ? t('chat.composer.caption') : t('chat.composer.message')}
                    onChangeText={(nextText) => updateDraft({ text: nextText })}
                />
                {hasContent || hasAttachments ? (
                    <SendButton
                        label={t('chat.composer.send')}
                        disabled={textLength > MAX_TEXT_LENGTH || capture.pendingCount > 0}
                        onPress={() => submitDraft(sendContents)}
                    />
                ) : (
                    <VoiceRecorder onRecorded={(attachment) => sendContents([{ attachment }])} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: {
        gap: spacing.sm,
        paddingTop: spacing.md,
        paddingHorizontal: spacing.gutter,
        backgroundColor: colors.card,
        boxShadow: shadows.bar,
    },
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
