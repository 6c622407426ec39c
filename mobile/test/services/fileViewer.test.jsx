import { render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { files } from '../../src/services/files';
import { fileViewer } from '../../src/services/fileViewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const PDF = { path: 'users/anna/cache/key.original.PDF', name: 'План #3.pdf', mimeType: 'application/pdf' };
const DRAWING = { path: 'users/anna/cache/key.original.dwg', name: 'Roof.dwg', mimeType: 'application/octet-stream' };

beforeEach(async () => {
    await files.writeFile(PDF.path, 'Report', 'utf8');
    await files.writeFile(DRAWING.path, 'Drawing', 'utf8');
});

describe('on Android', () => {
    beforeAll(() => {
        jest.replaceProperty(Platform, 'OS', 'android');
        // The library's mock has an empty content URI.
        Object.defineProperty(File.prototype, 'contentUri', {
            get() {
                return this.uri.replace('file:', 'content:');
            },
        });
    });

    test('embeds no document', () => {
        expect(fileViewer.canEmbedFile(PDF)).toBe(false);
    });

    test('starts a view intent that may read a content URI', async () => {
        expect(await fileViewer.openFile(PDF)).toBe(true);
        expect(startActivityAsync).toHaveBeenLastCalledWith('android.intent.action.VIEW', {
            data: expect.stringMatching(/^content:/),
            type: 'application/pdf',
            flags: 1,
        });
    });

    test('hands the file over under its own name', async () => {
        await fileViewer.openFile(PDF);

        const [, { data }] = startActivityAsync.mock.lastCall;
        expect(decodeURIComponent(data.split('/').at(-1))).toBe(PDF.name);
    });

    test('omits a generic type', async () => {
        await fileViewer.openFile(DRAWING);

        const [, { type }] = startActivityAsync.mock.lastCall;
        expect(type).toBeUndefined();
    });

    test('resolves to false when no app accepts the file', async () => {
        startActivityAsync.mockRejectedValueOnce(
            new Error('android.content.ActivityNotFoundException: No Activity found to handle Intent'),
        );

        expect(await fileViewer.openFile(DRAWING)).toBe(false);
    });

    test('rejects with any other error', async () => {
        startActivityAsync.mockRejectedValueOnce(new Error('java.lang.SecurityException'));

        await expect(fileViewer.openFile(PDF)).rejects.toThrow('SecurityException');
    });
});

describe('on iOS', () => {
    beforeAll(() => {
        jest.replaceProperty(Platform, 'OS', 'ios');
    });

    test('embeds only the types that WebKit shows', () => {
        expect([PDF, DRAWING].map(fileViewer.canEmbedFile)).toEqual([true, false]);
    });

    test('gives an embedded document neither scripts nor other files', () => {
        render(<fileViewer.DocumentView uri="file:///report.pdf" />);

        expect(screen.toJSON().props).toMatchObject({
            source: { uri: 'file:///report.pdf' },
            allowingReadAccessToURL: 'file:///report.pdf',
            javaScriptEnabled: false,
        });
    });

    test('opens another type through the share sheet', async () => {
        await fileViewer.openFile(DRAWING);

        const [uri] = shareAsync.mock.lastCall;
        expect(await new File(uri).text()).toBe('Drawing');
    });
});
