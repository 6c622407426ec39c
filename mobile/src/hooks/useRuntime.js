import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const RuntimeContext = createContext(null);

export function useRuntime() {
    return useContext(RuntimeContext);
}

export function useServices() {
    return useRuntime().services;
}

export function useSession() {
    return useStore(useRuntime().sessionStore);
}
