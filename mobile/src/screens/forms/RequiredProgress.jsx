import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';
import { countRequiredFields } from './formValues';

export function RequiredProgress({ fields, answers, style }) {
    const { t } = useTranslation();
    const { filledCount, requiredCount } = countRequiredFields(fields, answers);
    if (requiredCount === 0) {
        return null;
    }
    const label = t('forms.fill.progress', { filledCount, count: requiredCount });
    return (
        <View style={[styles.container, style]}>
            <AppText variant="caption" secondary>
                {label}
            </AppText>
            <ProgressBar fraction={filledCount / requiredCount} label={label} />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.xs },
});
