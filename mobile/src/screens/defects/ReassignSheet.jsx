import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useUsers } from '../../hooks/useUsers';
import { PillGroup } from './PillGroup';

/** Chooses the new responsible users among the members of `projects`. Closing the sheet changes nothing. */
export function ReassignSheet({ projects, isBusy, onConfirm, onClose }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    const [responsibleIds, setResponsibleIds] = useState([]);
    const members = users.filter(
        ({ id, active }) => active && projects.some((project) => project?.memberIds.includes(id)),
    );
    return (
        <Sheet title={t('defects.bulk.reassign.title')} onClose={onClose}>
            <AppText secondary>{t('defects.bulk.reassign.message')}</AppText>
            <PillGroup
                title={t('defects.fields.responsibleIds')}
                options={members.map((user) => ({ value: user.id, label: user.displayName, icon: 'user' }))}
                values={responsibleIds}
                onChange={setResponsibleIds}
            />
            <Button
                label={t('defects.bulk.reassign.confirm')}
                disabled={responsibleIds.length === 0}
                isBusy={isBusy}
                onPress={() => onConfirm(responsibleIds)}
            />
        </Sheet>
    );
}
