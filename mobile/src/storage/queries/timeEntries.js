export const TIME_ENTRY_INDEXES = [
    `CREATE INDEX IF NOT EXISTS time_entries_by_user ON stored_records (collection, data ->> 'userId', data ->> 'clockIn')
     WHERE collection = 'timeEntries'`,
    `CREATE INDEX IF NOT EXISTS time_entries_by_start ON stored_records (collection, data ->> 'clockIn')
     WHERE collection = 'timeEntries'`,
    `CREATE INDEX IF NOT EXISTS time_entries_by_end ON stored_records (collection, data ->> 'clockOut', data ->> 'userId')
     WHERE collection = 'timeEntries'`,
];

export async function findOpenEntry(records, { userId }) {
    const [entry] = await records.selectRecords(
        `WHERE collection = 'timeEntries' AND data ->> 'clockOut' IS NULL AND data ->> 'userId' = ?`,
        [userId],
    );
    return entry ?? null;
}
