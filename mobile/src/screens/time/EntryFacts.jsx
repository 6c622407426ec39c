import { listTimeFlags } from '@chalkline/domain/timeFlags';
import { getEntryDurations } from '@chalkline/domain/timeTotals';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { useNowSelector } from '../../hooks/useNowSelector';
import { useOrganization } from '../../hooks/useWorkspace';

function BreaksRow({ entry }) {
    const { t } = useTranslation();
    const { formatDuration, formatTime, formatTimeRange } = useFormatters();
    const breakMinutes = useNowSelector((now) => getEntryDurations(entry, now).breakMinutes);
    if (entry.breaks.length === 0) {
        return <ListRow icon="coffee" tone="gray" title={t('time.entry.noBreak')} />;
    }
    const breakTexts = entry.breaks.map(({ startsAt, endsAt }) =>
        endsAt ? formatTimeRange(startsAt, endsAt) : t('time.since', { time: formatTime(startsAt) }),
    );
    return (
        <ListRow
            icon="coffee"
            tone="amber"
            title={t('time.breakDuration', { duration: formatDuration(breakMinutes) })}
            subtitle={breakTexts.join('\n')}
        />
    );
}

function SourceRow({ entry }) {
    const { t } = useTranslation();
    const { timeZone } = useOrganization();
    const { formatDateTime } = useFormatters();
    if (entry.source === 'request') {
        return <ListRow icon="check-square" title={t('time.entry.sources.request')} />;
    }
    const wasOffline = listTimeFlags([entry], { now: entry.clockIn, timeZone }).includes('offline');
    return (
        <ListRow
            icon="clock"
            title={t('time.entry.sources.clock')}
            subtitle={wasOffline && t('time.entry.recordedOffline', { time: formatDateTime(entry.receivedAt) })}
        />
    );
}

function DistanceRow({ entry: { inDistanceM, inAccuracyM } }) {
    const { t } = useTranslation();
    return (
        <ListRow
            icon="map-pin"
            tone="green"
            title={t('time.entry.distance', { distanceM: inDistanceM })}
            subtitle={
                inAccuracyM === null
                    ? t('time.entry.atClockIn')
                    : t('time.entry.accuracy', { accuracyM: Math.round(inAccuracyM) })
            }
        />
    );
}

export function EntryFacts({ entry }) {
    return (
        <RowGroup>
            {entry.kind === 'work' && <BreaksRow entry={entry} />}
            <SourceRow entry={entry} />
            {entry.inDistanceM !== null && <DistanceRow entry={entry} />}
        </RowGroup>
    );
}
