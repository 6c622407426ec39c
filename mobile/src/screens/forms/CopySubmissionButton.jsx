import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormNavigation, useTemplateVersion } from '../../hooks/useFormDrafts';
import { buildCopiedValues, buildEmptyValues } from './formValues';

/** Copies the user's own rejected or refused `submission` into a new draft on the template's current version. */
export function CopySubmissionButton({ submission }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatNumber } = useFormatters();
    const { startCopy } = useFormNavigation();
    const { data: template } = useTemplateVersion(submission.templateId);

    const copy = useAction(async () => {
        // A second tap can land while the draft opens.
        if (navigation.isFocused()) {
            await startCopy(submission, template, (source) => ({
                baseValues: buildEmptyValues(template.fields, source.projectId),
                values: buildCopiedValues(source, template.fields, formatNumber),
            }));
        }
    });

    return (
        <Button icon="copy" label={t('forms.copy')} disabled={!template} isBusy={copy.isPending} onPress={copy.run} />
    );
}
