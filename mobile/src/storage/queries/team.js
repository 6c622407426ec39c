import { listTimeFlags } from '@chalkline/domain/timeFlags';
import { sumEntries } from '@chalkline/domain/timeTotals';
import { groupItemsBy } from '../../utils/collections';

const SYNCED_ENTRIES_SQL = `collection = 'timeEntries' AND server_data IS NOT NULL`;

/** Lists `{ id, openEntryId }` for everyone who is clocked in or has entries in the period, those clocked in first. */
export function listTeamMembers(records, { start, end }) {
    // The unary plus removes the text affinity of `id`, which would keep the indexes from being used.
    return records.selectRows(
        `SELECT id, (SELECT id FROM records WHERE ${SYNCED_ENTRIES_SQL} AND data ->> 'clockOut' IS NULL
                       AND data ->> 'userId' = +member.id AND +(data ->> 'clockIn') < ?2) AS openEntryId
         FROM records member
         WHERE collection = 'users' AND (
             EXISTS (SELECT 1 FROM records WHERE ${SYNCED_ENTRIES_SQL} AND data ->> 'userId' = +member.id
                       AND data ->> 'clockIn' >= ?1 AND data ->> 'clockIn' < ?2)
             OR openEntryId IS NOT NULL)
         ORDER BY openEntryId IS NULL, data ->> 'displayName' COLLATE NOCASE`,
        [start, end],
    );
}

/** Returns `{ id, user, openEntry, totals, flags }` for `limit` members. As in the timesheet, open entries count 0. */
export async function listTeamHours(records, { start, end, timeZone, limit }, now) {
    const members = (await listTeamMembers(records, { start, end })).slice(0, limit);
    const userIds = members.map(({ id }) => id);
    const openEntries = await records.listRecordsById(
        'timeEntries',
        members.map(({ openEntryId }) => openEntryId),
    );
    const entries = await records.selectRecords(
        `WHERE ${SYNCED_ENTRIES_SQL} AND data ->> 'userId' IN (SELECT value FROM json_each(?))
           AND data ->> 'clockIn' >= ? AND data ->> 'clockIn' < ?
         ORDER BY data ->> 'userId', data ->> 'clockIn'`,
        [JSON.stringify(userIds), start, end],
    );
    const entriesByUserId = groupItemsBy(entries, ({ userId }) => userId);
    return (await records.listRecordsById('users', userIds)).map((user) => ({
        id: user.id,
        user,
        openEntry: openEntries.find(({ userId }) => userId === user.id) ?? null,
        totals: sumEntries(entriesByUserId.get(user.id) ?? []),
        flags: listTimeFlags(entriesByUserId.get(user.id) ?? [], { now, timeZone }),
    }));
}
