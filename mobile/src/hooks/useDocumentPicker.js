import { TooLargeError, ValidationError } from '@chalkline/domain/errors';
import { splitFileName } from '@chalkline/domain/fileItems';
import { MAX_FILE_BYTES } from '@chalkline/domain/limits';
import { useSystemPicker } from './useDraftForm';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

/**
 * Returns `pickDocument()`, which copies the chosen file to the unsent media and resolves to
 * `{ storageKey, name, mimeType, sizeBytes }`, or to null on cancel. It rejects for an empty or oversized file.
 */
export function useDocumentPicker() {
    const { documents } = useServices();
    const { unsentMedia } = useWorkspace();
    const runPicker = useSystemPicker();

    return async function pickDocument() {
        const document = await runPicker(() => documents.pickDocument());
        if (!document) {
            return null;
        }
        // The import checks the real size too, but only after it has copied the file.
        if (document.sizeBytes > MAX_FILE_BYTES) {
            throw new TooLargeError(`The file has ${document.sizeBytes} bytes`, { maxBytes: MAX_FILE_BYTES });
        }
        const file = await unsentMedia.importFile(document.uri, splitFileName(document.name).extension);
        if (file.sizeBytes === 0) {
            throw new ValidationError({ file: 'empty_file' });
        }
        return { ...file, name: document.name, mimeType: document.mimeType };
    };
}
