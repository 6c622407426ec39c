export const NOTIFICATION_INDEXES = [
    `CREATE INDEX IF NOT EXISTS notifications_by_time ON stored_records (collection, data ->> 'createdAt')
     WHERE collection = 'notifications'`,
];

export function listUnreadNotificationsSince(records, since) {
    return records.selectRecords(
        `WHERE collection = 'notifications' AND data ->> 'createdAt' > ? AND data ->> 'readAt' IS NULL
         ORDER BY data ->> 'createdAt'`,
        [since],
    );
}
