import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization } from '../../hooks/useWorkspace';
import { describeNotification } from '../../i18n/notificationText';
import { joinDetails } from '../../utils/text';

const TYPE_STYLES = {
    defect_assigned: { icon: 'alert-triangle', tone: 'orange' },
    defect_commented: { icon: 'message-square', tone: 'blue' },
    defect_ready_for_check: { icon: 'eye', tone: 'teal' },
    defect_reopened: { icon: 'rotate-ccw', tone: 'orange' },
    defect_overdue: { icon: 'alert-octagon', tone: 'red' },
    deletion_requested: { icon: 'user-x', tone: 'red' },
    appointment_created: { icon: 'calendar', tone: 'violet' },
    appointment_changed: { icon: 'calendar', tone: 'amber' },
    appointment_cancelled: { icon: 'x-circle', tone: 'red' },
    time_request_approved: { icon: 'clock', tone: 'green' },
    time_request_rejected: { icon: 'clock', tone: 'red' },
    submission_approved: { icon: 'clipboard', tone: 'green' },
    submission_rejected: { icon: 'clipboard', tone: 'red' },
    chat_message: { icon: 'message-circle', tone: 'blue' },
};

export function NotificationCard({ notification, onPress }) {
    const { t } = useTranslation();
    const formatters = useFormatters();
    const { timeZone } = useOrganization();
    const { type, project, channel, createdAt, readAt } = notification;
    const { title, body } = describeNotification({ t, formatters, timeZone }, notification);
    const { icon, tone } = TYPE_STYLES[type];
    const isUnread = readAt === null;
    // The title of a chat notification already names its project.
    const details = joinDetails([formatters.formatTime(createdAt), !channel && project?.name]);

    return (
        <Card
            aria-label={joinDetails([isUnread && t('notifications.unread'), title, body, details])}
            onPress={onPress}
            style={styles.card}
        >
            <View>
                <IconTile icon={icon} tone={isUnread ? tone : 'gray'} />
                {isUnread && <View style={styles.unreadDot} />}
            </View>
            <View style={styles.content}>
                <AppText variant={isUnread ? 'label' : 'body'}>{title}</AppText>
                <AppText secondary={!isUnread} numberOfLines={2}>
                    {body}
                </AppText>
                <AppText variant="caption" secondary numberOfLines={1}>
                    {details}
                </AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', padding: spacing.md },
    content: { flex: 1, gap: 2 },
    unreadDot: {
        position: 'absolute',
        top: -4,
        right: -4,
        width: 14,
        height: 14,
        borderRadius: radii.pill,
        borderWidth: 2,
        borderColor: colors.card,
        backgroundColor: colors.badge,
    },
});
