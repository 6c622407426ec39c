// The download loop runs after every change, so triggers keep its work list: it never has to read the records.

const HAS_MEDIA_SQL = `new.collection IN ('fileItems', 'plans', 'messages', 'submissions')`;

const INSERT_RECORD_MEDIA_SQL = `
    INSERT INTO record_media SELECT new.collection, new.id, storage_key, offline_variant FROM (
        SELECT new.server_data ->> 'storageKey' AS storage_key,
               iif(new.server_data ->> 'kind' = 'photo', 'thumbnail', NULL) AS offline_variant
        WHERE new.collection = 'fileItems'
        UNION ALL
        SELECT new.server_data ->> 'storageKey', value FROM json_each('["thumbnail", "original"]')
        WHERE new.collection = 'plans'
        UNION ALL
        SELECT new.server_data ->> '$.attachment.storageKey',
               iif(new.server_data ->> '$.attachment.kind' = 'photo', 'thumbnail', NULL)
        WHERE new.collection = 'messages'
        UNION ALL
        SELECT value, 'thumbnail' FROM json_each(new.server_data, '$.storageKeys') WHERE new.collection = 'submissions'
    ) WHERE storage_key IS NOT NULL;`;

/** After `event` on `table`, recomputes the states of the storage key in the trigger's `row` ('old' or 'new'). */
function buildStateTrigger(table, event, row) {
    const keySql = `storage_key = ${row}.storage_key`;
    const cachedVariantsSql = `SELECT variant FROM cached_media WHERE ${keySql}`;
    const offlineVariantsSql = `SELECT offline_variant FROM record_media WHERE ${keySql} AND offline_variant NOT NULL`;
    return `
        CREATE TRIGGER refresh_states_after_${table}_${event.toLowerCase()} AFTER ${event} ON ${table}
        BEGIN
            DELETE FROM media_states WHERE ${keySql};
            INSERT INTO media_states
            SELECT ${row}.storage_key, offline_variant, 'missing' FROM (${offlineVariantsSql} EXCEPT ${cachedVariantsSql})
            UNION ALL
            SELECT ${row}.storage_key, variant, iif(EXISTS (SELECT 1 FROM record_media WHERE ${keySql}), 'optional', 'unused')
            FROM (${cachedVariantsSql} EXCEPT ${offlineVariantsSql});
        END`;
}

export const MEDIA_STATE_STATEMENTS = [
    // Every storage key of a synced record, with the variant that must be available offline, if any.
    `CREATE TABLE record_media (
        collection TEXT NOT NULL,
        record_id TEXT NOT NULL,
        storage_key TEXT NOT NULL,
        offline_variant TEXT
    )`,
    'CREATE INDEX record_media_by_record ON record_media (collection, record_id)',
    'CREATE INDEX record_media_by_key ON record_media (storage_key)',
    `CREATE TRIGGER list_inserted_media AFTER INSERT ON stored_records WHEN ${HAS_MEDIA_SQL}
     BEGIN ${INSERT_RECORD_MEDIA_SQL} END`,
    `CREATE TRIGGER list_updated_media AFTER UPDATE OF server_data ON stored_records WHEN ${HAS_MEDIA_SQL}
     BEGIN
         DELETE FROM record_media WHERE collection = old.collection AND record_id = old.id;
         ${INSERT_RECORD_MEDIA_SQL}
     END`,
    // An offline variant is 'missing' until it is cached, and then has no row.
    // Any other cached file is 'optional' while a record has its key, and else 'unused'.
    `CREATE TABLE media_states (
        storage_key TEXT NOT NULL,
        variant TEXT NOT NULL,
        state TEXT NOT NULL,
        PRIMARY KEY (storage_key, variant)
    ) WITHOUT ROWID`,
    buildStateTrigger('record_media', 'INSERT', 'new'),
    buildStateTrigger('record_media', 'DELETE', 'old'),
    buildStateTrigger('cached_media', 'INSERT', 'new'),
    buildStateTrigger('cached_media', 'DELETE', 'old'),
];
