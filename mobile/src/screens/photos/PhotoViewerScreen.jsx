import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { Banner } from '../../components/Banner';
import { Header } from '../../components/Header';
import { Photo } from '../../components/photos/Photo';
import { Screen } from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useMediaUri } from '../../hooks/useMedia';
import { useLivePhotos } from '../../hooks/useSavedPhotos';
import { PhotoActions } from './PhotoActions';

const DEFAULT_ASPECT_RATIO = 4 / 3;

/** Shows all of `photo` inside `frame`. A photo without a known size takes that of its loaded image. */
function FittedPhoto({ photo, frame }) {
    const [loadedAspectRatio, setLoadedAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
    return (
        <Photo
            photo={photo}
            variant="original"
            onLoad={({ source }) => setLoadedAspectRatio(source.width / source.height)}
            style={[styles.photo, fitContainer(photo.width / photo.height || loadedAspectRatio, frame)]}
        />
    );
}

/** Explains why only the thumbnail shows. The failed download repeats by itself. */
function DownloadNotice({ storageKey }) {
    const { t } = useTranslation();
    const { data: uri, errorUpdateCount } = useMediaUri({ storageKey, variant: 'original' });
    if (uri || errorUpdateCount === 0) {
        return null;
    }
    return (
        <View style={styles.notice}>
            <Banner tone="blue" icon="cloud-off" message={t('photos.notDownloaded')} />
        </View>
    );
}

/**
 * Swipes through and zooms into `params.photos`, from `params.index`. Saved file items show their current record,
 * unless `params.isDraft` marks them as the unsaved values of a form.
 */
export function PhotoViewerScreen({ route }) {
    const { index: initialIndex = 0, isDraft = false } = route.params;
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const [index, setIndex] = useState(initialIndex);
    const [frame, setFrame] = useState(useWindowDimensions());
    const livePhotos = useLivePhotos(route.params.photos);
    const photos = isDraft ? route.params.photos : livePhotos;
    const { capturedAt, storageKey } = photos[index];

    return (
        <Screen dark>
            <Header
                dark
                leading="close"
                title={t('photos.position', { position: index + 1, total: photos.length })}
                subtitle={capturedAt && formatDateTime(capturedAt)}
            />
            <View style={styles.gallery} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
                <Gallery
                    data={photos}
                    initialIndex={initialIndex}
                    keyExtractor={(photo) => photo.id ?? photo.storageKey}
                    renderItem={(photo) => <FittedPhoto photo={photo} frame={frame} />}
                    onIndexChange={setIndex}
                />
                <DownloadNotice storageKey={storageKey} />
            </View>
            <PhotoActions photo={photos[index]} allowsMarkup={!isDraft} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    gallery: { flex: 1, overflow: 'hidden' },
    notice: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
    photo: { borderRadius: 0, backgroundColor: colors.darkCard },
});
