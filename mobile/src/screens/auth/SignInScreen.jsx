import { loginSchema } from '@chalkline/domain/users';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/PasswordField';
import { LanguageSheet } from '../../components/LanguageSheet';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useRuntime, useSession } from '../../hooks/useRuntime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { LANGUAGE_NAMES } from '../../i18n';
import { describeError } from '../../i18n/errorText';
import { AuthLayout } from './AuthLayout';
import { IdentifierField } from './IdentifierField';

export function SignInScreen({ navigation }) {
    const { t, i18n } = useTranslation();
    const runtime = useRuntime();
    const { wasEndedByServer } = useSession();
    const { control, getValues, handleSubmit } = useSchemaForm(loginSchema, { identifier: '', password: '' });
    const passwordRef = useRef(null);
    const [error, setError] = useState(null);
    const [isPickingLanguage, setIsPickingLanguage] = useState(false);

    function submitCredentials() {
        setError(null);
        return handleSubmit(runtime.signIn)();
    }

    const signIn = useAction(submitCredentials, { onError: setError });
    const openScreen = (name) => navigation.navigate(name, { identifier: getValues('identifier') });

    return (
        <AuthLayout>
            <Card lead style={styles.card}>
                <AppText variant="heading" role="heading">
                    {t('auth.signIn')}
                </AppText>
                {wasEndedByServer && !error && <Banner tone="amber" icon="info" message={t('auth.sessionEnded')} />}
                <IdentifierField control={control} onSubmitEditing={() => passwordRef.current.focus()} />
                <PasswordField
                    ref={passwordRef}
                    control={control}
                    name="password"
                    label={t('auth.password')}
                    autoComplete="current-password"
                    enterKeyHint="go"
                    onSubmitEditing={() => signIn.run()}
                />
                {error && <Banner message={describeError(t, error)} />}
                <Button
                    label={t('auth.signIn')}
                    isBusy={signIn.isPending}
                    onPress={() => signIn.run()}
                    style={styles.submitButton}
                />
                <Button
                    variant="text"
                    label={t('auth.forgot.action')}
                    onPress={() => openScreen('ForgotPassword')}
                    style={styles.forgotButton}
                />
            </Card>
            <Button
                variant="white"
                icon="key"
                label={t('auth.activation.action')}
                onPress={() => openScreen('Activation')}
            />
            <Button
                variant="text"
                icon="globe"
                label={LANGUAGE_NAMES[i18n.language]}
                onPress={() => setIsPickingLanguage(true)}
            />
            {isPickingLanguage && <LanguageSheet onClose={() => setIsPickingLanguage(false)} />}
        </AuthLayout>
    );
}

const styles = StyleSheet.create({
    card: { gap: 14, padding: spacing.xl },
    submitButton: { marginTop: 6 },
    forgotButton: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
