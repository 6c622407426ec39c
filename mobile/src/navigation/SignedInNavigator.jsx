import { useNavigationContainerRef } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { createQueryClient, invalidateOnChanges } from '../hooks/queryClient';
import { WorkspaceContext } from '../hooks/useWorkspace';
import { NavigationEffects } from './NavigationEffects';
import { linking, signedInRoutes } from './routes';
import { StackContainer } from './StackContainer';

export function SignedInNavigator({ workspace }) {
    const navigationRef = useNavigationContainerRef();
    // The cache lives and ends with this component, so nothing in it reaches the next user.
    const [queryClient] = useState(createQueryClient);
    const [isReady, setIsReady] = useState(false);

    // A layout effect subscribes before the screens' first reads start.
    useLayoutEffect(() => invalidateOnChanges(queryClient, workspace.records), [queryClient, workspace]);
    useEffect(() => () => queryClient.clear(), [queryClient]);

    return (
        <WorkspaceContext value={workspace}>
            <QueryClientProvider client={queryClient}>
                <StackContainer
                    ref={navigationRef}
                    routes={signedInRoutes}
                    linking={linking}
                    onReady={() => setIsReady(true)}
                />
                {isReady && <NavigationEffects navigation={navigationRef} />}
            </QueryClientProvider>
        </WorkspaceContext>
    );
}
