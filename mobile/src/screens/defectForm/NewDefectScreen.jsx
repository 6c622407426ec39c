import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DraftGate } from '../../components/form/DraftGate';
import { RecordGate } from '../../components/RecordGate';
import { useDefectWrites } from '../../hooks/useDefectWrites';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useNewId } from '../../hooks/useNewId';
import { useProject } from '../../hooks/useProjects';
import { useServices } from '../../hooks/useRuntime';
import { DefectForm } from './DefectForm';
import { buildEmptyValues, defectFormSchema, pickRepeatedValues } from './defectFormValues';
import { useRouteValues } from './useRouteValues';

function NewDefectForm({ title, project, draft, walk }) {
    const navigation = useNavigation();
    const { createId } = useServices();
    const { createDefect } = useDefectWrites();
    const initialValues = { ...buildEmptyValues(useNewId(), project), ...walk?.repeatedValues };
    const form = useDraftForm({ draft, schema: defectFormSchema, initialValues });
    const mergeRouteValues = useRouteValues(form);
    const savedCount = walk?.savedCount ?? 0;

    async function startNextDefect(savedValues) {
        const repeatedValues = pickRepeatedValues(savedValues);
        const planId = savedValues.pin?.planId ?? walk?.planId;
        await form.resetDraft({ ...buildEmptyValues(createId(), project), ...repeatedValues });
        // The route's params are stored with the draft, so the walk continues after the app is killed.
        navigation.setParams({ walk: { savedCount: savedCount + 1, planId, repeatedValues } });
    }

    async function discardDraft() {
        await form.resetDraft(initialValues);
        mergeRouteValues();
    }

    return (
        <DefectForm
            title={title}
            project={project}
            form={form}
            canAssign
            savedCount={savedCount}
            defaultPlanId={walk?.planId}
            onSave={(values) => createDefect(project.id, values)}
            onStartNext={startNextDefect}
            onDiscardDraft={discardDraft}
        />
    );
}

/** Besides `projectId`, the route takes an optional `pin` and `photos` (PhotoField values) to start from. */
export function NewDefectScreen({ route }) {
    const { t } = useTranslation();
    const query = useProject(route.params.projectId);
    const title = t('defectForm.new');
    return (
        <RecordGate query={query} title={title}>
            {(project) => (
                <DraftGate name={`defect/new/${project.id}`} title={title}>
                    {(draft) => (
                        <NewDefectForm title={title} project={project} draft={draft} walk={route.params.walk} />
                    )}
                </DraftGate>
            )}
        </RecordGate>
    );
}
