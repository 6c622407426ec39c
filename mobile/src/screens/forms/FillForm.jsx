import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FormContent } from '../../components/form/FormContent';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { colors, spacing } from '../../constants/theme';
import { submitForm } from '../../hooks/submissionWrites';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecords';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { joinDetails } from '../../utils/text';
import { DeleteDraftButton } from './DeleteDraftButton';
import { FormCards } from './FormCards';
import { buildEmptyValues, createFormSchema } from './formValues';
import { ProjectField } from './ProjectField';
import { RequiredProgress } from './RequiredProgress';

// Watching the answers here keeps a keystroke from rendering every field.
function LiveProgress({ control, fields }) {
    const answers = useWatch({ control, name: 'answers' });
    return <RequiredProgress fields={fields} answers={answers} style={styles.progress} />;
}

function VersionNotice({ template }) {
    const { t } = useTranslation();
    const { data: latestTemplate } = useRecord('templates', template.id);
    if (!latestTemplate || !hasFields(pickChangedFields(template, { fields: latestTemplate.fields }))) {
        return null;
    }
    const message = latestTemplate.syncState ? t('forms.fill.unsentVersion') : t('forms.fill.olderVersion');
    return <Banner tone="blue" icon="info" message={message} />;
}

/** `draft` comes from `useFormDraft`. */
export function FillForm({ draft, projects }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const workspace = useWorkspace();
    const { submissionId, template } = draft.metadata;
    const schema = useMemo(() => createFormSchema(template.fields, projects), [template, projects]);
    const initialValues = buildEmptyValues(template.fields, draft.defaultProjectId);
    const { control, handleSubmit, isDraftSaved, removeDraft } = useDraftForm({ draft, schema, initialValues });
    const projectId = useWatch({ control, name: 'projectId' });
    const project = projects.find(({ id }) => id === projectId);

    async function submitContent(content) {
        await submitForm(workspace, draft.metadata, content);
        await removeDraft();
        // A second tap can land during the closing transition.
        if (navigation.isFocused()) {
            showSuccess(t('forms.fill.submitted'));
            navigation.replace('Submission', { submissionId });
        }
    }

    const submit = useAction(() => {
        Keyboard.dismiss();
        return handleSubmit(submitContent)();
    });

    async function deleteDraft() {
        await removeDraft();
        navigation.goBack();
    }

    return (
        <Screen>
            <Header
                title={template.name}
                subtitle={joinDetails([project?.name, isDraftSaved && t('forms.fill.draftSaved')])}
                actions={isDraftSaved && <DeleteDraftButton templateName={template.name} onDelete={deleteDraft} />}
            />
            <LiveProgress control={control} fields={template.fields} />
            <FormContent>
                <VersionNotice template={template} />
                <FormCards control={control} fields={template.fields} templateName={template.name}>
                    <ProjectField control={control} projects={projects} selectedProject={project} />
                </FormCards>
            </FormContent>
            <BottomBar>
                <Button icon="send" label={t('forms.fill.submit')} isBusy={submit.isPending} onPress={submit.run} />
            </BottomBar>
        </Screen>
    );
}

const styles = StyleSheet.create({
    progress: {
        paddingTop: spacing.sm,
        paddingBottom: spacing.md,
        paddingHorizontal: spacing.gutter,
        borderBottomWidth: 1,
        borderColor: colors.divider,
    },
});
