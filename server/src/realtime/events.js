// A write transaction queues events, and NOTIFY hands them to every server process on commit.
//
// An audience names who may receive an event. It is resolved at delivery, from the current rights:
//   { scope: 'organization' }                  everyone
//   { scope: 'project', projectId }            the project's members, and admins
//   { scope: 'reviewers', userId, projectId }  the record's owner, the project's lead, and admins
//   { scope: 'user', userId }                  one user

export const EVENT_CHANNEL = 'chalkline_events';
export const SESSION_CHECK = 'session:check';
export const SYNC_HINT = 'sync:changed';
export const NEW_NOTIFICATION = 'notification:new';

/** Sends the frame `{ type, data }`. NOTIFY limits a payload to 8,000 bytes, so `data` holds only ids and times. */
export function queueEvent(transaction, audience, { type, data }) {
    transaction.events.push({ type, audience, data });
}

/** Sends a frame whose data is the record `id` of `collection`, loaded at delivery. */
export function queueRecordEvent(transaction, audience, { type, collection, id }) {
    transaction.events.push({ type, audience, record: { collection, id } });
}

export function queueSyncHint(transaction, audience) {
    queueEvent(transaction, audience, { type: SYNC_HINT });
}

/** Sends each user their own notifications about `targetId` from this transaction, and a hint. */
export function queueNotifications(transaction, audience, targetId) {
    queueEvent(transaction, audience, { type: NEW_NOTIFICATION, data: { targetId, createdAt: transaction.changedAt } });
}

/** Closes those sockets of `userId` whose session has ended. */
export function queueSessionCheck(transaction, userId) {
    queueEvent(transaction, { scope: 'user', userId }, { type: SESSION_CHECK });
}

export async function publishEvents(transaction) {
    const payloads = new Set(transaction.events.map((event) => JSON.stringify({ ...event, orgId: transaction.orgId })));
    if (payloads.size > 0) {
        await transaction.query('SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload', [
            EVENT_CHANNEL,
            [...payloads],
        ]);
    }
}
