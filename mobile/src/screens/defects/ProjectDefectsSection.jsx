import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { NoResults } from '../../components/NoResults';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useDefectCounts, useProjectDefects } from '../../hooks/useDefects';
import { toggleValue } from '../../utils/collections';
import { DefectCard } from './DefectCard';
import { StatusCounts } from './StatusCounts';

export function ProjectDefectsSection({ project, renderHeader }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [statuses, setStatuses] = useState([]);
    const query = useProjectDefects({
        projectId: project.id,
        statuses: statuses.length > 0 ? statuses : DEFECT_STATUSES,
    });
    const { data: counts = {} } = useDefectCounts(project.id);
    const hasDefects = Object.values(counts).some((count) => count > 0);

    return (
        <Screen>
            {renderHeader()}
            <RecordList
                query={query}
                bottomClearance={FLOATING_BUTTON_CLEARANCE}
                header={
                    hasDefects ? (
                        <StatusCounts
                            counts={counts}
                            selectedStatuses={statuses}
                            onToggle={(status) => setStatuses(toggleValue(statuses, status))}
                        />
                    ) : null
                }
                renderItem={(defect) => <DefectCard defect={defect} />}
                emptyState={
                    hasDefects ? (
                        <NoResults onReset={() => setStatuses([])} />
                    ) : (
                        <EmptyState
                            icon="camera"
                            title={t('defects.empty.title')}
                            message={t('defects.empty.message')}
                        />
                    )
                }
            />
            <FloatingButton
                icon="camera"
                label={t('defectForm.new')}
                onPress={() => navigation.navigate('NewDefect', { projectId: project.id })}
            />
        </Screen>
    );
}
