import { getAdapter } from 'axios/dist/node/axios.cjs';

const sendOverHttp = getAdapter('http');

/** Real HTTP that a test can watch and disturb. */
export function createTestNetwork(deviceState) {
    const network = {
        /** Each request so far, as in "POST /outbox". */
        requests: [],

        /** `async ({ route, config, send })`: returns a response such as `send()`, or throws to drop the request. */
        interceptor: null,

        async httpAdapter(config) {
            const route = `${config.method.toUpperCase()} ${config.url.replace(/^http:\/\/[^/]+|\?.*/g, '')}`;
            network.requests.push(route);
            if (!deviceState.getState().isOnline) {
                throw new Error('The phone is offline');
            }
            const send = () => sendOverHttp({ ...config, proxy: false, maxRedirects: 0 });
            return network.interceptor ? network.interceptor({ route, config, send }) : send();
        },
    };
    return network;
}
