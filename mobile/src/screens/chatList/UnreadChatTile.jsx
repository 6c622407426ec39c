import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatTile } from '../../components/StatTile';
import { useUnreadMessageCount } from '../../hooks/useChannels';
import { useSyncState } from '../../hooks/useWorkspace';

export function UnreadChatTile() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: unreadCount } = useUnreadMessageCount();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    // The total is exact only up to 99.
    const countText = unreadCount > 99 ? '99+' : unreadCount;
    return (
        <StatTile
            icon="message-circle"
            tone="blue"
            label={t('chatList.unreadTile')}
            count={hasSynced ? countText : undefined}
            onPress={() => navigation.navigate('Chat')}
        />
    );
}
