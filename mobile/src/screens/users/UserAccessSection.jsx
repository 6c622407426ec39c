import { canLeadProjects } from '@chalkline/domain/permissions/roles';
import { isLastAdmin } from '@chalkline/domain/permissions/users';
import { ROLES } from '@chalkline/domain/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { RowGroup } from '../../components/RowGroup';
import { useAction } from '../../hooks/useAction';
import { useProjects } from '../../hooks/useProjects';
import { useUsers } from '../../hooks/useUsers';
import { useUserWrites } from '../../hooks/useUserWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';

const ROLE_ICONS = { worker: 'tool', lead: 'clipboard', admin: 'shield' };

/** `action` is 'changeRole', 'disable' or 'enable', and selects the wording. */
function AccessChangeSheet({ user, action, changes, onClose }) {
    const { t } = useTranslation();
    const { updateUser } = useUserWrites();
    const { data: projects = [] } = useProjects();
    const isOwnAccount = useCurrentUser().id === user.id;
    const changedUser = { ...user, ...changes };
    const canStillLead = changedUser.active && canLeadProjects(changedUser);
    const ledProjectCount = projects.filter((project) => project.leadId === user.id).length;
    const textValues = {
        name: user.displayName,
        role: t(`common.roles.${changedUser.role}`),
        description: t(`users.roleDescriptions.${changedUser.role}`),
    };

    const save = useAction(async () => {
        await updateUser(user.id, changes);
        showSuccess(t('account.saved'));
        onClose();
    });

    return (
        <ConfirmSheet
            destructive={action === 'disable'}
            title={t(`users.${action}.title`, textValues)}
            message={t(`users.${action}.message`, textValues)}
            confirmLabel={t(`users.${action}.confirm`)}
            isBusy={save.isPending}
            onConfirm={save.run}
            onClose={onClose}
        >
            {ledProjectCount > 0 && !canStillLead && (
                <Banner
                    tone="amber"
                    icon="layers"
                    message={t(canLeadProjects(changedUser) ? 'users.needsNewLead' : 'users.losesProjects', {
                        count: ledProjectCount,
                    })}
                />
            )}
            {isOwnAccount && <Banner tone="amber" icon="alert-triangle" message={t('users.ownAccount')} />}
        </ConfirmSheet>
    );
}

export function UserAccessSection({ user }) {
    const { t } = useTranslation();
    const { data: users } = useUsers();
    const [isPickingRole, setIsPickingRole] = useState(false);
    const [pendingChange, setPendingChange] = useState(null);
    const toggleAction = user.active ? 'disable' : 'enable';

    const roleOptions = ROLES.map((role) => ({
        icon: ROLE_ICONS[role],
        title: t(`common.roles.${role}`),
        subtitle: t(`users.roleDescriptions.${role}`),
        isSelected: role === user.role,
        onPress: () => role !== user.role && setPendingChange({ action: 'changeRole', changes: { role } }),
    }));

    if (users && isLastAdmin(user, users)) {
        return <Banner tone="blue" icon="shield" message={t('errors.codes.last_admin')} />;
    }
    return (
        <>
            <RowGroup>
                <ListRow
                    icon={ROLE_ICONS[user.role]}
                    title={t('users.changeRole.action')}
                    subtitle={t(`common.roles.${user.role}`)}
                    onPress={() => setIsPickingRole(true)}
                />
                <ListRow
                    icon={user.active ? 'slash' : 'user-check'}
                    tone={user.active ? 'red' : 'green'}
                    title={t(`users.${toggleAction}.action`)}
                    onPress={() => setPendingChange({ action: toggleAction, changes: { active: !user.active } })}
                />
            </RowGroup>
            {isPickingRole && (
                <MenuSheet
                    title={t('users.fields.role')}
                    options={roleOptions}
                    onClose={() => setIsPickingRole(false)}
                />
            )}
            {pendingChange && (
                <AccessChangeSheet user={user} {...pendingChange} onClose={() => setPendingChange(null)} />
            )}
        </>
    );
}
