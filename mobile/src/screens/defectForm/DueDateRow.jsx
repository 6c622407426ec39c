import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { DueDateSheet } from './DueDateSheet';

export function DueDateRow({ control }) {
    const { t } = useTranslation();
    const { formatRelativeDate } = useFormatters();
    const { value, onChange } = useController({ control, name: 'dueDate' }).field;
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <ListRow
                icon="calendar"
                title={value ? formatRelativeDate(value) : t('defectForm.addDueDate')}
                subtitle={value && t('defects.fields.dueDate')}
                isPlaceholder={!value}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && <DueDateSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
        </>
    );
}
