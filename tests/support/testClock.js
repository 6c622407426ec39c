/** A device clock that follows real time plus `offsetMs`. Its timers fire only in `advance`. */
export function createTestClock(offsetMs) {
    const timers = new Set();
    let elapsedMs = 0;

    return {
        now: () => Date.now() + offsetMs + elapsedMs,

        setTimeout(callback, delayMs) {
            const timer = { callback, dueAt: elapsedMs + delayMs };
            timers.add(timer);
            return timer;
        },

        clearTimeout: (timer) => timers.delete(timer),
        clearAllTimers: () => timers.clear(),

        advance(durationMs) {
            elapsedMs += durationMs;
            for (const timer of [...timers]) {
                if (timer.dueAt <= elapsedMs && timers.delete(timer)) {
                    timer.callback();
                }
            }
        },
    };
}
