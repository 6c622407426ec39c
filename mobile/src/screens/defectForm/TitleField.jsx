import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormField } from '../../components/form/FormField';
import { TextBox } from '../../components/TextBox';
import { Suggestions } from './Suggestions';

export function TitleField({ control, projectId }) {
    const { t } = useTranslation();
    const label = t('defects.fields.title');
    return (
        <FormField control={control} name="title" label={label}>
            {({ onChange, ...field }) => (
                <>
                    <TextBox
                        aria-label={label}
                        placeholder={t('defectForm.titlePlaceholder')}
                        returnKeyType="done"
                        onChangeText={onChange}
                        {...field}
                    />
                    <Suggestions
                        projectId={projectId}
                        field="title"
                        typedText={field.value}
                        onSelect={(text) => {
                            onChange(text);
                            Keyboard.dismiss();
                        }}
                    />
                </>
            )}
        </FormField>
    );
}
