import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { colors, spacing } from '../../constants/theme';
import { DownloadNotice } from './DownloadNotice';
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

/** Swipes through and zooms into `photos`. It starts at `index`, which must follow `onIndexChange`. */
export function PhotoGallery({ photos, index, onIndexChange }) {
    const { t } = useTranslation();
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
            <View style={styles.notice}>
                <DownloadNotice storageKey={photos[index].storageKey} failureMessage={t('photos.notDownloaded')} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    gallery: { flex: 1, overflow: 'hidden' },
    notice: { position: 'absolute', top: spacing.md, left: spacing.gutter, right: spacing.gutter },
    photo: { borderRadius: 0, backgroundColor: colors.darkCard },
});
