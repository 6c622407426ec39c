import { EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { hasLeadRights } from '@chalkline/domain/permissions/roles';
import { keepPreviousData } from '@tanstack/react-query';
import {
    countAssignedDefects,
    countDefectsByStatus,
    countDefectsToCheck,
    listDefectFilterOptions,
} from '../storage/queries/defectCounts';
import { listAssignedDefects, listDefects } from '../storage/queries/defects';
import { listProjects } from '../storage/queries/projects';
import { useDebouncedValue } from './useDebouncedValue';
import { useFormatters } from './useFormatters';
import { usePagedRecordQuery, useRecordQuery } from './useRecords';
import { useCurrentUser, useWorkspace } from './useWorkspace';

const SEARCH_DELAY_MS = 200;
const TO_CHECK_FILTER = { ...EMPTY_DEFECT_FILTER, statuses: ['ready_for_check'] };

async function listLedProjectIds(records, user) {
    const projects = await listProjects(records);
    return projects.filter((project) => hasLeadRights(user, project)).map((project) => project.id);
}

/** A `usePagedRecordQuery` with `readAllPages()`, which leaves the loaded pages as they are. */
function useDefectListQuery(options) {
    const { records } = useWorkspace();
    const readAllPages = () => options.read(records, { ...options.params, limit: Number.MAX_SAFE_INTEGER });
    return { ...usePagedRecordQuery(options), readAllPages };
}

export function useProjectDefects(projectId, filter) {
    const today = useFormatters().getToday();
    const searchText = useDebouncedValue(filter.searchText, SEARCH_DELAY_MS);
    return useDefectListQuery({
        name: 'projectDefects',
        collections: ['defects'],
        read: listDefects,
        params: { projectIds: [projectId], filter: { ...filter, searchText }, today },
    });
}

export function useMyDefects() {
    const { userId } = useWorkspace();
    return useDefectListQuery({
        name: 'myDefects',
        collections: ['defects'],
        read: listAssignedDefects,
        params: { userId },
    });
}

export function useMyDefectCount() {
    const { userId } = useWorkspace();
    return useRecordQuery({
        name: 'myDefectCount',
        collections: ['defects'],
        read: countAssignedDefects,
        params: { userId },
    });
}

export function useDefectsToCheck() {
    return useDefectListQuery({
        name: 'defectsToCheck',
        collections: ['defects', 'projects'],
        read: async (records, { user, ...params }) =>
            listDefects(records, { ...params, projectIds: await listLedProjectIds(records, user) }),
        params: { user: useCurrentUser(), filter: TO_CHECK_FILTER, today: useFormatters().getToday() },
    });
}

export function useDefectsToCheckCount() {
    return useRecordQuery({
        name: 'defectsToCheckCount',
        collections: ['defects', 'projects'],
        read: async (records, { user }) =>
            countDefectsToCheck(records, { projectIds: await listLedProjectIds(records, user) }),
        params: { user: useCurrentUser() },
    });
}

export function useSelectedDefects(ids) {
    return useRecordQuery({
        name: 'selectedDefects',
        collections: ['defects'],
        read: (records) => records.listRecordsById('defects', ids),
        params: { ids },
        placeholderData: keepPreviousData,
        gcTime: 0,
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

export function useDefectFilterOptions(projectId) {
    return useRecordQuery({
        name: 'defectFilterOptions',
        collections: ['defects'],
        read: listDefectFilterOptions,
        params: { projectId },
    });
}
