import { FIELD_TYPES } from '@chalkline/domain/templates';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Divider } from '../../components/Divider';
import { CheckboxField } from '../../components/form/CheckboxField';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { joinDetails } from '../../utils/text';
import { FIELD_TYPE_STYLES } from './fieldTypeStyles';
import { OptionsField } from './OptionsField';
import { isFieldValid } from './templateFormValues';

function FieldInputs({ control, name, field }) {
    const { t } = useTranslation();
    const [hasAutoFocus] = useState(field.label === '');
    return (
        <>
            <TextField
                control={control}
                name={`${name}.label`}
                label={t('templates.field.label')}
                messages={{ required: t('templates.field.labelRequired') }}
                autoFocus={hasAutoFocus}
            />
            <SelectField
                control={control}
                name={`${name}.type`}
                label={t('templates.field.type')}
                icon={FIELD_TYPE_STYLES[field.type].icon}
                options={FIELD_TYPES.map((type) => ({ value: type, label: t(`templates.types.${type}`) }))}
            />
            {field.type === 'select' && <OptionsField control={control} name={`${name}.options`} />}
            <CheckboxField
                control={control}
                name={`${name}.required`}
                label={t('templates.field.required')}
                hint={field.type === 'checkbox' && field.required && t('templates.field.requiredCheckboxHint')}
            />
        </>
    );
}

/** One field of a template, at the form path `name`. */
export function FieldCard({ control, name, isExpanded, canDuplicate, onToggle, onDuplicate, onRemove }) {
    const { t } = useTranslation();
    const field = useWatch({ control, name });
    const [isConfirming, setIsConfirming] = useState(false);
    const label = field.label.trim();
    const canToggle = !isExpanded || isFieldValid(field);

    return (
        <Card style={styles.card}>
            <ListRow
                {...FIELD_TYPE_STYLES[field.type]}
                title={label || t('templates.field.untitled')}
                subtitle={joinDetails([
                    t(`templates.types.${field.type}`),
                    field.required && t('templates.field.required'),
                ])}
                trailing={canToggle && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
                aria-expanded={isExpanded}
                disabled={!canToggle}
                onPress={onToggle}
            />
            {isExpanded && (
                <View style={styles.inputs}>
                    <Divider />
                    <FieldInputs control={control} name={name} field={field} />
                    <ButtonRow>
                        <Button
                            compact
                            variant="secondary"
                            icon="copy"
                            label={t('templates.duplicate')}
                            disabled={!canDuplicate}
                            onPress={() => onDuplicate(field)}
                        />
                        <Button
                            compact
                            variant="danger"
                            icon="trash-2"
                            label={t('templates.field.remove')}
                            onPress={label ? () => setIsConfirming(true) : onRemove}
                        />
                    </ButtonRow>
                </View>
            )}
            {isConfirming && (
                <ConfirmSheet
                    destructive
                    title={t('templates.field.removeTitle')}
                    message={t('templates.field.removeMessage', { label })}
                    confirmLabel={t('templates.field.remove')}
                    onConfirm={onRemove}
                    onClose={() => setIsConfirming(false)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: 2, paddingHorizontal: spacing.md },
    inputs: { gap: spacing.md, paddingBottom: spacing.md },
});
