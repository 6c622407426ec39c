import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CheckboxField } from '../../components/form/CheckboxField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { PhotoField } from '../../components/photos/PhotoField';
import { PickerField } from './PickerField';
import { SignatureField } from './SignatureField';

const MAX_PILL_COUNT = 6;
const MAX_PILL_LENGTH = 28;

// The numeric keypads of iOS have no minus sign, which a temperature needs.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

function SelectAnswer({ field: { options, required }, ...fieldProps }) {
    const { t } = useTranslation();
    if (options.length > MAX_PILL_COUNT || options.some((option) => option.length > MAX_PILL_LENGTH)) {
        return <PickerField options={options} {...fieldProps} />;
    }
    const choices = options.map((option) => ({ value: option, label: option }));
    const emptyChoice = { value: null, label: t('forms.fill.noAnswer') };
    return <ChoiceField options={required ? choices : [...choices, emptyChoice]} {...fieldProps} />;
}

/** The input for a template's `field`. It holds the answer to that field, unless `name` names another form value. */
export function AnswerField({ control, field, name = `answers.${field.key}`, templateName }) {
    const { t } = useTranslation();
    const props = {
        control,
        name,
        label: field.required ? `${field.label}\u00a0*` : field.label,
        messages: { required: t(`forms.fill.required.${field.type}`) },
    };
    switch (field.type) {
        case 'number':
            return <TextField keyboardType={NUMBER_KEYBOARD} enterKeyHint="done" autoCorrect={false} {...props} />;
        case 'checkbox':
            return <CheckboxField {...props} />;
        case 'select':
            return <SelectAnswer field={field} {...props} />;
        case 'date':
            return <DateField optional={!field.required} {...props} />;
        case 'photo':
            return (
                <PhotoField allowsMarkup={false} cameraTitle={field.label} cameraSubtitle={templateName} {...props} />
            );
        case 'signature':
            return <SignatureField title={field.label} subtitle={templateName} {...props} />;
        default:
            return <TextField multiline compact {...props} />;
    }
}
