import { countFilterCriteria, EMPTY_DEFECT_FILTER } from '@chalkline/domain/defectFilters';
import { DEFECT_PRIORITIES, DEFECT_STATUSES } from '@chalkline/domain/defects';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { useUsers } from '../../hooks/useUsers';
import { PRIORITY_STYLES, STATUS_STYLES } from './defectStyles';
import { PillGroup } from './PillGroup';

/** `options` holds the `trades` and `responsibleIds` to offer. Each tap calls `onChange` with the new filter. */
export function DefectFilterSheet({ options, filter, onChange, onClose }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    // A selected value stays listed when its last defect changes, so that it can be deselected.
    const trades = [...new Set([...options.trades, ...filter.trades])];
    const responsibleIds = new Set([...options.responsibleIds, ...filter.responsibleIds]);
    const criteriaCount = countFilterCriteria(filter);
    const resetCriteria = () => onChange({ ...EMPTY_DEFECT_FILTER, searchText: filter.searchText });
    const bindField = (field) => ({
        values: filter[field],
        onChange: (values) => onChange({ ...filter, [field]: values }),
    });

    return (
        <Sheet title={t('defects.filter.title')} closeLabel={t('common.done')} onClose={onClose}>
            {criteriaCount > 0 ? (
                <SectionHeader
                    title={t('defects.filter.activeCount', { count: criteriaCount })}
                    actionLabel={t('defects.filter.reset')}
                    onAction={resetCriteria}
                />
            ) : (
                <SectionHeader title={t('defects.filter.allDefects')} />
            )}
            <PillGroup
                title={t('defects.filter.status')}
                options={DEFECT_STATUSES.map((value) => ({
                    value,
                    label: t(`defects.status.${value}`),
                    icon: STATUS_STYLES[value].icon,
                }))}
                {...bindField('statuses')}
            />
            <PillGroup
                title={t('defects.fields.priority')}
                options={DEFECT_PRIORITIES.map((value) => ({
                    value,
                    label: t(`defects.priority.${value}`),
                    icon: PRIORITY_STYLES[value].icon,
                }))}
                {...bindField('priorities')}
            />
            <PillGroup
                title={t('defects.fields.dueDate')}
                options={[{ value: 'overdue', label: t('defects.filter.overdue'), icon: 'calendar' }]}
                values={filter.isOverdue ? ['overdue'] : []}
                onChange={(values) => onChange({ ...filter, isOverdue: values.includes('overdue') })}
            />
            <PillGroup
                title={t('defects.fields.responsibleIds')}
                options={users
                    .filter(({ id }) => responsibleIds.has(id))
                    .map((user) => ({ value: user.id, label: user.displayName }))}
                {...bindField('responsibleIds')}
            />
            <PillGroup
                title={t('defects.fields.trade')}
                options={trades.map((trade) => ({ value: trade, label: trade }))}
                {...bindField('trades')}
            />
        </Sheet>
    );
}
