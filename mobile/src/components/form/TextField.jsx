import { TextBox } from '../TextBox';
import { FormField } from './FormField';

export function TextField({ control, name, label, hint, messages, style, ...inputProps }) {
    return (
        <FormField control={control} name={name} label={label} hint={hint} messages={messages} style={style}>
            {({ onChange, ...field }) => (
                <TextBox aria-label={label} onChangeText={onChange} {...field} {...inputProps} />
            )}
        </FormField>
    );
}
