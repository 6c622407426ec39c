import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from '../../src/services/photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ...jest.requireActual('expo-image-manipulator'),
    ImageManipulator: { manipulate: jest.fn() },
}));

const URIS = ['file:///first.heic', 'file:///second.jpg'];
const PICKER_RESULT = { canceled: false, assets: URIS.map((uri) => ({ uri })) };

describe('the gallery', () => {
    beforeEach(() => launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT));

    test('returns the picked URIs in order', async () => {
        expect(await photos.pickFromGallery(10)).toEqual(URIS);
    });

    test.each([
        [1, false],
        [10, true],
    ])('offers images only, up to a limit of %i', async (selectionLimit, allowsMultipleSelection) => {
        await photos.pickFromGallery(selectionLimit);

        expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
            mediaTypes: ['images'],
            selectionLimit,
            allowsMultipleSelection,
        });
    });

    test('returns nothing when the user cancels', async () => {
        launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

        expect(await photos.pickFromGallery(10)).toEqual([]);
    });

    test('returns what was picked while Android had killed the app', async () => {
        getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

        expect(await photos.takeInterruptedPick()).toEqual(URIS);
    });

    test.each([null, { code: 'ERR_FAILED', message: 'Failed' }])(
        'returns nothing for the pending result %j',
        async (result) => {
            getPendingResultAsync.mockResolvedValue(result);

            expect(await photos.takeInterruptedPick()).toEqual([]);
        },
    );
});

describe('the conversion', () => {
    /** Queues the context that the next `manipulate` call returns. It renders an image of this size. */
    function mockRendering(width, height) {
        const saveAsync = jest.fn(async () => ({ uri: 'file:///converted.jpg', width, height }));
        const image = { width, height, saveAsync, release: jest.fn() };
        const context = {
            resize: jest.fn().mockReturnThis(),
            renderAsync: jest.fn(async () => image),
            release: jest.fn(),
        };
        ImageManipulator.manipulate.mockReturnValueOnce(context);
        return { context, image };
    }

    beforeEach(() => ImageManipulator.manipulate.mockReset());

    test('encodes a HEIC as JPEG', async () => {
        const { image } = mockRendering(800, 600);

        expect(await photos.convertToJpeg(URIS[0])).toEqual({ uri: 'file:///converted.jpg', width: 800, height: 600 });
        expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
    });

    test('does not resize a photo at the size limit', async () => {
        mockRendering(2048, 1536);

        await photos.convertToJpeg(URIS[0]);

        expect(ImageManipulator.manipulate.mock.calls).toEqual([[URIS[0]]]);
    });

    test.each([
        [4032, 3024, { width: 2048 }],
        [3024, 4032, { height: 2048 }],
    ])('limits the long edge of a photo that decodes to %i×%i', async (width, height, expectedSize) => {
        mockRendering(width, height);
        const { context } = mockRendering();

        await photos.convertToJpeg(URIS[0]);

        expect(context.resize).toHaveBeenCalledWith(expectedSize);
    });

    test('releases all native memory when saving fails', async () => {
        const original = mockRendering(4032, 3024);
        const resized = mockRendering(2048, 1536);
        resized.image.saveAsync.mockRejectedValue(new Error('The disk is full'));

        await expect(photos.convertToJpeg(URIS[0])).rejects.toThrow('The disk is full');

        for (const nativeObject of [original.context, original.image, resized.context, resized.image]) {
            expect(nativeObject.release).toHaveBeenCalledTimes(1);
        }
    });

    test('rejects an image that cannot be decoded', async () => {
        mockRendering().context.renderAsync.mockRejectedValue(new Error('The image is corrupt'));

        await expect(photos.convertToJpeg(URIS[0])).rejects.toThrow('The image is corrupt');
    });
});
