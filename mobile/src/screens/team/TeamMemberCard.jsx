import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconText } from '../../components/IconText';
import { spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useProject } from '../../hooks/useProjects';
import { localizeUser } from '../../i18n/userName';
import { joinDetails } from '../../utils/text';
import { EntryStatusChip } from '../time/EntryStatusChip';
import { useEntryStatus } from '../time/useEntryStatus';

const FLAG_STYLES = {
    open: { icon: 'play', tone: 'green' },
    longDay: { icon: 'alert-triangle', tone: 'red' },
    noBreak: { icon: 'coffee', tone: 'amber' },
    offline: { icon: 'wifi-off', tone: 'gray' },
};

function OpenEntryLine({ entry }) {
    const { formatDateTime } = useFormatters();
    const { data: project } = useProject(entry.projectId);
    return (
        <IconText icon="map-pin" color={tones.green.text} numberOfLines={2}>
            {joinDetails([project?.name, formatDateTime(entry.clockIn)])}
        </IconText>
    );
}

/** Opens the person's week that holds `date`. */
export function TeamMemberCard({ member, date }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDuration, formatHoursMinutes } = useFormatters();
    const { openEntry, totals } = member;
    const user = localizeUser(t, member.user);
    const isOverdue = useEntryStatus(openEntry) === 'overdue';
    const flags = isOverdue ? member.flags.filter((flag) => flag !== 'open') : member.flags;
    return (
        <Card onPress={() => navigation.navigate('UserWeek', { userId: user.id, date })} style={styles.card}>
            <View style={styles.row}>
                <Avatar user={user} size={44} />
                <View style={styles.text}>
                    <AppText variant="cardTitle" numberOfLines={1}>
                        {user.displayName}
                    </AppText>
                    {openEntry && <OpenEntryLine entry={openEntry} />}
                    {totals.absenceMinutes > 0 && (
                        <IconText icon="sun">
                            {t('team.absence', { duration: formatDuration(totals.absenceMinutes) })}
                        </IconText>
                    )}
                </View>
                <AppText variant="heading">{formatHoursMinutes(totals.workMinutes)}</AppText>
            </View>
            {(isOverdue || flags.length > 0) && (
                <View style={styles.flags}>
                    {isOverdue && <EntryStatusChip status="overdue" />}
                    {flags.map((flag) => (
                        <Chip key={flag} label={t(`team.flags.${flag}`)} {...FLAG_STYLES[flag]} />
                    ))}
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    text: { flex: 1 },
    flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
