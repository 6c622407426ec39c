import { Pill } from '../Pill';
import { PillRow } from '../PillRow';
import { FormField } from './FormField';

/** One of a few `options`, each `{ value, label }`. */
export function ChoiceField({ options, ...fieldProps }) {
    return (
        <FormField {...fieldProps}>
            {({ value, onChange }) => (
                <PillRow wrap>
                    {options.map((option) => (
                        <Pill
                            key={option.value}
                            role="radio"
                            aria-checked={option.value === value}
                            label={option.label}
                            isSelected={option.value === value}
                            onPress={() => onChange(option.value)}
                        />
                    ))}
                </PillRow>
            )}
        </FormField>
    );
}
