import { useServices } from './useRuntime';

const FIX_TIMEOUT_MS = 20_000;
const RECENT_POSITION_TIMEOUT_MS = 300;

async function resolveBefore(clock, timeoutMs, promise) {
    let timer;
    const timeout = new Promise((resolve) => {
        timer = clock.setTimeout(() => resolve(null), timeoutMs);
    });
    const value = await Promise.race([promise.catch(() => null), timeout]);
    clock.clearTimeout(timer);
    return value;
}

export function usePosition() {
    const { location, clock } = useServices();

    /** Asks for permission and a fresh fix. Returns `{ position }`, or `{ errorCode }` from `errors.codes`. */
    async function measurePosition() {
        if (!(await location.isEnabled())) {
            return { errorCode: 'location_disabled' };
        }
        const access = await location.requestAccess();
        if (access !== 'precise') {
            return { errorCode: access === 'denied' ? 'location_denied' : 'location_approximate' };
        }
        const position = await resolveBefore(clock, FIX_TIMEOUT_MS, location.measurePosition());
        return position ? { position } : { errorCode: 'location_timeout' };
    }

    async function readPermittedPosition() {
        return (await location.getAccess()) === 'denied' ? null : location.findRecentPosition();
    }

    /** Returns a position that the phone already has, or null. It asks for nothing and waits for no fix. */
    function findRecentPosition() {
        return resolveBefore(clock, RECENT_POSITION_TIMEOUT_MS, readPermittedPosition());
    }

    return { measurePosition, findRecentPosition };
}
