import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/Header';
import { IconText } from '../../components/IconText';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncState';
import { useAction } from '../../hooks/useAction';
import { useDraftForm } from '../../hooks/useDraftForm';
import { showSuccess } from '../../utils/feedback';
import { FieldList } from './FieldList';
import { templateFormSchema } from './templateFormValues';

/** `template` is the record being edited, if there is one. `onSave` receives the values and the form's base values. */
export function TemplateForm({ title, template, draft, initialValues, onSave }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const form = useDraftForm({ draft, schema: templateFormSchema, initialValues });

    const openPreview = form.handleSubmit(({ name, fields }) =>
        navigation.navigate('TemplatePreview', { name, fields }),
    );
    const save = useAction(
        form.handleSubmit(async (values) => {
            await onSave(values, form.baseValues);
            await form.removeDraft();
            // A second tap can land during the closing transition.
            if (navigation.isFocused()) {
                showSuccess(t('templates.saved'));
                navigation.goBack();
            }
        }),
    );

    return (
        <Screen>
            <Header
                leading="close"
                title={title}
                subtitle={template && t('templates.version', { version: template.version })}
            />
            <FormContent>
                <SyncBanner syncState={template?.syncState} />
                {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(initialValues)} />}
                <Card>
                    <TextField
                        control={form.control}
                        name="name"
                        label={t('templates.editor.name')}
                        placeholder={t('templates.editor.namePlaceholder')}
                        messages={{ required: t('templates.editor.nameRequired') }}
                    />
                    <CheckboxField control={form.control} name="active" label={t('templates.editor.active')} />
                </Card>
                <FieldList control={form.control} getValues={form.getValues} />
                {template && (
                    <IconText icon="info" numberOfLines={5}>
                        {t('templates.editor.versionHint')}
                    </IconText>
                )}
            </FormContent>
            <BottomBar>
                <Button
                    variant="secondary"
                    icon="eye"
                    label={t('templates.preview.title')}
                    onPress={() => openPreview()}
                />
                <Button icon="check" label={t('common.save')} isBusy={save.isPending} onPress={() => save.run()} />
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}
