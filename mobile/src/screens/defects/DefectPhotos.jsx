import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Photo } from '../../components/photos/Photo';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { useRecordsById } from '../../hooks/useRecords';

export function DefectPhotos({ defect }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: photos = [] } = useRecordsById('fileItems', defect.photoIds);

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
                    onPress={() => navigation.navigate('PhotoViewer', { photos, index })}
                    style={styles.cell}
                >
                    <Photo photo={photo} variant="preview" style={styles.photo} />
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
});
