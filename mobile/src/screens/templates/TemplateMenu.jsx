import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import { useAction } from '../../hooks/useAction';
import { useTemplateWrites } from '../../hooks/useTemplates';
import { showSuccess } from '../../utils/feedback';

export function TemplateMenu({ template, onClose }) {
    const { t } = useTranslation();
    const { navigate } = useNavigation();
    const { updateTemplate } = useTemplateWrites();
    const { id, name, fields } = template;

    const setActive = useAction(async (active) => {
        await updateTemplate(id, template, { active });
        showSuccess(active ? t('templates.activated') : t('templates.deactivated'));
    });

    const options = [
        { icon: 'edit-2', title: t('common.edit'), onPress: () => navigate('TemplateEditor', { templateId: id }) },
        {
            icon: 'eye',
            title: t('templates.preview.title'),
            onPress: () => navigate('TemplatePreview', { name, fields }),
        },
        { icon: 'copy', title: t('templates.duplicate'), onPress: () => navigate('TemplateEditor', { sourceId: id }) },
        template.active && {
            icon: 'eye-off',
            tone: 'red',
            title: t('templates.deactivate'),
            subtitle: t('templates.deactivateHint'),
            onPress: () => setActive.run(false),
        },
        !template.active && {
            icon: 'check-circle',
            tone: 'green',
            title: t('templates.activate'),
            subtitle: t('templates.activateHint'),
            onPress: () => setActive.run(true),
        },
    ];
    return <MenuSheet title={name} options={options} onClose={onClose} />;
}
