import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequestError } from '../api/errors';
import { downloadExport } from '../api/exports';
import { getCacheDirectory } from '../storage/mediaCache';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

// A streamed file has no known length, so progress is counted in steps.
export const EXPORT_STEPS = ['syncing', 'downloading', 'sharing'];

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv' };
const IDLE_STATE = { step: null, error: null };
// File systems allow 255 bytes, and a character takes up to four.
const MAX_FILE_STEM_LENGTH = 60;

function buildFileName(stem, format) {
    return `${[...stem].slice(0, MAX_FILE_STEM_LENGTH).join('').trim()}.${format}`;
}

/**
 * `start(format)` syncs, downloads `/exports/<resource>.<format>` with `parameters`, and shares it as `fileName`.
 * `step` is one of EXPORT_STEPS, or null. Unmounting cancels a running export.
 */
export function useExport({ resource, parameters, fileName, onShared }) {
    const { i18n } = useTranslation();
    const services = useServices();
    const { userId, client, sync } = useWorkspace();
    const [state, setState] = useState(IDLE_STATE);
    const abortControllerRef = useRef(null);

    useEffect(() => () => abortControllerRef.current?.abort(), []);

    async function shareExport(format, signal) {
        // Sign-out deletes the cache directory.
        const directory = `${getCacheDirectory(userId)}/exports`;
        const path = `${directory}/${services.createId()}.${format}`;
        const request = { resource, format, parameters: { ...parameters, locale: i18n.language }, path, signal };
        const file = { path, name: buildFileName(fileName, format), mimeType: MIME_TYPES[format] };

        async function runStep(step, task) {
            if (!signal.aborted) {
                setState({ step, error: null });
                await task();
            }
        }

        // A file is left here when the app is killed during an export.
        await services.files.deleteDirectory(directory);
        try {
            await runStep('syncing', sync.syncNow);
            await runStep('downloading', () => downloadExport(services, client, request));
            await runStep('sharing', () => services.sharing.shareFile(file));
        } finally {
            await services.files.deleteFile(path);
        }
    }

    async function start(format) {
        // A second tap replaces the first export, so the file is shared once.
        abortControllerRef.current?.abort();
        abortControllerRef.current = new AbortController();
        const { signal } = abortControllerRef.current;
        try {
            await shareExport(format, signal);
            if (!signal.aborted) {
                setState(IDLE_STATE);
                onShared();
            }
        } catch (error) {
            if (!isRequestError(error)) {
                services.crashReporter.reportError(error);
            }
            if (!signal.aborted) {
                setState({ step: null, error });
            }
        }
    }

    function cancel() {
        abortControllerRef.current.abort();
        setState(IDLE_STATE);
    }

    return { ...state, start, cancel };
}
