import { canEditDefect, canReassignDefect } from '@chalkline/domain/permissions/defects';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useDefectWrites, useEditableDefect } from '../../hooks/useDefectWrites';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { DefectForm } from './DefectForm';
import { defectFormSchema, toFormValues } from './defectFormValues';

function EditDefectForm({ title, defect, project, photos, draft }) {
    const user = useCurrentUser();
    const { editDefect } = useDefectWrites();
    const initialValues = toFormValues(defect, photos);
    const form = useDraftForm({ draft, schema: defectFormSchema, initialValues });
    return (
        <DefectForm
            title={title}
            project={project}
            form={form}
            canSave={canEditDefect(user, project, defect)}
            canAssign={canReassignDefect(user, project, defect)}
            onSave={(values) => editDefect(project.id, form.baseValues, values)}
            onDiscardDraft={() => form.resetDraft(initialValues)}
        />
    );
}

export function EditDefectScreen({ route }) {
    const { t } = useTranslation();
    const query = useEditableDefect(route.params.defectId);
    const title = t('defectForm.edit');
    return (
        <RecordGate query={query} title={title}>
            {(records) => (
                <DraftGate name={`defect/${records.defect.id}`} title={title}>
                    {(draft) => <EditDefectForm {...records} title={title} draft={draft} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
