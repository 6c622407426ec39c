import { ValidationError } from '@chalkline/domain/errors';
import { activationSchema } from '@chalkline/domain/users';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormContent } from '../../components/form/FormContent';
import { TextField } from '../../components/form/TextField';
import { Header, LEAD_CARD_OVERLAP } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useOnlineSubmit } from '../../hooks/useOnlineSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { IdentifierField } from './IdentifierField';
import { NewPasswordField } from './NewPasswordField';

const FIELDS_BY_ERROR_CODE = { account_inactive: 'identifier', wrong_code: 'code' };

function rethrowAsFieldError(error) {
    const field = FIELDS_BY_ERROR_CODE[error.code];
    throw field ? new ValidationError({ [field]: error.code }) : error;
}

export function ActivationScreen({ route }) {
    const { t } = useTranslation();
    const { activateAccount } = useRuntime();
    const form = useSchemaForm(activationSchema, { identifier: route.params.identifier, code: '', password: '' });
    const activate = useOnlineSubmit(form, (values) => activateAccount(values).catch(rethrowAsFieldError));
    const codeRef = useRef(null);
    const passwordRef = useRef(null);

    return (
        <Screen>
            <Header title={t('auth.activation.title')} overlap={LEAD_CARD_OVERLAP} />
            <FormContent overlapsHeader>
                <Card lead>
                    <AppText secondary>{t('auth.activation.message')}</AppText>
                    <IdentifierField
                        control={form.control}
                        messages={{ account_inactive: t('errors.codes.account_inactive') }}
                        onSubmitEditing={() => codeRef.current.focus()}
                    />
                    <TextField
                        ref={codeRef}
                        control={form.control}
                        name="code"
                        label={t('auth.activation.code')}
                        messages={{ wrong_code: t('errors.codes.wrong_code') }}
                        icon="key"
                        placeholder="XXXX-XXXX-XXXX"
                        autoComplete="one-time-code"
                        autoCapitalize="characters"
                        autoCorrect={false}
                        enterKeyHint="next"
                        submitBehavior="submit"
                        onSubmitEditing={() => passwordRef.current.focus()}
                    />
                    <NewPasswordField
                        ref={passwordRef}
                        control={form.control}
                        name="password"
                        onSubmitEditing={activate.run}
                    />
                </Card>
            </FormContent>
            <BottomBar>
                <Button label={t('auth.activation.submit')} isBusy={activate.isPending} onPress={activate.run} />
            </BottomBar>
        </Screen>
    );
}
