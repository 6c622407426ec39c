/**
 * Calls `onStall` when `timeoutMs` pass after the last `restart(timeoutMs)`.
 * A timer that fires far too late starts again: the app was suspended, and its native transfer may have continued.
 */
export function createStallTimer(clock, onStall) {
    let timer;

    function stop() {
        clock.clearTimeout(timer);
    }

    function restart(timeoutMs) {
        stop();
        const startedAt = clock.now();
        timer = clock.setTimeout(() => {
            const wasSuspended = clock.now() - startedAt > 2 * timeoutMs;
            if (wasSuspended) {
                restart(timeoutMs);
            } else {
                onStall();
            }
        }, timeoutMs);
    }

    return { restart, stop };
}
