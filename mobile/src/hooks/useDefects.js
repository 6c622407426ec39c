import {
    countDefectsByStatus,
    listAssignedDefects,
    listDefectEvents,
    listProjectDefects,
} from '../storage/queries/defects';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useWorkspace } from './useWorkspace';

export function useProjectDefects(params) {
    return usePagedRecordQuery({ name: 'projectDefects', collections: ['defects'], read: listProjectDefects, params });
}

export function useMyDefects(limit) {
    const { userId } = useWorkspace();
    return useRecordQuery({
        name: 'myDefects',
        collections: ['defects'],
        read: listAssignedDefects,
        params: { userId, limit },
    });
}

export function useDefectCounts(projectId) {
    return useRecordQuery({
        name: 'defectCounts',
        collections: ['defects'],
        read: countDefectsByStatus,
        params: { projectId },
    });
}

export function useDefectEvents(defectId) {
    return useRecordQuery({
        name: 'defectEvents',
        collections: ['defectEvents'],
        read: listDefectEvents,
        params: { defectId },
    });
}
