import { canManageProjects } from '@chalkline/domain/permissions/projects';
import { PROJECT_DEFAULTS } from '@chalkline/domain/projects';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useFormatters } from '../../hooks/useFormatters';
import { useNewId } from '../../hooks/useNewId';
import { useProject, useProjectWrites } from '../../hooks/useProjects';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { ProjectForm } from './ProjectForm';
import { projectFormSchema } from './projectFormValues';

export function NewProjectScreen() {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const { getToday } = useFormatters();
    const { createProject } = useProjectWrites();
    const project = { ...PROJECT_DEFAULTS, id: useNewId(), name: '', leadId: user.id, startDate: getToday() };
    const title = t('projects.new');
    return (
        <DraftGate name="project/new" title={title} isPermitted={canManageProjects(user)}>
            {(draft) => <ProjectForm title={title} draft={draft} project={project} onSave={createProject} />}
        </DraftGate>
    );
}

export function EditProjectScreen({ route }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const query = useProject(route.params.projectId);
    const { updateProject } = useProjectWrites();
    const saveChanges = (values, baseValues) => updateProject(values, projectFormSchema.parse(baseValues));
    const title = t('projects.edit');
    return (
        <RecordGate query={query} title={title} isPermitted={canManageProjects(user)}>
            {(project) => (
                <DraftGate name={`project/${project.id}`} title={title}>
                    {(draft) => <ProjectForm title={title} draft={draft} project={project} onSave={saveChanges} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
