import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { spacing } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useBulkDefectUpdate } from '../../hooks/useDefectProgress';
import { useSelectedDefects } from '../../hooks/useDefects';
import { showSuccess } from '../../utils/feedback';
import { DueDateSheet } from '../defectForm/DueDateSheet';
import { ReassignSheet } from './ReassignSheet';
import { SelectionSummary } from './SelectionSummary';
import { SkippedDefectsSheet } from './SkippedDefectsSheet';
import { useBulkRules } from './useBulkRules';

/** The bar that changes the defects of `selection`, which can outlast a change of the list's search or filter. */
export function BulkActions({ selection, listQuery }) {
    const { t } = useTranslation();
    const { getProject, canApply, getSkipReason, listActions } = useBulkRules();
    const { data: defects = [] } = useSelectedDefects(selection.ids);
    const actions = listActions([...defects, ...(listQuery.data ?? [])]);
    const updateDefects = useBulkDefectUpdate();
    const [openAction, setOpenAction] = useState(null);
    const [result, setResult] = useState(null);
    const closeSheet = () => setOpenAction(null);
    const countApplicableDefects = (action) => defects.filter((defect) => canApply(action, defect)).length;

    const applyAction = useAction(async (action, changes) => {
        const outcomes = defects.map((defect) => ({ defect, skipReason: getSkipReason(action, defect, changes) }));
        const acceptedDefects = outcomes.filter(({ skipReason }) => !skipReason).map(({ defect }) => defect);
        const skips = outcomes.filter(({ skipReason }) => skipReason);
        await updateDefects(acceptedDefects, changes);
        closeSheet();
        const summary = t(`defects.bulk.${action}.saved`, { count: acceptedDefects.length });
        if (skips.length > 0) {
            setResult({ summary, skips });
        } else {
            showSuccess(summary);
            selection.end();
        }
    });

    return (
        <>
            <BottomBar>
                <View style={styles.bar}>
                    <SelectionSummary selection={selection} listQuery={listQuery} />
                    <ButtonRow>
                        {actions.map((action) => (
                            <Button
                                key={action}
                                compact
                                variant={action === 'close' ? 'primary' : 'secondary'}
                                label={t(`defects.bulk.${action}.action`)}
                                disabled={applyAction.isPending || countApplicableDefects(action) === 0}
                                onPress={() => setOpenAction(action)}
                            />
                        ))}
                    </ButtonRow>
                </View>
            </BottomBar>
            {openAction === 'reassign' && (
                <ReassignSheet
                    projects={defects.map(getProject)}
                    defectCount={countApplicableDefects('reassign')}
                    isBusy={applyAction.isPending}
                    onConfirm={(responsibleIds) => applyAction.run('reassign', { responsibleIds })}
                    onClose={closeSheet}
                />
            )}
            {openAction === 'dueDate' && (
                <DueDateSheet
                    value={null}
                    onChange={(dueDate) => applyAction.run('dueDate', { dueDate })}
                    onClose={closeSheet}
                />
            )}
            {openAction === 'close' && (
                <ConfirmSheet
                    title={t('defects.bulk.close.title', { count: countApplicableDefects('close') })}
                    message={t('defects.bulk.close.message')}
                    confirmLabel={t('defects.bulk.close.confirm', { count: countApplicableDefects('close') })}
                    isBusy={applyAction.isPending}
                    onConfirm={() => applyAction.run('close', { status: 'closed' })}
                    onClose={closeSheet}
                />
            )}
            {result && <SkippedDefectsSheet {...result} onClose={selection.end} />}
        </>
    );
}

const styles = StyleSheet.create({
    bar: { gap: spacing.md },
});
