import { listDailyTotals, sumEntries } from '@chalkline/domain/timeTotals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconText } from '../../components/IconText';
import { colors, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization, useSyncState } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { PeriodStepper } from './PeriodStepper';
import { useCountedEntries } from './useCountedEntries';
import { useDayFormatter } from './useDayFormatter';

const MAX_BAR_HEIGHT = 66;
const MIN_SCALE_MINUTES = 8 * 60;

function DayBar({ day: { date, workMinutes, absenceMinutes, isRunning }, scaleMinutes }) {
    const { t } = useTranslation();
    const { formatDuration, formatHoursMinutes, getToday } = useFormatters();
    const formatDay = useDayFormatter();
    const getHeight = (minutes) => (minutes / scaleMinutes) * MAX_BAR_HEIGHT;
    const isToday = date === getToday();
    const label = joinDetails([
        formatDay(date, 'fullDate'),
        formatDuration(workMinutes),
        absenceMinutes > 0 && t('time.week.absence', { duration: formatDuration(absenceMinutes) }),
    ]);
    return (
        <View accessible role="img" aria-label={label} style={styles.day}>
            {workMinutes + absenceMinutes > 0 && (
                <AppText
                    variant="caption"
                    color={workMinutes > 0 ? colors.secondaryText : tones.violet.text}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {formatHoursMinutes(workMinutes || absenceMinutes)}
                </AppText>
            )}
            {workMinutes > 0 && (
                <View
                    style={[styles.bar, isRunning ? styles.running : styles.work, { height: getHeight(workMinutes) }]}
                />
            )}
            {absenceMinutes > 0 && <View style={[styles.bar, styles.absence, { height: getHeight(absenceMinutes) }]} />}
            {workMinutes + absenceMinutes === 0 && <View style={styles.bar} />}
            <AppText variant={isToday ? 'chip' : 'caption'} secondary={!isToday} numberOfLines={1} adjustsFontSizeToFit>
                {formatDay(date, 'weekday')}
            </AppText>
        </View>
    );
}

/** The week's net total above a bar for each day. `entries` is undefined while they load. */
export function WeekSummary({ week, entries, hasError, onChange }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatDuration } = useFormatters();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    const { countedEntries, now } = useCountedEntries(entries);
    const { workMinutes, absenceMinutes } = sumEntries(countedEntries, now);
    const days = listDailyTotals(countedEntries, week, { now, timeZone });
    const scaleMinutes = Math.max(MIN_SCALE_MINUTES, ...days.map((day) => day.workMinutes + day.absenceMinutes));
    return (
        <Card lead style={styles.card}>
            <PeriodStepper
                period={week}
                title={entries && hasSynced ? formatDuration(workMinutes) : null}
                onChange={onChange}
            />
            {!hasError && entries?.length !== 0 && (
                <View style={styles.days}>
                    {days.map((day) => (
                        <DayBar key={day.date} day={day} scaleMinutes={scaleMinutes} />
                    ))}
                </View>
            )}
            {absenceMinutes > 0 && (
                <IconText icon="sun" variant="chip" color={tones.violet.text} numberOfLines={2} style={styles.note}>
                    {t('time.week.absence', { duration: formatDuration(absenceMinutes) })}
                </IconText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    days: { minHeight: MAX_BAR_HEIGHT + 42, flexDirection: 'row', alignItems: 'flex-end' },
    day: { flex: 1, alignItems: 'center', gap: 2 },
    bar: { width: 22, minHeight: 4, borderRadius: 7, backgroundColor: colors.divider },
    work: { backgroundColor: colors.action },
    running: { backgroundColor: colors.progress },
    absence: { borderWidth: 1.5, borderColor: tones.violet.text, backgroundColor: tones.violet.fill },
    note: { alignSelf: 'center' },
});
