const OFFSET_KEY = 'clockOffsetMs';

/** The device clock, corrected by the last known offset from the server's. */
export async function openServerClock({ clock, keyValueStorage }) {
    let offsetMs = Number(await keyValueStorage.getItem(OFFSET_KEY));

    const now = () => clock.now() + offsetMs;

    /** Calls `sendRequest()`, and corrects the offset by the `serverTime` of its response. */
    async function measureRequest(sendRequest) {
        const sentAt = clock.now();
        const response = await sendRequest();
        const serverTime = Date.parse(response.serverTime);
        // The server read its clock between sending and receiving. An offset that fits this interval is kept,
        // so that a slow response cannot stamp a later edit before an earlier one.
        const correctedOffsetMs = Math.min(Math.max(offsetMs, serverTime - clock.now()), serverTime - sentAt);
        if (correctedOffsetMs !== offsetMs) {
            offsetMs = correctedOffsetMs;
            await keyValueStorage.setItem(OFFSET_KEY, String(offsetMs));
        }
        return response;
    }

    return { now, getTimestamp: () => new Date(now()).toISOString(), measureRequest };
}
