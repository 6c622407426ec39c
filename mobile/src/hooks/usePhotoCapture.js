import pLimit from 'p-limit';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { playTapHaptic } from '../utils/feedback';
import { useAction } from './useAction';
import { useGalleryPicker } from './useGalleryPicker';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/**
 * Adds camera and gallery photos to `photos`, in order. Each is converted and on disk before `onChange` receives
 * it, and counts in `pendingCount` until then. `fieldName` distinguishes several captures on one screen.
 */
export function usePhotoCapture({ fieldName = 'photos', photos, maxCount, onChange }) {
    const { createId } = useServices();
    const { unsentMedia, serverClock } = useWorkspace();
    const gallery = useGalleryPicker(fieldName);
    // Shots and conversions have separate queues, so that the shutter never waits for a conversion.
    const [enqueueShot] = useState(() => pLimit(1));
    const [enqueueImport] = useState(() => pLimit(1));
    const [pendingCount, setPendingCount] = useState(0);
    const [hasFailure, setHasFailure] = useState(false);
    const latestPhotosRef = useRef(photos);
    const remainingCount = maxCount - photos.length - pendingCount;

    useLayoutEffect(() => {
        latestPhotosRef.current = photos;
    }, [photos]);

    async function addPhoto(uriOrPromise) {
        const fields = { id: createId(), capturedAt: serverClock.getTimestamp(), annotations: [] };
        setPendingCount((count) => count + 1);
        try {
            const file = await enqueueImport(unsentMedia.importPhoto, await uriOrPromise);
            latestPhotosRef.current = [...latestPhotosRef.current, { ...file, ...fields }];
            onChange(latestPhotosRef.current);
        } catch {
            setHasFailure(true);
        } finally {
            setPendingCount((count) => count - 1);
        }
    }

    const addPickedPhotos = useAction(async (getUris) => {
        (await getUris()).slice(0, remainingCount).forEach(addPhoto);
    });

    const restoreInterruptedPick = useEffectEvent(() => addPickedPhotos.run(gallery.takeInterruptedUris));
    useEffect(() => {
        restoreInterruptedPick();
    }, []);

    return {
        photos,
        maxCount,
        pendingCount,
        remainingCount,
        hasFailure,
        dismissFailure: () => setHasFailure(false),
        pickFromGallery: () => addPickedPhotos.run(() => gallery.pickUris(remainingCount)),
        takePhoto(cameraPreview) {
            playTapHaptic();
            addPhoto(enqueueShot(cameraPreview.takePhoto));
        },
    };
}
