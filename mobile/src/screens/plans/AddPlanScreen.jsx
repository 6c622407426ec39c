import { canManagePlans } from '@chalkline/domain/permissions/plans';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useProject } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { AddPlanForm } from './AddPlanForm';

export function AddPlanScreen({ route }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const query = useProject(route.params.projectId);
    const title = t('plans.add.title');
    return (
        <RecordGate query={query} title={title} isPermitted={canManagePlans(user, query.data)}>
            {(project) => (
                <DraftGate name={`newPlan/${project.id}`} title={title}>
                    {(draft) => <AddPlanForm project={project} draft={draft} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
