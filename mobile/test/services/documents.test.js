import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { documents } from '../../src/services/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function mockPickedDocument(values) {
    const file = new File(Paths.cache, 'picked');
    file.write('12345');
    const asset = { uri: file.uri, name: 'План.pdf', mimeType: 'application/pdf', size: 5, ...values };
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
    return asset;
}

test('returns the picked document under its own name', async () => {
    const { uri } = mockPickedDocument();

    expect(await documents.pickDocument()).toEqual({
        uri,
        name: 'План.pdf',
        mimeType: 'application/pdf',
        sizeBytes: 5,
    });
});

test('asks for a readable copy of one of the given types', async () => {
    mockPickedDocument();

    await documents.pickDocument(['application/pdf']);

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: ['application/pdf'], copyToCacheDirectory: true });
});

test('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await documents.pickDocument()).toBeNull();
});

test('uses the generic type when an Android provider reports none', async () => {
    mockPickedDocument({ mimeType: null });

    expect((await documents.pickDocument()).mimeType).toBe('application/octet-stream');
});

test('measures the copy when an Android provider reports no size', async () => {
    mockPickedDocument({ size: null });

    expect((await documents.pickDocument()).sizeBytes).toBe(5);
});
