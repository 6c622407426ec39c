import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Shimmer, SkeletonBlock } from '../../components/Skeleton';
import { SyncCaption } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useClockState } from '../../hooks/useClock';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenEntry, useRefusedEntries } from '../../hooks/useTimeEntries';
import { useSyncState } from '../../hooks/useWorkspace';
import { describeError } from '../../i18n/errorText';
import { NetDuration } from '../time/NetDuration';
import { useEntryStatus } from '../time/useEntryStatus';
import { OpenEntryCaption, OpenEntryChip } from './OpenEntryLabels';
import { RoundButton } from './RoundButton';
import { useWorkday } from './useWorkday';

const WIDE_SCREEN_WIDTH = 390;

// "10 Std. 55 Min." fits beside the button in the display size only on a wide screen.
function useDurationProps() {
    const variant = useWindowDimensions().width < WIDE_SCREEN_WIDTH ? 'title' : 'display';
    return { variant, numberOfLines: 1, adjustsFontSizeToFit: true, style: styles.duration };
}

function ClockedOutState({ durationProps }) {
    const { t } = useTranslation();
    const { formatDuration } = useFormatters();
    const { workMinutes } = useWorkday();
    const isLocating = useClockState((state) => state.isLocating);
    return (
        <>
            <Chip icon="log-out" tone="gray" label={t('clock.clockedOut')} />
            <AppText {...durationProps}>{formatDuration(workMinutes)}</AppText>
            <AppText variant="caption" secondary>
                {isLocating ? t('clock.locating') : t('clock.workedToday')}
            </AppText>
        </>
    );
}

function ClockState({ entry, status }) {
    const { formatDuration } = useFormatters();
    const durationProps = useDurationProps();
    const hasSynced = useSyncState((state) => state.lastSyncAt !== null);
    if (entry === null && hasSynced) {
        return <ClockedOutState durationProps={durationProps} />;
    }
    if (!entry) {
        return (
            <Shimmer>
                <SkeletonBlock width={120} height={18} />
                <SkeletonBlock width={160} height={28} />
                <SkeletonBlock width={80} />
            </Shimmer>
        );
    }
    return (
        <>
            <OpenEntryChip entry={entry} status={status} />
            <NetDuration entry={entry} formatMinutes={formatDuration} {...durationProps} />
            <OpenEntryCaption entry={entry} status={status} />
            {Boolean(entry.syncState) && <SyncCaption syncState={entry.syncState} />}
        </>
    );
}

/** The clock's state on Home, with whatever needs the user's attention. */
export function ClockCard() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: entry } = useOpenEntry();
    const status = useEntryStatus(entry);
    const refusedEntry = useRefusedEntries().data?.find(({ isRequested }) => !isRequested);
    // Set here only if the user left the Clock screen before the location check ended.
    const refusal = useClockState((state) => state.refusal);
    const openClock = () => navigation.navigate('Clock');
    return (
        <Card lead>
            <View style={styles.row}>
                <View style={styles.state}>
                    <ClockState entry={entry} status={status} />
                </View>
                <RoundButton size="small" icon="clock" label={t('clock.button')} onPress={openClock} />
            </View>
            {refusal && <Banner message={describeError(t, refusal.error)} />}
            {status === 'overdue' && (
                <Banner
                    tone="orange"
                    icon="alert-triangle"
                    message={t('clock.overdue.notice')}
                    actionLabel={t('clock.overdue.action')}
                    onAction={openClock}
                />
            )}
            {refusedEntry && (
                <Banner
                    message={t('clock.refused.notice')}
                    actionLabel={t('clock.refused.action')}
                    onAction={() => navigation.navigate('TimeEntry', { entryId: refusedEntry.id })}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    state: { flex: 1, alignItems: 'flex-start' },
    duration: { marginTop: spacing.xs },
});
