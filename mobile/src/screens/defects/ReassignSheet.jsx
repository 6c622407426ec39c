import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { PeopleSheet } from '../../components/PeopleSheet';
import { useUsers } from '../../hooks/useUsers';

/** Chooses the new responsible users among the members of `projects`, then asks for confirmation. */
export function ReassignSheet({ projects, defectCount, isBusy, onConfirm, onClose }) {
    const { t } = useTranslation();
    const { data: users = [] } = useUsers();
    const [responsibleIds, setResponsibleIds] = useState([]);
    const [isConfirming, setIsConfirming] = useState(false);
    const members = users.filter(
        ({ id, active }) => active && projects.some((project) => project?.memberIds.includes(id)),
    );
    const names = users.filter(({ id }) => responsibleIds.includes(id)).map(({ displayName }) => displayName);

    if (isConfirming) {
        return (
            <ConfirmSheet
                title={t('defects.bulk.reassign.question', { count: defectCount })}
                message={t('defects.bulk.reassign.result', { names: names.join(', ') })}
                confirmLabel={t('defects.bulk.reassign.confirm')}
                isBusy={isBusy}
                onConfirm={() => onConfirm(responsibleIds)}
                onClose={onClose}
            />
        );
    }
    return (
        <PeopleSheet
            title={t('defects.bulk.reassign.title')}
            users={members}
            selectedIds={responsibleIds}
            onChange={setResponsibleIds}
            onClose={() => (responsibleIds.length > 0 ? setIsConfirming(true) : onClose())}
        />
    );
}
