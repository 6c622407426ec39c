import { setTimeout as sleep } from 'node:timers/promises';

/** Polls `check` until it returns a truthy value, and returns that value. */
export async function waitUntil(check, timeoutMs = 20_000) {
    const deadline = Date.now() + timeoutMs;
    while (Date.now() < deadline) {
        const value = await check();
        if (value) {
            return value;
        }
        await sleep(10);
    }
    throw new Error(`The condition was not met within ${timeoutMs} ms: ${check}`);
}
