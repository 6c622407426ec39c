import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Photo } from '../../components/photos/Photo';
import { Touchable } from '../../components/Touchable';
import { colors, radii, spacing, tones } from '../../constants/theme';
import { useRecordsById } from '../../hooks/useRecords';

function StageLabel({ stage }) {
    const { t } = useTranslation();
    return (
        <View style={[styles.label, styles[stage]]}>
            <AppText variant="chip" color={colors.onDark}>
                {t(`defects.photoStages.${stage}`)}
            </AppText>
        </View>
    );
}

export function DefectPhotos({ defect, repairPhotoIds }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    // The first photo of each stage leads, so that before and after are side by side without scrolling.
    const photoIds = new Set([
        defect.photoIds[0],
        ...repairPhotoIds.slice(0, 1),
        ...defect.photoIds,
        ...repairPhotoIds,
    ]);
    const { data: photos = [] } = useRecordsById('fileItems', [...photoIds]);
    const getStage = (photo) => (defect.photoIds.includes(photo.id) ? 'before' : 'after');

    if (photos.length === 0) {
        return <Photo style={styles.photo} />;
    }
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scrollView}
            contentContainerStyle={styles.row}
        >
            {photos.map((photo, index) => (
                <Touchable
                    key={photo.id}
                    aria-label={t('photos.position', { position: index + 1, total: photos.length })}
                    accessibilityHint={t(`defects.photoStages.${getStage(photo)}`)}
                    onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
                    style={styles.cell}
                >
                    <Photo
                        photo={photo}
                        variant="preview"
                        style={[styles.photo, photos.length === 1 && styles.singlePhoto]}
                    >
                        {repairPhotoIds.length > 0 && <StageLabel stage={getStage(photo)} />}
                    </Photo>
                </Touchable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scrollView: { marginHorizontal: -spacing.gutter },
    row: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
    cell: { flexGrow: 1, width: 150 },
    photo: { height: 168, borderRadius: radii.card },
    singlePhoto: { height: 220 },
    label: {
        position: 'absolute',
        top: spacing.sm,
        left: spacing.sm,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radii.pill,
    },
    before: { backgroundColor: colors.scrim },
    after: { backgroundColor: tones.green.text },
});
