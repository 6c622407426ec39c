import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useWorkspace } from './useWorkspace';

/** Syncs when the component mounts. Returns true until that pull has ended. */
export function useSyncOnce() {
    const { sync } = useWorkspace();
    return useQuery({ queryKey: ['syncOnce', useId()], queryFn: () => sync.syncNow().then(() => true), gcTime: 0 })
        .isPending;
}
