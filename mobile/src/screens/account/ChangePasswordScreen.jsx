import { passwordChangeSchema } from '@chalkline/domain/users';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/PasswordField';
import { useAccountWrites } from '../../hooks/useAccount';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showSuccess } from '../../utils/feedback';
import { NewPasswordField } from '../auth/NewPasswordField';
import { OnlineFormScreen } from './OnlineFormScreen';

export function ChangePasswordScreen({ navigation }) {
    const { t } = useTranslation();
    const { changePassword } = useAccountWrites();
    const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
    const newPasswordRef = useRef(null);
    const save = useOnlineSubmit(form, async (passwords) => {
        await changePassword(passwords);
        showSuccess(t('account.password.saved'));
        navigation.goBack();
    });

    return (
        <OnlineFormScreen title={t('account.password.title')} submit={save}>
            <Card>
                <PasswordField
                    control={form.control}
                    name="currentPassword"
                    label={t('account.password.current')}
                    messages={{ wrong_password: t('errors.codes.wrong_password') }}
                    autoComplete="current-password"
                    enterKeyHint="next"
                    submitBehavior="submit"
                    onSubmitEditing={() => newPasswordRef.current.focus()}
                />
                <NewPasswordField
                    ref={newPasswordRef}
                    control={form.control}
                    name="newPassword"
                    onSubmitEditing={save.run}
                />
            </Card>
            <Banner tone="blue" icon="smartphone" message={t('account.password.otherDevices')} />
        </OnlineFormScreen>
    );
}
