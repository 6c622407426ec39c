import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Photo } from '../../components/photos/Photo';
import { SyncCaption } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useFileUpload } from '../../hooks/useFileUpload';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';
import { getFileStyle } from './fileStyles';
import { TransferProgress } from './TransferProgress';

const THUMBNAIL_SIZE = 58;

// An untitled note is named after its first line, which its excerpt need not repeat.
function getNoteExcerpt({ name, noteText }) {
    return noteText.split('\n').find((line) => ![name, ''].includes(line.trim()));
}

export function FileCard({ fileItem, onPress }) {
    const { t } = useTranslation();
    const { formatTime, formatFileSize } = useFormatters();
    const getUser = useUserLookup();
    const { uploadState, progress } = useFileUpload(fileItem);
    const { icon, tone, typeName } = getFileStyle(t, fileItem);
    return (
        <Card onPress={onPress} style={styles.card}>
            {fileItem.kind === 'photo' ? (
                <Photo photo={fileItem} style={styles.thumbnail} />
            ) : (
                <IconTile icon={icon} tone={tone} size={THUMBNAIL_SIZE} />
            )}
            <View style={styles.text}>
                <AppText variant="cardTitle" numberOfLines={2}>
                    {fileItem.name}
                </AppText>
                <AppText variant="caption" numberOfLines={1}>
                    {fileItem.kind === 'note'
                        ? (getNoteExcerpt(fileItem) ?? typeName)
                        : joinDetails([typeName, formatFileSize(fileItem.sizeBytes)])}
                </AppText>
                {uploadState === 'uploading' ? (
                    <TransferProgress fraction={progress} />
                ) : (
                    <SyncCaption
                        syncState={fileItem.syncState}
                        details={[
                            formatTime(fileItem.createdAt),
                            !fileItem.syncState && getUser(fileItem.createdBy).displayName,
                        ]}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
    text: { flex: 1 },
});
