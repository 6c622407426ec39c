import { getLocalDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { DatedList } from '../../components/DatedList';
import { EmptyState } from '../../components/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNotifications, useNotificationWrites, useUnreadNotificationCount } from '../../hooks/useNotifications';
import { useOrganization } from '../../hooks/useWorkspace';
import { openRecord } from '../../navigation/recordLinks';
import { NotificationCard } from './NotificationCard';
import { PermissionCard } from './PermissionCard';

export function NotificationsScreen({ navigation }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const query = useNotifications();
    const unreadCount = useUnreadNotificationCount();
    const { permission, requestPermission } = useNotificationPermission();
    const { markTargetRead, markAllRead } = useNotificationWrites();
    const readAll = useAction(markAllRead);
    const openTarget = useAction(async (target) => {
        openRecord(navigation, target);
        await markTargetRead(target.id);
    });
    const lacksPermission = permission === 'undetermined' || permission === 'denied';

    return (
        <Screen>
            <Header
                title={t('notifications.title')}
                subtitle={unreadCount > 0 && t('notifications.unreadCount', { count: unreadCount })}
            />
            <DatedList
                query={query}
                getDate={({ createdAt }) => getLocalDate(createdAt, timeZone)}
                header={
                    lacksPermission ? <PermissionCard permission={permission} onRequest={requestPermission} /> : null
                }
                emptyState={
                    <EmptyState
                        icon="bell"
                        title={t('notifications.empty.title')}
                        message={t('notifications.empty.message')}
                    />
                }
                bottomClearance={unreadCount > 0 ? FLOATING_BUTTON_CLEARANCE : 0}
                renderItem={(notification) => (
                    <NotificationCard notification={notification} onPress={() => openTarget.run(notification.target)} />
                )}
            />
            {unreadCount > 0 && (
                <FloatingButton
                    icon="check"
                    label={t('notifications.markAllRead')}
                    isBusy={readAll.isPending}
                    onPress={() => readAll.run()}
                />
            )}
        </Screen>
    );
}
