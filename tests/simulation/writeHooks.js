import { useAppointmentWrites } from '@chalkline/mobile/src/hooks/useAppointments';
import { useChannelWrites } from '@chalkline/mobile/src/hooks/useChannels';
import { useDefectProgress } from '@chalkline/mobile/src/hooks/useDefectProgress';
import { useDefectWrites } from '@chalkline/mobile/src/hooks/useDefectWrites';
import { useFileItemWrites } from '@chalkline/mobile/src/hooks/useFileItemWrites';
import { useMessageWrites } from '@chalkline/mobile/src/hooks/useMessageWrites';
import { useNotificationWrites } from '@chalkline/mobile/src/hooks/useNotifications';
import { usePlanWrites } from '@chalkline/mobile/src/hooks/usePlans';
import { useProjectWrites } from '@chalkline/mobile/src/hooks/useProjects';
import { useReviewWrites } from '@chalkline/mobile/src/hooks/useReviewWrites';
import { RuntimeContext } from '@chalkline/mobile/src/hooks/useRuntime';
import { useTemplateWrites } from '@chalkline/mobile/src/hooks/useTemplates';
import { useUserWrites } from '@chalkline/mobile/src/hooks/useUserWrites';
import { WorkspaceContext } from '@chalkline/mobile/src/hooks/useWorkspace';
import { renderHook } from '@testing-library/react-native';
import { createElement } from 'react';

function useAllWrites() {
    const { markAllRead: markChannelRead, setMuted } = useChannelWrites();
    return {
        ...useAppointmentWrites(),
        ...useDefectWrites(),
        ...useFileItemWrites(),
        ...useMessageWrites(),
        ...useNotificationWrites(),
        ...usePlanWrites(),
        ...useProjectWrites(),
        ...useReviewWrites(),
        ...useTemplateWrites(),
        ...useUserWrites(),
        markChannelRead,
        setMuted,
        saveDefectProgress: useDefectProgress(),
    };
}

/** Returns the functions through which the app's screens write. */
export function renderWriteHooks(runtime, workspace) {
    const wrapper = ({ children }) =>
        createElement(
            RuntimeContext,
            { value: runtime },
            createElement(WorkspaceContext, { value: workspace }, children),
        );
    const { result, unmount } = renderHook(useAllWrites, { wrapper });
    unmount();
    return result.current;
}
