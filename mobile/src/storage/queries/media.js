export const MEDIA_COLLECTIONS = ['fileItems', 'plans', 'messages', 'submissions'];

export const MEDIA_INDEXES = ['CREATE INDEX IF NOT EXISTS media_by_state ON media_states (state)'];

export function listMissingOfflineMedia(database) {
    return database.query(`SELECT storage_key AS storageKey, variant FROM media_states WHERE state = 'missing'`);
}

/** Lists the files that no record uses, and the least recently used optional files beyond `maxBytes`. */
export function listEvictableMedia(database, maxBytes) {
    return database.query(
        `SELECT path FROM media_states JOIN cached_media USING (storage_key, variant) WHERE state = 'unused'
         UNION
         SELECT path FROM (
             SELECT path, sum(size_bytes) OVER (ORDER BY used_at DESC, path) AS total_bytes
             FROM media_states JOIN cached_media USING (storage_key, variant) WHERE state = 'optional'
         ) WHERE total_bytes > ?`,
        [maxBytes],
    );
}
