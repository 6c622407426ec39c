import { getDateRange, getDurationMs, getPhase } from '@chalkline/domain/appointments';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { PHASE_STYLES } from './phaseStyles';

function TimeRows({ appointment }) {
    const { t } = useTranslation();
    const { formatDateTime, formatDuration, formatRelativeDate, formatTimeRange } = useFormatters();
    const { firstDate, lastDate } = getDateRange(appointment, useOrganization().timeZone);
    const { startsAt, endsAt } = appointment;

    if (firstDate === lastDate) {
        return (
            <ListRow
                icon="clock"
                title={joinDetails([formatRelativeDate(firstDate), formatTimeRange(startsAt, endsAt)])}
                subtitle={formatDuration(Math.round(getDurationMs(appointment) / 60_000))}
            />
        );
    }
    return (
        <>
            <ListRow icon="clock" title={formatDateTime(startsAt)} subtitle={t('appointments.fields.startsAt')} />
            <ListRow icon="flag" title={formatDateTime(endsAt)} subtitle={t('appointments.fields.endsAt')} />
        </>
    );
}

export function AppointmentFacts({ appointment, project }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const phase = getPhase(appointment, useNow());
    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <Chip label={t(`appointments.phases.${phase}`)} {...PHASE_STYLES[phase]} />
                <AppText variant="heading" selectable>
                    {appointment.title}
                </AppText>
                {appointment.note !== '' && (
                    <AppText secondary selectable>
                        {appointment.note}
                    </AppText>
                )}
            </View>
            <Divider />
            <View>
                <TimeRows appointment={appointment} />
                {project && (
                    <ListRow
                        icon="map-pin"
                        title={project.name}
                        subtitle={project.address}
                        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
                    />
                )}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.xs },
    summary: { alignItems: 'flex-start', gap: 6, paddingBottom: spacing.sm },
});
