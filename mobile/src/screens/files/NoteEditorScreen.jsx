import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { FormField } from '../../components/form/FormField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { TextBox } from '../../components/TextBox';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useEditableNote } from '../../hooks/useFileItems';
import { useFileItemWrites } from '../../hooks/useFileItemWrites';
import { useNewId } from '../../hooks/useNewId';
import { useProject } from '../../hooks/useProjects';
import { showSuccess } from '../../utils/feedback';
import { noteFormSchema } from './noteFormSchema';

/** `note` is null for a new note, and for one that was deleted during the edit: its text is then saved as a new one. */
function NoteForm({ title, projectId, note, draft }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: project } = useProject(projectId);
    const { addNote, updateFileItem } = useFileItemWrites();
    const initialValues = { newId: useNewId(), name: note?.name ?? '', noteText: note?.noteText ?? '' };
    const form = useDraftForm({ draft, schema: noteFormSchema, initialValues });

    const save = useAction(
        form.handleSubmit(async ({ newId, ...values }) => {
            if (note) {
                await updateFileItem(note.id, form.baseValues, values);
            } else {
                await addNote(projectId, { ...values, id: newId });
            }
            await form.removeDraft();
            showSuccess(t('files.note.saved'));
            navigation.goBack();
        }),
    );

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={project?.name} />
            <FormContent>
                {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(initialValues)} />}
                <Card>
                    <TextField
                        control={form.control}
                        name="name"
                        label={t('files.note.title')}
                        hint={t('files.note.titleHint')}
                    />
                    <FormField control={form.control} name="noteText" label={t('files.note.text')}>
                        {({ onChange, ...field }) => (
                            <TextBox
                                multiline
                                aria-label={t('files.note.text')}
                                placeholder={t('files.note.placeholder')}
                                onChangeText={onChange}
                                style={styles.text}
                                {...field}
                            />
                        )}
                    </FormField>
                </Card>
            </FormContent>
            <BottomBar>
                <Button icon="check" label={t('common.save')} isBusy={save.isPending} onPress={() => save.run()} />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}

/** Edits the note `params.fileItemId`, or without it writes a new one for `params.projectId`. */
export function NoteEditorScreen({ route }) {
    const { projectId, fileItemId } = route.params;
    const { t } = useTranslation();
    const title = fileItemId ? t('files.note.edit') : t('files.note.new');
    return (
        <RecordGate query={useEditableNote(fileItemId)} title={title}>
            {({ note }) => (
                <DraftGate name={`note/${fileItemId ?? projectId}`} title={title}>
                    {(draft) => <NoteForm title={title} projectId={projectId} note={note} draft={draft} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}

const styles = StyleSheet.create({
    text: { minHeight: 200 },
});
