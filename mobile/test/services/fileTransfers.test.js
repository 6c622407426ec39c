import { File, Paths, UploadType } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { files } from '../../src/services/files';

const DIRECTORY = 'users/anna';

let upload;
let download;
let transfer;

beforeEach(async () => {
    upload = jest.spyOn(File.prototype, 'upload').mockReset().mockResolvedValue({ status: 201, body: '{}' });
    download = jest.spyOn(File, 'downloadFileAsync').mockReset();
    download.mockImplementation(async (_url, file) => file.write('Complete'));
    transfer = {
        url: 'https://chalkline.example/files',
        path: `${DIRECTORY}/photo.jpg`,
        headers: { Authorization: 'Bearer token' },
        signal: new AbortController().signal,
        onProgress: jest.fn(),
    };
    await files.deleteDirectory(DIRECTORY);
});

describe('an upload', () => {
    test('posts the file and its fields as multipart, with the headers and the abort signal', async () => {
        await files.uploadFile({ ...transfer, fields: { name: 'Level 1' } });

        expect(upload.mock.contexts[0].uri).toBe(await files.getUri(transfer.path));
        expect(upload).toHaveBeenCalledWith(
            transfer.url,
            expect.objectContaining({
                uploadType: UploadType.MULTIPART,
                fieldName: 'file',
                parameters: { name: 'Level 1' },
                headers: transfer.headers,
                signal: transfer.signal,
            }),
        );
    });

    test('resolves to the status and the body of a refusal', async () => {
        upload.mockResolvedValue({ status: 413, body: '{"error":{}}', headers: {} });

        expect(await files.uploadFile(transfer)).toMatchObject({ status: 413, body: '{"error":{}}' });
    });

    test('reports its progress as a fraction', async () => {
        upload.mockImplementation(async (_url, { onProgress }) => onProgress({ bytesSent: 50, totalBytes: 200 }));

        await files.uploadFile(transfer);

        expect(transfer.onProgress).toHaveBeenCalledWith(0.25);
    });

    test.each([
        ['active', 'background'],
        ['background', 'foreground'],
    ])('that starts in the app state "%s" uses a %s session', async (state, sessionType) => {
        AppState.currentState = state;

        await files.uploadFile(transfer);

        expect(upload).toHaveBeenCalledWith(transfer.url, expect.objectContaining({ sessionType }));
    });
});

describe('a download', () => {
    test('saves a complete response at its path', async () => {
        expect(await files.downloadFile(transfer)).toEqual({ status: 200 });
        expect(await new File(Paths.document, transfer.path).text()).toBe('Complete');
        expect(await files.listFileNames(DIRECTORY)).toEqual(['photo.jpg']);
    });

    test('passes the headers and the abort signal on', async () => {
        await files.downloadFile(transfer);

        const [url, , { headers, signal }] = download.mock.lastCall;
        expect(transfer).toMatchObject({ url, headers, signal });
    });

    test('leaves no truncated file when the connection drops', async () => {
        download.mockImplementation(async (_url, file) => {
            file.write('Comp');
            throw new Error('unexpected end of stream');
        });

        await expect(files.downloadFile(transfer)).rejects.toThrow('unexpected end of stream');
        expect(await files.listFileNames(DIRECTORY)).toEqual([]);
    });

    test("resolves to the status in the platform's error message", async () => {
        const reason = Platform.select({ ios: 'response has status 401', android: 'response has status: 401' });
        download.mockRejectedValue(new Error(`Unable to download a file: ${reason}`));

        expect(await files.downloadFile(transfer)).toEqual({ status: 401 });
    });

    test.each([
        [200, 0.25],
        [-1, 0],
    ])('reports 50 of %i bytes as the fraction %d', async (totalBytes, fraction) => {
        await files.downloadFile(transfer);
        const [, , { onProgress }] = download.mock.lastCall;

        onProgress({ bytesWritten: 50, totalBytes });

        expect(transfer.onProgress).toHaveBeenCalledWith(fraction);
    });
});
