import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FormContent } from '../../components/form/FormContent';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { FormPreview } from '../forms/FormPreview';

/** Shows `params.name` and `params.fields`, which need not be saved. */
export function TemplatePreviewScreen({ route }) {
    const { name, fields } = route.params;
    const { t } = useTranslation();
    return (
        <Screen>
            <Header title={name} subtitle={t('templates.preview.title')} />
            <FormContent>
                <Banner tone="blue" icon="eye" message={t('templates.preview.notice')} />
                <FormPreview fields={fields} />
            </FormContent>
        </Screen>
    );
}
