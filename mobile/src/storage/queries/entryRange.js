/** Returns the `firstStart` and `lastStart` of a user's time entries, or null if there are none. */
export async function findEntryRange(records, { userId }) {
    const [range] = await records.selectRows(
        `SELECT min(data ->> 'clockIn') AS firstStart, max(data ->> 'clockIn') AS lastStart
         FROM records WHERE collection = 'timeEntries' AND data ->> 'userId' = ?`,
        [userId],
    );
    return range.firstStart ? range : null;
}
