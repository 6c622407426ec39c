import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormContent } from '../../components/form/FormContent';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { showSuccess } from '../../utils/feedback';
import { DefectFields } from './DefectFields';

/**
 * The screen around `form`, a `useDraftForm`. `onSave(values)` queues the writes. With `onStartNext(values)`,
 * it also offers "Save and next". Without `canSave`, it still shows what the user has entered.
 */
export function DefectForm({ savedCount = 0, canSave = true, onSave, onStartNext, onDiscardDraft, ...fieldProps }) {
    const { title, project, form } = fieldProps;
    const { t } = useTranslation();
    const navigation = useNavigation();

    async function closeForm() {
        await form.removeDraft();
        // A second tap can land during the closing transition.
        if (navigation.isFocused()) {
            navigation.goBack();
        }
    }

    const save = useAction(async (onSaved) => {
        // A reset inside handleSubmit would leave the next defect's form marked as submitted.
        let validValues = null;
        await form.handleSubmit((values) => (validValues = values))();
        if (validValues) {
            await onSave(validValues);
            showSuccess(t('defectForm.saved'));
            await onSaved(validValues);
        }
    });

    return (
        <Screen>
            <Header leading="close" title={title} subtitle={project.name} />
            <FormContent key={savedCount}>
                {!canSave && <Banner tone="amber" icon="lock" message={t('defectForm.notEditable')} />}
                {form.isRestored && <DraftNotice onDiscard={onDiscardDraft} />}
                <DefectFields {...fieldProps} savedCount={savedCount} />
            </FormContent>
            <BottomBar>
                <Button
                    variant={onStartNext ? 'secondary' : 'primary'}
                    label={t('common.save')}
                    disabled={!canSave || save.isPending}
                    onPress={() => save.run(closeForm)}
                    style={styles.button}
                />
                {onStartNext && (
                    <Button
                        icon="camera"
                        label={t('defectForm.saveAndNext')}
                        disabled={save.isPending}
                        onPress={() => save.run(onStartNext)}
                        style={styles.button}
                    />
                )}
            </BottomBar>
            <LeaveGuard form={form} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    // Both German labels fit in one row of a small phone.
    button: { paddingHorizontal: spacing.md },
});
