import { TooLargeError } from '@chalkline/domain/errors';
import { MAX_IMPORT_BYTES } from '@chalkline/domain/userImport';
import { useState } from 'react';
import { isRefusal } from '../api/errors';
import { uploadUserList } from '../api/userImport';
import { useAction } from './useAction';
import { useErrorHandler } from './useErrorHandler';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

// Android's file providers report a CSV file under any of the first three.
const MIME_TYPES = [
    'text/*',
    'application/csv',
    'application/vnd.ms-excel',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** `rows` is the server's answer for the picked `file`, with codes once imported. `fileError` refuses the whole file. */
export function useUserImport() {
    const { documents, files } = useServices();
    const { transfers, unsentMedia, sync } = useWorkspace();
    const handleError = useErrorHandler();
    const [result, setResult] = useState({});

    async function sendFile(file, { dryRun }) {
        if (file.sizeBytes > MAX_IMPORT_BYTES) {
            throw new TooLargeError(`The file has ${file.sizeBytes} bytes`, { maxBytes: MAX_IMPORT_BYTES });
        }
        const { storageKey } = await unsentMedia.importFile(file.uri, 'tmp');
        const path = unsentMedia.getPath(storageKey);
        try {
            setResult({ file, rows: await uploadUserList(transfers, { path, dryRun }) });
        } finally {
            await files.deleteFile(path);
        }
    }

    const chooseFile = useAction(
        async () => {
            const file = await documents.pickDocument(MIME_TYPES);
            if (file) {
                await sendFile(file, { dryRun: true });
            }
        },
        { onError: (error) => (isRefusal(error) ? setResult({ fileError: error }) : handleError(error)) },
    );

    const importFile = useAction(async () => {
        await sendFile(result.file, { dryRun: false });
        sync.syncNow();
    });

    return { rows: [], ...result, chooseFile, importFile };
}
