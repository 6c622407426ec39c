import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { colors, spacing } from '../../constants/theme';
import { useMediaUri } from '../../hooks/useMedia';
import { Banner } from '../Banner';
import { Photo } from './Photo';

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

/** Swipes through and zooms into `photos`. It starts at `index`, which must follow `onIndexChange`. */
export function PhotoGallery({ photos, index, onIndexChange }) {
    const [initialIndex] = useState(index);
    const [frame, setFrame] = useState(useWindowDimensions());
    return (
        <View style={styles.gallery} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
            <Gallery
                data={photos}
                initialIndex={initialIndex}
                keyExtractor={(photo) => photo.id ?? photo.storageKey}
                renderItem={(photo) => <FittedPhoto photo={photo} frame={frame} />}
                onIndexChange={onIndexChange}
            />
            <DownloadNotice storageKey={photos[index].storageKey} />
        </View>
    );
}

const styles = StyleSheet.create({
    gallery: { flex: 1, overflow: 'hidden' },
    notice: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
    photo: { borderRadius: 0, backgroundColor: colors.darkCard },
});
