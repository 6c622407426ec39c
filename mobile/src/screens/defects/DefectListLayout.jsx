import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { BulkActions } from './BulkActions';
import { DefectCard } from './DefectCard';
import { useBulkRules } from './useBulkRules';
import { useSelection } from './useSelection';

/** A screen of defects, of which several can be selected. `renderHeader` receives the button that starts that. */
export function DefectListLayout({ query, renderHeader, listHeader, emptyState, bottomActions, showsProject }) {
    const { t } = useTranslation();
    const selection = useSelection();
    const defects = query.data ?? [];
    const { canChange } = useBulkRules();
    const canSelect = defects.some(canChange) || selection.isActive;
    const showsBottomActions = Boolean(bottomActions) && !selection.isActive;
    const firstClosedDefect = defects.find(({ status }) => status === 'closed');
    const selectButton = canSelect && !selection.isActive && (
        <IconButton icon="check-square" label={t('defects.bulk.select')} onPress={selection.start} />
    );

    return (
        <Screen>
            {renderHeader(selectButton)}
            <RecordList
                query={query}
                header={listHeader}
                emptyState={emptyState}
                bottomClearance={showsBottomActions ? FLOATING_BUTTON_CLEARANCE : 0}
                renderItem={(defect) => (
                    <View style={styles.item}>
                        {defect === firstClosedDefect && <SectionHeader title={t('defects.closedSection')} />}
                        <DefectCard
                            defect={defect}
                            showsProject={showsProject}
                            selection={canSelect ? selection : undefined}
                        />
                    </View>
                )}
            />
            {showsBottomActions && bottomActions}
            {selection.isActive && <BulkActions selection={selection} listQuery={query} />}
        </Screen>
    );
}

const styles = StyleSheet.create({
    item: { gap: spacing.md },
});
