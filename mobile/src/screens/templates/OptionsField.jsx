import { MAX_NAME_LENGTH, MAX_OPTION_COUNT } from '@chalkline/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { IconButton } from '../../components/IconButton';
import { TextBox } from '../../components/TextBox';
import { colors } from '../../constants/theme';

function OptionInputs({ value, onChange, hasError }) {
    const { t } = useTranslation();
    const [addedIndex, setAddedIndex] = useState(null);
    const options = value.length > 0 ? value : [''];
    const canAdd = options.length < MAX_OPTION_COUNT && options.at(-1).trim() !== '';

    function addOption() {
        setAddedIndex(options.length);
        onChange([...options, '']);
    }

    function replaceOption(changedIndex, text) {
        onChange(options.map((option, index) => (index === changedIndex ? text : option)));
    }

    function removeOption(removedIndex) {
        onChange(options.filter((option, index) => index !== removedIndex));
    }

    return (
        <>
            {options.map((option, index) => (
                <TextBox
                    key={index}
                    aria-label={t('templates.field.option', { position: index + 1 })}
                    placeholder={t('templates.field.option', { position: index + 1 })}
                    value={option}
                    maxLength={MAX_NAME_LENGTH}
                    hasError={hasError}
                    autoFocus={index === addedIndex}
                    onChangeText={(text) => replaceOption(index, text)}
                    onSubmitEditing={canAdd && index === options.length - 1 ? addOption : undefined}
                    trailing={
                        options.length > 1 && (
                            <IconButton
                                icon="x"
                                label={t('templates.field.removeOption', { position: index + 1 })}
                                size={32}
                                color={colors.text}
                                fill={colors.fill}
                                onPress={() => removeOption(index)}
                            />
                        )
                    }
                />
            ))}
            {canAdd && <Button variant="text" icon="plus" label={t('templates.field.addOption')} onPress={addOption} />}
        </>
    );
}

/** Holds a list of texts, with one input for each. */
export function OptionsField({ control, name }) {
    const { t } = useTranslation();
    return (
        <FormField control={control} name={name} label={t('templates.field.options')}>
            {(field) => <OptionInputs {...field} />}
        </FormField>
    );
}
