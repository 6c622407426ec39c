import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAction } from '../../hooks/useAction';
import { usePlanWrites } from '../../hooks/usePlans';
import { showSuccess } from '../../utils/feedback';
import { DefectListSheet } from './DefectListSheet';

export function RemovePlanSheet({ plan, pinnedDefects, onClose }) {
    const { t } = useTranslation();
    const { removePlan } = usePlanWrites();
    const remove = useAction(async () => {
        await removePlan(plan);
        showSuccess(t('plans.remove.done'));
        onClose();
    });

    if (pinnedDefects.length > 0) {
        return (
            <DefectListSheet
                title={t('plans.remove.blockedTitle')}
                message={t('plans.remove.blockedMessage', { count: pinnedDefects.length })}
                defects={pinnedDefects}
                onClose={onClose}
            />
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
