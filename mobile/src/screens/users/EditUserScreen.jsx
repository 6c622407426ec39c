import { canManageUsers } from '@chalkline/domain/permissions/users';
import { isAnonymized } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { RecordGate } from '../../components/RecordGate';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecords';
import { useUserWrites } from '../../hooks/useUserWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { OnlineFormScreen } from '../account/OnlineFormScreen';
import { useSaveChanges } from '../account/useSaveChanges';
import { UserFields } from './UserFields';
import { toFormValues, userFormSchema } from './userFormValues';

function EditUserForm({ draft, user }) {
    const { t } = useTranslation();
    const { updateUser } = useUserWrites();
    const form = useDraftForm({ draft, schema: userFormSchema, initialValues: toFormValues(user) });
    const save = useSaveChanges(form, (changes) => updateUser(user.id, changes));
    return (
        <OnlineFormScreen title={t('users.edit.title')} subtitle={user.displayName} submit={save}>
            {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(toFormValues(user))} />}
            <Card>
                <UserFields form={form} />
            </Card>
            <LeaveGuard form={form} />
        </OnlineFormScreen>
    );
}

export function EditUserScreen({ route }) {
    const { t } = useTranslation();
    const query = useRecord('users', route.params.userId);
    const isPermitted = canManageUsers(useCurrentUser()) && Boolean(query.data) && !isAnonymized(query.data);
    const title = t('users.edit.title');
    return (
        <RecordGate query={query} title={title} isPermitted={isPermitted}>
            {(user) => (
                <DraftGate name={`user/${user.id}`} title={title}>
                    {(draft) => <EditUserForm draft={draft} user={user} />}
                </DraftGate>
            )}
        </RecordGate>
    );
}
