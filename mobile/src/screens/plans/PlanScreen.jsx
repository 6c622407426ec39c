import { EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { canManagePlans } from '@chalkline/domain/permissions/plans';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Shimmer, SkeletonBlock } from '../../components/Skeleton';
import { usePinnedDefects, useProjectPlans } from '../../hooks/usePlans';
import { useProject } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { UNCLOSED_STATUSES } from './PlanFilterPills';
import { PlanViewer } from './PlanViewer';

function PlanPlaceholder({ project, query }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const canAdd = canManagePlans(useCurrentUser(), project);
    const addAction = {
        label: t('plans.add.title'),
        icon: 'plus',
        variant: 'primary',
        onPress: () => navigation.navigate('AddPlan', { projectId: project.id }),
    };
    const skeleton = (
        <Shimmer>
            <SkeletonBlock width="70%" height={38} />
            <SkeletonBlock height={360} />
        </Shimmer>
    );

    return (
        <Screen>
            <Header title={t('plans.title')} subtitle={project.name} />
            <ScrollContent>
                <QueryPlaceholder query={query} skeleton={skeleton}>
                    <EmptyState
                        icon="map"
                        title={t('plans.empty.title')}
                        message={canAdd ? t('plans.empty.leadMessage') : t('plans.empty.workerMessage')}
                        action={canAdd && addAction}
                    />
                </QueryPlaceholder>
            </ScrollContent>
        </Screen>
    );
}

function PlanWithPins({ project, plan, ...viewerProps }) {
    const query = usePinnedDefects(plan);
    if (!query.data) {
        return <PlanPlaceholder project={project} query={query} />;
    }
    return <PlanViewer project={project} plan={plan} pinnedDefects={query.data} {...viewerProps} />;
}

export function PlanScreen({ route }) {
    const { t } = useTranslation();
    const { projectId, planId, focusDefectId, filter: listFilter } = route.params;
    const projectQuery = useProject(projectId);
    const plansQuery = useProjectPlans(projectId);
    const plans = plansQuery.data ?? [];
    const plan = plans.find(({ id }) => id === planId) ?? plans[0];
    // The defect in focus may be a closed one.
    const defaultStatuses = focusDefectId ? [] : UNCLOSED_STATUSES;
    const [filter, setFilter] = useState({ ...EMPTY_DEFECT_FILTER, statuses: defaultStatuses, ...listFilter });

    return (
        <RecordGate query={projectQuery} title={t('plans.title')}>
            {(project) =>
                plan ? (
                    <PlanWithPins
                        key={plan.id}
                        project={project}
                        plan={plan}
                        focusDefectId={focusDefectId}
                        filter={filter}
                        onFilterChange={setFilter}
                    />
                ) : (
                    <PlanPlaceholder project={project} query={plansQuery} />
                )
            }
        </RecordGate>
    );
}
