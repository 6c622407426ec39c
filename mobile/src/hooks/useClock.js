import { ApiError } from '@chalkline/domain/errors';
import { hasCoordinates } from '@chalkline/domain/geofence';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { playTapHaptic, showSuccess } from '../utils/feedback';
import { saveBreakEnd, saveBreakStart, saveClockIn, saveClockOut, saveProjectSwitch } from './clockWrites';
import { useAction } from './useAction';
import { usePosition } from './usePosition';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

export function useClockStore() {
    return useWorkspace().clockStore;
}

export function useClockState(selector) {
    return useStore(useClockStore(), selector);
}

/** An action on a project that runs the location check, then `saveEntry`. A refusal goes to the clock store. */
function useEntryStart(saveEntry) {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const store = useClockStore();
    const { createId } = useServices();
    const { measurePosition, findRecentPosition } = usePosition();
    const { getTimestamp } = workspace.serverClock;

    async function locateUser(project, attemptedAt) {
        if (!project.locationCheckRequired) {
            return { position: await findRecentPosition(), clockIn: attemptedAt };
        }
        if (!hasCoordinates(project)) {
            return { errorCode: 'no_site_coordinates' };
        }
        // The permission dialog can stay open on the way to the site, so a checked entry starts at its fix.
        return { ...(await measurePosition()), clockIn: getTimestamp() };
    }

    async function startEntry(project) {
        const attemptedAt = getTimestamp();
        const { position, errorCode, clockIn } = await locateUser(project, attemptedAt);
        const storeRefusal = (error) =>
            store.setState({ refusal: { error, projectId: project.id, position, attemptedAt } });
        if (errorCode) {
            storeRefusal({ code: errorCode });
            return;
        }
        try {
            await saveEntry(workspace, { id: createId(), project, position, clockIn });
            showSuccess(t('clock.saved.clockIn', { project: project.name }));
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }
            storeRefusal(error);
        }
    }

    return useAction(async (project) => {
        playTapHaptic();
        store.setState({ isLocating: project.locationCheckRequired, refusal: null });
        try {
            await startEntry(project);
        } finally {
            store.setState({ isLocating: false });
        }
    });
}

export function useClockIn() {
    return useEntryStart(saveClockIn);
}

export function useProjectSwitch() {
    return useEntryStart(saveProjectSwitch);
}

export function useBreakToggle(isOnBreak) {
    const workspace = useWorkspace();
    const saveBreak = isOnBreak ? saveBreakEnd : saveBreakStart;
    return useAction(async () => {
        await saveBreak(workspace);
        playTapHaptic();
    });
}

/** `run()` clocks out now. `run(clockOut)` takes an earlier time, to which the present position does not belong. */
export function useClockOut() {
    const { t } = useTranslation();
    const workspace = useWorkspace();
    const store = useClockStore();
    const { findRecentPosition } = usePosition();
    return useAction(async (clockOut) => {
        await saveClockOut(workspace, clockOut ? { clockOut } : { position: await findRecentPosition() });
        store.setState({ selectedProjectId: null, refusal: null });
        showSuccess(t('clock.saved.clockOut'));
    });
}
