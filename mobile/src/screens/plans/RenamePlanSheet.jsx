import { MAX_NAME_LENGTH } from '@chalkline/domain/limits';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '../../components/RenameSheet';
import { usePlanWrites } from '../../hooks/usePlans';

export function RenamePlanSheet({ plan, onClose }) {
    const { t } = useTranslation();
    const { renamePlan } = usePlanWrites();
    return (
        <RenameSheet
            title={t('plans.rename')}
            label={t('plans.name')}
            name={plan.name}
            maxLength={MAX_NAME_LENGTH}
            onSave={(name) => renamePlan(plan, name)}
            onClose={onClose}
        />
    );
}
