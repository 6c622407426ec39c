import { listTimeFlags } from '@chalkline/domain/timeFlags';
import { sumEntries } from '@chalkline/domain/timeTotals';
import { groupItemsBy } from '../../utils/collections';

/**
 * Returns `{ id, user, openEntry, totals, flags }` for everyone who is clocked in or has entries between `start`
 * and `end`. Those who are clocked in come first. As in the timesheet, open entries are not counted.
 */
export async function listTeamHours(records, { start, end, timeZone }, now) {
    const entries = await records.selectRecords(
        `WHERE collection = 'timeEntries' AND data ->> 'clockIn' >= ? AND data ->> 'clockIn' < ?
           AND server_data IS NOT NULL
         ORDER BY data ->> 'clockIn'`,
        [start, end],
    );
    const openEntries = await records.selectRecords(
        `WHERE collection = 'timeEntries' AND data ->> 'clockOut' IS NULL AND server_data IS NOT NULL`,
    );
    const runningEntries = openEntries.filter(({ clockIn }) => clockIn < end);
    const entriesByUserId = groupItemsBy(entries, ({ userId }) => userId);
    const userIds = new Set([...runningEntries.map(({ userId }) => userId), ...entriesByUserId.keys()]);

    const members = (await records.listRecordsById('users', [...userIds]))
        .sort((first, second) => first.displayName.localeCompare(second.displayName))
        .map((user) => ({
            id: user.id,
            user,
            openEntry: runningEntries.find(({ userId }) => userId === user.id) ?? null,
            totals: sumEntries(entriesByUserId.get(user.id) ?? []),
            flags: listTimeFlags(entriesByUserId.get(user.id) ?? [], { now, timeZone }),
        }));
    return [...members.filter(({ openEntry }) => openEntry), ...members.filter(({ openEntry }) => !openEntry)];
}
