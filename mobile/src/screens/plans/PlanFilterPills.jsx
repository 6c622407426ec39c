import { EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { DEFECT_STATUSES } from '@chalkline/domain/defects';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { PillRow } from '../../components/PillRow';
import { useWorkspace } from '../../hooks/useWorkspace';

export const UNCLOSED_STATUSES = DEFECT_STATUSES.filter((status) => status !== 'closed');

/** Three quick filters. A further pill shows and clears the criteria that only the defect list can set. */
export function PlanFilterPills({ filter, onChange }) {
    const { t } = useTranslation();
    const { userId } = useWorkspace();
    const quickValues = { statuses: UNCLOSED_STATUSES, responsibleIds: [userId], isOverdue: true };
    const hasValueOf = (values, field) => JSON.stringify(filter[field]) === JSON.stringify(values[field]);
    const listFields = Object.keys(EMPTY_DEFECT_FILTER).filter(
        (field) => !hasValueOf(EMPTY_DEFECT_FILTER, field) && !hasValueOf(quickValues, field),
    );

    function copyFields(values, fields) {
        onChange({ ...filter, ...Object.fromEntries(fields.map((field) => [field, values[field]])) });
    }

    return (
        <PillRow>
            {listFields.length > 0 && (
                <Pill
                    isSelected
                    icon="x"
                    label={t('plans.filters.list')}
                    onPress={() => copyFields(EMPTY_DEFECT_FILTER, listFields)}
                />
            )}
            {Object.keys(quickValues).map((field) => {
                const isSelected = hasValueOf(quickValues, field);
                return (
                    <Pill
                        key={field}
                        label={t(`plans.filters.${field}`)}
                        isSelected={isSelected}
                        onPress={() => copyFields(isSelected ? EMPTY_DEFECT_FILTER : quickValues, [field])}
                    />
                );
            })}
        </PillRow>
    );
}
