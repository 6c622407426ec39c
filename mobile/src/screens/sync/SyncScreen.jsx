import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { FailedChangeCard, WaitingChangeRow } from './UnsentChange';
import { useSyncSummary } from './useSyncSummary';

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

export function SyncScreen() {
    const { t } = useTranslation();
    const changes = useSyncState((state) => state.unsentChanges);
    const failedChanges = changes.filter((change) => change.error);
    const waitingChanges = changes.filter((change) => !change.error);
    return (
        <Screen>
            <Header title={t('sync.title')} overlap={LEAD_CARD_OVERLAP} />
            <ScrollContent overlapsHeader>
                <SummaryCard />
                {failedChanges.length > 0 && <SectionHeader title={t('sync.needsAttention')} />}
                {failedChanges.map((change) => (
                    <FailedChangeCard key={change.id} change={change} />
                ))}
                {waitingChanges.length > 0 && (
                    <>
                        <SectionHeader title={t('sync.waiting')} />
                        <RowGroup>
                            {waitingChanges.map((change) => (
                                <WaitingChangeRow key={change.id} change={change} />
                            ))}
                        </RowGroup>
                    </>
                )}
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    summary: { alignItems: 'center', paddingTop: spacing.xs },
    summaryTitle: { marginTop: 10 },
});
