import { canEditDefect, canReassignDefect } from '@chalkline/domain/permissions/defects';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useDefectWrites, useEditableDefect } from '../../hooks/useDefectWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { DefectForm, toFormValues } from './DefectForm';

export function EditDefectScreen({ route }) {
    const { t } = useTranslation();
    const user = useCurrentUser();
    const query = useEditableDefect(route.params.defectId);
    const { editDefect } = useDefectWrites();
    const title = t('defectForm.edit');
    return (
        <RecordGate
            query={query}
            title={title}
            isPermitted={Boolean(query.data) && canEditDefect(user, query.data.project, query.data.defect)}
        >
            {({ defect, project, photos }) => (
                <DraftGate name={`defect/${defect.id}`} title={title}>
                    {(draft) => (
                        <DefectForm
                            title={title}
                            project={project}
                            draft={draft}
                            initialValues={toFormValues(defect, photos)}
                            canAssign={canReassignDefect(user, project, defect)}
                            onSave={(values, baseValues) => editDefect(project.id, baseValues, values)}
                        />
                    )}
                </DraftGate>
            )}
        </RecordGate>
    );
}
