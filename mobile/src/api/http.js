import { create as createAxios } from 'axios';
import { createResponseError, NetworkError } from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Returns `{ request(axiosConfig) }`, which resolves to the JSON body or throws an ApiError or a NetworkError. */
export function createHttp({ serverUrl, httpAdapter }) {
    const axios = createAxios({
        baseURL: serverUrl,
        timeout: REQUEST_TIMEOUT_MS,
        adapter: httpAdapter,
        validateStatus: () => true,
    });

    async function request(config) {
        const { status, data } = await axios.request(config).catch((error) => {
            throw new NetworkError(`The request failed with ${error.code}`);
        });
        if (status >= 300 || (status !== 204 && typeof data !== 'object')) {
            throw createResponseError(status, data);
        }
        return data;
    }

    return { request };
}
