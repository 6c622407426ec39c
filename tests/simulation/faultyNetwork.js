import { dropRequest } from '../sync/support/faults';

const TOKEN_ROUTES = ['POST /auth/login', 'POST /auth/refresh'];

/** Disturbs the requests of the test phone `device`. */
export function createFaultyNetwork(device) {
    let faults = [];
    let pageSize;
    let isTokenExpired = false;
    let isUnreachable = false;

    function takeFault(route) {
        const fault = faults.find(({ routePrefix }) => route.startsWith(routePrefix));
        faults = faults.filter((other) => other !== fault);
        return fault;
    }

    device.network.interceptor = async ({ route, config, send }) => {
        const { appProcess } = device;
        if (isUnreachable) {
            dropRequest();
        }
        if (route === 'GET /sync') {
            config.params.limit = pageSize;
        }
        // The server answers an invalid token exactly as it answers an expired one.
        if (isTokenExpired) {
            config.headers.Authorization = 'Bearer expired';
        }
        const response = await (takeFault(route)?.handleRequest ?? send)({ send });
        if (TOKEN_ROUTES.includes(route)) {
            isTokenExpired = false;
        }
        // An app that was killed meanwhile receives nothing.
        return appProcess.guardFunction(() => response)();
    };

    return {
        /** Lets `skipCount` requests for `routePrefix` through, and passes the next to `handleRequest({ send })`. */
        scheduleFault({ routePrefix, skipCount = 0, handleRequest }) {
            faults.push(...Array.from({ length: skipCount }, () => ({ routePrefix })), { routePrefix, handleRequest });
        },

        setPageSize(size) {
            pageSize = size;
        },

        expireToken() {
            isTokenExpired = true;
        },

        setUnreachable(value) {
            isUnreachable = value;
        },

        endFaults() {
            isUnreachable = false;
            faults = [];
        },
    };
}
