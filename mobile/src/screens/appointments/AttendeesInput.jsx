import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectBox } from '../../components/SelectBox';
import { useUsers } from '../../hooks/useUsers';
import { summarizeNames } from '../../utils/text';
import { MemberSheet } from '../projects/MemberSheet';

export function AttendeesInput({ label, project, value, onChange }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    const [isOpen, setIsOpen] = useState(false);
    return (
        <>
            <SelectBox
                label={label}
                icon="users"
                text={summarizeNames(users.filter(({ id }) => value.includes(id))) || t('appointments.everyone')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <MemberSheet
                    title={label}
                    project={project}
                    selectedIds={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
