import { uploadPlan } from '../api/plans';
import { countPinsByPlan, listPinnedDefects, listProjectPlans } from '../storage/queries/plans';
import { useRecordQuery } from './useRecords';
import { useServices } from './useRuntime';
import { useWorkspace } from './useWorkspace';

export function useProjectPlans(projectId) {
    return useRecordQuery({
        name: 'projectPlans',
        collections: ['plans'],
        read: listProjectPlans,
        params: { projectId },
    });
}

export function usePinnedDefects(plan) {
    return useRecordQuery({
        name: 'pinnedDefects',
        collections: ['defects'],
        read: listPinnedDefects,
        params: { projectId: plan.projectId, planId: plan.id },
    });
}

export function usePinCounts(projectId) {
    return useRecordQuery({
        name: 'pinCounts',
        collections: ['defects'],
        read: countPinsByPlan,
        params: { projectId },
    });
}

export function usePlanWrites() {
    const { files } = useServices();
    const { transfers, unsentMedia, sync, saveWrites } = useWorkspace();

    /** Needs a connection, because the server renders the plan. Returns its id. */
    async function addPlan({ file, ...options }) {
        const path = unsentMedia.getPath(file.storageKey);
        const planId = await uploadPlan(transfers, { ...options, path });
        await files.deleteFile(path);
        await sync.syncNow();
        return planId;
    }

    return {
        addPlan,
        renamePlan: (plan, name) =>
            saveWrites([{ op: 'update', collection: 'plans', docId: plan.id, payload: { name } }]),
        removePlan: (plan) => saveWrites([{ op: 'delete', collection: 'plans', docId: plan.id }]),
    };
}
