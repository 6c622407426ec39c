import { getEntryDurations, sumEntries } from '@chalkline/domain/timeTotals';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconText } from '../../components/IconText';
import { radii, spacing, tones } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/text';
import { useEntryTexts } from '../time/useEntryTexts';
import { useRequestTexts } from './useRequestTexts';

function TimeBox({ tone, label, text, note }) {
    return (
        <View accessible style={[styles.box, { backgroundColor: tone.fill }]}>
            <AppText variant="caption" color={tone.text}>
                {label}
            </AppText>
            <AppText variant="cardTitle" color={tone.text}>
                {text}
            </AppText>
            {Boolean(note) && (
                <AppText variant="caption" color={tone.text}>
                    {note}
                </AppText>
            )}
        </View>
    );
}

function RecordedBox({ group: { requests, correctedEntry } }) {
    const { t } = useTranslation();
    const [{ status, projectId, previousStart, previousEnd }] = requests;
    // While a request is pending, another correction can change its entry.
    const currentEntry = status === 'pending' ? correctedEntry : null;
    const { timeText } = useEntryTexts(currentEntry ?? { projectId, clockIn: previousStart, clockOut: previousEnd });
    return <TimeBox tone={tones.gray} label={t('timeRequests.recorded')} text={timeText} />;
}

/** Returns the net minutes that approving `group` adds, or 0 if that is unknown or already decided. */
function countAddedMinutes({ requests, proposedEntries, correctedEntry }) {
    const [{ type, status }] = requests;
    if (status !== 'pending' || (type === 'correction' && !correctedEntry?.clockOut)) {
        return 0;
    }
    const recordedMinutes = correctedEntry ? getEntryDurations(correctedEntry).netMinutes : 0;
    return getEntryDurations(proposedEntries[0]).netMinutes - recordedMinutes;
}

function RequestedBox({ group }) {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const { timeText } = useRequestTexts(group);
    const minutes = countAddedMinutes(group);
    const difference = minutes !== 0 && `${minutes > 0 ? '+' : '−'}${formatDuration(Math.abs(minutes))}`;
    const tone = group.requests[0].status === 'rejected' ? tones.gray : tones.green;
    return <TimeBox tone={tone} label={joinDetails([t('timeRequests.requested'), difference])} text={timeText} />;
}

function AbsenceBox({ group }) {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const { title, dateText, dayCountText, timeText } = useRequestTexts(group);
    const { absenceMinutes } = sumEntries(group.proposedEntries);
    return (
        <TimeBox
            tone={tones.violet}
            label={joinDetails([title, dayCountText, formatDuration(absenceMinutes)])}
            text={dateText}
            note={dayCountText ? t('timeRequests.dailyTimes', { times: timeText }) : timeText}
        />
    );
}

function WorkSummary({ entry }) {
    const { t } = useTranslation();
    const { formatDuration, formatTimeRange } = useFormatters();
    const { breakMinutes, netMinutes } = getEntryDurations(entry);
    const breakText = joinDetails([
        t('time.breakDuration', { duration: formatDuration(breakMinutes) }),
        entry.breaks.map(({ startsAt, endsAt }) => formatTimeRange(startsAt, endsAt)).join(', '),
    ]);
    return (
        <View>
            <IconText icon="coffee" numberOfLines={3}>
                {breakMinutes > 0 ? breakText : t('time.entry.noBreak')}
            </IconText>
            <IconText icon="clock">{t('time.entry.total.work', { duration: formatDuration(netMinutes) })}</IconText>
        </View>
    );
}

/** The recorded and the requested times side by side, or the days of an absence. A missing entry adds its breaks. */
export function RequestTimes({ group }) {
    const { t } = useTranslation();
    const [{ type }] = group.requests;
    if (type === 'absence') {
        return <AbsenceBox group={group} />;
    }
    return (
        <View style={styles.column}>
            <View style={styles.row}>
                {type === 'correction' ? (
                    <RecordedBox group={group} />
                ) : (
                    <TimeBox
                        tone={tones.gray}
                        label={t('timeRequests.recorded')}
                        text={t('timeRequests.nothingRecorded')}
                    />
                )}
                <Icon name="arrow-right" size={16} style={styles.arrow} />
                <RequestedBox group={group} />
            </View>
            {type === 'missing' && <WorkSummary entry={group.proposedEntries[0]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: 6 },
    box: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'space-between',
        paddingHorizontal: 10,
        paddingVertical: spacing.sm,
        borderRadius: radii.input,
    },
    arrow: { alignSelf: 'center' },
});
