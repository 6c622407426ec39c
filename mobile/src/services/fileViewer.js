import { splitFileName } from '@chalkline/domain/fileItems';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { DocumentView } from './DocumentView';
import { copyWithName } from './sharedCopies';
import { sharing } from './sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const WEBKIT_EXTENSIONS = ['pdf', 'doc', 'docx', 'xls', 'xlsx', 'ppt', 'pptx', 'rtf', 'jpg', 'jpeg', 'png'];
// The server types a file by its content, which says nothing useful about text, CSV or older Office files.
const GENERIC_MIME_TYPES = ['application/octet-stream', 'application/x-cfb', 'application/zip'];

async function startViewIntent({ path, name, mimeType }) {
    const copy = await copyWithName(path, name);
    try {
        await startActivityAsync('android.intent.action.VIEW', {
            data: copy.contentUri,
            // Without a type, Android derives one from the extension.
            type: GENERIC_MIME_TYPES.includes(mimeType) ? undefined : mimeType,
            flags: FLAG_GRANT_READ_URI_PERMISSION,
        });
        return true;
    } catch (error) {
        if (/No Activity found/.test(error.message)) {
            return false;
        }
        throw error;
    }
}

export const fileViewer = {
    DocumentView,

    /** True if DocumentView can show the file. Android's WebView shows no documents. */
    canEmbedFile({ path }) {
        return Platform.OS === 'ios' && WEBKIT_EXTENSIONS.includes(splitFileName(path).extension.toLowerCase());
    },

    /** Hands `{ path, name, mimeType }` to another app. Resolves to false if none accepts it. */
    async openFile(file) {
        if (Platform.OS === 'android') {
            return startViewIntent(file);
        }
        // iOS lists the apps that open a file in its share sheet.
        await sharing.shareFile(file);
        return true;
    },
};
