import { hasFields, pickChangedFields } from '@chalkline/domain/changes';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { showSuccess } from '../../utils/feedback';

/** The action that passes the edited fields of a `useDraftForm` to `sendChanges`, and then closes the screen. */
export function useSaveChanges(form, sendChanges) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return useOnlineSubmit(form, async (parsedValues) => {
        const editedFields = Object.keys(pickChangedFields(form.baseValues, form.getValues()));
        const changes = Object.fromEntries(editedFields.map((field) => [field, parsedValues[field]]));
        if (hasFields(changes)) {
            await sendChanges(changes);
            showSuccess(t('account.saved'));
        }
        await form.removeDraft();
        navigation.goBack();
    });
}
