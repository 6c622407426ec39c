import { getEntryDurations } from '@chalkline/domain/timeTotals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { SyncCaption } from '../../components/SyncState';
import { radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { EntryStatusChip } from './EntryStatusChip';
import { NetDuration } from './NetDuration';
import { useDayFormatter } from './useDayFormatter';
import { isCountedStatus, useEntryStatus } from './useEntryStatus';
import { useEntryTexts } from './useEntryTexts';

function DayTile({ date, tone }) {
    const formatDay = useDayFormatter();
    return (
        <View style={[styles.tile, { backgroundColor: tone.fill }]}>
            <AppText variant="caption" color={tone.text}>
                {formatDay(date, 'weekday')}
            </AppText>
            <AppText variant="cardTitle" color={tone.text}>
                {formatDay(date, 'day')}
            </AppText>
        </View>
    );
}

export function EntryCard({ entry, hasPendingRequest = false }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDuration, formatHoursMinutes } = useFormatters();
    const { title, timeText, date } = useEntryTexts(entry);
    const status = useEntryStatus(entry);
    const { breakMinutes } = getEntryDurations(entry);
    const breakText = breakMinutes > 0 && t('time.breakDuration', { duration: formatDuration(breakMinutes) });
    return (
        <Card onPress={() => navigation.navigate('TimeEntry', { entryId: entry.id })} style={styles.card}>
            <DayTile date={date} tone={status === 'absence' ? tones.violet : tones.blue} />
            <View style={styles.text}>
                <AppText variant="cardTitle" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" secondary>
                    {joinDetails([timeText, breakText])}
                </AppText>
                {Boolean(entry.syncState) && status !== 'refused' && <SyncCaption syncState={entry.syncState} />}
                {(status !== 'closed' || hasPendingRequest) && (
                    <View style={styles.chips}>
                        <EntryStatusChip status={status} />
                        {hasPendingRequest && <Chip icon="clock" tone="amber" label={t('time.correctionPending')} />}
                    </View>
                )}
            </View>
            {isCountedStatus(status) ? (
                <NetDuration entry={entry} formatMinutes={formatHoursMinutes} variant="heading" />
            ) : (
                <Icon name="chevron-right" />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
    tile: { minWidth: 44, alignItems: 'center', padding: spacing.xs, borderRadius: radii.input },
    text: { flex: 1 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
