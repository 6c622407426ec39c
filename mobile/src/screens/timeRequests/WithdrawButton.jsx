import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { withdrawTimeRequests } from '../../hooks/timeRequestWrites';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';

export function WithdrawButton({ requests, variant = 'danger' }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const workspace = useWorkspace();
    const [isConfirming, setIsConfirming] = useState(false);
    const withdraw = useAction(async () => {
        await withdrawTimeRequests(workspace, requests);
        setIsConfirming(false);
        showSuccess(t('timeRequests.withdrawal.done'));
        navigation.goBack();
    });
    return (
        <>
            <Button
                variant={variant}
                icon="corner-up-left"
                label={t('timeRequests.withdrawal.action')}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('timeRequests.withdrawal.title')}
                    message={t('timeRequests.withdrawal.message', { count: requests.length })}
                    confirmLabel={t('timeRequests.withdrawal.confirm')}
                    isBusy={withdraw.isPending}
                    onConfirm={withdraw.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
