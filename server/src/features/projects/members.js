import { assertLeadStaysMember } from '@chalkline/domain/writes/projects';
import { assertMembersFound, assertUsersFound } from '@chalkline/domain/writes/references';
import { queueSyncHint } from '../../realtime/events.js';
import { removeChannelStates } from '../channelStates/service.js';
import { removeProjectNotifications } from '../notifications/service.js';
import { listVisibleRowsById } from '../records/queries.js';
import { VISIBLE_USERS_SQL } from '../users/queries.js';
import * as queries from './queries.js';

export async function assertProjectMembers(transaction, projectId, userIds, field) {
    if (userIds.length > 0) {
        assertMembersFound(userIds, await queries.countMembers(transaction, projectId, userIds), field);
    }
}

export async function addMembers(transaction, actor, project, userIds, field) {
    const users = await listVisibleRowsById(transaction, actor, VISIBLE_USERS_SQL, userIds);
    assertUsersFound(userIds, users.length, field);
    await queries.insertMembers(transaction, project.id, [...userIds, project.leadId]);
}

export async function removeMembers(transaction, project, userIds) {
    if (userIds.length === 0) {
        return;
    }
    assertLeadStaysMember(project, userIds);
    await queries.deleteMembers(transaction, project.id, userIds);
    await removeProjectNotifications(transaction, project.id, userIds);
    await removeChannelStates(transaction, userIds, project.id);
    for (const userId of userIds) {
        queueSyncHint(transaction, { scope: 'user', userId });
    }
}
