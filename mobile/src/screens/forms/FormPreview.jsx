import { useForm } from 'react-hook-form';
import { FormCards } from './FormCards';
import { buildEmptyValues } from './formValues';

function PreviewCards({ fields }) {
    const { control } = useForm({ defaultValues: buildEmptyValues(fields) });
    return <FormCards control={control} fields={fields} />;
}

/** A template's `fields` as the crew will see them, for a FormContent. The inputs work, and their values are dropped. */
export function FormPreview({ fields }) {
    // Other fields need other default values, and so a new form.
    return <PreviewCards key={JSON.stringify(fields)} fields={fields} />;
}
