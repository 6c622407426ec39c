import { countExportedDefects } from '../storage/queries/defectExport';
import { useFormatters } from './useFormatters';
import { useRecordQuery } from './useRecords';

export function useDefectExportCounts(projectId, filter) {
    const today = useFormatters().getToday();
    return useRecordQuery({
        name: 'defectExportCounts',
        collections: ['defects', 'defectEvents', 'fileItems'],
        read: countExportedDefects,
        params: { projectId, filter, today },
    });
}
