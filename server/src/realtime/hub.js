import { runReadTransaction } from '../db/transactions.js';
import { deliverEvents } from './delivery.js';
import { SESSION_CHECK, SYNC_HINT } from './events.js';
import { createHintQueue } from './hintQueue.js';

/** Delivers events to this process's sockets, in commit order within each organization. */
export function createHub(context) {
    const organizations = new Map();
    const hintQueue = createHintQueue(context.pool);

    async function drainEvents(orgId, organization) {
        while (organization.events.length > 0) {
            const events = organization.events.splice(0);
            // Copied before the snapshot, which would not hold the session of a socket that opens later.
            const connections = [...organization.connections];
            await runReadTransaction(context, orgId, async (transaction) =>
                hintQueue.queueHints(await deliverEvents(transaction, connections, events)),
            ).catch((error) => context.logger.warn({ error }, 'Event delivery failed'));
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
                dispatchEvent({ orgId, audience, type: SYNC_HINT });
            }
        },

        waitForDeliveries() {
            return Promise.all([...organizations.values()].map(({ delivery }) => delivery));
        },
    };
}
