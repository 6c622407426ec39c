import { canChangeTimeEntry } from '@chalkline/domain/permissions/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordGate } from '../../components/RecordGate';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncBanner } from '../../components/SyncState';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useTimeEntry } from '../../hooks/useTimeEntries';
import { useEntryRequests } from '../../hooks/useTimeRequests';
import { useUserLookup } from '../../hooks/useUsers';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { joinDetails } from '../../utils/text';
import { EntryCorrections } from './EntryCorrections';
import { EntryFacts } from './EntryFacts';
import { EntryStatusChip } from './EntryStatusChip';
import { NetDuration } from './NetDuration';
import { RefusedEntryActions } from './RefusedEntryActions';
import { isCountedStatus, useEntryStatus } from './useEntryStatus';
import { useEntryTexts } from './useEntryTexts';

function EntrySummary({ entry }) {
    const { t } = useTranslation();
    const { formatDate, formatDuration } = useFormatters();
    const { timeText, date } = useEntryTexts(entry);
    const status = useEntryStatus(entry);
    return (
        <Card lead style={styles.summary}>
            <AppText secondary>{formatDate(date, 'weekdayDayMonth')}</AppText>
            <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
                {timeText}
            </AppText>
            {isCountedStatus(status) ? (
                <NetDuration
                    entry={entry}
                    variant="rowTitle"
                    formatMinutes={(minutes) =>
                        t(`time.entry.total.${entry.kind}`, { duration: formatDuration(minutes) })
                    }
                />
            ) : (
                <AppText variant="rowTitle">{t('time.entry.notCounted')}</AppText>
            )}
            <EntryStatusChip status={status} />
        </Card>
    );
}

function EntryButton({ entry, pendingRequest }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (entry.clockOut === null) {
        const openClock = () => navigation.navigate('Clock', undefined, { pop: true });
        return <Button icon="clock" label={t('clock.open')} onPress={openClock} />;
    }
    if (pendingRequest) {
        const openRequest = () => navigation.navigate('TimeRequestDetail', { requestId: pendingRequest.id });
        return <Button variant="secondary" icon="eye" label={t('time.entry.viewRequest')} onPress={openRequest} />;
    }
    const openForm = () => navigation.navigate('TimeRequest', { type: 'correction', entryId: entry.id });
    return <Button icon="edit-3" label={t('time.entry.requestCorrection')} onPress={openForm} />;
}

function EntryDetail({ entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const getUser = useUserLookup();
    const isOwn = canChangeTimeEntry(useCurrentUser(), entry);
    const { title } = useEntryTexts(entry);
    const { data: requests = [] } = useEntryRequests([entry.id]);
    const corrections = requests.filter(({ type }) => type === 'correction');
    return (
        <Screen>
            <Header
                title={t('time.entry.title')}
                subtitle={joinDetails([!isOwn && getUser(entry.userId).displayName, title])}
                overlap={LEAD_CARD_OVERLAP}
            />
            <ScrollContent overlapsHeader>
                <EntrySummary entry={entry} />
                {entry.refusal ? (
                    <Card>
                        <RefusedEntryActions entry={entry} onDiscarded={() => navigation.goBack()} />
                    </Card>
                ) : (
                    <SyncBanner syncState={entry.syncState} />
                )}
                <EntryFacts entry={entry} />
                <EntryCorrections corrections={corrections} />
            </ScrollContent>
            {isOwn && !entry.refusal && (
                <BottomBar>
                    <EntryButton
                        entry={entry}
                        pendingRequest={corrections.find(({ status }) => status === 'pending')}
                    />
                </BottomBar>
            )}
        </Screen>
    );
}

export function TimeEntryScreen({ route }) {
    const { t } = useTranslation();
    const query = useTimeEntry(route.params.entryId);
    return (
        <RecordGate query={query} title={t('time.entry.title')}>
            {(entry) => <EntryDetail entry={entry} />}
        </RecordGate>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: spacing.xs },
});
