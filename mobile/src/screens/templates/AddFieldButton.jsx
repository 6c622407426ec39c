import { FIELD_TYPES } from '@chalkline/domain/templates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconText } from '../../components/IconText';
import { MenuSheet } from '../../components/MenuSheet';
import { colors } from '../../constants/theme';
import { FIELD_TYPE_STYLES } from './fieldTypeStyles';

/** Asks for a field type and passes it to `onAdd`. `hasError` marks a template that was saved without fields. */
export function AddFieldButton({ hasError, onAdd }) {
    const { t } = useTranslation();
    const [isPicking, setIsPicking] = useState(false);
    const label = t('templates.editor.addField');
    const options = FIELD_TYPES.map((type) => ({
        ...FIELD_TYPE_STYLES[type],
        title: t(`templates.types.${type}`),
        subtitle: t(`templates.typeHints.${type}`),
        onPress: () => onAdd(type),
    }));
    return (
        <>
            <Button
                variant={hasError ? 'danger' : 'secondary'}
                icon="plus"
                label={label}
                style={[styles.button, hasError && styles.invalid]}
                onPress={() => setIsPicking(true)}
            />
            {hasError && (
                <View role="alert">
                    <IconText icon="alert-circle" variant="chip" color={colors.danger} numberOfLines={2}>
                        {t('templates.editor.fieldsRequired')}
                    </IconText>
                </View>
            )}
            {isPicking && <MenuSheet title={label} options={options} onClose={() => setIsPicking(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    button: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
});
