import { canManageOrganization } from '@chalkline/domain/permissions/users';
import { organizationUpdateSchema } from '@chalkline/domain/users';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DraftGate } from '../../components/form/DraftGate';
import { DraftNotice } from '../../components/form/DraftNotice';
import { FormField } from '../../components/form/FormField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { TextField } from '../../components/form/TextField';
import { useAccountWrites } from '../../hooks/useAccount';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useCurrentUser, useOrganization } from '../../hooks/useWorkspace';
import { OnlineFormScreen } from './OnlineFormScreen';
import { TimeZoneInput } from './TimeZoneInput';
import { useSaveChanges } from './useSaveChanges';

function OrganizationForm({ draft }) {
    const { t } = useTranslation();
    const { name, timeZone } = useOrganization();
    const form = useDraftForm({ draft, schema: organizationUpdateSchema, initialValues: { name, timeZone } });
    const save = useSaveChanges(form, useAccountWrites().updateOrganization);
    return (
        <OnlineFormScreen title={t('account.organization.title')} submit={save}>
            {form.isRestored && <DraftNotice onDiscard={() => form.resetDraft({ name, timeZone })} />}
            <Card>
                <TextField
                    control={form.control}
                    name="name"
                    label={t('account.organization.name')}
                    icon="briefcase"
                    autoComplete="organization"
                    autoCapitalize="words"
                />
                <FormField
                    control={form.control}
                    name="timeZone"
                    label={t('account.timeZone.label')}
                    hint={t('account.timeZone.hint')}
                >
                    {(field) => <TimeZoneInput {...field} />}
                </FormField>
            </Card>
            <LeaveGuard form={form} />
        </OnlineFormScreen>
    );
}

export function OrganizationScreen() {
    const { t } = useTranslation();
    const isPermitted = canManageOrganization(useCurrentUser());
    return (
        <DraftGate name="organization" title={t('account.organization.title')} isPermitted={isPermitted}>
            {(draft) => <OrganizationForm draft={draft} />}
        </DraftGate>
    );
}
