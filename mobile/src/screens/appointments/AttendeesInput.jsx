import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleSheet } from '../../components/PeopleSheet';
import { SelectBox } from '../../components/SelectBox';
import { useUsers } from '../../hooks/useUsers';
import { summarizeNames } from '../../utils/text';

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
                <PeopleSheet
                    title={label}
                    // A former member stays listed while selected, so that they can be removed.
                    users={users.filter(
                        ({ id, active }) => value.includes(id) || (active && project.memberIds.includes(id)),
                    )}
                    selectedIds={value}
                    onChange={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
