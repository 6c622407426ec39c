import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function PasswordField(props) {
    const { t } = useTranslation();
    const [isVisible, setIsVisible] = useState(false);
    const toggleButton = (
        <IconButton
            icon={isVisible ? 'eye-off' : 'eye'}
            label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
            size={40}
            color={colors.secondaryText}
            fill="transparent"
            onPress={() => setIsVisible(!isVisible)}
        />
    );
    return (
        <TextField
            icon="lock"
            secureTextEntry={!isVisible}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={toggleButton}
            {...props}
        />
    );
}
