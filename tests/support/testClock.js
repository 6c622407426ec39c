/** A device clock that follows real time plus an offset. Its timers fire only in `advance`. */
export function createTestClock(initialOffsetMs) {
    const timers = new Set();
    let offsetMs = initialOffsetMs;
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

        /** Changes the time of day, as a user can. Timers are unaffected. */
        shiftTime(durationMs) {
            offsetMs += durationMs;
        },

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
