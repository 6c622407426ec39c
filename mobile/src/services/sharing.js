import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// The receiving app shows the name on disk, so it gets a copy under the name that the user knows.
async function copyWithName(path, name) {
    const directory = new Directory(Paths.cache, 'shared');
    directory.create({ idempotent: true });
    const copy = new File(directory, name.replace(/[/\\]/g, '-'));
    await new File(Paths.document, path).copy(copy, { overwrite: true });
    return copy;
}

export const sharing = {
    async shareFile({ path, name, mimeType }) {
        const copy = await copyWithName(path, name);
        await shareAsync(copy.uri, { mimeType, dialogTitle: name });
    },

    async shareText(message) {
        await Share.share({ message });
    },
};
