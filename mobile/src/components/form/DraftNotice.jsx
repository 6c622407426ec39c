import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { Banner } from '../Banner';
import { ConfirmSheet } from '../ConfirmSheet';

export function DraftNotice({ onDiscard }) {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const discard = useAction(onDiscard);
    return (
        <>
            <Banner
                tone="blue"
                icon="rotate-ccw"
                message={t('defectForm.draft.restored')}
                actionLabel={t('common.discard')}
                onAction={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('defectForm.draft.discardTitle')}
                    message={t('defectForm.draft.discardMessage')}
                    confirmLabel={t('common.discard')}
                    isBusy={discard.isPending}
                    onConfirm={discard.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
