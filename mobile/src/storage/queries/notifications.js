const UNREAD_SQL = `collection = 'notifications' AND data ->> 'readAt' IS NULL`;

export const NOTIFICATION_INDEXES = [
    `CREATE INDEX IF NOT EXISTS notifications_by_time ON stored_records (collection, data ->> 'createdAt')
     WHERE collection = 'notifications'`,
    `CREATE INDEX IF NOT EXISTS notifications_by_read_time
     ON stored_records (collection, data ->> 'readAt', data ->> 'createdAt') WHERE collection = 'notifications'`,
    `CREATE INDEX IF NOT EXISTS notifications_by_target
     ON stored_records (collection, data ->> '$.target.id', data ->> 'createdAt') WHERE collection = 'notifications'`,
];

/** Adds the records that a notification's text names: `actor`, `project`, and for a chat `channel` and `message`. */
async function addRelatedRecords(records, notifications) {
    async function loadLookup(collection, getId) {
        const related = await records.listRecordsById(collection, notifications.map(getId).filter(Boolean));
        const recordsById = new Map(related.map((record) => [record.id, record]));
        return (notification) => recordsById.get(getId(notification)) ?? null;
    }
    const getActor = await loadLookup('users', ({ params }) => params.actorId);
    const getProject = await loadLookup('projects', ({ projectId }) => projectId);
    const getChannel = await loadLookup('channels', ({ target }) => target.id);
    const getMessage = await loadLookup('messages', ({ params }) => params.messageId);
    return notifications.map((notification) => ({
        ...notification,
        actor: getActor(notification),
        project: getProject(notification),
        channel: getChannel(notification),
        message: getMessage(notification),
    }));
}

export async function listNotifications(records, { limit }) {
    const notifications = await records.selectRecords(
        `WHERE collection = 'notifications' ORDER BY data ->> 'createdAt' DESC LIMIT ?`,
        [limit],
    );
    return addRelatedRecords(records, notifications);
}

export async function listUnreadNotificationsSince(records, since) {
    const notifications = await records.selectRecords(
        `WHERE ${UNREAD_SQL} AND data ->> 'createdAt' > ? ORDER BY data ->> 'createdAt'`,
        [since],
    );
    return addRelatedRecords(records, notifications);
}

export function listUnreadNotifications(records) {
    return records.selectRecords(`WHERE ${UNREAD_SQL}`);
}

export async function countUnreadNotifications(records) {
    const [{ count }] = await records.selectRows(`SELECT count(*) AS count FROM records WHERE ${UNREAD_SQL}`);
    return count;
}

/** Lists the notifications about the record `targetId`, latest first. */
export function listTargetNotifications(records, targetId) {
    return records.selectRecords(
        `WHERE collection = 'notifications' AND data ->> '$.target.id' = ? ORDER BY data ->> 'createdAt' DESC`,
        [targetId],
    );
}
