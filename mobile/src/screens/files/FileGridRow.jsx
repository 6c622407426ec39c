import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconText } from '../../components/IconText';
import { IconTile } from '../../components/IconTile';
import { Photo } from '../../components/photos/Photo';
import { Touchable } from '../../components/Touchable';
import { colors, radii, shadows, spacing, tones } from '../../constants/theme';
import { useFileUpload } from '../../hooks/useFileUpload';
import { joinDetails } from '../../utils/text';
import { GRID_COLUMN_COUNT } from './fileRows';
import { getFileStyle } from './fileStyles';

const UPLOAD_STYLES = {
    local: { icon: 'clock', tone: tones.amber },
    uploading: { icon: 'upload-cloud', tone: tones.blue },
    failed: { icon: 'alert-circle', tone: tones.red },
};

function FileLabel({ fileItem, lineCount }) {
    const { t } = useTranslation();
    const { icon, tone, typeName } = getFileStyle(t, fileItem);
    return (
        <View style={styles.label}>
            <View style={styles.type}>
                <IconTile icon={icon} tone={tone} size={32} />
                <AppText variant="tab" color={tones[tone].text} numberOfLines={1} style={styles.fill}>
                    {typeName}
                </AppText>
            </View>
            <AppText variant="tab" numberOfLines={lineCount} maxFontSizeMultiplier={1.15}>
                {fileItem.name}
            </AppText>
        </View>
    );
}

function FileTile({ fileItem, onPress }) {
    const { t } = useTranslation();
    const { uploadState, progress } = useFileUpload(fileItem);
    const status = UPLOAD_STYLES[uploadState];
    const statusText = status && t(`files.uploadStates.${uploadState}`, { percent: Math.round(progress * 100) });
    return (
        <Touchable aria-label={joinDetails([fileItem.name, statusText])} onPress={onPress} style={styles.tile}>
            {fileItem.kind === 'photo' ? (
                <Photo photo={fileItem} style={StyleSheet.absoluteFill} />
            ) : (
                <FileLabel fileItem={fileItem} lineCount={status ? 2 : 3} />
            )}
            {status && (
                <IconText
                    icon={status.icon}
                    variant="tab"
                    color={status.tone.text}
                    style={[styles.status, { backgroundColor: status.tone.fill }]}
                >
                    {statusText}
                </IconText>
            )}
        </Touchable>
    );
}

export function FileGridRow({ fileItems, onPressFile }) {
    return (
        <View style={styles.row}>
            {Array.from({ length: GRID_COLUMN_COUNT }, (_, index) => (
                <View key={index} style={styles.fill}>
                    {index < fileItems.length && (
                        <FileTile fileItem={fileItems[index]} onPress={() => onPressFile(fileItems[index])} />
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    fill: { flex: 1 },
    tile: {
        aspectRatio: 1,
        justifyContent: 'flex-end',
        borderRadius: radii.input,
        backgroundColor: colors.card,
        boxShadow: shadows.card,
        overflow: 'hidden',
    },
    label: { flex: 1, justifyContent: 'space-between', padding: spacing.sm },
    type: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    status: { flexShrink: 0, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
