import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useSyncSummary } from './useSyncSummary';

export function SyncStatusRow() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { icon, tone, title, lastSyncText } = useSyncSummary();
    return (
        <ListRow
            icon={icon}
            tone={tone}
            title={t('sync.title')}
            subtitle={`${title}\n${lastSyncText}`}
            onPress={() => navigation.navigate('Sync')}
        />
    );
}
