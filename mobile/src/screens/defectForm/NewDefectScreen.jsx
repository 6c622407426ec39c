import { DEFECT_DEFAULTS } from '@chalkline/domain/defects';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useDefectWrites } from '../../hooks/useDefectWrites';
import { useNewId } from '../../hooks/useNewId';
import { useProject } from '../../hooks/useProjects';
import { DefectForm } from './DefectForm';

export function NewDefectScreen({ route }) {
    const { t } = useTranslation();
    const query = useProject(route.params.projectId);
    const { createDefect } = useDefectWrites();
    const id = useNewId();
    const title = t('defectForm.new');
    return (
        <RecordGate query={query} title={title}>
            {(project) => (
                <DraftGate name={`defect/new/${project.id}`} title={title}>
                    {(draft) => (
                        <DefectForm
                            title={title}
                            project={project}
                            draft={draft}
                            initialValues={{
                                ...DEFECT_DEFAULTS,
                                id,
                                title: '',
                                photos: [],
                                priority: 'medium',
                                responsibleIds: [project.leadId],
                            }}
                            canAssign
                            onSave={(values) => createDefect(project.id, values)}
                        />
                    )}
                </DraftGate>
            )}
        </RecordGate>
    );
}
