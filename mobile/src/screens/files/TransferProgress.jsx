import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { colors, spacing } from '../../constants/theme';

export function TransferProgress({ fraction, isDownload }) {
    const { t } = useTranslation();
    const percent = Math.round(fraction * 100);
    const label = isDownload ? t('files.document.downloading', { percent }) : t('files.sending', { percent });
    return (
        <View style={styles.progress}>
            <AppText variant="caption" secondary>
                {label}
            </AppText>
            <ProgressBar fraction={fraction} label={label} color={colors.action} />
        </View>
    );
}

const styles = StyleSheet.create({
    progress: { alignSelf: 'stretch', gap: spacing.xs },
});
