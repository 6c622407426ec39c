import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../components/ExportSheet';
import { useDefectExportCounts } from '../../hooks/useDefectExportCounts';

function describeSelection(t, { defectCount, totalCount }) {
    return defectCount === totalCount
        ? t('exports.defects.all', { count: totalCount })
        : t('exports.defects.filtered', { defectCount, count: totalCount });
}

export function ExportDefectsSheet({ project, filter, onClose }) {
    const { t } = useTranslation();
    const { data: counts } = useDefectExportCounts(project.id, filter);
    return (
        <ExportSheet
            title={t('exports.defects.title')}
            summary={counts ? describeSelection(t, counts) : project.name}
            warning={counts?.unsentCount > 0 ? t('exports.defects.unsent', { count: counts.unsentCount }) : null}
            formats={{ pdf: t('exports.defects.pdf'), csv: t('exports.defects.csv') }}
            resource="defects"
            parameters={{
                projectId: project.id,
                status: filter.statuses,
                priority: filter.priorities,
                responsibleId: filter.responsibleIds,
                trade: filter.trades,
                overdue: filter.isOverdue,
                search: filter.searchText,
            }}
            fileName={t('exports.defects.fileName', { project: project.name })}
            onClose={onClose}
        />
    );
}
