import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { playTapHaptic, showError } from '../utils/feedback';
import { useAction } from './useAction';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/** Adds camera and gallery photos to `photos`. Each is converted and on disk before `onChange` receives it. */
export function usePhotoCapture({ photos, maxCount, onChange }) {
    const { t } = useTranslation();
    const services = useServices();
    const { unsentMedia, serverClock } = useWorkspace();
    const remainingCount = maxCount - photos.length;

    const addPhotos = useAction(async (getUris) => {
        const allPhotos = [...photos];
        for (const uri of (await getUris()).slice(0, remainingCount)) {
            try {
                const file = await unsentMedia.importPhoto(uri);
                allPhotos.push({
                    ...file,
                    id: services.createId(),
                    capturedAt: serverClock.getTimestamp(),
                    annotations: [],
                });
                onChange([...allPhotos]);
            } catch {
                showError(t('photos.importFailed'));
            }
        }
    });

    const restorePhotos = useEffectEvent((uris) => uris.length > 0 && addPhotos.run(() => uris));
    useEffect(() => {
        services.photos.takeInterruptedPick().then((uris) => restorePhotos(uris));
    }, [services]);

    return {
        photos,
        maxCount,
        isBusy: addPhotos.isPending,
        pickFromGallery: () => addPhotos.run(() => services.photos.pickFromGallery(remainingCount)),
        takePhoto(cameraPreview) {
            playTapHaptic();
            return addPhotos.run(async () => [await cameraPreview.takePhoto()]);
        },
    };
}
