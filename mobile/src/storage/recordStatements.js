// Each function returns `[sql, parameters]` for `database.runBatch`.

export function buildSaveStatement(collection, records, generation) {
    return [
        `INSERT INTO stored_records (collection, id, server_data, generation)
         SELECT ?, value ->> 'id', value, ? FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET server_data = excluded.server_data, generation = excluded.generation`,
        [collection, generation, JSON.stringify(records)],
    ];
}

export function buildRemoveStatement(collection, ids) {
    return [
        'UPDATE stored_records SET server_data = NULL WHERE collection = ? AND id IN (SELECT value FROM json_each(?))',
        [collection, JSON.stringify(ids)],
    ];
}

/** Ends a full pull: removes every record that neither it nor a write since its start has stored. */
export function buildSweepStatement(generation) {
    return ['UPDATE stored_records SET server_data = NULL WHERE generation < ?', [generation]];
}

/** Users keep their own hours, requests and forms after they leave a project. */
export function buildDropProjectsStatement(projectIds, userId) {
    return [
        `UPDATE stored_records SET server_data = NULL
         WHERE project_id IN (SELECT value FROM json_each(?))
           AND NOT (collection IN ('timeEntries', 'timeRequests', 'submissions') AND data ->> 'userId' = ?)`,
        [JSON.stringify(projectIds), userId],
    ];
}

export function buildPendingStatement({ collection, id, op, fields, syncState }) {
    if (!syncState) {
        return [
            'UPDATE stored_records SET pending_op = NULL, pending_data = NULL, sync_state = NULL WHERE collection = ? AND id = ?',
            [collection, id],
        ];
    }
    return [
        `INSERT INTO stored_records (collection, id, pending_op, pending_data, sync_state) VALUES (?, ?, ?, ?, ?)
         ON CONFLICT DO UPDATE
         SET pending_op = excluded.pending_op, pending_data = excluded.pending_data, sync_state = excluded.sync_state`,
        [collection, id, op, JSON.stringify(fields), syncState],
    ];
}

export function buildClearPendingStatement() {
    return [
        'UPDATE stored_records SET pending_op = NULL, pending_data = NULL, sync_state = NULL WHERE sync_state IS NOT NULL',
    ];
}

export function buildSettingStatement(name, value) {
    return ['INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]];
}
