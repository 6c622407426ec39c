import { createResponseError, NetworkError } from './errors';
import { REQUEST_TIMEOUT_MS } from './http';
import { createStallTimer } from './stallTimer';

// A failed download has a status, but no body that could name its error.
const DOWNLOAD_ERROR_CODES = {
    401: 'invalid_token',
    403: 'forbidden',
    404: 'not_found',
    413: 'too_many_entries',
    501: 'needs_real_server',
};
// Progress counts the bytes in the socket's send buffer, which a slow connection takes long to drain.
const RESPONSE_TIMEOUT_MS = 60_000;

function parseJsonBody(text) {
    try {
        return JSON.parse(text);
    } catch {
        throw new NetworkError('The upload response is not JSON');
    }
}

/** Moves files between the phone's disk and the server. `onProgress` receives a fraction from 0 to 1. */
export function createTransfers({ files, clock, serverUrl }, client) {
    // A transfer may take any time, and is aborted only after `timeoutMs` without progress.
    async function runTransfer(startTransfer, { url, onProgress, timeoutMs = REQUEST_TIMEOUT_MS, ...options }) {
        if (client.signal.aborted) {
            throw new NetworkError('The client is closed');
        }
        const abortController = new AbortController();
        const abortTransfer = () => abortController.abort();
        const stallTimer = createStallTimer(clock, abortTransfer);
        stallTimer.restart(timeoutMs);
        client.signal.addEventListener('abort', abortTransfer);

        function handleProgress(fraction) {
            stallTimer.restart(fraction < 1 ? timeoutMs : Math.max(timeoutMs, RESPONSE_TIMEOUT_MS));
            onProgress?.(fraction);
        }

        try {
            return await startTransfer({
                ...options,
                url: serverUrl + url,
                signal: abortController.signal,
                onProgress: handleProgress,
            });
        } catch (error) {
            throw new NetworkError(`The transfer failed with ${error.name}`);
        } finally {
            stallTimer.stop();
            client.signal.removeEventListener('abort', abortTransfer);
        }
    }

    return {
        /** Posts the file at `path` and the text `fields` to `url` as multipart. Returns the JSON body. */
        uploadFile(options) {
            return client.sendAuthorized(async (headers) => {
                const response = await runTransfer(files.uploadFile, { ...options, headers });
                const body = parseJsonBody(response.body);
                if (response.status >= 300) {
                    throw createResponseError(response.status, body);
                }
                return body;
            });
        },

        /** Saves the body of `url` at `path`. */
        downloadFile(options) {
            return client.sendAuthorized(async (headers) => {
                const { status } = await runTransfer(files.downloadFile, { ...options, headers });
                if (status >= 300) {
                    throw createResponseError(status, { error: { code: DOWNLOAD_ERROR_CODES[status] } });
                }
            });
        },
    };
}
