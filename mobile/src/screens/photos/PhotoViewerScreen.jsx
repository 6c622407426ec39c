import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { Header } from '../../components/Header';
import { Photo } from '../../components/photos/Photo';
import { Screen } from '../../components/Screen';
import { colors } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Swipes through and zooms into `params.photos`, from `params.index`. */
export function PhotoViewerScreen({ route }) {
    const { photos, index: initialIndex } = route.params;
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const [index, setIndex] = useState(initialIndex);
    const [frame, setFrame] = useState(useWindowDimensions());
    const marginBottom = useBottomInset();
    const { capturedAt } = photos[index];

    function renderPhoto(photo) {
        const size = fitContainer(photo.width / photo.height || DEFAULT_ASPECT_RATIO, frame);
        return <Photo photo={photo} variant="original" style={[styles.photo, size]} />;
    }

    return (
        <Screen dark>
            <Header
                dark
                leading="close"
                title={t('photos.position', { position: index + 1, total: photos.length })}
                subtitle={capturedAt && formatDateTime(capturedAt)}
            />
            <View style={[styles.gallery, { marginBottom }]} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
                <Gallery
                    data={photos}
                    initialIndex={initialIndex}
                    keyExtractor={(photo) => photo.id ?? photo.storageKey}
                    renderItem={renderPhoto}
                    onIndexChange={setIndex}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    gallery: { flex: 1, overflow: 'hidden' },
    photo: { borderRadius: 0, backgroundColor: colors.darkCard },
});
