import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/MenuSheet';
import { joinDetails } from '../../utils/text';

export function ProjectSheet({ projects, selectedId, onSelect, onClose }) {
    const { t } = useTranslation();
    const options = projects.map((project) => ({
        icon: 'layers',
        title: project.name,
        subtitle: joinDetails([project.number, project.address]),
        isSelected: project.id === selectedId,
        onPress: () => onSelect(project),
    }));
    return <MenuSheet title={t('projects.choose')} options={options} onClose={onClose} />;
}
