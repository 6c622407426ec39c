import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { copyWithName, getSharedDirectory } from './sharedCopies';

export const sharing = {
    async shareFile({ path, name, mimeType }) {
        const copy = await copyWithName(path, name);
        await shareAsync(copy.uri, { mimeType, dialogTitle: name });
    },

    async shareText(message) {
        await Share.share({ message });
    },

    async deleteSharedCopies() {
        const directory = getSharedDirectory();
        if (directory.exists) {
            directory.delete();
        }
    },
};
