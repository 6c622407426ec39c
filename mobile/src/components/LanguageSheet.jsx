import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useRuntime } from '../hooks/useRuntime';
import { LANGUAGE_NAMES } from '../i18n';
import { MenuSheet } from './MenuSheet';

export function LanguageSheet({ onClose }) {
    const { t, i18n } = useTranslation();
    const setLanguage = useAction(useRuntime().setLanguage);
    const options = Object.entries(LANGUAGE_NAMES).map(([language, name]) => ({
        title: name,
        isSelected: language === i18n.language,
        onPress: () => setLanguage.run(language),
    }));
    return <MenuSheet title={t('common.language')} options={options} onClose={onClose} />;
}
