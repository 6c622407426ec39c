import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useSyncState } from '../../hooks/useWorkspace';

/** Tells an offline user that the changes on this screen need a connection. */
export function ConnectionNotice() {
    const { t } = useTranslation();
    const isOnline = useSyncState((state) => state.isOnline);
    return !isOnline && <Banner tone="amber" icon="wifi-off" message={t('account.needsConnection')} />;
}
