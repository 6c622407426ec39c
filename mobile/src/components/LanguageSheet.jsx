import { useTranslation } from 'react-i18next';
import { useLanguageChange } from '../hooks/useLanguageChange';
import { LANGUAGE_NAMES } from '../i18n';
import { MenuSheet } from './MenuSheet';

export function LanguageSheet({ onClose }) {
    const { t, i18n } = useTranslation();
    const changeLanguage = useLanguageChange();
    const options = Object.entries(LANGUAGE_NAMES).map(([language, name]) => ({
        title: name,
        isSelected: language === i18n.language,
        onPress: () => changeLanguage(language),
    }));
    return <MenuSheet title={t('common.language')} options={options} onClose={onClose} />;
}
