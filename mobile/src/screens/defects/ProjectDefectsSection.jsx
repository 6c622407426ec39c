import { EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { NoResults } from '../../components/NoResults';
import { useDefectCounts, useProjectDefects } from '../../hooks/useDefects';
import { toggleValue } from '../../utils/collections';
import { ExportDefectsButton } from '../defectReport/ExportDefectsButton';
import { DefectListLayout } from './DefectListLayout';
import { DefectToolbar } from './DefectToolbar';
import { ProjectDefectActions } from './ProjectDefectActions';
import { StatusCounts } from './StatusCounts';

export function ProjectDefectsSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const [filter, setFilter] = useState(EMPTY_DEFECT_FILTER);
    const query = useProjectDefects(project.id, filter);
    const { data: counts } = useDefectCounts(project.id);
    const hasDefects = Object.values(counts ?? {}).some((count) => count > 0);
    // On a small phone, the floating button would cover the text of NoResults.
    const hasNoResults = hasDefects && query.data?.length === 0;

    const filterControls = (
        <>
            <StatusCounts
                counts={counts}
                selectedStatuses={filter.statuses}
                onToggle={(status) => setFilter({ ...filter, statuses: toggleValue(filter.statuses, status) })}
            />
            <DefectToolbar projectId={project.id} filter={filter} onChange={setFilter} />
        </>
    );

    return (
        <DefectListLayout
            query={query}
            renderHeader={(selectButton) =>
                renderHeader(
                    <>
                        {selectButton}
                        {hasDefects && <ExportDefectsButton project={project} filter={filter} />}
                    </>,
                )
            }
            listHeader={hasDefects ? filterControls : null}
            emptyState={
                hasDefects ? (
                    <NoResults onReset={() => setFilter(EMPTY_DEFECT_FILTER)} />
                ) : (
                    <EmptyState icon="camera" title={t('defects.empty.title')} message={t('defects.empty.message')} />
                )
            }
            bottomActions={
                counts && !hasNoResults && <ProjectDefectActions projectId={project.id} hasDefects={hasDefects} />
            }
        />
    );
}
