import { NotFoundError } from '@chalkline/domain/errors';
import { hasLeadRights, isAdmin } from '@chalkline/domain/permissions/roles';
import { idSchema } from '@chalkline/domain/validation';

// Each collection states its visibility once, as a SELECT that joins this one-row `actor` relation.
// Its columns are the record's fields, and include `id` and `updatedAt`.
const ACTOR_SQL = `
    WITH actor AS NOT MATERIALIZED (
        SELECT $1::uuid AS org_id, $2::uuid AS id, $3::boolean AS is_admin,
               $4::uuid[] AS project_ids, $5::uuid[] AS led_project_ids
    )`;

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

function getActorValues(actor) {
    const projectIds = actor.projects.map(({ id }) => id);
    const ledProjectIds = actor.projects.filter((project) => hasLeadRights(actor, project)).map(({ id }) => id);
    return [actor.orgId, actor.id, isAdmin(actor), projectIds, ledProjectIds];
}

/** Selects from the rows that `actor` can see. The parameters of `clausesSql` start at $6. */
export async function selectVisibleRows(transaction, actor, visibleRecordsSql, clausesSql, values) {
    const { rows } = await transaction.query(`${ACTOR_SQL} SELECT * FROM (${visibleRecordsSql}) record ${clausesSql}`, [
        ...getActorValues(actor),
        ...values,
    ]);
    return rows;
}

export function listVisibleRowsById(transaction, actor, visibleRecordsSql, ids) {
    return selectVisibleRows(transaction, actor, visibleRecordsSql, 'WHERE id = ANY($6)', [ids]);
}

/** Answers 404 when `id` is malformed, missing or invisible. */
export async function getVisibleRow(transaction, actor, visibleRecordsSql, id) {
    const [row] = idSchema.safeParse(id).success
        ? await listVisibleRowsById(transaction, actor, visibleRecordsSql, [id])
        : [];
    if (!row) {
        throw new NotFoundError();
    }
    return row;
}

/** `filters` holds `[field, value]` pairs, whose fields come from `collection.filterFields`. */
export function listVisibleRows(transaction, actor, collection, { filters, after, limit }) {
    const filterSql = filters.map(([field], index) => `AND "${field}" = $${index + 9}`).join(' ');
    return selectVisibleRows(
        transaction,
        actor,
        collection.visibleRecordsSql,
        `WHERE ("updatedAt", id) > ($6, $7) ${filterSql} ORDER BY "updatedAt", id LIMIT $8`,
        [after?.updatedAt ?? '-infinity', after?.id ?? MAX_UUID, limit, ...filters.map(([, value]) => value)],
    );
}

/** Lists the rows that changed in (`since`, `until`], and the earlier rows of `grantedProjectIds`. */
export function listChangedRows(transaction, actor, collection, { since, until, grantedProjectIds, after, limit }) {
    const projectSql = collection.projectField ? `"${collection.projectField}"` : 'NULL::uuid';
    const lowerBound = since ?? '-infinity';
    const scanStart = grantedProjectIds.length > 0 ? '-infinity' : lowerBound;
    return selectVisibleRows(
        transaction,
        actor,
        collection.visibleRecordsSql,
        `WHERE ("updatedAt", id) > ($6, $7) AND "updatedAt" <= $8 AND ("updatedAt" > $9 OR ${projectSql} = ANY($10))
         ORDER BY "updatedAt", id LIMIT $11`,
        [after?.updatedAt ?? scanStart, after?.id ?? MAX_UUID, until, lowerBound, grantedProjectIds, limit],
    );
}

/** Returns those of `collections` in which a visible row changed after `since`. */
export async function listChangedCollections(transaction, actor, collections, since) {
    const columnsSql = collections.map(
        ({ name, visibleRecordsSql }) =>
            `(SELECT true FROM (${visibleRecordsSql}) record WHERE "updatedAt" > $6 ORDER BY "updatedAt" LIMIT 1) AS "${name}"`,
    );
    const { rows } = await transaction.query(`${ACTOR_SQL} SELECT ${columnsSql}`, [...getActorValues(actor), since]);
    return collections.filter(({ name }) => rows[0][name]);
}

export const VISIBLE_TOMBSTONES_SQL = `
    SELECT t.id, t.collection, t.record_id AS "recordId", t.project_id AS "projectId", t.changed_at AS "updatedAt"
    FROM tombstones t, actor
    WHERE t.org_id = actor.org_id AND CASE
        WHEN t.includes_reviewers THEN actor.is_admin OR t.user_id = actor.id OR t.project_id = ANY(actor.led_project_ids)
        WHEN t.user_id IS NOT NULL THEN t.user_id = actor.id
        ELSE t.project_id IS NULL OR t.project_id = ANY(actor.project_ids)
    END`;

export async function insertTombstones(transaction, collectionName, removals) {
    await transaction.query(
        `INSERT INTO tombstones (org_id, changed_at, collection, record_id, project_id, user_id, includes_reviewers)
         SELECT $1, $2, $3, id, "projectId", "userId", "includesReviewers" IS TRUE
         FROM json_to_recordset($4) AS removal (id uuid, "projectId" uuid, "userId" uuid, "includesReviewers" boolean)`,
        [transaction.orgId, transaction.changedAt, collectionName, JSON.stringify(removals)],
    );
}

export async function wasRemoved(transaction, collectionName, id) {
    const { rowCount } = await transaction.query(
        'SELECT FROM tombstones WHERE org_id = $1 AND collection = $2 AND record_id = $3',
        [transaction.orgId, collectionName, id],
    );
    return rowCount > 0;
}
