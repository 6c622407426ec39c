const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const WRITE_COUNTS = Array.from({ length: 12 }, (_, count) => count);

export const deviceActions = {
    scheduleCrash: ({ phone, choose }) => phone.scheduleCrash(choose(WRITE_COUNTS)),
    killApp: ({ phone }) => phone.killApp(),
    signOut: ({ phone }) => phone.device.runtime.signOut(),
    setAppState: ({ phone, choose }) =>
        phone.device.deviceState.setState({ isForeground: choose([true, true, false]) }),
    advanceTimers: ({ phone, choose }) => phone.advanceTimers(choose([5000, MINUTE_MS, 10 * MINUTE_MS])),

    shiftClock({ phone, choose }) {
        phone.device.clock.shiftTime(choose([1, -1]) * choose([MINUTE_MS, 3 * HOUR_MS, 48 * HOUR_MS]));
    },
};
