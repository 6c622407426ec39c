import { matchesDefectFilter } from '@chalkline/domain/defectFilters';

/** Counts the project's defects: all, those that match `filter`, and those with changes that the server lacks. */
export async function countExportedDefects(records, { projectId, filter, today }) {
    const defects = await records.selectRecords("WHERE collection = 'defects' AND project_id = ?", [projectId]);
    const unsentRecords = await records.selectRecords('WHERE sync_state IS NOT NULL AND project_id = ?', [projectId]);
    // An unsent comment stands for its defect.
    const unsentIds = new Set(unsentRecords.map((record) => record.defectId ?? record.id));
    return {
        totalCount: defects.length,
        defectCount: defects.filter((defect) => matchesDefectFilter(defect, filter, today)).length,
        unsentCount: defects.filter((defect) => [defect.id, ...defect.photoIds].some((id) => unsentIds.has(id))).length,
    };
}
