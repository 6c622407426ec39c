import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormNavigation, useTemplateVersion } from '../../hooks/useFormDrafts';
import { buildCopiedValues, buildEmptyValues } from './formValues';

/** Copies the user's own rejected `submission` into a new draft on the template's current version. */
export function CopySubmissionButton({ submission }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatNumber } = useFormatters();
    const { startPrefilledForm } = useFormNavigation();
    const { data: template } = useTemplateVersion(submission.templateId);

    const copy = useAction(async () => {
        // A second tap can land while the draft opens.
        if (navigation.isFocused()) {
            await startPrefilledForm(template, {
                baseValues: buildEmptyValues(template.fields, submission.projectId),
                values: buildCopiedValues(submission, template.fields, formatNumber),
            });
        }
    });

    return (
        <Button
            icon="copy"
            label={t('forms.copy')}
            // The photos of an unsent submission have local keys, which only that submission can upload.
            disabled={!template || Boolean(submission.syncState)}
            isBusy={copy.isPending}
            onPress={copy.run}
        />
    );
}
