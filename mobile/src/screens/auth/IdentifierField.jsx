import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/form/TextField';

export function IdentifierField(props) {
    const { t } = useTranslation();
    return (
        <TextField
            name="identifier"
            label={t('auth.identifier')}
            icon="user"
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            {...props}
        />
    );
}
