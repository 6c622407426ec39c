import { selectVisibleRows } from '../records/queries.js';
import { VISIBLE_TIME_ENTRIES_SQL } from '../timeEntries/queries.js';

export function listPeriodEntries(transaction, actor, { start, end, userId, projectId, limit }) {
    return selectVisibleRows(
        transaction,
        actor,
        VISIBLE_TIME_ENTRIES_SQL,
        `WHERE "clockIn" >= $6 AND "clockIn" < $7 AND ($8::uuid IS NULL OR "userId" = $8)
           AND ($9::uuid IS NULL OR "projectId" = $9)
         ORDER BY "clockIn" LIMIT $10`,
        [start, end, userId, projectId, limit],
    );
}
