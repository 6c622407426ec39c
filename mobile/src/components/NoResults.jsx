import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

export function NoResults({ onReset }) {
    const { t } = useTranslation();
    return (
        <EmptyState
            icon="search"
            title={t('common.noResults.title')}
            message={t('common.noResults.message')}
            action={{ label: t('common.noResults.action'), icon: 'x', onPress: onReset }}
        />
    );
}
