import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { ListRow } from '../../components/ListRow';
import { useUsers } from '../../hooks/useUsers';
import { summarizeNames } from '../../utils/text';
import { MemberSheet } from '../projects/MemberSheet';

export function ResponsibleRow({ control, project }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    const [isOpen, setIsOpen] = useState(false);
    const label = t('defects.fields.responsibleIds');
    return (
        <FormField control={control} name="responsibleIds" messages={{ required: t('defectForm.responsibleRequired') }}>
            {({ value, onChange }) => (
                <>
                    <ListRow
                        icon="users"
                        title={
                            summarizeNames(users.filter(({ id }) => value.includes(id))) ||
                            t('defectForm.chooseResponsible')
                        }
                        subtitle={label}
                        isPlaceholder={value.length === 0}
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
            )}
        </FormField>
    );
}
