import { DELETED_USER_NAME } from '@chalkline/domain/deletion';
import { getSuccessorId } from '@chalkline/domain/writes/users';
import { queueSyncHint } from '../../realtime/events.js';
import { endUserSessions } from '../auth/sessions.js';
import { removeChannelStates } from '../channelStates/service.js';
import { eraseMessages } from '../messages/service.js';
import { eraseSignatures } from '../submissions/service.js';
import { eraseCoordinates } from '../timeEntries/service.js';
import { listActiveAdmins, reassignLedProjects } from '../users/queries.js';
import { removeRequestNotifications } from './notifications.js';
import { clearUserFields, deleteOwnNotifications } from './queries.js';

async function reassignProjectsToAdmin(transaction, userId) {
    await reassignLedProjects(transaction, userId, getSuccessorId(userId, await listActiveAdmins(transaction)));
}

async function eraseChat(transaction, userId) {
    await eraseMessages(transaction, userId);
    await removeChannelStates(transaction, [userId]);
}

// The row stays, because hours, defects and forms refer to it.
async function eraseAccount(transaction, userId) {
    await clearUserFields(transaction, userId, DELETED_USER_NAME);
    queueSyncHint(transaction, { scope: 'organization' });
}

/**
 * A feature that stores personal data adds its `(transaction, userId)` step here. All steps run in one transaction.
 * Media that a step releases, with `recordRemovals` or `deleteMediaReferences`, is then deleted from the store.
 */
export const ERASURE_STEPS = [
    endUserSessions,
    deleteOwnNotifications,
    removeRequestNotifications,
    eraseChat,
    eraseCoordinates,
    eraseSignatures,
    reassignProjectsToAdmin,
    eraseAccount,
];
