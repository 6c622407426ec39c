import { DEFECT_COUNT_STATEMENTS } from './migrations/defectCounts';
import { MEDIA_STATE_STATEMENTS } from './migrations/mediaStates';
import { APPOINTMENT_INDEXES } from './queries/appointments';
import { DEFECT_FORM_INDEXES } from './queries/defectForm';
import { DEFECT_INDEXES } from './queries/defects';
import { FILE_ITEM_INDEXES } from './queries/fileItems';
import { MEDIA_INDEXES } from './queries/media';
import { MESSAGE_INDEXES } from './queries/messages';
import { NOTIFICATION_INDEXES } from './queries/notifications';
import { PLAN_INDEXES } from './queries/plans';
import { SUBMISSION_INDEXES } from './queries/submissions';
import { TIME_ENTRY_INDEXES } from './queries/timeEntries';
import { TIME_REQUEST_INDEXES } from './queries/timeRequests';

// Migration N takes a database from user_version N to N + 1. A released migration never changes.
const MIGRATIONS = [
    [
        // server_data is the synced record. The pending columns and sync_state mirror the Outbox, and are
        // rebuilt from it at every start. `data` is the two combined, for queries and indexes.
        `CREATE TABLE stored_records (
            collection TEXT NOT NULL,
            id TEXT NOT NULL,
            server_data TEXT,
            generation INTEGER,
            pending_op TEXT,
            pending_data TEXT,
            sync_state TEXT,
            data TEXT AS (iif(pending_data IS NULL, server_data, json_patch(coalesce(server_data, '{}'), pending_data))),
            project_id TEXT AS (iif(collection = 'projects', id, data ->> 'projectId')) STORED,
            PRIMARY KEY (collection, id)
        )`,
        'CREATE INDEX records_by_project ON stored_records (project_id, collection)',
        'CREATE INDEX records_by_sync_state ON stored_records (sync_state) WHERE sync_state IS NOT NULL',
        `CREATE TRIGGER delete_empty_record AFTER UPDATE ON stored_records
         WHEN new.server_data IS NULL AND new.sync_state IS NULL
         BEGIN DELETE FROM stored_records WHERE rowid = new.rowid; END`,
        `CREATE VIEW records AS SELECT * FROM stored_records
         WHERE pending_op IS NOT 'delete' AND (server_data IS NOT NULL OR pending_op IS 'create')`,
        'CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL)',
        `CREATE TABLE cached_media (
            storage_key TEXT NOT NULL,
            variant TEXT NOT NULL,
            path TEXT NOT NULL,
            size_bytes INTEGER NOT NULL,
            used_at INTEGER NOT NULL,
            PRIMARY KEY (storage_key, variant)
        )`,
        ...DEFECT_COUNT_STATEMENTS,
        ...MEDIA_STATE_STATEMENTS,
    ],
];

// An index holds no data of its own, so each stands beside the queries that need it and needs no migration.
const INDEXES = [
    ...DEFECT_INDEXES,
    ...DEFECT_FORM_INDEXES,
    ...PLAN_INDEXES,
    ...FILE_ITEM_INDEXES,
    ...MEDIA_INDEXES,
    ...APPOINTMENT_INDEXES,
    ...TIME_ENTRY_INDEXES,
    ...TIME_REQUEST_INDEXES,
    ...MESSAGE_INDEXES,
    ...SUBMISSION_INDEXES,
    ...NOTIFICATION_INDEXES,
];

export async function migrateDatabase(database) {
    const [{ user_version: version }] = await database.query('PRAGMA user_version');
    const statements = MIGRATIONS.slice(version).flatMap((migration, index) => [
        ...migration,
        `PRAGMA user_version = ${version + index + 1}`,
    ]);
    await database.runBatch([...statements, ...INDEXES].map((sql) => [sql]));
}
