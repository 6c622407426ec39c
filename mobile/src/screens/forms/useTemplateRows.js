import { useTranslation } from 'react-i18next';
import { useFormNavigation } from '../../hooks/useFormDrafts';
import { useTemplates } from '../../hooks/useTemplates';
import { joinDetails } from '../../utils/text';

/** Returns the templates' `query`, and `rows`: for each active template, the ListRow props that start a form. */
export function useTemplateRows(projectId) {
    const { t } = useTranslation();
    const { startForm } = useFormNavigation();
    const query = useTemplates();
    const rows = (query.data ?? [])
        .filter(({ active }) => active)
        .map(({ id, name, fields }) => ({
            id,
            icon: 'clipboard',
            title: name,
            subtitle: joinDetails([
                t('forms.start.fieldCount', { count: fields.length }),
                fields.some(({ type }) => type === 'signature') && t('forms.start.withSignature'),
            ]),
            'aria-label': t('forms.start.open', { name }),
            onPress: () => startForm(id, projectId),
        }));
    return { query, rows };
}
