import { EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ListRow } from '../../components/ListRow';
import { NoResults } from '../../components/NoResults';
import { RowGroup } from '../../components/RowGroup';
import { useDefectCounts, useProjectDefects } from '../../hooks/useDefects';
import { toggleValue } from '../../utils/collections';
import { ExportDefectsButton } from '../defectReport/ExportDefectsButton';
import { DefectListLayout } from './DefectListLayout';
import { DefectToolbar } from './DefectToolbar';
import { StatusCounts } from './StatusCounts';

/** A project without defects has no toolbar, so this links to the plans, which a lead adds first. */
function NoDefects({ projectId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <>
            <RowGroup>
                <ListRow
                    icon="map"
                    title={t('plans.title')}
                    onPress={() => navigation.navigate('Plan', { projectId })}
                />
            </RowGroup>
            <EmptyState icon="camera" title={t('defects.empty.title')} message={t('defects.empty.message')} />
        </>
    );
}

export function ProjectDefectsSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [filter, setFilter] = useState(EMPTY_DEFECT_FILTER);
    const query = useProjectDefects(project.id, filter);
    const { data: counts = {} } = useDefectCounts(project.id);
    const hasDefects = Object.values(counts).some((count) => count > 0);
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
                    <NoDefects projectId={project.id} />
                )
            }
            floatingButton={
                !hasNoResults && (
                    <FloatingButton
                        icon="camera"
                        label={t('defectForm.new')}
                        onPress={() => navigation.navigate('NewDefect', { projectId: project.id })}
                    />
                )
            }
        />
    );
}
