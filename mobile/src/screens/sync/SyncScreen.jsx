import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SummaryCard } from '../../components/SummaryCard';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { FailedChangeCard } from './FailedChangeCard';
import { useSyncNow } from './useSyncNow';
import { useSyncSummary } from './useSyncSummary';
import { WaitingChangeCard } from './WaitingChangeCard';

function SyncSummaryCard() {
    const { t } = useTranslation();
    const { icon, tone, title, message, lastSyncText } = useSyncSummary();
    const syncNow = useSyncNow();

    return (
        <SummaryCard icon={icon} tone={tone} title={title} message={`${message}\n${lastSyncText}`}>
            <Button
                icon="refresh-cw"
                label={t('sync.syncNow')}
                isBusy={syncNow.isPending}
                onPress={() => syncNow.run()}
            />
        </SummaryCard>
    );
}

function FailedHeading({ changes }) {
    const { t } = useTranslation();
    const { retryChanges } = useWorkspace();
    const retryAll = useAction(() => retryChanges(changes));
    return (
        <SectionHeader
            title={t('sync.needsAttention')}
            actionLabel={t('sync.retryAll')}
            onAction={changes.length > 1 ? retryAll.run : undefined}
        />
    );
}

export function SyncScreen() {
    const { t } = useTranslation();
    const changes = useSyncState((state) => state.unsentChanges);
    const failedChanges = changes.filter((change) => change.error);
    const waitingChanges = changes.filter((change) => !change.error);

    function renderChange(change) {
        return (
            <View style={styles.item}>
                {change === failedChanges[0] && <FailedHeading changes={failedChanges} />}
                {change === waitingChanges[0] && <SectionHeader title={t('sync.waiting')} />}
                {change.error ? <FailedChangeCard change={change} /> : <WaitingChangeCard change={change} />}
            </View>
        );
    }

    return (
        <Screen>
            <Header title={t('sync.title')} overlap={LEAD_CARD_OVERLAP} />
            <RecordList
                overlapsHeader
                query={{ data: [...failedChanges, ...waitingChanges] }}
                header={<SyncSummaryCard />}
                renderItem={renderChange}
                ListEmptyComponent={null}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md },
});
