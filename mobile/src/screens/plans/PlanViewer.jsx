import { matchesDefectFilter } from '@chalkline/domain/defectFilters';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncState';
import { radii, shadows, spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../hooks/useFormatters';
import { DefectCard } from '../defects/DefectCard';
import { DefectListSheet } from './DefectListSheet';
import { PlacementHint } from './PlacementHint';
import { PlanCanvas } from './PlanCanvas';
import { PlanFilterPills } from './PlanFilterPills';
import { PlanHeader } from './PlanHeader';

export function PlanViewer({ project, plan, pinnedDefects, focusDefectId, filter, onFilterChange }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const bottomInset = useBottomInset();
    const today = useFormatters().getToday();
    const [selectedIds, setSelectedIds] = useState(focusDefectId ? [focusDefectId] : []);
    // `{ pin }` while the user chooses the position of a new defect.
    const [placement, setPlacement] = useState(null);
    const defects = useMemo(
        () => pinnedDefects.filter((defect) => matchesDefectFilter(defect, filter, today)),
        [pinnedDefects, filter, today],
    );
    const selectedDefects = defects.filter(({ id }) => selectedIds.includes(id));
    const selectedDefect = selectedDefects.length === 1 ? selectedDefects[0] : undefined;

    function startPlacement() {
        setSelectedIds([]);
        setPlacement({ pin: null });
    }

    function startDefect() {
        setPlacement(null);
        navigation.navigate('NewDefect', { projectId: project.id, pin: placement.pin });
    }

    const placementProps = placement && {
        draftPin: placement.pin,
        onPlacePin: (pin) => setPlacement({ pin }),
        toolbar: <PlacementHint hasPin={placement.pin !== null} />,
        footer: (
            <Card style={[styles.floatingCard, styles.buttonCard]}>
                <ButtonRow>
                    <Button variant="secondary" label={t('common.cancel')} onPress={() => setPlacement(null)} />
                    <Button label={t('plans.pin.startDefect')} disabled={!placement.pin} onPress={startDefect} />
                </ButtonRow>
            </Card>
        ),
    };

    const browsingProps = {
        selectedDefect,
        onSelect: (tappedDefects) => setSelectedIds(tappedDefects.map(({ id }) => id)),
        toolbar: (
            <>
                {pinnedDefects.length > 0 && <PlanFilterPills filter={filter} onChange={onFilterChange} />}
                {defects.length === 0 && (
                    <Banner
                        tone="blue"
                        icon="map-pin"
                        message={pinnedDefects.length > 0 ? t('plans.noMatches') : t('plans.noPins')}
                    />
                )}
                <SyncBanner syncState={plan.syncState} />
            </>
        ),
        action: <Button icon="plus" label={t('plans.pin.add')} onPress={startPlacement} style={styles.addButton} />,
        footer: selectedDefect && (
            <View style={styles.floatingCard}>
                <DefectCard defect={selectedDefect} />
            </View>
        ),
    };

    return (
        <Screen>
            <PlanHeader project={project} plan={plan} shownPinCount={defects.length} pinnedDefects={pinnedDefects} />
            <PlanCanvas
                plan={plan}
                defects={defects}
                initialFocus={pinnedDefects.find(({ id }) => id === focusDefectId)?.pin}
                bottomInset={bottomInset}
                {...(placementProps ?? browsingProps)}
            />
            {selectedDefects.length > 1 && (
                <DefectListSheet
                    title={t('plans.cluster', { count: selectedDefects.length })}
                    defects={selectedDefects}
                    onClose={() => setSelectedIds([])}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    addButton: { paddingHorizontal: spacing.xl, borderRadius: radii.pill, boxShadow: shadows.floating },
    floatingCard: { borderRadius: radii.card, boxShadow: shadows.floating },
    buttonCard: { padding: spacing.md },
});
