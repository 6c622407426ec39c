import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useSyncNow } from './useSyncNow';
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

export function SyncNowRow() {
    const { t } = useTranslation();
    const { run, isPending } = useSyncNow();
    return (
        <ListRow
            icon="refresh-cw"
            title={t('sync.syncNow')}
            trailing={isPending && <ActivityIndicator color={colors.primary} />}
            onPress={() => run()}
        />
    );
}
