import { findCollection } from '../collections.js';
import { getActor } from '../features/auth/actor.js';
import { listCreatedNotifications } from '../features/notifications/queries.js';
import { listVisibleRecordsById } from '../features/records/service.js';
import { NEW_NOTIFICATION, SESSION_CHECK, SYNC_HINT } from './events.js';
import { listAudienceSessionIds } from './queries.js';

const SESSION_ENDED_CLOSE_CODE = 4401;

function sendFrame(connections, type, data) {
    const frame = JSON.stringify({ type, data });
    connections.forEach(({ socket }) => socket.send(frame));
}

function listCandidates(connections, { scope, userId }) {
    return scope === 'user' ? connections.filter(({ session }) => session.userId === userId) : connections;
}

async function listRecipients(transaction, connections, audience) {
    const candidates = listCandidates(connections, audience);
    if (candidates.length === 0) {
        return [];
    }
    const sessionIds = await listAudienceSessionIds(transaction, audience);
    return candidates.filter(({ session }) => sessionIds.has(session.sessionId));
}

// An event's record looks the same to its whole audience, so it is loaded once.
async function sendRecord(transaction, recipients, { type, record: { collection, id } }) {
    const actor = await getActor(transaction, recipients[0].session);
    const records = await listVisibleRecordsById(transaction, actor, findCollection(collection), [id]);
    records.forEach((record) => sendFrame(recipients, type, record));
}

/** Returns the connections that received one. */
async function sendNotifications(transaction, recipients, { createdAt, targetId }) {
    const connectionsByUserId = new Map(recipients.map(({ session }) => [session.userId, []]));
    recipients.forEach((connection) => connectionsByUserId.get(connection.session.userId).push(connection));
    const userIds = [...connectionsByUserId.keys()];
    const notifications = await listCreatedNotifications(transaction, userIds, { createdAt, targetId });
    for (const notification of notifications) {
        sendFrame(connectionsByUserId.get(notification.userId), NEW_NOTIFICATION, notification);
    }
    return notifications.flatMap(({ userId }) => connectionsByUserId.get(userId));
}

/** Returns the connections that must be told to sync. */
async function deliverEvent(transaction, connections, event) {
    const recipients = await listRecipients(transaction, connections, event.audience);
    if (event.type === SESSION_CHECK) {
        listCandidates(connections, event.audience)
            .filter((connection) => !recipients.includes(connection))
            .forEach(({ socket }) => socket.close(SESSION_ENDED_CLOSE_CODE, 'Session ended'));
        return [];
    }
    if (event.type === SYNC_HINT || recipients.length === 0) {
        return recipients;
    }
    if (event.type === NEW_NOTIFICATION) {
        return sendNotifications(transaction, recipients, event.data);
    }
    if (event.record) {
        await sendRecord(transaction, recipients, event);
    } else {
        sendFrame(recipients, event.type, event.data);
    }
    return [];
}

/** Sends `events` to those of one organization's `connections` that may receive them now. Returns those to hint. */
export async function deliverEvents(transaction, connections, events) {
    const hintedConnections = [];
    for (const event of events) {
        hintedConnections.push(await deliverEvent(transaction, connections, event));
    }
    return hintedConnections.flat();
}
