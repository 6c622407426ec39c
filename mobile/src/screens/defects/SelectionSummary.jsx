import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { colors, spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { showSuccess } from '../../utils/feedback';
import { useBulkRules } from './useBulkRules';

// Each defect is a write of its own, so thousands at once would block the list for minutes.
const SELECT_ALL_LIMIT = 200;

/** "Select all" takes the defects of `listQuery` that the user can change, including those of unloaded pages. */
export function SelectionSummary({ selection, listQuery }) {
    const { t } = useTranslation();
    const { canChange } = useBulkRules();
    const count = selection.ids.length;
    const hasUnselectedDefects = listQuery.data?.some((defect) => canChange(defect) && !selection.hasId(defect.id));
    const isComplete = count >= SELECT_ALL_LIMIT || (count > 0 && !hasUnselectedDefects);

    const selectAll = useAction(async () => {
        const defects = (await listQuery.readAllPages()).filter(canChange);
        selection.setIds(defects.slice(0, SELECT_ALL_LIMIT).map(({ id }) => id));
        if (defects.length > SELECT_ALL_LIMIT) {
            showSuccess(t('defects.bulk.firstSelected', { max: SELECT_ALL_LIMIT }));
        }
    });

    return (
        <View style={styles.row}>
            <IconButton
                icon="x"
                label={t('common.cancel')}
                size={36}
                color={colors.text}
                fill={colors.fill}
                onPress={selection.end}
            />
            <View style={styles.title}>
                <SectionHeader
                    title={t('defects.bulk.selectedCount', { count })}
                    actionLabel={isComplete ? t('defects.bulk.selectNone') : t('defects.bulk.selectAll')}
                    onAction={() => (isComplete ? selection.setIds([]) : selectAll.run())}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    title: { flex: 1 },
});
