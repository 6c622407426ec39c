import { planNameSchema } from '@chalkline/domain/plans';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/form/TextField';
import { useAction } from '../../hooks/useAction';
import { usePlanWrites } from '../../hooks/usePlans';
import { useSchemaForm } from '../../hooks/useSchemaForm';

export function RenamePlanSheet({ plan, onClose }) {
    const { t } = useTranslation();
    const { renamePlan } = usePlanWrites();
    const { control, handleSubmit } = useSchemaForm(planNameSchema, { name: plan.name });
    const save = useAction(
        handleSubmit(async ({ name }) => {
            await renamePlan(plan, name);
            onClose();
        }),
    );

    return (
        <ConfirmSheet
            title={t('plans.rename')}
            confirmLabel={t('common.save')}
            isBusy={save.isPending}
            onConfirm={save.run}
            onClose={onClose}
        >
            <TextField
                control={control}
                name="name"
                label={t('plans.name')}
                returnKeyType="done"
                onSubmitEditing={() => save.run()}
            />
        </ConfirmSheet>
    );
}
