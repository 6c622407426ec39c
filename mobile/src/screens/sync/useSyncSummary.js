import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncState } from '../../hooks/useWorkspace';

const STATUS_STYLES = {
    failed: { icon: 'alert-circle', tone: 'red' },
    waiting: { icon: 'upload-cloud', tone: 'blue' },
    offline: { icon: 'wifi-off', tone: 'amber' },
    interrupted: { icon: 'cloud-off', tone: 'amber' },
    loading: { icon: 'refresh-cw', tone: 'blue' },
    synced: { icon: 'check-circle', tone: 'green' },
};

function getSyncStatus({ unsentChanges, isOnline, lastError, lastSyncAt }) {
    if (unsentChanges.length > 0) {
        return unsentChanges.some((change) => change.error) ? 'failed' : 'waiting';
    }
    if (!isOnline) {
        return 'offline';
    }
    if (lastError) {
        return 'interrupted';
    }
    return lastSyncAt ? 'synced' : 'loading';
}

export function useSyncSummary() {
    const { t } = useTranslation();
    const { formatDateTime } = useFormatters();
    const status = useSyncState(getSyncStatus);
    const count = useSyncState((state) => state.unsentChanges.length);
    const lastSyncAt = useSyncState((state) => state.lastSyncAt);
    return {
        ...STATUS_STYLES[status],
        status,
        badgeText: t(`sync.status.${status}.badge`, { count }),
        title: t(`sync.status.${status}.title`, { count }),
        message: t(`sync.status.${status}.message`, { count }),
        lastSyncText: lastSyncAt ? t('sync.lastSync', { time: formatDateTime(lastSyncAt) }) : t('sync.neverSynced'),
    };
}
