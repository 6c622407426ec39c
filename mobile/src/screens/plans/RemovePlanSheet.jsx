import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { useAction } from '../../hooks/useAction';
import { usePlanWrites } from '../../hooks/usePlans';
import { showSuccess } from '../../utils/feedback';

export function RemovePlanSheet({ plan, pinCount, onClose }) {
    const { t } = useTranslation();
    const { removePlan } = usePlanWrites();
    const remove = useAction(async () => {
        await removePlan(plan);
        showSuccess(t('plans.remove.done'));
        onClose();
    });

    if (pinCount > 0) {
        return (
            <Sheet title={t('plans.remove.blockedTitle')} onClose={onClose}>
                <AppText secondary>{t('plans.remove.blockedMessage', { count: pinCount })}</AppText>
            </Sheet>
        );
    }
    return (
        <ConfirmSheet
            destructive
            title={t('plans.remove.title', { name: plan.name })}
            message={t('plans.remove.message')}
            confirmLabel={t('plans.remove.confirm')}
            isBusy={remove.isPending}
            onConfirm={remove.run}
            onClose={onClose}
        />
    );
}
