import { findCollection } from '../collections.js';
import { runReadTransaction } from '../db/transactions.js';
import { getActor } from '../features/auth/actor.js';
import { listVisibleRecordsById } from '../features/records/service.js';
import { SESSION_CHECK } from './events.js';
import { listAudienceSessionIds } from './queries.js';

const SESSION_ENDED_CLOSE_CODE = 4401;

async function loadEventData(transaction, event, session) {
    if (!event.record) {
        return event.data;
    }
    const actor = await getActor(transaction, session);
    const [record] = await listVisibleRecordsById(transaction, actor, findCollection(event.record.collection), [
        event.record.id,
    ]);
    return record;
}

async function deliverEvent(transaction, event, connections) {
    const { scope, userId } = event.audience;
    const candidates = connections.filter(({ session }) => scope !== 'user' || session.userId === userId);
    if (candidates.length === 0) {
        return;
    }
    const sessionIds = await listAudienceSessionIds(transaction, event.audience);
    if (event.type === SESSION_CHECK) {
        const endedConnections = candidates.filter(({ session }) => !sessionIds.has(session.sessionId));
        endedConnections.forEach(({ socket }) => socket.close(SESSION_ENDED_CLOSE_CODE, 'Session ended'));
        return;
    }
    const recipients = candidates.filter(({ session }) => sessionIds.has(session.sessionId));
    // An event's record looks the same to its whole audience, so it is loaded once.
    const data = recipients.length > 0 && (await loadEventData(transaction, event, recipients[0].session));
    if (data) {
        const frame = JSON.stringify({ type: event.type, data });
        recipients.forEach(({ socket }) => socket.send(frame));
    }
}

/** Delivers events to this process's sockets, in commit order within each organization. */
export function createHub(context) {
    const organizations = new Map();

    async function drainEvents(orgId, organization) {
        while (organization.events.length > 0) {
            const events = organization.events.splice(0);
            // Copied before the snapshot, which would not hold the session of a socket that opens later.
            const connections = [...organization.connections];
            await runReadTransaction(context, orgId, async (transaction) => {
                for (const event of events) {
                    await deliverEvent(transaction, event, connections);
                }
            }).catch((error) => context.logger.warn({ error }, 'Event delivery failed'));
        }
        organization.delivery = null;
    }

    function dispatchEvent(event) {
        const organization = organizations.get(event.orgId);
        if (organization?.connections.size > 0) {
            organization.events.push(event);
            organization.delivery ??= drainEvents(event.orgId, organization);
        }
    }

    return {
        dispatchEvent,

        addConnection(connection) {
            const { orgId, userId } = connection.session;
            if (!organizations.has(orgId)) {
                organizations.set(orgId, { connections: new Set(), events: [], delivery: null });
            }
            const { connections } = organizations.get(orgId);
            connections.add(connection);
            connection.socket.once('close', () => connections.delete(connection));
            // The session may have ended during the handshake.
            dispatchEvent({ orgId, type: SESSION_CHECK, audience: { scope: 'user', userId } });
        },

        recoverMissedEvents() {
            const audience = { scope: 'organization' };
            for (const orgId of organizations.keys()) {
                dispatchEvent({ orgId, audience, type: SESSION_CHECK });
                dispatchEvent({ orgId, audience, type: 'sync:changed', data: {} });
            }
        },

        waitForDeliveries() {
            return Promise.all([...organizations.values()].map(({ delivery }) => delivery));
        },
    };
}
