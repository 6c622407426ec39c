import { getChannelProjectId } from '@chalkline/domain/chat';
import { getActorProject } from '../auth/actor.js';

/** Returns the `{ id, projectId }` of a channel that the actor can see, without a query. Answers 404 otherwise. */
export function getActorChannel(actor, channelId) {
    const projectId = getChannelProjectId(actor, channelId);
    return { id: channelId, projectId: projectId && getActorProject(actor, projectId).id };
}

export function getChannelAudience({ projectId }) {
    return projectId ? { scope: 'project', projectId } : { scope: 'organization' };
}
