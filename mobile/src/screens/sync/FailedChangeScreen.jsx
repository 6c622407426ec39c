import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useAction } from '../../hooks/useAction';
import { useSyncState, useWorkspace } from '../../hooks/useWorkspace';
import { hasRecordScreen, openRecord } from '../../navigation/recordLinks';
import { useChangeDescription } from './useChangeDescription';
import { useRefusalText } from './useRefusalText';

function ChangeContent({ change }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { record, icon, title, timeText, texts, photos } = useChangeDescription(change);
    const reason = useRefusalText(change.error);
    const target = { collection: change.mainItem.collection, id: change.mainItem.docId };
    const canOpen = Boolean(record) && hasRecordScreen(target);
    return (
        <ScrollContent>
            <Banner message={reason} />
            <RowGroup>
                <ListRow
                    icon={icon}
                    title={title}
                    subtitle={timeText}
                    onPress={canOpen ? () => openRecord(navigation, target) : undefined}
                />
            </RowGroup>
            {texts.length + photos.length > 0 && (
                <Card>
                    <SectionHeader title={t('sync.content')} />
                    {texts.length > 0 && <AppText selectable>{texts.join('\n\n')}</AppText>}
                    {photos.length > 0 && <PhotoGrid photos={photos} />}
                </Card>
            )}
        </ScrollContent>
    );
}

function ChangeActions({ change }) {
    const { t } = useTranslation();
    const { retryChanges, discardChange } = useWorkspace();
    const [isConfirming, setIsConfirming] = useState(false);
    const retry = useAction(() => retryChanges([change]));
    const discard = useAction(() => discardChange(change));
    return (
        <>
            <BottomBar>
                <Button
                    variant="danger"
                    icon="trash-2"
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
                />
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
