import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { discardRefusedEntry } from '../../hooks/clockWrites';
import { useAction } from '../../hooks/useAction';
import { useRefusedEntries } from '../../hooks/useTimeEntries';
import { useWorkspace } from '../../hooks/useWorkspace';
import { useRefusalText } from '../sync/useRefusalText';

/** Says why the server refused the entry's clock-in, and offers a request for its hours. */
export function RefusedEntryActions({ entry, onDiscarded }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const workspace = useWorkspace();
    const { code, details } = entry.refusal;
    const reason = useRefusalText(entry.refusal);
    const isRequested = useRefusedEntries().data?.find(({ id }) => id === entry.id)?.isRequested;
    const [isConfirming, setIsConfirming] = useState(false);
    const discard = useAction(async () => {
        await discardRefusedEntry(workspace, entry.id);
        onDiscarded?.();
    });

    function openRequestForm() {
        navigation.navigate('TimeRequest', {
            type: 'missing',
            refusedEntryId: entry.id,
            projectId: entry.projectId,
            proposedStart: entry.clockIn,
            proposedEnd: entry.clockOut,
            proposedBreaks: entry.breaks,
        });
    }

    return (
        <>
            <Banner message={code === 'outside_geofence' ? t('clock.refused.outsideGeofence', details) : reason} />
            <AppText secondary>{isRequested ? t('clock.refused.requested') : t('clock.refused.hint')}</AppText>
            <ButtonRow>
                <Button variant="secondary" label={t('common.discard')} onPress={() => setIsConfirming(true)} />
                {!isRequested && <Button label={t('clock.refused.request')} onPress={openRequestForm} />}
            </ButtonRow>
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('clock.refused.discardTitle')}
                    message={isRequested ? t('clock.refused.discardRequested') : t('sync.discard.message')}
                    confirmLabel={t('sync.discard.confirm')}
                    isBusy={discard.isPending}
                    onConfirm={discard.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
