import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getTimeZones, patchOrganization } from '../api/organization';
import { deleteSession, getSessions, patchProfile, postPassword } from '../api/profile';
import { useWorkspace } from './useWorkspace';

const DEVICES_QUERY_KEY = ['devices'];

export function useDevices() {
    const { client } = useWorkspace();
    return useQuery({ queryKey: DEVICES_QUERY_KEY, queryFn: () => getSessions(client), staleTime: 0 });
}

export function useTimeZones() {
    const { client } = useWorkspace();
    return useQuery({ queryKey: ['timeZones'], queryFn: () => getTimeZones(client) });
}

/** These writes need a connection. */
export function useAccountWrites() {
    const { client, profileStore } = useWorkspace();
    const queryClient = useQueryClient();

    async function updateProfile(changes) {
        await profileStore.saveProfile(await patchProfile(client, changes));
    }

    async function updateOrganization(changes) {
        await profileStore.saveProfile(await patchOrganization(client, changes));
    }

    async function changePassword(passwords) {
        await client.replaceTokens(await postPassword(client, passwords));
    }

    async function signOutDevice(sessionId) {
        try {
            await deleteSession(client, sessionId);
        } catch (error) {
            // A 404 means that the session has ended already.
            if (error.code !== 'not_found') {
                throw error;
            }
        }
        await queryClient.invalidateQueries({ queryKey: DEVICES_QUERY_KEY });
    }

    return { updateProfile, updateOrganization, changePassword, signOutDevice };
}
