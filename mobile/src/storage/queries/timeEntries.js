export const TIME_ENTRY_INDEXES = [
    `CREATE INDEX IF NOT EXISTS time_entries_by_user ON stored_records (collection, data ->> 'userId', data ->> 'clockIn')
     WHERE collection = 'timeEntries'`,
    `CREATE INDEX IF NOT EXISTS time_entries_by_end ON stored_records (collection, data ->> 'clockOut', data ->> 'userId')
     WHERE collection = 'timeEntries'`,
];

/** Lists the Outbox items of refused clock-ins. A record's `syncState` cannot tell them from failed attempts. */
export function listRefusedClockIns(outbox) {
    return outbox
        .listItemsByState('refused')
        .filter(({ collection, op }) => collection === 'timeEntries' && op === 'create');
}

function listRefusedIds(outbox) {
    return listRefusedClockIns(outbox).map(({ docId }) => docId);
}

/** Each entry has a `refusal`: the server's `{ code, details }` if it refused the clock-in, and else null. */
async function selectEntries({ records, outbox }, conditionSql, parameters) {
    const entries = await records.selectRecords(`WHERE collection = 'timeEntries' AND ${conditionSql}`, parameters);
    const refusalsById = new Map(listRefusedClockIns(outbox).map(({ docId, lastError }) => [docId, lastError]));
    return entries.map((entry) => ({ ...entry, refusal: refusalsById.get(entry.id) ?? null }));
}

export async function findEntry(storage, { entryId }) {
    const [entry] = await selectEntries(storage, 'id = ?', [entryId]);
    return entry ?? null;
}

export async function findOpenEntry(storage, { userId }) {
    const entries = await selectEntries(storage, `data ->> 'clockOut' IS NULL AND data ->> 'userId' = ?`, [userId]);
    return entries.find(({ refusal }) => !refusal) ?? null;
}

export async function findLastWorkEntry(storage, { userId }) {
    const [entry] = await selectEntries(
        storage,
        `data ->> 'userId' = ? AND data ->> 'kind' = 'work' AND records.id NOT IN (SELECT value FROM json_each(?))
         ORDER BY data ->> 'clockIn' DESC LIMIT 1`,
        [userId, JSON.stringify(listRefusedIds(storage.outbox))],
    );
    return entry ?? null;
}

/** Lists the user's entries that start between `start` and `end`, latest first. */
export function listUserEntries(storage, { userId, start, end }) {
    return selectEntries(
        storage,
        `data ->> 'userId' = ? AND data ->> 'clockIn' >= ? AND data ->> 'clockIn' < ? ORDER BY data ->> 'clockIn' DESC`,
        [userId, start, end],
    );
}

// The user may round the prefilled start, so a request also counts if it starts up to an hour after `clockIn`.
async function hasCoveringRequest(records, { userId, projectId, clockIn }) {
    const requests = await records.selectRecords(
        `WHERE project_id = ?1 AND collection = 'timeRequests' AND data ->> 'userId' = ?2
           AND data ->> 'type' = 'missing' AND data ->> 'status' <> 'rejected'
           AND data ->> 'proposedEnd' > ?3 AND julianday(data ->> 'proposedStart') < julianday(?3, '+1 hour')
         LIMIT 1`,
        [projectId, userId, clockIn],
    );
    return requests.length > 0;
}

/** Lists the refused entries, each with `isRequested`: whether a time request covers it. */
export async function listRefusedEntries(storage) {
    const entries = await selectEntries(storage, 'records.id IN (SELECT value FROM json_each(?))', [
        JSON.stringify(listRefusedIds(storage.outbox)),
    ]);
    return Promise.all(
        entries.map(async (entry) => ({ ...entry, isRequested: await hasCoveringRequest(storage.records, entry) })),
    );
}
