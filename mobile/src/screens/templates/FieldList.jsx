import { MAX_FIELD_COUNT } from '@chalkline/domain/limits';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import { AddFieldButton } from './AddFieldButton';
import { FieldCard } from './FieldCard';
import { FieldOrderSheet } from './FieldOrderSheet';
import { isFieldValid } from './templateFormValues';

function listInvalidKeys(fields) {
    return fields.filter((field) => !isFieldValid(field)).map(({ key }) => key);
}

/** The form's `fields` as an accordion. An invalid field stays expanded, so a blocked save can scroll to its error. */
export function FieldList({ control, getValues }) {
    const { t } = useTranslation();
    const { createId } = useServices();
    const { fields, insert, move, remove } = useFieldArray({ control, name: 'fields' });
    const { errors } = useFormState({ control, name: 'fields' });
    const [expandedKeys, setExpandedKeys] = useState(() => listInvalidKeys(fields));
    const [isReordering, setIsReordering] = useState(false);
    const isFull = fields.length >= MAX_FIELD_COUNT;

    function toggleField(key) {
        const invalidKeys = listInvalidKeys(getValues('fields'));
        setExpandedKeys(expandedKeys.includes(key) ? invalidKeys : [...invalidKeys, key]);
    }

    function insertField(index, values) {
        const key = createId();
        toggleField(key);
        insert(index, { ...values, key });
    }

    return (
        <View style={styles.list}>
            <SectionHeader
                title={t('templates.editor.fields')}
                actionLabel={t('templates.editor.reorder')}
                onAction={fields.length > 1 ? () => setIsReordering(true) : undefined}
            />
            {fields.map(({ id, key }, index) => (
                <FieldCard
                    key={id}
                    control={control}
                    name={`fields.${index}`}
                    isExpanded={expandedKeys.includes(key)}
                    canDuplicate={!isFull}
                    onToggle={() => toggleField(key)}
                    onDuplicate={(values) => insertField(index + 1, values)}
                    onRemove={() => remove(index)}
                />
            ))}
            {isFull ? (
                <Banner
                    tone="gray"
                    icon="info"
                    message={t('templates.editor.fieldLimit', { maxCount: MAX_FIELD_COUNT })}
                />
            ) : (
                <AddFieldButton
                    hasError={fields.length === 0 && Boolean(errors.fields)}
                    onAdd={(type) => insertField(fields.length, { type, label: '', required: false, options: [] })}
                />
            )}
            {isReordering && <FieldOrderSheet control={control} onMove={move} onClose={() => setIsReordering(false)} />}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
});
