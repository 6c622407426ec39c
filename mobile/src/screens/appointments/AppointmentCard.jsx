import { getDateRange, getPhase, listAttendeeIds } from '@chalkline/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AvatarStack } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SyncCaption } from '../../components/SyncState';
import { colors, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProjects';
import { useUserLookup } from '../../hooks/useUsers';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { PHASE_STYLES } from './phaseStyles';

const MAX_AVATAR_COUNT = 2;

/** `showsDate` is for a card that does not stand under the heading of its day. */
export function AppointmentCard({ appointment, showsProject, showsDate }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const getUser = useUserLookup();
    const { formatDate, formatDuration, formatRelativeDate, formatTime, getToday } = useFormatters();
    const { data: project } = useProject(appointment.projectId);
    const { firstDate, lastDate } = getDateRange(appointment, useOrganization().timeZone);
    const now = useNow();
    const phase = getPhase(appointment, now);

    function describeProgress() {
        if (getToday() < firstDate || getToday() > lastDate) {
            return null;
        }
        if (phase !== 'upcoming') {
            return t(`appointments.phases.${phase}`);
        }
        const minuteCount = Math.ceil((Date.parse(appointment.startsAt) - now) / 60_000);
        return t('appointments.startsIn', { duration: formatDuration(minuteCount) });
    }

    const [startText, endText] =
        firstDate === lastDate
            ? [formatTime(appointment.startsAt), formatTime(appointment.endsAt)]
            : [formatDate(firstDate), formatDate(lastDate)];
    // The project comes last, because a long name is cut off.
    const details = [showsDate && formatRelativeDate(firstDate), describeProgress(), showsProject && project?.name];
    const attendees = project ? listAttendeeIds(appointment, project).map(getUser) : [];

    return (
        <Card
            aria-label={joinDetails([appointment.title, `${startText} – ${endText}`, ...details])}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
            style={styles.card}
        >
            <View style={styles.times}>
                <AppText variant="cardTitle" color={tones[PHASE_STYLES[phase].tone].text}>
                    {startText}
                </AppText>
                <AppText variant="caption" secondary>
                    {endText}
                </AppText>
            </View>
            <View style={styles.content}>
                <AppText variant="cardTitle" secondary={phase === 'ended'} numberOfLines={2}>
                    {appointment.title}
                </AppText>
                {(Boolean(appointment.syncState) || details.some(Boolean)) && (
                    <SyncCaption syncState={appointment.syncState} details={details} />
                )}
            </View>
            <AvatarStack users={attendees} maxCount={attendees.length > MAX_AVATAR_COUNT ? 1 : MAX_AVATAR_COUNT} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
    times: { minWidth: 52, alignItems: 'center' },
    content: {
        flex: 1,
        alignSelf: 'stretch',
        justifyContent: 'center',
        paddingLeft: spacing.md,
        borderLeftWidth: 1,
        borderLeftColor: colors.divider,
    },
});
