import { profileUpdateSchema } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { useAccountWrites } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useCurrentUser } from '../../hooks/useWorkspace';
import { OnlineFormScreen } from './OnlineFormScreen';
import { useSaveChanges } from './useSaveChanges';

function NameForm({ draft }) {
    const { t } = useTranslation();
    const { displayName } = useCurrentUser();
    const form = useDraftForm({ draft, schema: profileUpdateSchema, initialValues: { displayName } });
    const save = useSaveChanges(form, useAccountWrites().updateProfile);
    return (
        <OnlineFormScreen title={t('account.name.title')} submit={save}>
            {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft({ displayName })} />}
            <Card>
                <TextField
                    control={form.control}
                    name="displayName"
                    label={t('users.fields.displayName')}
                    hint={t('account.name.hint')}
                    autoComplete="name"
                    autoCapitalize="words"
                    enterKeyHint="done"
                    onSubmitEditing={save.run}
                />
            </Card>
            <LeaveGuard form={form} />
        </OnlineFormScreen>
    );
}

export function EditNameScreen() {
    const { t } = useTranslation();
    return (
        <DraftGate name="profile" title={t('account.name.title')}>
            {(draft) => <NameForm draft={draft} />}
        </DraftGate>
    );
}
