import { canManageUsers } from '@chalkline/domain/permissions/users';
import { ROLES } from '@chalkline/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useUserWrites } from '../../hooks/useUserWrites';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { showSuccess } from '../../utils/feedback';
import { OnlineFormScreen } from '../account/OnlineFormScreen';
import { SignInCodeSheet } from './SignInCodeSheet';
import { UserFields } from './UserFields';
import { toFormValues, userFormSchema } from './userFormValues';

const INITIAL_VALUES = toFormValues({ role: 'worker' });

function NewUserForm({ draft }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { createUser } = useUserWrites();
    const form = useDraftForm({ draft, schema: userFormSchema, initialValues: INITIAL_VALUES });
    const role = useWatch({ control: form.control, name: 'role' });
    const nameRef = useRef(null);
    const [invitation, setInvitation] = useState(null);

    const save = useOnlineSubmit(form, async (values) => {
        setInvitation(await createUser(values));
        showSuccess(t('users.new.saved'));
        await form.resetDraft(toFormValues({ role }));
    });

    function startNextUser() {
        setInvitation(null);
        nameRef.current.focus();
    }

    return (
        <OnlineFormScreen title={t('users.new.title')} submit={save} submitLabel={t('users.new.submit')}>
            {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft(INITIAL_VALUES)} />}
            <Card>
                <UserFields form={form} nameRef={nameRef} />
                <ChoiceField
                    control={form.control}
                    name="role"
                    label={t('users.fields.role')}
                    hint={t(`users.roleDescriptions.${role}`)}
                    options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
                />
            </Card>
            <LeaveGuard form={form} />
            {invitation && (
                <SignInCodeSheet {...invitation} onClose={() => navigation.goBack()}>
                    <Button variant="secondary" icon="user-plus" label={t('users.new.next')} onPress={startNextUser} />
                </SignInCodeSheet>
            )}
        </OnlineFormScreen>
    );
}

export function NewUserScreen() {
    const { t } = useTranslation();
    return (
        <DraftGate name="user/new" title={t('users.new.title')} isPermitted={canManageUsers(useCurrentUser())}>
            {(draft) => <NewUserForm draft={draft} />}
        </DraftGate>
    );
}
