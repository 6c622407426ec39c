import { MAX_PHOTO_EDGE_PX } from '@chalkline/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

function listUris(pickerResult) {
    return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

function limitSize(image) {
    if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) {
        return image;
    }
    const size = image.width >= image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
    return ImageManipulator.manipulate(image).resize(size).renderAsync();
}

export const photos = {
    /** Returns the URIs of up to `limit` photos, and none when the user cancels. */
    async pickFromGallery(limit) {
        return listUris(
            await launchImageLibraryAsync({
                mediaTypes: ['images'],
                allowsMultipleSelection: limit > 1,
                selectionLimit: limit,
            }),
        );
    },

    /** Returns the URIs that the user picked while Android had killed the app. */
    async takeInterruptedPick() {
        return listUris(await getPendingResultAsync());
    },

    /** Returns `{ uri, width, height }`. Decoding applies the EXIF orientation, and encoding drops all metadata. */
    async convertToJpeg(uri) {
        const original = await ImageManipulator.manipulate(uri).renderAsync();
        const resized = await limitSize(original);
        try {
            return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
        } finally {
            new Set([original, resized]).forEach((image) => image.release());
        }
    },
};
