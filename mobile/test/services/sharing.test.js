import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from '../../src/services/files';
import { sharing } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATH = 'users/anna/cache/key.original.pdf';

/** Returns the URI that the share sheet receives. */
async function sharePdf(name) {
    await files.writeFile(PATH, 'Report', 'utf8');
    await sharing.shareFile({ path: PATH, name, mimeType: 'application/pdf' });
    const [uri] = shareAsync.mock.lastCall;
    return uri;
}

function getFileName(uri) {
    return decodeURIComponent(uri.split('/').at(-1));
}

test('shares the content of a file with its type', async () => {
    const uri = await sharePdf('Report.pdf');

    expect(await new File(uri).text()).toBe('Report');
    expect(shareAsync).toHaveBeenLastCalledWith(uri, { mimeType: 'application/pdf', dialogTitle: 'Report.pdf' });
});

test.each(['Prüfbericht Straße #3 100%.pdf', 'План.pdf', 'Why?.pdf'])('shares "%s" under that name', async (name) => {
    expect(getFileName(await sharePdf(name))).toBe(name);
});

test('escapes the characters that Android rejects in a URI', async () => {
    expect(await sharePdf('Plan [A|B].pdf')).not.toMatch(/[[\]| ]/);
});

test('replaces path separators in a name', async () => {
    expect(getFileName(await sharePdf('../Level 1\\2.pdf'))).toBe('..-Level 1-2.pdf');
});

test("shortens a name to the file system's 255 bytes, and keeps its extension", async () => {
    expect(getFileName(await sharePdf(`${'П'.repeat(150)}.pdf`))).toBe(`${'П'.repeat(125)}.pdf`);
});

test('deletes the shared copies, and keeps the originals', async () => {
    const uri = await sharePdf('Report.pdf');

    await sharing.deleteSharedCopies();

    expect(new File(uri).exists).toBe(false);
    expect(await files.getSize(PATH)).toBe(6);
});

test('accepts a deletion when there are no copies', async () => {
    await sharing.deleteSharedCopies();

    await expect(sharing.deleteSharedCopies()).resolves.toBeUndefined();
});

test('shares text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

    await sharing.shareText('Your code');

    expect(share).toHaveBeenCalledWith({ message: 'Your code' });
});
