import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { spacing } from '../../constants/theme';
import { useDefectCounts } from '../../hooks/useDefects';

export function DefectProgress({ projectId, style }) {
    const { t } = useTranslation();
    const { data: counts = {} } = useDefectCounts(projectId);
    const count = Object.values(counts).reduce((sum, statusCount) => sum + statusCount, 0);
    const text = count > 0 ? t('projects.defectProgress', { closed: counts.closed, count }) : t('projects.noDefects');
    return (
        <View style={[styles.progress, style]}>
            <AppText variant="caption" secondary>
                {text}
            </AppText>
            <ProgressBar fraction={count > 0 ? counts.closed / count : 0} label={text} />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { gap: spacing.xs },
});
