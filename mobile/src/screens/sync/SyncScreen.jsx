import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { FailedChangeCard } from './FailedChangeCard';
import { useSyncSummary } from './useSyncSummary';
import { WaitingChangeCard } from './WaitingChangeCard';

function SummaryCard() {
    const { t } = useTranslation();
    const { icon, tone, title, message, lastSyncText } = useSyncSummary();
    const syncNow = useAction(useWorkspace().sync.syncNow);
    return (
        <Card lead>
            <View style={styles.summary}>
                <IconTile icon={icon} tone={tone} size={64} round />
                <AppText variant="heading" centered style={styles.summaryTitle}>
                    {title}
                </AppText>
                <AppText secondary centered>
                    {message}
                </AppText>
                <AppText secondary centered>
                    {lastSyncText}
                </AppText>
            </View>
            <Button
                icon="refresh-cw"
                label={t('sync.syncNow')}
                isBusy={syncNow.isPending}
                onPress={() => syncNow.run()}
            />
        </Card>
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
                header={<SummaryCard />}
                renderItem={renderChange}
                ListEmptyComponent={null}
            />
        </Screen>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md },
    summary: { alignItems: 'center', paddingTop: spacing.xs },
    summaryTitle: { marginTop: 10 },
});
