export const VISIBLE_TIME_ENTRIES_SQL = `
    SELECT e.id, e.org_id AS "orgId", e.user_id AS "userId", e.project_id AS "projectId", e.kind,
           e.absence_type AS "absenceType", e.source, e.clock_in AS "clockIn", e.clock_out AS "clockOut", e.breaks,
           e.in_lat AS "inLat", e.in_lng AS "inLng", e.in_accuracy_m AS "inAccuracyM",
           e.in_distance_m AS "inDistanceM", e.out_lat AS "outLat", e.out_lng AS "outLng",
           e.received_at AS "receivedAt", e.changed_at AS "updatedAt"
    FROM time_entries e, actor
    WHERE e.org_id = actor.org_id
      AND (actor.is_admin OR e.user_id = actor.id OR e.project_id = ANY(actor.led_project_ids))`;

export async function insertTimeEntry(transaction, entry) {
    await transaction.query(
        `INSERT INTO time_entries (org_id, changed_at, id, user_id, project_id, kind, absence_type, source, clock_in,
                                   clock_out, breaks, in_lat, in_lng, in_accuracy_m, in_distance_m, received_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16)`,
        [
            transaction.orgId,
            transaction.changedAt,
            entry.id,
            entry.userId,
            entry.projectId,
            entry.kind,
            entry.absenceType,
            entry.source,
            entry.clockIn,
            entry.clockOut,
            JSON.stringify(entry.breaks),
            entry.inLat,
            entry.inLng,
            entry.inAccuracyM,
            entry.inDistanceM,
            entry.receivedAt,
        ],
    );
}

export async function saveTimeEntry(transaction, { id, source, clockIn, clockOut, breaks, outLat, outLng }) {
    await transaction.query(
        `UPDATE time_entries
         SET changed_at = $2, source = $4, clock_in = $5, clock_out = $6, breaks = $7, out_lat = $8, out_lng = $9
         WHERE org_id = $1 AND id = $3`,
        [
            transaction.orgId,
            transaction.changedAt,
            id,
            source,
            clockIn,
            clockOut,
            JSON.stringify(breaks),
            outLat,
            outLng,
        ],
    );
}

export async function findOpenEntry(transaction, userId) {
    const { rows } = await transaction.query(
        'SELECT id, clock_in AS "clockIn" FROM time_entries WHERE org_id = $1 AND user_id = $2 AND clock_out IS NULL',
        [transaction.orgId, userId],
    );
    return rows[0];
}

export async function findOverlappingEntry(transaction, { id, userId, kind, clockIn, clockOut }) {
    const { rows } = await transaction.query(
        `SELECT id, clock_in AS "clockIn", clock_out AS "clockOut" FROM time_entries
         WHERE org_id = $1 AND id <> $2 AND user_id = $3 AND kind = $4
           AND CASE WHEN $6::timestamptz IS NULL THEN period @> $5::timestamptz ELSE period && tstzrange($5, $6) END
         ORDER BY clock_in LIMIT 1`,
        [transaction.orgId, id, userId, kind, clockIn, clockOut],
    );
    return rows[0];
}

export async function findNextClockIn(transaction, { userId, kind, clockIn }) {
    const { rows } = await transaction.query(
        `SELECT min(clock_in) AS "clockIn" FROM time_entries
         WHERE org_id = $1 AND user_id = $2 AND kind = $3 AND clock_in > $4 AND NOT isempty(period)`,
        [transaction.orgId, userId, kind, clockIn],
    );
    return rows[0].clockIn;
}

/** Returns the ids of the projects whose entries changed. */
export async function clearCoordinates(transaction, userId) {
    const { rows } = await transaction.query(
        `UPDATE time_entries SET changed_at = $2, in_lat = NULL, in_lng = NULL, in_accuracy_m = NULL,
                                 in_distance_m = NULL, out_lat = NULL, out_lng = NULL
         WHERE org_id = $1 AND user_id = $3 AND num_nonnulls(in_lat, in_lng, out_lat, out_lng) > 0
         RETURNING project_id AS "projectId"`,
        [transaction.orgId, transaction.changedAt, userId],
    );
    return new Set(rows.map(({ projectId }) => projectId));
}
