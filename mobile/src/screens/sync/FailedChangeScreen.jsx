import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { ChangeDetails } from './ChangeDetails';
import { splitChange } from './splitChange';
import { useRefusalText } from './useRefusalText';

function ChangeContent({ change }) {
    const { t } = useTranslation();
    const reason = useRefusalText(change.error);
    const { failedChange, dependentChanges } = splitChange(change);
    return (
        <RecordList
            query={{ data: dependentChanges }}
            header={
                <>
                    <Banner message={reason} />
                    <ChangeDetails change={failedChange} />
                    {dependentChanges.length > 0 && <SectionHeader title={t('sync.dependents')} />}
                </>
            }
            renderItem={(dependentChange) => <ChangeDetails change={dependentChange} />}
            ListEmptyComponent={null}
        />
    );
}

function ChangeActions({ change }) {
    const { t } = useTranslation();
    const { retryChanges, discardChange } = useWorkspace();
    const [isConfirming, setIsConfirming] = useState(false);
    const dependentCount = splitChange(change).dependentChanges.length;
    const retry = useAction(() => retryChanges([change]));
    const discard = useAction(() => discardChange(change));
    return (
        <>
            <BottomBar>
                <Button
                    variant="danger"

                    label={t('common.discard')}
                    onPress={() => setIsConfirming(true)}
                />
                <Button icon="refresh-cw" label={t('common.retry')} onPress={retry.run} />
            </BottomBar>
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('sync.discard.title')}
                    message={t('sync.discard.message')}
                    confirmLabel={t('sync.discard.confirm')}
                    onConfirm={discard.run}
                    onClose={() => setIsConfirming(false)}
                >
                    {dependentCount > 0 && (
                        <Banner
                            tone="amber"
                            icon="alert-triangle"
                            message={t('sync.discard.dependents', { count: dependentCount })}
                        />
                    )}
                </ConfirmSheet>
            )}
        </>
    );
}

/** Shows what a failed change holds, even when its project has left the phone. */
export function FailedChangeScreen({ route, navigation }) {
    const { t } = useTranslation();
    const change = useSyncState((state) => state.unsentChanges.find(({ id }) => id === route.params.changeId));
    const isFocused = useIsFocused();
    const isResolved = !change;

    // A change can also resolve while its record is open above this screen.
    useEffect(() => {
        if (isResolved && isFocused) {
            navigation.popTo('Sync');
        }
    }, [isResolved, isFocused, navigation]);

    return (
        <Screen>
            <Header title={t('sync.state.failed')} />
            {change && <ChangeContent change={change} />}
            {change && <ChangeActions change={change} />}
        </Screen>
    );
}
