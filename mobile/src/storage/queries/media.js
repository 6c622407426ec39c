export const MEDIA_COLLECTIONS = ['fileItems', 'plans', 'messages', 'submissions'];

// Every storage key of a synced record, with the variant that must be available offline, if any.
const RECORD_MEDIA_SQL = `
    SELECT server_data ->> 'storageKey' AS storage_key, iif(server_data ->> 'kind' = 'photo', 'thumbnail', NULL) AS variant
    FROM stored_records WHERE collection = 'fileItems'
    UNION ALL
    SELECT server_data ->> 'storageKey', value
    FROM stored_records, json_each('["thumbnail", "original"]') WHERE collection = 'plans'
    UNION ALL
    SELECT server_data ->> '$.attachment.storageKey',
           CASE server_data ->> '$.attachment.kind' WHEN 'photo' THEN 'thumbnail' END
    FROM stored_records WHERE collection = 'messages'
    UNION ALL
    SELECT value, 'thumbnail' FROM stored_records, json_each(server_data, '$.storageKeys') WHERE collection = 'submissions'`;

export function listMissingOfflineMedia(database) {
    return database.query(
        `SELECT storage_key AS storageKey, variant FROM (${RECORD_MEDIA_SQL})
         WHERE storage_key IS NOT NULL AND variant IS NOT NULL
         EXCEPT SELECT storage_key, variant FROM cached_media`,
    );
}

/** Lists the files that no record uses, and the least recently used optional files beyond `maxBytes`. */
export function listEvictableMedia(database, maxBytes) {
    return database.query(
        `WITH used AS MATERIALIZED (SELECT * FROM (${RECORD_MEDIA_SQL}) WHERE storage_key IS NOT NULL)
         SELECT path FROM cached_media WHERE storage_key NOT IN (SELECT storage_key FROM used)
         UNION
         SELECT path FROM (
             SELECT path, sum(size_bytes) OVER (ORDER BY used_at DESC, path) AS total_bytes
             FROM cached_media LEFT JOIN used USING (storage_key, variant) WHERE used.storage_key IS NULL
         ) WHERE total_bytes > ?`,
        [maxBytes],
    );
}
