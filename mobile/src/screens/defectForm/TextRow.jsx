import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TextBox } from '../../components/TextBox';
import { Suggestions } from './Suggestions';

function TextEditor({ name, projectId, multiline, initialText, onChange, onClose }) {
    const { t } = useTranslation();
    // A sheet's content receives new props one render late, which would move the cursor while typing.
    const [text, setText] = useState(initialText);
    const inputProps = multiline ? { multiline, autoFocus: true } : { returnKeyType: 'done', onSubmitEditing: onClose };

    function changeText(nextText) {
        setText(nextText);
        onChange(nextText);
    }

    function selectSuggestion(suggestion) {
        onChange(suggestion);
        onClose();
    }

    return (
        <>
            <TextBox
                aria-label={t(`defects.fields.${name}`)}
                placeholder={t(`defectForm.placeholders.${name}`)}
                value={text}
                onChangeText={changeText}
                {...inputProps}
            />
            {!multiline && (
                <Suggestions wrap projectId={projectId} field={name} typedText={text} onSelect={selectSuggestion} />
            )}
        </>
    );
}

/** A row for the optional text field `name`, which is edited in a sheet. A single line comes with suggestions. */
export function TextRow({ control, name, icon, projectId, multiline }) {
    const { t } = useTranslation();
    const [isOpen, setIsOpen] = useState(false);
    const label = t(`defects.fields.${name}`);
    const closeSheet = () => setIsOpen(false);
    return (
        <FormField control={control} name={name}>
            {({ value, onChange }) => (
                <>
                    <ListRow
                        icon={icon}
                        title={value.trim() || t(`defectForm.add.${name}`)}
                        subtitle={value.trim() && label}
                        isPlaceholder={!value.trim()}
                        onPress={() => setIsOpen(true)}
                    />
                    {isOpen && (
                        <Sheet title={label} closeLabel={t('common.done')} onClose={closeSheet}>
                            <TextEditor
                                name={name}
                                projectId={projectId}
                                multiline={multiline}
                                initialText={value}
                                onChange={onChange}
                                onClose={closeSheet}
                            />
                        </Sheet>
                    )}
                </>
            )}
        </FormField>
    );
}
