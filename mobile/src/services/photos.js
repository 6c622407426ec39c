import { MAX_PHOTO_EDGE_PX } from '@chalkline/domain/limits';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.8;

function listUris(pickerResult) {
    return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

// A decoded photo takes about 50 MB of native memory, which the garbage collector would free too late.
async function withRenderedImage(context, processImage) {
    let image;
    try {
        image = await context.renderAsync();
        return await processImage(image);
    } finally {
        image?.release();
        context.release();
    }
}

function saveJpeg(image) {
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

function saveWithinSizeLimit(image) {
    if (Math.max(image.width, image.height) <= MAX_PHOTO_EDGE_PX) {
        return saveJpeg(image);
    }
    const size = image.width >= image.height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX };
    return withRenderedImage(ImageManipulator.manipulate(image).resize(size), saveJpeg);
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
    convertToJpeg: (uri) => withRenderedImage(ImageManipulator.manipulate(uri), saveWithinSizeLimit),
};
