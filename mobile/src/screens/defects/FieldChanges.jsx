import { excludeIds } from '@chalkline/domain/changes';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { useFormatters } from '../../hooks/useFormatters';
import { useUserLookup } from '../../hooks/useUsers';
import { joinDetails } from '../../utils/text';

function describePhotoChange(t, { from, to }) {
    const addedCount = excludeIds(to, from).length;
    const removedCount = excludeIds(from, to).length;
    const description = joinDetails([
        addedCount > 0 && t('defects.changes.photosAdded', { count: addedCount }),
        removedCount > 0 && t('defects.changes.photosRemoved', { count: removedCount }),
    ]);
    return description || t('defects.changes.photosReordered');
}

function describePinChange(t, { from, to }) {
    if (!to) {
        return t('defects.changes.pinRemoved');
    }
    return from ? t('defects.changes.pinMoved') : t('defects.changes.pinSet');
}

/** One line for each of an event's `changes`, as in "Priority: Low → High". */
export function FieldChanges({ changes }) {
    const { t } = useTranslation();
    const { formatDate } = useFormatters();
    const getUser = useUserLookup();
    const valueFormatters = {
        priority: (priority) => t(`defects.priority.${priority}`),
        dueDate: formatDate,
        responsibleIds: (ids) => ids.map((id) => getUser(id).displayName).join(', '),
    };

    function describeChange(field, change) {
        if (field === 'photoIds') {
            return describePhotoChange(t, change);
        }
        if (field === 'pin') {
            return describePinChange(t, change);
        }
        const formatValue = valueFormatters[field] ?? String;
        const [from, to] = [change.from, change.to].map((value) =>
            value ? formatValue(value) : t('defects.changes.noValue'),
        );
        return t('defects.changes.field', { field: t(`defects.fields.${field}`), from, to });
    }

    return Object.entries(changes).map(([field, change]) => (
        <AppText key={field} variant="control" secondary>
            {describeChange(field, change)}
        </AppText>
    ));
}
