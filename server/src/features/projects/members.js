import { ValidationError } from '@chalkline/domain/errors';
import { queueSyncHint } from '../../realtime/events.js';
import { removeChannelStates } from '../channelStates/service.js';
import { removeProjectNotifications } from '../notifications/service.js';
import { acceptLatestChanges } from '../outbox/lastWriteWins.js';
import { listVisibleRowsById } from '../records/queries.js';
import { VISIBLE_USERS_SQL } from '../users/queries.js';
import * as queries from './queries.js';

export async function assertProjectMembers(transaction, projectId, userIds, field) {
    if (userIds.length > 0 && (await queries.countMembers(transaction, projectId, userIds)) < userIds.length) {
        throw new ValidationError({ [field]: 'not_a_member' });
    }
}

/** Treats each user's membership as a last-write-wins field, so an old offline edit cannot undo a newer one. */
export function acceptLatestMemberIds(write, userIds) {
    const changes = Object.fromEntries(userIds.map((userId) => [`member:${userId}`, userId]));
    return Object.values(acceptLatestChanges(write, changes));
}

export async function addMembers(transaction, actor, project, userIds, field) {
    const users = await listVisibleRowsById(transaction, actor, VISIBLE_USERS_SQL, userIds);
    if (users.length < userIds.length) {
        throw new ValidationError({ [field]: 'unknown_user' });
    }
    await queries.insertMembers(transaction, project.id, [...userIds, project.leadId]);
}

export async function removeMembers(transaction, project, userIds) {
    if (userIds.length === 0) {
        return;
    }
    if (userIds.includes(project.leadId)) {
        throw new ValidationError({ removeMemberIds: 'lead_must_be_member' });
    }
    await queries.deleteMembers(transaction, project.id, userIds);
    await removeProjectNotifications(transaction, project.id, userIds);
    await removeChannelStates(transaction, userIds, project.id);
    for (const userId of userIds) {
        queueSyncHint(transaction, { scope: 'user', userId });
    }
}
