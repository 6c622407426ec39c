import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { IconText } from '../../components/IconText';
import { PendingPhotos } from '../../components/photos/CaptureProgress';
import { Photo } from '../../components/photos/Photo';
import { PHOTO_TILE_SIZE } from '../../components/photos/PhotoGrid';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';

function RemoveButton(props) {
    return <IconButton icon="x" size={28} fill={colors.scrim} style={styles.removeButton} {...props} />;
}

/** The draft's attachments. `onChange` receives the remaining `{ photos }` or `{ documents }`. */
export function AttachmentTray({ photos, documents, pendingCount, onChange }) {
    const { t } = useTranslation();
    const { formatFileSize } = useFormatters();
    const scrollRef = useRef(null);
    return (
        <ScrollView
            ref={scrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
            contentContainerStyle={styles.tray}
        >
            {photos.map((photo, index) => (
                <Photo key={photo.id} photo={photo} style={styles.photo}>
                    <RemoveButton
                        label={t('chat.attach.removePhoto', { position: index + 1 })}
                        onPress={() => onChange({ photos: photos.filter((other) => other !== photo) })}
                    />
                </Photo>
            ))}
            <PendingPhotos count={pendingCount} style={styles.photo} />
            {documents.map((document) => (
                <View key={document.storageKey} style={styles.document}>
                    <IconText icon="file-text" iconColor={colors.primary}>
                        {formatFileSize(document.sizeBytes)}
                    </IconText>
                    <AppText variant="chip" numberOfLines={2}>
                        {document.name}
                    </AppText>
                    <RemoveButton
                        label={t('chat.attach.removeDocument', { name: document.name })}
                        onPress={() => onChange({ documents: documents.filter((other) => other !== document) })}
                    />
                </View>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    tray: { gap: spacing.sm },
    photo: { width: PHOTO_TILE_SIZE, height: PHOTO_TILE_SIZE },
    document: {
        width: 144,
        minHeight: PHOTO_TILE_SIZE,
        justifyContent: 'space-between',
        padding: 10,
        borderRadius: radii.input,
        backgroundColor: colors.tint,
    },
    removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
