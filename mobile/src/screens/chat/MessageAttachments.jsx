import { splitFileName } from '@chalkline/domain/fileItems';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { Photo } from '../../components/photos/Photo';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { useDocument } from '../../hooks/useDocument';
import { useFormatters } from '../../hooks/useFormatters';
import { useUploadProgress } from '../../hooks/useUploadProgress';
import { joinDetails } from '../../utils/text';
import { VoicePlayer } from '../voice/VoicePlayer';

const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 2;

// It lies over its attachment, so a transfer does not change the row's height.
function TransferProgress({ storageKey, downloadFraction = null, style }) {
    const { t } = useTranslation();
    const uploadFraction = useUploadProgress(storageKey);
    const fraction = uploadFraction ?? downloadFraction;
    if (fraction === null) {
        return null;
    }
    return (
        <View style={[styles.progress, style]}>
            <ProgressBar
                fraction={fraction}
                label={uploadFraction === null ? t('common.loading') : t('chat.sending')}
            />
        </View>
    );
}

export function PhotoAttachment({ attachment, onPress, onLongPress }) {
    const { t } = useTranslation();
    const aspectRatio = Math.min(Math.max(attachment.width / attachment.height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
    return (
        <Touchable aria-label={t('chat.openPhoto')} onPress={onPress} onLongPress={onLongPress}>
            <Photo photo={attachment} variant="preview" style={{ aspectRatio }}>
                <TransferProgress storageKey={attachment.storageKey} style={styles.photoProgress} />
            </Photo>
        </Touchable>
    );
}

export function DocumentAttachment({ attachment, isOwn, onLongPress }) {
    const { formatFileSize } = useFormatters();
    const { open, progress } = useDocument(attachment);
    const { storageKey, name, sizeBytes } = attachment;
    const details = joinDetails([splitFileName(name).extension.toUpperCase(), formatFileSize(sizeBytes)]);
    return (
        <Touchable
            aria-label={name}
            accessibilityHint={details}
            onPress={open}
            onLongPress={onLongPress}
            style={[styles.document, isOwn && styles.ownDocument]}
        >
            <IconTile icon="file-text" />
            <View style={styles.documentText}>
                <AppText variant="control" color={isOwn ? colors.onDark : colors.text} numberOfLines={2}>
                    {name}
                </AppText>
                <AppText variant="caption" color={isOwn ? colors.onDark : colors.secondaryText}>
                    {details}
                </AppText>
            </View>
            <TransferProgress storageKey={storageKey} downloadFraction={progress} />
        </Touchable>
    );
}

export function VoiceAttachment({ attachment, isOwn }) {
    return (
        <View>
            <VoicePlayer attachment={attachment} isOwn={isOwn} style={styles.voice} />
            <TransferProgress storageKey={attachment.storageKey} style={styles.voiceProgress} />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { position: 'absolute', left: 10, right: 10, bottom: 2 },
    photoProgress: { bottom: 10, padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
    voiceProgress: { bottom: 0 },
    document: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        padding: 10,
        borderRadius: radii.input,
        backgroundColor: colors.page,
    },
    ownDocument: { backgroundColor: colors.onDarkWell },
    documentText: { flex: 1 },
    voice: { paddingTop: spacing.xs, paddingBottom: 6, paddingHorizontal: spacing.sm },
});
