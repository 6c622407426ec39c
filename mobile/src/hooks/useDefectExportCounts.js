import { getLocalDate } from '@chalkline/domain/dates';
import { countExportedDefects } from '../storage/queries/defectExport';
import { useNow } from './useNow';
import { useRecordQuery } from './useRecords';
import { useOrganization } from './useWorkspace';

export function useDefectExportCounts(projectId, filter) {
    const today = getLocalDate(useNow(), useOrganization().timeZone);
    return useRecordQuery({
        name: 'defectExportCounts',
        collections: ['defects', 'defectEvents', 'fileItems'],
        read: countExportedDefects,
        params: { projectId, filter, today },
    });
}
