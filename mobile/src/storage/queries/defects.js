import { matchesDefectFilter } from '@chalkline/domain/defectFilters';
import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import { selectMatches } from './search';

// Priority, then due date with undated defects last, then number with unsent defects last.
const DEFECT_ORDER_SQL = `
    CASE data ->> 'priority' WHEN 'critical' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END,
    coalesce(data ->> 'dueDate', '9999'), coalesce(data ->> 'number', data ->> 'createdAt')`;

// For `column IN (…) ORDER BY … LIMIT n`, SQLite reads at most n matching entries per value from such an index.
export const DEFECT_INDEXES = [
    `CREATE INDEX IF NOT EXISTS defects_by_project_and_status
     ON stored_records (collection, project_id, data ->> 'status', ${DEFECT_ORDER_SQL})
     WHERE collection = 'defects'`,
    `CREATE INDEX IF NOT EXISTS unclosed_defects_by_responsible_ids
     ON stored_records (collection, data ->> 'responsibleIds', ${DEFECT_ORDER_SQL})
     WHERE collection = 'defects' AND data ->> 'status' <> 'closed'`,
    `CREATE INDEX IF NOT EXISTS events_by_defect ON stored_records (collection, data ->> 'defectId', data ->> 'at')
     WHERE collection = 'defectEvents'`,
];

// Everything of `matchesDefectFilter` except the search text. ?2 is the filter as JSON.
const FILTERED_DEFECTS_SQL = `
    WHERE collection = 'defects' AND project_id IN (SELECT value FROM json_each(?1))
      AND data ->> 'status' IN (SELECT value FROM json_each(?2, '$.statuses'))
      AND (?2 ->> 'priorities' = '[]' OR data ->> 'priority' IN (SELECT value FROM json_each(?2, '$.priorities')))
      AND (?2 ->> 'trades' = '[]' OR data ->> 'trade' IN (SELECT value FROM json_each(?2, '$.trades')))
      AND (?2 ->> 'responsibleIds' = '[]' OR EXISTS (
          SELECT 1 FROM json_each(data, '$.responsibleIds') WHERE instr(?2 ->> 'responsibleIds', value)))
      AND (NOT ?2 ->> 'isOverdue' OR (data ->> 'status' <> 'closed' AND data ->> 'dueDate' < ?3))
    ORDER BY ${DEFECT_ORDER_SQL} LIMIT ?4`;

function selectMatchingDefects(records, { projectIds, filter, today, limit }) {
    const parameters = [JSON.stringify(projectIds), JSON.stringify(filter), today];
    return selectMatches({
        selectCandidates: (windowSize) => records.selectRecords(FILTERED_DEFECTS_SQL, [...parameters, windowSize]),
        isMatch: (defect) => matchesDefectFilter(defect, filter, today),
        limit,
    });
}

/** Lists the first `limit` defects that match `filter`. Closed defects follow all others. */
export async function listDefects(records, { filter, limit, ...params }) {
    const statuses = filter.statuses.length > 0 ? filter.statuses : DEFECT_STATUSES;
    const unclosedDefects = await selectMatchingDefects(records, {
        ...params,
        filter: { ...filter, statuses: statuses.filter((status) => status !== 'closed') },
        limit,
    });
    const closedDefects = await selectMatchingDefects(records, {
        ...params,
        filter: { ...filter, statuses: statuses.filter((status) => status === 'closed') },
        limit: limit - unclosedDefects.length,
    });
    return [...unclosedDefects, ...closedDefects];
}

export async function listAssignedDefects(records, { userId, limit }) {
    const groups = await records.selectRows(
        'SELECT DISTINCT responsible_ids FROM defect_counts WHERE instr(responsible_ids, ?)',
        [userId],
    );
    return records.selectRecords(
        `WHERE collection = 'defects' AND data ->> 'status' <> 'closed'
           AND data ->> 'responsibleIds' IN (SELECT value FROM json_each(?))
         ORDER BY ${DEFECT_ORDER_SQL} LIMIT ?`,
        [JSON.stringify(groups.map((group) => group.responsible_ids)), limit],
    );
}

/** Returns the defect without its unsent changes, or null if the server does not have it yet. */
export async function findSyncedDefect(records, defectId) {
    const [row] = await records.selectRows(`SELECT server_data FROM records WHERE collection = 'defects' AND id = ?`, [
        defectId,
    ]);
    return row ? JSON.parse(row.server_data) : null;
}

export function listDefectEvents(records, { defectId }) {
    return records.selectRecords(
        `WHERE collection = 'defectEvents' AND data ->> 'defectId' = ? ORDER BY data ->> 'at' DESC`,
        [defectId],
    );
}
