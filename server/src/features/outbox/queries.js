import { runPipelined } from '../../db/transactions.js';

/** Loads what earlier writes left for a batch: applied item ids, deleted records and field stamps. */
export async function getWriteHistory(transaction, userId, items) {
    const { rows } = await transaction.query(
        `SELECT
             ARRAY(SELECT item_id FROM idempotency_keys
                   WHERE org_id = $1 AND user_id = $2 AND item_id = ANY($3)) AS "appliedItemIds",
             ARRAY(SELECT collection || '/' || record_id FROM tombstones
                   WHERE org_id = $1 AND record_id = ANY($4)) AS "deletedRecordKeys",
             (SELECT coalesce(json_object_agg(collection || '/' || record_id, stamps), '{}') FROM field_stamps
              WHERE org_id = $1 AND record_id = ANY($4)) AS "stampsByRecordKey"`,
        [transaction.orgId, userId, items.map((item) => item.id), items.map((item) => item.docId)],
    );
    return rows[0];
}

export async function saveWriteHistory(transaction, userId, { appliedItemIds, stampsByRecordKey }) {
    await transaction.query(
        `WITH saved_keys AS (
             INSERT INTO idempotency_keys (org_id, user_id, item_id) SELECT $1, $2, unnest($3::uuid[])
             ON CONFLICT DO NOTHING
         )
         INSERT INTO field_stamps (org_id, collection, record_id, stamps)
         SELECT $1, split_part(key, '/', 1), split_part(key, '/', 2)::uuid, value FROM jsonb_each($4) WHERE value <> '{}'
         ON CONFLICT (org_id, record_id, collection) DO UPDATE SET stamps = excluded.stamps`,
        [transaction.orgId, userId, appliedItemIds, stampsByRecordKey],
    );
}

/** Runs `task`, and undoes its rows and queued events if it throws. */
export async function runInSavepoint(transaction, task) {
    const eventCount = transaction.events.length;
    try {
        await runPipelined(transaction.query('SAVEPOINT outbox_item'), task());
    } catch (error) {
        transaction.events.length = eventCount;
        await transaction.query('ROLLBACK TO SAVEPOINT outbox_item');
        throw error;
    }
}
