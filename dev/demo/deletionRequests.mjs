import { writeAsActor } from '@chalkline/server/src/features/auth/actor.js';
import { requestDeletion } from '@chalkline/server/src/features/deletion/service.js';

export async function seedDeletionRequests({ people: { max } }) {
    await writeAsActor(max.context, max.session, requestDeletion);
}
