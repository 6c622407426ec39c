import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { MenuSheet } from '../../components/MenuSheet';
import { useTemplateRows } from './useTemplateRows';

/** Asks for a template and starts its form. With `projectId`, the button floats over that project's list. */
export function FillFormButton({ projectId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { query, rows } = useTemplateRows(projectId);
    const [isChoosing, setIsChoosing] = useState(false);

    // The Forms tab explains why there is no template, and leads an admin to the editor.
    const openFormsTab = () => navigation.popTo('Tabs', { screen: 'Forms', params: { section: 'start' } });

    const buttonProps = {
        icon: 'clipboard',
        label: t('forms.fillForm'),
        disabled: query.isPending,
        onPress: () => (rows.length > 0 ? setIsChoosing(true) : openFormsTab()),
    };
    return (
        <>
            {projectId ? <FloatingButton {...buttonProps} /> : <Button variant="white" {...buttonProps} />}
            {isChoosing && (
                <MenuSheet title={t('forms.start.title')} options={rows} onClose={() => setIsChoosing(false)} />
            )}
        </>
    );
}
