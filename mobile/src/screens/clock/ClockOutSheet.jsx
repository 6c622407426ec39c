import { getLocalDate } from '@chalkline/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { radii, spacing, tones } from '../../constants/theme';
import { useClockOut } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useOrganization } from '../../hooks/useWorkspace';
import { NetDuration } from '../time/NetDuration';
import { useEntryTexts } from '../time/useEntryTexts';
import { useWorkday } from './useWorkday';

function TotalTile({ label, minutes, tone }) {
    const { formatDuration } = useFormatters();
    return (
        <View accessible style={[styles.total, { backgroundColor: tone.fill }]}>
            <AppText variant="caption" color={tone.text}>
                {label}
            </AppText>
            <AppText variant="heading" color={tone.text}>
                {formatDuration(minutes)}
            </AppText>
        </View>
    );
}

function EntryRow({ entry }) {
    const { formatHoursMinutes } = useFormatters();
    const { title, timeText } = useEntryTexts(entry);
    return (
        <ListRow
            icon="layers"
            title={title}
            subtitle={timeText}
            trailing={<NetDuration entry={entry} formatMinutes={formatHoursMinutes} variant="cardTitle" />}
        />
    );
}

/** Confirms the clock-out of `entry` with a summary of the day that it counts on. */
export function ClockOutSheet({ entry, onClose }) {
    const { t } = useTranslation();
    const clockOut = useClockOut();
    const { entries, workMinutes, breakMinutes } = useWorkday(getLocalDate(entry.clockIn, useOrganization().timeZone));
    return (
        <ConfirmSheet
            title={t('clock.summary.title')}
            confirmLabel={t('clock.clockOutNow')}
            isBusy={clockOut.isPending}
            onConfirm={clockOut.run}
            onClose={onClose}
        >
            <View style={styles.totals}>
                <TotalTile label={t('clock.summary.worked')} minutes={workMinutes} tone={tones.green} />
                <TotalTile label={t('clock.summary.breaks')} minutes={breakMinutes} tone={tones.gray} />
            </View>
            <View>
                {[...entries].reverse().map((dayEntry) => (
                    <EntryRow key={dayEntry.id} entry={dayEntry} />
                ))}
            </View>
        </ConfirmSheet>
    );
}

const styles = StyleSheet.create({
    totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    total: { flexGrow: 1, padding: spacing.md, borderRadius: radii.input },
});
