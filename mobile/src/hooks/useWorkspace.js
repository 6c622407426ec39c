import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const WorkspaceContext = createContext(null);

export function useWorkspace() {
    return useContext(WorkspaceContext);
}

export function useCurrentUser() {
    return useStore(useWorkspace().profileStore, (profile) => profile.user);
}

export function useOrganization() {
    return useStore(useWorkspace().profileStore, (profile) => profile.organization);
}

export function useSyncState(selector) {
    return useStore(useWorkspace().syncStore, selector);
}
