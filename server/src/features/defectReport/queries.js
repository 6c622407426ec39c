import { VISIBLE_DEFECT_EVENTS_SQL } from '../defectEvents/queries.js';
import { VISIBLE_DEFECTS_SQL } from '../defects/queries.js';
import { VISIBLE_PLANS_SQL } from '../plans/queries.js';
import { selectVisibleRows } from '../records/queries.js';

export function listProjectDefects(transaction, actor, projectId) {
    const clausesSql = 'WHERE "projectId" = $6 ORDER BY number';
    return selectVisibleRows(transaction, actor, VISIBLE_DEFECTS_SQL, clausesSql, [projectId]);
}

export function listStatusAndCommentEvents(transaction, actor, defectIds) {
    const clausesSql = `WHERE "defectId" = ANY($6) AND type IN ('status', 'comment')`;
    return selectVisibleRows(transaction, actor, VISIBLE_DEFECT_EVENTS_SQL, clausesSql, [defectIds]);
}

export function listProjectPlans(transaction, actor, projectId) {
    const clausesSql = 'WHERE "projectId" = $6 ORDER BY name';
    return selectVisibleRows(transaction, actor, VISIBLE_PLANS_SQL, clausesSql, [projectId]);
}
