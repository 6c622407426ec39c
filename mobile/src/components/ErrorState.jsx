import { useTranslation } from 'react-i18next';
import { describeError } from '../i18n/errorText';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
    const { t } = useTranslation();
    const isOffline = error.code === 'network';
    return (
        <EmptyState
            icon={isOffline ? 'wifi-off' : 'alert-triangle'}
            title={isOffline ? t('errors.offlineTitle') : t('errors.loadTitle')}
            message={describeError(t, error)}
            action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: () => onRetry() }}
        />
    );
}
