import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Touchable } from '../Touchable';
import { Photo } from './Photo';

export const PHOTO_TILE_SIZE = 83;

/** Thumbnails that open the viewer, unless `onPressPhoto(photo)` does something else. Children follow the last one. */
export function PhotoGrid({ photos, size = PHOTO_TILE_SIZE, onPressPhoto, children }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <View style={styles.grid}>
            {photos.map((photo, index) => (
                <Touchable
                    key={photo.id ?? photo.storageKey}
                    aria-label={t('photos.position', { position: index + 1, total: photos.length })}
                    onPress={() =>
                        onPressPhoto ? onPressPhoto(photo) : navigation.navigate('PhotoViewer', { photos, index })
                    }
                >
                    <Photo photo={photo} style={{ width: size, height: size }} />
                </Touchable>
            ))}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
