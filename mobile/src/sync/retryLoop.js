const BACKOFF_DELAYS_MS = [5000, 30_000, 120_000, 600_000];

/**
 * Runs `task({ isDue })` one at a time, and retries it with backoff when it throws.
 * `run()` during a backoff tries at once with `isDue` false, which leaves the schedule as it is.
 */
export function createRetryLoop(task, { clock, onError }) {
    let activeRun = null;
    let isRunRequested = false;
    let retryTimer = null;
    let failureCount = 0;
    let isStopped = false;

    function cancelRetry() {
        clock.clearTimeout(retryTimer);
        retryTimer = null;
    }

    function scheduleRetry() {
        const delayMs = BACKOFF_DELAYS_MS[failureCount] ?? BACKOFF_DELAYS_MS.at(-1);
        failureCount += 1;
        retryTimer = clock.setTimeout(() => {
            retryTimer = null;
            run();
        }, delayMs);
    }

    async function runWhileRequested() {
        while (isRunRequested && !isStopped) {
            isRunRequested = false;
            const isDue = retryTimer === null;
            try {
                await task({ isDue });
                failureCount = 0;
                cancelRetry();
            } catch (error) {
                onError(error);
                if (isDue && !isStopped) {
                    scheduleRetry();
                }
            }
        }
        activeRun = null;
    }

    /** Resolves when a run that started after this call has ended. It never rejects. */
    function run() {
        if (isStopped) {
            return Promise.resolve();
        }
        isRunRequested = true;
        activeRun ??= Promise.resolve().then(runWhileRequested);
        return activeRun;
    }

    async function stop() {
        isStopped = true;
        cancelRetry();
        await activeRun;
    }

    return { run, stop, getActiveRun: () => activeRun };
}
