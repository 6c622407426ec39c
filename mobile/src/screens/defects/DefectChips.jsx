import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../constants/theme';
import { PRIORITY_STYLES, STATUS_STYLES } from './defectStyles';

export function DefectChips({ defect: { priority, status } }) {
    const { t } = useTranslation();
    return (
        <View style={styles.row}>
            <Chip label={t(`defects.priority.${priority}`)} {...PRIORITY_STYLES[priority]} />
            <Chip label={t(`defects.status.${status}`)} {...STATUS_STYLES[status]} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
