import { patchUser, postSignInCode, postUser } from '../api/users';
import { useWorkspace } from './useWorkspace';

/** User admin needs the server's answer, so it bypasses the Outbox. The records arrive with the pull that follows. */
export function useUserWrites() {
    const { client, sync } = useWorkspace();

    /** Resolves to `{ user, signInCode }` without waiting for the pull. */
    async function createUser(values) {
        const invitation = await postUser(client, values);
        sync.syncNow();
        return invitation;
    }

    async function updateUser(userId, changes) {
        await patchUser(client, userId, changes);
        await sync.syncNow();
    }

    return { createUser, updateUser, renewSignInCode: (userId) => postSignInCode(client, userId) };
}
