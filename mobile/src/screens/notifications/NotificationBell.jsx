import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { joinDetails } from '../../utils/text';

export function NotificationBell() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useUnreadNotificationCount();
    return (
        <IconButton
            icon="bell"
            label={joinDetails([t('notifications.title'), count > 0 && t('notifications.unreadCount', { count })])}
            badgeCount={count}
            onPress={() => navigation.navigate('Notifications')}
        />
    );
}
