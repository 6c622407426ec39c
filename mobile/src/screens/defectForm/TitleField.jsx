import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../constants/theme';
import { Suggestions } from './Suggestions';

export function TitleField({ form: { control, setValue }, projectId }) {
    const { t } = useTranslation();
    const title = useWatch({ control, name: 'title' });

    function selectSuggestion(text) {
        setValue('title', text, { shouldValidate: true });
        Keyboard.dismiss();
    }

    return (
        <View style={styles.column}>
            <TextField
                control={control}
                name="title"
                label={t('defects.fields.title')}
                placeholder={t('defectForm.titlePlaceholder')}
                returnKeyType="done"
                messages={{ required: t('defectForm.titleRequired') }}
            />
            <Suggestions projectId={projectId} field="title" typedText={title} onSelect={selectSuggestion} />
        </View>
    );
}

const styles = StyleSheet.create({
    column: { gap: spacing.sm },
});
