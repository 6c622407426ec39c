import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useAction } from '../../hooks/useAction';

/** Calls `onDelete` after a confirmation. */
export function DeleteDraftButton({ templateName, onDelete, ...buttonProps }) {
    const { t } = useTranslation();
    const [isConfirming, setIsConfirming] = useState(false);
    const deleteDraft = useAction(async () => {
        await onDelete();
        setIsConfirming(false);
    });
    return (
        <>
            <IconButton
                icon="trash-2"
                label={t('forms.drafts.delete')}
                onPress={() => setIsConfirming(true)}
                {...buttonProps}
            />
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('forms.drafts.deleteTitle')}
                    message={t('forms.drafts.deleteMessage', { name: templateName })}
                    confirmLabel={t('common.delete')}
                    isBusy={deleteDraft.isPending}
                    onConfirm={deleteDraft.run}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
