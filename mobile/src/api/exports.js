import { createTransfers } from './transfers';

// The server reads a whole project before it sends the first byte.
const EXPORT_TIMEOUT_MS = 60_000;

/** An array value repeats its parameter. */
function buildQueryString(parameters) {
    return Object.entries(parameters)
        .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${encodeURIComponent(value)}`))
        .join('&');
}

/** Saves `/exports/<resource>.<format>` at `path`. `signal` cancels this download alone. */
export function downloadExport(services, client, { resource, format, parameters, path, signal }) {
    return createTransfers(services, { ...client, signal }).downloadFile({
        url: `/exports/${resource}.${format}?${buildQueryString(parameters)}`,
        path,
        timeoutMs: EXPORT_TIMEOUT_MS,
    });
}
