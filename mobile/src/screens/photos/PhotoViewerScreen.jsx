import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Screen } from '../../components/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useLivePhotos } from '../../hooks/useSavedPhotos';
import { PhotoActions } from './PhotoActions';

/**
 * Swipes through and zooms into `params.photos`, from `params.index`. Saved file items show their current record,
 * unless `params.isDraft` marks them as the unsaved values of a form.
 */
export function PhotoViewerScreen({ route }) {
    const { index: initialIndex = 0, isDraft = false } = route.params;
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const [index, setIndex] = useState(initialIndex);
    const livePhotos = useLivePhotos(route.params.photos);
    const photos = isDraft ? route.params.photos : livePhotos;
    const { capturedAt } = photos[index];

    return (
        <Screen dark>
            <Header
                dark
                leading="close"
                title={t('photos.position', { position: index + 1, total: photos.length })}
                subtitle={capturedAt && formatDateTime(capturedAt)}
            />
            <PhotoGallery photos={photos} index={index} onIndexChange={setIndex} />
            <PhotoActions photo={photos[index]} allowsMarkup={!isDraft} />
        </Screen>
    );
}
