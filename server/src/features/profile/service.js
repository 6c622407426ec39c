import { hasFields } from '@chalkline/domain/changes';
import { profileUpdateSchema } from '@chalkline/domain/users';
import { parseInput } from '@chalkline/domain/validation';
import { queueSyncHint } from '../../realtime/events.js';
import { writeAsActor } from '../auth/actor.js';
import { getOrganization } from '../organizations/queries.js';
import { getVisibleUser } from '../users/service.js';
import * as queries from './queries.js';

export async function getProfile(transaction, actor) {
    const user = await getVisibleUser(transaction, actor, actor.id);
    const pushTokens = await queries.listPushTokens(transaction, actor.id);
    return { user: { ...user, pushTokens }, organization: await getOrganization(transaction) };
}

export async function updateProfile(context, session, input) {
    const { pushToken, ...changes } = parseInput(profileUpdateSchema, input);
    const profile = await writeAsActor(context, session, async (transaction, actor) => {
        if (pushToken) {
            await queries.savePushToken(transaction, actor.sessionId, pushToken);
        }
        if (hasFields(changes)) {
            await queries.saveProfile(transaction, actor.id, changes);
            queueSyncHint(transaction, { scope: 'organization' });
        }
        return getProfile(transaction, actor);
    });
    if (pushToken) {
        await queries.removePushTokenFromOtherSessions(context.pool, session.sessionId, pushToken);
    }
    return profile;
}
